import pytest

from tests.features.messages.factories import start_conversation


@pytest.fixture
def conversation_path(agent_client, other_agent):
    """An empty conversation between `agent` and `other_agent`."""
    return start_conversation(agent_client, other_agent)

import pytest

from tests.features.assistant.chat import Chat


@pytest.fixture
def chat(agent_client):
    return Chat(agent_client)

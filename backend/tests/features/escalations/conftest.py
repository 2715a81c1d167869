from uuid import uuid4

import pytest

from keyhall.core.database import open_transaction
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.service import creation
from tests.features.escalations.factories import create_escalation, create_route, create_staff


@pytest.fixture
def escalate(app, agent):
    """Escalate a question as the assistant does."""

    def escalate_question(question="Is this a compliance matter?", requester=agent, **values):
        defaults = {
            "session_id": uuid4(),
            "turn_id": uuid4(),
            "topic_hint": None,
            "transcript": [{"role": "user", "text": question}],
            "is_automatic": True,
        }
        with open_transaction(app) as session:
            profile = session.get_one(Profile, requester.id)
            return creation.create_escalation(profile, question=question, **defaults | values)

    return escalate_question


@pytest.fixture
def teammate(office):
    return create_staff(name="Tia Teammate")


@pytest.fixture
def route(staff, teammate):
    return create_route([staff, teammate])


@pytest.fixture
def escalation(agent, staff, route):
    return create_escalation(agent, staff, route_id=route.id)

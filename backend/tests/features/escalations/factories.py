from uuid import uuid4

from keyhall.core.access import Role
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.models import Escalation, EscalationRoute
from tests.features.accounts.factories import create_profile
from tests.support.database import open_session, save


def create_staff(**values):
    return create_profile(**{"role": Role.STAFF} | values)


def create_route(assignees, **values):
    defaults = {"topic": "compliance", "team_name": "Compliance", "author_id": assignees[0].id}
    with open_session.begin() as session:
        members = [session.get_one(Profile, assignee.id) for assignee in assignees]
        route = EscalationRoute(**defaults | values, assignees=members)
        session.add(route)
    return route


def create_escalation(requester, assignee, **values):
    """Insert the row alone, without routing, notifications or reminders."""
    defaults = {
        "session_id": uuid4(),
        "turn_id": uuid4(),
        "question": "Who answers a subpoena?",
        "transcript": [],
        "is_automatic": True,
        "topic": "compliance",
        "team_name": "Compliance",
    }
    return save(Escalation(**defaults | values, requester_id=requester.id, assignee_id=assignee.id))

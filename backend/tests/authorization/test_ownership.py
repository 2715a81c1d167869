"""Who may use the ID of another user's record."""

import pytest

from keyhall.core.access import Role
from tests.authorization import records
from tests.authorization.table import ROUTES
from tests.features.accounts.factories import create_office, create_profile

NOBODY = set()
ADMINS = {Role.ADMIN}
STAFF = {Role.STAFF, Role.ADMIN}
PROGRESS_BODY = {"assignmentId": "{id}", "moduleId": "{module_id}", "watchedSec": 0}

# Route: the record, a valid body, and the roles that may call it besides the record's owner.
RULES = {
    "GET /assignments/{id}": (records.create_assignment, None, STAFF),
    "GET /assignments/{id}/attempts": (records.create_assignment, None, STAFF),
    "GET /assignments/{id}/certificate": (records.create_assignment, None, STAFF),
    "GET /assignments/{id}/quizzes/{module_id}": (records.create_assignment, None, NOBODY),
    "GET /assistant/sessions/{id}/turns": (records.create_assistant_session, None, NOBODY),
    "POST /assistant/sessions/{id}/turns": (
        records.create_assistant_session,
        {"text": "Hi"},
        NOBODY,
    ),
    "POST /assistant/turns/{id}/booking": (records.create_proposal, None, NOBODY),
    "POST /assistant/turns/{id}/escalation": (records.create_answer, None, NOBODY),
    "PUT /assistant/turns/{id}/rating": (records.create_answer, {"rating": "helpful"}, NOBODY),
    "DELETE /auth/sessions/{id}": (records.create_auth_session, None, NOBODY),
    "GET /bookings/{id}/calendar": (records.create_booking, None, ADMINS),
    "POST /bookings/{id}/cancel": (records.create_booking, None, ADMINS),
    "DELETE /comments/{id}": (records.create_comment, None, ADMINS),
    "PATCH /comments/{id}": (records.create_comment, {"body": "Edited"}, ADMINS),
    "GET /conversations/{id}": (records.create_conversation, None, NOBODY),
    "GET /conversations/{id}/messages": (records.create_conversation, None, NOBODY),
    "POST /conversations/{id}/messages": (records.create_conversation, {"text": "Hi"}, NOBODY),
    "PUT /conversations/{id}/read-position": (records.create_conversation, {"sequence": 1}, NOBODY),
    "DELETE /drafts/{id}": (records.create_draft, None, NOBODY),
    "GET /drafts/{id}": (records.create_draft, None, NOBODY),
    "PATCH /drafts/{id}": (records.create_draft, {"text": "Edited"}, NOBODY),
    "PUT /escalation-assignees/{id}/availability": (
        records.get_profile,
        {"isAvailable": False},
        ADMINS,
    ),
    "GET /escalations/{id}": (records.create_escalation, None, ADMINS),
    "POST /escalations/{id}/reply": (records.create_assigned_escalation, {"text": "Yes"}, ADMINS),
    "POST /escalations/{id}/resolve": (records.create_assigned_escalation, None, ADMINS),
    "DELETE /licenses/{id}": (records.create_license, None, NOBODY),
    "GET /licenses/{id}": (records.create_license, None, STAFF),
    "PATCH /licenses/{id}": (records.create_license, {"number": "7654321"}, NOBODY),
    "GET /media/{id}": (records.create_image, None, NOBODY),
    "POST /media/{id}/link": (records.create_image, None, NOBODY),
    "GET /media/{id}/thumbnail": (records.create_image, None, NOBODY),
    "POST /must-reads/{id}/renewal": (records.create_must_read, None, ADMINS),
    "DELETE /posts/{id}": (records.create_post, None, ADMINS),
    "PATCH /posts/{id}": (records.create_post, {"body": "Edited"}, ADMINS),
    "PATCH /profiles/{id}": (records.get_profile, {"title": "Broker"}, ADMINS),
    "PUT /progress": (records.create_assignment, PROGRESS_BODY, NOBODY),
    "GET /records/{id}": (records.get_profile, None, STAFF),
    "GET /records/{id}/confirmations": (records.get_profile, None, STAFF),
    "GET /records/{id}/courses": (records.get_profile, None, STAFF),
    "GET /records/{id}/csv": (records.get_profile, None, STAFF),
    "GET /records/{id}/pdf": (records.get_profile, None, STAFF),
}
ROUTES_BY_NAME = {str(route): route for route in ROUTES}


def fill_ids(body, ids):
    return body and {
        name: value.format(**ids) if isinstance(value, str) else value
        for name, value in body.items()
    }


def get_outcome(status_code):
    if status_code in (403, 404):
        return "refused"
    return "allowed" if status_code < 300 else status_code


def test_every_agent_route_with_an_id_is_shared_or_has_a_rule():
    unclassified_routes = [
        name
        for name, route in ROUTES_BY_NAME.items()
        if route.lowest_role == "agent" and "{" in name and route.is_shared == (name in RULES)
    ]

    assert unclassified_routes == []


@pytest.mark.parametrize("name", RULES)
def test_only_owner_and_listed_roles_use_a_record(create_client, name):
    route = ROUTES_BY_NAME[name]
    create_record, body, allowed_roles = RULES[name]

    def call_with_new_record(caller_role):
        """With a `caller_role` of None the owner calls, which shows that the request is valid."""
        owner = create_profile(role=Role(route.lowest_role), office=create_office())
        owner_client = create_client(owner)
        ids = create_record(owner, owner_client)
        client = create_client(create_profile(role=caller_role)) if caller_role else owner_client
        response = client.open(
            route.path.format(**ids), method=route.method, json=fill_ids(body, ids)
        )
        return get_outcome(response.status_code)

    outcomes = {role: call_with_new_record(role) for role in (None, *Role)}

    assert outcomes == {
        role: "allowed" if role is None or role in allowed_roles else "refused" for role in outcomes
    }

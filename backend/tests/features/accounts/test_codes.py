from datetime import timedelta
from functools import partial

import pytest

from keyhall.core.access import Role
from keyhall.features.accounts.models import EmailCode, Invitation, OutgoingMail, Profile
from keyhall.features.accounts.signals import profile_joined
from tests.features.accounts.factories import create_invitation, create_profile, create_team
from tests.support.concurrency import run_concurrently
from tests.support.database import list_records

EMAIL = "new.hire@brokerage.example"
WRONG_CODE = "wrong"


@pytest.fixture
def invitation(office):
    return create_invitation(
        email=EMAIL, name="Noor Haddad", role=Role.STAFF, office=office, team=create_team()
    )


def test_first_sign_in_creates_profile_from_invitation(invitation, request_code, set_password):
    profile = set_password(EMAIL, request_code(EMAIL)).json["profile"]

    assert (profile["name"], profile["role"], profile["office"], profile["team"]) == (
        "Noor Haddad",
        "staff",
        "Downtown",
        invitation.team.name,
    )


def test_first_sign_in_deletes_invitation(invitation, request_code, set_password):
    set_password(EMAIL, request_code(EMAIL))

    assert list_records(Invitation) == []


def test_first_sign_in_sends_joined_signal(invitation, request_code, set_password):
    team_ids = []

    with profile_joined.connected_to(lambda profile: team_ids.append(profile.team_id)):
        set_password(EMAIL, request_code(EMAIL))

    assert team_ids == [invitation.team_id]


def test_email_case_and_spaces_are_ignored(invitation, request_code, set_password):
    response = set_password(EMAIL.title(), request_code(f"  {EMAIL.upper()} "))

    assert response.json["profile"]["email"] == EMAIL


def test_allowed_domain_joins_as_agent(settings, request_code, set_password):
    settings.allowed_email_domains = frozenset({"brokerage.example"})

    profile = set_password(EMAIL, request_code(EMAIL), name="Noor").json["profile"]

    assert (profile["name"], profile["role"]) == ("Noor", "agent")


@pytest.mark.parametrize(
    "email", ["a@other.example", "a@sub.brokerage.example", "a@brokerage.example.other.example"]
)
def test_other_domain_gets_no_code(settings, request_code, email):
    settings.allowed_email_domains = frozenset({"brokerage.example"})

    assert request_code(email) is None


def test_deactivated_profile_gets_no_code(settings, request_code):
    settings.allowed_email_domains = frozenset({"brokerage.example"})

    assert request_code(create_profile(active=False).email) is None


def test_invited_address_alone_does_not_admit(invitation, set_password):
    assert set_password(EMAIL, "").json["code"] == "invalid_code"


def test_code_of_another_address_is_refused(invitation, agent, request_code, set_password):
    request_code(EMAIL)

    assert set_password(EMAIL, request_code(agent.email)).json["code"] == "invalid_code"


def test_revoked_invitation_does_not_admit(invitation, admin_client, request_code, set_password):
    code = request_code(EMAIL)
    admin_client.delete(f"/invitations/{invitation.id}")

    assert set_password(EMAIL, code).json["code"] == "not_invited"


def test_code_issued_before_deactivation_is_refused(
    agent, admin_client, request_code, set_password
):
    code = request_code(agent.email)
    admin_client.patch(f"/profiles/{agent.id}", json={"active": False})

    assert set_password(agent.email, code).json["code"] == "account_disabled"


def test_concurrent_uses_of_one_code_succeed_once(app, invitation, request_code):
    body = {"email": EMAIL, "code": request_code(EMAIL), "password": "a new long password"}

    responses = run_concurrently(
        [partial(app.test_client().post, "/auth/set-password", json=body) for _ in range(3)]
    )

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_code_expires(invitation, request_code, set_password, clock):
    code = request_code(EMAIL)
    clock.shift(timedelta(minutes=16))

    assert set_password(EMAIL, code).json["code"] == "invalid_code"


def test_new_code_replaces_previous_code(invitation, request_code, set_password):
    first_code = request_code(EMAIL)
    request_code(EMAIL)

    assert set_password(EMAIL, first_code).json["code"] == "invalid_code"


def test_five_failures_invalidate_code(anonymous_client, invitation, request_code, set_password):
    code = request_code(EMAIL)
    for _ in range(5):
        anonymous_client.post("/auth/verify-code", json={"email": EMAIL, "code": WRONG_CODE})

    assert set_password(EMAIL, code).json["code"] == "invalid_code"


def test_verification_describes_account(anonymous_client, invitation, request_code):
    body = {"email": EMAIL, "code": request_code(EMAIL)}

    response = anonymous_client.post("/auth/verify-code", json=body)

    assert response.json == {"isNewAccount": True, "name": "Noor Haddad"}


def test_short_password_keeps_code_usable(invitation, request_code, set_password):
    code = request_code(EMAIL)

    statuses = [set_password(EMAIL, code, password).status_code for password in ("short", "x" * 10)]

    assert statuses == [422, 200]


def test_wrong_code_reply_does_not_reveal_account(agent, request_code, set_password):
    request_code(agent.email)
    request_code(EMAIL)

    assert set_password(agent.email, WRONG_CODE).json == set_password(EMAIL, WRONG_CODE).json


def test_delivered_code_is_not_readable_in_database(invitation, request_code):
    code = request_code(EMAIL)

    stored_values = [
        vars(record) for record in list_records(EmailCode) + list_records(OutgoingMail)
    ]

    assert code not in str(stored_values)


def test_reset_password_signs_in(anonymous_client, agent, request_code, set_password):
    set_password(agent.email, request_code(agent.email), " spaces are kept ")

    body = {"email": agent.email, "password": " spaces are kept "}
    assert anonymous_client.post("/auth/sign-in", json=body).status_code == 200


def test_reset_signs_out_other_devices(agent, agent_client, request_code, set_password):
    set_password(agent.email, request_code(agent.email))

    assert agent_client.get("/me").status_code == 401


def test_command_invites_first_admin_on_empty_database(app, request_code, set_password):
    app.test_cli_runner().invoke(args=["invite-admin", " Owner@Brokerage.example"])
    assert list_records(Profile) == []

    response = set_password("owner@brokerage.example", request_code("owner@brokerage.example"))

    assert response.json["profile"]["role"] == "admin"


def test_command_replaces_invitation(app, invitation):
    app.test_cli_runner().invoke(args=["invite-admin", EMAIL])

    assert [invitation.role for invitation in list_records(Invitation)] == [Role.ADMIN]


def test_command_refuses_existing_account(app, agent):
    result = app.test_cli_runner().invoke(args=["invite-admin", agent.email])

    assert (result.exit_code, list_records(Invitation)) == (1, [])


def test_command_refuses_invalid_address(app):
    assert app.test_cli_runner().invoke(args=["invite-admin", "owner"]).exit_code == 2

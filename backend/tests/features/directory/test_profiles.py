from functools import partial
from uuid import uuid4

import pytest

from keyhall.core.access import Role
from keyhall.core.audit import AuditEvent
from keyhall.features.accounts import signals
from keyhall.features.accounts.models import AuthSession, Profile
from keyhall.features.accounts.service.sessions import LAST_SEEN_RESOLUTION
from tests.features.accounts.factories import create_profile, create_team
from tests.features.media.factories import PDF_CONTENT, upload_file, upload_image
from tests.support.concurrency import run_concurrently
from tests.support.database import list_records, reload, save
from tests.support.sockets import wait_until


def patch_profile(client, profile, **values):
    return client.patch(f"/profiles/{profile.id}", json=values)


def test_user_edits_own_contact_details(agent_client, agent):
    values = {"name": "Avery Lee", "title": "Broker", "phone": "+1 (512) 555-0100 x12"}

    patch_profile(agent_client, agent, **values)

    assert values.items() <= agent_client.get("/me").json.items()


def test_invalid_phone_is_named(agent_client, agent):
    assert list(patch_profile(agent_client, agent, phone="call me").json["fields"]) == ["phone"]


@pytest.mark.parametrize(
    "values",
    [
        {"role": "admin"},
        {"active": False},
        {"email": "new@brokerage.example"},
        {"teamId": None},
        {"officeId": None},
    ],
)
def test_only_admin_changes_role_email_team_and_office(staff_client, staff, values):
    assert patch_profile(staff_client, staff, **values).status_code == 403


def test_staff_cannot_edit_another_profile(staff_client, agent):
    assert patch_profile(staff_client, agent, name="Other").status_code == 403


def test_photo_is_readable_by_colleagues(agent_client, agent, other_agent_client):
    photo_url = upload_image(agent_client)

    patch_profile(agent_client, agent, photoUrl=photo_url)

    assert other_agent_client.get(photo_url).status_code == 200


def test_removed_photo_is_withdrawn(agent_client, agent, other_agent_client):
    photo_url = upload_image(agent_client)
    patch_profile(agent_client, agent, photoUrl=photo_url)

    patch_profile(agent_client, agent, photoUrl=None)

    assert other_agent_client.get(photo_url).status_code == 404


def test_photo_must_be_an_image(agent_client, agent):
    response = patch_profile(agent_client, agent, photoUrl=upload_file(agent_client, PDF_CONTENT))

    assert response.json["code"] == "wrong_media_kind"


def test_email_of_another_profile_is_refused(admin_client, agent, staff):
    response = patch_profile(admin_client, agent, email=f" {staff.email.upper()}")

    assert response.json["code"] == "email_in_use"


def test_unknown_team_is_named(admin_client, agent):
    assert list(patch_profile(admin_client, agent, teamId=uuid4()).json["fields"]) == ["teamId"]


def test_audit_event_names_team(admin_client, agent):
    patch_profile(admin_client, agent, teamId=create_team(name="Luxury").id)

    [event] = list_records(AuditEvent, AuditEvent.subject_id == agent.id)
    assert event.changes == {"team": {"before": None, "after": "Luxury"}}


def test_role_change_applies_to_existing_token(admin_client, staff, staff_client):
    patch_profile(admin_client, staff, role="agent")

    assert staff_client.get("/profiles?active=false").status_code == 403


def test_role_change_reaches_open_socket(admin_client, agent, agent_client, connect_socket):
    socket = connect_socket(agent_client)

    patch_profile(admin_client, agent, role="staff")

    assert socket.receive("profile:changed") == {}


def test_deactivation_closes_socket(admin_client, agent, agent_client, connect_socket):
    socket = connect_socket(agent_client)

    patch_profile(admin_client, agent, active=False)

    wait_until(lambda: not socket.is_connected())


def test_deactivation_deletes_push_tokens(admin_client, agent, agent_client):
    [auth_session] = list_records(AuthSession, AuthSession.profile_id == agent.id)
    auth_session.push_token = "device-token"
    save(auth_session)

    patch_profile(admin_client, agent, active=False)

    assert reload(auth_session).push_token is None


def test_posts_remain_after_deactivation(admin_client, staff, staff_client):
    staff_client.post("/posts", json={"type": "update", "body": "The lobby has reopened."})

    patch_profile(admin_client, staff, active=False)

    assert admin_client.get("/posts").json["items"][0]["author"]["name"] == staff.name


def test_deactivated_profile_is_visible_to_staff_only(agent_client, staff_client):
    path = f"/profiles/{create_profile(active=False).id}"

    assert [agent_client.get(path).status_code, staff_client.get(path).status_code] == [404, 200]


def test_reactivation_does_not_restore_sessions(admin_client, agent, agent_client):
    patch_profile(admin_client, agent, active=False)
    patch_profile(admin_client, agent, active=True)

    assert agent_client.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("signal", "is_active", "values"),
    [
        (signals.profile_deactivated, True, {"active": False}),
        (signals.profile_joined, False, {"active": True}),
        (signals.profile_role_changed, True, {"role": "staff"}),
    ],
)
def test_change_sends_signal(admin_client, signal, is_active, values):
    profile = create_profile(active=is_active)
    sender_ids = []

    with signal.connected_to(lambda sender: sender_ids.append(sender.id)):
        patch_profile(admin_client, profile, **values)

    assert sender_ids == [profile.id]


def test_joined_signal_carries_new_team(admin_client, agent):
    team = create_team()
    team_ids = []

    with signals.profile_joined.connected_to(lambda sender: team_ids.append(sender.team_id)):
        patch_profile(admin_client, agent, teamId=team.id)

    assert team_ids == [team.id]


@pytest.mark.parametrize("values", [{"role": "staff"}, {"active": False}])
def test_last_admin_keeps_access(admin_client, admin, values):
    create_profile(role=Role.ADMIN, active=False)

    assert patch_profile(admin_client, admin, **values).json["code"] == "last_admin"


def test_concurrent_demotions_leave_one_admin(create_client):
    admins = [create_profile(role=Role.ADMIN) for _ in range(4)]

    run_concurrently(
        [partial(patch_profile, create_client(admin), admin, role="agent") for admin in admins]
    )

    assert len(list_records(Profile, Profile.role == Role.ADMIN)) == 1


def test_deactivation_does_not_deadlock_with_session_extension(create_client, admin, clock):
    other_admin = create_profile(role=Role.ADMIN)
    requests = [
        partial(create_client(actor).patch, f"/profiles/{target.id}", json={"active": False})
        for actor, target in [(admin, other_admin), (other_admin, admin)]
    ]
    clock.shift(2 * LAST_SEEN_RESOLUTION)

    status_codes = sorted(response.status_code for response in run_concurrently(requests))

    assert status_codes in ([200, 403], [200, 409])

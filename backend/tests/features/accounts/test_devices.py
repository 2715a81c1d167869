from tests.features.accounts.factories import PASSWORD, create_profile
from tests.support.database import assert_max_queries
from tests.support.paging import list_all_items

NEW_PASSWORD = "a new long password"


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/change-password", json=body)


def get_session_id(client):
    return client.get("/auth/sessions").json["items"][0]["id"]


def test_changed_password_replaces_old_password(anonymous_client, agent, agent_client):
    change_password(agent_client)

    responses = [
        anonymous_client.post("/auth/sign-in", json={"email": agent.email, "password": password})
        for password in (PASSWORD, NEW_PASSWORD)
    ]

    assert [response.status_code for response in responses] == [401, 200]


def test_password_change_needs_current_password(agent_client):
    assert list(change_password(agent_client, "wrong").json["fields"]) == ["currentPassword"]


def test_account_without_password_cannot_change_it(create_client):
    assert change_password(create_client(create_profile(password_hash=None))).status_code == 422


def test_password_change_signs_out_other_devices(create_client, agent):
    phone, tablet = create_client(agent), create_client(agent)

    change_password(phone)

    assert [phone.get("/me").status_code, tablet.get("/me").status_code] == [200, 401]


def test_list_has_own_live_sessions_with_current_first(create_client, agent, staff_client):
    phone, _tablet, old_phone = (create_client(agent) for _ in range(3))
    old_phone.post("/auth/sign-out")

    sessions = list_all_items(phone, "/auth/sessions", limit=1)

    assert [session["isCurrent"] for session in sessions] == [True, False]


def test_list_query_count(agent_client):
    with assert_max_queries(2):
        assert agent_client.get("/auth/sessions").json["items"]


def test_revoked_device_is_signed_out(create_client, agent):
    phone, tablet = create_client(agent), create_client(agent)

    phone.delete(f"/auth/sessions/{get_session_id(tablet)}")

    assert tablet.get("/me").status_code == 401


def test_session_of_another_user_cannot_be_revoked(agent_client, admin_client):
    assert admin_client.delete(f"/auth/sessions/{get_session_id(agent_client)}").status_code == 404


def test_sign_out_others_keeps_current_device_and_colleagues(create_client, agent, staff_client):
    phone, tablet = create_client(agent), create_client(agent)

    phone.post("/auth/sign-out-others")

    statuses = [client.get("/me").status_code for client in (phone, tablet, staff_client)]
    assert statuses == [200, 401, 200]

from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from keyhall.core.access import Role
from tests.features.accounts.factories import PASSWORD
from tests.support.database import save
from tests.support.sockets import wait_until


def post_sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def test_sign_in_token_identifies_profile(anonymous_client, agent):
    token = post_sign_in(anonymous_client, agent.email).json["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["id"] == str(agent.id)


def test_sign_in_ignores_email_case_and_spaces(anonymous_client, agent):
    assert post_sign_in(anonymous_client, f" {agent.email.upper()} ").status_code == 200


def test_wrong_password_and_unknown_email_get_same_reply(anonymous_client, agent):
    wrong_password = post_sign_in(anonymous_client, agent.email, "wrong")
    unknown_email = post_sign_in(anonymous_client, "unknown@brokerage.example")

    assert (wrong_password.status_code, wrong_password.json) == (401, unknown_email.json)


def test_deactivated_profile_cannot_sign_in(anonymous_client, agent):
    agent.active = False
    save(agent)

    response = post_sign_in(anonymous_client, agent.email)

    assert (response.status_code, response.json["message"]) == (403, "Account disabled")


def test_deactivation_disables_existing_token(agent_client, agent):
    agent.active = False
    save(agent)

    assert agent_client.get("/me").json["code"] == "account_disabled"


def test_role_comes_from_database_on_each_request(agent_client, agent):
    agent.role = Role.STAFF
    save(agent)

    assert agent_client.get("/me").json["role"] == "staff"


def test_altered_token_is_refused(anonymous_client, agent_client):
    headers = {"Authorization": f"Bearer {agent_client.token[:-4]}AAAA"}

    assert anonymous_client.get("/me", headers=headers).status_code == 401


def test_sign_out_ends_only_its_session(create_client, agent):
    phone, tablet = create_client(agent), create_client(agent)

    phone.post("/auth/sign-out")

    assert [phone.get("/me").status_code, tablet.get("/me").status_code] == [401, 200]


def test_session_in_regular_use_stays_signed_in(agent_client, clock):
    for _ in range(3):
        clock.shift(timedelta(days=50))
        response = agent_client.get("/me")

    assert response.status_code == 200


def test_idle_session_expires(agent_client, clock):
    clock.shift(timedelta(days=61))

    assert agent_client.get("/me").status_code == 401


def test_socket_refuses_ended_session(agent_client, connect_socket):
    agent_client.post("/auth/sign-out")

    with pytest.raises(SocketConnectionError):
        connect_socket(agent_client)


def test_sign_out_closes_socket(agent_client, connect_socket):
    socket = connect_socket(agent_client)

    agent_client.post("/auth/sign-out")

    wait_until(lambda: not socket.is_connected())

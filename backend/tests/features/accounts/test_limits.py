from datetime import timedelta

import pytest

from tests.features.accounts.factories import PASSWORD

OFFICE_ADDRESS = "192.0.2.1"


@pytest.fixture
def post_sign_in(anonymous_client):
    def post_from_address(email, password, address=OFFICE_ADDRESS):
        body = {"email": email, "password": password}
        environment = {"REMOTE_ADDR": address}
        return anonymous_client.post("/auth/sign-in", json=body, environ_base=environment)

    return post_from_address


@pytest.fixture
def limited_agent(agent, post_sign_in, clock):
    for _ in range(10):
        post_sign_in(f" {agent.email.upper()}", "wrong")
    return agent


def test_ten_failures_block_further_attempts(limited_agent, post_sign_in):
    assert post_sign_in(limited_agent.email, PASSWORD).json["code"] == "rate_limited"


def test_block_ends_after_fifteen_minutes(limited_agent, post_sign_in, clock):
    clock.shift(timedelta(minutes=16))

    assert post_sign_in(limited_agent.email, PASSWORD).status_code == 200


def test_colleague_at_same_address_signs_in(limited_agent, staff, post_sign_in):
    assert post_sign_in(staff.email, PASSWORD).status_code == 200


def test_owner_at_another_address_signs_in(limited_agent, post_sign_in):
    assert post_sign_in(limited_agent.email, PASSWORD, "192.0.2.2").status_code == 200


def test_successful_sign_ins_are_not_counted_as_failures(agent, post_sign_in):
    assert {post_sign_in(agent.email, PASSWORD).status_code for _ in range(11)} == {200}


def test_attempts_from_many_addresses_are_limited(post_sign_in):
    responses = [post_sign_in("a@brokerage.example", "x", f"192.0.2.{host}") for host in range(31)]

    assert responses[-1].status_code == 429


def test_code_requests_are_limited_per_email(anonymous_client):
    emails = ["a@brokerage.example"] * 5 + ["A <a@brokerage.example>", "b@brokerage.example"]

    responses = [anonymous_client.post("/auth/codes", json={"email": email}) for email in emails]

    assert [response.status_code for response in responses[-3:]] == [204, 429, 204]


def test_current_password_guesses_are_limited(agent_client):
    body = {"currentPassword": "wrong", "newPassword": "a new long password"}

    responses = [agent_client.post("/auth/change-password", json=body) for _ in range(11)]

    assert responses[-1].status_code == 429


@pytest.mark.parametrize("path", ["/auth/sign-in", "/auth/codes"])
@pytest.mark.parametrize("body", [{}, [], {"email": 5}, {"email": "a\x00@b.example"}])
def test_malformed_body_is_refused(anonymous_client, path, body):
    assert anonymous_client.post(path, json=body).status_code == 422


def test_request_without_body_is_refused(anonymous_client):
    assert anonymous_client.post("/auth/sign-in").status_code == 400

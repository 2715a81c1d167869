import re

import pytest


@pytest.fixture
def request_code(anonymous_client, services, run_tasks):
    """Ask for a code and return the one that was mailed, or None."""

    def request_and_read_code(email):
        services.mailer.messages.clear()
        assert anonymous_client.post("/auth/codes", json={"email": email}).status_code == 204
        run_tasks()
        bodies = " ".join(message.body for message in services.mailer.messages)
        return next(iter(re.findall(r"\b\d{8}\b", bodies)), None)

    return request_and_read_code


@pytest.fixture
def set_password(anonymous_client):
    def post_set_password(email, code, password="a new long password", **fields):
        body = {"email": email, "code": code, "password": password, **fields}
        return anonymous_client.post("/auth/set-password", json=body)

    return post_set_password

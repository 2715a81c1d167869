import pytest

from keyhall.app import MAX_REQUEST_BYTES


def test_unknown_path_has_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_invalid_field_is_named(anonymous_client):
    response = anonymous_client.post("/auth/sign-in", json={"email": "a@brokerage.example"})

    assert (response.status_code, list(response.json["fields"])) == (422, ["password"])


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        ("{", 400),
        ("[]", 422),
        ("[" * 100_000, 422),
        (r'{"email": "a\u0000", "password": "b"}', 422),
        (r'{"email": "\ud800", "password": "\ud800"}', 422),
        (" " * (MAX_REQUEST_BYTES + 1), 413),
    ],
    ids=["truncated", "array", "nested", "nul", "surrogate", "oversized"],
)
def test_bad_body_is_client_error(anonymous_client, body, expected_status):
    response = anonymous_client.post("/auth/sign-in", data=body, content_type="application/json")

    assert response.status_code == expected_status


@pytest.mark.parametrize("cursor", ["?", "é", "W10=", "WzEsMiwzXQ=="])
def test_bad_cursor_is_refused(agent_client, cursor):
    response = agent_client.get("/notifications", query_string={"cursor": cursor})

    assert response.json["code"] == "invalid_cursor"


def test_response_repeats_proxy_request_id(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-ID": "proxy-12345678"})

    assert response.headers["X-Request-ID"] == "proxy-12345678"

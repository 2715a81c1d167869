import time
from datetime import timedelta

import pytest
from pydantic import ValidationError

from dev.identity_provider import CLIENT_ID, LocalIdentityProvider
from dev.settings import DevSettings
from keyhall.adapters.openid_connect import OpenIdConnectVerifier
from keyhall.core.access import Role
from tests.features.accounts.factories import create_invitation, create_profile
from tests.support.database import reload

EMAIL = "noor.haddad@brokerage.example"


@pytest.fixture
def provider(httpserver, services):
    provider = LocalIdentityProvider(httpserver.url_for("/company"))
    metadata_path = "/company/.well-known/openid-configuration"
    httpserver.expect_request(metadata_path).respond_with_json(provider.get_metadata())
    httpserver.expect_request("/company/keys").respond_with_json(provider.get_public_keys())
    services.identity_verifier = OpenIdConnectVerifier(provider.issuer, CLIENT_ID)
    return provider


@pytest.fixture
def attempt(anonymous_client, provider):
    return anonymous_client.post("/auth/sso/attempts").json


@pytest.fixture
def post_token(anonymous_client, attempt):
    def post_id_token(id_token, attempt_secret=attempt["attemptSecret"]):
        body = {"idToken": id_token, "attemptSecret": attempt_secret}
        return anonymous_client.post("/auth/sso/sign-in", json=body)

    return post_id_token


@pytest.fixture
def sign_in(provider, attempt, post_token):
    def sign_in_with_claims(email, **claims):
        return post_token(provider.create_id_token(email, attempt["nonce"], **claims))

    return sign_in_with_claims


def test_sso_is_not_offered_without_configuration(anonymous_client):
    assert anonymous_client.get("/auth/options").json == {"hasSso": False}


def test_sso_is_offered_when_configured(anonymous_client, provider):
    assert anonymous_client.get("/auth/options").json == {"hasSso": True}


def test_issuer_needs_client_id():
    with pytest.raises(ValidationError, match="OIDC_ISSUER"):
        DevSettings(oidc_issuer="https://login.brokerage.example")


def test_first_sign_in_takes_invited_role_and_provider_name(sign_in):
    create_invitation(email=EMAIL, role=Role.ADMIN)

    profile = sign_in(EMAIL.upper()).json["profile"]

    assert (profile["name"], profile["email"], profile["role"]) == ("Noor Haddad", EMAIL, "admin")


def test_allowed_domain_joins_as_agent(sign_in, settings):
    settings.allowed_email_domains = frozenset({"brokerage.example"})

    assert sign_in(EMAIL).json["profile"]["role"] == "agent"


def test_uninvited_address_is_refused(sign_in):
    assert sign_in(EMAIL).json["code"] == "not_invited"


def test_existing_profile_is_linked_to_issuer_and_subject(sign_in, provider, agent):
    sign_in(agent.email, sub="42")

    assert reload(agent).auth_subject == f"{provider.issuer}|42"


def test_linked_subject_signs_in_after_address_change(sign_in, provider):
    profile = create_profile(auth_subject=f"{provider.issuer}|42")

    assert sign_in(EMAIL, sub="42").json["profile"]["id"] == str(profile.id)


def test_reassigned_address_does_not_open_linked_profile(sign_in, provider):
    create_profile(email=EMAIL, auth_subject=f"{provider.issuer}|42")

    assert sign_in(EMAIL, sub="43").json["code"] == "sso_subject_mismatch"


def test_deactivated_profile_is_refused(sign_in):
    assert sign_in(create_profile(active=False).email).json["code"] == "account_disabled"


@pytest.mark.parametrize("flag", [False, "false"])
def test_unverified_email_is_refused(sign_in, agent, flag):
    assert sign_in(agent.email, email_verified=flag).json["code"] == "unverified_email"


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example"},
        {"aud": "other-client"},
        {"aud": "other-client", "azp": CLIENT_ID},
        {"nonce": "other"},
        {"nonce": None},
        {"exp": int(time.time()) - 600},
    ],
)
def test_token_with_wrong_claim_is_refused(sign_in, agent, claims):
    assert sign_in(agent.email, **claims).json["code"] == "sso_failed"


def test_token_of_another_key_is_refused(post_token, provider, attempt, agent):
    id_token = LocalIdentityProvider(provider.issuer).create_id_token(agent.email, attempt["nonce"])

    assert post_token(id_token).json["code"] == "sso_failed"


@pytest.mark.parametrize("id_token", ["", "text", "a.b.c", "é.é.é", "W10.W10.", "e30.e30.e30"])
def test_malformed_token_is_refused(post_token, id_token):
    assert post_token(id_token).json["code"] == "sso_failed"


def test_token_without_attempt_secret_is_refused(post_token, provider, attempt, agent):
    id_token = provider.create_id_token(agent.email, attempt["nonce"])

    assert post_token(id_token, attempt["nonce"]).json["code"] == "sso_failed"


def test_attempt_is_accepted_once(sign_in, agent):
    assert [sign_in(agent.email).status_code for _ in range(2)] == [200, 401]


def test_attempt_expires(sign_in, agent, clock):
    clock.shift(timedelta(minutes=16))

    assert sign_in(agent.email).json["code"] == "sso_failed"


def test_provider_outage_is_reported(anonymous_client, provider, httpserver):
    httpserver.clear_all_handlers()

    assert anonymous_client.post("/auth/sso/attempts").json["code"] == "sso_unavailable"

"""A local OpenID Connect provider. It signs in any address, without a password."""

import base64
import hashlib
import secrets
import time
from dataclasses import dataclass
from functools import cached_property

from authlib.common.urls import add_params_to_uri
from flask import Blueprint, jsonify, redirect, render_template, request
from flask.typing import ResponseReturnValue
from joserfc import jwt
from joserfc.jwk import ECKey, KeySet

from dev.sample_data.brokerage import read_seed_data
from keyhall.core.access import allow_anonymous

URL_PREFIX = "/dev/oidc"
CLIENT_ID = "keyhall-dev"
ALGORITHM = "ES256"
TOKEN_LIFETIME_SECONDS = 300


@dataclass(frozen=True)
class Grant:
    email: str
    nonce: str
    code_challenge: str
    redirect_uri: str


class LocalIdentityProvider:
    def __init__(self, issuer: str) -> None:
        self.issuer = issuer
        self.grants_by_code: dict[str, Grant] = {}

    @cached_property
    def signing_key(self) -> ECKey:
        return ECKey.generate_key("P-256", auto_kid=True)

    def get_metadata(self) -> dict[str, object]:
        return {
            "issuer": self.issuer,
            "authorization_endpoint": f"{self.issuer}/authorize",
            "token_endpoint": f"{self.issuer}/token",
            "jwks_uri": f"{self.issuer}/keys",
            "response_types_supported": ["code"],
            "subject_types_supported": ["public"],
            "code_challenge_methods_supported": ["S256"],
            "id_token_signing_alg_values_supported": [ALGORITHM],
        }

    def get_public_keys(self) -> dict[str, object]:
        return dict(KeySet([self.signing_key]).as_dict(private=False))

    def create_id_token(self, email: str, nonce: str, /, **overrides: object) -> str:
        now = int(time.time())
        claims = {
            "iss": self.issuer,
            "aud": CLIENT_ID,
            "sub": f"user:{email}",
            "email": email,
            "email_verified": True,
            "name": email.partition("@")[0].replace(".", " ").title(),
            "nonce": nonce,
            "iat": now,
            "exp": now + TOKEN_LIFETIME_SECONDS,
        }
        header = {"alg": ALGORITHM, "kid": self.signing_key.kid}
        return jwt.encode(header, claims | overrides, self.signing_key)


def derive_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")


def create_provider_blueprint(provider: LocalIdentityProvider) -> Blueprint:
    blueprint = Blueprint("dev_oidc", __name__, url_prefix=URL_PREFIX, template_folder="templates")

    @blueprint.get("/.well-known/openid-configuration")
    @allow_anonymous
    def get_metadata() -> ResponseReturnValue:
        return provider.get_metadata()

    @blueprint.get("/keys")
    @allow_anonymous
    def get_public_keys() -> ResponseReturnValue:
        return provider.get_public_keys()

    @blueprint.get("/authorize")
    @allow_anonymous
    def show_sign_in_page() -> ResponseReturnValue:
        emails = [login["email"] for login in read_seed_data("accounts.json")]
        page = render_template("company_sign_in.html", emails=emails)
        return page, {"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"}

    @blueprint.post("/authorize")
    @allow_anonymous
    def issue_code() -> ResponseReturnValue:
        code = secrets.token_urlsafe()
        grant = Grant(
            request.form["email"],
            request.args["nonce"],
            request.args["code_challenge"],
            request.args["redirect_uri"],
        )
        provider.grants_by_code[code] = grant
        parameters = [("code", code), ("state", request.args["state"])]
        return redirect(add_params_to_uri(grant.redirect_uri, parameters))

    @blueprint.post("/token")
    @allow_anonymous
    def exchange_code() -> ResponseReturnValue:
        grant = provider.grants_by_code.pop(request.form["code"], None)
        if (
            grant is None
            or grant.redirect_uri != request.form["redirect_uri"]
            or grant.code_challenge != derive_code_challenge(request.form["code_verifier"])
        ):
            return jsonify(error="invalid_grant"), 400
        return jsonify(
            token_type="Bearer",
            access_token=secrets.token_urlsafe(),
            id_token=provider.create_id_token(grant.email, grant.nonce),
        )

    return blueprint

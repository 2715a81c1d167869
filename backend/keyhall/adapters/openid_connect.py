from authlib.integrations.base_client import OAuthError
from authlib.integrations.flask_client import FlaskIntegration, FlaskOAuth2App
from authlib.oidc.core import CodeIDToken
from pydantic import BaseModel
from requests import RequestException

from keyhall.core.interfaces.identity import (
    CompanyIdentity,
    IdentityProviderError,
    InvalidIdTokenError,
    ProviderDetails,
)
from keyhall.core.settings import Settings

REQUEST_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60


class IdentityClaims(BaseModel):
    sub: str
    email: str | None = None
    email_verified: bool = False
    name: str | None = None


class OpenIdConnectVerifier:
    """Authlib caches the provider's metadata and keys, and reloads the keys after a rotation."""

    def __init__(self, issuer: str, client_id: str) -> None:
        self.issuer = issuer
        self.client_id = client_id
        self.client = FlaskOAuth2App(
            FlaskIntegration("company"),
            client_id=client_id,
            issuer=issuer,
            server_metadata_url=f"{issuer.rstrip('/')}/.well-known/openid-configuration",
            client_kwargs={"default_timeout": REQUEST_TIMEOUT_SECONDS},
        )

    def get_provider_details(self) -> ProviderDetails:
        try:
            metadata = self.client.load_server_metadata()
        except (RequestException, OAuthError) as error:
            raise IdentityProviderError(f"issuer={self.issuer} gave no metadata") from error
        return ProviderDetails(
            self.client_id, metadata["authorization_endpoint"], metadata["token_endpoint"]
        )

    def parse_claims(self, id_token: str, nonce: str) -> IdentityClaims:
        user_info = self.client.parse_id_token(
            {"id_token": id_token},
            nonce,
            # Without an essential `aud`, a token for another audience passes on its `azp`.
            claims_options={
                "iss": {"essential": True, "value": self.issuer},
                "aud": {"essential": True, "value": self.client_id},
            },
            claims_cls=CodeIDToken,
            leeway=CLOCK_SKEW_SECONDS,
        )
        return IdentityClaims.model_validate(user_info)

    def verify_id_token(self, id_token: str, nonce: str) -> CompanyIdentity:
        try:
            claims = self.parse_claims(id_token, nonce)
        except RequestException as error:
            raise IdentityProviderError(f"issuer={self.issuer} gave no keys") from error
        except (OAuthError, ValueError) as error:
            raise InvalidIdTokenError("idToken failed verification") from error
        return CompanyIdentity(
            issuer=self.issuer,
            subject=claims.sub,
            verified_email=claims.email if claims.email_verified else None,
            name=claims.name or "",
        )


def create_identity_verifier(settings: Settings) -> OpenIdConnectVerifier | None:
    if settings.oidc_issuer and settings.oidc_client_id:
        return OpenIdConnectVerifier(settings.oidc_issuer, settings.oidc_client_id)
    return None

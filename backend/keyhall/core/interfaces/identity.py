from dataclasses import dataclass
from typing import Protocol


class InvalidIdTokenError(Exception):
    """The ID token failed a check of its signature, issuer, audience, nonce or expiry."""


class IdentityProviderError(Exception):
    """The provider's metadata or keys could not be loaded."""


@dataclass(frozen=True)
class ProviderDetails:
    """What the app needs to run the authorization code flow."""

    client_id: str
    authorization_endpoint: str
    token_endpoint: str


@dataclass(frozen=True)
class CompanyIdentity:
    issuer: str
    subject: str
    # None unless the provider marks the address as verified.
    verified_email: str | None
    name: str


class IdentityVerifier(Protocol):
    def get_provider_details(self) -> ProviderDetails: ...

    def verify_id_token(self, id_token: str, nonce: str) -> CompanyIdentity: ...

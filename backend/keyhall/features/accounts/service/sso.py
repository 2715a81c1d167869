"""Company single sign-on. The app runs the code flow with PKCE and sends the ID token here."""

import hashlib
import logging
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from sqlalchemy import delete, select

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.interfaces.identity import (
    CompanyIdentity,
    IdentityProviderError,
    IdentityVerifier,
    InvalidIdTokenError,
)
from keyhall.core.services import get_services
from keyhall.features.accounts import errors, schemas
from keyhall.features.accounts.models import Profile, SsoAttempt
from keyhall.features.accounts.service.admission import admit_profile

ATTEMPT_LIFETIME = timedelta(minutes=15)

logger = logging.getLogger(__name__)


@contextmanager
def open_verifier() -> Iterator[IdentityVerifier]:
    verifier = get_services().identity_verifier
    if verifier is None:
        raise NotFoundError("Single sign-on is not configured")
    try:
        yield verifier
    except InvalidIdTokenError as error:
        raise errors.SsoFailedError(str(error)) from error
    except IdentityProviderError as error:
        logger.warning("Identity provider unavailable: %s", error)
        raise errors.SsoUnavailableError("The identity provider is unavailable") from error


def derive_nonce(attempt_secret: str) -> str:
    """The ID token shows the nonce but not the secret, so the token alone opens no session."""
    return hashlib.sha256(attempt_secret.encode()).hexdigest()


def start_attempt() -> schemas.SsoAttempt:
    with open_verifier() as verifier:
        details = verifier.get_provider_details()
    attempt_secret = secrets.token_urlsafe()
    nonce = derive_nonce(attempt_secret)
    get_session().add(SsoAttempt(nonce=nonce, expires_at=get_current_time() + ATTEMPT_LIFETIME))
    return schemas.SsoAttempt(**vars(details), nonce=nonce, attempt_secret=attempt_secret)


def consume_nonce(nonce: str) -> None:
    consumed_nonce = get_session().scalar(
        delete(SsoAttempt)
        .where(SsoAttempt.nonce == nonce, SsoAttempt.expires_at > get_current_time())
        .returning(SsoAttempt.nonce)
    )
    if consumed_nonce is None:
        raise errors.SsoFailedError("attemptSecret is unknown, expired or used")


def link_profile(identity: CompanyIdentity) -> Profile:
    if identity.verified_email is None:
        raise errors.UnverifiedEmailError("idToken has no verified email claim")
    issuer_prefix = f"{identity.issuer}|"
    auth_subject = f"{issuer_prefix}{identity.subject}"
    if profile := get_session().scalar(select(Profile).where(Profile.auth_subject == auth_subject)):
        return profile

    email = identity.verified_email.strip().lower()
    profile = admit_profile(email, identity.name.strip()[: schemas.MAX_NAME_LENGTH])
    linked_subject = profile.auth_subject or ""
    # An address that the company reassigned must not open its previous owner's account.
    if linked_subject.startswith(issuer_prefix) and linked_subject != auth_subject:
        raise errors.SsoSubjectMismatchError("email is linked to another subject of this issuer")
    profile.auth_subject = auth_subject
    return profile


def verify_sign_in(id_token: str, attempt_secret: str) -> Profile:
    nonce = derive_nonce(attempt_secret)
    with open_verifier() as verifier:
        identity = verifier.verify_id_token(id_token, nonce)
    consume_nonce(nonce)
    return link_profile(identity)

"""Short-lived links, for players and viewers that cannot send a header."""

from datetime import timedelta
from uuid import UUID

from itsdangerous import BadSignature, URLSafeTimedSerializer

from keyhall.core.clock import get_current_time
from keyhall.core.errors import ForbiddenError
from keyhall.core.services import get_settings
from keyhall.features.media.models import Media
from keyhall.features.media.schemas import SignedLink

LINK_LIFETIME = timedelta(hours=1)


class InvalidLinkError(ForbiddenError):
    code = "invalid_link"


def create_serializer(media_id: UUID) -> URLSafeTimedSerializer:
    secret_key = get_settings().secret_key.get_secret_value()
    return URLSafeTimedSerializer(secret_key, salt=f"media-link:{media_id}")


def create_signed_link(media: Media, session_id: UUID) -> SignedLink:
    """The link names the session, so it also ends with a sign-out or deactivation."""
    signature = create_serializer(media.id).dumps(str(session_id))
    return SignedLink(
        url=f"{media.url}/content?signature={signature}",
        expires_at=get_current_time() + LINK_LIFETIME,
    )


def verify_link_signature(media_id: UUID, signature: str) -> UUID:
    """Return the ID of the session that requested the link."""
    try:
        max_age = int(LINK_LIFETIME.total_seconds())
        return UUID(create_serializer(media_id).loads(signature, max_age=max_age))
    except BadSignature:
        raise InvalidLinkError(f"signature is expired or invalid for id={media_id}") from None

"""Who may read a stored file. A feature that saves a media URL calls `attach_media`."""

from collections.abc import Collection
from typing import IO
from uuid import UUID

from keyhall.core.database import get_session
from keyhall.core.errors import InvalidInputError, NotFoundError
from keyhall.core.records import get_record
from keyhall.core.services import get_services
from keyhall.features.accounts.models import Profile
from keyhall.features.media.models import (
    Media,
    MediaAudience,
    MediaKind,
    is_upload_url,
    parse_media_id,
)


class InvalidMediaError(InvalidInputError):
    code = "invalid_media"


class WrongMediaKindError(InvalidInputError):
    code = "wrong_media_kind"


def can_read_media(profile: Profile, media: Media) -> bool:
    return (
        media.audience == MediaAudience.EVERYONE
        or (media.audience == MediaAudience.STAFF and profile.is_staff)
        or profile.id == media.uploader_id
        or profile.id in media.viewer_ids
    )


def get_readable_media(media_id: UUID, profile: Profile) -> Media:
    media = get_session().get(Media, media_id)
    if media is None or not can_read_media(profile, media):
        raise NotFoundError(f"Media id={media_id} does not exist")
    return media


def attach_media(
    url: str,
    actor: Profile,
    audience: MediaAudience,
    *,
    kind: MediaKind | None = None,
    viewer_ids: Collection[UUID] = (),
) -> Media:
    """Give `audience` and `viewer_ids` access to a fresh upload of `actor`.

    An upload belongs to one record, so call this only when the record's URL changes.
    """
    media = get_session().get(Media, parse_media_id(url), with_for_update=True)
    if media is None or media.uploader_id != actor.id or media.audience != MediaAudience.UNATTACHED:
        raise InvalidMediaError(f"url={url} is not an unused upload of profile_id={actor.id}")
    if kind is not None and media.kind != kind:
        raise WrongMediaKindError(f"url={url} has kind={media.kind}, expected {kind}")
    media.audience = audience
    media.viewer_ids = list(viewer_ids)
    return media


def set_media_audience(url: str, audience: MediaAudience) -> None:
    """Change who reads an attached file; VIEWERS withdraws it when its record is deleted."""
    get_record(Media, parse_media_id(url)).audience = audience


def withdraw_media(url: str | None) -> None:
    """Stop sharing the upload that a record no longer uses. Any other `url` is ignored."""
    if url and is_upload_url(url):
        set_media_audience(url, MediaAudience.VIEWERS)


def open_media(media: Media) -> IO[bytes]:
    return get_services().media_storage.open(media.storage_key)

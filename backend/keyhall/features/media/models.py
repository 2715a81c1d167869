from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from keyhall.core.models import CreationTime, Entity

MEDIA_URL_PREFIX = "/media/"
# The values are Pillow's format names.
IMAGE_FORMATS_BY_CONTENT_TYPE = {
    "image/jpeg": "JPEG",
    "image/png": "PNG",
    "image/apng": "PNG",
    "image/gif": "GIF",
    "image/webp": "WEBP",
    "image/heic": "HEIF",
    "image/avif": "AVIF",
}


def is_upload_url(url: str) -> bool:
    return url.startswith(MEDIA_URL_PREFIX)


def parse_media_id(url: str) -> UUID:
    return UUID(url.removeprefix(MEDIA_URL_PREFIX))


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    PDF = "pdf"
    FILE = "file"


class MediaAudience(StrEnum):
    """Who may read a file besides its uploader and its `viewer_ids`."""

    # Not yet used by any record; deleted after a while.
    UNATTACHED = "unattached"
    VIEWERS = "viewers"
    STAFF = "staff"
    EVERYONE = "everyone"


class Media(Entity):
    __tablename__ = "media"

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    file_name: Mapped[str]
    byte_count: Mapped[int]
    width: Mapped[int | None]
    height: Mapped[int | None]
    audience: Mapped[MediaAudience] = mapped_column(default=MediaAudience.UNATTACHED)
    viewer_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[CreationTime]

    @property
    def url(self) -> str:
        return f"{MEDIA_URL_PREFIX}{self.id}"

    @property
    def storage_key(self) -> str:
        return str(self.id)

    @property
    def thumbnail_key(self) -> str:
        return f"{self.id}-thumbnail"

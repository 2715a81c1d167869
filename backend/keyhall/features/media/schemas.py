from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from apiflask.fields import UploadFile
from pydantic import AfterValidator, Field, StringConstraints

from keyhall.core.schemas import RequestModel, ResponseModel, normalize_http_url
from keyhall.features.media.models import MEDIA_URL_PREFIX, MediaKind, is_upload_url, parse_media_id

MAX_DURATION_SEC = 8 * 60 * 60

MediaUrl = Annotated[
    str,
    StringConstraints(
        pattern=rf"^{MEDIA_URL_PREFIX}[0-9a-f]{{8}}(-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}}$"
    ),
]


def normalize_media_or_web_url(url: str) -> str:
    if not is_upload_url(url):
        return normalize_http_url(url)
    return f"{MEDIA_URL_PREFIX}{parse_media_id(url)}"


MediaOrWebUrl = Annotated[
    str, StringConstraints(max_length=2000), AfterValidator(normalize_media_or_web_url)
]


class UploadRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    file: UploadFile


class MediaFile(ResponseModel):
    id: UUID
    url: str
    kind: MediaKind
    content_type: str
    file_name: str
    byte_count: int
    width: int | None
    height: int | None


class SignedLink(ResponseModel):
    url: str
    expires_at: datetime


class SignedLinkQuery(RequestModel):
    signature: str = Field(max_length=500)

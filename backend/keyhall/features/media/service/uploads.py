"""Stores an uploaded file under the type that its content shows."""

import io
from pathlib import PurePath, PureWindowsPath
from typing import IO
from uuid import UUID

import filetype

from keyhall.core.errors import InvalidInputError, PayloadTooLargeError
from keyhall.core.records import add_record, find_repeated_create
from keyhall.core.services import get_services
from keyhall.core.threads import ThreadQueue, run_in_thread
from keyhall.features.accounts.models import Profile
from keyhall.features.media.models import IMAGE_FORMATS_BY_CONTENT_TYPE, Media, MediaKind

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_FILE_BYTES = 50 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 200
SIGNATURE_BYTE_COUNT = 8192
# filetype knows no markup format, so HTML and SVG get this type and never render.
UNKNOWN_CONTENT_TYPE = "application/octet-stream"


class EmptyFileError(InvalidInputError):
    code = "empty_file"


def get_media_kind(content_type: str) -> MediaKind:
    if content_type in IMAGE_FORMATS_BY_CONTENT_TYPE:
        return MediaKind.IMAGE
    if content_type.startswith("video/"):
        return MediaKind.VIDEO
    return MediaKind.PDF if content_type == "application/pdf" else MediaKind.FILE


def clean_file_name(file_name: str) -> str:
    # PureWindowsPath splits on both kinds of slash.
    base_name = "".join(filter(str.isprintable, PureWindowsPath(file_name).name))
    return base_name[-MAX_FILE_NAME_LENGTH:].strip(". ") or "file"


def store_image(media: Media, content: IO[bytes]) -> None:
    # Imported here because Pillow and pillow-heif would add 9 MB to every worker.
    from keyhall.features.media.service.images import process_image

    uploaded_type = media.content_type
    image = run_in_thread(ThreadQueue.IMAGE, lambda: process_image(content, uploaded_type))
    media.content_type = image.content_type
    media.file_name = f"{PurePath(media.file_name).stem}.{image.extension}"
    media.byte_count = image.content.getbuffer().nbytes
    media.width, media.height = image.width, image.height
    storage = get_services().media_storage
    storage.save(media.storage_key, image.content)
    storage.save(media.thumbnail_key, image.thumbnail)


def store_upload(media_id: UUID, uploader: Profile, file_name: str, content: IO[bytes]) -> Media:
    if media := find_repeated_create(Media, media_id, Media.uploader_id, uploader.id):
        return media

    content_type = filetype.guess_mime(content.read(SIGNATURE_BYTE_COUNT)) or UNKNOWN_CONTENT_TYPE
    byte_count = content.seek(0, io.SEEK_END)
    content.seek(0)
    kind = get_media_kind(content_type)
    max_byte_count = MAX_IMAGE_BYTES if kind == MediaKind.IMAGE else MAX_FILE_BYTES
    if byte_count == 0:
        raise EmptyFileError("file has no content")
    if byte_count > max_byte_count:
        raise PayloadTooLargeError(f"byte_count={byte_count} exceeds {max_byte_count} for {kind}")

    media = Media(
        id=media_id,
        uploader_id=uploader.id,
        kind=kind,
        content_type=content_type,
        file_name=clean_file_name(file_name),
        byte_count=byte_count,
    )
    if kind == MediaKind.IMAGE:
        store_image(media, content)
    else:
        get_services().media_storage.save(media.storage_key, content)
    return add_record(media)

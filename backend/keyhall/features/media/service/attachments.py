"""Attaches an uploaded video or document, and reads its length from the file itself.

The parsers are imported on first use: only admins' uploads need them, and most workers never do.
"""

import shutil
from collections.abc import Callable
from tempfile import TemporaryFile
from typing import IO, BinaryIO, cast

from keyhall.core.errors import InvalidInputError
from keyhall.core.threads import ThreadQueue, run_in_thread
from keyhall.features.accounts.models import Profile
from keyhall.features.media.models import Media, MediaAudience, MediaKind, is_upload_url
from keyhall.features.media.schemas import MAX_DURATION_SEC
from keyhall.features.media.service.access import attach_media, open_media

# The containers that both iOS and Android play.
VIDEO_CONTENT_TYPES = frozenset({"video/mp4", "video/quicktime", "video/x-m4v"})


class UnreadableVideoError(InvalidInputError):
    code = "unreadable_video"

    def __init__(self, reason: str) -> None:
        text = "This video can’t be read. Export it as an MP4 and upload it again."
        super().__init__(reason, fields={"mediaUrl": text})


class UnreadableDocumentError(InvalidInputError):
    code = "unreadable_document"

    def __init__(self, reason: str) -> None:
        text = "Upload a PDF that isn’t damaged and has no password."
        super().__init__(reason, fields={"mediaUrl": text})


def read_duration_sec(content: IO[bytes]) -> int:
    from tinytag import TinyTag, TinyTagException

    try:
        # tinytag only reads and seeks, but declares BinaryIO, a subclass of IO[bytes].
        duration = TinyTag.get("video.mp4", cast(BinaryIO, content), tags=False).duration
    except TinyTagException as error:
        raise UnreadableVideoError("The MP4 header cannot be parsed") from error
    if duration is None or not 1 <= duration <= MAX_DURATION_SEC:
        raise UnreadableVideoError(f"duration={duration} is outside 1..{MAX_DURATION_SEC}")
    # Rounding up could put the threshold beyond the end of a short video.
    return int(duration)


def read_page_count(content: IO[bytes]) -> int:
    from pypdf import PdfReader

    try:
        page_count = len(PdfReader(content).pages)
    except Exception as error:
        # pypdf raises built-in errors as well as its own for a malformed file.
        raise UnreadableDocumentError("The PDF cannot be parsed") from error
    if page_count == 0:
        raise UnreadableDocumentError("page_count=0")
    return page_count


def parse_media(media: Media, parse: Callable[[IO[bytes]], int]) -> int:
    """Run `parse` on a local copy, because its thread cannot use the media store's sockets."""
    with open_media(media) as content, TemporaryFile() as copy:
        shutil.copyfileobj(content, copy)
        copy.seek(0)
        return run_in_thread(ThreadQueue.FILE_PARSING, lambda: parse(copy))


def attach_video(url: str, actor: Profile) -> int:
    """Return the duration of the upload in seconds."""
    media = attach_media(url, actor, MediaAudience.EVERYONE)
    if media.content_type not in VIDEO_CONTENT_TYPES:
        raise UnreadableVideoError(f"content_type={media.content_type} is not MP4 or QuickTime")
    return parse_media(media, read_duration_sec)


def attach_document(url: str, actor: Profile) -> int:
    """Return the page count of the upload."""
    if not is_upload_url(url):
        raise UnreadableDocumentError(f"url={url} is not an upload")
    media = attach_media(url, actor, MediaAudience.EVERYONE)
    if media.kind != MediaKind.PDF:
        raise UnreadableDocumentError(f"kind={media.kind}, expected pdf")
    return parse_media(media, read_page_count)

"""Scheduling a stream, going live, ending it and publishing its recording.

A function that takes a `stream` expects the caller to hold its row lock.
"""

from collections.abc import Mapping
from urllib.parse import urlsplit
from uuid import UUID

from keyhall.core.audit import FieldChange, apply_changes, record_audit_event
from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import ConflictError, InvalidInputError
from keyhall.core.realtime import emit_to_everyone
from keyhall.core.records import acquire_transaction_lock, add_record, find_repeated_create
from keyhall.features.accounts.models import Profile
from keyhall.features.media.models import is_upload_url
from keyhall.features.media.service.access import withdraw_media
from keyhall.features.media.service.attachments import attach_video
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.corrections import withdraw_notifications
from keyhall.features.notifications.service.sending import NotificationContent, notify_everyone
from keyhall.features.streams.models import Stream, StreamStatus
from keyhall.features.streams.schemas import StreamEvent
from keyhall.features.streams.service.listing import find_live_stream

URL_FIELDS = ("live_url", "recording_url")


class LiveUrlMissingError(InvalidInputError):
    code = "live_url_missing"

    def __init__(self, stream: Stream) -> None:
        super().__init__(
            f"Stream id={stream.id} cannot be live without liveUrl",
            fields={"liveUrl": "A live stream needs its live URL."},
        )


class AnotherStreamLiveError(ConflictError):
    code = "another_stream_live"


class StreamLiveError(ConflictError):
    code = "stream_live"


class StreamNotLiveError(ConflictError):
    code = "stream_not_live"


class StreamPublishedError(ConflictError):
    code = "stream_published"


def get_stream_path(stream: Stream) -> str:
    return f"/streams/{stream.id}"


def remove_credentials(url: str | None) -> str | None:
    """Drop the user information and the query, where a streaming server's secrets go."""
    if url is None:
        return None
    parts = urlsplit(url)
    return parts._replace(netloc=parts.netloc.rpartition("@")[2], query="").geturl()


def record_stream_event(
    actor: Profile, action: str, stream: Stream, changes: Mapping[str, FieldChange]
) -> None:
    url_changes = {
        name: FieldChange(
            before=remove_credentials(change["before"]), after=remove_credentials(change["after"])
        )
        for name, change in changes.items()
        if name in URL_FIELDS
    }
    record_audit_event(
        actor.id,
        action,
        subject_type="stream",
        subject_id=stream.id,
        subject_label=stream.title,
        changes={**changes, **url_changes},
    )


def require_not_live(stream: Stream) -> None:
    if stream.status == StreamStatus.LIVE:
        raise StreamLiveError(f"Stream id={stream.id} is live; end it first")


def create_stream(stream_id: UUID, actor: Profile, values: Mapping[str, object]) -> Stream:
    if stream := find_repeated_create(Stream, stream_id, Stream.creator_id, actor.id):
        return stream
    stream = Stream(id=stream_id, creator_id=actor.id)
    changes = apply_changes(stream, values)
    record_stream_event(actor, "created", add_record(stream), changes)
    return stream


def update_stream(stream: Stream, actor: Profile, values: Mapping[str, object]) -> None:
    changes = apply_changes(stream, values)
    if stream.status == StreamStatus.LIVE and stream.live_url is None:
        raise LiveUrlMissingError(stream)
    if changes:
        record_stream_event(actor, "updated", stream, changes)


def start_stream(stream: Stream, actor: Profile) -> None:
    """Go live. Only the first start notifies, so a restart after a break is silent."""
    if stream.status == StreamStatus.LIVE:
        return
    if stream.recording_url:
        raise StreamPublishedError(f"Stream id={stream.id} already has a recording")
    if stream.live_url is None:
        raise LiveUrlMissingError(stream)
    acquire_transaction_lock("live-stream")
    if live_stream := find_live_stream():
        raise AnotherStreamLiveError(f"Stream id={live_stream.id} is live; end it first")

    if stream.started_at is None:
        stream.started_at = get_current_time()
        content = NotificationContent(
            NotificationKind.STREAM, "Live now", stream.title, get_stream_path(stream)
        )
        notify_everyone(content, excluded_profile_id=actor.id)
    # The archive is dated by `scheduled_at`, so an early start must not leave it in the future.
    values = {
        "status": StreamStatus.LIVE,
        "scheduled_at": min(stream.scheduled_at, stream.started_at),
    }
    record_stream_event(actor, "started", stream, apply_changes(stream, values))
    emit_to_everyone("stream:live", StreamEvent(stream_id=stream.id, title=stream.title))


def end_stream(stream: Stream, actor: Profile) -> None:
    if stream.status == StreamStatus.SCHEDULED:
        raise StreamNotLiveError(f"Stream id={stream.id} has not started")
    if changes := apply_changes(stream, {"status": StreamStatus.ARCHIVED}):
        record_stream_event(actor, "ended", stream, changes)
        emit_to_everyone("stream:ended", StreamEvent(stream_id=stream.id, title=stream.title))


def publish_recording(stream: Stream, actor: Profile, url: str) -> None:
    """A stream that never went live may get a recording too, such as that of a meeting."""
    require_not_live(stream)
    if url == stream.recording_url:
        return
    duration_sec = attach_video(url, actor) if is_upload_url(url) else None
    withdraw_media(stream.recording_url)
    values = {
        "status": StreamStatus.ARCHIVED,
        "scheduled_at": min(stream.scheduled_at, get_current_time()),
        "recording_url": url,
        "duration_sec": duration_sec,
    }
    record_stream_event(actor, "published", stream, apply_changes(stream, values))


def unpublish_recording(stream: Stream, actor: Profile) -> None:
    withdraw_media(stream.recording_url)
    if changes := apply_changes(stream, {"recording_url": None, "duration_sec": None}):
        record_stream_event(actor, "unpublished", stream, changes)


def delete_stream(stream: Stream, actor: Profile) -> None:
    require_not_live(stream)
    withdraw_media(stream.recording_url)
    withdraw_notifications(get_stream_path(stream))
    record_stream_event(actor, "deleted", stream, {})
    get_session().delete(stream)

from datetime import timedelta
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request

from keyhall.core.access import allow_anonymous, require_admin
from keyhall.core.database import release_connection
from keyhall.core.downloads import build_calendar_response
from keyhall.core.openapi import describe_file_response
from keyhall.core.records import get_record
from keyhall.core.threads import ThreadQueue, run_in_thread
from keyhall.features.accounts.authentication import get_current_profile, get_current_session_id
from keyhall.features.streams import schemas, transcript_text
from keyhall.features.streams.captions import Caption
from keyhall.features.streams.models import Stream
from keyhall.features.streams.service import access, lifecycle, listing, transcripts

# A stream has no planned end, which a calendar entry needs.
CALENDAR_EVENT_DURATION = timedelta(hours=1)

blueprint = APIBlueprint("streams", __name__)


@blueprint.before_request
def prepare_transcript_upload() -> None:
    if request.endpoint == "streams.upload_transcript":
        request.max_content_length = transcript_text.MAX_FILE_BYTES
        release_connection()


def serialize_stream(stream: Stream) -> schemas.Stream:
    viewer = get_current_profile()
    response = schemas.Stream.model_validate(stream)
    response.playback_url = access.build_playback_url(stream, viewer, get_current_session_id())
    # An admin edits the stored URL. Anyone else gets one that plays.
    if not viewer.is_admin:
        response.live_url = response.playback_url
    return response


def save_transcript(stream_id: UUID, lines: list[Caption]) -> schemas.Stream:
    stream = get_record(Stream, stream_id, lock=True)
    transcripts.replace_transcript(stream, get_current_profile(), lines)
    return serialize_stream(stream)


@blueprint.get("/streams")
@blueprint.input(schemas.StreamQuery, location="query", arg_name="query")
@blueprint.output(schemas.StreamPage)
def list_streams(query: schemas.StreamQuery) -> schemas.StreamPage:
    return schemas.StreamPage.model_validate(listing.list_streams(get_current_profile(), query))


@blueprint.get("/streams/current")
@blueprint.output(schemas.CurrentStream)
def get_current_stream() -> schemas.CurrentStream:
    stream = listing.find_live_stream()
    return schemas.CurrentStream(stream=serialize_stream(stream) if stream else None)


@blueprint.post("/streams/access")
@allow_anonymous
@blueprint.input(schemas.AccessRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def authorize_access(body: schemas.AccessRequest) -> None:
    access.authorize_access(body)


@blueprint.get("/streams/<uuid:id>")
@blueprint.output(schemas.Stream)
def get_stream(id: UUID) -> schemas.Stream:
    return serialize_stream(get_record(Stream, id))


@blueprint.get("/streams/<uuid:id>/calendar")
@blueprint.doc(responses=describe_file_response("text/calendar"))
def download_stream_event(id: UUID) -> Response:
    stream = get_record(Stream, id)
    return build_calendar_response(
        stream.id,
        summary=stream.title,
        start=stream.scheduled_at,
        end=stream.scheduled_at + CALENDAR_EVENT_DURATION,
        location="Keyhall, Live & archive",
        description=stream.description or None,
    )


@blueprint.post("/streams")
@require_admin
@blueprint.input(schemas.CreateStreamRequest, arg_name="body")
@blueprint.output(schemas.Stream, status_code=201)
def create_stream(body: schemas.CreateStreamRequest) -> schemas.Stream:
    values = body.model_dump(exclude={"id"})
    return serialize_stream(lifecycle.create_stream(body.id, get_current_profile(), values))


@blueprint.patch("/streams/<uuid:id>")
@require_admin
@blueprint.input(schemas.UpdateStreamRequest, arg_name="body")
@blueprint.output(schemas.Stream)
def update_stream(id: UUID, body: schemas.UpdateStreamRequest) -> schemas.Stream:
    stream = get_record(Stream, id, lock=True)
    lifecycle.update_stream(stream, get_current_profile(), body.get_changes())
    return serialize_stream(stream)


@blueprint.delete("/streams/<uuid:id>")
@require_admin
@blueprint.output({}, status_code=204)
def delete_stream(id: UUID) -> None:
    lifecycle.delete_stream(get_record(Stream, id, lock=True), get_current_profile())


@blueprint.post("/streams/<uuid:id>/start")
@require_admin
@blueprint.output(schemas.Stream)
def start_stream(id: UUID) -> schemas.Stream:
    stream = get_record(Stream, id, lock=True)
    lifecycle.start_stream(stream, get_current_profile())
    return serialize_stream(stream)


@blueprint.post("/streams/<uuid:id>/end")
@require_admin
@blueprint.output(schemas.Stream)
def end_stream(id: UUID) -> schemas.Stream:
    stream = get_record(Stream, id, lock=True)
    lifecycle.end_stream(stream, get_current_profile())
    return serialize_stream(stream)


@blueprint.put("/streams/<uuid:id>/recording")
@require_admin
@blueprint.input(schemas.PublishRecordingRequest, arg_name="body")
@blueprint.output(schemas.Stream)
def publish_recording(id: UUID, body: schemas.PublishRecordingRequest) -> schemas.Stream:
    stream = get_record(Stream, id, lock=True)
    lifecycle.publish_recording(stream, get_current_profile(), body.recording_url)
    return serialize_stream(stream)


@blueprint.delete("/streams/<uuid:id>/recording")
@require_admin
@blueprint.output(schemas.Stream)
def unpublish_recording(id: UUID) -> schemas.Stream:
    stream = get_record(Stream, id, lock=True)
    lifecycle.unpublish_recording(stream, get_current_profile())
    return serialize_stream(stream)


@blueprint.get("/streams/<uuid:id>/transcript")
@blueprint.output(schemas.Transcript)
def get_transcript(id: UUID) -> schemas.Transcript:
    lines = transcripts.list_lines(get_record(Stream, id), get_current_profile())
    return schemas.Transcript.model_validate({"lines": lines})


@blueprint.put("/streams/<uuid:id>/transcript")
@require_admin
@blueprint.input(schemas.TranscriptTextRequest, arg_name="body")
@blueprint.output(schemas.Stream)
def paste_transcript(id: UUID, body: schemas.TranscriptTextRequest) -> schemas.Stream:
    return save_transcript(
        id,
        run_in_thread(
            ThreadQueue.FILE_PARSING, lambda: transcript_text.parse_transcript(body.text)
        ),
    )


@blueprint.post("/streams/<uuid:id>/transcript")
@require_admin
@blueprint.input(schemas.TranscriptFileRequest, location="form_and_files", arg_name="body")
@blueprint.output(schemas.Stream)
def upload_transcript(id: UUID, body: schemas.TranscriptFileRequest) -> schemas.Stream:
    content = body.file.read()
    lines = run_in_thread(
        ThreadQueue.FILE_PARSING, lambda: transcript_text.parse_transcript_file(content)
    )
    return save_transcript(id, lines)


@blueprint.delete("/streams/<uuid:id>/transcript")
@require_admin
@blueprint.output(schemas.Stream)
def delete_transcript(id: UUID) -> schemas.Stream:
    return save_transcript(id, [])

import io
from datetime import timedelta
from uuid import uuid4

from dev.sample_data.brokerage import SEED_DATA_DIRECTORY, Brokerage, read_seed_data
from keyhall.features.media.service.uploads import store_upload
from keyhall.features.streams.models import StreamStatus
from keyhall.features.streams.service import lifecycle, transcripts
from keyhall.features.streams.transcript_text import parse_transcript

VIDEO_DIRECTORY = SEED_DATA_DIRECTORY / "streams"
# The app resolves a path against the API's address, so the sample also plays on a phone.
LIVE_URL_PREFIX = "/dev/live"
LIVE_ELAPSED_TIME = timedelta(minutes=12)


def seed_streams(brokerage: Brokerage) -> None:
    admin = brokerage.people["Dana Whitfield"]
    morning = brokerage.now.astimezone(admin.time_zone).replace(
        hour=9, minute=30, second=0, microsecond=0
    )
    recording = (VIDEO_DIRECTORY / "recording.mp4").read_bytes()
    for record in read_seed_data("streams.json"):
        values = {name: record[name] for name in ("title", "description", "tags")}
        values["scheduled_at"] = morning + timedelta(days=record["dayOffset"])
        values["live_url"] = f"{LIVE_URL_PREFIX}/index.m3u8"
        stream = lifecycle.create_stream(uuid4(), admin, values)
        stream.status = StreamStatus(record["status"])
        if stream.status == StreamStatus.LIVE:
            stream.started_at = stream.scheduled_at = brokerage.now - LIVE_ELAPSED_TIME
        if stream.status == StreamStatus.ARCHIVED:
            stream.started_at = stream.scheduled_at
        if "transcript" in record:
            media = store_upload(uuid4(), admin, "recording.mp4", io.BytesIO(recording))
            lifecycle.publish_recording(stream, admin, media.url)
            lines = parse_transcript("\n".join(record["transcript"]))
            transcripts.replace_transcript(stream, admin, lines)

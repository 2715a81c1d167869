from keyhall.core.access import Role
from keyhall.core.clock import get_current_time
from keyhall.features.streams.models import Stream, StreamStatus, TranscriptLine
from keyhall.features.streams.transcript_text import join_lines, parse_transcript
from tests.features.accounts.factories import create_profile
from tests.support.database import save, save_all

LIVE_URL = "https://live.example.com/meeting/index.m3u8"
RECORDING_URL = "https://video.example.com/meeting.mp4"


def create_stream(**values):
    if "creator_id" not in values:
        values["creator_id"] = create_profile(name="Cy Creator", role=Role.ADMIN, active=False).id
    defaults = {"title": "Sales meeting", "scheduled_at": get_current_time(), "live_url": LIVE_URL}
    return save(Stream(**defaults | values))


def create_recording(transcript_text="", **values):
    """`transcript_text` is in any accepted format, such as "[1:05] Good morning."."""
    lines = parse_transcript(transcript_text) if transcript_text else []
    defaults = {
        "status": StreamStatus.ARCHIVED,
        "recording_url": RECORDING_URL,
        "transcript": join_lines(lines),
        "transcript_line_count": len(lines),
    }
    stream = create_stream(**defaults | values)
    save_all(
        [
            TranscriptLine(stream_id=stream.id, position=position, **vars(line))
            for position, line in enumerate(lines)
        ]
    )
    return stream

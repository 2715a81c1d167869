from collections.abc import Sequence

from sqlalchemy import Row, delete, insert

from keyhall.core.audit import FieldChange
from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.features.accounts.models import Profile
from keyhall.features.streams.captions import Caption
from keyhall.features.streams.models import Stream, TranscriptLine
from keyhall.features.streams.service.lifecycle import record_stream_event
from keyhall.features.streams.service.listing import SELECT_LINES
from keyhall.features.streams.transcript_text import join_lines


def list_lines(stream: Stream, reader: Profile) -> Sequence[Row[int, int | None, str | None, str]]:
    if stream.recording_url is None and not reader.is_admin:
        raise NotFoundError(f"Stream id={stream.id} has no published recording")
    statement = SELECT_LINES.where(TranscriptLine.stream_id == stream.id)
    return get_session().execute(statement.order_by(TranscriptLine.position)).all()


def replace_transcript(stream: Stream, actor: Profile, lines: Sequence[Caption]) -> None:
    """The caller holds the row lock of `stream`. Empty `lines` remove the transcript."""
    session = get_session()
    session.execute(delete(TranscriptLine).where(TranscriptLine.stream_id == stream.id))
    if lines:
        session.execute(
            insert(TranscriptLine).execution_options(render_nulls=True),
            [
                {"stream_id": stream.id, "position": position, **vars(line)}
                for position, line in enumerate(lines)
            ],
        )
    change = FieldChange(before=stream.transcript_line_count, after=len(lines))
    stream.transcript = join_lines(lines)
    stream.transcript_line_count = len(lines)
    record_stream_event(actor, "updated", stream, {"transcript_line_count": change})

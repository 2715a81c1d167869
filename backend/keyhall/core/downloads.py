"""Responses that the app saves or shares as a file."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from itertools import chain
from urllib.parse import quote
from uuid import UUID

from flask import Response, stream_with_context

from keyhall.core.clock import get_current_time

FORMULA_PREFIXES = ("=", "+", "-", "@")
# The `yield_per` of an export's query.
CSV_BATCH_SIZE = 500
CSV_CHUNK_CHARACTERS = 64 * 1024
# Excel reads a CSV file as UTF-8 only when it starts with this.
BYTE_ORDER_MARK = "\ufeff"

CsvCell = str | int | None


def set_file_name(response: Response, file_name: str, disposition: str = "attachment") -> Response:
    response.headers["Content-Disposition"] = (
        f"{disposition}; filename*=UTF-8''{quote(file_name, safe='')}"
    )
    return response


def escape_formula(cell: CsvCell) -> CsvCell:
    if isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{cell}"
    return cell


def generate_csv_chunks(rows: Iterable[Sequence[CsvCell]]) -> Iterator[str]:
    buffer = io.StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer, quoting=csv.QUOTE_ALL)
    for row in rows:
        writer.writerow(map(escape_formula, row))
        if buffer.tell() >= CSV_CHUNK_CHARACTERS:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def build_csv_response(
    file_name: str, header: Sequence[str], rows: Iterable[Sequence[CsvCell]]
) -> Response:
    """Stream `rows`. Pass a generator that runs its own query, with `yield_per`."""
    chunks = stream_with_context(generate_csv_chunks(chain([header], rows)))
    return set_file_name(Response(chunks, mimetype="text/csv"), file_name)


def build_calendar_response(
    event_id: UUID,
    *,
    summary: str,
    start: datetime,
    end: datetime,
    location: str | None = None,
    description: str | None = None,
) -> Response:
    # Imported here because icalendar would add 3 MB to every worker.
    from icalendar import Calendar, Event

    calendar = Calendar()
    calendar.add("prodid", "-//Keyhall//EN")
    calendar.add("version", "2.0")
    calendar.add_component(
        Event.new(
            uid=event_id,
            stamp=get_current_time(),
            summary=summary,
            start=start,
            end=end,
            location=location,
            description=description,
        )
    )
    return set_file_name(Response(calendar.to_ical(), mimetype="text/calendar"), "event.ics")

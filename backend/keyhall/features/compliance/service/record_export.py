"""A person's record as lines of text, which the CSV file and the PDF both show."""

from collections.abc import Iterator
from itertools import chain, groupby
from typing import TYPE_CHECKING, NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session, release_connection
from keyhall.core.downloads import CSV_BATCH_SIZE, CsvCell
from keyhall.core.pdf import BODY_FONT_SIZE, GOLD, GRAY, NAVY, render_pdf
from keyhall.core.records import get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.compliance.service import people, records
from keyhall.features.compliance.service.license_roster import format_number
from keyhall.features.confirmations.models import Confirmation, MustReadKind
from keyhall.features.licenses.models import License
from keyhall.features.licenses.service import SORT_COLUMNS
from keyhall.features.training.models import Assignment, QuizAttempt
from keyhall.features.training.service.roster import STATUS_LABELS

if TYPE_CHECKING:
    from fpdf import FPDF

TABLE_HEADER = ("Item", "Status", "Date", "Details")
CSV_HEADER = [*people.PERSON_CSV_HEADER, "Section", *TABLE_HEADER]
KIND_LABELS = {MustReadKind.POST: "Announcement", MustReadKind.ARTICLE: "Article"}
DETAIL_SEPARATOR = " · "
RULE_COLOR = "#D5DAE1"
HEADING_FILL = "#EEF1F5"
PAGE_MARGIN = 44
# A section title needs this much room below it, so that it never ends a page.
MIN_SECTION_HEIGHT = 110


class RecordLine(NamedTuple):
    section: str
    item: str
    status: str
    date: str
    details: str


def join_details(*details: str | None) -> str:
    return DETAIL_SEPARATOR.join(filter(None, details))


def generate_license_lines(owner: Profile) -> Iterator[RecordLine]:
    for entry in get_session().scalars(
        select(License)
        .where(License.profile_id == owner.id)
        .options(joinedload(License.verifier))
        .order_by(*SORT_COLUMNS, License.created_at)
        .execution_options(yield_per=CSV_BATCH_SIZE)
    ):
        verification = "Not verified"
        if entry.verifier and entry.verified_at:
            verified_at = people.format_instant(entry.verified_at, owner.time_zone)
            verification = f"Verified by {entry.verifier.name}, {verified_at}"
        yield RecordLine(
            "Licenses and insurance",
            entry.title,
            "Removed" if entry.removed_at else entry.status.capitalize(),
            f"Valid through {entry.expires_on}",
            join_details(format_number(entry.number), entry.insurer, verification),
        )


def generate_course_lines(owner: Profile) -> Iterator[RecordLine]:
    for assignment in get_session().scalars(
        records.select_assignments(owner)
        .order_by(Assignment.assigned_at)
        .execution_options(yield_per=CSV_BATCH_SIZE)
    ):
        completed_at = assignment.completed_at
        yield RecordLine(
            "Courses",
            assignment.course_title,
            "Completed late" if assignment.is_late else STATUS_LABELS[assignment.status],
            people.format_instant(completed_at, owner.time_zone) if completed_at else "",
            join_details(
                f"Assigned {assignment.assigned_at.astimezone(owner.time_zone).date()}",
                f"Due {assignment.due_date}",
                f"{assignment.done_module_count} of {assignment.module_count} modules",
                None if assignment.score is None else f"Score {assignment.score}%",
            ),
        )


def generate_attempt_lines(owner: Profile) -> Iterator[RecordLine]:
    for attempt, course_title in get_session().execute(
        select(QuizAttempt, Assignment.course_title)
        .join(Assignment)
        .where(Assignment.user_id == owner.id)
        .order_by(QuizAttempt.created_at)
        .execution_options(yield_per=CSV_BATCH_SIZE)
    ):
        yield RecordLine(
            "Quiz attempts",
            f"{course_title}: {attempt.module_title}",
            "Passed" if attempt.passed else "Not passed",
            people.format_instant(attempt.created_at, owner.time_zone),
            join_details(f"Score {attempt.score}%", f"Pass mark {attempt.pass_mark}%"),
        )


def generate_confirmation_lines(owner: Profile) -> Iterator[RecordLine]:
    for confirmation in get_session().scalars(
        records.select_confirmations(owner)
        .order_by(Confirmation.confirmed_at)
        .execution_options(yield_per=CSV_BATCH_SIZE)
    ):
        yield RecordLine(
            "Confirmations",
            confirmation.title,
            "Confirmed",
            people.format_instant(confirmation.confirmed_at, owner.time_zone),
            join_details(
                KIND_LABELS[confirmation.must_read.kind], f"Revision {confirmation.revision}"
            ),
        )


def generate_lines(owner: Profile) -> Iterator[RecordLine]:
    yield from generate_license_lines(owner)
    yield from generate_course_lines(owner)
    yield from generate_attempt_lines(owner)
    yield from generate_confirmation_lines(owner)


def generate_csv_rows(owner_id: UUID) -> Iterator[list[CsvCell]]:
    owner = get_record(Profile, owner_id)
    cells = people.list_person_cells(owner)
    for line in generate_lines(owner):
        yield [*cells, *line]


def draw_text(document: "FPDF", text: str, size: float, color: str) -> None:
    document.set_font_size(size)
    document.set_text_color(color)
    document.multi_cell(0, size * 1.5, text, align="L", new_x="LMARGIN", new_y="NEXT")


def draw_section(document: "FPDF", title: str, lines: Iterator[RecordLine]) -> None:
    # fpdf2 is imported on demand: see core/pdf.py.
    from fpdf import FontFace

    if document.will_page_break(MIN_SECTION_HEIGHT):
        document.add_page()
    document.ln(18)
    draw_text(document, title, 14, NAVY)
    document.ln(4)
    document.set_font_size(BODY_FONT_SIZE - 1)
    document.set_draw_color(RULE_COLOR)
    with document.table(
        col_widths=(30, 15, 24, 31),
        text_align="LEFT",
        v_align="TOP",
        borders_layout="HORIZONTAL_LINES",
        headings_style=FontFace(fill_color=HEADING_FILL),
        line_height=13,
        padding=5,
    ) as table:
        table.row(TABLE_HEADER)
        for line in lines:
            details = line.details.replace(DETAIL_SEPARATOR, "\n")
            table.row((line.item, line.status, line.date, details))


def render_record(owner: Profile, reader: Profile) -> bytes:
    lines = list(generate_lines(owner))
    name, *facts = (str(cell) for cell in people.list_person_cells(owner) if cell)
    exported_at = people.format_instant(get_current_time(), owner.time_zone)
    captions = [join_details(*facts), f"Exported by {reader.name}, {exported_at}"]

    def draw_record(document: "FPDF") -> None:
        document.set_margin(PAGE_MARGIN)
        document.set_xy(PAGE_MARGIN, PAGE_MARGIN)
        draw_text(document, "COMPLIANCE RECORD", BODY_FONT_SIZE, GOLD)
        draw_text(document, name, 24, NAVY)
        for caption in captions:
            draw_text(document, caption, BODY_FONT_SIZE, GRAY)
        if not lines:
            draw_text(document, "\nNo licenses, courses or confirmations.", BODY_FONT_SIZE, NAVY)
        for section, section_lines in groupby(lines, key=lambda line: line.section):
            draw_section(document, section, section_lines)

    text = "".join(chain([name], captions, *lines))
    title = f"Compliance record: {name}"
    # A long record takes seconds to draw.
    release_connection()
    return render_pdf(draw_record, title=title, text=text, page_label=title)

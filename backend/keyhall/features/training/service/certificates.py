from typing import TYPE_CHECKING

from keyhall.core.clock import format_day
from keyhall.core.database import release_connection
from keyhall.core.pdf import GOLD, GRAY, NAVY, render_pdf
from keyhall.core.services import get_settings
from keyhall.features.training.errors import AssignmentIncompleteError
from keyhall.features.training.models import Assignment

if TYPE_CHECKING:
    from fpdf import FPDF

BORDER_INSET = 28
TEXT_MARGIN = 80
MIN_FONT_SIZE = 14


def draw_line(document: "FPDF", text: str, *, top: float, size: float, color: str) -> None:
    """Center `text`, shrinking it to one line before wrapping it."""
    document.set_font_size(size)
    text_width = document.get_string_width(text) + size
    document.set_font_size(min(size, max(MIN_FONT_SIZE, size * document.epw / text_width)))
    document.set_text_color(color)
    document.set_y(top)
    document.multi_cell(0, document.font_size * 1.3, text, align="C")


def draw_frame(document: "FPDF") -> None:
    for inset, color, width in [(BORDER_INSET, NAVY, 6), (BORDER_INSET + 10, GOLD, 1)]:
        document.set_draw_color(color)
        document.set_line_width(width)
        document.rect(inset, inset, document.w - 2 * inset, document.h - 2 * inset)
    document.line(document.w / 2 - 40, 186, document.w / 2 + 40, 186)


def render_certificate(assignment: Assignment) -> bytes:
    if assignment.completion_date is None or assignment.learner_name is None:
        raise AssignmentIncompleteError(f"Assignment id={assignment.id} is not completed")
    name, title = assignment.learner_name, assignment.course_title
    details = [f"Due {format_day(assignment.due_date)}"]
    if assignment.is_late:
        details.append("Completed late")
    if assignment.score is not None:
        details.append(f"Score {assignment.score}%")
    lines = [
        (get_settings().brokerage_name.upper(), 84, 14, GOLD),
        ("Certificate of completion", 120, 34, NAVY),
        ("This certifies that", 214, 13, GRAY),
        (name, 244, 38, NAVY),
        ("completed every module of", 318, 13, GRAY),
        (title, 346, 24, NAVY),
        (f"on {format_day(assignment.completion_date)}", 424, 15, NAVY),
        ("  ·  ".join(details), 454, 11, GRAY),
        (f"Record {assignment.id}", 536, 8, GRAY),
    ]

    def draw_certificate(document: "FPDF") -> None:
        document.set_auto_page_break(False)
        document.set_margins(TEXT_MARGIN, TEXT_MARGIN)
        draw_frame(document)
        for text, top, size, color in lines:
            draw_line(document, text, top=top, size=size, color=color)

    text = "".join(line[0] for line in lines)
    release_connection()
    return render_pdf(
        draw_certificate, title=f"Certificate: {title}", text=text, orientation="landscape"
    )

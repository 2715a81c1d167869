"""Generated PDFs."""

from collections.abc import Callable
from typing import TYPE_CHECKING, Literal

from flask import Response

from keyhall.core.downloads import set_file_name
from keyhall.core.threads import ThreadQueue, run_in_thread

if TYPE_CHECKING:
    from fpdf import FPDF

BODY_FONT_SIZE = 10
NAVY = "#0F1826"
GOLD = "#A8862A"
GRAY = "#566172"


def render_pdf(
    draw: Callable[["FPDF"], None],
    *,
    title: str,
    text: str,
    orientation: Literal["portrait", "landscape"] = "portrait",
    page_label: str | None = None,
) -> bytes:
    """Call `draw` with a US Letter document, measured in points, that has its first page.

    `text` holds every user-supplied string that `draw` writes; it selects the fonts. The fonts
    have no bold or italic style. `page_label` goes on each page, with the page's number. `draw`
    runs in a thread without a database session.
    """
    # fpdf2 and fontTools take tens of megabytes, which most workers never need.
    from keyhall.core.pdf_document import MultilingualDocument

    def render_document() -> bytes:
        document = MultilingualDocument(text + (page_label or ""), orientation, page_label)
        document.set_title(title)
        document.set_creator("Keyhall")
        document.set_font_size(BODY_FONT_SIZE)
        document.add_page()
        draw(document)
        return bytes(document.output())

    return run_in_thread(ThreadQueue.PDF, render_document)


def build_pdf_response(file_name: str, content: bytes) -> Response:
    return set_file_name(Response(content, mimetype="application/pdf"), file_name)

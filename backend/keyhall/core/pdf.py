"""Generated PDFs, with Latin, Greek, Cyrillic, Arabic, Chinese, Japanese and Korean text."""

import unicodedata
from collections.abc import Callable
from importlib.resources import files
from typing import TYPE_CHECKING, Literal

from flask import Response

from keyhall.core.downloads import set_file_name
from keyhall.core.threads import run_in_thread

if TYPE_CHECKING:
    from fpdf import FPDF

BASE_FONT_FAMILY = "noto-sans"
BASE_FONT_PATH = files("fontpkg_noto_sans") / "files/NotoSans[wdth,wght].ttf"
FALLBACK_FONT_PATHS = {
    "noto-sans-arabic": files("fontpkg_noto_sans_arabic") / "files/NotoSansArabic[wdth,wght].ttf",
    "noto-sans-cjk": files("noto_cjk_sans_jp_regular") / "NotoSansCJKjp-Regular.otf",
}
BODY_FONT_SIZE = 10

Orientation = Literal["portrait", "landscape"]


def requires_shaping(text: str) -> bool:
    """Shaping splits some accented letters into two glyphs, which text search then misses."""
    return any(
        unicodedata.bidirectional(character) in {"AL", "R"}
        or unicodedata.category(character).startswith("M")
        for character in text
    )


def create_document(title: str, text: str, orientation: Orientation) -> "FPDF":
    # fpdf2 and fontTools take tens of megabytes, which most workers never need.
    from fpdf import FPDF

    document = FPDF(orientation=orientation, unit="pt", format="letter")
    document.set_title(title)
    document.set_creator("Keyhall")
    document.add_font(BASE_FONT_FAMILY, fname=str(BASE_FONT_PATH))
    document.set_font(BASE_FONT_FAMILY, size=BODY_FONT_SIZE)
    document.set_text_shaping(requires_shaping(text))

    # Parsing a fallback font costs more than the rest of the document, so it is loaded on demand.
    missing_code_points = {ord(character) for character in text if character.isprintable()}
    fallback_families = []
    for family, path in FALLBACK_FONT_PATHS.items():
        for font in document.fonts.values():
            missing_code_points -= getattr(font, "cmap", {}).keys()
        if missing_code_points:
            document.add_font(family, fname=str(path))
            fallback_families.append(family)
    document.set_fallback_fonts(fallback_families)
    document.add_page()
    return document


def render_pdf(
    draw: Callable[["FPDF"], None], *, title: str, text: str, orientation: Orientation = "portrait"
) -> bytes:
    """Call `draw` with a US Letter document, measured in points, that has its first page.

    `text` holds every user-supplied string that `draw` writes; it selects the fonts. The fonts
    have no bold or italic style. `draw` runs in a thread without a database session.
    """

    def render_document() -> bytes:
        document = create_document(title, text, orientation)
        draw(document)
        return bytes(document.output())

    return run_in_thread(render_document)


def build_pdf_response(file_name: str, content: bytes) -> Response:
    return set_file_name(Response(content, mimetype="application/pdf"), file_name)

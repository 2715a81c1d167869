"""Generated PDFs, with a font for each script that their text uses."""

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
# The key is the first word of a character's Unicode name.
FONT_PATHS_BY_SCRIPT = {
    "ARABIC": files("fontpkg_noto_sans_arabic") / "files/NotoSansArabic[wdth,wght].ttf",
    "CJK": files("noto_cjk_sans_jp_regular") / "NotoSansCJKjp-Regular.otf",
    "HEBREW": files("fontpkg_heebo") / "files/Heebo[wght].ttf",
    "THAI": files("fontpkg_noto_sans_thai") / "files/NotoSansThai[wdth,wght].ttf",
}
BODY_FONT_SIZE = 10
NAVY = "#0F1826"
GOLD = "#A8862A"
GRAY = "#566172"

Orientation = Literal["portrait", "landscape"]


def requires_shaping(text: str) -> bool:
    """Shaping splits some accented letters into two glyphs, which text search then misses."""
    return any(
        unicodedata.bidirectional(character) in {"AL", "R"}
        or unicodedata.category(character).startswith("M")
        for character in text
    )


def get_fallback_script(character: str) -> str:
    """The CJK font also has Hangul, kana and many symbols, so it takes every other character."""
    script = unicodedata.name(character, "").partition(" ")[0]
    return script if script in FONT_PATHS_BY_SCRIPT else "CJK"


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
    base_code_points = getattr(document.current_font, "cmap", {})
    scripts = sorted(
        {
            get_fallback_script(character)
            for character in set(text)
            if character.isprintable() and ord(character) not in base_code_points
        }
    )
    for script in scripts:
        document.add_font(script, fname=str(FONT_PATHS_BY_SCRIPT[script]))
    document.set_fallback_fonts(scripts)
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

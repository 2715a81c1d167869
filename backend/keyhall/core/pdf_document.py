"""An fpdf2 document in which no character comes out as a box or is left out."""

import unicodedata
from importlib.resources import files
from itertools import filterfalse, groupby
from typing import Literal

from anyascii import anyascii
from fpdf import FPDF

BASE_FONT_FAMILY = "noto-sans"
BASE_FONT_PATH = files("fontpkg_noto_sans") / "files/NotoSans[wdth,wght].ttf"
# fpdf2 shapes the text of one font as one script, so Devanagari is loaded as a font of its own.
BASE_FONT_RANGE = "U+0000-08FF, U+0980-FFFF"
# The key is the first word of a character's Unicode name.
FONT_PATHS_BY_SCRIPT = {
    "ARABIC": files("fontpkg_noto_sans_arabic") / "files/NotoSansArabic[wdth,wght].ttf",
    "BENGALI": files("fontpkg_hind_siliguri") / "files/HindSiliguri-Regular.ttf",
    "CJK": files("noto_cjk_sans_jp_regular") / "NotoSansCJKjp-Regular.otf",
    "DEVANAGARI": BASE_FONT_PATH,
    "HEBREW": files("fontpkg_heebo") / "files/Heebo[wght].ttf",
    "KHMER": files("fontpkg_noto_sans_khmer") / "files/NotoSansKhmer[wdth,wght].ttf",
    "TAMIL": files("fontpkg_noto_sans_tamil") / "files/NotoSansTamil[wdth,wght].ttf",
    "TELUGU": files("fontpkg_noto_sans_telugu") / "files/NotoSansTelugu[wdth,wght].ttf",
    "THAI": files("fontpkg_noto_sans_thai") / "files/NotoSansThai[wdth,wght].ttf",
}
TRANSLITERATION_NOTE = "Text in [brackets] stands for characters that this document cannot show."
FOOTER_FONT_SIZE = 7
FOOTER_COLOR = "#566172"
FOOTER_OFFSET = 24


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


def is_invisible(character: str) -> bool:
    """True for spaces, control and formatting characters, and an emoji's variation selector."""
    is_selector = unicodedata.name(character, "").startswith("VARIATION SELECTOR")
    return is_selector or unicodedata.category(character) in {"Cc", "Cf", "Zl", "Zp", "Zs"}


def transliterate_text(text: str) -> str:
    """Return `text` in Latin letters, or as code points if it has no transliteration."""
    if all(map(is_invisible, text)):
        return " " if any(map(str.isspace, text)) else ""
    code_points = " ".join(f"U+{ord(character):04X}" for character in text)
    return f"[{anyascii(text) or code_points}]"


class MultilingualDocument(FPDF):
    """US Letter, measured in points. `text` holds every character that will be written."""

    def __init__(
        self, text: str, orientation: Literal["portrait", "landscape"], page_label: str | None
    ) -> None:
        super().__init__(orientation=orientation, unit="pt", format="letter")
        self.page_label = page_label
        # fpdf2 would replace "{nb}" in a user's text with the page count.
        self.alias_nb_pages("")
        self.add_font(BASE_FONT_FAMILY, fname=str(BASE_FONT_PATH), unicode_range=BASE_FONT_RANGE)
        self.set_font(BASE_FONT_FAMILY)
        self.set_text_shaping(requires_shaping(text))
        self.add_fallback_fonts(text)
        self.missing_characters = self.find_missing_characters(text)

    def find_missing_characters(self, text: str) -> set[str]:
        character_maps = [getattr(font, "cmap", {}) for font in self.fonts.values()]
        return {
            character
            for character in set(text) - {"\n"}
            if not any(ord(character) in character_map for character_map in character_maps)
        }

    def add_fallback_fonts(self, text: str) -> None:
        """Parsing a font costs more than the rest of the document, so only needed ones load."""
        characters = filterfalse(is_invisible, self.find_missing_characters(text))
        scripts = sorted(set(map(get_fallback_script, characters)))
        for script in scripts:
            self.add_font(script, fname=str(FONT_PATHS_BY_SCRIPT[script]))
        self.set_fallback_fonts(scripts)

    def normalize_text(self, text: str) -> str:
        """fpdf2 passes every text through this method before it measures or draws it."""
        return "".join(
            transliterate_text("".join(characters)) if is_missing else "".join(characters)
            for is_missing, characters in groupby(text, self.missing_characters.__contains__)
        )

    def footer(self) -> None:
        parts = [f"{self.page_label} · Page {self.page_no()}"] if self.page_label else []
        if not all(map(is_invisible, self.missing_characters)):
            parts.append(TRANSLITERATION_NOTE)
        self.set_y(-FOOTER_OFFSET)
        self.set_font(BASE_FONT_FAMILY, size=FOOTER_FONT_SIZE)
        self.set_text_color(FOOTER_COLOR)
        self.multi_cell(0, FOOTER_FONT_SIZE + 1, " · ".join(parts), align="C")

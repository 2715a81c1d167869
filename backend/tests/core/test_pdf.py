import io

import pytest
from pypdf import PdfReader

from keyhall.core.pdf import render_pdf
from keyhall.core.pdf_document import TRANSLITERATION_NOTE


def render_text(text):
    content = render_pdf(lambda document: document.cell(text=text), title="Test", text=text)
    # pypdf, unlike Poppler and pdf.js, reads the high byte of a CFF font's codes as a character.
    return PdfReader(io.BytesIO(content)).pages[0].extract_text().replace("\0", "").strip()


@pytest.mark.parametrize(
    "name", ["Zoë Muñoz", "Nguyễn Thị Hương", "Дмитрий Жуков", "Ελένη Παππά", "张伟", "김민준"]
)
def test_name_is_extracted_unchanged(name):
    assert render_text(name) == name


@pytest.mark.parametrize("name", ["محمد", "אברהם", "สมชาย", "ใจดี", "রহমান", "குமார்", "రామ", "សុខ"])
def test_shaped_name_has_no_missing_glyph(caplog, name):
    assert set(render_text(name)) == set(name)
    assert "missing" not in caplog.text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Անի Smith", "[Ani] Smith"),
        ("ნინო", "[nino]"),
        ("📢 New form", "[:loudspeaker:] New form"),
        ("\U000f0001", "[U+F0001]"),
    ],
)
def test_text_without_font_is_transliterated_with_a_note(text, expected_text):
    assert render_text(text).splitlines() == [expected_text, TRANSLITERATION_NOTE]


def test_devanagari_after_latin_text_is_shaped():
    assert render_text("By क्षितिज").endswith(render_text("क्षितिज"))


def test_tab_becomes_a_space():
    assert render_text("Lead\tpaint") == "Lead paint"


def test_page_count_placeholder_stays_text():
    assert render_text("Form {nb}") == "Form {nb}"

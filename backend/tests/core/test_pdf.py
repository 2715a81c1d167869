import io
import subprocess
import sys

import pytest
from pypdf import PdfReader

from keyhall.core.pdf import render_pdf


def render_text(text):
    content = render_pdf(lambda document: document.cell(text=text), title="Test", text=text)
    # pypdf, unlike Poppler and pdf.js, reads the high byte of a CFF font's codes as a character.
    return PdfReader(io.BytesIO(content)).pages[0].extract_text().replace("\0", "").strip()


@pytest.mark.parametrize(
    "name", ["Zoë Muñoz", "Nguyễn Thị Hương", "Дмитрий Жуков", "Ελένη Παππά", "张伟", "김민준"]
)
def test_name_is_extracted_unchanged(name):
    assert render_text(name) == name


@pytest.mark.parametrize("name", ["محمد", "אברהם", "สมชาย", "ใจดี"])
def test_shaped_name_has_no_missing_glyph(caplog, name):
    assert set(render_text(name)) == set(name)
    assert "missing" not in caplog.text


def test_app_import_does_not_load_fpdf():
    script = (
        "import sys; from keyhall.features import load_features; load_features();"
        "sys.exit('fpdf' in sys.modules)"
    )

    assert subprocess.run([sys.executable, "-c", script], check=False).returncode == 0

import subprocess
import sys

# Each adds megabytes to a worker, and only some requests need it.
DEFERRED_PACKAGES = {
    *("alembic", "authlib", "boto3", "bs4", "fpdf", "icalendar", "markdown_it", "numpy"),
    *("PIL", "pillow_heif", "pypdf", "rapidfuzz", "spellchecker", "tinytag"),
}
LIST_MODULES_SCRIPT = """
import sys
import keyhall.production
from keyhall.features import load_features

load_features()
print(*sys.modules)
"""


def test_startup_imports_no_deferred_package():
    output = subprocess.check_output([sys.executable, "-c", LIST_MODULES_SCRIPT], text=True)

    assert DEFERRED_PACKAGES & set(output.split()) == set()

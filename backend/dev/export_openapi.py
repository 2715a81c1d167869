"""Writes openapi.json: `python -m dev.export_openapi`."""

import json
from pathlib import Path

from dev.fakes import create_fake_services
from dev.settings import DATA_DIRECTORY, DevSettings
from keyhall.app import create_app

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    app = create_app(DevSettings(), create_fake_services(DATA_DIRECTORY))
    OUTPUT_PATH.write_text(json.dumps(app.spec, indent=2, sort_keys=True) + "\n")

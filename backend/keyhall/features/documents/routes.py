"""Serves the PDF viewer page from the origin of the media, so that it needs no CORS."""

from pathlib import Path

from apiflask import APIBlueprint
from flask import Response, send_from_directory

from keyhall.core.access import allow_anonymous

# `npm ci` copies pdf.js into its `pdfjs` subdirectory.
VIEWER_DIRECTORY = Path(__file__).parent / "viewer"
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self';"
    " connect-src 'self'; style-src 'self'; img-src 'self' blob: data:; font-src 'self' data:;"
    " base-uri 'none'; form-action 'none'"
)

blueprint = APIBlueprint("documents", __name__, enable_openapi=False)


@blueprint.get("/document-viewer/<path:name>")
@allow_anonymous
def get_viewer_file(name: str) -> Response:
    response = send_from_directory(VIEWER_DIRECTORY, name)
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response

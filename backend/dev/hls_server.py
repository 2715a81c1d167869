"""Stands in for a brokerage's HLS server: an endless live playlist of one repeated segment."""

import time

from flask import Blueprint, Response, send_file

from dev.sample_data.streams import LIVE_URL_PREFIX, VIDEO_DIRECTORY
from keyhall.core.access import allow_anonymous

SEGMENT_PATH = VIDEO_DIRECTORY / "live.mpegts"
SEGMENT_SECONDS = 6
WINDOW_SEGMENT_COUNT = 5
START_TIME = time.monotonic()

blueprint = Blueprint("hls_server", __name__, url_prefix=LIVE_URL_PREFIX)


@blueprint.get("/index.m3u8")
@allow_anonymous
def get_playlist() -> Response:
    first_number = int(time.monotonic() - START_TIME) // SEGMENT_SECONDS
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:3",
        f"#EXT-X-TARGETDURATION:{SEGMENT_SECONDS}",
        f"#EXT-X-MEDIA-SEQUENCE:{first_number}",
        f"#EXT-X-DISCONTINUITY-SEQUENCE:{first_number}",
    ]
    for number in range(first_number, first_number + WINDOW_SEGMENT_COUNT):
        # Each repetition restarts the segment's timestamps.
        lines += ["#EXT-X-DISCONTINUITY", f"#EXTINF:{SEGMENT_SECONDS}.0,", f"{number}.ts"]
    return Response(
        "\n".join(lines) + "\n",
        content_type="application/vnd.apple.mpegurl",
        headers={"Cache-Control": "no-cache"},
    )


@blueprint.get("/<int:_number>.ts")
@allow_anonymous
def get_segment(_number: int) -> Response:
    return send_file(SEGMENT_PATH, mimetype="video/mp2t")

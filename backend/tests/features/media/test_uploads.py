import io
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from keyhall.features.media.models import Media
from keyhall.features.media.service.uploads import MAX_FILE_BYTES, MAX_IMAGE_BYTES
from tests.features.media.factories import PDF_CONTENT, build_image, post_file, upload_file
from tests.support.database import list_records


def download_image(client, url):
    return Image.open(io.BytesIO(client.get(url).data))


def test_image_is_rotated_upright(agent_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    url = upload_file(agent_client, build_image((40, 20), exif=exif))

    assert download_image(agent_client, url).size == (20, 40)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_image_loses_its_metadata(agent_client, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"secret"}
    content = build_image(
        (64, 64), image_format, exif=exif.tobytes(), xmp=b"secret", comment="secret"
    )

    response = agent_client.get(upload_file(agent_client, content))

    assert (response.mimetype, b"secret" in response.data) == ("image/jpeg", False)


def test_transparent_image_stays_png(agent_client):
    response = post_file(agent_client, build_image(image_format="PNG", mode="RGBA"))

    assert response.json["contentType"] == "image/png"


def test_image_gets_thumbnail(agent_client):
    url = upload_file(agent_client, build_image((2000, 1000)))

    assert download_image(agent_client, f"{url}/thumbnail").size == (720, 360)


def test_image_over_pixel_limit_is_refused(agent_client):
    response = post_file(agent_client, build_image((8000, 8000), "PNG", mode="1"))

    assert (response.status_code, response.json["code"]) == (413, "too_many_pixels")


def test_damaged_image_is_refused(agent_client):
    response = post_file(agent_client, build_image((400, 400))[:700])

    assert response.json["code"] == "unreadable_image"


@pytest.mark.parametrize(
    ("content", "byte_count", "expected_status"),
    [
        (build_image(), MAX_IMAGE_BYTES, 201),
        (build_image(), MAX_IMAGE_BYTES + 1, 413),
        (PDF_CONTENT, MAX_FILE_BYTES, 201),
        (PDF_CONTENT, MAX_FILE_BYTES + 1, 413),
        (b"", 0, 422),
    ],
    ids=["image-at-limit", "image-over-limit", "file-at-limit", "file-over-limit", "empty"],
)
def test_size_limits(agent_client, content, byte_count, expected_status):
    assert post_file(agent_client, content.ljust(byte_count, b"\0")).status_code == expected_status


@pytest.mark.parametrize("content", [b"<html><script></script>", b"<svg onload='alert(1)'/>"])
def test_markup_is_served_as_download(agent_client, content):
    response = agent_client.get(upload_file(agent_client, content, "photo.png"))

    assert response.mimetype == "application/octet-stream"
    assert response.headers["Content-Disposition"].startswith("attachment")


def test_repeated_upload_stores_one_file(agent_client):
    media_id = str(uuid4())

    for _ in range(2):
        post_file(agent_client, PDF_CONTENT, id=media_id)

    assert len(list_records(Media)) == 1


def test_range_request_returns_part(agent_client):
    url = upload_file(agent_client, PDF_CONTENT)

    response = agent_client.get(url, headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.data) == (206, PDF_CONTENT[10:20])

import io

from PIL import Image

PDF_CONTENT = b"%PDF-1.4\n" + bytes(range(256))


def build_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    content = io.BytesIO()
    Image.new(mode, size, "teal").save(content, image_format, **save_options)
    return content.getvalue()


def post_file(client, content, file_name="file.bin", **fields):
    return client.post("/media", data={"file": (io.BytesIO(content), file_name), **fields})


def upload_file(client, content, file_name="file.bin"):
    """Return the URL of the new upload."""
    return post_file(client, content, file_name).json["url"]


def upload_image(client):
    return upload_file(client, build_image(), "photo.jpg")

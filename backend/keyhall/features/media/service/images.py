"""Re-encodes an uploaded image: upright, bounded in size and without its metadata."""

import io
from dataclasses import dataclass
from typing import IO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from keyhall.core.errors import InvalidInputError, PayloadTooLargeError
from keyhall.features.media.models import IMAGE_FORMATS_BY_CONTENT_TYPE

MAX_PIXEL_COUNT = 50_000_000
MAX_SIZE = (4096, 4096)
THUMBNAIL_SIZE = (720, 720)
JPEG_QUALITY = 85

register_heif_opener()


class UnreadableImageError(InvalidInputError):
    code = "unreadable_image"


class TooManyPixelsError(PayloadTooLargeError):
    code = "too_many_pixels"

    def __init__(self) -> None:
        super().__init__(f"The image has more than max_pixel_count={MAX_PIXEL_COUNT} pixels")


@dataclass(frozen=True)
class ProcessedImage:
    content: io.BytesIO
    thumbnail: io.BytesIO
    content_type: str
    extension: str
    width: int
    height: int


def decode_image(content: IO[bytes], content_type: str) -> Image.Image:
    try:
        image = Image.open(content, formats=[IMAGE_FORMATS_BY_CONTENT_TYPE[content_type]])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise TooManyPixelsError
        image.thumbnail(MAX_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError:
        raise TooManyPixelsError from None
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise UnreadableImageError(f"The {content_type} file is damaged") from error


def encode_image(image: Image.Image, image_format: str) -> io.BytesIO:
    content = io.BytesIO()
    image.save(
        content, image_format, quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile")
    )
    content.seek(0)
    return content


def process_image(content: IO[bytes], content_type: str) -> ProcessedImage:
    image = decode_image(content, content_type)
    # Only an RGB color profile is kept: phones shoot in Display P3, which looks dull without it.
    color_profile = image.info.get("icc_profile") or b""
    image.info = {"icc_profile": color_profile} if color_profile[16:19] == b"RGB" else {}
    image_format = "png" if image.mode == "RGBA" else "jpeg"
    width, height = image.size
    full_size_content = encode_image(image, image_format)
    image.thumbnail(THUMBNAIL_SIZE)
    return ProcessedImage(
        content=full_size_content,
        thumbnail=encode_image(image, image_format),
        content_type=f"image/{image_format}",
        extension=image_format,
        width=width,
        height=height,
    )

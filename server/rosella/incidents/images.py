"""Validates an uploaded image and re-encodes its pixels as JPEG, which leaves all metadata behind."""

import io

from PIL import ExifTags, Image, ImageOps

from rosella.errors import ApiError, PayloadTooLargeError
from rosella.incidents.schemas import PhotoSize

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
MAX_EDGE_PIXELS_BY_SIZE = {PhotoSize.FULL: 4096, PhotoSize.THUMBNAIL: 480}


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"


class ImageTooLargeError(PayloadTooLargeError):
    code = "image_too_large"


def decode_image(content: bytes) -> Image.Image:
    """Return upright RGB pixels with no metadata."""
    image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
    # `open` reads only the header, so this check runs before any pixel is allocated.
    if image.width * image.height > MAX_IMAGE_PIXEL_COUNT:
        raise Image.DecompressionBombError
    orientation = image.getexif().get(ExifTags.Base.Orientation)

    pixels = shrink_image(image, PhotoSize.FULL).convert("RGBA")
    clean_image = Image.new("RGB", pixels.size, "white")
    clean_image.paste(pixels, mask=pixels)
    clean_image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(clean_image)


def shrink_image(image: Image.Image, size: PhotoSize) -> Image.Image:
    scale = MAX_EDGE_PIXELS_BY_SIZE[size] / max(image.size)
    if scale >= 1:
        return image
    return image.resize((max(1, round(image.width * scale)), max(1, round(image.height * scale))))


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def convert_upload(content: bytes) -> dict[PhotoSize, bytes]:
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(f"file has {len(content)} bytes; the limit is {MAX_IMAGE_BYTES}")
    try:
        image = decode_image(content)
    except Image.DecompressionBombError:
        raise ImageTooLargeError(f"file has more than {MAX_IMAGE_PIXEL_COUNT} pixels") from None
    except (IndexError, OSError, SyntaxError, ValueError):
        raise InvalidImageError(f"file is not a complete image in formats={ACCEPTED_FORMATS}") from None

    return {size: encode_jpeg(shrink_image(image, size)) for size in PhotoSize}

"""Decoding and re-encoding of images. These functions are CPU-bound."""

import io
import struct
from dataclasses import dataclass

from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

register_heif_opener()

ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "AVIF", "WEBP", "GIF")
# Admits the 48 and 50 megapixel modes of phone cameras.
MAX_PIXEL_COUNT = 64_000_000
MAX_STORED_EDGE = 4096
JPEG_QUALITY = 90

_TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class InvalidImageError(ValueError):
    pass


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    content_type: str
    width: int
    height: int


def sanitize_image(content: bytes) -> EncodedImage:
    """Re-encode `content` upright, with its colour profile and no other metadata.

    A PNG or a transparent image becomes a PNG, and any other a JPEG.
    """
    image, source_format = _decode_image(content, MAX_STORED_EDGE)
    is_lossless = source_format == "PNG" or image.mode == "RGBA"
    image_format = "PNG" if is_lossless else "JPEG"
    return EncodedImage(_encode_image(image, image_format), Image.MIME[image_format], *image.size)


def create_jpeg_preview(content: bytes, max_edge: int) -> bytes:
    image, _ = _decode_image(content, max_edge)
    return _encode_image(image.convert("RGB"), "JPEG")


def _decode_image(content: bytes, max_edge: int) -> tuple[Image.Image, str | None]:
    """Return an upright RGB or RGBA image of at most `max_edge` pixels, and the source format."""
    try:
        source = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image = _convert_to_rgb(source)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(f"must have at most {MAX_PIXEL_COUNT} pixels") from error
    # Pillow's and libheif's decoders report corrupt input with all of these types.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        formats = ", ".join(ACCEPTED_FORMATS)
        raise InvalidImageError(f"must be a complete image in one of: {formats}") from error
    image.thumbnail((max_edge, max_edge), Image.Resampling.LANCZOS)
    if (transpose := _read_exif_transpose(source)) is not None:
        image = image.transpose(transpose)
    # A greyscale or CMYK profile does not describe the converted pixels.
    has_rgb_profile = source.mode in ("RGB", "RGBA", "P")
    image.info = {"icc_profile": source.info.get("icc_profile") if has_rgb_profile else None}
    return image, source.format


def _read_exif_transpose(image: Image.Image) -> Image.Transpose | None:
    """Return the operation that makes `image` upright, or None if its orientation is unreadable.

    `ImageOps.exif_transpose` also rewrites the other tags, and raises on any malformed one.
    """
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, IndexError, ValueError, struct.error):
        return None
    return _TRANSPOSE_BY_ORIENTATION.get(orientation)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"])
    return output.getvalue()

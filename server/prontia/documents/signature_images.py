"""Decoding of drawn signatures. These functions block, so callers run them in a thread."""

from io import BytesIO

from PIL import Image

from prontia.body_limit import MEGABYTE
from prontia.documents.errors import BlankSignatureError, InvalidSignatureImageError
from prontia.errors import TooLargeError

MAX_FILE_SIZE_MB = 1
MAX_MEGAPIXELS = 16

_MAX_INK_LUMINANCE = 200
_MIN_INK_PIXEL_COUNT = 24
_MIN_EXTENT_PIXELS = 24
# Above this share of ink, the image is a plain dark background.
_MAX_IMAGE_COVERAGE = 0.9
# A dot of any size fills most of a nearly square bounding box: a disc covers 0.79 of it.
_MIN_DOT_COVERAGE = 0.65
_MAX_DOT_ASPECT_RATIO = 1.5
_MAX_PRINTED_SIZE_PIXELS = (900, 300)


def check_signature_image(content: bytes) -> None:
    if len(content) > MAX_FILE_SIZE_MB * MEGABYTE:
        raise TooLargeError("image", limit=f"{MAX_FILE_SIZE_MB} MB")
    if not _has_strokes(_build_ink_mask(_decode_on_white(content))):
        raise BlankSignatureError("image")


def crop_signature_image(content: bytes) -> bytes:
    """Return a PNG of the strokes without the canvas around them, at a size for printing."""
    image = _decode_on_white(content)
    cropped_image = image.crop(_build_ink_mask(image).getbbox())
    cropped_image.thumbnail(_MAX_PRINTED_SIZE_PIXELS)
    output = BytesIO()
    cropped_image.save(output, "PNG")
    return output.getvalue()


def _decode_on_white(content: bytes) -> Image.Image:
    too_large_error = TooLargeError("image", limit=f"{MAX_MEGAPIXELS} megapixels")
    try:
        with Image.open(BytesIO(content), formats=["PNG"]) as image:
            # The size comes from the header, so no pixel has been decoded yet.
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise too_large_error
            strokes = image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidSignatureImageError("image") from error
    background = Image.new("RGB", strokes.size, "white")
    background.paste(strokes, mask=strokes)
    return background


def _build_ink_mask(image: Image.Image) -> Image.Image:
    return image.convert("L").point(lambda luminance: 255 * (luminance <= _MAX_INK_LUMINANCE))


def _has_strokes(ink_mask: Image.Image) -> bool:
    ink_pixel_count = ink_mask.histogram()[255]
    max_pixel_count = ink_mask.width * ink_mask.height * _MAX_IMAGE_COVERAGE
    if not _MIN_INK_PIXEL_COUNT <= ink_pixel_count <= max_pixel_count:
        return False
    short_side, long_side = sorted(ink_mask.crop(ink_mask.getbbox()).size)
    is_dot = (
        long_side <= short_side * _MAX_DOT_ASPECT_RATIO
        and ink_pixel_count >= short_side * long_side * _MIN_DOT_COVERAGE
    )
    return long_side >= _MIN_EXTENT_PIXELS and not is_dot

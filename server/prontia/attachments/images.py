"""Conversion of an upload to upright JPEG files without metadata."""

import asyncio
import struct
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from prontia.attachments.errors import TooManyPixelsError, UnsupportedImageError

MEDIA_TYPE = "image/jpeg"
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_MEGAPIXELS = 50
# The largest texture that every supported phone can draw.
IMAGE_BOUNDS = (4096, 4096)
THUMBNAIL_SIZE = (360, 360)
IMAGE_QUALITY = 90
THUMBNAIL_QUALITY = 80

_DECODING_ERRORS = (OSError, SyntaxError, TypeError, ValueError, struct.error)
# A decoded image takes up to 200 MB, so few are converted at a time.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="images")


@dataclass(frozen=True)
class ConvertedImage:
    width: int
    height: int
    image: bytes
    thumbnail: bytes


async def convert_upload(content: bytes) -> ConvertedImage:
    return await asyncio.get_running_loop().run_in_executor(_executor, _convert_image, content)


def _convert_image(content: bytes) -> ConvertedImage:
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError("file", megapixels=MAX_MEGAPIXELS) from error
    except _DECODING_ERRORS as error:
        raise UnsupportedImageError("file") from error
    image.thumbnail(IMAGE_BOUNDS)
    return ConvertedImage(
        width=image.width,
        height=image.height,
        image=_encode_jpeg(image, IMAGE_QUALITY),
        thumbnail=_encode_jpeg(ImageOps.fit(image, THUMBNAIL_SIZE), THUMBNAIL_QUALITY),
    )


def _decode_image(content: bytes) -> Image.Image:
    # Image.open identifies the format from the bytes, and reads only the header.
    source = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
        raise TooManyPixelsError("file", megapixels=MAX_MEGAPIXELS)
    ImageOps.exif_transpose(source, in_place=True)
    image = _convert_to_rgb(source)
    # Only the color profile is kept: without it, a phone's wide-gamut photo changes shade.
    image.info = {"icc_profile": source.info.get("icc_profile")} if source.mode == "RGB" else {}
    return image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # X-ray sensors export 16-bit grayscale, which convert() would clip instead of scale.
        return image.point(lambda level: level / 256).convert("RGB")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image.convert("RGB")


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()

from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support.attachments import encode_photo, send_upload, upload_attachment
from tests.support.images import encode_image
from tests.support.responses import get_error


@pytest.fixture
def download_upload(staff, patient):
    """Upload `content`, and return the bytes that the server then serves."""

    def upload_and_download(content, path_field="imagePath"):
        return staff.get(upload_attachment(staff, patient, content)[path_field]).content

    return upload_and_download


def decode_image(content):
    return Image.open(BytesIO(content))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("WEBP", "RGB")],
)
def test_accepted_format_is_stored_as_jpeg(download_upload, image_format, mode):
    content = encode_image(Image.new(mode, (80, 60)), image_format)

    image = decode_image(download_upload(content))

    assert (image.format, image.size) == ("JPEG", (80, 60))


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b"<svg></svg>", encode_photo("GIF"), encode_photo()[:-40]],
    ids=["empty", "pdf", "svg", "gif", "truncated"],
)
def test_other_content_is_rejected_whatever_its_declared_type(staff, patient, content):
    assert get_error(send_upload(staff, patient, content)) == (422, "attachment_unsupported")


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
def test_pixel_limit_is_checked_from_header_alone(staff, patient, size):
    header = encode_image(Image.new("1", size), "PNG", compress_level=1)[:100]

    response = send_upload(staff, patient, header)

    assert response.status_code == 413
    assert response.json()["detail"] == "file: the image exceeds the limit of 50 megapixels"


def test_file_above_15_mb_is_rejected(staff, patient):
    response = send_upload(staff, patient, bytes(16 * 1024 * 1024))

    assert (response.status_code, response.json()["values"]) == (413, {"limit": "15 MB"})


def test_orientation_is_applied(download_upload):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert decode_image(download_upload(encode_photo(exif=exif))).size == (60, 80)


@pytest.mark.parametrize("path_field", ["imagePath", "thumbnailPath"])
def test_metadata_is_removed(download_upload, path_field):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (23.0, 33.0, 41.0)}
    content = encode_photo(exif=exif, comment="Rua Augusta", xmp=b"Rua Augusta")

    stored_content = download_upload(content, path_field)

    assert dict(decode_image(stored_content).getexif()) == {}
    assert b"Rua Augusta" not in stored_content


def test_color_profile_is_kept(download_upload):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = decode_image(download_upload(encode_photo(icc_profile=profile)))

    assert image.info["icc_profile"] == profile


def test_16_bit_grayscale_is_scaled(download_upload):
    content = encode_image(Image.new("I;16", (8, 8), 32_768), "PNG")

    assert decode_image(download_upload(content)).getpixel((0, 0)) == (128, 128, 128)


def test_transparency_becomes_white(download_upload):
    content = encode_image(Image.new("RGBA", (8, 8)), "PNG")

    assert decode_image(download_upload(content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("path_field", "expected_size"), [("imagePath", (4096, 256)), ("thumbnailPath", (360, 360))]
)
def test_large_image_is_scaled_down(download_upload, path_field, expected_size):
    content = encode_image(Image.new("RGB", (8192, 512)), "JPEG")

    assert decode_image(download_upload(content, path_field)).size == expected_size

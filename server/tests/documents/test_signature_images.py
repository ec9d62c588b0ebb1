import pytest
from PIL import Image, ImageDraw

from tests.support.documents import draw_signature, fetch_document, send_signature
from tests.support.images import encode_image
from tests.support.responses import get_error

BACKGROUNDS = ["#0000", "#fff0", "white"]


def draw_dot(background, radius):
    image = Image.new("RGBA", (600, 200), background)
    ImageDraw.Draw(image).circle((300, 100), radius, fill="black")
    return encode_image(image)


@pytest.mark.parametrize("background", BACKGROUNDS)
def test_strokes_are_accepted(patient, contract, background):
    assert send_signature(patient, contract, draw_signature(background)).status_code == 200


def test_straight_stroke_is_accepted(patient, contract):
    image = Image.new("L", (300, 100), "white")
    ImageDraw.Draw(image).line([(20, 50), (200, 50)], fill="black", width=2)

    assert send_signature(patient, contract, encode_image(image)).status_code == 200


@pytest.mark.parametrize("background", [*BACKGROUNDS, "black"])
def test_blank_image_is_rejected(patient, contract, background):
    image = encode_image(Image.new("RGBA", (600, 200), background))

    assert get_error(send_signature(patient, contract, image)) == (422, "signature_blank")


@pytest.mark.parametrize("radius", [1, 6, 20])
@pytest.mark.parametrize("background", ["#0000", "white"])
def test_single_dot_is_rejected(patient, contract, background, radius):
    response = send_signature(patient, contract, draw_dot(background, radius))

    assert get_error(response) == (422, "signature_blank")


@pytest.mark.parametrize(
    "image",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg/>", id="svg"),
        pytest.param(draw_signature()[:400], id="truncated"),
        pytest.param(encode_image(Image.new("RGB", (60, 20)), "JPEG"), id="jpeg"),
    ],
)
def test_invalid_png_is_rejected(patient, contract, image):
    assert get_error(send_signature(patient, contract, image)) == (422, "signature_image_invalid")


@pytest.mark.parametrize("excess_byte_count", [1, 100_000])
def test_file_over_the_limit_is_rejected(patient, contract, excess_byte_count):
    image = draw_signature().ljust(1024 * 1024 + excess_byte_count, b"\0")

    response = send_signature(patient, contract, image)

    assert (response.status_code, response.json()["values"]) == (413, {"limit": "1 MB"})


def test_image_with_too_many_pixels_is_rejected(patient, contract):
    response = send_signature(patient, contract, encode_image(Image.new("1", (4001, 4000))))

    assert (response.status_code, response.json()["values"]) == (413, {"limit": "16 megapixels"})


def test_rejected_image_stores_nothing(staff, patient, contract):
    send_signature(patient, contract, draw_dot("white", 2))

    assert fetch_document(staff, contract) == contract

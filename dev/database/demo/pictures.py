"""Illustrations that take the place of clinical photos."""

import math
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter

WIDTH, HEIGHT = 1200, 800
CENTER_X = WIDTH // 2
SMILE_TOOTH_WIDTHS = [104, 80, 72, 60, 50, 44]
XRAY_TOOTH_WIDTHS = [50, 44, 50, 54, 54, 80, 78, 72]
# The waves of one heartbeat: offset, height and width, in pixels.
HEARTBEAT_WAVES = [(40, 16, 11), (88, -14, 3), (98, 105, 4), (108, -30, 4), (165, 28, 17)]
HEARTBEAT_PERIOD = 240


def draw_smile(enamel_color: str) -> bytes:
    mouth = Image.new("RGB", (WIDTH, HEIGHT), "#3a1418")
    draw = ImageDraw.Draw(mouth)
    draw.rectangle((0, 0, WIDTH, 350), "#dd7f86")
    draw.rectangle((0, 490, WIDTH, HEIGHT), "#d0727b")
    for scale, top, bottom in [(0.74, 425, 535), (1, 290, 450)]:
        widths = [round(width * scale) for width in SMILE_TOOTH_WIDTHS]
        for index, left, right in _list_tooth_spans(widths):
            box = (left, top + index * 2, right, bottom - index * 8)
            draw.rounded_rectangle(box, (right - left) // 3, enamel_color, "#a08c70", 2)
    image = Image.new("RGB", (WIDTH, HEIGHT), "#d9a584")
    ImageDraw.Draw(image).polygon(_build_mouth_outline(520, 150, 310), "#b9565e")
    mask = Image.new("L", image.size)
    ImageDraw.Draw(mask).polygon(_build_mouth_outline(470, 75, 210), 255)
    image.paste(mouth, mask=mask.filter(ImageFilter.BoxBlur(3)))
    return _encode_jpeg(image.filter(ImageFilter.SMOOTH))


def draw_panoramic_xray() -> bytes:
    image = Image.new("L", (WIDTH, HEIGHT), 14)
    draw = ImageDraw.Draw(image)
    draw.ellipse((20, -80, WIDTH - 20, 720), 78)
    image = image.filter(ImageFilter.BoxBlur(24))
    draw = ImageDraw.Draw(image)
    for _index, left, right in _list_tooth_spans(XRAY_TOOTH_WIDTHS):
        occlusal_y = 440 - ((left + right) / 2 - CENTER_X) ** 2 / 2600
        for direction in (-1, 1):
            _draw_xray_tooth(draw, left + 3, right - 3, occlusal_y, direction)
    return _encode_jpeg(image.filter(ImageFilter.GaussianBlur(3)))


def draw_electrocardiogram() -> bytes:
    image = Image.new("RGB", (WIDTH, HEIGHT), "#fff6f4")
    draw = ImageDraw.Draw(image)
    for step, color in [(10, "#fbdcd8"), (50, "#f2aaa2")]:
        for offset in range(0, WIDTH, step):
            draw.line((offset, 0, offset, HEIGHT), color)
            draw.line((0, offset, WIDTH, offset), color)
    for baseline, gain in [(180, 0.8), (430, 1.2), (680, 0.6)]:
        points = [(x, baseline - gain * _get_heartbeat_level(x)) for x in range(WIDTH)]
        draw.line(points, "#22262b", 3, "curve")
    return _encode_jpeg(image)


def _list_tooth_spans(widths: list[int]) -> list[tuple[int, int, int]]:
    """Return each tooth's index and horizontal bounds, on both sides of the midline."""
    spans = []
    for index, width in enumerate(widths):
        offset = sum(widths[:index])
        spans.append((index, CENTER_X + offset, CENTER_X + offset + width))
        spans.append((index, CENTER_X - offset - width, CENTER_X - offset))
    return spans


def _build_mouth_outline(
    half_width: int, upper_height: int, lower_height: int
) -> list[tuple[float, float]]:
    corner_y = 345
    steps = [step / 40 for step in range(-40, 41)]
    upper = [(CENTER_X + x * half_width, corner_y - upper_height * (1 - x * x)) for x in steps]
    lower = [(CENTER_X - x * half_width, corner_y + lower_height * (1 - x * x)) for x in steps]
    return upper + lower


def _draw_xray_tooth(
    draw: ImageDraw.ImageDraw, left: int, right: int, occlusal_y: float, direction: int
) -> None:
    root_count = 2 if right - left > 60 else 1
    root_width = (right - left) / root_count
    neck_y, apex_y = occlusal_y + direction * 60, occlusal_y + direction * 190
    for index in range(root_count):
        start = left + index * root_width
        apex = (start + root_width / 2, apex_y)
        draw.polygon([(start, neck_y), apex, (start + root_width, neck_y)], 160)
    top, bottom = sorted([occlusal_y + direction * 6, occlusal_y + direction * 78])
    draw.rounded_rectangle((left, top, right, bottom), 18, 212)


def _get_heartbeat_level(x: int) -> float:
    return sum(
        height * math.exp(-(((x % HEARTBEAT_PERIOD - offset) / width) ** 2))
        for offset, height, width in HEARTBEAT_WAVES
    )


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()

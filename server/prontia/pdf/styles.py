"""Fonts, colours and page geometry. Lengths are in points."""

from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 56
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN

PRIMARY_COLOR = HexColor("#007B8E")
TEXT_COLOR = HexColor("#12292E")
SECONDARY_TEXT_COLOR = HexColor("#566A70")
PANEL_COLOR = HexColor("#F1F8F9")
WATERMARK_COLOR = HexColor("#B3261E26", hasAlpha=True)

# The standard PDF fonts cover only Latin-1.
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"
for _font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(_font_name, Path(__file__).parent / "fonts" / f"{_font_name}.ttf"))

VALUE = ParagraphStyle("value", fontName=REGULAR_FONT, fontSize=9, leading=13, textColor=TEXT_COLOR)
LABEL = ParagraphStyle("label", VALUE, textColor=SECONDARY_TEXT_COLOR)
BODY = ParagraphStyle("body", VALUE, fontSize=10, leading=14, spaceAfter=6, allowWidows=False)
LIST_ITEM = ParagraphStyle(
    "list_item", BODY, leftIndent=14, bulletIndent=2, bulletFontName=REGULAR_FONT, spaceAfter=3
)
HEADING = ParagraphStyle(
    "heading", BODY, fontName=BOLD_FONT, spaceBefore=10, spaceAfter=3, keepWithNext=True
)
TITLE = ParagraphStyle("title", BODY, fontName=BOLD_FONT, fontSize=18, leading=24, spaceAfter=12)
CLINIC_NAME = ParagraphStyle(
    "clinic_name", VALUE, fontName=BOLD_FONT, fontSize=14, leading=19, textColor=PRIMARY_COLOR
)
SIGNER_NAME = ParagraphStyle("signer_name", VALUE, fontName=BOLD_FONT, alignment=TA_CENTER)
SIGNER_CAPTION = ParagraphStyle("signer_caption", LABEL, alignment=TA_CENTER)

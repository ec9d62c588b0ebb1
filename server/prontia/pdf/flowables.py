"""Conversion of content blocks to reportlab's flowables."""

from io import BytesIO
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, HRFlowable, Image, PageBreak, Paragraph, Spacer, Table

from prontia.pdf import styles
from prontia.pdf.content import (
    Block,
    FieldTable,
    Heading,
    Letterhead,
    ListItem,
    NewPage,
    SignatureLine,
    SignatureRow,
    Text,
)
from prontia.phones import format_phone

_LABEL_WIDTH = 140
_SIGNATURE_WIDTH = 180
_SIGNATURE_HEIGHT = 56


def build_paragraph(text: str, style: ParagraphStyle, bullet: str | None = None) -> Flowable:
    # Paragraph parses its text as markup.
    return Paragraph(escape(text).replace("\n", "<br/>"), style, bulletText=bullet)


def build_flowables(block: Block) -> list[Flowable]:
    match block:
        case Heading():
            return [build_paragraph(block.text, styles.HEADING)]
        case Text():
            return [build_paragraph(block.text, styles.BODY)]
        case ListItem():
            return [build_paragraph(block.text, styles.LIST_ITEM, bullet="•")]
        case FieldTable():
            return _build_field_table(block)
        case SignatureRow():
            return [_build_signature_row(block)] if block.lines else []
        case NewPage():
            return [PageBreak(), build_paragraph(block.title, styles.TITLE)]


def build_letterhead(letterhead: Letterhead) -> Flowable:
    phone = letterhead.phone and format_phone(letterhead.phone)
    contact_details = " · ".join(filter(None, [letterhead.address, phone]))
    cell = [
        build_paragraph(letterhead.name, styles.CLINIC_NAME),
        build_paragraph(contact_details, styles.LABEL),
    ]
    commands = [
        ("LEFTPADDING", (0, 0), (-1, -1), 0),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 10),
        ("LINEBELOW", (0, 0), (-1, -1), 1.5, styles.PRIMARY_COLOR),
    ]
    return Table([[cell]], [styles.CONTENT_WIDTH], style=commands)


def _build_field_table(table: FieldTable) -> list[Flowable]:
    cells = [
        [build_paragraph(label, styles.LABEL), build_paragraph(value, styles.VALUE)]
        for label, value in table.rows
        if value is not None
    ]
    if not cells:
        return []
    commands = [
        ("BACKGROUND", (0, 0), (-1, -1), styles.PANEL_COLOR),
        ("ROUNDEDCORNERS", [6, 6, 6, 6]),
        ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ("LEFTPADDING", (0, 0), (0, -1), 12),
        ("TOPPADDING", (0, 0), (-1, 0), 10),
        ("BOTTOMPADDING", (0, -1), (-1, -1), 10),
    ]
    widths = [_LABEL_WIDTH, styles.CONTENT_WIDTH - _LABEL_WIDTH]
    return [Table(cells, widths, style=commands, splitInRow=True, spaceBefore=6, spaceAfter=14)]


def _build_signature_row(row: SignatureRow) -> Flowable:
    return Table(
        [
            [_build_signature_image(line) for line in row.lines],
            [_build_signature_caption(line) for line in row.lines],
        ],
        styles.CONTENT_WIDTH / 2,
        style=[
            ("NOSPLIT", (0, 0), (-1, -1)),
            ("ALIGN", (0, 0), (-1, -1), "CENTER"),
            ("VALIGN", (0, 1), (-1, 1), "TOP"),
        ],
        spaceBefore=24,
    )


def _build_signature_image(line: SignatureLine) -> Flowable:
    if line.image is None:
        return Spacer(_SIGNATURE_WIDTH, _SIGNATURE_HEIGHT)
    return Image(BytesIO(line.image), _SIGNATURE_WIDTH, _SIGNATURE_HEIGHT, kind="proportional")


def _build_signature_caption(line: SignatureLine) -> list[Flowable]:
    return [
        HRFlowable(width="90%", thickness=0.6, color=styles.SECONDARY_TEXT_COLOR, spaceAfter=5),
        build_paragraph(line.name, styles.SIGNER_NAME),
        build_paragraph(line.caption or "", styles.SIGNER_CAPTION),
    ]

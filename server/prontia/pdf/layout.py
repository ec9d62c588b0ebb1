"""Page layout."""

from functools import partial
from io import BytesIO

from reportlab.platypus import BaseDocTemplate, Frame, PageTemplate

from prontia.pdf import styles
from prontia.pdf.canvas import NumberedCanvas
from prontia.pdf.content import Letterhead, PdfContent, SignatureRow
from prontia.pdf.flowables import build_flowables, build_letterhead, build_paragraph

_LETTERHEAD_TOP_MARGIN = 40
_LETTERHEAD_BOTTOM_MARGIN = 22


def build_pdf(content: PdfContent) -> bytes:
    flowables = [build_paragraph(content.title, styles.TITLE)]
    for block in content.blocks:
        if isinstance(block, SignatureRow):
            # A page that holds only signatures could be attached to any other text.
            flowables[-1].keepWithNext = True
        flowables.extend(build_flowables(block))
    output = BytesIO()
    template = BaseDocTemplate(
        output,
        pagesize=(styles.PAGE_WIDTH, styles.PAGE_HEIGHT),
        pageTemplates=[_build_page_template(content.letterhead)],
        title=content.title,
        author=content.letterhead.name,
        creator="Prontia",
        lang=content.locale.value,
        initialFontName=styles.REGULAR_FONT,
    )
    template.build(flowables, canvasmaker=partial(NumberedCanvas, content))
    return output.getvalue()


def _build_page_template(letterhead: Letterhead) -> PageTemplate:
    header = build_letterhead(letterhead)
    _, header_height = header.wrap(styles.CONTENT_WIDTH, styles.PAGE_HEIGHT)
    header_bottom = styles.PAGE_HEIGHT - _LETTERHEAD_TOP_MARGIN - header_height
    frame = Frame(
        styles.MARGIN,
        styles.MARGIN,
        width=styles.CONTENT_WIDTH,
        height=header_bottom - _LETTERHEAD_BOTTOM_MARGIN - styles.MARGIN,
        leftPadding=0,
        rightPadding=0,
    )
    return PageTemplate(
        frames=[frame],
        onPage=lambda canvas, _template: header.drawOn(canvas, styles.MARGIN, header_bottom),
    )

"""The watermark and the page number of each page."""

from typing import Any

from reportlab.pdfgen.canvas import Canvas

from prontia.i18n import Message
from prontia.pdf import styles
from prontia.pdf.content import PdfContent

_PAGE_LABEL = Message(
    en="Page {number} of {count}", pt="Página {number} de {count}", es="Página {number} de {count}"
)


class NumberedCanvas(Canvas):  # type: ignore[misc]  # reportlab has no type information.
    """Each page refers to a form that `save` fills, once the page count is known."""

    def __init__(self, content: PdfContent, *args: Any, **options: Any) -> None:
        super().__init__(*args, **options)
        self.content = content

    def showPage(self) -> None:  # noqa: N802
        self.doForm(f"page{self.getPageNumber()}")
        if self.content.watermark:
            self._draw_watermark(self.content.watermark)
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            label = _PAGE_LABEL.translate(self.content.locale, number=page_number, count=page_count)
            self.beginForm(f"page{page_number}")
            self.setFont(styles.REGULAR_FONT, 8)
            self.setFillColor(styles.SECONDARY_TEXT_COLOR)
            self.drawRightString(styles.PAGE_WIDTH - styles.MARGIN, styles.MARGIN / 2, label)
            self.endForm()
        super().save()

    def _draw_watermark(self, text: str) -> None:
        self.translate(styles.PAGE_WIDTH / 2, styles.PAGE_HEIGHT / 2)
        self.rotate(45)
        self.setFont(styles.BOLD_FONT, 80)
        self.setFillColor(styles.WATERMARK_COLOR)
        self.drawCentredString(0, 0, text.upper())

"""What a PDF shows. Every string is plain text, which the renderer escapes."""

from collections.abc import Sequence
from dataclasses import dataclass

from prontia.i18n import Locale


@dataclass(frozen=True)
class Letterhead:
    name: str
    address: str | None
    phone: str | None


@dataclass(frozen=True)
class Heading:
    text: str


@dataclass(frozen=True)
class Text:
    text: str


@dataclass(frozen=True)
class ListItem:
    text: str


@dataclass(frozen=True)
class FieldTable:
    """A shaded table of (label, value) rows. A row whose value is None is omitted."""

    rows: Sequence[tuple[str, str | None]]


@dataclass(frozen=True)
class SignatureLine:
    """A line with a name under it. Without `image`, it is blank for a handwritten signature."""

    name: str
    caption: str | None = None
    image: bytes | None = None


@dataclass(frozen=True)
class SignatureRow:
    lines: Sequence[SignatureLine]


@dataclass(frozen=True)
class NewPage:
    title: str


Block = Heading | Text | ListItem | FieldTable | SignatureRow | NewPage


@dataclass(frozen=True, kw_only=True)
class PdfContent:
    letterhead: Letterhead
    locale: Locale
    title: str
    blocks: Sequence[Block]
    # Printed across every page, as in "Draft".
    watermark: str | None = None

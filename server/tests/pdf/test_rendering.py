import pytest

from prontia.i18n import Locale
from prontia.pdf.content import (
    FieldTable,
    Heading,
    Letterhead,
    ListItem,
    NewPage,
    PdfContent,
    SignatureLine,
    SignatureRow,
    Text,
)
from prontia.pdf.layout import build_pdf
from tests.support.documents import extract_page_texts

LETTERHEAD = Letterhead("Clínica Aurora", "Rua Augusta, 10", "1133334444")
MARKUP = "<b>1 < 2 &amp; <font"


def render_page_texts(*blocks, letterhead=LETTERHEAD):
    content = PdfContent(letterhead=letterhead, locale=Locale.EN, title="Title", blocks=blocks)
    return extract_page_texts(build_pdf(content))


def test_every_page_has_the_letterhead_and_its_number():
    assert render_page_texts(NewPage("Annex")) == [
        "Clínica Aurora Rua Augusta, 10 · (11) 3333-4444 Title Page 1 of 2",
        "Clínica Aurora Rua Augusta, 10 · (11) 3333-4444 Annex Page 2 of 2",
    ]


@pytest.mark.parametrize(
    "block",
    [
        Text(MARKUP),
        Heading(MARKUP),
        ListItem(MARKUP),
        NewPage(MARKUP),
        FieldTable([("Label", MARKUP)]),
        SignatureRow([SignatureLine(MARKUP)]),
    ],
)
def test_markup_is_printed_as_text(block):
    assert MARKUP in render_page_texts(block)[-1]


def test_names_outside_latin_1_are_printed():
    assert "Nguyễn Łukasz Ольга" in render_page_texts(Text("Nguyễn Łukasz Ольга"))[0]


@pytest.mark.parametrize(
    "block", [Text("W" * 4_000), Text("W\n" * 200), FieldTable([("Label", "W\n" * 200)])]
)
def test_block_longer_than_a_page_continues_on_the_next(block):
    assert "W" in render_page_texts(block)[1]


def test_longest_letterhead_wraps():
    [page_text] = render_page_texts(letterhead=Letterhead("W" * 200, "W" * 200, None))

    assert page_text.count("W") == 400


@pytest.mark.parametrize("line_count", [26, 28, 30])
def test_signatures_share_a_page_with_the_last_paragraph(line_count):
    blocks = [*[Text("Clause")] * line_count, Text("Last"), SignatureRow([SignatureLine("Ana")])]

    assert "Last Ana" in render_page_texts(*blocks)[-1]

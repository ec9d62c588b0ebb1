"""The structure of a document's plain-text body."""

from prontia.pdf.content import Heading, ListItem, Text

_HEADING_PREFIX = "# "
_LIST_ITEM_PREFIX = "- "


def parse_body(body: str) -> list[Heading | ListItem | Text]:
    """Return one block for each line that is not blank."""
    return [_parse_line(line.strip()) for line in body.splitlines() if line.strip()]


def _parse_line(line: str) -> Heading | ListItem | Text:
    if line.startswith(_HEADING_PREFIX):
        return Heading(line.removeprefix(_HEADING_PREFIX))
    if line.startswith(_LIST_ITEM_PREFIX):
        return ListItem(line.removeprefix(_LIST_ITEM_PREFIX))
    return Text(line)

"""A streaming reader of XLSX cell values.

openpyxl reads the workbook's structure and styles. Its own cell reader is not used, because that
alone takes about 7 s for 40,000 rows.
"""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from string import digits
from xml.etree.ElementTree import Element, fromstring, iterparse
from zipfile import ZipFile

from openpyxl.reader.workbook import WorkbookParser
from openpyxl.styles.stylesheet import Stylesheet
from openpyxl.utils import column_index_from_string
from openpyxl.utils.datetime import from_excel
from openpyxl.xml.constants import ARC_SHARED_STRINGS, ARC_STYLE, ARC_WORKBOOK, SHEET_MAIN_NS

from prontia.body_limit import MEGABYTE
from prontia.patient_import.errors import UnreadableImportFileError

_ROW_TAG = f"{{{SHEET_MAIN_NS}}}row"
_VALUE_TAG = f"{{{SHEET_MAIN_NS}}}v"
_TEXT_TAG = f"{{{SHEET_MAIN_NS}}}t"
_SHARED_STRING_TAG = f"{{{SHEET_MAIN_NS}}}si"
_ESCAPED_CARRIAGE_RETURN = "_x000D_"


@contextmanager
def convert_xlsx_errors() -> Iterator[None]:
    try:
        yield
    # A damaged file surfaces as any error of zipfile, zlib, the XML parser or openpyxl.
    except Exception as error:
        raise UnreadableImportFileError from error


class XlsxReader:
    def __init__(self, archive: ZipFile) -> None:
        parser = WorkbookParser(archive, ARC_WORKBOOK, keep_links=False)
        parser.parse()
        self.sheet_paths: list[str] = [
            relationship.target
            for sheet, relationship in parser.find_sheets()
            if sheet.state == "visible"
        ]
        self._archive = archive
        self._epoch = parser.wb.epoch
        self._date_style_ids: set[int] = set()
        self._shared_strings: list[str] = []
        if ARC_STYLE in archive.namelist():
            stylesheet = Stylesheet.from_tree(fromstring(archive.read(ARC_STYLE)))
            self._date_style_ids = stylesheet.date_formats
        if ARC_SHARED_STRINGS in archive.namelist():
            elements = self._read_elements(ARC_SHARED_STRINGS, _SHARED_STRING_TAG)
            self._shared_strings = [_join_text_runs(element) for element in elements]

    def read_rows(self, sheet_path: str) -> Iterator[tuple[int, list[str]]]:
        """Yield each stored row's number and cells. A date cell becomes ISO 8601 text."""
        row_number = 0
        with convert_xlsx_errors():
            for row in self._read_elements(sheet_path, _ROW_TAG):
                row_number = int(row.get("r", row_number + 1))
                cells: list[str] = []
                for cell in row:
                    if reference := cell.get("r"):
                        column_index = column_index_from_string(reference.rstrip(digits)) - 1
                        cells += [""] * (column_index - len(cells))
                    cells.append(self._read_cell(cell))
                yield row_number, cells

    def estimate_row_count(self, sheet_path: str) -> int:
        """Count the rows' closing tags, except those that span two chunks."""
        row_count = 0
        with convert_xlsx_errors(), self._archive.open(sheet_path) as source:
            while chunk := source.read(MEGABYTE):
                row_count += chunk.count(b"row>")
        return row_count

    def _read_cell(self, cell: Element) -> str:
        cell_type, value = cell.get("t", "n"), cell.findtext(_VALUE_TAG, "")
        if cell_type == "inlineStr":
            return _join_text_runs(cell)
        if cell_type == "s" and value:
            return self._shared_strings[int(value)]
        if cell_type == "n" and value:
            return self._format_number(float(value), int(cell.get("s", 0)))
        return value

    def _format_number(self, number: float, style_id: int) -> str:
        if style_id in self._date_style_ids:
            with suppress(OverflowError):
                return str(from_excel(number, self._epoch))
        return f"{number:.15g}"

    def _read_elements(self, path: str, tag: str) -> Iterator[Element]:
        with self._archive.open(path) as source:
            for _event, element in iterparse(source):
                if element.tag == tag:
                    yield element
                    element.clear()


def _join_text_runs(element: Element) -> str:
    text = "".join([run.text or "" for run in element.iter(_TEXT_TAG)])
    return text.replace(_ESCAPED_CARRIAGE_RETURN, "\r")

"""Reading of a CSV or XLSX file as rows of cells."""

import csv
from collections.abc import Callable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from io import BytesIO, TextIOWrapper
from pathlib import PurePath
from zipfile import ZipFile

from prontia.body_limit import MEGABYTE
from prontia.errors import TooLargeError
from prontia.patient_import.errors import MalformedImportRowError, UnreadableImportFileError
from prontia.patient_import.xlsx import XlsxReader, convert_xlsx_errors

MAX_FILE_SIZE_MB = 20
MAX_UNCOMPRESSED_SIZE_MB = 200

_CSV_DELIMITERS = ";,\t"
_UNSUPPORTED_SUFFIXES = (".xls", ".ods", ".numbers")

NumberedRow = tuple[int, list[str]]


@dataclass(frozen=True)
class Table:
    # Each call iterates from the first row.
    read_rows: Callable[[], Iterator[NumberedRow]]
    # Parses no cell.
    estimate_row_count: Callable[[], int]


def list_tables(content: bytes, file_name: str) -> list[Table]:
    """Return the candidates for the patient table: each worksheet, or each CSV delimiter."""
    if len(content) > MAX_FILE_SIZE_MB * MEGABYTE:
        raise TooLargeError(limit=f"{MAX_FILE_SIZE_MB} MB")
    suffix = PurePath(file_name).suffix.lower()
    if suffix in _UNSUPPORTED_SUFFIXES:
        raise UnreadableImportFileError
    if suffix == ".xlsx":
        return _list_worksheets(content)
    encoding = _find_encoding(content)
    return [
        Table(partial(_read_csv, content, encoding, delimiter), partial(content.count, b"\n"))
        for delimiter in _CSV_DELIMITERS
    ]


def _find_encoding(content: bytes) -> str:
    for encoding in ("utf-8-sig", "cp1252"):
        with suppress(UnicodeDecodeError):
            content.decode(encoding)
            return encoding
    raise UnreadableImportFileError


def _read_csv(content: bytes, encoding: str, delimiter: str) -> Iterator[NumberedRow]:
    lines = TextIOWrapper(BytesIO(content), encoding, newline="")
    # Without strict, an unclosed quotation mark would merge the remaining rows into one cell.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_count = 0
    try:
        for cells in reader:
            row_count += 1
            yield row_count, cells
    except csv.Error as error:
        raise MalformedImportRowError(row=row_count + 1) from error


def _list_worksheets(content: bytes) -> list[Table]:
    with convert_xlsx_errors():
        archive = ZipFile(BytesIO(content))
    if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_SIZE_MB * MEGABYTE:
        raise TooLargeError(limit=f"{MAX_UNCOMPRESSED_SIZE_MB} MB uncompressed")
    with convert_xlsx_errors():
        reader = XlsxReader(archive)
    return [
        Table(partial(reader.read_rows, path), partial(reader.estimate_row_count, path))
        for path in reader.sheet_paths
    ]

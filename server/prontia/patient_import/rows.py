"""Conversion of a table's rows to patients."""

import re
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date
from functools import partial
from typing import TypeVar

from pydantic import TypeAdapter, ValidationError

from prontia.errors import ApiError, TooLargeError
from prontia.patient_import.dates import parse_birth_date
from prontia.patient_import.errors import InvalidImportNameError
from prontia.patient_import.headers import Header
from prontia.patient_import.schemas import ImportedPatient, RowError
from prontia.patients.schemas import PatientName, collapse_whitespace, normalize_email
from prontia.phones import normalize_phone
from prontia.tax_ids import normalize_cpf

MAX_ROW_COUNT = 100_000

_CPF_LENGTH = 11
_MAX_REPORTED_VALUE_LENGTH = 100
_EMPTY_MARKERS = {"-", "--", "–", "—", "n/a", "#n/a", "n/d", "#n/d", "null"}
_WHOLE_NUMBER_PATTERN = re.compile(r"(\d+)[.,]0+")
_TOTAL_PATTERN = re.compile(r"(sub)?total\b", re.IGNORECASE)
_NAME_ADAPTER = TypeAdapter[str](PatientName)

ValueT = TypeVar("ValueT")


@dataclass(frozen=True, slots=True)
class SourceRow:
    number: int
    # Has no entry for an empty cell.
    texts_by_field: dict[str, str]


def read_rows(header: Header) -> Iterator[SourceRow]:
    """Iterate over the rows below `header`, except empty ones and repetitions of the header."""
    rows = _stream_rows(header)
    if header.table.estimate_row_count() > MAX_ROW_COUNT:
        # Reading to the end first rejects an oversized file before any row is parsed or inserted.
        return iter(list(rows))
    return rows


def parse_row(row: SourceRow, today: date) -> ImportedPatient | list[RowError]:
    """Return the row's patient, or an error for each invalid cell."""
    errors: list[RowError] = []
    name = _parse_cell(row, "name", _parse_name, errors)
    birth_date = _parse_cell(row, "birthDate", partial(parse_birth_date, today=today), errors)
    phone = _parse_cell(row, "phone", normalize_phone, errors)
    email = _parse_cell(row, "email", normalize_email, errors)
    tax_id = _parse_cell(row, "taxId", _parse_cpf, errors)
    if name is None or errors:
        return errors
    return ImportedPatient(name, birth_date, phone, email, tax_id)


def build_row_error(row: SourceRow, field: str, error_class: type[ApiError]) -> RowError:
    return RowError(
        row=row.number,
        field=field,
        value=row.texts_by_field.get(field, "")[:_MAX_REPORTED_VALUE_LENGTH],
        code=error_class.code,
        detail=error_class(field).detail,
    )


def _stream_rows(header: Header) -> Iterator[SourceRow]:
    header_texts = _extract_texts(header, header.titles)
    row_count = 0
    for number, cells in header.table.read_rows():
        if number <= header.row_number or not any(cells):
            continue
        texts_by_field = _extract_texts(header, cells)
        if not texts_by_field or texts_by_field == header_texts:
            continue
        row_count += 1
        if row_count > MAX_ROW_COUNT:
            raise TooLargeError(limit=f"{MAX_ROW_COUNT:,} rows")
        yield SourceRow(number, texts_by_field)


def _extract_texts(header: Header, cells: list[str]) -> dict[str, str]:
    texts_by_field = {}
    for field, indexes in header.indexes_by_field.items():
        for index in indexes:
            if index < len(cells) and (text := _clean_cell(cells[index])):
                texts_by_field[field] = text
                break
    name, last_name = texts_by_field.get("name", ""), texts_by_field.pop("lastName", "")
    if last_name and not name.endswith(f" {last_name}"):
        texts_by_field["name"] = f"{name} {last_name}"
    return texts_by_field


def _clean_cell(cell: str) -> str:
    text = collapse_whitespace(cell)
    # The decimal zero of a numeric cell would otherwise become a phone's last digit.
    if match := _WHOLE_NUMBER_PATTERN.fullmatch(text):
        return match[1]
    return "" if text.lower() in _EMPTY_MARKERS else text


def _parse_cell(
    row: SourceRow, field: str, parse_text: Callable[[str], ValueT], errors: list[RowError]
) -> ValueT | None:
    """Return None for an empty or invalid cell, and append an invalid one's error to `errors`."""
    text = row.texts_by_field.get(field, "")
    try:
        return parse_text(text) if text or field == "name" else None
    except ApiError as error:
        errors.append(build_row_error(row, field, type(error)))
        return None


def _parse_name(text: str) -> str:
    if not any(map(str.isalpha, text)) or _TOTAL_PATTERN.match(text):
        raise InvalidImportNameError
    try:
        return _NAME_ADAPTER.validate_python(text)
    except ValidationError as error:
        raise InvalidImportNameError from error


def _parse_cpf(text: str) -> str:
    # A spreadsheet that stores a CPF as a number drops its leading zeros.
    return normalize_cpf(text.zfill(_CPF_LENGTH))

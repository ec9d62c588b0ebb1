"""Writing rows to an XLSX file."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from io import BytesIO
from typing import Any
from zoneinfo import ZoneInfo

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from prontia.i18n import Locale, Message

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

CellValue = str | Message | int | Decimal | date | datetime | timedelta | None

_ILLEGAL_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
_FORMULA_PREFIXES = ("=", "+", "-", "@")
_DATE_FORMATS = {Locale.EN: "yyyy-mm-dd", Locale.PT: "dd/mm/yyyy", Locale.ES: "dd/mm/yyyy"}


@dataclass(frozen=True)
class SheetColumn:
    header: Message
    # In characters.
    width: int = 18


@dataclass(frozen=True)
class Sheet:
    name: Message
    columns: Sequence[SheetColumn]
    rows: Iterable[Sequence[CellValue]]


def write_workbook(sheets: Sequence[Sheet], locale: Locale, timezone: ZoneInfo) -> bytes:
    """This is CPU-bound, so call it off the event loop."""
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        worksheet = workbook.create_sheet(sheet.name.translate(locale))
        _write_header(worksheet, sheet.columns, locale)
        for row in sheet.rows:
            worksheet.append([_build_cell(worksheet, value, locale, timezone) for value in row])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _write_header(worksheet: Any, columns: Sequence[SheetColumn], locale: Locale) -> None:
    worksheet.freeze_panes = "A2"
    cells = []
    for column_number, column in enumerate(columns, start=1):
        worksheet.column_dimensions[get_column_letter(column_number)].width = column.width
        cell = WriteOnlyCell(worksheet, column.header.translate(locale))
        cell.font = Font(bold=True)
        cells.append(cell)
    worksheet.append(cells)


def _build_cell(worksheet: Any, value: CellValue, locale: Locale, timezone: ZoneInfo) -> Cell:
    cell = WriteOnlyCell(worksheet)
    match value:
        case Message():
            cell.value = value.translate(locale)
        case str():
            cell.value = _ILLEGAL_XML_CHARACTERS.sub("", value)
            # openpyxl would store "=…" as a formula.
            cell.data_type = "s"
            if cell.value.startswith(_FORMULA_PREFIXES):
                # Keeps the value as text when the cell is edited.
                cell.quotePrefix = True
        case datetime():
            cell.value = value.astimezone(timezone).replace(tzinfo=None)
            cell.number_format = f"{_DATE_FORMATS[locale]} hh:mm"
        case date():
            cell.value = value
            cell.number_format = _DATE_FORMATS[locale]
        case timedelta():
            cell.value = value
            cell.number_format = "[h]:mm"
        case Decimal():
            cell.value = value
            cell.number_format = "#,##0.00"
        case _:
            cell.value = value
    return cell

from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import Workbook
from openpyxl.xml.constants import SHEET_MAIN_NS

from prontia.errors import TooLargeError
from prontia.patient_import import tables
from prontia.patient_import.errors import UnreadableImportFileError


def build_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_raw_workbook(rows_xml, shared_strings_xml=""):
    """Build the parts that Excel writes differently from openpyxl."""
    source = ZipFile(BytesIO(build_workbook([])))
    sheet_xml = f'<worksheet xmlns="{SHEET_MAIN_NS}"><sheetData>{rows_xml}</sheetData></worksheet>'
    parts = {name: source.read(name) for name in source.namelist()} | {
        "xl/worksheets/sheet1.xml": sheet_xml,
        "xl/sharedStrings.xml": f'<sst xmlns="{SHEET_MAIN_NS}">{shared_strings_xml}</sst>',
    }
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        for name, content in parts.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def test_date_and_number_cells_are_read(preview_file):
    content = build_workbook(
        [
            ["Nome", "Nascimento", "Celular", "E-mail", "CPF"],
            ["João", date(1984, 3, 5), 11955550142.0, None, 1234567890],
        ]
    )

    assert preview_file(content, "PACIENTES.XLSX").new_patients == [
        ("João", date(1984, 3, 5), "11955550142", None, "01234567890")
    ]


def test_worksheet_with_the_header_is_chosen(preview_file):
    content = build_workbook([["Leia-me"]], [["Nome"], ["Ana"]])

    assert preview_file(content, "a.xlsx").new_patients[0].name == "Ana"


def test_error_has_the_spreadsheets_row_number(preview_file):
    content = build_workbook([[], ["Nome", "CPF"], [], ["Ana", 123]])

    assert [error.row for error in preview_file(content, "a.xlsx").report.errors] == [4]


def test_shared_string_with_formatted_runs_is_read(preview_file):
    content = build_raw_workbook(
        '<row r="1"><c r="B1" t="s"><v>1</v></c></row>'
        '<row r="5"><c r="B5" t="s"><v>0</v></c></row>',
        "<si><r><t>Ana </t></r><r><rPr><b/></rPr><t>Lima_x000D_</t></r></si><si><t>Nome</t></si>",
    )

    assert preview_file(content, "a.xlsx").new_patients[0].name == "Ana Lima"


def test_damaged_worksheet_is_rejected(preview_file):
    with pytest.raises(UnreadableImportFileError):
        preview_file(build_raw_workbook("<row>"), "a.xlsx")


def test_uncompressed_size_is_limited(monkeypatch, preview_file):
    monkeypatch.setattr(tables, "MAX_UNCOMPRESSED_SIZE_MB", 1)

    with pytest.raises(TooLargeError, match="1 MB uncompressed"):
        preview_file(build_raw_workbook("<row/>" * 200_000), "a.xlsx")

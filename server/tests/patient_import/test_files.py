from datetime import date

import pytest

from prontia.errors import TooLargeError
from prontia.patient_import.errors import (
    ImportHeaderNotFoundError,
    MalformedImportRowError,
    MonthFirstDatesError,
    UnreadableImportFileError,
)

HEADER = "Nome;Data de nascimento;Celular;E-mail;CPF"
ROW = "João Conceição;05/03/1984;(11) 95555-0142;joao@example.com;012.345.678-90"
TEXT = f"{HEADER}\r\n{ROW}\r\n"
PATIENT = ("João Conceição", date(1984, 3, 5), "11955550142", "joao@example.com", "01234567890")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(TEXT.encode("cp1252"), id="windows-1252"),
        pytest.param(TEXT.encode("utf-8-sig"), id="byte-order-mark"),
        pytest.param(TEXT.replace(";", ","), id="commas"),
        pytest.param(TEXT.replace(";", "\t"), id="tabs"),
        pytest.param(f'"{HEADER}"\n"{ROW}"'.replace(";", '","'), id="quoted-cells"),
        pytest.param(f"Paciente;;;;\n\n{TEXT}", id="title-row"),
        pytest.param(f"{HEADER}\n;;;;\n\n{ROW}\n ; ;\n", id="empty-rows"),
        pytest.param(TEXT + HEADER, id="repeated-header"),
        pytest.param(f"NAME;birth_date;Phone;Email;CPF\n{ROW}", id="english"),
        pytest.param(f"Nombre;Fecha de nacimiento;Teléfono;Correo;cpf\n{ROW}", id="spanish"),
        pytest.param(
            "\n".join(";".join(reversed(line.split(";"))) for line in (HEADER, ROW)),
            id="reversed-columns",
        ),
    ],
)
def test_csv_layout_is_read(preview_file, content):
    preview = preview_file(content)

    assert (preview.new_patients, preview.report.errors) == ([PATIENT], [])


def test_landline_is_used_only_without_a_mobile(preview_file):
    preview = preview_file("Nome;Telefone;Celular\nAna;1133334444;11955550142\nRui;1133334444;")

    assert [patient.phone for patient in preview.new_patients] == ["11955550142", "1133334444"]


def test_surname_column_completes_the_name(preview_file):
    assert preview_file("Sobrenome;Nome\nRibeiro;Ana").new_patients[0].name == "Ana Ribeiro"


def test_unrecognized_columns_are_reported(preview_file):
    assert preview_file("Nome;Convênio\nAna;Particular").report.ignored_columns == ["Convênio"]


@pytest.mark.parametrize("content", ["", ROW, "CPF;Celular\n01234567890;11955550142"])
def test_file_without_a_name_column_is_rejected(preview_file, content):
    with pytest.raises(ImportHeaderNotFoundError):
        preview_file(content)


@pytest.mark.parametrize(
    ("content", "file_name"), [(TEXT, "a.xlsx"), (TEXT, "a.xls"), (b"\x81\xff", "a.csv")]
)
def test_unreadable_file_is_rejected(preview_file, content, file_name):
    with pytest.raises(UnreadableImportFileError):
        preview_file(content, file_name)


def test_unclosed_quotation_mark_names_its_row(preview_file):
    with pytest.raises(MalformedImportRowError, match="Row 3 "):
        preview_file('Nome\nAna\n"Rui\nLia')


def test_month_first_file_is_rejected(preview_file):
    with pytest.raises(MonthFirstDatesError, match="'12/25/1990' in row 3"):
        preview_file("Name,DOB\nAna,03/04/1990\nRui,12/25/1990\nLia,01/31/1985")


@pytest.mark.parametrize(
    ("line", "line_count", "expected_limit"),
    [("Ana\n", 100_001, "100,000 rows"), ("a" * 1_024, 20 * 1_024, "20 MB")],
    ids=["rows", "bytes"],
)
def test_oversized_file_names_the_limit(preview_file, line, line_count, expected_limit):
    with pytest.raises(TooLargeError, match=expected_limit):
        preview_file("Nome\n" + line * line_count)

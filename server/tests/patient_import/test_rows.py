from datetime import date

import pytest

from tests.support.patients import CPF, OTHER_CPF, create_patient

HEADER = "Nome;Nascimento;Celular;E-mail;CPF\n"


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("5/3/1984", date(1984, 3, 5)),
        ("05.03.1984", date(1984, 3, 5)),
        ("05-03-1984", date(1984, 3, 5)),
        ("1984-03-05", date(1984, 3, 5)),
        ("05/03/1984 00:00", date(1984, 3, 5)),
        ("05/03/84", date(1984, 3, 5)),
        ("05/03/15", date(2015, 3, 5)),
        ("-", None),
    ],
)
def test_birth_date_is_read_day_first(preview_file, text, expected_date):
    [patient] = preview_file(f"{HEADER}Ana;{text}").new_patients

    assert patient.birth_date == expected_date


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("05/fev/84", date(1984, 2, 5)),
        ("5-Dec-1984", date(1984, 12, 5)),
        ("1º de MARÇO de 1984", date(1984, 3, 1)),
        ("5 de set. de 1984", date(1984, 9, 5)),
        ("5 sept 1984", date(1984, 9, 5)),
        ("5 de enero de 1984", date(1984, 1, 5)),
        ("October 5, 1984", date(1984, 10, 5)),
    ],
)
def test_month_name_is_read_in_each_language(preview_file, text, expected_date):
    [patient] = preview_file(f"{HEADER}Ana;{text}").new_patients

    assert patient.birth_date == expected_date


def test_cpf_regains_its_leading_zero(preview_file):
    assert preview_file(f"{HEADER}Ana;;;;1234567890").new_patients[0].tax_id == "01234567890"


def test_decimal_zero_is_not_a_phone_digit(preview_file):
    assert preview_file(f"{HEADER}Ana;;1133334444,0").new_patients[0].phone == "1133334444"


@pytest.mark.parametrize(
    ("row", "expected_error"),
    [
        (";05/03/1984", ("name", "", "import_invalid_name")),
        ("Total: 12", ("name", "Total: 12", "import_invalid_name")),
        ("A\x00na", ("name", "A\x00na", "import_invalid_name")),
        ("Ana;31/02/1984", ("birthDate", "31/02/1984", "import_invalid_date")),
        ("Ana;12/25/1984", ("birthDate", "12/25/1984", "import_invalid_date")),
        ("Ana;30/12/1899", ("birthDate", "30/12/1899", "import_invalid_date")),
        ("Ana;5 ma 1984", ("birthDate", "5 ma 1984", "import_invalid_date")),
        ("Ana;30746", ("birthDate", "30746", "import_numeric_date")),
        ("Ana;02/03/2027", ("birthDate", "02/03/2027", "birth_date_in_future")),
        ("Ana;;5555-0142", ("phone", "5555-0142", "invalid_phone")),
        ("Ana;;;ana@", ("email", "ana@", "invalid_patient_email")),
        ("Ana;;;;5,29982E+10", ("taxId", "5,29982E+10", "invalid_cpf")),
    ],
)
def test_invalid_cell_excludes_only_its_row(preview_file, row, expected_error):
    preview = preview_file(f"{HEADER}\n{row}\nRui")

    [error] = preview.report.errors
    assert (error.row, (error.field, error.value, error.code)) == (3, expected_error)
    assert [patient.name for patient in preview.new_patients] == ["Rui"]


def test_every_invalid_cell_of_a_row_is_reported(preview_file):
    errors = preview_file(f"{HEADER}Ana;ontem;123").report.errors

    assert [error.field for error in errors] == ["birthDate", "phone"]


@pytest.mark.parametrize(
    "rows",
    [
        "Ana Lima;;11955550142;casa@example.com\nRui Lima;;11955550142;casa@example.com",
        "Ana Lima;05/03/2015;11955550142\nLia Lima;05/03/2015;11955550142",
        "Rui Lima;05/03/1960;11955550142\nRui Lima;06/04/1990;11955550142",
        f"Ana Lima;05/03/1984;;;{CPF}\nAna Lima;05/03/1984;;;{OTHER_CPF}",
        "Ana Lima;;11955550142\nAna Lima;;11955550143",
    ],
)
def test_different_people_stay_separate(preview_file, rows):
    assert preview_file(HEADER + rows).report.created_count == 2


@pytest.mark.parametrize(
    "rows",
    [
        "João Lima\nJOAO  LIMA",
        f"Ana Lima;;;;{CPF}\nAna Lima Souza;;;;{CPF}",
        f"Ana Lima;05/03/1984;11955550142\nAna Lima;05/03/1984;11955550143;;{CPF}",
    ],
)
def test_repeated_person_is_skipped(preview_file, rows):
    report = preview_file(HEADER + rows).report

    assert (report.created_count, report.skipped_count) == (1, 1)


def test_cpf_of_another_person_is_an_error(preview_file):
    [error] = preview_file(f"{HEADER}Ana Lima;;;;{CPF}\nRui Lima;;;;{CPF}").report.errors

    assert (error.row, error.code) == (3, "cpf_in_use")


def test_registered_patient_is_skipped(preview_file, staff):
    create_patient(staff, "Ana Lima", birthDate="1984-03-05")

    assert preview_file(f"{HEADER}Ana Lima;05/03/1984").report.skipped_count == 1


def test_other_clinics_patient_is_not_skipped(preview_file, other_clinic_manager):
    create_patient(other_clinic_manager, "Ana Lima", taxId=CPF)

    assert preview_file(f"{HEADER}Ana Lima;;;;{CPF}").report.created_count == 1

from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import load_workbook

from tests.support.appointments import book_appointment
from tests.support.console import get_field_errors, get_input_value

PERIOD = {"startDate": "2027-03-01", "endDate": "2027-03-03"}


def list_cell_values(response):
    sheet = load_workbook(BytesIO(response.content)).worksheets[0]
    return [value for row in sheet.values for value in row]


def test_period_defaults_to_the_current_month(console):
    page = console.open_page("exports")

    assert [get_input_value(page, name) for name in PERIOD] == ["2027-03-01", "2027-03-31"]


@pytest.mark.parametrize("kind", ["appointments", "titles", "timesheets"])
def test_spreadsheet_is_an_attachment_named_for_its_period(console, kind):
    response = console.submit_form(f"exports/{kind}", PERIOD)

    assert response.headers["Content-Disposition"].endswith('-2027-03-01-2027-03-03.xlsx"')


def test_appointment_export_covers_only_the_period(console, clinic, patient, other_patient):
    book_appointment(patient, clinic, "2027-03-03T10:00:00-03:00")
    book_appointment(other_patient, clinic, "2027-03-04T10:00:00-03:00")

    values = list_cell_values(console.submit_form("exports/appointments", PERIOD))

    assert {"Ana Ribeiro", "Bruno Costa"}.intersection(values) == {"Ana Ribeiro"}


def test_patient_export_covers_only_the_clinic(console, patient, other_clinic):
    other_clinic.create_member("patient", name="Bruno Costa")

    values = list_cell_values(console.submit_form("exports/patients"))

    assert {"Ana Ribeiro", "Bruno Costa"}.intersection(values) == {"Ana Ribeiro"}


def test_reversed_period_is_rejected(console):
    response = console.submit_form("exports/titles", PERIOD | {"endDate": "2027-02-28"})

    assert get_field_errors(response) == {"endDate": "The end must come after the start."}


def test_record_is_a_zip_file(console, patient):
    response = console.submit_form(f"exports/records/{patient.patient_id}")

    assert ZipFile(BytesIO(response.content)).namelist() == ["record.json"]

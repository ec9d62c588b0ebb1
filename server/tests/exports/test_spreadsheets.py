from datetime import date, datetime, timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook
from pydantic import ValidationError

from prontia.audit.models import AuditEvent
from prontia.exports.schemas import ExportPeriod
from prontia.exports.service import (
    export_appointments,
    export_patients,
    export_timesheets,
    export_titles,
)
from prontia.i18n import Locale
from prontia.patient_import.service import preview_import
from prontia.timeclock.models import ClockEntry
from tests.support.billing import create_title, pay_title, send_reversal
from tests.support.reports import insert_appointment, parse_clinic_time

FEBRUARY = ExportPeriod(start_date="2027-02-01", end_date="2027-02-28")

parse_cell_time = datetime.fromisoformat


def open_sheet(export_file, index=0):
    return load_workbook(BytesIO(export_file.content)).worksheets[index]


def list_data_rows(export_file, index=0):
    return list(open_sheet(export_file, index).values)[1:]


def insert_clock_entry(database, member, kind, time, **values):
    defaults = {"clinic_id": member.clinic_id, "user_id": member.user_id, "accepted": True}
    database.insert_row(ClockEntry(kind=kind, at=parse_clinic_time(time), **defaults | values))


@pytest.fixture
def registered_patient(manager):
    fields = {"birthDate": "1990-05-07", "phone": "11955550140", "taxId": "01234567890"}
    return manager.post("/patients", {"name": "Carla Mendes", "email": "c@example.com"} | fields)


@pytest.mark.usefixtures("registered_patient")
@pytest.mark.parametrize("locale", Locale)
def test_patient_export_can_be_imported(run_export, database, other_clinic, locale):
    export_file = run_export(export_patients, locale)

    preview = database.run_operation(
        preview_import, other_clinic.actor, export_file.content, export_file.file_name
    )

    assert preview.new_patients == [
        ("Carla Mendes", date(1990, 5, 7), "11955550140", "c@example.com", "01234567890")
    ]


@pytest.mark.usefixtures("registered_patient")
def test_patient_row_has_a_formatted_phone_and_cpf(run_export):
    [row] = list_data_rows(run_export(export_patients, Locale.PT))

    assert row[:5] == (
        "Carla Mendes",
        parse_cell_time("1990-05-07"),
        "(11) 95555-0140",
        "c@example.com",
        "012.345.678-90",
    )


@pytest.mark.parametrize(
    ("locale", "file_name", "header"),
    [
        (Locale.EN, "charges-2027-02-01-2027-02-28.xlsx", "Description"),
        (Locale.PT, "cobrancas-2027-02-01-2027-02-28.xlsx", "Descrição"),
        (Locale.ES, "cobros-2027-02-01-2027-02-28.xlsx", "Descripción"),
    ],
)
def test_file_name_and_headers_follow_the_locale(run_export, locale, file_name, header):
    export_file = run_export(export_titles, locale, FEBRUARY)

    assert (export_file.file_name, open_sheet(export_file)["C1"].value) == (file_name, header)


@pytest.mark.parametrize(
    ("notes", "expected"),
    [("=1+1", "=1+1"), ("\x01=1+1", "=1+1"), ("#N/A", "#N/A"), ("a\x0b\uffff\nb", "a\nb")],
)
def test_user_text_is_stored_as_valid_text(run_export, clinic, patient, notes, expected):
    insert_appointment(clinic, patient.patient_id, "2027-02-10T10:00", notes=notes)

    cell = open_sheet(run_export(export_appointments, Locale.EN, FEBRUARY))["G2"]

    assert (cell.value, cell.data_type) == (expected, "s")


def test_appointments_are_selected_and_written_in_clinic_time(run_export, clinic, patient):
    insert_appointment(clinic, patient.patient_id, "2027-01-31T22:00")
    insert_appointment(clinic, patient.patient_id, "2027-02-28T22:00", "no_show")

    [row] = list_data_rows(run_export(export_appointments, Locale.EN, FEBRUARY))

    assert row[:2] == (parse_cell_time("2027-02-28T22:00"), parse_cell_time("2027-02-28T23:00"))
    assert row[2:] == ("Ana Ribeiro", "Marina Souza", "Limpeza", "No-show", None)


def test_titles_are_selected_by_due_date(run_export, manager, patient):
    pay_title(
        manager, create_title(manager, patient.patient_id, dueDate="2027-02-28"), amount="200"
    )
    create_title(manager, patient.patient_id, dueDate="2027-03-01")

    [row] = list_data_rows(run_export(export_titles, Locale.EN, FEBRUARY))

    assert row[4:] == (parse_cell_time("2027-02-28"), 250.5, 50.5, "Overdue", None)


def test_unreversed_payments_are_selected_by_payment_date(run_export, manager, patient):
    title = create_title(manager, patient.patient_id)
    send_reversal(manager, pay_title(manager, title, paidAt="2027-02-01")["payments"][0])
    pay_title(manager, title, amount="200.00", interestAmount="1.25", paidAt="2027-02-02")
    pay_title(manager, title, amount="50.50", paidAt="2027-03-01")

    [row] = list_data_rows(run_export(export_titles, Locale.EN, FEBRUARY), index=1)

    assert row[5:] == (parse_cell_time("2027-02-02"), 200, 1.25, "Pix", "Helena Dias")


def test_payment_is_listed_only_under_its_own_title(run_export, manager, patient):
    create_title(manager, patient.patient_id, description="Limpeza")
    pay_title(manager, create_title(manager, patient.patient_id), paidAt="2027-02-02")

    rows = list_data_rows(run_export(export_titles, Locale.EN, FEBRUARY), index=1)

    assert [row[2] for row in rows] == ["Coroa"]


def test_shift_is_selected_by_its_start_date(run_export, database, staff):
    insert_clock_entry(database, staff, "in", "2027-01-31T22:00")
    insert_clock_entry(database, staff, "out", "2027-02-01T02:00")
    insert_clock_entry(database, staff, "in", "2027-02-28T22:00")
    insert_clock_entry(database, staff, "out", "2027-03-01T03:30")

    [row] = list_data_rows(run_export(export_timesheets, Locale.EN, FEBRUARY))

    assert row[:2] == ("Paula Nunes", parse_cell_time("2027-02-28"))
    assert row[4] == timedelta(hours=5, minutes=30)


def test_widest_period_lists_entries_of_every_month_with_rejections(run_export, database, staff):
    rejection = {"accepted": False, "rejection_reason": "outside_radius", "distance_m": 400.2}
    insert_clock_entry(database, staff, "in", "2026-12-31T08:00", **rejection)
    insert_clock_entry(database, staff, "in", "2027-03-01T08:00", distance_m=50)
    period = ExportPeriod(start_date="1900-01-01", end_date="2199-12-31")

    rows = list_data_rows(run_export(export_timesheets, Locale.EN, period), index=1)

    assert [row[2:5] for row in rows] == [("Clock in", 400, "Too far"), ("Clock in", 50, None)]


def test_period_that_ends_before_its_start_is_rejected():
    with pytest.raises(ValidationError, match="endDate"):
        ExportPeriod(start_date="2027-02-02", end_date="2027-02-01")


def test_export_is_audited(run_export, database, clinic):
    run_export(export_patients, Locale.EN)

    [event] = database.list_rows(AuditEvent, clinic_id=clinic.id, action="exported")
    assert event.user_name == "Helena Dias"
    assert event.details == {"fileName": "patients-2027-03-01.xlsx"}


@pytest.mark.parametrize(
    ("export_function", "arguments", "index"),
    [
        (export_patients, [], 0),
        (export_appointments, [FEBRUARY], 0),
        (export_titles, [FEBRUARY], 0),
        (export_titles, [FEBRUARY], 1),
        (export_timesheets, [FEBRUARY], 1),
    ],
)
def test_export_has_no_row_of_another_clinic(
    run_export, clinic, staff, patient, other_clinic_manager, export_function, arguments, index
):
    insert_appointment(clinic, patient.patient_id, "2027-02-10T10:00")
    insert_clock_entry(clinic.database, staff, "in", "2027-02-10T08:00")
    title = create_title(staff, patient.patient_id, dueDate="2027-02-10")
    pay_title(staff, title, paidAt="2027-02-10")

    export_file = run_export(export_function, Locale.EN, *arguments, member=other_clinic_manager)

    assert list_data_rows(export_file, index) == []

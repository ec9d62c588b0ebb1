import pytest

from prontia.patients.models import Patient
from tests.support.billing import create_title, pay_title
from tests.support.reports import get_report, insert_appointment, insert_plan, parse_clinic_time
from tests.support.responses import get_error

JANUARY_20 = parse_clinic_time("2027-01-20T10:00")
FEBRUARY_10 = parse_clinic_time("2027-02-10T10:00")
MARCH_1 = parse_clinic_time("2027-03-01T00:00")


def insert_patient(clinic, **values):
    return clinic.database.insert_row(Patient(clinic_id=clinic.id, name="Carla Mendes", **values))


def test_quote_acceptance_follows_the_month_of_the_quote(clinic, manager, patient):
    insert_plan(clinic, patient.patient_id, quoted_at=FEBRUARY_10, approved_at=FEBRUARY_10)
    insert_plan(clinic, patient.patient_id, quoted_at=FEBRUARY_10, approved_at=MARCH_1)
    insert_plan(clinic, patient.patient_id, quoted_at=FEBRUARY_10)
    insert_plan(clinic, patient.patient_id, quoted_at=JANUARY_20, approved_at=FEBRUARY_10)
    insert_plan(clinic, patient.patient_id)

    report = get_report(manager)

    assert report["current"]["quoteAcceptanceRate"] == 2 / 3
    assert report["previous"]["quoteAcceptanceRate"] == 1 / 1


@pytest.mark.parametrize(("index", "expected"), [(0, 0), (1, None)])
def test_quote_counts_for_the_professional_of_the_plan(clinic, manager, patient, index, expected):
    insert_plan(clinic, patient.patient_id, quoted_at=FEBRUARY_10)

    report = get_report(manager, professionalId=clinic.professional_ids[index])

    assert report["current"]["quoteAcceptanceRate"] == expected


def test_new_patients_are_registered_in_the_month_and_not_imported(clinic, manager):
    insert_patient(clinic, created_at=FEBRUARY_10)
    insert_patient(clinic, created_at=FEBRUARY_10)
    insert_patient(clinic, created_at=FEBRUARY_10, is_imported=True)
    insert_patient(clinic, created_at=JANUARY_20)
    insert_patient(clinic, created_at=MARCH_1)

    report = get_report(manager)

    assert (report["current"]["newPatientCount"], report["previous"]["newPatientCount"]) == (2, 1)


@pytest.mark.parametrize(("index", "expected"), [(0, 0), (1, 1)])
def test_new_patient_counts_for_their_first_uncancelled_appointment(
    clinic, manager, index, expected
):
    patient = insert_patient(clinic, created_at=FEBRUARY_10)
    second_professional_id = clinic.professional_ids[1]
    insert_appointment(clinic, patient.id, "2027-02-11T08:00", "cancelled")
    insert_appointment(
        clinic, patient.id, "2027-02-12T08:00", professional_id=second_professional_id
    )
    insert_appointment(clinic, patient.id, "2027-02-13T08:00")

    report = get_report(manager, professionalId=clinic.professional_ids[index])

    assert report["current"]["newPatientCount"] == expected


@pytest.mark.parametrize(
    ("today", "expected_end_date"),
    [("2027-03-09", "2027-02-09"), ("2027-03-30", "2027-02-28"), ("2027-04-30", "2027-03-31")],
)
def test_current_month_is_compared_with_the_same_days(clock, manager, today, expected_end_date):
    clock.move_to(parse_clinic_time(f"{today}T22:00"))

    report = manager.log_in().get("/reports/monthly").json()

    assert (report["current"]["endDate"], report["previous"]["endDate"]) == (
        today,
        expected_end_date,
    )


@pytest.mark.parametrize("month", ["2027-04", "2027-13", "0000-01", "2027-02-01", ""])
def test_future_or_malformed_month_is_rejected(manager, month):
    response = manager.get("/reports/monthly", params={"month": month})

    assert (response.status_code, response.json()["field"]) == (422, "month")


@pytest.mark.parametrize("role", ["patient", "staff"])
def test_report_requires_a_manager(clinic, role):
    assert get_error(clinic.create_member(role).get("/reports/monthly")) == (403, "forbidden")


def test_professional_of_another_clinic_is_not_found(clinic, other_clinic_manager):
    params = {"professionalId": clinic.professional_id}

    response = other_clinic_manager.get("/reports/monthly", params=params)

    assert get_error(response) == (404, "not_found")


def test_report_counts_nothing_of_another_clinic(clinic, manager, other_clinic_manager):
    patient_id = str(insert_patient(clinic, created_at=FEBRUARY_10).id)
    insert_appointment(clinic, patient_id, "2027-02-10T10:00")
    insert_plan(clinic, patient_id, quoted_at=FEBRUARY_10)
    title = create_title(manager, patient_id, dueDate="2027-02-10")
    pay_title(manager, title, amount="50.00", paidAt="2027-02-10")

    assert get_report(other_clinic_manager)["current"] == {
        "startDate": "2027-02-01",
        "endDate": "2027-02-28",
        "receivedAmount": "0.00",
        "overdue": dict.fromkeys(["totalAmount", "upTo30Days", "upTo60Days", "over60Days"], "0.00"),
        "occupancyRate": 0,
        "noShowRate": None,
        "quoteAcceptanceRate": None,
        "averageWaitMinutes": None,
        "newPatientCount": 0,
    }

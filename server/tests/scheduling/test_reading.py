import pytest

from tests.support.appointments import book_appointment
from tests.support.responses import get_error, get_item_values


def book_on_days(member, clinic, days):
    starts = [f"2027-03-{day:02}T10:00:00-03:00" for day in days]
    return [book_appointment(member, clinic, start)["id"] for start in starts]


@pytest.mark.parametrize("field", ["checkInCode", "notes", "alerts"])
def test_staff_field_is_omitted_for_patient(clinic, patient, staff, field):
    path = f"/appointments/{book_appointment(patient, clinic)['id']}"

    assert field in staff.get(path).json()
    assert field not in patient.get(path).json()


def test_date_filter_uses_clinic_time_zone(clinic, patient, staff):
    fields = {"patientId": patient.patient_id, "allowOutsideHours": True}
    book_appointment(staff, clinic, "2027-03-02T21:30:00-03:00", **fields)
    book_appointment(staff, clinic, "2027-03-03T21:30:00-03:00", **fields)

    params = {"startDate": "2027-03-03", "endDate": "2027-03-03"}
    response = staff.get("/appointments", params=params)

    assert get_item_values(response, "start") == ["2027-03-04T00:30:00Z"]


def test_cursor_continues_after_previous_page(clinic, patient):
    appointment_ids = book_on_days(patient, clinic, [3, 4, 5])
    cursor = patient.get("/appointments", params={"limit": 2}).json()["nextCursor"]

    response = patient.get("/appointments", params={"limit": 2, "cursor": cursor})

    assert get_item_values(response, "id") == appointment_ids[2:]
    assert response.json()["nextCursor"] is None


def test_malformed_cursor_is_rejected(patient):
    assert patient.get("/appointments", params={"cursor": "é"}).json()["field"] == "cursor"


@pytest.mark.parametrize(("period", "expected"), [("upcoming", "scheduled"), ("past", "cancelled")])
def test_period_separates_cancelled_appointments(clinic, patient, period, expected):
    appointment_ids = book_on_days(patient, clinic, [3, 4])
    patient.post(f"/appointments/{appointment_ids[0]}/cancel")

    response = patient.get("/appointments", params={"period": period})

    assert get_item_values(response, "status") == [expected]


def test_unrelated_member_cannot_get_appointment(clinic, patient, unrelated_member):
    appointment = book_appointment(patient, clinic)

    response = unrelated_member.get(f"/appointments/{appointment['id']}")

    assert get_error(response) == (404, "not_found")


def test_unrelated_member_lists_nothing(clinic, patient, unrelated_member):
    book_appointment(patient, clinic)

    response = unrelated_member.get("/appointments", params={"patientId": patient.patient_id})

    assert response.json()["items"] == []

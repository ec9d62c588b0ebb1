from datetime import timedelta

import pytest

from prontia.clinics.models import Clinic
from prontia.notifications.models import Notification
from prontia.scheduling.models import Appointment, generate_check_in_code
from tests.support.appointments import book_appointment
from tests.support.responses import get_error

UNUSED_CODE = {"checkInCode": "000000"}


@pytest.fixture
def appointment(clinic, patient):
    return book_appointment(patient, clinic, "2027-03-01T10:00:00-03:00")


@pytest.fixture
def later_appointment(clinic, patient):
    return book_appointment(patient, clinic, "2027-03-01T15:00:00-03:00")


@pytest.fixture
def qr_request(staff):
    return staff.get("/checkin/qr").json()


@pytest.fixture
def code_request(database, appointment):
    database.update_row(Appointment, appointment["id"], check_in_code="AC3K7M")
    return {"checkInCode": "AC3K7M"}


def get_status(member, appointment):
    return member.get(f"/appointments/{appointment['id']}").json()["status"]


def test_scan_checks_in_todays_appointment(patient, appointment, qr_request):
    checked_in = patient.post("/checkin", qr_request).json()

    assert checked_in["id"] == appointment["id"]
    assert (checked_in["status"], checked_in["checkedInAt"]) == (
        "checked_in",
        "2027-03-01T12:00:00Z",
    )


def test_response_omits_check_in_code(patient, appointment, qr_request):
    assert "checkInCode" not in patient.post("/checkin", qr_request).json()


def test_check_in_notifies_the_professional(database, clinician, patient, appointment, qr_request):
    patient.post("/checkin", qr_request)

    filters = {"membership_id": clinician.membership_id, "kind": "patient_arrived"}
    assert len(database.list_rows(Notification, **filters)) == 1


def test_evening_in_clinic_zone_is_still_today(clinic, patient, staff, qr_request):
    fields = {"patientId": patient.patient_id, "allowOutsideHours": True}
    book_appointment(staff, clinic, "2027-03-01T21:30:00-03:00", **fields)

    assert patient.post("/checkin", qr_request).status_code == 200


def test_other_clinics_qr_changes_nothing(patient, appointment, other_clinic_manager):
    response = patient.post("/checkin", other_clinic_manager.get("/checkin/qr").json())

    assert get_error(response) == (422, "qr_other_clinic")
    assert get_status(patient, appointment) == "scheduled"


@pytest.mark.parametrize("payload", ["", "WIFI:S:Aurora;;", "prontia:checkin:1:token", "\x00"])
def test_foreign_qr_is_rejected(patient, payload):
    response = patient.post("/checkin", {"qrPayload": payload})

    assert get_error(response) == (422, "qr_not_recognized")


def test_replaced_token_is_rejected(database, clinic, patient, appointment, qr_request):
    database.update_row(Clinic, clinic.id, check_in_token="replacement")

    assert get_error(patient.post("/checkin", qr_request)) == (422, "qr_outdated")


def test_scan_without_appointment_today_is_rejected(clinic, patient, qr_request):
    book_appointment(patient, clinic)

    assert get_error(patient.post("/checkin", qr_request)) == (409, "no_appointment_today")


def test_chosen_appointment_must_be_today(clinic, patient, qr_request):
    request = qr_request | {"appointmentId": book_appointment(patient, clinic)["id"]}

    assert get_error(patient.post("/checkin", request)) == (409, "appointment_not_today")


def test_repeated_scan_says_already_checked_in(patient, appointment, qr_request):
    patient.post("/checkin", qr_request)

    response = patient.post("/checkin", qr_request)

    assert (response.status_code, response.json()["detail"]) == (409, "Already checked in")


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        ("in_room", "already_checked_in"),
        ("finished", "already_checked_in"),
        ("no_show", "check_in_after_no_show"),
        ("cancelled", "no_appointment_today"),
    ],
)
def test_scan_needs_scheduled_status(
    database, patient, appointment, qr_request, status, expected_code
):
    database.update_row(Appointment, appointment["id"], status=status)

    assert get_error(patient.post("/checkin", qr_request)) == (409, expected_code)


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        ("scheduled", "appointment_choice_required"),
        ("checked_in", "already_checked_in"),
        ("finished", "appointment_choice_required"),
    ],
)
def test_later_appointment_is_not_checked_in_unasked(
    database, patient, appointment, later_appointment, qr_request, status, expected_code
):
    database.update_row(Appointment, appointment["id"], status=status)

    assert get_error(patient.post("/checkin", qr_request)) == (409, expected_code)
    assert get_status(patient, later_appointment) == "scheduled"


def test_only_chosen_appointment_is_checked_in(patient, appointment, later_appointment, qr_request):
    patient.post("/checkin", qr_request | {"appointmentId": later_appointment["id"]})

    assert get_status(patient, later_appointment) == "checked_in"
    assert get_status(patient, appointment) == "scheduled"


def test_code_has_six_characters_without_look_alikes():
    codes = [generate_check_in_code() for _ in range(200)]

    assert {len(code) for code in codes} == {6}
    assert set("".join(codes)) & set("0O1IL") == set()


@pytest.mark.parametrize("code", ["AC3K7M", "ac3k7m", " ac3 K7m "])
def test_code_ignores_case_and_spaces(patient, code_request, code):
    assert patient.post("/checkin", {"checkInCode": code}).json()["status"] == "checked_in"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        ("checked_in", "already_checked_in"),
        ("no_show", "check_in_after_no_show"),
        ("cancelled", "check_in_after_cancellation"),
    ],
)
def test_code_needs_scheduled_status(
    database, patient, appointment, code_request, status, expected_code
):
    database.update_row(Appointment, appointment["id"], status=status)

    assert get_error(patient.post("/checkin", code_request)) == (409, expected_code)


def test_code_must_belong_to_chosen_appointment(patient, later_appointment, code_request):
    response = patient.post("/checkin", code_request | {"appointmentId": later_appointment["id"]})

    assert get_error(response) == (422, "invalid_check_in_code")


@pytest.mark.parametrize(
    ("failure_count", "elapsed_minutes", "expected_status"),
    [(9, 0, 200), (10, 14, 429), (10, 15, 200)],
)
def test_code_is_throttled_like_a_login(
    patient, code_request, clock, failure_count, elapsed_minutes, expected_status
):
    for _ in range(failure_count):
        patient.post("/checkin", UNUSED_CODE)
    clock.shift(timedelta(minutes=elapsed_minutes))

    assert patient.log_in().post("/checkin", code_request).status_code == expected_status


@pytest.mark.parametrize("body", [{}, UNUSED_CODE | {"qrPayload": "text"}])
def test_request_needs_exactly_one_method(patient, body):
    assert get_error(patient.post("/checkin", body)) == (422, "invalid_input")


def test_patient_cannot_read_reception_qr(patient):
    assert get_error(patient.get("/checkin/qr")) == (403, "forbidden")


@pytest.mark.parametrize("fixture_name", ["qr_request", "code_request"])
def test_unrelated_member_changes_nothing(
    request, patient, unrelated_member, appointment, fixture_name
):
    body = request.getfixturevalue(fixture_name) | {"appointmentId": appointment["id"]}

    assert unrelated_member.post("/checkin", body).is_client_error
    assert get_status(patient, appointment) == "scheduled"

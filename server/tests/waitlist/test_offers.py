from datetime import timedelta
from functools import partial

import pytest

from prontia.notifications.models import Notification
from prontia.patients.models import Patient
from prontia.waitlist.matching import offer_freed_slots
from tests.support.appointments import DEFAULT_START, book_appointment, create_block
from tests.support.responses import get_error, get_item_values, send_concurrently

FREED_START = "2027-03-03T13:00:00Z"
LATER_START = "2027-03-10T13:00:00Z"


def send_join(member, clinic, **fields):
    request = {"professionalId": clinic.professional_id, "serviceId": clinic.service_id}
    return member.post("/waitlist", request | fields)


def request_earlier_time(member, clinic, start=LATER_START):
    send_join(member, clinic, appointmentId=book_appointment(member, clinic, start)["id"])


def free_slot(clinic, start=DEFAULT_START):
    appointment = book_appointment(clinic.create_member("patient"), clinic, start)
    staff = clinic.create_member("staff")
    staff.post(f"/appointments/{appointment['id']}/cancel").raise_for_status()
    clinic.database.run_operation(offer_freed_slots)


def list_offers(member):
    return member.get("/home").json()["pendingItems"]["slotOffers"]


def get_offer_path(member):
    [offer] = list_offers(member)
    return f"/offers/{offer['id']}"


def list_starts(member):
    return get_item_values(member.get("/appointments"), "start")


@pytest.mark.parametrize(
    ("preferences", "expected"),
    [
        ({}, [FREED_START]),
        ({"weekdays": [3], "periods": ["morning"]}, [FREED_START]),
        ({"weekdays": [4]}, []),
        ({"periods": ["afternoon", "evening"]}, []),
    ],
)
def test_freed_slot_is_offered_if_it_matches_preferences(clinic, patient, preferences, expected):
    send_join(patient, clinic, **preferences)

    free_slot(clinic)

    assert [offer["start"] for offer in list_offers(patient)] == expected


def test_offer_is_mailed(database, clinic, patient, mailbox):
    database.update_row(Patient, patient.patient_id, email=mailbox.address)
    send_join(patient, clinic)

    free_slot(clinic)

    assert [mail.subject for mail in mailbox.list_mail()] == ["Abriu um horário"]


def test_deleted_block_is_offered(database, clinic, patient, staff):
    block = create_block(staff, DEFAULT_START, "2027-03-03T12:00:00-03:00")
    send_join(patient, clinic)
    staff.delete(f"/blocks/{block['id']}")

    database.run_operation(offer_freed_slots)

    assert [offer["start"] for offer in list_offers(patient)] == [FREED_START]


def test_slot_after_own_appointment_is_not_offered(clinic, patient):
    request_earlier_time(patient, clinic, "2027-03-02T10:00:00-03:00")

    free_slot(clinic)

    assert list_offers(patient) == []


def test_slot_that_overlaps_own_appointment_is_offered(database, clinic, patient, staff):
    block = create_block(staff, DEFAULT_START, "2027-03-03T10:30:00-03:00")
    request_earlier_time(patient, clinic, "2027-03-03T10:30:00-03:00")
    staff.delete(f"/blocks/{block['id']}")

    database.run_operation(offer_freed_slots)

    assert [offer["start"] for offer in list_offers(patient)] == [FREED_START]


def test_slot_within_one_hour_is_not_offered(clinic, patient, clock):
    send_join(patient, clinic)
    clock.shift(timedelta(minutes=1))

    free_slot(clinic, "2027-03-01T10:00:00-03:00")

    assert list_offers(patient) == []


def test_accepting_books_the_slot(clinic, patient):
    send_join(patient, clinic)
    free_slot(clinic)

    patient.post(f"{get_offer_path(patient)}/accept")

    assert list_starts(patient) == [FREED_START]


def test_accepting_moves_appointment_even_inside_cutoff(clinic, patient):
    request_earlier_time(patient, clinic, "2027-03-01T17:00:00-03:00")
    free_slot(clinic, "2027-03-01T14:00:00-03:00")

    patient.post(f"{get_offer_path(patient)}/accept")

    assert list_starts(patient) == ["2027-03-01T17:00:00Z"]


def test_repeated_acceptance_returns_same_appointment(clinic, patient):
    send_join(patient, clinic)
    free_slot(clinic)
    path = f"{get_offer_path(patient)}/accept"

    assert patient.post(path).json()["id"] == patient.post(path).json()["id"]


def test_simultaneous_acceptances_move_one_appointment(clinic, patient, other_patient):
    request_earlier_time(patient, clinic)
    request_earlier_time(other_patient, clinic, "2027-03-11T13:00:00Z")
    free_slot(clinic)
    members = [patient, other_patient]

    responses = send_concurrently(
        [partial(member.post, f"{get_offer_path(member)}/accept") for member in members]
    )

    assert set(map(get_error, responses)) == {(200, None), (409, "offer_unavailable")}
    assert list_starts(patient) + list_starts(other_patient) in (
        [FREED_START, "2027-03-11T13:00:00Z"],
        [LATER_START, FREED_START],
    )


def test_other_patients_are_told_that_slot_is_gone(database, clinic, patient, other_patient):
    send_join(patient, clinic)
    send_join(other_patient, clinic)
    free_slot(clinic)
    patient.post(f"{get_offer_path(patient)}/accept")

    database.run_operation(offer_freed_slots)

    [notification] = database.list_rows(Notification, clinic_id=clinic.id, kind="slot_offer_closed")
    assert str(notification.membership_id) == other_patient.membership_id


def test_declined_slot_is_not_offered_again(clinic, patient):
    send_join(patient, clinic)
    free_slot(clinic)
    patient.post(f"{get_offer_path(patient)}/decline")

    free_slot(clinic)

    assert list_offers(patient) == []


def test_leaving_stops_offers(clinic, patient):
    patient.delete(f"/waitlist/{send_join(patient, clinic).json()['id']}")

    free_slot(clinic)

    assert list_offers(patient) == []


def test_joining_again_replaces_preferences(clinic, patient):
    send_join(patient, clinic, weekdays=[1])

    send_join(patient, clinic, weekdays=[2])

    assert get_item_values(patient.get("/waitlist"), "weekdays") == [[2]]


def test_booking_the_service_ends_the_entry(clinic, patient, clock):
    send_join(patient, clinic)
    clock.shift(timedelta(minutes=1))

    book_appointment(patient, clinic)

    assert patient.get("/waitlist").json()["items"] == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/accept"), ("POST", "/decline")]
)
def test_unrelated_member_cannot_reach_offer(clinic, patient, unrelated_member, method, suffix):
    send_join(patient, clinic)
    free_slot(clinic)

    response = unrelated_member.send_request(method, get_offer_path(patient) + suffix)

    assert response.status_code in (403, 404)
    assert len(list_offers(patient)) == 1


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_staff_cannot_answer_an_offer(clinic, patient, staff, action):
    send_join(patient, clinic)
    free_slot(clinic)

    assert get_error(staff.post(f"{get_offer_path(patient)}/{action}")) == (403, "forbidden")


def test_unrelated_member_cannot_reach_entry(clinic, patient, unrelated_member):
    entry_id = send_join(patient, clinic).json()["id"]

    assert get_error(unrelated_member.delete(f"/waitlist/{entry_id}")) == (404, "not_found")
    assert unrelated_member.get("/waitlist").json()["items"] == []


def test_entry_cannot_name_appointment_of_another_patient(clinic, patient, other_patient):
    appointment = book_appointment(other_patient, clinic)

    response = send_join(patient, clinic, appointmentId=appointment["id"])

    assert get_error(response) == (404, "not_found")

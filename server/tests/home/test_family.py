from dataclasses import replace
from datetime import date

import pytest

from prontia.accounts.models import Membership
from prontia.patients.models import Patient
from tests.support.appointments import book_appointment
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def guardian(database, clinic, patient):
    """`patient`, acting for a child whose 18th birthday is tomorrow."""
    child = Patient(clinic_id=clinic.id, name="Theo Ribeiro", birth_date=date(2009, 3, 2))
    database.insert_row(child)
    return clinic.add_membership(
        patient, "patient", patient_id=child.id, relationship="child", ends_at_adulthood=True
    )


def test_family_lists_user_then_dependants(patient, other_patient, guardian):
    response = patient.get("/family")

    assert get_item_values(response, "patientName") == ["Ana Ribeiro", "Theo Ribeiro"]


def test_family_shows_each_next_appointment(clinic, patient, guardian):
    book_appointment(guardian, clinic)

    own, dependant = get_item_values(patient.get("/family"), "nextAppointment")

    assert (own, dependant["start"]) == (None, "2027-03-03T13:00:00Z")


def test_guardian_books_for_dependant(clinic, guardian):
    assert book_appointment(guardian, clinic)["patientName"] == "Theo Ribeiro"


def test_guardian_cannot_act_for_unlinked_patient(guardian, other_patient):
    response = replace(guardian, membership_id=other_patient.membership_id).get("/home")

    assert get_error(response) == (403, "membership_inactive")


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [("2027-03-01T23:59:00-03:00", 200), ("2027-03-02T00:00:00-03:00", 403)],
)
def test_age_based_access_ends_on_18th_birthday(guardian, clock, instant, expected_status):
    clock.move_to(instant)

    assert guardian.log_in().get("/home").status_code == expected_status


def test_other_access_continues_after_18(database, guardian, clock):
    database.update_row(Membership, guardian.membership_id, ends_at_adulthood=False)
    clock.move_to("2027-03-03T00:00:00-03:00")

    assert guardian.log_in().get("/home").status_code == 200


def test_ended_link_leaves_family_list(database, patient, guardian):
    database.update_row(Membership, guardian.membership_id, active=False)

    assert get_item_values(patient.get("/family"), "patientName") == ["Ana Ribeiro"]

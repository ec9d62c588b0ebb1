"""Guardians, further memberships and link codes."""

import secrets
from datetime import date

import pytest

from prontia.accounts.models import Membership
from prontia.patients.models import Patient
from tests.support.console import get_alert, get_field_errors, get_text, list_printed_secrets

GUARDIAN_FIELDS = {"relationship": "child", "endsAtAdulthood": "True"}
METHODS = ["account", "membership", "link-code"]


@pytest.fixture
def child_id(console):
    fields = {"name": "Lia Ribeiro", "birthDate": "2009-03-02"}
    return console.submit_form("patients/new", fields).url.path.rpartition("/")[2]


def list_accessible_patients(member):
    memberships = member.get("/me").json()["memberships"]
    return {(item["patientName"], item["relationship"]) for item in memberships}


def test_guardian_gets_a_membership_for_the_dependant(console, patient, child_id):
    fields = GUARDIAN_FIELDS | {"login": patient.login}

    console.submit_form(f"access/membership?patientId={child_id}", fields)

    assert list_accessible_patients(patient) == {("Ana Ribeiro", None), ("Lia Ribeiro", "child")}


@pytest.mark.parametrize(("relationship", "expected"), [("child", True), ("", False)])
def test_only_a_guardians_new_login_ends_at_adulthood(
    database, console, child_id, relationship, expected
):
    fields = {"name": "Rui Ribeiro", "login": secrets.token_hex(), "relationship": relationship}

    console.submit_form(f"access/account?patientId={child_id}", GUARDIAN_FIELDS | fields)

    [membership] = database.list_rows(Membership, patient_id=child_id)
    assert membership.ends_at_adulthood is expected


@pytest.mark.parametrize("method", METHODS)
@pytest.mark.parametrize("birth_date", [None, date(2009, 3, 1)])
def test_access_because_of_age_needs_a_minor(
    database, console, patient, child_id, method, birth_date
):
    database.update_row(Patient, child_id, birth_date=birth_date)
    fields = GUARDIAN_FIELDS | {"name": "Ana", "login": patient.login}

    response = console.submit_form(f"access/{method}?patientId={child_id}", fields)

    assert list(get_field_errors(response)) == ["endsAtAdulthood"]


@pytest.fixture
def former_guardian(database, clinic, patient, child_id):
    guardian = clinic.add_membership(
        patient, "patient", patient_id=child_id, relationship="child", ends_at_adulthood=True
    )
    database.update_row(Patient, child_id, birth_date=date(2009, 3, 1))
    return guardian


def test_patient_page_shows_an_ended_guardianship(console, former_guardian, child_id):
    assert "Ended at 18" in get_text(console.open_page(f"patients/{child_id}"))


def test_guardianship_can_be_extended_past_adulthood(console, former_guardian):
    console.submit_form(f"memberships/{former_guardian.membership_id}", {"relationship": "ward"})

    assert ("Lia Ribeiro", "ward") in list_accessible_patients(former_guardian)


def test_repeated_membership_is_rejected(console, staff):
    response = console.submit_form("access/membership", {"login": staff.login, "role": "staff"})

    assert get_alert(response).startswith("This login already has this access.")


def test_account_of_another_clinic_cannot_be_attached(console, other_clinic_patient):
    fields = {"login": other_clinic_patient.login, "role": "staff"}

    response = console.submit_form("access/membership", fields)

    assert get_field_errors(response)["login"].startswith("Nobody at this clinic has this login.")
    assert len(other_clinic_patient.get("/me").json()["memberships"]) == 1


@pytest.mark.parametrize("method", METHODS)
def test_patient_of_another_clinic_cannot_be_granted(console, staff, other_clinic_patient, method):
    path = f"access/{method}?patientId={other_clinic_patient.patient_id}"
    login = secrets.token_hex() if method == "account" else staff.login

    response = console.submit_form(path, {"name": "Rui", "login": login, "relationship": "ward"})

    assert response.status_code == 404


def test_link_code_adds_the_clinic_in_the_app(console, other_clinic_patient, child_id):
    page = console.submit_form(f"access/link-code?patientId={child_id}", GUARDIAN_FIELDS)
    [code] = list_printed_secrets(page)

    other_clinic_patient.post("/me/memberships", {"code": code})

    assert ("Lia Ribeiro", "child") in list_accessible_patients(other_clinic_patient)

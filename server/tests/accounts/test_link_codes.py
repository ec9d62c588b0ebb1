from datetime import timedelta

import pytest

from prontia.accounts.link_codes import issue_link_code
from prontia.accounts.schemas import MembershipInput
from prontia.errors import NotFoundError
from tests.support.responses import get_error


@pytest.fixture
def link_code(database, other_clinic):
    return database.run_operation(
        issue_link_code, other_clinic.actor, MembershipInput(role="staff")
    )


def redeem_code(member, code):
    return member.post("/me/memberships", {"code": code})


def test_code_adds_membership_however_it_is_typed(patient, link_code):
    response = redeem_code(patient, link_code.lower().replace("-", " "))

    added = response.json()["memberships"][1]
    assert (added["clinicName"], added["role"]) == ("Clínica Boreal", "staff")


def test_code_serves_one_user(patient, other_patient, link_code):
    redeem_code(patient, link_code)

    assert get_error(redeem_code(other_patient, link_code)) == (422, "invalid_account_code")


def test_repeat_by_same_user_adds_nothing(patient, link_code):
    redeem_code(patient, link_code)

    assert len(redeem_code(patient, link_code).json()["memberships"]) == 2


def test_code_expires_in_seven_days(patient, link_code, clock):
    clock.shift(timedelta(days=7))

    assert get_error(redeem_code(patient.log_in(), link_code)) == (422, "invalid_account_code")


def test_code_cannot_grant_patient_of_another_clinic(database, patient, other_clinic):
    membership_input = MembershipInput(role="patient", patient_id=patient.patient_id)

    with pytest.raises(NotFoundError):
        database.run_operation(issue_link_code, other_clinic.actor, membership_input)

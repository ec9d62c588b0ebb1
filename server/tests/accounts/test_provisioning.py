import pytest

from prontia.accounts.errors import BlockedAccountSharingError
from prontia.accounts.models import Membership, User
from tests.support.documents import issue_document, send_signature
from tests.support.patients import create_patient


def get_guardianship(database, member):
    [membership] = database.list_rows(Membership, id=member.membership_id)
    return membership.relationship, membership.ends_at_adulthood


@pytest.mark.parametrize(
    ("birth_date", "ends_at_adulthood"),
    [("2009-03-02", True), ("2009-03-01", False), (None, False)],
)
def test_second_patient_of_a_user_is_a_dependant(
    database, clinic, staff, patient, birth_date, ends_at_adulthood
):
    dependant = create_patient(staff, birthDate=birth_date)

    guardian = clinic.add_membership(patient, "patient", patient_id=dependant["id"])

    assert get_guardianship(database, guardian) == ("other", ends_at_adulthood)


def test_implicit_guardian_signs_on_behalf_of_a_minor(clinic, staff, patient):
    child = create_patient(staff, "Theo Ribeiro", birthDate="2020-05-07")
    guardian = clinic.add_membership(patient, "patient", patient_id=child["id"])

    [signature] = send_signature(guardian, issue_document(staff, guardian)).json()["signatures"]

    assert (signature["signerName"], signature["onBehalfOf"]) == ("Ana Ribeiro", "Theo Ribeiro")


def test_first_patient_of_an_employee_is_no_dependant(database, clinic, staff):
    member = clinic.add_membership(staff, "patient", patient_id=create_patient(staff)["id"])

    assert get_guardianship(database, member) == (None, False)


def test_replacement_of_a_deactivated_membership_is_no_dependant(database, clinic, staff, patient):
    database.update_row(Membership, patient.membership_id, active=False)

    member = clinic.add_membership(patient, "patient", patient_id=create_patient(staff)["id"])

    assert get_guardianship(database, member) == (None, False)


def test_blocked_account_cannot_join_another_clinic(database, patient, other_clinic):
    database.update_row(User, patient.user_id, is_blocked=True)

    with pytest.raises(BlockedAccountSharingError):
        other_clinic.add_membership(patient, "patient")


def test_blocked_account_can_get_a_membership_in_its_own_clinic(database, clinic, patient):
    database.update_row(User, patient.user_id, is_blocked=True)

    clinic.add_membership(patient, "staff")

    assert len(database.list_rows(Membership, user_id=patient.user_id)) == 2

from dataclasses import replace

from prontia.accounts.models import Membership, User
from tests.support.responses import get_error


def get_without_membership_header(member):
    headers = {name: value for name, value in member.headers.items() if name != "X-Membership-Id"}
    return member.client.get("/appointments", headers=headers)


def test_block_takes_effect_on_next_request(database, patient):
    database.update_row(User, patient.user_id, is_blocked=True)

    assert get_error(patient.get("/appointments")) == (403, "account_blocked")


def test_deactivation_takes_effect_on_next_request(database, patient):
    database.update_row(Membership, patient.membership_id, active=False)

    assert get_error(patient.get("/appointments")) == (403, "membership_inactive")


def test_clinic_without_membership_is_forbidden(patient, other_clinic):
    response = replace(patient, clinic_id=other_clinic.id).get("/appointments")

    assert get_error(response) == (403, "membership_inactive")


def test_membership_of_another_user_is_forbidden(patient, manager):
    response = replace(patient, membership_id=manager.membership_id).get("/appointments")

    assert get_error(response) == (403, "membership_inactive")


def test_single_membership_needs_no_membership_header(patient):
    assert get_without_membership_header(patient).status_code == 200


def test_several_memberships_need_membership_header(clinic, patient):
    clinic.add_membership(patient, "staff")

    assert get_without_membership_header(patient).json()["field"] == "X-Membership-Id"


def test_membership_header_selects_role(clinic, patient):
    employee = clinic.add_membership(patient, "staff")

    assert employee.get("/issuers").status_code == 200
    assert patient.get("/issuers").status_code == 403

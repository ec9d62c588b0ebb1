import secrets
from functools import partial

import pytest

from prontia.accounts.administration.memberships import set_membership_active
from prontia.accounts.models import Membership, User
from prontia.audit.models import AuditEvent
from tests.support.clock import NOW
from tests.support.console import (
    get_alert,
    get_field_errors,
    list_printed_secrets,
    list_row_titles,
    open_next_page,
)
from tests.support.responses import get_error

ACCOUNT_CHANGES = [
    ("", {"name": "Changed", "email": "changed@example.com"}),
    ("/password", {}),
    ("/enabled", {}),
]


def test_staff_letter_logs_in_with_the_chosen_role_and_professional(client, clinic, console):
    fields = {"name": "Rafael Lima", "login": secrets.token_hex(), "role": "staff"}
    letter = console.submit_form(
        "access/account", fields | {"professionalId": clinic.professional_id}
    )
    login, password = list_printed_secrets(letter)

    account = client.post("/auth/login", json={"login": login, "password": password}).json()

    [membership] = account["memberships"]
    assert (membership["role"], membership["professionalId"]) == ("staff", clinic.professional_id)
    assert account["user"]["mustChangePassword"] is True


def test_taken_login_is_rejected(console, other_clinic_patient):
    fields = {"name": "Rafael Lima", "login": other_clinic_patient.login.upper(), "role": "staff"}

    response = console.submit_form("access/account", fields)

    assert get_field_errors(response) == {"login": "This login is already in use."}


def test_reset_replaces_the_password_and_revokes_tokens(console, patient):
    letter = console.submit_form(f"accounts/{patient.user_id}/password")

    _login, password = list_printed_secrets(letter)
    assert patient.send_login(password=password).status_code == 200
    assert get_error(patient.get("/me")) == (401, "unauthenticated")


def test_blocked_user_is_rejected_on_the_next_request(console, patient):
    console.submit_form(f"accounts/{patient.user_id}/enabled")

    assert get_error(patient.get("/services")) == (403, "account_blocked")


def test_unblocked_user_can_log_in(database, console, patient):
    database.update_row(User, patient.user_id, is_blocked=True)

    console.submit_form(f"accounts/{patient.user_id}/enabled", {"enabled": "True"})

    assert patient.send_login().status_code == 200


def test_reactivated_membership_works_again(database, console, staff):
    database.update_row(Membership, staff.membership_id, active=False)

    console.submit_form(f"memberships/{staff.membership_id}/active", {"active": "True"})

    assert staff.get("/services").status_code == 200


def test_role_and_professional_can_change(console, clinic, staff):
    fields = {"role": "manager", "professionalId": clinic.professional_id}

    console.submit_form(f"memberships/{staff.membership_id}", fields)

    [membership] = staff.get("/me").json()["memberships"]
    assert (membership["role"], membership["professionalId"]) == ("manager", clinic.professional_id)


def test_staff_membership_cannot_become_a_patient_one(console, staff):
    response = console.submit_form(f"memberships/{staff.membership_id}", {"role": "patient"})

    assert get_field_errors(response) == {"role": "This value isn't valid."}


def test_professional_of_another_clinic_cannot_be_linked(console, other_clinic, staff):
    fields = {"role": "staff", "professionalId": other_clinic.professional_id}

    assert console.submit_form(f"memberships/{staff.membership_id}", fields).status_code == 404


@pytest.mark.parametrize(
    ("email", "expected"), [("ana@example.com", NOW), ("new@example.com", None), ("", None)]
)
def test_only_a_changed_email_loses_its_confirmation(database, console, patient, email, expected):
    database.update_row(User, patient.user_id, email="ana@example.com", email_confirmed_at=NOW)

    console.submit_form(f"accounts/{patient.user_id}", {"name": "Ana", "email": email})

    [user] = database.list_rows(User, id=patient.user_id)
    assert (user.display_name, user.email_confirmed_at) == ("Ana", expected)


@pytest.mark.parametrize(("suffix", "fields"), ACCOUNT_CHANGES)
def test_account_change_is_audited(database, console, manager, patient, suffix, fields):
    console.submit_form(f"accounts/{patient.user_id}{suffix}", fields)

    [event] = database.list_rows(AuditEvent, user_id=manager.user_id)
    assert str(event.entity_id) == patient.user_id


@pytest.mark.parametrize("is_active_elsewhere", [True, False])
@pytest.mark.parametrize(("suffix", "fields"), ACCOUNT_CHANGES)
def test_shared_account_cannot_be_changed(
    database, console, other_clinic, patient, suffix, fields, is_active_elsewhere
):
    other_member = other_clinic.add_membership(patient, "patient")
    database.update_row(Membership, other_member.membership_id, active=is_active_elsewhere)
    [original_user] = database.list_rows(User, id=patient.user_id)

    response = console.submit_form(f"accounts/{patient.user_id}{suffix}", fields)

    assert get_alert(response).startswith("This login also belongs to another clinic")
    [user] = database.list_rows(User, id=patient.user_id)
    assert user.model_dump() == original_user.model_dump()


def test_deactivating_a_shared_account_affects_only_this_clinic(console, other_clinic, patient):
    other_member = other_clinic.add_membership(patient, "patient")

    console.submit_form(f"memberships/{patient.membership_id}/active")

    assert get_error(patient.get("/services")) == (403, "membership_inactive")
    assert other_member.get("/services").status_code == 200


def test_shared_account_page_omits_other_memberships(console, other_clinic, patient):
    other_clinic.add_membership(patient, "manager")

    assert list_row_titles(console.open_page(f"accounts/{patient.user_id}")) == ["Patient"]


@pytest.mark.parametrize(
    "path",
    [
        "accounts/{user_id}/enabled",
        "memberships/{membership_id}",
        "memberships/{membership_id}/active",
    ],
)
def test_last_unblocked_manager_cannot_be_removed(database, clinic, console, manager, path):
    database.update_row(User, clinic.create_member("manager").user_id, is_blocked=True)

    response = console.submit_form(path.format(**vars(manager)), {"role": "staff"})

    assert get_alert(response).startswith("The clinic can't be left without a manager.")
    assert console.open_page("accounts").status_code == 200


def test_removal_waits_for_an_uncommitted_removal_of_the_other_manager(
    database, clinic, console, manager
):
    other_id = clinic.create_member("manager").membership_id
    send_removal = partial(console.submit_form, f"memberships/{manager.membership_id}/active")

    response = database.send_before_commit(
        send_removal, set_membership_active, clinic.actor, other_id, False
    )

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"query": "RIBÊIRO ana"}, ["Ana Ribeiro"]),
        ({"query": "%"}, []),
        ({"group": "staff"}, ["Helena Dias", "Paula Nunes"]),
        ({"group": "patients"}, ["Ana Ribeiro"]),
    ],
)
def test_accounts_can_be_filtered(console, staff, patient, params, expected):
    assert list_row_titles(console.open_page("accounts", **params)) == expected


def test_accounts_are_paged(console, staff, patient):
    first_page = console.open_page("accounts", limit=2)

    assert list_row_titles(open_next_page(console, first_page)) == ["Paula Nunes"]

import secrets
from datetime import timedelta

import pytest

from prontia.accounts.models import User
from tests.support.commands import run_command
from tests.support.responses import get_error

NEW_PASSWORD = secrets.token_urlsafe()
RESET_SUBJECT = "Redefina sua senha"


def request_reset(member, login=None):
    return member.client.post("/auth/password-reset/code", json={"login": login or member.login})


def send_reset(member, code):
    request = {"login": member.login, "code": code, "newPassword": NEW_PASSWORD}
    return member.client.post("/auth/password-reset", json=request)


@pytest.fixture
def reset_code(patient, mailbox):
    patient.post("/me/email/code", {"email": mailbox.address, "password": patient.password})
    patient.post("/me/email", {"code": mailbox.read_code("Confirme seu e-mail")})
    request_reset(patient)
    return mailbox.read_code(RESET_SUBJECT)


def test_code_resets_password(patient, reset_code):
    send_reset(patient, f"{reset_code[:4]} {reset_code[4:]}")

    assert patient.send_login(password=NEW_PASSWORD).status_code == 200


def test_reset_revokes_auth_sessions(patient, reset_code):
    send_reset(patient, reset_code)

    assert patient.get("/me").status_code == 401


def test_code_works_once(patient, reset_code):
    send_reset(patient, reset_code)

    assert get_error(send_reset(patient, reset_code)) == (422, "invalid_account_code")


def test_code_expires_in_thirty_minutes(patient, reset_code, clock):
    clock.shift(timedelta(minutes=30))

    assert get_error(send_reset(patient, reset_code)) == (422, "invalid_account_code")


def test_code_does_not_reset_another_login(other_patient, reset_code):
    assert get_error(send_reset(other_patient, reset_code)) == (422, "invalid_account_code")


def test_guesses_are_throttled(patient, reset_code):
    for _ in range(10):
        send_reset(patient, "incorrect")

    assert get_error(send_reset(patient, reset_code)) == (429, "throttled")


def test_administrator_reset_withdraws_confirmed_address(patient, reset_code):
    run_command("reset-password", "--login", patient.login)

    assert get_error(send_reset(patient, reset_code)) == (422, "invalid_account_code")


def test_unconfirmed_address_gets_no_code(database, patient, mailbox):
    database.update_row(User, patient.user_id, email=mailbox.address)

    request_reset(patient)

    assert mailbox.list_mail() == []


def test_unknown_login_is_not_revealed(patient, mailbox):
    assert request_reset(patient, f"unknown.{patient.login}").status_code == 204


def test_changing_address_requires_password(patient, mailbox):
    response = patient.post("/me/email/code", {"email": mailbox.address, "password": "incorrect"})

    assert get_error(response) == (422, "incorrect_password")


def test_malformed_address_has_its_own_error_code(patient):
    response = patient.post("/me/email/code", {"email": "ana@", "password": patient.password})

    assert get_error(response) == (422, "invalid_patient_email")


def test_reset_without_mail_refers_to_clinic(patient):
    assert request_reset(patient).json() == {
        "code": "mail_disabled",
        "detail": "Contact your clinic",
    }

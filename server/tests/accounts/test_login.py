from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import patch

import bcrypt
import pytest

from prontia.accounts.models import AuthSession, Membership, User
from tests.support.responses import get_error, send_concurrently

INVALID_CREDENTIALS = {"code": "invalid_credentials", "detail": "Invalid credentials"}
ACCOUNT_BLOCKED = {"code": "account_blocked", "detail": "Contact your clinic"}


def fail_logins(member, count):
    for _ in range(count):
        member.send_login(password="incorrect")


def test_login_lists_memberships(patient, other_clinic):
    other_clinic.add_membership(patient, "staff")

    memberships = patient.send_login().json()["memberships"]

    assert [(item["clinicName"], item["role"], item["patientName"]) for item in memberships] == [
        ("Clínica Aurora", "patient", "Ana Ribeiro"),
        ("Clínica Boreal", "staff", None),
    ]


def test_login_ignores_case_and_surrounding_spaces(patient):
    assert patient.send_login(login=f"  {patient.login.upper()} ").status_code == 200


@pytest.mark.parametrize(
    "overrides", [{"password": "incorrect"}, {"password": "é" * 40}, {"login": "unknown.login"}]
)
def test_incorrect_credentials_get_same_response(patient, overrides):
    response = patient.send_login(**overrides)

    assert (response.status_code, response.json()) == (401, INVALID_CREDENTIALS)


def test_incorrect_password_creates_no_auth_session(database, patient):
    patient.send_login(password="incorrect")

    assert len(database.list_rows(AuthSession, user_id=patient.user_id)) == 1


def test_unknown_login_costs_one_hash(patient):
    with patch("bcrypt.hashpw", wraps=bcrypt.hashpw) as hashpw:
        patient.send_login(login=f"unknown.{patient.login}")

    assert hashpw.call_count == 1


def test_blocked_account_is_rejected(database, patient):
    database.update_row(User, patient.user_id, is_blocked=True)

    response = patient.send_login()

    assert (response.status_code, response.json()) == (403, ACCOUNT_BLOCKED)


def test_block_is_not_revealed_without_correct_password(database, patient):
    database.update_row(User, patient.user_id, is_blocked=True)

    assert patient.send_login(password="incorrect").json() == INVALID_CREDENTIALS


def test_account_without_active_membership_is_rejected(database, patient):
    database.update_row(Membership, patient.membership_id, active=False)

    assert patient.send_login().json() == ACCOUNT_BLOCKED


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_login_is_throttled_after_ten_failures(patient, failure_count, expected_status):
    fail_logins(patient, failure_count)

    assert patient.send_login().status_code == expected_status


def test_throttle_ends_after_fifteen_minutes(patient, clock):
    fail_logins(patient, 10)

    clock.shift(timedelta(minutes=15))

    assert patient.send_login().status_code == 200


def test_concurrent_failures_cannot_exceed_limit(patient):
    responses = send_concurrently([partial(patient.send_login, password="incorrect")] * 25)

    assert Counter(map(get_error, responses)) == {
        (401, "invalid_credentials"): 10,
        (429, "throttled"): 15,
    }


def test_first_login_saves_device_locale(patient):
    assert patient.send_login(deviceLocale="es").json()["user"]["locale"] == "es"


def test_saved_locale_overrides_device_locale(patient):
    patient.patch("/me", {"locale": "en"})

    assert patient.send_login(deviceLocale="es").json()["user"]["locale"] == "en"


def test_locale_chosen_at_login_replaces_saved_locale(patient):
    patient.patch("/me", {"locale": "en"})

    assert patient.send_login(locale="es").json()["user"]["locale"] == "es"


def test_login_reports_saved_biometric_preference(patient):
    patient.patch("/me", {"biometricEnabled": True})

    assert patient.send_login().json()["user"]["biometricEnabled"] is True

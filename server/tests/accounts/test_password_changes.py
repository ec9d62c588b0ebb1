import secrets
from dataclasses import replace
from datetime import timedelta

import pytest

from tests.support.commands import run_command
from tests.support.responses import get_error

NEW_PASSWORD = secrets.token_urlsafe()


@pytest.fixture
def patient_with_temporary_password(patient):
    result = run_command("reset-password", "--login", patient.login)
    return replace(patient, password=result["temporaryPassword"]).log_in()


def send_password_change(member, **overrides):
    request = {"currentPassword": member.password, "newPassword": NEW_PASSWORD}
    return member.post("/auth/password", request | overrides)


def test_new_password_replaces_previous_one(patient):
    send_password_change(patient)

    assert patient.send_login().status_code == 401
    assert patient.send_login(password=NEW_PASSWORD).status_code == 200


def test_change_revokes_only_other_auth_sessions(patient):
    other_device = replace(patient).log_in()

    send_password_change(patient)

    assert other_device.get("/appointments").status_code == 401
    assert patient.get("/appointments").status_code == 200


@pytest.mark.parametrize("current_password", ["incorrect", None])
def test_change_requires_current_password(patient, current_password):
    response = send_password_change(patient, currentPassword=current_password)

    assert get_error(response) == (422, "incorrect_password")


@pytest.mark.parametrize("new_password", ["a" * 7, "é" * 37])
def test_password_outside_length_limits_is_rejected(patient, new_password):
    response = send_password_change(patient, newPassword=new_password)

    assert get_error(response) == (422, "invalid_password")


@pytest.mark.parametrize("new_password", ["a" * 8, "é" * 36])
def test_password_at_length_limits_is_accepted(patient, new_password):
    send_password_change(patient, newPassword=new_password)

    assert patient.send_login(password=new_password).status_code == 200


@pytest.mark.parametrize("path", ["/appointments", "/me"])
def test_temporary_password_allows_no_other_route(patient_with_temporary_password, path):
    response = patient_with_temporary_password.get(path)

    assert get_error(response) == (403, "password_change_required")


def test_replacing_temporary_password_grants_access(patient_with_temporary_password):
    send_password_change(patient_with_temporary_password, currentPassword=None)

    assert patient_with_temporary_password.get("/appointments").status_code == 200


def test_temporary_password_cannot_become_permanent(patient_with_temporary_password):
    member = patient_with_temporary_password

    response = send_password_change(member, newPassword=member.password)

    assert get_error(response) == (422, "password_unchanged")


def test_temporary_password_expires_in_seven_days(patient_with_temporary_password, clock):
    clock.shift(timedelta(days=7))

    response = patient_with_temporary_password.send_login()

    assert get_error(response) == (401, "temporary_password_expired")

from dataclasses import replace
from datetime import timedelta

import pytest

from prontia.accounts.models import User
from prontia.accounts.tokens import TokenKind, decode_token
from tests.support.responses import get_error


def send_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def rotate_token(client, refresh_token):
    return send_refresh(client, refresh_token).json()["refreshToken"]


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
def test_access_token_lasts_fifteen_minutes(patient, clock, minutes, expected_status):
    clock.shift(timedelta(minutes=minutes))

    assert patient.get("/appointments").status_code == expected_status


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (30, 401)])
def test_refresh_token_lasts_thirty_days(client, patient, clock, days, expected_status):
    clock.shift(timedelta(days=days))

    assert send_refresh(client, patient.refresh_token).status_code == expected_status


def test_access_token_cannot_refresh(client, patient):
    assert send_refresh(client, patient.access_token).status_code == 401


def test_refresh_token_cannot_authorize(patient):
    member = replace(patient, access_token=patient.refresh_token)

    assert member.get("/appointments").status_code == 401


def test_repeated_refresh_returns_same_generation(client, patient):
    rotate_token(client, patient.refresh_token)

    refresh_token = rotate_token(client, patient.refresh_token)

    assert decode_token(TokenKind.REFRESH, refresh_token).generation == 1


def test_older_generation_revokes_auth_session(client, patient):
    latest_token = rotate_token(client, rotate_token(client, patient.refresh_token))

    send_refresh(client, patient.refresh_token)

    assert send_refresh(client, latest_token).status_code == 401


def test_logout_takes_effect_on_next_request(client, patient):
    client.post("/auth/logout", json={"refreshToken": patient.refresh_token})

    assert patient.get("/appointments").status_code == 401


def test_blocked_account_cannot_refresh(client, database, patient):
    database.update_row(User, patient.user_id, is_blocked=True)

    assert get_error(send_refresh(client, patient.refresh_token)) == (403, "account_blocked")

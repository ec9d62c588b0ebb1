from datetime import timedelta

import pytest

from prontia.accounts.models import LinkCode
from prontia.audit.models import AuditEvent
from tests.support.console import get_alert, get_text, list_printed_secrets, open_console
from tests.support.responses import get_error

HEADING = "Unused link codes"


@pytest.fixture
def code(console, patient):
    page = console.submit_form(f"access/link-code?patientId={patient.patient_id}")
    return list_printed_secrets(page)[0]


@pytest.fixture
def revoke_path(database, clinic, code):
    [link_code] = database.list_rows(LinkCode, clinic_id=clinic.id)
    return f"access/link-code/{link_code.id}/revoke"


def test_pending_code_is_listed_with_its_patient(console, code):
    assert "Patient Ana Ribeiro · Issued" in get_text(console.open_page("accounts"))


def test_redeemed_code_is_not_listed(console, other_clinic_patient, code):
    other_clinic_patient.post("/me/memberships", {"code": code})

    assert HEADING not in get_text(console.open_page("accounts"))


@pytest.mark.parametrize(("day_count", "is_listed"), [(6, True), (7, False)])
def test_code_is_listed_until_it_expires(manager, clock, code, day_count, is_listed):
    clock.shift(timedelta(days=day_count))

    assert (HEADING in get_text(open_console(manager).open_page("accounts"))) is is_listed


def test_code_of_another_clinic_is_not_listed(other_clinic_manager, code):
    assert HEADING not in get_text(open_console(other_clinic_manager).open_page("accounts"))


def test_revoked_code_is_rejected(console, other_clinic_patient, code, revoke_path):
    console.submit_form(revoke_path)

    response = other_clinic_patient.post("/me/memberships", {"code": code})

    assert get_error(response) == (422, "invalid_account_code")


def test_revocation_is_audited(database, console, patient, revoke_path):
    console.submit_form(revoke_path)

    [event] = database.list_rows(AuditEvent, patient_id=patient.patient_id, action="cancelled")
    assert event.entity == "link_code"


def test_redeemed_code_cannot_be_revoked(console, other_clinic_patient, code, revoke_path):
    other_clinic_patient.post("/me/memberships", {"code": code})

    response = console.submit_form(revoke_path)

    assert get_alert(response).startswith("This code has already been used.")

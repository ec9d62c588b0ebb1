"""The jobs that delete expired rows."""

from datetime import timedelta

import pytest
from sqlmodel import delete

from prontia.accounts.authentication import delete_expired_auth_sessions
from prontia.accounts.link_codes import delete_expired_link_codes, issue_link_code
from prontia.accounts.mailed_codes import delete_expired_mailed_codes
from prontia.accounts.models import AuthSession, FailedAttempt, LinkCode, MailedCode
from prontia.accounts.schemas import MembershipInput
from prontia.accounts.throttle import delete_expired_attempts
from prontia.notifications.models import Notification
from prontia.notifications.retention import delete_expired_notifications
from prontia.patient_import.models import ImportUpload
from prontia.patient_import.uploads import delete_expired_uploads


def create_row_in_each_table(clinic, mailbox):
    patient, staff = clinic.create_member("patient"), clinic.create_member("staff")
    patient.post("/me/email/code", {"email": mailbox.address, "password": patient.password})
    staff.post("/anamnesis", {"patientId": patient.patient_id})
    clinic.database.run_operation(issue_link_code, clinic.actor, MembershipInput(role="staff"))
    clinic.database.insert_row(ImportUpload(clinic_id=clinic.id, file_name="a.csv", content=b""))


@pytest.mark.parametrize(("remaining_seconds", "is_kept"), [(1, True), (0, False)])
@pytest.mark.parametrize(
    ("job", "table", "lifetime"),
    [
        (delete_expired_attempts, FailedAttempt, timedelta(minutes=15)),
        (delete_expired_auth_sessions, AuthSession, timedelta(days=30)),
        (delete_expired_link_codes, LinkCode, timedelta(days=7)),
        (delete_expired_mailed_codes, MailedCode, timedelta(minutes=30)),
        (delete_expired_notifications, Notification, timedelta(days=30)),
        (delete_expired_uploads, ImportUpload, timedelta(hours=1)),
    ],
)
def test_row_is_deleted_when_its_lifetime_ends(
    database, clinic, mailbox, clock, job, table, lifetime, remaining_seconds, is_kept
):
    database.execute_statement(delete(table))
    create_row_in_each_table(clinic, mailbox)
    clock.shift(lifetime - timedelta(seconds=remaining_seconds))

    database.run_operation(job)

    assert bool(database.list_rows(table)) is is_kept

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from prontia.audit.models import AuditEvent
from tests.support.appointments import book_appointment
from tests.support.clock import NOW


def test_event_records_author_action_and_time(database, clinic, patient):
    appointment = book_appointment(patient, clinic)

    [event] = database.list_rows(AuditEvent, entity_id=appointment["id"])
    assert (event.user_name, event.action, event.created_at) == ("Ana Ribeiro", "created", NOW)


@pytest.mark.parametrize(
    "sql",
    ["UPDATE audit_event SET user_name = ''", "DELETE FROM audit_event", "TRUNCATE audit_event"],
)
def test_log_is_append_only(database, sql):
    with pytest.raises(IntegrityError, match="immutable row"):
        database.execute_statement(text(sql))

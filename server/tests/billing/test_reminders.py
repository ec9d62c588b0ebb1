from datetime import datetime
from functools import partial

import pytest

from prontia.billing.reminders import notify_due_titles
from prontia.notifications.models import Notification
from tests.support.billing import create_title, pay_title
from tests.support.responses import send_concurrently


def list_reminders(database, member):
    return database.list_rows(Notification, membership_id=member.membership_id, kind="title_due")


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [
        ("2027-03-06T23:59:00-03:00", 0),
        ("2027-03-07T00:00:00-03:00", 1),
        ("2027-03-10T23:59:00-03:00", 1),
        ("2027-03-11T00:00:00-03:00", 0),
    ],
)
@pytest.mark.usefixtures("title")
def test_reminder_is_sent_within_three_days_before_the_due_date(
    database, clock, patient, now, expected_count
):
    clock.move_to(datetime.fromisoformat(now))

    database.run_operation(notify_due_titles)

    assert len(list_reminders(database, patient)) == expected_count


def test_reminder_names_the_balance_and_due_date(database, staff, patient):
    pay_title(staff, create_title(staff, patient.patient_id, dueDate="2027-03-02"), amount="200.00")

    database.run_operation(notify_due_titles)

    [reminder] = list_reminders(database, patient)
    assert reminder.details == {"amount": "50.50", "dueDate": "2027-03-02"}


def test_paid_title_gets_no_reminder(database, staff, patient):
    pay_title(staff, create_title(staff, patient.patient_id, dueDate="2027-03-02"))

    database.run_operation(notify_due_titles)

    assert list_reminders(database, patient) == []


def test_concurrent_and_repeated_runs_send_one_reminder(database, staff, patient):
    create_title(staff, patient.patient_id, dueDate="2027-03-02")

    send_concurrently([partial(database.run_operation, notify_due_titles)] * 4)
    database.run_operation(notify_due_titles)

    assert len(list_reminders(database, patient)) == 1

from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from prontia.accounts.models import Membership
from prontia.notifications.models import Notification
from tests.support.clock import NOW
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def create_notification(database):
    def insert_notification(member, age=timedelta()):
        notification = Notification(
            clinic_id=UUID(member.clinic_id),
            membership_id=UUID(member.membership_id),
            kind="signature_requested",
            entity_id=uuid4(),
            details={},
            created_at=NOW - age,
        )
        return str(database.insert_row(notification).id)

    return insert_notification


def list_values(member, field):
    return get_item_values(member.get("/notifications"), field)


def get_unread_count(member):
    return member.get("/notifications/summary").json()["unreadCount"]


def test_inbox_merges_memberships_newest_first(patient, other_clinic, create_notification):
    second_membership = other_clinic.add_membership(patient, "patient")
    oldest_id = create_notification(patient, timedelta(hours=2))
    newest_id = create_notification(patient)
    middle_id = create_notification(second_membership, timedelta(hours=1))

    assert list_values(patient, "id") == [newest_id, middle_id, oldest_id]
    assert get_unread_count(patient) == 3


def test_cursor_continues_inbox(patient, create_notification):
    older_id = create_notification(patient, timedelta(hours=1))
    create_notification(patient)
    cursor = patient.get("/notifications", params={"limit": 1}).json()["nextCursor"]

    response = patient.get("/notifications", params={"cursor": cursor})

    assert get_item_values(response, "id") == [older_id]


def test_ended_membership_leaves_inbox(database, patient, other_clinic, create_notification):
    second_membership = other_clinic.add_membership(patient, "patient")
    create_notification(second_membership)

    database.update_row(Membership, second_membership.membership_id, active=False)

    assert list_values(patient, "id") == []
    assert get_unread_count(patient) == 0


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 0)])
def test_inbox_covers_thirty_days(patient, create_notification, age_days, expected_count):
    create_notification(patient, timedelta(days=age_days))

    assert len(list_values(patient, "id")) == expected_count
    assert get_unread_count(patient) == expected_count


def test_marking_one_notification_leaves_others_unread(patient, create_notification):
    notification_id = create_notification(patient)
    create_notification(patient, timedelta(hours=1))

    patient.post(f"/notifications/{notification_id}/read")

    assert list_values(patient, "readAt") == ["2027-03-01T12:00:00Z", None]
    assert get_unread_count(patient) == 1


@pytest.mark.parametrize("path", ["/notifications/{id}/read", "/notifications/read"])
def test_repeated_marking_keeps_first_read_time(patient, clock, create_notification, path):
    request_path = path.format(id=create_notification(patient))
    patient.post(request_path)
    clock.shift(timedelta(minutes=1))

    assert patient.post(request_path).status_code == 204
    assert list_values(patient, "readAt") == ["2027-03-01T12:00:00Z"]


def test_marking_inbox_covers_every_membership(patient, other_clinic, create_notification):
    create_notification(patient)
    create_notification(other_clinic.add_membership(patient, "patient"))

    patient.post("/notifications/read")

    assert get_unread_count(patient) == 0


def test_unrelated_member_sees_no_notification(patient, unrelated_member, create_notification):
    create_notification(patient)

    assert list_values(unrelated_member, "id") == []
    assert get_unread_count(unrelated_member) == 0


def test_unrelated_member_marks_nothing_read(patient, unrelated_member, create_notification):
    notification_id = create_notification(patient)

    response = unrelated_member.post(f"/notifications/{notification_id}/read")
    unrelated_member.post("/notifications/read")

    assert get_error(response) == (404, "not_found")
    assert get_unread_count(patient) == 1

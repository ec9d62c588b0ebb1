from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.support.responses import get_error, get_item_values, send_concurrently
from tests.support.timeclock import add_entry, add_shift, send_clock_entry, send_void


@pytest.mark.parametrize(
    ("distance_m", "accuracy_m", "expected_result"),
    [
        (149.9, 100, (True, None)),
        (150.1, 12, (False, "outside_radius")),
        (50, 100.1, (False, "low_accuracy")),
    ],
)
def test_entry_needs_radius_and_accuracy(staff, distance_m, accuracy_m, expected_result):
    entry = send_clock_entry(staff, distance_m=distance_m, accuracyM=accuracy_m).json()

    assert (entry["accepted"], entry["rejectionReason"]) == expected_result


def test_rejected_entry_is_stored_with_its_distance(staff):
    response = send_clock_entry(staff, distance_m=400)

    [entry] = staff.get("/clock").json()["items"]
    assert response.status_code == 201
    assert (entry["accepted"], round(entry["distanceM"])) == (False, 400)


def test_first_entry_must_be_a_clock_in(staff):
    assert send_clock_entry(staff, "out").json()["rejectionReason"] == "wrong_kind"


@pytest.mark.parametrize(
    ("elapsed_seconds", "kind", "expected_reason"),
    [
        (59, "in", "duplicate"),
        (59, "out", "duplicate"),
        (60, "in", "wrong_kind"),
        (60, "out", None),
    ],
)
def test_entries_alternate_at_least_a_minute_apart(
    staff, clock, elapsed_seconds, kind, expected_reason
):
    send_clock_entry(staff, "in")
    clock.shift(timedelta(seconds=elapsed_seconds))

    assert send_clock_entry(staff, kind).json()["rejectionReason"] == expected_reason


def test_rejected_entry_does_not_delay_the_next(staff):
    send_clock_entry(staff, distance_m=400)

    assert send_clock_entry(staff).json()["accepted"] is True


def test_voided_entry_does_not_count_for_alternation(staff, manager):
    send_void(manager, send_clock_entry(staff, "in").json())

    assert send_clock_entry(staff, "in").json()["accepted"] is True


def test_one_of_concurrent_entries_is_accepted(staff):
    responses = send_concurrently([partial(send_clock_entry, staff)] * 3)

    assert sorted(response.json()["accepted"] for response in responses) == [False, False, True]


def test_repeated_id_stores_one_entry(staff):
    entry_id = str(uuid4())
    send_clock_entry(staff, id=entry_id)

    assert send_clock_entry(staff, id=entry_id).json()["accepted"] is True
    assert get_item_values(staff.get("/clock"), "id") == [entry_id]


def test_each_clinic_has_its_own_alternation(staff, other_clinic):
    send_clock_entry(staff, "in")

    response = send_clock_entry(other_clinic.add_membership(staff, "staff"), "in")

    assert response.json()["accepted"] is True


@pytest.mark.parametrize(
    ("field", "value"), [("lat", 91), ("lng", -181), ("accuracyM", -1), ("kind", "break")]
)
def test_invalid_field_is_named(staff, field, value):
    response = send_clock_entry(staff, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_patient_cannot_clock_in(patient):
    assert get_error(send_clock_entry(patient)) == (403, "forbidden")


def test_list_has_only_own_entries_of_clinic_date(staff, manager):
    _clock_in, clock_out = add_shift(manager, staff, "02-28T21:30", "03-01T00:30")
    send_clock_entry(manager)

    assert get_item_values(staff.get("/clock"), "id") == [clock_out["id"]]


def test_status_counts_todays_completed_shifts(staff, manager):
    add_shift(manager, staff, "03-01T06:00", "03-01T08:15")
    send_clock_entry(staff, "in")

    status = staff.get("/clock/status").json()

    assert (status["completedMinutes"], status["lastCountedAt"]) == (135, "2027-03-01T12:00:00Z")


@pytest.mark.parametrize(("start", "is_overdue"), [("02-28T20:00", False), ("02-26T08:00", True)])
def test_clock_in_of_earlier_date_needs_a_clock_out(staff, manager, start, is_overdue):
    add_entry(manager, staff, "in", start)

    status = staff.get("/clock/status").json()

    assert (status["nextKind"], status["isClockOutOverdue"]) == ("out", is_overdue)

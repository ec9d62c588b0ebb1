import pytest

from prontia.accounts.models import Membership
from tests.support.responses import get_error, get_item_values
from tests.support.timeclock import add_entry, add_shift, get_timesheet, send_clock_entry


def list_day_totals(timesheet):
    return [(day["date"], day["workedMinutes"]) for day in timesheet["days"]]


def list_flags(timesheet):
    return [shift["flag"] for day in timesheet["days"] for shift in day["shifts"]]


def test_day_adds_its_shifts_ignoring_seconds(staff, manager):
    add_shift(manager, staff, "02-10T08:00:50", "02-10T12:00:10")
    add_shift(manager, staff, "02-10T13:00", "02-10T17:30")

    assert list_day_totals(get_timesheet(staff)) == [("2027-02-10", 510)]


@pytest.mark.parametrize(
    ("month", "expected_totals"), [("2027-02", [("2027-02-28", 480)]), ("2027-03", [])]
)
def test_shift_across_midnight_belongs_to_its_start(staff, manager, month, expected_totals):
    add_shift(manager, staff, "02-28T22:00", "03-01T06:00")

    assert list_day_totals(get_timesheet(staff, month)) == expected_totals


@pytest.mark.parametrize(
    ("end", "expected_minutes", "expected_flag"),
    [("02-10T21:00:00", 780, None), ("02-10T21:00:01", 0, "too_long")],
)
def test_shift_over_13_hours_counts_nothing(staff, manager, end, expected_minutes, expected_flag):
    add_shift(manager, staff, "02-10T08:00", end)

    timesheet = get_timesheet(staff)

    assert (timesheet["workedMinutes"], list_flags(timesheet)) == (
        expected_minutes,
        [expected_flag],
    )


@pytest.mark.parametrize(
    ("kind", "expected_flags"), [("in", ["missing_out", None]), ("out", [None, "missing_in"])]
)
def test_unpaired_entry_is_flagged(staff, manager, kind, expected_flags):
    add_shift(manager, staff, "03-01T06:00", "03-01T08:00")
    add_entry(manager, staff, kind, "03-01T07:00")

    assert list_flags(get_timesheet(staff, "2027-03")) == expected_flags


def test_shift_in_progress_is_not_flagged(staff):
    send_clock_entry(staff)

    assert list_flags(get_timesheet(staff, "2027-03")) == [None]


def test_team_list_counts_rejected_entries(staff, manager, patient):
    send_clock_entry(staff, distance_m=400)

    response = manager.get("/timesheets?month=2027-03")

    assert get_item_values(response, "userName") == ["Helena Dias", "Paula Nunes"]
    assert get_item_values(response, "rejectedEntryCount") == [0, 1]


def test_team_list_completes_each_users_last_shift(staff, manager):
    add_shift(manager, manager, "02-28T23:00", "03-01T01:00")
    add_shift(manager, staff, "02-26T08:00", "03-01T08:00")

    response = manager.get("/timesheets?month=2027-02")

    assert get_item_values(response, "workedMinutes") == [120, 0]
    assert get_item_values(response, "flaggedShiftCount") == [0, 1]


def test_team_list_omits_days(manager):
    [summary] = manager.get("/timesheets?month=2027-02").json()["items"]

    assert "days" not in summary


@pytest.mark.parametrize(
    ("month", "expected_names"),
    [("2027-02", ["Helena Dias", "Paula Nunes"]), ("2027-03", ["Helena Dias"])],
)
def test_former_employee_is_listed_only_with_entries(
    database, staff, manager, month, expected_names
):
    add_shift(manager, staff, "02-10T08:00", "02-10T12:00")
    database.update_row(Membership, staff.membership_id, active=False)

    assert get_item_values(manager.get(f"/timesheets?month={month}"), "userName") == expected_names


@pytest.mark.parametrize("path", ["/timesheets", "/timesheets/{user_id}"])
def test_staff_cannot_read_colleagues_timesheets(staff, manager, path):
    response = staff.get(path.format(user_id=manager.user_id), params={"month": "2027-02"})

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("month", ["2027-13", "0000-01", "2027-02-01"])
def test_invalid_month_is_rejected(manager, month):
    assert get_error(manager.get(f"/timesheets?month={month}")) == (422, "invalid_input")


def test_unrelated_member_reads_nothing(staff, unrelated_member):
    response = unrelated_member.get(f"/timesheets/{staff.user_id}?month=2027-02")

    assert response.status_code in (403, 404)

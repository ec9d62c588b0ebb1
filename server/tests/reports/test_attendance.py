"""Each of the two professionals works 9 hours every day: 252 hours in February."""

from functools import partial

import pytest

from prontia.clinics.models import Professional
from tests.support.appointments import create_block
from tests.support.reports import get_report, insert_appointment, parse_clinic_time


@pytest.fixture
def add_appointment(clinic, patient):
    return partial(insert_appointment, clinic, patient.patient_id)


def test_occupancy_is_active_appointment_time_over_working_time(manager, add_appointment):
    add_appointment("2027-02-01T08:00", hours=4)
    add_appointment("2027-02-02T13:00", "scheduled", hours=5)
    add_appointment("2027-02-03T08:00", "cancelled")
    add_appointment("2027-02-04T08:00", "no_show")

    assert get_report(manager)["current"]["occupancyRate"] == (4 + 5) / (2 * 252)


def test_blocks_remove_the_working_time_that_they_overlap(clinic, manager, add_appointment):
    add_appointment("2027-02-01T08:00", hours=4)
    create_block(manager, "2027-02-09T00:00:00-03:00", "2027-02-10T00:00:00-03:00")
    create_block(
        manager,
        "2027-02-09T13:00:00-03:00",
        "2027-02-10T10:00:00-03:00",
        professionalId=clinic.professional_id,
    )

    # February 9 for both professionals, and 08:00 to 10:00 on February 10 for one.
    assert get_report(manager)["current"]["occupancyRate"] == 4 / (2 * 252 - 2 * 9 - 2)


@pytest.mark.parametrize(("index", "expected"), [(0, 4 / (2 * 252)), (1, 4 / 252)])
def test_deactivated_professional_counts_only_with_appointments(
    clinic, manager, add_appointment, index, expected
):
    add_appointment("2027-02-01T08:00", hours=4)
    clinic.database.update_row(Professional, clinic.professional_ids[index], active=False)

    assert get_report(manager)["current"]["occupancyRate"] == expected


def test_no_show_rate_ignores_cancelled_and_scheduled_appointments(manager, add_appointment):
    add_appointment("2027-02-01T08:00", "no_show")
    add_appointment("2027-02-02T08:00", "finished")
    add_appointment("2027-02-03T08:00", "in_room")
    add_appointment("2027-02-04T08:00", "checked_in")
    add_appointment("2027-02-05T08:00", "cancelled")
    add_appointment("2027-02-06T08:00", "scheduled")

    assert get_report(manager)["current"]["noShowRate"] == 1 / 4


def test_month_ends_at_midnight_in_clinic_time(manager, add_appointment):
    add_appointment("2027-01-31T23:00", "no_show")
    add_appointment("2027-02-01T00:00", "finished")

    report = get_report(manager)

    assert (report["previous"]["noShowRate"], report["current"]["noShowRate"]) == (1, 0)


def test_average_wait_needs_both_check_in_and_room_times(manager, add_appointment):
    add_appointment(
        "2027-02-01T08:00",
        checked_in_at=parse_clinic_time("2027-02-01T07:55"),
        in_room_at=parse_clinic_time("2027-02-01T08:00"),
    )
    add_appointment(
        "2027-02-02T08:00",
        checked_in_at=parse_clinic_time("2027-02-02T08:00"),
        in_room_at=parse_clinic_time("2027-02-02T08:20"),
    )
    add_appointment("2027-02-03T08:00", checked_in_at=parse_clinic_time("2027-02-03T07:00"))

    assert get_report(manager)["current"]["averageWaitMinutes"] == (5 + 20) / 2


def test_professional_filter_limits_appointments_and_working_time(clinic, manager, add_appointment):
    add_appointment("2027-02-01T08:00", hours=4)
    add_appointment("2027-02-02T08:00", professional_id=clinic.professional_ids[1])
    add_appointment("2027-02-03T08:00", "no_show", professional_id=clinic.professional_ids[1])

    figures = get_report(manager, professionalId=clinic.professional_ids[1])["current"]

    assert (figures["occupancyRate"], figures["noShowRate"]) == (1 / 252, 1 / 2)

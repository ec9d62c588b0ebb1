from datetime import datetime
from uuid import uuid4

import pytest

from prontia.audit.models import AuditEvent
from tests.support.billing import create_title, get_title, pay_title, send_reversal, send_title
from tests.support.responses import get_error, get_item_values


@pytest.fixture
def mixed_titles(staff, patient, other_patient):
    def add_title(description, amount, due_date, member=patient):
        fields = {"description": description, "amount": amount, "dueDate": due_date}
        return create_title(staff, member.patient_id, **fields)

    staff.post(f"/titles/{add_title('cancelled', '1.00', '2027-01-01')['id']}/cancel")
    pay_title(staff, add_title("paid in February", "20.00", "2027-01-02"), paidAt="2027-02-28")
    pay_title(staff, add_title("paid in March", "30.00", "2027-01-01"), interestAmount="1.50")
    add_title("due in April", "400.00", "2027-04-01", other_patient)
    add_title("due today", "500.00", "2027-03-01")
    pay_title(staff, add_title("overdue", "6000.00", "2027-02-28"), amount="100.00")


def test_new_title_is_open_for_its_whole_amount(staff, patient):
    title = create_title(staff, patient.patient_id, amount="99.9")

    assert (title["status"], title["amount"], title["balance"]) == ("open", "99.90", "99.90")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("amount", "0"),
        ("amount", "-1.00"),
        ("amount", "1.005"),
        ("amount", "100000000.00"),
        ("amount", "NaN"),
        ("description", " "),
        ("dueDate", "2027-02-30"),
    ],
)
def test_invalid_title_is_rejected_with_the_field_name(staff, patient, field, value):
    response = send_title(staff, patient.patient_id, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_repeated_request_creates_one_title(staff, patient):
    title_id = str(uuid4())
    create_title(staff, patient.patient_id, id=title_id)

    create_title(staff, patient.patient_id, id=title_id)

    assert get_item_values(staff.get("/titles"), "id") == [title_id]


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-03-10T23:59:00-03:00", ("open", 0)),
        ("2027-03-11T00:00:00-03:00", ("overdue", 1)),
    ],
)
def test_title_is_overdue_after_its_due_date_in_clinic_time(clock, staff, title, now, expected):
    clock.move_to(datetime.fromisoformat(now))

    current_title = get_title(staff.log_in(), title)

    assert (current_title["status"], current_title["overdueDayCount"]) == expected


@pytest.mark.usefixtures("mixed_titles")
@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("open", ["due today", "due in April"]),
        ("overdue", ["overdue"]),
        ("paid", ["paid in March", "paid in February"]),
        ("cancelled", ["cancelled"]),
    ],
)
def test_list_filters_by_status(staff, status, expected):
    response = staff.get("/titles", params={"status": status})

    assert get_item_values(response, "description") == expected


@pytest.mark.usefixtures("mixed_titles")
def test_list_filters_by_patient(staff, other_patient):
    response = staff.get("/titles", params={"patientId": other_patient.patient_id})

    assert get_item_values(response, "description") == ["due in April"]


@pytest.mark.usefixtures("mixed_titles")
def test_pages_run_from_overdue_to_cancelled(staff):
    first_page = staff.get("/titles", params={"limit": 4})

    second_page = staff.get("/titles", params={"cursor": first_page.json()["nextCursor"]})

    assert get_item_values(first_page, "status") == ["overdue", "open", "open", "paid"]
    assert get_item_values(second_page, "status") == ["paid", "cancelled"]


@pytest.mark.usefixtures("mixed_titles")
def test_totals_sum_balances_and_payments_of_the_month(staff):
    assert staff.get("/titles/totals").json() == {
        "outstandingAmount": "6800.00",
        "openAmount": "900.00",
        "overdueAmount": "5900.00",
        "overdueCount": 1,
        "monthReceivedAmount": "131.50",
    }


@pytest.mark.usefixtures("mixed_titles")
def test_totals_filter_by_patient(staff, other_patient):
    totals = staff.get("/titles/totals", params={"patientId": other_patient.patient_id}).json()

    assert (totals["outstandingAmount"], totals["monthReceivedAmount"]) == ("400.00", "0.00")


def test_repeated_cancellation_succeeds_and_is_audited_once(database, staff, title):
    staff.post(f"/titles/{title['id']}/cancel")

    response = staff.post(f"/titles/{title['id']}/cancel")

    events = database.list_rows(AuditEvent, entity_id=title["id"])
    assert response.json()["status"] == "cancelled"
    assert sorted(event.action for event in events) == ["cancelled", "created"]


def test_partly_paid_title_cannot_be_cancelled(staff, title):
    partly_paid_title = pay_title(staff, title, amount="0.01")

    response = staff.post(f"/titles/{title['id']}/cancel")

    assert partly_paid_title["canCancel"] is False
    assert get_error(response) == (409, "title_has_payments")


def test_title_can_be_cancelled_after_its_payment_is_reversed(manager, title, payment):
    send_reversal(manager, payment)

    assert manager.post(f"/titles/{title['id']}/cancel").json()["status"] == "cancelled"

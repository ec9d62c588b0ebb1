import pytest

from tests.support.billing import create_title, pay_title, send_reversal
from tests.support.reports import get_report, insert_plan


@pytest.fixture
def title(manager, patient):
    return create_title(manager, patient.patient_id, amount="1000.00", dueDate="2027-01-15")


def test_received_sums_payments_and_interest_by_payment_date(manager, title):
    pay_title(manager, title, amount="50.00", paidAt="2027-01-31")
    pay_title(manager, title, amount="100.00", paidAt="2027-02-01")
    pay_title(manager, title, amount="200.00", interestAmount="5.25", paidAt="2027-02-28")
    pay_title(manager, title, amount="400.00", paidAt="2027-03-01")

    report = get_report(manager)

    # 100.00 + 200.00 + 5.25
    assert report["current"]["receivedAmount"] == "305.25"
    assert report["previous"]["receivedAmount"] == "50.00"


def test_reversed_payment_counts_as_never_made(manager, title):
    send_reversal(manager, pay_title(manager, title, paidAt="2027-02-10")["payments"][0])

    report = get_report(manager)

    assert report["current"]["receivedAmount"] == "0.00"
    assert report["previous"]["overdue"]["totalAmount"] == "1000.00"


def test_chart_has_six_months_ending_with_the_selected_one(manager, title):
    pay_title(manager, title, amount="1.00", paidAt="2026-08-31")
    pay_title(manager, title, amount="20.00", paidAt="2026-09-01")
    pay_title(manager, title, amount="300.00", paidAt="2027-02-14")

    assert get_report(manager)["receivedByMonth"] == [
        {"startDate": "2026-09-01", "amount": "20.00"},
        {"startDate": "2026-10-01", "amount": "0.00"},
        {"startDate": "2026-11-01", "amount": "0.00"},
        {"startDate": "2026-12-01", "amount": "0.00"},
        {"startDate": "2027-01-01", "amount": "0.00"},
        {"startDate": "2027-02-01", "amount": "300.00"},
    ]


# The comments give the days from the due date to February 28.
@pytest.mark.parametrize(
    ("due_date", "expected"),
    [
        ("2027-02-28", ("0.00", "0.00", "0.00")),  # 0
        ("2027-02-27", ("250.50", "0.00", "0.00")),  # 1
        ("2027-01-29", ("250.50", "0.00", "0.00")),  # 30
        ("2027-01-28", ("0.00", "250.50", "0.00")),  # 31
        ("2026-12-30", ("0.00", "250.50", "0.00")),  # 60
        ("2026-12-29", ("0.00", "0.00", "250.50")),  # 61
    ],
)
def test_overdue_is_grouped_by_age_at_the_end_of_the_month(manager, patient, due_date, expected):
    create_title(manager, patient.patient_id, dueDate=due_date)

    overdue = get_report(manager)["current"]["overdue"]

    assert (overdue["upTo30Days"], overdue["upTo60Days"], overdue["over60Days"]) == expected


def test_overdue_ignores_payments_made_after_the_month(manager, title):
    pay_title(manager, title, amount="300.00", paidAt="2027-02-28")
    pay_title(manager, title, amount="700.00", interestAmount="9.00", paidAt="2027-03-01")

    report = get_report(manager)

    assert report["previous"]["overdue"]["totalAmount"] == "1000.00"
    # 1000.00 - 300.00
    assert report["current"]["overdue"]["totalAmount"] == "700.00"


def test_cancelled_title_is_not_overdue(manager, title):
    manager.post(f"/titles/{title['id']}/cancel")

    assert get_report(manager)["current"]["overdue"]["totalAmount"] == "0.00"


@pytest.mark.parametrize(("index", "expected"), [(0, ("300.00", "700.00")), (1, ("0.00", "0.00"))])
def test_money_belongs_to_the_professional_of_the_plan(clinic, manager, title, index, expected):
    plan = insert_plan(clinic, title["patientId"], status="approved", total=1000)
    terms = {"installmentCount": 1, "firstDueDate": "2027-02-01"}
    [plan_title] = manager.post(f"/plans/{plan.id}/titles", terms).json()["items"]
    pay_title(manager, plan_title, amount="300.00", paidAt="2027-02-10")
    pay_title(manager, title, amount="50.00", paidAt="2027-02-10")

    figures = get_report(manager, professionalId=clinic.professional_ids[index])["current"]

    assert (figures["receivedAmount"], figures["overdue"]["totalAmount"]) == expected

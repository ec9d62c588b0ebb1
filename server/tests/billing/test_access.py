import pytest

from tests.support.billing import SLIP_DIGITS, get_title, send_reversal, send_title
from tests.support.responses import get_error

STAFF_REQUESTS = [
    ("POST", "/cancel", None),
    ("POST", "/payments", {"amount": "1.00", "paymentMethod": "cash"}),
    ("PUT", "/slip", {"slipLine": SLIP_DIGITS}),
    ("GET", f"/slip/preview?slipLine={SLIP_DIGITS}", None),
]


def test_patient_reads_their_title_without_staff_actions(patient, title):
    result = get_title(patient, title)

    assert (result["canRecordPayment"], result["canRegisterSlip"], result["canCancel"]) == (
        (False, False, False)
    )


def test_unrelated_member_cannot_read_a_title(unrelated_member, title):
    assert get_error(unrelated_member.get(f"/titles/{title['id']}")) == (404, "not_found")


def test_patient_filter_reveals_nothing_to_an_unrelated_member(unrelated_member, title):
    params = {"patientId": title["patientId"]}

    titles = unrelated_member.get("/titles", params=params).json()
    totals = unrelated_member.get("/titles/totals", params=params).json()

    assert (titles["items"], totals["outstandingAmount"]) == ([], "0.00")


@pytest.mark.parametrize(("method", "suffix", "body"), STAFF_REQUESTS)
def test_patient_cannot_change_their_title(patient, title, method, suffix, body):
    response = patient.send_request(method, f"/titles/{title['id']}{suffix}", body)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(("method", "suffix", "body"), STAFF_REQUESTS)
def test_other_clinic_cannot_change_a_title(other_clinic_manager, title, method, suffix, body):
    response = other_clinic_manager.send_request(method, f"/titles/{title['id']}{suffix}", body)

    assert get_error(response) == (404, "not_found")


def test_patient_cannot_create_a_title(patient):
    assert get_error(send_title(patient, patient.patient_id)) == (403, "forbidden")


def test_other_clinic_cannot_bill_a_patient(other_clinic_manager, patient):
    assert get_error(send_title(other_clinic_manager, patient.patient_id)) == (404, "not_found")


def test_other_clinic_cannot_reverse_a_payment(other_clinic_manager, payment):
    assert get_error(send_reversal(other_clinic_manager, payment)) == (404, "not_found")

import pytest

from tests.support.billing import create_title, pay_title, send_reversal
from tests.support.documents import extract_page_texts
from tests.support.responses import get_error


def read_receipt(member, payment):
    [page_text] = extract_page_texts(member.get(payment["receiptPath"]).content)
    return page_text


@pytest.mark.parametrize(
    "expected",
    [
        "Em 1 de março de 2027, Clínica Aurora recebeu a quantia de R$ 212,30",
        "Paciente Ana Ribeiro",
        "Aurora Odontologia Ltda. · 12.ABC.345/01DE-35",
        "Valor R$ 200,00 (parte de R$ 250,50) Juros e multa R$ 12,30",
        "Forma de pagamento Pix Recebido por Paula Nunes",
    ],
)
def test_receipt_describes_the_payment(staff, patient, title, expected):
    [payment] = pay_title(staff, title, amount="200.00", interestAmount="12.30")["payments"]

    assert expected in read_receipt(patient, payment)


def test_receipt_prints_markup_as_text(staff, patient):
    title = create_title(staff, patient.patient_id, description="<b>Coroa</b> & {pino}")
    [payment] = pay_title(staff, title)["payments"]

    assert "<b>Coroa</b> & {pino}" in read_receipt(patient, payment)


def test_reversed_payment_has_no_receipt(manager, payment):
    title = send_reversal(manager, payment).json()

    assert title["payments"][0]["receiptPath"] is None
    assert get_error(manager.get(payment["receiptPath"])) == (409, "payment_reversed")


def test_unrelated_member_cannot_read_a_receipt(unrelated_member, payment):
    assert get_error(unrelated_member.get(payment["receiptPath"])) == (404, "not_found")

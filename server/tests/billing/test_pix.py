from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from prontia.billing.pix import build_pix_payload
from tests.support.billing import create_title, pay_title
from tests.support.properties import SEEDED_SETTINGS

payload_arguments = st.fixed_dictionaries(
    {
        "key": st.text("abc012@.+-", min_size=1, max_size=77),
        "merchant_name": st.text(min_size=1, max_size=200),
        "merchant_city": st.text(min_size=1, max_size=200),
        "amount": st.decimals("0.01", "99999999.99", places=2),
        "transaction_id": st.uuids().map(lambda uuid: uuid.hex),
    }
)


def parse_fields(text):
    fields = {}
    while text:
        end = 4 + int(text[2:4])
        fields[text[:2]], text = text[4:end], text[end:]
    return fields


def compute_crc(text):
    """CRC-16/CCITT-FALSE, bit by bit, as a check on the library call."""
    crc = 0xFFFF
    for byte in text.encode():
        crc ^= byte << 8
        for _ in range(8):
            crc = (crc << 1 ^ 0x1021 if crc & 0x8000 else crc << 1) & 0xFFFF
    return f"{crc:04X}"


def test_payload_is_for_the_balance(staff, title):
    payload = pay_title(staff, title, amount="200.00")["pixPayload"]

    assert payload[:-4] == (
        "00020126360014br.gov.bcb.pix011412ABC34501DE35520400005303986540550.505802BR"
        f"5918Aurora Odontologia6009Sao Paulo62290525{title['id'].replace('-', '')[:25]}6304"
    )


def test_paid_title_has_no_payload(staff, title):
    assert pay_title(staff, title)["pixPayload"] is None


def test_clinic_without_a_key_has_no_payload(other_clinic_manager, other_clinic_patient):
    title = create_title(other_clinic_manager, other_clinic_patient.patient_id)

    assert title["pixPayload"] is None


@SEEDED_SETTINGS
@given(payload_arguments)
def test_payload_ends_with_its_crc(arguments):
    payload = build_pix_payload(**arguments)

    assert parse_fields(payload)["63"] == compute_crc(payload[:-4])


@SEEDED_SETTINGS
@given(payload_arguments)
def test_payload_holds_the_exact_key_and_amount(arguments):
    fields = parse_fields(build_pix_payload(**arguments))

    assert parse_fields(fields["26"])["01"] == arguments["key"]
    assert Decimal(fields["54"]) == arguments["amount"]


@SEEDED_SETTINGS
@given(payload_arguments)
def test_name_and_city_are_ascii_within_their_limits(arguments):
    payload = build_pix_payload(**arguments)

    assert payload.isascii()
    assert 1 <= len(parse_fields(payload)["59"]) <= 25
    assert 1 <= len(parse_fields(payload)["60"]) <= 15

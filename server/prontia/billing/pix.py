"""Static Pix payloads: the text of a Pix QR code."""

from binascii import crc_hqx
from decimal import Decimal

from prontia.ascii_text import convert_to_ascii

MAX_NAME_LENGTH = 25
MAX_CITY_LENGTH = 15
MAX_TRANSACTION_ID_LENGTH = 25

_CRC_FIELD_PREFIX = "6304"
_CRC_INITIAL_VALUE = 0xFFFF


def build_pix_payload(
    *, key: str, merchant_name: str, merchant_city: str, amount: Decimal, transaction_id: str
) -> str:
    fields = {
        "00": "01",  # Format version
        "26": _encode_fields({"00": "br.gov.bcb.pix", "01": key}),
        "52": "0000",  # Merchant category: not informed
        "53": "986",  # ISO 4217 code of BRL
        "54": f"{amount:.2f}",
        "58": "BR",
        "59": _normalize_name(merchant_name, MAX_NAME_LENGTH),
        "60": _normalize_name(merchant_city, MAX_CITY_LENGTH),
        "62": _encode_fields({"05": transaction_id[:MAX_TRANSACTION_ID_LENGTH]}),
    }
    content = _encode_fields(fields) + _CRC_FIELD_PREFIX
    return f"{content}{crc_hqx(content.encode(), _CRC_INITIAL_VALUE):04X}"


def _encode_fields(fields: dict[str, str]) -> str:
    return "".join(f"{field_id}{len(value):02}{value}" for field_id, value in fields.items())


def _normalize_name(text: str, max_length: int) -> str:
    # The format allows no empty value.
    return " ".join(convert_to_ascii(text).split())[:max_length].rstrip() or "NA"

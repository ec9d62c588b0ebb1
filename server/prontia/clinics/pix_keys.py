"""Pix keys in the form that banks look them up by."""

from uuid import UUID

from pydantic import validate_email

from prontia.clinics.models import PixKeyType
from prontia.phones import normalize_phone
from prontia.tax_ids import normalize_cnpj, normalize_cpf


def normalize_pix_key(key_type: PixKeyType, key: str) -> str:
    match key_type:
        case PixKeyType.CPF:
            return normalize_cpf(key)
        case PixKeyType.CNPJ:
            return normalize_cnpj(key)
        case PixKeyType.EMAIL:
            _name, address = validate_email(key)
            return address.lower()
        case PixKeyType.PHONE:
            phone = normalize_phone(key)
            return phone if phone.startswith("+") else f"+55{phone}"
        case PixKeyType.RANDOM:
            return str(UUID(key))

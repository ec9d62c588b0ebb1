"""Template placeholders such as {{patient_name}}: one text substitution, with no evaluation."""

import re
from collections.abc import Mapping
from enum import StrEnum

from prontia.documents.errors import UnknownPlaceholderError
from prontia.documents.models import DocumentType

_PLACEHOLDER_PATTERN = re.compile(r"\{\{([^{}]{1,100})\}\}")


class Placeholder(StrEnum):
    PATIENT_NAME = "patient_name"
    PATIENT_CPF = "patient_cpf"
    ISSUER_NAME = "issuer_name"
    ISSUER_TAX_ID = "issuer_tax_id"
    CLINIC_NAME = "clinic_name"
    DATE = "date"
    PLAN_ITEMS = "plan_items"
    PLAN_TOTAL = "plan_total"


PLAN_PLACEHOLDERS = {Placeholder.PLAN_ITEMS, Placeholder.PLAN_TOTAL}
_CONTRACT_PLACEHOLDERS = {Placeholder.ISSUER_NAME, Placeholder.ISSUER_TAX_ID, *PLAN_PLACEHOLDERS}


def list_allowed_placeholders(document_type: DocumentType) -> list[Placeholder]:
    if document_type is DocumentType.CONTRACT:
        return list(Placeholder)
    return [name for name in Placeholder if name not in _CONTRACT_PLACEHOLDERS]


def list_used_placeholders(text: str) -> list[Placeholder]:
    names = {name.strip() for name in _PLACEHOLDER_PATTERN.findall(text)}
    return [placeholder for placeholder in Placeholder if placeholder in names]


def check_placeholders(body: str, document_type: DocumentType) -> None:
    allowed_placeholders = list_allowed_placeholders(document_type)
    for match in _PLACEHOLDER_PATTERN.finditer(body):
        if match[1].strip() not in allowed_placeholders:
            raise UnknownPlaceholderError("body", placeholder=match[0])


def fill_placeholders(text: str, values: Mapping[str, str | None]) -> str:
    """Substitute `values`. A placeholder without a value stays as it is written."""
    return _PLACEHOLDER_PATTERN.sub(lambda match: values.get(match[1].strip()) or match[0], text)

"""CPF and CNPJ: validation, the stored form and the display form."""

import operator
import re
from typing import Annotated

from pydantic import AfterValidator, Field

from prontia.errors import InvalidInputError

_ASCII_ZERO = ord("0")
_CPF_WEIGHTS = (11, 10, 9, 8, 7, 6, 5, 4, 3, 2)
_CNPJ_WEIGHTS = (6, 5, 4, 3, 2, 9, 8, 7, 6, 5, 4, 3, 2)
_CPF_PATTERN = re.compile(r"([0-9]{3})([0-9]{3})([0-9]{3})([0-9]{2})")
_CNPJ_PATTERN = re.compile(r"([0-9A-Z]{2})([0-9A-Z]{3})([0-9A-Z]{3})([0-9A-Z]{4})([0-9]{2})")


class InvalidCpfError(InvalidInputError):
    code = "invalid_cpf"
    message = "{field}: not a valid CPF"


class InvalidTaxIdError(InvalidInputError):
    code = "invalid_tax_id"
    message = "{field}: not a valid CPF or CNPJ"


def normalize_cpf(text: str) -> str:
    cpf = _remove_punctuation(text)
    if not _is_valid(cpf, _CPF_PATTERN, _CPF_WEIGHTS):
        raise InvalidCpfError
    return cpf


def normalize_cnpj(text: str) -> str:
    cnpj = _remove_punctuation(text)
    if not _is_valid(cnpj, _CNPJ_PATTERN, _CNPJ_WEIGHTS):
        raise InvalidTaxIdError
    return cnpj


def normalize_tax_id(text: str) -> str:
    """Accept a company's CNPJ or a self-employed professional's CPF."""
    tax_id = _remove_punctuation(text)
    return tax_id if _is_valid(tax_id, _CPF_PATTERN, _CPF_WEIGHTS) else normalize_cnpj(tax_id)


def format_tax_id(tax_id: str) -> str:
    if _CPF_PATTERN.fullmatch(tax_id):
        return _CPF_PATTERN.sub(r"\1.\2.\3-\4", tax_id)
    return _CNPJ_PATTERN.sub(r"\1.\2.\3/\4-\5", tax_id)


def format_party(name: str, tax_id: str | None) -> str:
    return f"{name} · {format_tax_id(tax_id)}" if tax_id else name


def _remove_punctuation(text: str) -> str:
    return re.sub(r"[\s./-]", "", text).upper()


def _is_valid(tax_id: str, pattern: re.Pattern[str], weights: tuple[int, ...]) -> bool:
    return (
        pattern.fullmatch(tax_id) is not None
        and len(set(tax_id)) > 1
        and tax_id[-2] == _compute_check_digit(tax_id[:-2], weights[1:])
        and tax_id[-1] == _compute_check_digit(tax_id[:-1], weights)
    )


def _compute_check_digit(characters: str, weights: tuple[int, ...]) -> str:
    values = [code - _ASCII_ZERO for code in characters.encode()]
    remainder = sum(map(operator.mul, values, weights)) % 11
    return "0" if remainder < 2 else str(11 - remainder)


Cpf = Annotated[str, Field(max_length=30), AfterValidator(normalize_cpf)]
TaxId = Annotated[str, Field(max_length=30), AfterValidator(normalize_tax_id)]

"""Phone numbers: Brazilian ones are stored as area code and number, others as E.164."""

import re
from typing import Annotated

from pydantic import AfterValidator, Field

from prontia.errors import InvalidInputError

_NATIONAL_NUMBER = r"[1-9][0-9]{9,10}"
# 55 is also an area code, so it is a country code only when a whole national number follows.
_BRAZILIAN_PATTERN = re.compile(rf"(?:\+55|0055|55)?0?({_NATIONAL_NUMBER})")
_FOREIGN_PATTERN = re.compile(r"\+(?!55)[1-9][0-9]{6,14}")


class InvalidPhoneError(InvalidInputError):
    code = "invalid_phone"
    message = "{field}: expected an area code and a number, or + and a country code"


def normalize_phone(text: str) -> str:
    phone = re.sub(r"[^\w+]", "", text)
    if match := _BRAZILIAN_PATTERN.fullmatch(phone):
        return match[1]
    if _FOREIGN_PATTERN.fullmatch(phone):
        return phone
    raise InvalidPhoneError


def format_phone(phone: str) -> str:
    return re.sub(r"^([0-9]{2})([0-9]{4,5})([0-9]{4})$", r"(\1) \2-\3", phone)


Phone = Annotated[str, Field(max_length=40), AfterValidator(normalize_phone)]

import re
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from prontia.pagination import PageQuery
from prontia.patients.errors import InvalidPatientEmailError
from prontia.phones import Phone
from prontia.schemas import ApiModel, CalendarDate, CreateRequest, SearchText, ShortText
from prontia.tax_ids import Cpf

MAX_EMAIL_LENGTH = 254

# email-validator's IDNA checks alone would take most of a large import's time.
_EMAIL_PATTERN = re.compile(r"[\w%+'&=-]+(\.[\w%+'&=-]+)*@[\w-]+(\.[\w-]+)+", re.ASCII)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_email(text: str) -> str:
    address = text.strip()
    if len(address) > MAX_EMAIL_LENGTH or not _EMAIL_PATTERN.fullmatch(address):
        raise InvalidPatientEmailError
    local_part, domain = address.split("@")
    return f"{local_part}@{domain.lower()}"


PatientName = Annotated[ShortText, AfterValidator(collapse_whitespace)]
PatientEmail = Annotated[str, AfterValidator(normalize_email)]


class PatientInput(ApiModel):
    name: PatientName
    birth_date: CalendarDate | None = None
    phone: Phone | None = None
    email: PatientEmail | None = None
    tax_id: Cpf | None = None


class PatientCreate(PatientInput, CreateRequest):
    pass


class PatientQuery(PageQuery):
    query: SearchText = Field(default="", description="Parts of a name, a phone or a CPF.")
    is_archived: bool = False


class PatientRead(ApiModel):
    id: UUID
    clinic_id: UUID
    name: str
    birth_date: date | None
    phone: str | None
    email: str | None
    tax_id: str | None
    archived_at: datetime | None
    alerts: list[str]
    has_pending_anamnesis: bool

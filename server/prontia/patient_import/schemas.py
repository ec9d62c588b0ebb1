from datetime import date
from typing import NamedTuple

from pydantic import Field

from prontia.schemas import ApiModel


class ImportedPatient(NamedTuple):
    name: str
    birth_date: date | None
    phone: str | None
    email: str | None
    tax_id: str | None


class RowError(ApiModel):
    row: int = Field(description="The row's number as a spreadsheet shows it.")
    field: str = Field(description="name, birthDate, phone, email or taxId.")
    value: str
    code: str
    detail: str


class ImportReport(ApiModel):
    created_count: int = Field(description="In a preview, the patients that would be created.")
    skipped_count: int = Field(description="Rows of a patient who is registered or listed above.")
    errors: list[RowError] = Field(description="A row with an error is not imported.")
    ignored_columns: list[str]

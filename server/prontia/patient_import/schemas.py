from dataclasses import dataclass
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


# Not a Pydantic model, which takes ten times the memory: a file can have an error in every cell.
@dataclass(frozen=True, slots=True)
class RowError:
    # The row's number as a spreadsheet shows it.
    row: int
    # name, birthDate, phone, email or taxId.
    field: str
    value: str
    code: str
    detail: str


class ImportReport(ApiModel):
    created_count: int = Field(description="In a preview, the patients that would be created.")
    skipped_count: int = Field(description="Rows of a patient who is registered or listed above.")
    errors: list[RowError] = Field(description="A row with an error is not imported.")
    ignored_columns: list[str]

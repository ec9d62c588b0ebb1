from dataclasses import dataclass
from typing import Self

from pydantic import model_validator

from prontia.errors import InvalidInputError
from prontia.schemas import ApiModel, CalendarDate


class ExportPeriod(ApiModel):
    """Clinic dates, both inclusive."""

    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.end_date < self.start_date:
            raise InvalidInputError("endDate", reason="must not be before startDate")
        return self


@dataclass(frozen=True)
class ExportFile:
    # ASCII letters, digits and hyphens, and an extension: safe in a header without escaping.
    file_name: str
    media_type: str
    content: bytes

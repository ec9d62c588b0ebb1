"""Base classes and field types of the request and response schemas."""

import unicodedata
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Generic, Self, TypeVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

CENT = Decimal("0.01")
MIN_YEAR = 1900
MAX_YEAR = 2199

# PostgreSQL cannot store NUL, and a line break in a single-line value could reach a header.
_SINGLE_LINE = StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x1f]*$")
_MULTILINE = StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )

    @classmethod
    def from_row(cls, row: object) -> Self:
        """Read `row` by field name. Each alias missing from an object costs an AttributeError."""
        return cls.model_validate(row, by_alias=False, by_name=True)


class CreateRequest(ApiModel):
    id: UUID | None = Field(
        default=None, description="Repeating a request with the same id writes nothing."
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def _compose_accents(text: str) -> str:
    return unicodedata.normalize("NFC", text)


def _convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


def _pad_cents(amount: Decimal) -> Decimal:
    return amount.quantize(CENT)


def _is_none(value: object) -> bool:
    return value is None


ShortText = Annotated[
    str, _SINGLE_LINE, Field(min_length=1, max_length=200), AfterValidator(_compose_accents)
]
SearchText = Annotated[str, _SINGLE_LINE, Field(max_length=200), AfterValidator(_compose_accents)]
NoteText = Annotated[str, _MULTILINE, Field(max_length=4_000), AfterValidator(_compose_accents)]
BodyText = Annotated[
    str, _MULTILINE, Field(min_length=1, max_length=100_000), AfterValidator(_compose_accents)
]
CalendarDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(MIN_YEAR, 1, 1, tzinfo=UTC), le=datetime(MAX_YEAR, 12, 31, tzinfo=UTC)),
    AfterValidator(_convert_to_utc),
]
Money = Annotated[
    Decimal, Field(ge=0, le=Decimal("99999999.99"), decimal_places=2), AfterValidator(_pad_cents)
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

# A response field that is left out of the JSON when it is None, as it is for patients.
StaffOnly = Annotated[ItemT | None, Field(exclude_if=_is_none)]

from datetime import time
from decimal import Decimal
from functools import cache
from itertools import pairwise
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    ValidationInfo,
    field_validator,
    model_validator,
)

from prontia.clinics.models import PixKeyType, Platform
from prontia.clinics.pix_keys import normalize_pix_key
from prontia.i18n import Locale
from prontia.phones import Phone
from prontia.schemas import ApiModel, Latitude, Longitude, Money, ShortText
from prontia.tax_ids import TaxId

MAX_DURATION_MINUTES = 12 * 60


# available_timezones() reads every zone file.
@cache
def _check_timezone(name: str) -> str:
    if name not in available_timezones():
        raise ValueError(f"{name!r} is not an IANA time zone, such as 'America/Sao_Paulo'")
    return name


def _check_local_time(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError("expected a time without an offset, such as '08:00'")
    return value


def _normalize_choice(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


_IGNORES_CASE = BeforeValidator(_normalize_choice)

DurationMinutes = Annotated[int, Field(ge=1, le=MAX_DURATION_MINUTES)]
LocalTime = Annotated[time, AfterValidator(_check_local_time)]


class ClinicInput(ApiModel):
    name: ShortText
    platform: Annotated[Platform, _IGNORES_CASE]
    timezone: Annotated[ShortText, AfterValidator(_check_timezone)]
    lat: Latitude
    lng: Longitude
    phone: Phone | None = None
    address: ShortText | None = None
    locale: Annotated[Locale, _IGNORES_CASE] = Locale.PT
    clock_radius_m: int = Field(default=150, ge=1, le=100_000)
    cancel_cutoff_h: int = Field(default=24, ge=0, le=24 * 365)


class PixInput(ApiModel):
    key_type: Annotated[PixKeyType, _IGNORES_CASE]
    key: ShortText = Field(max_length=77)
    merchant_name: ShortText
    merchant_city: ShortText

    @field_validator("key")
    @classmethod
    def normalize_key(cls, key: str, info: ValidationInfo) -> str:
        key_type = info.data.get("key_type")
        return normalize_pix_key(key_type, key) if key_type else key


class IssuerInput(ApiModel):
    legal_name: ShortText
    tax_id: TaxId


class ServiceInput(ApiModel):
    name: ShortText
    duration_minutes: DurationMinutes
    price: Money | None = None


class WorkingInterval(ApiModel):
    weekday: int = Field(ge=1, le=7, description="ISO weekday: Monday is 1.")
    start: LocalTime
    end: LocalTime

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.start >= self.end:
            raise ValueError(f"start {self.start:%H:%M} is not before end {self.end:%H:%M}")
        return self


def sort_intervals(intervals: list[WorkingInterval]) -> list[WorkingInterval]:
    """Return `intervals` in weekly order, or raise ValueError if two of them overlap."""
    sorted_intervals = sorted(intervals, key=lambda item: (item.weekday, item.start))
    for previous, current in pairwise(sorted_intervals):
        if previous.weekday == current.weekday and previous.end > current.start:
            raise ValueError(f"two intervals overlap on weekday {current.weekday}")
    return sorted_intervals


class ProfessionalInput(ApiModel):
    name: ShortText
    specialty: ShortText
    council_number: ShortText | None = None
    working_hours: Annotated[list[WorkingInterval], AfterValidator(sort_intervals)]


class ClinicRead(ApiModel):
    id: UUID
    name: str
    platform: Platform
    timezone: str
    phone: str | None
    address: str | None
    lat: float
    lng: float
    clock_radius_m: int
    cancel_cutoff_h: int


class IssuerRead(ApiModel):
    id: UUID
    clinic_id: UUID
    legal_name: str
    tax_id: str


class ServiceRead(ApiModel):
    id: UUID
    clinic_id: UUID
    name: str
    duration_minutes: int
    price: Decimal | None


class ProfessionalRead(ApiModel):
    id: UUID
    clinic_id: UUID
    name: str
    specialty: str
    council_number: str | None
    service_ids: list[UUID]
    working_hours: list[WorkingInterval]

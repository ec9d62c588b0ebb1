import secrets
from datetime import time
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from prontia.i18n import Locale
from prontia.tables import MONEY_TYPE, ClinicRow, Row, create_enum_type


class Platform(StrEnum):
    DENTAL = "dental"
    MEDICAL = "medical"


class PixKeyType(StrEnum):
    CPF = "cpf"
    CNPJ = "cnpj"
    EMAIL = "email"
    PHONE = "phone"
    RANDOM = "random"


def generate_check_in_token() -> str:
    return secrets.token_urlsafe(16)


class Clinic(Row, table=True):
    name: str
    platform: Platform = Field(sa_type=create_enum_type(Platform))
    locale: Locale = Field(sa_type=create_enum_type(Locale))
    timezone: str
    phone: str | None
    address: str | None
    lat: float
    lng: float
    clock_radius_m: int
    cancel_cutoff_h: int
    check_in_token: str = Field(default_factory=generate_check_in_token)


class PixAccount(ClinicRow, table=True):
    __tablename__ = "pix_account"
    __table_args__ = (UniqueConstraint("clinic_id"),)

    key_type: PixKeyType = Field(sa_type=create_enum_type(PixKeyType))
    key: str
    merchant_name: str
    merchant_city: str


class Issuer(ClinicRow, table=True):
    legal_name: str
    tax_id: str
    active: bool = True

    @property
    def name(self) -> str:
        return self.legal_name


class Service(ClinicRow, table=True):
    __table_args__ = (CheckConstraint("duration_minutes > 0", name="positive_duration"),)

    name: str
    duration_minutes: int
    price: Decimal | None = Field(sa_type=MONEY_TYPE)
    active: bool = True


class Professional(ClinicRow, table=True):
    name: str
    specialty: str
    council_number: str | None
    active: bool = True


# Appointments and documents refer to these rows, so they are deactivated and never deleted.
CatalogRow = Issuer | Service | Professional


class ProfessionalService(ClinicRow, table=True):
    __tablename__ = "professional_service"
    __table_args__ = (UniqueConstraint("professional_id", "service_id"),)

    professional_id: UUID = Field(foreign_key="professional.id")
    service_id: UUID = Field(foreign_key="service.id")


class WorkingHours(ClinicRow, table=True):
    """One interval of one ISO weekday, in the clinic's time zone."""

    __tablename__ = "working_hours"
    __table_args__ = (CheckConstraint('start < "end"', name="start_before_end"),)

    professional_id: UUID = Field(foreign_key="professional.id", index=True)
    weekday: int
    start: time
    end: time

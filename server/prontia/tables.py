"""Base classes and column types of the table models."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Enum, Numeric
from sqlmodel import Field, SQLModel

from prontia.clock import get_now

MONEY_TYPE = Numeric(12, 2)

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the values of `enum_class` as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Row(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    created_at: datetime = Field(default_factory=get_now)


class ClinicRow(Row):
    clinic_id: UUID = Field(foreign_key="clinic.id")


class IdempotentRow(ClinicRow):
    """A row whose create request may carry a client-generated `id`."""

    request_hash: str | None = None

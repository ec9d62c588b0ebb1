from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from prontia.tables import IdempotentRow, create_enum_type


class ClockKind(StrEnum):
    IN = "in"
    OUT = "out"


class RejectionReason(StrEnum):
    OUTSIDE_RADIUS = "outside_radius"
    LOW_ACCURACY = "low_accuracy"
    DUPLICATE = "duplicate"
    WRONG_KIND = "wrong_kind"


class ClockEntry(IdempotentRow, table=True):
    __tablename__ = "clock_entry"
    __table_args__ = (Index(None, "clinic_id", "user_id", "at"),)

    user_id: UUID = Field(foreign_key="user_account.id")
    kind: ClockKind = Field(sa_type=create_enum_type(ClockKind))
    at: datetime
    # The location is None in an entry that a manager added.
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    distance_m: float | None
    accepted: bool
    rejection_reason: RejectionReason | None = Field(
        default=None, sa_type=create_enum_type(RejectionReason)
    )

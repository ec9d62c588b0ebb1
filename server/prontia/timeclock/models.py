from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, col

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
    """A trigger rejects a DELETE, and an UPDATE of what was recorded."""

    __tablename__ = "clock_entry"
    __table_args__ = (Index(None, "clinic_id", "user_id", "at"),)

    user_id: UUID = Field(foreign_key="user_account.id")
    kind: ClockKind = Field(sa_type=create_enum_type(ClockKind))
    at: datetime
    # The location is None in an entry that a manager added.
    lat: float | None = None
    lng: float | None = None
    accuracy_m: float | None = None
    distance_m: float | None = None
    accepted: bool
    rejection_reason: RejectionReason | None = Field(
        default=None, sa_type=create_enum_type(RejectionReason)
    )
    # Both are set in an entry that a manager added.
    added_by_name: str | None = None
    add_reason: str | None = None
    voided_at: datetime | None = None
    voided_by_name: str | None = None
    void_reason: str | None = None
    # Set on the clock-out of a long shift that a manager confirmed. It holds the shift's start,
    # so that a correction which changes the shift also ends the confirmation.
    confirmed_shift_start: datetime | None = None

    @property
    def is_counted(self) -> bool:
        """Hours, alternation and the minimum interval use only these entries."""
        return self.accepted and self.voided_at is None


# ClockEntry.is_counted as the condition of a query.
IS_ENTRY_COUNTED = col(ClockEntry.accepted) & col(ClockEntry.voided_at).is_(None)

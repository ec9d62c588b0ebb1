from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, Computed, Index, Integer, text
from sqlmodel import Field

from prontia.tables import MONEY_TYPE, IdempotentRow, create_enum_type

# Lists show open titles from the earliest due date, then paid and cancelled ones from the latest.
# One integer holds that order, so that one index and one cursor cover it.
_SORT_POSITION = """CASE status
    WHEN 'open' THEN due_date - DATE '2000-01-01'
    WHEN 'paid' THEN 1000000 - (coalesce(paid_at, due_date) - DATE '2000-01-01')
    ELSE 2000000 - (due_date - DATE '2000-01-01')
END"""


class TitleStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    # Derived from the due date of an open title, and never stored.
    OVERDUE = "overdue"
    CANCELLED = "cancelled"


class PaymentMethod(StrEnum):
    PIX = "pix"
    CASH = "cash"
    CARD = "card"
    SLIP = "slip"
    TRANSFER = "transfer"


class Title(IdempotentRow, table=True):
    __table_args__ = (
        CheckConstraint("balance BETWEEN 0 AND amount", name="balance_within_amount"),
        Index(None, "clinic_id", "sort_position", "id"),
        Index(None, "clinic_id", "status", "sort_position", "id"),
        Index(None, "patient_id", "due_date"),
    )

    patient_id: UUID = Field(foreign_key="patient.id")
    # The treatment plan that this title is an installment of, and that plan's professional.
    plan_id: UUID | None = Field(default=None, index=True)
    professional_id: UUID | None = None
    # Both are None unless the plan has several installments.
    installment_number: int | None = None
    installment_count: int | None = None
    description: str
    amount: Decimal = Field(sa_type=MONEY_TYPE)
    balance: Decimal = Field(sa_type=MONEY_TYPE)
    due_date: date
    status: TitleStatus = Field(default=TitleStatus.OPEN, sa_type=create_enum_type(TitleStatus))
    slip_line: str | None = None
    # Set when a change of the balance clears slip_line, until another slip is registered.
    slip_cleared_at: datetime | None = None
    paid_at: date | None = None
    cancelled_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    reminded_at: datetime | None = None
    sort_position: int | None = Field(
        default=None, sa_column=Column(Integer, Computed(_SORT_POSITION, persisted=True))
    )


class Payment(IdempotentRow, table=True):
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(None, "clinic_id", "paid_at"),
        Index(
            "ix_payment_late",
            "clinic_id",
            "paid_at",
            "due_date",
            postgresql_where=text("paid_at > due_date"),
        ),
    )

    title_id: UUID = Field(foreign_key="title.id", index=True)
    patient_id: UUID = Field(foreign_key="patient.id", index=True)
    # Copies of two columns of the title, which never change, so that reports need no join.
    professional_id: UUID | None = None
    due_date: date
    amount: Decimal = Field(sa_type=MONEY_TYPE)
    interest_amount: Decimal = Field(default=Decimal("0.00"), sa_type=MONEY_TYPE)
    payment_method: PaymentMethod = Field(sa_type=create_enum_type(PaymentMethod))
    paid_at: date
    received_by: UUID = Field(foreign_key="user_account.id")
    reversed_at: datetime | None = None
    reversed_by: UUID | None = Field(default=None, foreign_key="user_account.id")
    reversal_reason: str | None = None

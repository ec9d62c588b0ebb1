from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Index, SmallInteger
from sqlmodel import Field

from prontia.tables import MONEY_TYPE, ClinicRow, IdempotentRow, create_enum_type


class PlanStatus(StrEnum):
    DRAFT = "draft"
    PROPOSED = "proposed"
    APPROVED = "approved"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    CANCELLED = "cancelled"


class TreatmentPlan(IdempotentRow, table=True):
    """A trigger returns a proposed plan to draft when its quote document is withdrawn."""

    __tablename__ = "treatment_plan"
    __table_args__ = (
        Index(None, "patient_id", "created_at", "id"),
        Index(None, "clinic_id", "status", "created_at", "id"),
        Index(None, "clinic_id", "created_at", "id"),
        Index(None, "clinic_id", "quoted_at"),
    )

    appointment_id: UUID = Field(foreign_key="appointment.id")
    patient_id: UUID = Field(foreign_key="patient.id")
    professional_id: UUID = Field(foreign_key="professional.id")
    title: str
    total: Decimal = Field(sa_type=MONEY_TYPE)
    status: PlanStatus = Field(default=PlanStatus.DRAFT, sa_type=create_enum_type(PlanStatus))
    quote_document_id: UUID | None = Field(default=None, foreign_key="document.id", index=True)
    # The time of the latest quote. Declining or editing the plan keeps it.
    quoted_at: datetime | None = None
    approved_at: datetime | None = None
    # Set from the decline of a quote until the next quote.
    declined_at: datetime | None = None
    contract_document_id: UUID | None = Field(
        default=None, foreign_key="document.id", ondelete="SET NULL", index=True
    )


class PlanItem(ClinicRow, table=True):
    __tablename__ = "plan_item"

    plan_id: UUID = Field(foreign_key="treatment_plan.id", index=True)
    position: int
    procedure: str
    teeth: list[int] = Field(sa_type=ARRAY(SmallInteger))
    description: str
    qty: int
    unit_price: Decimal = Field(sa_type=MONEY_TYPE)
    completed_at: datetime | None = None

    @property
    def subtotal(self) -> Decimal:
        return self.qty * self.unit_price

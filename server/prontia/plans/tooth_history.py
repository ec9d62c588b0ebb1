"""The work on a patient's teeth, across all their plans."""

from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.clinics.models import Professional
from prontia.patients.models import Patient
from prontia.plans.models import PlanItem, PlanStatus, TreatmentPlan
from prontia.plans.schemas import ToothProcedureRead
from prontia.queries import get_row
from prontia.scope import ClinicScope

_IS_COMPLETED = col(PlanItem.completed_at).is_not(None)
_IS_NOT_CANCELLED = col(TreatmentPlan.status) != PlanStatus.CANCELLED

_PROCEDURES: Select[Any] = (
    Select(
        col(PlanItem.id),
        col(PlanItem.plan_id),
        col(PlanItem.procedure),
        col(PlanItem.teeth),
        col(Professional.name).label("professional_name"),
        col(TreatmentPlan.created_at).label("planned_at"),
        col(PlanItem.completed_at),
    )
    .join_from(PlanItem, TreatmentPlan)
    .join_from(TreatmentPlan, Professional)
    .where(func.cardinality(PlanItem.teeth) > 0, _IS_COMPLETED | _IS_NOT_CANCELLED)
    .order_by(
        col(PlanItem.completed_at).desc().nulls_first(),
        col(TreatmentPlan.created_at).desc(),
        col(PlanItem.position).desc(),
    )
)


async def list_tooth_procedures(
    session: AsyncSession, scope: ClinicScope, patient_id: UUID
) -> list[ToothProcedureRead]:
    """Return the pending items that name a tooth, and then the completed ones, latest first."""
    patient = await get_row(session, scope, Patient, patient_id)
    rows = await session.exec(_PROCEDURES.where(TreatmentPlan.patient_id == patient.id))
    return [ToothProcedureRead.from_row(row) for row in rows]

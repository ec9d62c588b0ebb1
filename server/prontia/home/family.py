"""Every patient whom the user can act for in the active clinic."""

from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.accounts.memberships import IS_MEMBERSHIP_IN_FORCE
from prontia.accounts.models import Membership
from prontia.clinics.models import Professional
from prontia.clock import get_today
from prontia.home.pending_items import load_pending_items
from prontia.home.schemas import FamilyAppointment, FamilyMemberRead
from prontia.patients.models import Patient
from prontia.scheduling.models import Appointment
from prontia.scheduling.reading import build_upcoming_condition
from prontia.scope import ClinicScope


async def list_family_members(session: AsyncSession, scope: ClinicScope) -> list[FamilyMemberRead]:
    statement = (
        select(Membership, Patient)
        .join(Patient)
        .where(
            Membership.user_id == scope.user_id,
            Membership.clinic_id == scope.clinic_id,
            IS_MEMBERSHIP_IN_FORCE,
        )
        .order_by(col(Membership.relationship).is_not(None), Patient.name)
    )
    rows = (await session.exec(statement)).all()
    patient_ids = [patient.id for _membership, patient in rows]
    pending_items = await load_pending_items(session, patient_ids, get_today(scope.timezone))
    next_appointments = await _load_next_appointments(session, scope, patient_ids)
    return [
        FamilyMemberRead(
            membership_id=membership.id,
            patient_name=patient.name,
            relationship=membership.relationship,
            next_appointment=next_appointments.get(patient.id),
            pending_items=pending_items[patient.id],
        )
        for membership, patient in rows
    ]


async def _load_next_appointments(
    session: AsyncSession, scope: ClinicScope, patient_ids: list[UUID]
) -> dict[UUID, FamilyAppointment]:
    statement: Select[Any] = (
        Select(
            col(Appointment.patient_id),
            col(Appointment.start),
            col(Appointment.end),
            col(Appointment.service),
            col(Professional.name).label("professional_name"),
        )
        .join_from(Appointment, Professional)
        .where(col(Appointment.patient_id).in_(patient_ids), build_upcoming_condition(scope))
        .distinct(col(Appointment.patient_id))
        .order_by(col(Appointment.patient_id), col(Appointment.start))
    )
    rows = await session.exec(statement)
    return {row.patient_id: FamilyAppointment.from_row(row) for row in rows}

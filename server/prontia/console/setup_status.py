"""How far a clinic's set-up has come."""

from typing import NamedTuple

from sqlalchemy import distinct, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.memberships import IS_MEMBERSHIP_IN_FORCE
from prontia.accounts.models import Membership
from prontia.clinics import service as clinics
from prontia.patients.models import Patient
from prontia.queries import build_scope_condition
from prontia.scope import Actor


class PeopleCounts(NamedTuple):
    patients: int
    patients_with_access: int
    staff: int
    linked_professionals: int


class Checklist(NamedTuple):
    has_contact: bool
    has_service: bool
    has_bookable_professional: bool
    has_issuer: bool
    has_pix_key: bool
    has_linked_professional: bool
    has_patient: bool
    has_patient_login: bool


async def count_people(session: AsyncSession, actor: Actor) -> PeopleCounts:
    patient_count = select(func.count()).where(
        build_scope_condition(actor, Patient), col(Patient.archived_at).is_(None)
    )
    membership_counts = select(
        func.count(distinct(col(Membership.patient_id))),
        func.count().filter(col(Membership.patient_id).is_(None)),
        func.count(distinct(col(Membership.professional_id))),
    ).where(build_scope_condition(actor, Membership), IS_MEMBERSHIP_IN_FORCE)
    return PeopleCounts(
        (await session.exec(patient_count)).one(), *(await session.exec(membership_counts)).one()
    )


async def build_checklist(session: AsyncSession, actor: Actor, counts: PeopleCounts) -> Checklist:
    clinic = await clinics.get_clinic(session, actor)
    professionals = await clinics.list_professionals(session, actor)
    return Checklist(
        has_contact=bool(clinic.phone and clinic.address),
        has_service=bool(await clinics.list_services(session, actor)),
        has_bookable_professional=any(
            professional.service_ids and professional.working_hours
            for professional in professionals
        ),
        has_issuer=bool(await clinics.list_issuers(session, actor)),
        has_pix_key=await clinics.find_pix_account(session, actor) is not None,
        has_linked_professional=counts.linked_professionals > 0,
        has_patient=counts.patients > 0,
        has_patient_login=counts.patients_with_access > 0,
    )

"""Which memberships are in force, and the scope that each one grants."""

from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, func
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.accounts.errors import (
    AccountBlockedError,
    MembershipInactiveError,
    PasswordChangeRequiredError,
)
from prontia.accounts.models import AuthSession, Membership, User
from prontia.accounts.schemas import MembershipRead
from prontia.clinics.models import Clinic
from prontia.clinics.schemas import ClinicRead
from prontia.errors import InvalidInputError, UnauthenticatedError
from prontia.patients.age import ADULT_AGE
from prontia.patients.models import Patient
from prontia.queries import NOW
from prontia.scope import ClinicScope

_IS_PATIENT_ADULT = (
    select(Patient.id)
    .join(Clinic)
    .where(
        Patient.id == Membership.patient_id,
        col(Patient.birth_date) + func.make_interval(ADULT_AGE)
        <= func.timezone(Clinic.timezone, NOW),
    )
    .correlate(Membership)
    .scalar_subquery()
    .is_not(None)
)

# The condition for any query on Membership.
IS_MEMBERSHIP_IN_FORCE = and_(
    Membership.active, or_(~col(Membership.ends_at_adulthood), ~_IS_PATIENT_ADULT)
)

# Runs on every request, so it is built once. The outer joins tell a 401 from a 403.
_SCOPE_STATEMENT: Select[Any] = (
    Select(
        col(User.id).label("user_id"),
        col(User.display_name),
        col(User.is_blocked),
        col(User.password_expires_at),
        col(Membership.id).label("membership_id"),
        col(Membership.role),
        col(Membership.patient_id),
        col(Membership.professional_id),
        col(Membership.relationship),
        col(Clinic.timezone),
        col(Clinic.cancel_cutoff_h),
    )
    .select_from(AuthSession)
    .join(User)
    .outerjoin(
        Membership,
        and_(
            Membership.user_id == User.id,
            Membership.clinic_id == bindparam("clinic_id"),
            IS_MEMBERSHIP_IN_FORCE,
        ),
    )
    .outerjoin(Clinic, col(Clinic.id) == Membership.clinic_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


async def load_scope(
    session: AsyncSession, auth_session_id: UUID, clinic_id: UUID, membership_id: UUID | None
) -> ClinicScope:
    params = {"auth_session_id": auth_session_id, "clinic_id": clinic_id}
    rows = (await session.exec(_SCOPE_STATEMENT, params=params)).all()
    if not rows:
        raise UnauthenticatedError
    if rows[0].is_blocked:
        raise AccountBlockedError
    if rows[0].password_expires_at is not None:
        raise PasswordChangeRequiredError
    if membership_id is not None:
        rows = [row for row in rows if row.membership_id == membership_id]
    if not rows or rows[0].membership_id is None:
        raise MembershipInactiveError
    if len(rows) > 1:
        raise InvalidInputError(
            "X-Membership-Id", reason="required for a user with several memberships in the clinic"
        )
    row = rows[0]
    return ClinicScope(
        clinic_id=clinic_id,
        user_id=row.user_id,
        user_name=row.display_name,
        membership_id=row.membership_id,
        role=row.role,
        patient_id=row.patient_id,
        professional_id=row.professional_id,
        is_guardian=row.relationship is not None,
        timezone=ZoneInfo(row.timezone),
        cancel_cutoff_h=row.cancel_cutoff_h,
    )


async def list_memberships(session: AsyncSession, user_id: UUID) -> list[MembershipRead]:
    statement = (
        select(Membership, Clinic, Patient.name)
        .join(Clinic, col(Clinic.id) == Membership.clinic_id)
        .outerjoin(Patient, col(Patient.id) == Membership.patient_id)
        .where(Membership.user_id == user_id, IS_MEMBERSHIP_IN_FORCE)
        .order_by(Clinic.name, col(Membership.created_at))
    )
    return [
        MembershipRead(
            **membership.model_dump(),
            clinic_name=clinic.name,
            clinic=ClinicRead.model_validate(clinic),
            patient_name=patient_name,
        )
        for membership, clinic, patient_name in await session.exec(statement)
    ]

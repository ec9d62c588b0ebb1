"""Changes to a clinic's own memberships, which it may also make for a shared account."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts import provisioning
from prontia.accounts.administration.errors import (
    LastManagerError,
    NotMinorError,
    UnknownMemberError,
)
from prontia.accounts.administration.reading import select_users
from prontia.accounts.models import Membership, User
from prontia.accounts.schemas import MembershipInput
from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clinics.models import Professional
from prontia.database import acquire_lock
from prontia.errors import InvalidInputError
from prontia.patients.age import is_minor_patient
from prontia.queries import get_row, lock_row, select_in_scope
from prontia.scope import Actor, Role


async def add_membership(
    session: AsyncSession, actor: Actor, login: str, membership_input: MembershipInput
) -> Membership:
    """Only a current or former member qualifies: any other user joins with a link code."""
    user = (await session.exec(select_users(actor).where(User.login == login))).one_or_none()
    if user is None:
        raise UnknownMemberError("login")
    await check_age_limit(session, actor, membership_input)
    return await provisioning.add_membership(session, actor, user, membership_input)


async def update_membership(
    session: AsyncSession, actor: Actor, membership_id: UUID, membership_input: MembershipInput
) -> None:
    """Change a staff member's role and professional, or a guardian's relationship."""
    async with protect_last_manager(session, actor):
        membership = await lock_row(session, actor, Membership, membership_id)
        if (membership_input.role is Role.PATIENT) != (membership.role is Role.PATIENT):
            raise InvalidInputError("role", reason="cannot change to or from 'patient'")
        if membership_input.professional_id is not None:
            await get_row(session, actor, Professional, membership_input.professional_id)
        await check_age_limit(session, actor, membership_input)
        membership.sqlmodel_update(membership_input, update={"patient_id": membership.patient_id})
    _record_membership_event(session, actor, AuditAction.UPDATED, membership)


async def set_membership_active(
    session: AsyncSession, actor: Actor, membership_id: UUID, is_active: bool
) -> Membership:
    async with protect_last_manager(session, actor):
        membership = await lock_row(session, actor, Membership, membership_id)
        membership.active = is_active
    action = AuditAction.REACTIVATED if is_active else AuditAction.DEACTIVATED
    _record_membership_event(session, actor, action, membership)
    return membership


async def check_age_limit(
    session: AsyncSession, actor: Actor, membership_input: MembershipInput
) -> None:
    """Access that ends at adulthood needs a birth date, or else it would never end."""
    if not membership_input.ends_at_adulthood or membership_input.patient_id is None:
        return
    if not await is_minor_patient(session, actor, membership_input.patient_id):
        raise NotMinorError("endsAtAdulthood")


@asynccontextmanager
async def protect_last_manager(session: AsyncSession, actor: Actor) -> AsyncIterator[None]:
    """Raise if the enclosed change leaves the clinic with no active, unblocked manager."""
    # Without the lock, two managers who remove each other would each still count the other.
    await acquire_lock(session, f"managers:{actor.clinic_id}")
    yield
    managers = (
        select_in_scope(actor, Membership)
        .join(User)
        .where(Membership.role == Role.MANAGER, Membership.active, ~col(User.is_blocked))
    )
    if (await session.exec(managers)).first() is None:
        raise LastManagerError


def _record_membership_event(
    session: AsyncSession, actor: Actor, action: AuditAction, membership: Membership
) -> None:
    record_event(
        session,
        actor,
        action,
        AuditEntity.ACCOUNT,
        membership.user_id,
        patient_id=membership.patient_id,
        details={"role": membership.role},
    )

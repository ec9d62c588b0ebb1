"""Creation of users and memberships by a clinic or the operator."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.authentication import find_user
from prontia.accounts.errors import (
    BlockedAccountSharingError,
    LoginTakenError,
    MembershipExistsError,
)
from prontia.accounts.models import Membership, Relationship, User
from prontia.accounts.password_changes import TEMPORARY_PASSWORD_LIFETIME
from prontia.accounts.passwords import generate_temporary_password, hash_password
from prontia.accounts.schemas import MembershipInput, UserInput
from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clinics.models import Professional
from prontia.clinics.service import get_clinic
from prontia.clock import get_now
from prontia.database import acquire_lock
from prontia.patients.age import is_minor_patient
from prontia.patients.models import Patient
from prontia.queries import get_row, select_in_scope
from prontia.scope import Actor, Role


@dataclass(frozen=True)
class CreatedAccount:
    user: User
    membership: Membership
    temporary_password: str | None


async def create_account(
    session: AsyncSession, actor: Actor, user_input: UserInput, membership_input: MembershipInput
) -> CreatedAccount:
    await acquire_lock(session, f"create_user:{user_input.login}")
    if await find_user(session, user_input.login) is not None:
        raise LoginTakenError("login", login=user_input.login)
    is_temporary = user_input.password is None
    password = user_input.password or generate_temporary_password()
    user = User(
        login=user_input.login,
        display_name=user_input.name,
        password_hash=await hash_password(password),
        password_expires_at=get_now() + TEMPORARY_PASSWORD_LIFETIME if is_temporary else None,
    )
    session.add(user)
    membership = await add_membership(session, actor, user, membership_input)
    record_event(session, actor, AuditAction.CREATED, AuditEntity.ACCOUNT, user.id)
    return CreatedAccount(user, membership, password if is_temporary else None)


async def add_membership(
    session: AsyncSession, actor: Actor, user: User, membership_input: MembershipInput
) -> Membership:
    """Role 'patient' without a patient_id registers `user` as a new patient.

    A user is at most one of a clinic's patients, so any further patient is their dependant.
    """
    clinic = await get_clinic(session, actor)
    await check_membership_references(session, actor, membership_input)
    await acquire_lock(session, f"add_membership:{user.id}")
    statement = select_in_scope(actor, Membership).where(Membership.user_id == user.id)
    existing_memberships = (await session.exec(statement)).all()
    _check_membership_is_new(existing_memberships, membership_input)
    membership = Membership.model_validate(
        membership_input, update={"clinic_id": clinic.id, "user_id": user.id}
    )
    if membership.role is Role.PATIENT and membership.patient_id is None:
        membership.patient_id = await _register_patient(session, actor, user)
    elif membership.patient_id and _is_implicit_dependant(membership, existing_memberships):
        membership.relationship = Relationship.OTHER
        membership.ends_at_adulthood = await is_minor_patient(session, actor, membership.patient_id)
    session.add(membership)
    await session.flush()
    if not existing_memberships:
        await _check_user_can_be_shared(session, user)
    record_event(
        session,
        actor,
        AuditAction.MEMBERSHIP_ADDED,
        AuditEntity.ACCOUNT,
        user.id,
        patient_id=membership.patient_id,
        details={"role": membership.role},
    )
    return membership


async def check_membership_references(
    session: AsyncSession, actor: Actor, membership_input: MembershipInput
) -> None:
    if membership_input.professional_id is not None:
        await get_row(session, actor, Professional, membership_input.professional_id)
    if membership_input.patient_id is not None:
        await get_row(session, actor, Patient, membership_input.patient_id)


def _check_membership_is_new(
    existing_memberships: Sequence[Membership], membership_input: MembershipInput
) -> None:
    registers_patient = membership_input.role is Role.PATIENT and not membership_input.patient_id
    for membership in existing_memberships:
        if registers_patient:
            is_duplicate = _is_own_patient(membership)
        else:
            is_duplicate = membership.patient_id == membership_input.patient_id
        if is_duplicate:
            raise MembershipExistsError


def _is_implicit_dependant(
    membership: Membership, existing_memberships: Sequence[Membership]
) -> bool:
    return membership.relationship is None and any(
        existing.active and _is_own_patient(existing) for existing in existing_memberships
    )


def _is_own_patient(membership: Membership) -> bool:
    return membership.role is Role.PATIENT and membership.relationship is None


async def _check_user_can_be_shared(session: AsyncSession, user: User) -> None:
    """No clinic may unblock a shared account, so a blocked one must stay unshared."""
    # The membership's INSERT waits for a block in progress, so is_blocked is read again after it.
    if (await session.exec(select(User.is_blocked).where(User.id == user.id))).one():
        raise BlockedAccountSharingError(login=user.login)


async def _register_patient(session: AsyncSession, actor: Actor, user: User) -> UUID:
    patient = Patient(clinic_id=actor.clinic_id, name=user.display_name)
    session.add(patient)
    await session.flush()
    record_event(
        session, actor, AuditAction.CREATED, AuditEntity.PATIENT, patient.id, patient_id=patient.id
    )
    return patient.id

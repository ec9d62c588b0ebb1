"""The users who have a membership in a clinic, whether or not it is in force."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from prontia.accounts.administration.schemas import AccountGroup, AccountQuery
from prontia.accounts.memberships import IS_MEMBERSHIP_IN_FORCE
from prontia.accounts.models import Membership, User
from prontia.clinics.models import Professional
from prontia.errors import NotFoundError
from prontia.pagination import RowPage, SortKey, fetch_page
from prontia.patients.models import Patient
from prontia.queries import build_scope_condition
from prontia.schemas import ShortText
from prontia.scope import Actor

_SORT_KEY = SortKey(User, "display_name", ShortText)


@dataclass(frozen=True)
class MembershipDetails:
    membership: Membership
    user: User
    patient_name: str | None
    professional_name: str | None
    is_in_force: bool


def select_users(actor: Actor, query: AccountQuery | None = None) -> SelectOfScalar[User]:
    query = query or AccountQuery()
    member_ids = select(Membership.user_id).where(build_scope_condition(actor, Membership))
    if query.group is not None:
        is_staff = col(Membership.patient_id).is_(None)
        member_ids = member_ids.where(is_staff if query.group is AccountGroup.STAFF else ~is_staff)
    search_text = func.normalize_text(col(User.display_name) + " " + User.login)
    return select(User).where(
        col(User.id).in_(member_ids),
        *(func.strpos(search_text, func.normalize_text(word)) > 0 for word in query.query.split()),
    )


async def list_users(session: AsyncSession, actor: Actor, query: AccountQuery) -> RowPage[User]:
    return await fetch_page(session, select_users(actor, query), _SORT_KEY, query)


async def get_user(session: AsyncSession, actor: Actor, user_id: UUID) -> User:
    user = (await session.exec(select_users(actor).where(User.id == user_id))).one_or_none()
    if user is None:
        raise NotFoundError(entity="User")
    return user


async def is_account_shared(session: AsyncSession, actor: Actor, user_id: UUID) -> bool:
    """An inactive membership counts too, because its clinic can reactivate it."""
    statement = select(Membership.id).where(
        Membership.user_id == user_id, Membership.clinic_id != actor.clinic_id
    )
    return (await session.exec(statement)).first() is not None


async def list_user_memberships(
    session: AsyncSession, actor: Actor, user_ids: Collection[UUID]
) -> list[MembershipDetails]:
    return await _list_memberships(session, actor, col(Membership.user_id).in_(user_ids))


async def list_patient_memberships(
    session: AsyncSession, actor: Actor, patient_ids: Collection[UUID]
) -> list[MembershipDetails]:
    return await _list_memberships(session, actor, col(Membership.patient_id).in_(patient_ids))


async def _list_memberships(
    session: AsyncSession, actor: Actor, condition: ColumnElement[bool]
) -> list[MembershipDetails]:
    statement: Select[tuple[Membership, User, str | None, str | None, bool]] = (
        Select(Membership, User, col(Patient.name), col(Professional.name), IS_MEMBERSHIP_IN_FORCE)
        .join(User, col(User.id) == Membership.user_id)
        .outerjoin(Patient, col(Patient.id) == Membership.patient_id)
        .outerjoin(Professional, col(Professional.id) == Membership.professional_id)
        .where(build_scope_condition(actor, Membership), condition)
        .order_by(col(Membership.created_at))
    )
    return [MembershipDetails(*row) for row in await session.exec(statement)]

"""The users who have a timesheet: the clinic's staff and managers, deactivated ones included."""

from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.accounts.models import Membership, User
from prontia.errors import NotFoundError
from prontia.queries import build_scope_condition
from prontia.scope import Actor


class Employee(NamedTuple):
    user_id: UUID
    name: str
    is_active: bool


async def list_employees(session: AsyncSession, actor: Actor) -> list[Employee]:
    statement = _select_employees(actor).order_by(User.display_name)
    return [Employee(*row) for row in await session.exec(statement)]


async def get_employee(session: AsyncSession, actor: Actor, user_id: UUID) -> Employee:
    row = (await session.exec(_select_employees(actor).where(User.id == user_id))).one_or_none()
    if row is None:
        raise NotFoundError(entity="Employee")
    return Employee(*row)


def _select_employees(actor: Actor) -> Select[tuple[UUID, str, bool]]:
    return (
        select(User.id, User.display_name, Membership.active)
        .join(Membership, col(Membership.user_id) == User.id)
        .where(build_scope_condition(actor, Membership), col(Membership.patient_id).is_(None))
    )

"""The starting point of every read: rows limited to the caller's scope."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, bindparam
from sqlalchemy.orm import class_mapper
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from prontia.clock import get_now
from prontia.errors import NotFoundError
from prontia.scope import Actor, ClinicScope
from prontia.tables import ClinicRow

RowT = TypeVar("RowT", bound=ClinicRow)

# The server's clock at the time of execution, for statements that are built once.
NOW = bindparam("now", callable_=get_now, type_=DateTime(timezone=True))


def build_scope_condition(actor: Actor, table: type[ClinicRow]) -> ColumnElement[bool]:
    """Match the clinic's rows and, for a patient, only their own if `table` has a patient_id."""
    condition = col(table.clinic_id) == actor.clinic_id
    columns = class_mapper(table).columns
    if isinstance(actor, ClinicScope) and not actor.is_staff and "patient_id" in columns:
        return condition & (columns.patient_id == actor.patient_id)
    return condition


def select_in_scope(actor: Actor, table: type[RowT]) -> SelectOfScalar[RowT]:
    return select(table).where(build_scope_condition(actor, table))


async def get_row(session: AsyncSession, actor: Actor, table: type[RowT], row_id: UUID) -> RowT:
    statement = select_in_scope(actor, table).where(table.id == row_id)
    return await _get_one(session, statement, table)


async def lock_row(session: AsyncSession, actor: Actor, table: type[RowT], row_id: UUID) -> RowT:
    """Load the row's latest state and block its other writers until the transaction ends."""
    statement = (
        select_in_scope(actor, table)
        .where(table.id == row_id)
        # FOR NO KEY UPDATE does not block inserts of rows that reference this one.
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return await _get_one(session, statement, table)


async def _get_one(
    session: AsyncSession, statement: SelectOfScalar[RowT], table: type[RowT]
) -> RowT:
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise NotFoundError(entity=table.__name__)
    return row

"""The starting point of every read: rows limited to the caller's scope."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, DateTime, Uuid, and_, any_, bindparam
from sqlalchemy.orm import class_mapper
from sqlmodel import select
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
    columns = class_mapper(table).columns
    scope_values = _get_scope_values(actor, table)
    return and_(*(columns[name] == value for name, value in scope_values.items()))


def select_in_scope(actor: Actor, table: type[RowT]) -> SelectOfScalar[RowT]:
    return select(table).where(build_scope_condition(actor, table))


def bind_any_id(parameter_name: str) -> ColumnElement[Any]:
    """Compare with a list of ids. Unlike IN, ANY has one SQL text for lists of every length."""
    return any_(bindparam(parameter_name, type_=ARRAY(Uuid)))


async def get_row(session: AsyncSession, actor: Actor, table: type[RowT], row_id: UUID) -> RowT:
    return await _load_row(session, actor, table, row_id, for_update=False)


async def lock_row(session: AsyncSession, actor: Actor, table: type[RowT], row_id: UUID) -> RowT:
    """Load the row's latest state and block its other writers until the transaction ends."""
    return await _load_row(session, actor, table, row_id, for_update=True)


def _get_scope_values(actor: Actor, table: type[ClinicRow]) -> dict[str, UUID | None]:
    """Match the clinic's rows and, for a patient, only their own if `table` has a patient_id."""
    if isinstance(actor, ClinicScope) and not actor.is_staff and "patient_id" in table.model_fields:
        return {"clinic_id": actor.clinic_id, "patient_id": actor.patient_id}
    return {"clinic_id": actor.clinic_id}


async def _load_row(
    session: AsyncSession, actor: Actor, table: type[RowT], row_id: UUID, *, for_update: bool
) -> RowT:
    params = {"id": row_id, **_get_scope_values(actor, table)}
    statement = _build_lookup(table, tuple(params), for_update)
    row: RowT | None = (await session.exec(statement, params=params)).one_or_none()
    if row is None:
        raise NotFoundError(entity=table.__name__)
    return row


@cache
def _build_lookup(
    table: type[ClinicRow], column_names: tuple[str, ...], for_update: bool
) -> SelectOfScalar[Any]:
    statement = select(table).filter_by(**{name: bindparam(name) for name in column_names})
    if not for_update:
        return statement
    # FOR NO KEY UPDATE does not block inserts of rows that reference this one.
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)

"""Keyset pagination: a page costs the same wherever it is in the list."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Subquery, tuple_
from sqlalchemy.orm import class_mapper
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select, SelectOfScalar

from prontia.errors import InvalidInputError
from prontia.schemas import ApiModel
from prontia.tables import Row

RowT = TypeVar("RowT")


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=2_000)
    limit: int = Field(default=50, ge=1, le=500)


@dataclass(frozen=True)
class RowPage(Generic[RowT]):
    rows: Sequence[RowT]
    next_cursor: str | None


class SortKey:
    """Orders `table` by a non-null column, then by id. `value_type` validates a cursor's value."""

    def __init__(self, table: type[Row] | Subquery, column_name: str, value_type: Any) -> None:
        table_columns = (
            table.columns if isinstance(table, Subquery) else class_mapper(table).columns
        )
        self.columns = (table_columns[column_name], table_columns["id"])
        self._adapter = TypeAdapter(tuple[value_type, UUID])

    def encode_cursor(self, row: Any) -> str:
        values = (getattr(row, self.columns[0].name), row.id)
        return urlsafe_b64encode(self._adapter.dump_json(values)).decode()

    def decode_cursor(self, cursor: str) -> tuple[Any, UUID]:
        try:
            return self._adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError("cursor", reason="not a cursor of this list") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[RowT] | SelectOfScalar[RowT],
    sort_key: SortKey,
    query: PageQuery,
    *,
    descending: bool = False,
    params: Mapping[str, Any] | None = None,
) -> RowPage[RowT]:
    if query.cursor:
        position, cursor_position = tuple_(*sort_key.columns), sort_key.decode_cursor(query.cursor)
        is_after_cursor = position < cursor_position if descending else position > cursor_position
        statement = statement.where(is_after_cursor)
    ordering = [column.desc() if descending else column.asc() for column in sort_key.columns]
    # The extra row shows whether another page exists.
    statement = statement.order_by(*ordering).limit(query.limit + 1)
    rows = (await session.exec(statement, params=params)).all()
    if len(rows) <= query.limit:
        return RowPage(rows, None)
    return RowPage(rows[:-1], sort_key.encode_cursor(rows[-2]))

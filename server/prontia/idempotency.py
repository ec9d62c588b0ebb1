"""Safe retries of create requests that carry a client-generated id."""

from hashlib import sha256
from typing import TypeVar

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.database import acquire_lock
from prontia.errors import IdConflictError
from prontia.schemas import CreateRequest
from prontia.scope import Actor
from prontia.tables import IdempotentRow

RowT = TypeVar("RowT", bound=IdempotentRow)


def hash_request(actor: Actor, request: CreateRequest, *context: object) -> str:
    """Identify `request` and its author. `context` is input from outside the body, such as ids."""
    parts = [actor.clinic_id, actor.user_id, *context, request.model_dump_json()]
    return sha256("\n".join(str(part) for part in parts).encode()).hexdigest()


async def find_repeated_row(
    session: AsyncSession, table: type[RowT], request: CreateRequest, request_hash: str
) -> RowT | None:
    """Return the row that an earlier copy of `request` stored, waiting for one in progress."""
    if request.id is None:
        return None
    await acquire_lock(session, f"create:{request.id}")
    row = await session.get(table, request.id)
    if row is not None and row.request_hash != request_hash:
        raise IdConflictError("id", id=str(request.id))
    return row

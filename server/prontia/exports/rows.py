from typing import Any

from sqlalchemy import Row
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

BATCH_SIZE = 2_000


async def fetch_rows(session: AsyncSession, statement: Select[Any]) -> list[Row[Any]]:
    """Fetch in batches, so that a large result does not block the event loop."""
    result = await session.stream(statement.execution_options(yield_per=BATCH_SIZE))
    return [row async for batch in result.partitions() for row in batch]

"""The PostgreSQL engine and its sessions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import asyncpg
from sqlalchemy import bindparam, func
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.config import get_settings

CONNECT_TIMEOUT_SECONDS = 3

SessionFactory = async_sessionmaker[AsyncSession]

_ADVISORY_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("key"), 0)))


@asynccontextmanager
async def open_engine() -> AsyncIterator[AsyncEngine]:
    settings = get_settings()
    # asyncpg parses the URL itself because it accepts libpq's parameters, such as sslmode.
    connect = partial(asyncpg.connect, settings.database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )
    try:
        yield engine
    finally:
        await engine.dispose()


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


@asynccontextmanager
async def open_transaction() -> AsyncIterator[AsyncSession]:
    """Run one transaction on an engine of its own, for commands and scripts."""
    async with open_engine() as engine, create_session_factory(engine).begin() as session:
        yield session


async def acquire_lock(session: AsyncSession, key: str) -> None:
    """Serialize the transactions that pass the same `key`, until they end."""
    await session.exec(_ADVISORY_LOCK, params={"key": key})

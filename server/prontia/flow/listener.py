"""The connection on which a worker receives the appointment trigger's NOTIFY."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import asyncpg
import structlog
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from prontia.database import open_engine
from prontia.flow.broadcaster import Broadcaster
from prontia.schemas import ApiModel

CHANNEL = "appointment_changed"
# Identifies the connection in pg_stat_activity.
APPLICATION_NAME = "prontia_flow_listener"
RECONNECT_DELAY_SECONDS = 0.5
IDLE_CHECK_INTERVAL_SECONDS = 10
QUERY_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class ChangePayload(ApiModel):
    clinic_id: UUID
    appointment_id: UUID


@asynccontextmanager
async def run_listener() -> AsyncIterator[Broadcaster]:
    broadcaster = Broadcaster()
    # With an engine of its own, an event never waits for the requests' connection pool.
    async with open_engine() as engine:
        task = asyncio.create_task(_maintain_connection(engine, broadcaster))
        try:
            yield broadcaster
        finally:
            task.cancel()
            await asyncio.wait([task])


async def _maintain_connection(engine: AsyncEngine, broadcaster: Broadcaster) -> None:
    # PostgreSQL holds notifications back while the listening connection is in a transaction.
    autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    while True:
        try:
            async with autocommit_engine.connect() as connection:
                try:
                    await _relay_notifications(connection, broadcaster)
                finally:
                    await connection.invalidate()
        except Exception:
            # Logged once for each outage, not for each attempt.
            if broadcaster.listening.is_set():
                logger.warning("flow_listener_disconnected", exc_info=True)
        broadcaster.listening.clear()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _relay_notifications(connection: AsyncConnection, broadcaster: Broadcaster) -> None:
    """Raise when the connection is lost."""
    # None asks for a check of the connection.
    payloads: asyncio.Queue[str | None] = asyncio.Queue()
    driver: asyncpg.Connection = (await connection.get_raw_connection()).driver_connection
    driver.add_termination_listener(lambda _connection: payloads.put_nowait(None))
    await driver.execute(f"SET application_name = {APPLICATION_NAME}")
    await driver.add_listener(
        CHANNEL, lambda _connection, _pid, _channel, payload: payloads.put_nowait(payload)
    )
    broadcaster.listening.set()
    broadcaster.broadcast_ready()
    while True:
        payload = await _wait_for_payload(payloads)
        async with asyncio.timeout(QUERY_TIMEOUT_SECONDS):
            if payload is None:
                await driver.execute("SELECT 1")
            else:
                change = ChangePayload.model_validate_json(payload)
                await broadcaster.broadcast_change(
                    connection, change.clinic_id, change.appointment_id
                )


async def _wait_for_payload(payloads: asyncio.Queue[str | None]) -> str | None:
    """Return None when idle, because only a query detects a half-open connection."""
    try:
        async with asyncio.timeout(IDLE_CHECK_INTERVAL_SECONDS):
            return await payloads.get()
    except TimeoutError:
        return None

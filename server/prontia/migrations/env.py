"""Alembic's entry point."""

import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection, text
from sqlmodel import SQLModel

import prontia
from prontia.database import open_engine


def import_table_models() -> None:
    for path in Path(prontia.__file__).parent.glob("*/models.py"):
        import_module(f"prontia.{path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        # Several hosts may run `prontia migrate` during one deployment.
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('migrations'))"))
        context.run_migrations()


async def connect_and_migrate() -> None:
    async with open_engine() as engine, engine.connect() as connection:
        await connection.run_sync(run_migrations)


import_table_models()
asyncio.run(connect_and_migrate())

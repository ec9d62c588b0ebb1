"""Tasks on the database at DATABASE_URL: `python -m dev.database TASK`."""

import asyncio
import sys

import typer
from sqlmodel import select

from dev.database.administration import (
    create_missing_database,
    drop_database,
    exit_on_connection_error,
    list_clinic_ids,
)
from dev.database.demo.clinics import DEMO_CLINIC_IDS
from dev.database.demo.loader import load_demo_data
from prontia.clinics.models import Clinic
from prontia.database import open_transaction
from prontia.migrations import apply_migrations

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.command("create")
def create_and_migrate() -> None:
    asyncio.run(create_missing_database())
    apply_migrations()


@app.command("load-demo")
def load_demo() -> None:
    """Create and migrate the database, and load the demo data if it has no clinic."""
    create_and_migrate()
    asyncio.run(_load_demo_if_empty())


@app.command("reset-demo")
def reset_demo() -> None:
    asyncio.run(create_missing_database())
    clinic_ids = set(asyncio.run(list_clinic_ids()))
    if clinic_ids - DEMO_CLINIC_IDS:
        sys.exit(
            "The database holds a clinic that is not demo data, so nothing was erased. "
            "Set DATABASE_URL to another database."
        )
    if clinic_ids:
        asyncio.run(drop_database())
    load_demo()


@app.command("drop")
def drop_test_database() -> None:
    asyncio.run(drop_database())


async def _load_demo_if_empty() -> None:
    async with open_transaction() as session:
        if (await session.exec(select(Clinic.id))).first() is None:
            print("Loading the demo data.")
            await load_demo_data(session)


with exit_on_connection_error():
    app()

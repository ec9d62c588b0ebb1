"""Creating and dropping the database at DATABASE_URL."""

import sys
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from getpass import getuser
from uuid import UUID

import asyncpg
from pydantic import ValidationError
from sqlalchemy import make_url

from prontia.commands import describe_validation_error
from prontia.config import get_settings
from prontia.database import CONNECT_TIMEOUT_SECONDS

MAINTENANCE_DATABASE = "postgres"


@contextmanager
def exit_on_connection_error() -> Iterator[None]:
    """Replace the traceback of each common set-up problem with one line and its remedy."""
    try:
        yield
    except ValidationError as error:
        sys.exit(f"Invalid {describe_validation_error(error)}")
    except (OSError, asyncpg.CannotConnectNowError) as error:
        sys.exit(f"PostgreSQL is unreachable ({error}). Start it, or set DATABASE_URL.")
    except asyncpg.InvalidPasswordError:
        sys.exit(
            "PostgreSQL rejected the password. "
            "Set DATABASE_URL=postgresql://USER:PASSWORD@HOST/prontia_dev."
        )
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        sys.exit(
            f"PostgreSQL rejected the role ({error}). Set DATABASE_URL, "
            f"or run: sudo -u postgres createuser --createdb {_get_role_name()}"
        )
    except asyncpg.InsufficientPrivilegeError as error:
        sys.exit(
            f"The role lacks a privilege ({error.message}). "
            f"Run: sudo -u postgres psql -c 'ALTER ROLE \"{_get_role_name()}\" CREATEDB'"
        )


@asynccontextmanager
async def open_connection(database_name: str | None = None) -> AsyncIterator[asyncpg.Connection]:
    connection = await asyncpg.connect(
        get_settings().database_url, database=database_name, timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        yield connection
    finally:
        await connection.close()


async def create_missing_database() -> None:
    try:
        async with open_connection():
            return
    except asyncpg.InvalidCatalogNameError:
        async with open_connection(MAINTENANCE_DATABASE) as connection:
            await connection.execute(
                f"CREATE DATABASE {_quote_database_name()} TEMPLATE template0 ENCODING 'UTF8'"
            )


async def drop_database() -> None:
    # WITH (FORCE) fails for an ordinary role while autovacuum is connected.
    async with open_connection() as connection:
        await connection.execute("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND usename = current_user
                AND pid <> pg_backend_pid()
        """)
    async with open_connection(MAINTENANCE_DATABASE) as connection:
        await connection.execute(f"DROP DATABASE {_quote_database_name()}")


async def list_clinic_ids() -> list[UUID]:
    async with open_connection() as connection:
        try:
            return [row["id"] for row in await connection.fetch("SELECT id FROM clinic")]
        except asyncpg.UndefinedTableError:
            return []


def _quote_database_name() -> str:
    name = make_url(get_settings().database_url).database or ""
    return '"{}"'.format(name.replace('"', '""'))


def _get_role_name() -> str:
    return make_url(get_settings().database_url).username or getuser()

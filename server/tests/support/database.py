import asyncio
import os
import secrets
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import UUID

import asyncpg
from sqlalchemy import make_url, text
from sqlmodel import select, update

from prontia.accounts.memberships import load_scope
from prontia.accounts.tokens import TokenKind, decode_token
from tests.support.server import wait_until

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///"))
BLOCKED_QUERIES = text(
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


class Database:
    """Runs transactions on the event loop of the application under test."""

    def __init__(self, client):
        self.client = client

    def run_operation(self, operation, *args):
        """Return the result of `await operation(session, *args)`, committed."""

        async def run_and_commit():
            async with self.client.app_state["session_factory"]() as session:
                result = await operation(session, *args)
                await session.commit()
                return result

        return self.client.portal.call(run_and_commit)

    def send_before_commit(self, send_request, operation, *args):
        """Return the response to a request that starts while `operation` is uncommitted."""
        transaction = self.client.app_state["session_factory"].begin()
        with (
            ThreadPoolExecutor() as executor,
            self.client.portal.wrap_async_context_manager(transaction) as session,
        ):
            self.client.portal.call(operation, session, *args)
            future = executor.submit(send_request)
            wait_until(lambda: future.done() or self.execute_statement(BLOCKED_QUERIES).first())
        return future.result()

    def load_scope(self, member):
        auth_session_id = decode_token(TokenKind.ACCESS, member.access_token).auth_session_id
        return self.run_operation(load_scope, auth_session_id, UUID(member.clinic_id), None)

    def execute_statement(self, statement):
        return self.run_operation(lambda session: session.exec(statement))

    def insert_row(self, row):
        return self.run_operation(lambda session: session.merge(row))

    def update_row(self, table, row_id, **values):
        self.execute_statement(update(table).where(table.id == row_id).values(**values))

    def list_rows(self, table, **filters):
        statement = select(table).filter_by(**filters).order_by(table.created_at)
        return self.execute_statement(statement).all()


@contextmanager
def create_temporary_database(*, is_durable=False):
    name = f"prontia_test_{secrets.token_hex(6)}"
    _execute_on_server(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    if not is_durable:
        _execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off")
    try:
        yield _build_url(name)
    finally:
        _execute_on_server(f"DROP DATABASE {name}")


def _build_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


def _execute_on_server(sql):
    async def execute_sql():
        connection = await asyncpg.connect(_build_url("postgres"))
        try:
            await connection.execute(sql)
        finally:
            await connection.close()

    asyncio.run(execute_sql())

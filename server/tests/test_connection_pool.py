import asyncio

import asyncpg
from sqlmodel import func, select


async def terminate_backend(database_url, process_id):
    connection = await asyncpg.connect(database_url)
    # With a timeout, the function returns only after the process has exited.
    assert await connection.fetchval("SELECT pg_terminate_backend($1, 10000)", process_id)
    await connection.close()


def test_request_succeeds_after_postgresql_closes_a_pooled_connection(
    client, database, database_url
):
    process_id = database.execute_statement(select(func.pg_backend_pid())).one()
    asyncio.run(terminate_backend(database_url, process_id))

    assert client.get("/health").status_code == 200

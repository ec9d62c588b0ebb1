"""Runs the e2e tests' set-up without a new Python process for each step.

Each input line is `{"arguments": [...], "stdin": ...}` for a `prontia` command, or
`{"sql": ..., "parameters": [...]}`. Each output line is `{"result": ...}` or `{"error": ...}`.
"""

import asyncio
import json
import sys

from typer.testing import CliRunner

from dev.database.administration import open_connection
from prontia.cli import app


def run_command(arguments: list[str], stdin: str | None = None) -> dict[str, object]:
    result = CliRunner().invoke(app, arguments, input=stdin, catch_exceptions=False)
    return {"error": result.output} if result.exit_code else {"result": json.loads(result.stdout)}


async def run_sql(sql: str, parameters: list[object]) -> dict[str, object]:
    async with open_connection() as connection:
        return {"result": [dict(row) for row in await connection.fetch(sql, *parameters)]}


if __name__ == "__main__":
    for line in sys.stdin:
        request = json.loads(line)
        response = asyncio.run(run_sql(**request)) if "sql" in request else run_command(**request)
        print(json.dumps(response, default=str), flush=True)

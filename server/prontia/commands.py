"""What every command shares: one transaction, JSON output and one-line errors."""

import asyncio
import json
import sys
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager

import asyncpg
from pydantic import ValidationError
from sqlalchemy.exc import ProgrammingError
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.config import Settings
from prontia.database import open_transaction
from prontia.errors import ApiError, convert_validation_errors

CommandResult = dict[str, object]


@contextmanager
def exit_on_error() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        sys.exit(f"Error: {describe_validation_error(error)}")
    except ApiError as error:
        sys.exit(f"Error: {error.detail}")
    except ProgrammingError:
        sys.exit("Error: the database schema is missing or outdated; run `prontia migrate`")
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(f"Error: cannot connect to DATABASE_URL: {error}")


def run_command(operation: Callable[[AsyncSession], Awaitable[CommandResult]]) -> None:
    """Print the result of `operation` once its transaction has committed."""

    async def run_in_transaction() -> CommandResult:
        async with open_transaction() as session:
            return await operation(session)

    with exit_on_error():
        print_result(asyncio.run(run_in_transaction()))


def print_result(result: CommandResult) -> None:
    print(json.dumps(result, default=str))


def describe_validation_error(error: ValidationError) -> str:
    if error.title == Settings.__name__:
        first_error = error.errors()[0]
        return f"environment variable {str(first_error['loc'][0]).upper()}: {first_error['msg']}"
    return convert_validation_errors(error.errors()).detail

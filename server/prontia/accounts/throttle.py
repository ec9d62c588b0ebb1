"""A limit on failed guesses of a password or a code."""

from datetime import timedelta
from hashlib import sha256
from math import ceil

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.models import FailedAttempt
from prontia.clock import get_now
from prontia.database import acquire_lock
from prontia.errors import ThrottledError

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW = timedelta(minutes=15)


async def check_throttle(session: AsyncSession, key: str) -> None:
    """Raise if `key` is at its limit. Other attempts on `key` wait until the transaction ends."""
    await acquire_lock(session, _hash_key(key))
    window_start = get_now() - FAILURE_WINDOW
    statement = select(FailedAttempt.created_at).where(
        FailedAttempt.key_hash == _hash_key(key), FailedAttempt.created_at > window_start
    )
    failure_times = (await session.exec(statement)).all()
    if len(failure_times) >= MAX_FAILURE_COUNT:
        remaining_time = min(failure_times) - window_start
        raise ThrottledError(minutes=ceil(remaining_time / timedelta(minutes=1)))


async def commit_failed_attempt(session: AsyncSession, key: str) -> None:
    """Commit at once, because the error that the caller raises next rolls the request back."""
    session.add(FailedAttempt(key_hash=_hash_key(key)))
    await session.commit()


async def clear_failed_attempts(session: AsyncSession, key: str) -> None:
    await session.exec(delete(FailedAttempt).where(col(FailedAttempt.key_hash) == _hash_key(key)))


async def delete_expired_attempts(session: AsyncSession) -> None:
    is_expired = col(FailedAttempt.created_at) <= get_now() - FAILURE_WINDOW
    await session.exec(delete(FailedAttempt).where(is_expired))


def _hash_key(key: str) -> str:
    """Users sometimes type their password as the login, so a key is never stored."""
    return sha256(key.encode()).hexdigest()

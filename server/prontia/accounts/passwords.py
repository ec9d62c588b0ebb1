"""Password rules and hashing."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

import bcrypt

from prontia.accounts.codes import generate_code
from prontia.accounts.errors import InvalidPasswordError
from prontia.config import get_settings

MIN_PASSWORD_LENGTH = 8
# bcrypt raises above this length.
MAX_PASSWORD_BYTES = 72
# Lower case without look-alike characters, because the password is typed from a printed letter.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
TEMPORARY_PASSWORD_LENGTH = 12

# One thread for each worker, so that a burst of logins leaves CPU time for other requests.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="bcrypt")


def validate_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH or len(password.encode()) > MAX_PASSWORD_BYTES:
        raise InvalidPasswordError(minimum=MIN_PASSWORD_LENGTH, maximum=MAX_PASSWORD_BYTES)
    return password


def generate_temporary_password() -> str:
    return generate_code(TEMPORARY_PASSWORD_ALPHABET, TEMPORARY_PASSWORD_LENGTH)


async def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().bcrypt_rounds)
    future = _executor.submit(bcrypt.hashpw, password.encode(), salt)
    return (await asyncio.wrap_future(future)).decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the time of one bcrypt hash even when `password_hash` is None (an unknown login)."""
    if password_hash is None or len(password.encode()) > MAX_PASSWORD_BYTES:
        await hash_password("")
        return False
    future = _executor.submit(bcrypt.checkpw, password.encode(), password_hash.encode())
    return await asyncio.wrap_future(future)

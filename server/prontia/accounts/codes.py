"""Short secrets that people type: generation, and the form in which they are stored."""

import hmac
import re
import secrets

from prontia.config import get_settings


def generate_code(alphabet: str, length: int) -> str:
    return "".join(secrets.choice(alphabet) for _ in range(length))


def hash_code(code: str) -> str:
    """Ignore case, spaces and hyphens. The key prevents guessing a short code from a backup."""
    key = get_settings().jwt_secret.get_secret_value().encode()
    return hmac.digest(key, re.sub(r"[\s-]", "", code).upper().encode(), "sha256").hex()

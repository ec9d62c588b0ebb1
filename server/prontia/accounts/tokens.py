"""Signed tokens. Each kind is a separate JWT audience, so none works as another."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

import jwt

from prontia.accounts.models import AuthSession
from prontia.clock import get_now
from prontia.config import get_settings
from prontia.errors import UnauthenticatedError

ALGORITHM = "HS256"


class TokenKind(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"
    CONSOLE = "console"


TOKEN_LIFETIMES = {
    TokenKind.ACCESS: timedelta(minutes=15),
    TokenKind.REFRESH: timedelta(days=30),
    TokenKind.CONSOLE: timedelta(hours=8),
}


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    generation: int


def encode_token(kind: TokenKind, auth_session: AuthSession) -> str:
    payload = {
        "aud": kind,
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "generation": auth_session.generation,
        "exp": get_now() + TOKEN_LIFETIMES[kind],
    }
    return jwt.encode(payload, get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def decode_token(kind: TokenKind, token: str) -> TokenClaims:
    secret = get_settings().jwt_secret.get_secret_value()
    try:
        payload = jwt.decode(token, secret, algorithms=[ALGORITHM], audience=kind)
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return TokenClaims(UUID(payload["sid"]), payload["generation"])

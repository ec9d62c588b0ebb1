"""The life cycle of an AuthSession: login, refresh and logout."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.errors import (
    AccountBlockedError,
    InvalidCredentialsError,
    TemporaryPasswordExpiredError,
)
from prontia.accounts.models import AuthSession, User
from prontia.accounts.passwords import verify_password
from prontia.accounts.profile import get_account
from prontia.accounts.schemas import AuthResponse, LoginRequest
from prontia.accounts.throttle import check_throttle, commit_failed_attempt
from prontia.accounts.tokens import TOKEN_LIFETIMES, TokenKind, decode_token, encode_token
from prontia.clock import get_now
from prontia.errors import UnauthenticatedError


def get_login_throttle_key(login: str) -> str:
    return f"login:{login}"


async def find_user(session: AsyncSession, login: str) -> User | None:
    return (await session.exec(select(User).where(User.login == login))).one_or_none()


async def find_user_by_credentials(session: AsyncSession, login: str, password: str) -> User | None:
    """Return the locked user if `password` is correct, and otherwise count a failed attempt."""
    throttle_key = get_login_throttle_key(login)
    await check_throttle(session, throttle_key)
    user = await find_user(session, login)
    password_hash = user.password_hash if user else None
    # Return the connection to the pool while bcrypt runs.
    await session.commit()
    is_correct = await verify_password(password, password_hash)
    # Meanwhile, other attempts may have reached the limit, or the password may have changed.
    await check_throttle(session, throttle_key)
    if user and is_correct:
        await session.refresh(user, with_for_update={"key_share": True})
        if user.password_hash == password_hash:
            return user
    await commit_failed_attempt(session, throttle_key)
    return None


async def log_in(session: AsyncSession, request: LoginRequest) -> AuthResponse:
    user = await find_user_by_credentials(session, request.login, request.password)
    if user is None:
        raise InvalidCredentialsError
    check_user_enabled(user)
    user.locale = request.locale or user.locale or request.device_locale
    auth_session = AuthSession(
        user_id=user.id, expires_at=get_now() + TOKEN_LIFETIMES[TokenKind.REFRESH]
    )
    session.add(auth_session)
    return await _build_auth_response(session, user, auth_session)


async def refresh_tokens(session: AsyncSession, refresh_token: str) -> AuthResponse:
    claims = decode_token(TokenKind.REFRESH, refresh_token)
    auth_session = await session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None:
        raise UnauthenticatedError
    # The previous generation stays valid, because its response may have been lost.
    # An older one means that the token was copied.
    if claims.generation < auth_session.generation - 1:
        await session.delete(auth_session)
        await session.commit()
        raise UnauthenticatedError
    user = await get_authenticated_user(session, auth_session.id)
    auth_session.generation = claims.generation + 1
    auth_session.expires_at = get_now() + TOKEN_LIFETIMES[TokenKind.REFRESH]
    return await _build_auth_response(session, user, auth_session)


async def log_out(session: AsyncSession, refresh_token: str) -> None:
    claims = decode_token(TokenKind.REFRESH, refresh_token)
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == claims.auth_session_id))


async def get_authenticated_user(session: AsyncSession, auth_session_id: UUID) -> User:
    statement = select(User).join(AuthSession).where(AuthSession.id == auth_session_id)
    user = (await session.exec(statement)).one_or_none()
    if user is None:
        raise UnauthenticatedError
    check_user_enabled(user)
    return user


def check_user_enabled(user: User) -> None:
    if user.is_blocked:
        raise AccountBlockedError
    if user.password_expires_at is not None and user.password_expires_at <= get_now():
        raise TemporaryPasswordExpiredError


async def delete_expired_auth_sessions(session: AsyncSession) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.expires_at) <= get_now()))


async def _build_auth_response(
    session: AsyncSession, user: User, auth_session: AuthSession
) -> AuthResponse:
    account = await get_account(session, user)
    return AuthResponse(
        user=account.user,
        memberships=account.memberships,
        access_token=encode_token(TokenKind.ACCESS, auth_session),
        refresh_token=encode_token(TokenKind.REFRESH, auth_session),
    )

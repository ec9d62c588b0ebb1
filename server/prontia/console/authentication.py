"""A manager's AuthSession in the console."""

from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.authentication import check_user_enabled, find_user_by_credentials
from prontia.accounts.errors import InvalidCredentialsError
from prontia.accounts.memberships import list_memberships
from prontia.accounts.models import AuthSession
from prontia.accounts.schemas import LoginRequest, MembershipRead
from prontia.accounts.tokens import TOKEN_LIFETIMES, TokenKind, encode_token
from prontia.clock import get_now
from prontia.errors import ForbiddenError
from prontia.scope import Role


async def log_in_manager(session: AsyncSession, request: LoginRequest) -> str:
    """Return the token for the session cookie."""
    user = await find_user_by_credentials(session, request.login, request.password)
    if user is None:
        raise InvalidCredentialsError
    check_user_enabled(user)
    await require_manager_memberships(session, user.id)
    expires_at = get_now() + TOKEN_LIFETIMES[TokenKind.CONSOLE]
    auth_session = AuthSession(user_id=user.id, expires_at=expires_at)
    session.add(auth_session)
    return encode_token(TokenKind.CONSOLE, auth_session)


async def log_out_manager(session: AsyncSession, auth_session_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == auth_session_id))


async def require_manager_memberships(session: AsyncSession, user_id: UUID) -> list[MembershipRead]:
    memberships = await list_memberships(session, user_id)
    manager_memberships = [item for item in memberships if item.role is Role.MANAGER]
    if not manager_memberships:
        raise ForbiddenError
    return manager_memberships

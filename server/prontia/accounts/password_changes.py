"""Replacement of a password, by its user or by an administrator."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.authentication import find_user_by_credentials, get_login_throttle_key
from prontia.accounts.errors import IncorrectPasswordError, PasswordUnchangedError
from prontia.accounts.models import AuthSession, Membership, User
from prontia.accounts.passwords import generate_temporary_password, hash_password, verify_password
from prontia.accounts.schemas import PasswordChangeRequest
from prontia.accounts.throttle import clear_failed_attempts
from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clock import get_now
from prontia.scope import Actor

TEMPORARY_PASSWORD_LIFETIME = timedelta(days=7)


async def change_password(
    session: AsyncSession, user: User, auth_session_id: UUID, request: PasswordChangeRequest
) -> None:
    """Set the user's own password, and revoke every AuthSession except `auth_session_id`."""
    if user.password_expires_at is None:
        current_password = request.current_password or ""
        if await find_user_by_credentials(session, user.login, current_password) is None:
            raise IncorrectPasswordError("currentPassword")
    if await verify_password(request.new_password, user.password_hash):
        raise PasswordUnchangedError("newPassword")
    await set_password(session, user, request.new_password, auth_session_id)
    await record_account_event(session, user, AuditAction.PASSWORD_CHANGED, author=user)


async def reset_password(session: AsyncSession, user: User, author: User | None) -> str:
    """Return a new temporary password. `author` is None for the operator's command."""
    temporary_password = generate_temporary_password()
    await set_password(session, user, temporary_password)
    user.password_expires_at = get_now() + TEMPORARY_PASSWORD_LIFETIME
    # Whoever held the account before must not get it back through an address that they confirmed.
    user.email_confirmed_at = None
    await record_account_event(session, user, AuditAction.PASSWORD_RESET, author)
    return temporary_password


async def set_password(
    session: AsyncSession, user: User, password: str, retained_auth_session_id: UUID | None = None
) -> None:
    user.password_hash = await hash_password(password)
    user.password_expires_at = None
    await clear_failed_attempts(session, get_login_throttle_key(user.login))
    await session.exec(
        delete(AuthSession).where(
            col(AuthSession.user_id) == user.id, col(AuthSession.id) != retained_auth_session_id
        )
    )


async def record_account_event(
    session: AsyncSession, user: User, action: AuditAction, author: User | None
) -> None:
    """Record a change to `user` in the audit log of each clinic that they belong to."""
    statement = select(Membership.clinic_id).where(Membership.user_id == user.id).distinct()
    for clinic_id in await session.exec(statement):
        actor = Actor(
            clinic_id=clinic_id,
            user_id=author.id if author else None,
            user_name=author.display_name if author else None,
        )
        record_event(session, actor, action, AuditEntity.ACCOUNT, user.id)

"""Password reset by mail, to an address that the user confirmed while authenticated."""

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.authentication import find_user, find_user_by_credentials
from prontia.accounts.errors import IncorrectPasswordError, InvalidCodeError, MailDisabledError
from prontia.accounts.mailed_codes import consume_code, send_code
from prontia.accounts.models import CodePurpose, User
from prontia.accounts.password_changes import record_account_event, set_password
from prontia.accounts.schemas import EmailChangeRequest, PasswordResetRequest, RecoveryEmailRead
from prontia.accounts.throttle import check_throttle, commit_failed_attempt
from prontia.audit.models import AuditAction
from prontia.clock import get_now
from prontia.mail.queue import is_mail_enabled


def get_recovery_email(user: User) -> RecoveryEmailRead:
    return RecoveryEmailRead(
        email=user.email,
        is_confirmed=_get_confirmed_email(user) is not None,
        is_mail_enabled=is_mail_enabled(),
    )


async def request_email_change(
    session: AsyncSession, user: User, request: EmailChangeRequest
) -> None:
    await _count_code_request(session, user.login)
    if await find_user_by_credentials(session, user.login, request.password) is None:
        raise IncorrectPasswordError("password")
    await send_code(session, user, CodePurpose.EMAIL_CONFIRMATION, request.email)


async def confirm_email(session: AsyncSession, user: User, code: str) -> None:
    _user, email = await consume_code(session, user.login, CodePurpose.EMAIL_CONFIRMATION, code)
    user.email = email
    user.email_confirmed_at = get_now()
    await record_account_event(session, user, AuditAction.UPDATED, author=user)


async def request_password_reset(session: AsyncSession, login: str) -> None:
    """Give the same result for every `login`, so that none is revealed to exist."""
    await _count_code_request(session, login)
    user = await find_user(session, login)
    if user and not user.is_blocked and (email := _get_confirmed_email(user)):
        await send_code(session, user, CodePurpose.PASSWORD_RESET, email)


async def complete_password_reset(session: AsyncSession, request: PasswordResetRequest) -> None:
    user, email = await consume_code(
        session, request.login, CodePurpose.PASSWORD_RESET, request.code
    )
    if email != _get_confirmed_email(user):
        raise InvalidCodeError("code")
    await set_password(session, user, request.new_password)
    await record_account_event(session, user, AuditAction.PASSWORD_RESET, author=user)


def _get_confirmed_email(user: User) -> str | None:
    return user.email if user.email_confirmed_at else None


async def _count_code_request(session: AsyncSession, login: str) -> None:
    """Throttle every request like a failure, which bounds the mail that one login can cause."""
    if not is_mail_enabled():
        raise MailDisabledError
    throttle_key = f"code_request:{login}"
    await check_throttle(session, throttle_key)
    await commit_failed_attempt(session, throttle_key)

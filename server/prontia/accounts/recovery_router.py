from fastapi import APIRouter, status

from prontia.accounts import recovery
from prontia.accounts.schemas import (
    CodeRequest,
    EmailChangeRequest,
    MailStatusRead,
    PasswordResetRequest,
    RecoveryEmailRead,
    ResetCodeRequest,
)
from prontia.dependencies import CurrentUser, Session
from prontia.mail.queue import is_mail_enabled

router = APIRouter(tags=["accounts"])


@router.get("/auth/password-reset")
async def get_mail_status() -> MailStatusRead:
    return MailStatusRead(is_mail_enabled=is_mail_enabled())


@router.post("/auth/password-reset/code", status_code=status.HTTP_204_NO_CONTENT)
async def request_password_reset(session: Session, request: ResetCodeRequest) -> None:
    await recovery.request_password_reset(session, request.login)


@router.post("/auth/password-reset", status_code=status.HTTP_204_NO_CONTENT)
async def complete_password_reset(session: Session, request: PasswordResetRequest) -> None:
    await recovery.complete_password_reset(session, request)


@router.get("/me/email")
async def get_recovery_email(user: CurrentUser) -> RecoveryEmailRead:
    return recovery.get_recovery_email(user)


@router.post("/me/email/code", status_code=status.HTTP_204_NO_CONTENT)
async def request_email_change(
    session: Session, user: CurrentUser, request: EmailChangeRequest
) -> None:
    await recovery.request_email_change(session, user, request)


@router.post("/me/email")
async def confirm_email(
    session: Session, user: CurrentUser, request: CodeRequest
) -> RecoveryEmailRead:
    await recovery.confirm_email(session, user, request.code)
    return recovery.get_recovery_email(user)

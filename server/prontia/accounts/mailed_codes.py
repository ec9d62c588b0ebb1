"""Single-use codes that prove access to a mailbox."""

from datetime import timedelta
from string import digits

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.codes import generate_code, hash_code
from prontia.accounts.errors import InvalidCodeError
from prontia.accounts.models import CodePurpose, MailedCode, User
from prontia.accounts.throttle import check_throttle, commit_failed_attempt
from prontia.clock import get_now
from prontia.i18n import Locale, Message
from prontia.mail.queue import enqueue_mail

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30

SUBJECTS = {
    CodePurpose.EMAIL_CONFIRMATION: Message(
        en="Confirm your e-mail", pt="Confirme seu e-mail", es="Confirma tu correo"
    ),
    CodePurpose.PASSWORD_RESET: Message(
        en="Reset your password", pt="Redefina sua senha", es="Restablece tu contraseña"
    ),
}
INSTRUCTION = Message(
    en="Type this code in the Prontia app: {code}",
    pt="Digite este código no app Prontia: {code}",
    es="Escribe este código en la app Prontia: {code}",
)
WARNING = Message(
    en="It works for {minutes} minutes. If you didn't ask for it, ignore this message.",
    pt="Ele vale por {minutes} minutos. Se você não o pediu, ignore esta mensagem.",
    es="Sirve durante {minutes} minutos. Si no lo pediste, ignora este mensaje.",
)


async def send_code(session: AsyncSession, user: User, purpose: CodePurpose, email: str) -> None:
    """Mail a code that replaces the user's earlier one for `purpose`."""
    await session.exec(
        delete(MailedCode).where(
            col(MailedCode.user_id) == user.id, col(MailedCode.purpose) == purpose
        )
    )
    code = generate_code(digits, CODE_LENGTH)
    session.add(
        MailedCode(
            user_id=user.id,
            purpose=purpose,
            email=email,
            code_hash=hash_code(code),
            expires_at=get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    locale = user.locale or Locale.PT
    paragraphs = [
        INSTRUCTION.translate(locale, code=code),
        WARNING.translate(locale, minutes=CODE_LIFETIME_MINUTES),
    ]
    enqueue_mail(session, None, email, SUBJECTS[purpose].translate(locale), paragraphs)


async def consume_code(
    session: AsyncSession, login: str, purpose: CodePurpose, code: str
) -> tuple[User, str]:
    """Return the user with `login`, and the address that `code` was sent to."""
    throttle_key = f"{purpose}:{login}"
    await check_throttle(session, throttle_key)
    statement = (
        select(User, MailedCode)
        .join(MailedCode)
        .where(
            User.login == login,
            MailedCode.purpose == purpose,
            MailedCode.code_hash == hash_code(code),
            MailedCode.expires_at > get_now(),
        )
    )
    row = (await session.exec(statement)).first()
    if row is None:
        await commit_failed_attempt(session, throttle_key)
        raise InvalidCodeError("code")
    user, mailed_code = row
    await session.delete(mailed_code)
    return user, mailed_code.email


async def delete_expired_mailed_codes(session: AsyncSession) -> None:
    await session.exec(delete(MailedCode).where(col(MailedCode.expires_at) <= get_now()))

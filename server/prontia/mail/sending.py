"""The job that empties the mail queue."""

import asyncio
from datetime import timedelta

import structlog
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clock import get_now
from prontia.mail.models import QueuedMail
from prontia.mail.queue import is_mail_enabled
from prontia.mail.smtp import send_mail

FIRST_RETRY_DELAY = timedelta(seconds=30)
# Eight doublings of FIRST_RETRY_DELAY are about two hours.
MAX_BACKOFF_EXPONENT = 8
MAIL_LIFETIME = timedelta(days=3)

logger = structlog.get_logger()


async def send_queued_mail(session: AsyncSession) -> None:
    while is_mail_enabled() and (mail := await _lock_due_mail(session)):
        try:
            await asyncio.to_thread(send_mail, mail)
        # SMTPException is an OSError. A ValueError is an address that SMTP cannot carry.
        except (OSError, ValueError) as error:
            logger.warning("mail_failed", mail_id=str(mail.id), error=type(error).__name__)
            exponent = min(mail.failure_count, MAX_BACKOFF_EXPONENT)
            mail.next_attempt_at = get_now() + FIRST_RETRY_DELAY * 2**exponent
            mail.failure_count += 1
        else:
            await session.delete(mail)
        await session.commit()


async def delete_expired_mail(session: AsyncSession) -> None:
    is_expired = col(QueuedMail.created_at) <= get_now() - MAIL_LIFETIME
    await session.exec(delete(QueuedMail).where(is_expired))


async def _lock_due_mail(session: AsyncSession) -> QueuedMail | None:
    statement = (
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= get_now())
        .order_by(col(QueuedMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return (await session.exec(statement)).first()

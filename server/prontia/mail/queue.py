"""Queueing of mail in the caller's transaction, so that an SMTP outage fails no request."""

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Clinic
from prontia.config import get_settings
from prontia.mail.models import QueuedMail


def is_mail_enabled() -> bool:
    return bool(get_settings().smtp_host)


def enqueue_mail(
    session: AsyncSession,
    clinic: Clinic | None,
    recipient: str,
    subject: str,
    paragraphs: list[str],
) -> None:
    """Do nothing if mail is off. `clinic` is None for mail about the user's own account."""
    if is_mail_enabled():
        session.add(
            QueuedMail(
                sender_name=clinic.name if clinic else "Prontia",
                recipient=recipient,
                subject=subject,
                paragraphs=paragraphs,
            )
        )

"""The job that deletes the notifications which no inbox shows any more."""

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clock import get_now
from prontia.notifications.inbox import INBOX_PERIOD
from prontia.notifications.models import Notification


async def delete_expired_notifications(session: AsyncSession) -> None:
    is_expired = col(Notification.created_at) <= get_now() - INBOX_PERIOD
    await session.exec(delete(Notification).where(is_expired))

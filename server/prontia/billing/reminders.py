"""The job that reminds patients of titles that are about to fall due."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.billing.models import Title
from prontia.billing.rules import IS_TITLE_OUTSTANDING
from prontia.clinics.models import Clinic
from prontia.clock import get_now, get_today
from prontia.notifications.delivery import NotificationContent, notify_patient
from prontia.notifications.models import NotificationKind
from prontia.scope import create_system_actor

REMINDER_LEAD_TIME = timedelta(days=3)


async def notify_due_titles(session: AsyncSession) -> None:
    for timezone_name in await session.exec(select(Clinic.timezone).distinct()):
        today = get_today(ZoneInfo(timezone_name))
        statement = (
            select(Title)
            .join(Clinic)
            .where(
                Clinic.timezone == timezone_name,
                IS_TITLE_OUTSTANDING,
                col(Title.due_date).between(today, today + REMINDER_LEAD_TIME),
                col(Title.reminded_at).is_(None),
            )
            # A locked title is being handled by another worker, or waits for the next run.
            .with_for_update(of=Title, key_share=True, skip_locked=True)
        )
        for title in await session.exec(statement):
            await _send_reminder(session, title)


async def _send_reminder(session: AsyncSession, title: Title) -> None:
    title.reminded_at = get_now()
    details = {"amount": str(title.balance), "dueDate": title.due_date.isoformat()}
    content = NotificationContent(NotificationKind.TITLE_DUE, title.id, details)
    await notify_patient(session, create_system_actor(title.clinic_id), title.patient_id, content)

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.notifications.delivery import NotificationContent, notify_patient
from prontia.notifications.models import NotificationKind
from prontia.scope import create_system_actor
from prontia.waitlist.models import SlotOffer


async def notify_offer(
    session: AsyncSession, offer: SlotOffer, professional_name: str, kind: NotificationKind
) -> None:
    details = {"start": offer.start.isoformat(), "professionalName": professional_name}
    content = NotificationContent(kind, offer.id, details)
    await notify_patient(session, create_system_actor(offer.clinic_id), offer.patient_id, content)

"""Creation of notifications, in the transaction of the change that they report."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from prontia.accounts.memberships import IS_MEMBERSHIP_IN_FORCE
from prontia.accounts.models import Membership
from prontia.notifications.mail import enqueue_notification_mail
from prontia.notifications.models import Notification, NotificationKind
from prontia.scope import Actor

_OTHER_MEMBERS = select(Membership.id).where(
    IS_MEMBERSHIP_IN_FORCE, col(Membership.user_id).is_distinct_from(bindparam("actor_user_id"))
)
_PATIENT_MEMBERS = _OTHER_MEMBERS.where(Membership.patient_id == bindparam("recipient_id"))
_PROFESSIONAL_MEMBERS = _OTHER_MEMBERS.where(
    Membership.professional_id == bindparam("recipient_id")
)


@dataclass(frozen=True)
class NotificationContent:
    """NotificationKind documents `entity_id` and `details`, which hold no clinical text."""

    kind: NotificationKind
    entity_id: UUID
    details: dict[str, str] = field(default_factory=dict)


async def notify_patient(
    session: AsyncSession, actor: Actor, patient_id: UUID, content: NotificationContent
) -> None:
    """Notify the patient and their guardians, except `actor`."""
    await _notify_members(session, actor, _PATIENT_MEMBERS, patient_id, content)
    await enqueue_notification_mail(session, patient_id, content.kind, content.details)


async def notify_professional(
    session: AsyncSession, actor: Actor, professional_id: UUID, content: NotificationContent
) -> None:
    """Notify the staff members linked to the professional, except `actor`."""
    await _notify_members(session, actor, _PROFESSIONAL_MEMBERS, professional_id, content)


async def _notify_members(
    session: AsyncSession,
    actor: Actor,
    statement: SelectOfScalar[UUID],
    recipient_id: UUID,
    content: NotificationContent,
) -> None:
    params = {"recipient_id": recipient_id, "actor_user_id": actor.user_id}
    session.add_all(
        Notification(
            clinic_id=actor.clinic_id,
            membership_id=membership_id,
            kind=content.kind,
            entity_id=content.entity_id,
            details=content.details,
        )
        for membership_id in await session.exec(statement, params=params)
    )

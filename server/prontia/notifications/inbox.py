"""A user's inbox: the recent notifications of all their memberships in force."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func
from sqlmodel import and_, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.memberships import IS_MEMBERSHIP_IN_FORCE
from prontia.accounts.models import Membership
from prontia.clock import get_now
from prontia.errors import NotFoundError
from prontia.notifications.models import Notification
from prontia.notifications.schemas import NotificationRead
from prontia.pagination import PageQuery, SortKey, fetch_page
from prontia.schemas import Instant, Page

# Bounds the index range that each query reads, however long the user's history is.
INBOX_PERIOD = timedelta(days=30)

_SORT_KEY = SortKey(Notification, "created_at", Instant)
_IS_UNREAD = col(Notification.read_at).is_(None)


async def list_notifications(
    session: AsyncSession, user_id: UUID, query: PageQuery
) -> Page[NotificationRead]:
    statement = select(Notification).where(_build_inbox_condition(user_id))
    page = await fetch_page(session, statement, _SORT_KEY, query, descending=True)
    items = [NotificationRead.from_row(row) for row in page.rows]
    return Page(items=items, next_cursor=page.next_cursor)


async def count_unread_notifications(session: AsyncSession, user_id: UUID) -> int:
    statement = select(func.count()).where(_build_inbox_condition(user_id), _IS_UNREAD)
    return (await session.exec(statement)).one()


async def mark_notification_read(
    session: AsyncSession, user_id: UUID, notification_id: UUID
) -> None:
    statement = select(Notification).where(
        _build_inbox_condition(user_id), Notification.id == notification_id
    )
    notification = (await session.exec(statement)).one_or_none()
    if notification is None:
        raise NotFoundError(entity="Notification")
    notification.read_at = notification.read_at or get_now()


async def mark_inbox_read(session: AsyncSession, user_id: UUID) -> None:
    statement = update(Notification).where(_build_inbox_condition(user_id), _IS_UNREAD)
    await session.exec(statement.values(read_at=get_now()))


def _build_inbox_condition(user_id: UUID) -> ColumnElement[bool]:
    membership_ids = select(Membership.id).where(
        Membership.user_id == user_id, IS_MEMBERSHIP_IN_FORCE
    )
    return and_(
        col(Notification.membership_id).in_(membership_ids),
        Notification.created_at > get_now() - INBOX_PERIOD,
    )

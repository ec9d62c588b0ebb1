from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status

from prontia.dependencies import CurrentUser, Session
from prontia.notifications import inbox
from prontia.notifications.schemas import InboxSummaryRead, NotificationRead
from prontia.pagination import PageQuery
from prontia.schemas import Page

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: Session, user: CurrentUser, query: Annotated[PageQuery, Query()]
) -> Page[NotificationRead]:
    return await inbox.list_notifications(session, user.id, query)


@router.get("/notifications/summary")
async def get_inbox_summary(session: Session, user: CurrentUser) -> InboxSummaryRead:
    return InboxSummaryRead(unread_count=await inbox.count_unread_notifications(session, user.id))


@router.post("/notifications/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_inbox_read(session: Session, user: CurrentUser) -> None:
    await inbox.mark_inbox_read(session, user.id)


@router.post("/notifications/{notification_id}/read", status_code=status.HTTP_204_NO_CONTENT)
async def mark_notification_read(
    session: Session, user: CurrentUser, notification_id: UUID
) -> None:
    await inbox.mark_notification_read(session, user.id, notification_id)

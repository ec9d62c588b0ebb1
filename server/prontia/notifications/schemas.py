from datetime import datetime
from uuid import UUID

from prontia.notifications.models import NotificationKind
from prontia.schemas import ApiModel


class NotificationRead(ApiModel):
    id: UUID
    clinic_id: UUID
    membership_id: UUID
    kind: NotificationKind
    entity_id: UUID
    details: dict[str, str]
    created_at: datetime
    read_at: datetime | None


class InboxSummaryRead(ApiModel):
    unread_count: int

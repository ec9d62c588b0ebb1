from datetime import datetime

from sqlalchemy import ARRAY, String
from sqlmodel import Field

from prontia.clock import get_now
from prontia.tables import Row


class QueuedMail(Row, table=True):
    """Deleted once it is sent, because it can hold a temporary password or a code."""

    __tablename__ = "queued_mail"

    sender_name: str
    recipient: str
    subject: str
    paragraphs: list[str] = Field(sa_type=ARRAY(String))
    failure_count: int = 0
    next_attempt_at: datetime = Field(default_factory=get_now)

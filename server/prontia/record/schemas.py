from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from prontia.anamnesis.models import AnamnesisStatus
from prontia.attachments.models import AttachmentLabel
from prontia.documents.models import DocumentStatus, DocumentType
from prontia.plans.models import PlanStatus
from prontia.scheduling.models import AppointmentStatus
from prontia.schemas import ApiModel


class TimelineEvent(ApiModel):
    id: UUID
    occurred_at: datetime


class TimelineAppointment(TimelineEvent):
    kind: Literal["appointment"]
    service: str
    professional_name: str
    status: AppointmentStatus
    confirmed_at: datetime | None


class TimelineDocument(TimelineEvent):
    kind: Literal["document"]
    type: DocumentType
    title: str
    author_name: str
    status: DocumentStatus
    is_withdrawn: bool


class TimelineAnamnesis(TimelineEvent):
    kind: Literal["anamnesis"]
    name: str
    status: AnamnesisStatus


class TimelinePlan(TimelineEvent):
    kind: Literal["plan"]
    title: str
    total: Decimal
    status: PlanStatus


class TimelinePayment(TimelineEvent):
    kind: Literal["payment"]
    title_id: UUID
    description: str
    amount: Decimal
    is_reversed: bool


class TimelineAttachments(TimelineEvent):
    """One day's attachments that have the same label."""

    kind: Literal["attachments"]
    label: AttachmentLabel
    image_count: int


class TimelineEntry(RootModel[TimelineEvent]):
    root: (
        TimelineAppointment
        | TimelineDocument
        | TimelineAnamnesis
        | TimelinePlan
        | TimelinePayment
        | TimelineAttachments
    ) = Field(discriminator="kind")

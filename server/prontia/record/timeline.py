"""Everything in a patient's record, latest first, in one query."""

from datetime import time
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Date, String, Time, Uuid, bindparam, cast, func, literal, union_all
from sqlalchemy.orm import class_mapper
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.anamnesis.models import AnamnesisResponse
from prontia.attachments.models import Attachment
from prontia.billing.models import Payment, Title
from prontia.clinics.models import Professional
from prontia.documents.models import Document
from prontia.pagination import PageQuery, SortKey, fetch_page
from prontia.patients.models import Patient
from prontia.plans.models import TreatmentPlan
from prontia.queries import get_row
from prontia.record.schemas import TimelineEntry
from prontia.scheduling.models import Appointment
from prontia.schemas import Instant, Page
from prontia.scope import ClinicScope
from prontia.tables import ClinicRow

_PATIENT_ID = bindparam("patient_id", type_=Uuid)
_TIMEZONE = bindparam("timezone", type_=String)


def _select_entries(
    table: type[ClinicRow], row_id: Any, occurred_at: Any, **fields: Any
) -> Select[Any]:
    """Select the patient's rows of `table`. `fields` are those of the kind's schema."""
    keys_and_values = [item for pair in fields.items() for item in pair]
    statement: Select[Any] = Select(
        row_id.label("id"),
        occurred_at.label("occurred_at"),
        func.json_build_object(*keys_and_values, type_=JSON).label("fields"),
    )
    return statement.select_from(table).where(class_mapper(table).c.patient_id == _PATIENT_ID)


_APPOINTMENTS = _select_entries(
    Appointment,
    Appointment.id,
    Appointment.start,
    kind="appointment",
    service=Appointment.service,
    professional_name=Professional.name,
    status=Appointment.status,
    confirmed_at=Appointment.confirmed_at,
).join(Professional)

_DOCUMENTS = _select_entries(
    Document,
    Document.id,
    func.coalesce(Document.released_at, Document.created_at),
    kind="document",
    type=Document.type,
    title=Document.title,
    author_name=Document.author_name,
    status=Document.status,
    is_withdrawn=col(Document.withdrawn_at).is_not(None),
)

_ANAMNESES = _select_entries(
    AnamnesisResponse,
    AnamnesisResponse.id,
    func.coalesce(AnamnesisResponse.submitted_at, AnamnesisResponse.created_at),
    kind="anamnesis",
    name=AnamnesisResponse.name,
    status=AnamnesisResponse.status,
)

_PLANS = _select_entries(
    TreatmentPlan,
    TreatmentPlan.id,
    TreatmentPlan.created_at,
    kind="plan",
    title=TreatmentPlan.title,
    total=cast(TreatmentPlan.total, String),
    status=TreatmentPlan.status,
)

_PAYMENT_DAY_END = func.timezone(_TIMEZONE, col(Payment.paid_at) + literal(time(23, 59), Time))
_PAYMENTS = _select_entries(
    Payment,
    Payment.id,
    # A payment that was recorded on a later day belongs to the day on which it was paid.
    func.least(Payment.created_at, _PAYMENT_DAY_END),
    kind="payment",
    title_id=Payment.title_id,
    description=Title.description,
    amount=cast(Payment.amount, String),
    is_reversed=col(Payment.reversed_at).is_not(None),
).join(Title)

_ATTACHMENTS = _select_entries(
    Attachment,
    cast(func.min(cast(Attachment.id, String)), Uuid),
    func.max(Attachment.created_at),
    kind="attachments",
    label=Attachment.label,
    image_count=func.count(),
).group_by(Attachment.label, cast(func.timezone(_TIMEZONE, Attachment.created_at), Date))

_ENTRIES = union_all(
    _APPOINTMENTS, _DOCUMENTS, _ANAMNESES, _PLANS, _PAYMENTS, _ATTACHMENTS
).subquery()
_STATEMENT: Select[Any] = Select(*_ENTRIES.c)
_SORT_KEY = SortKey(_ENTRIES, "occurred_at", Instant)


async def list_timeline(
    session: AsyncSession, scope: ClinicScope, patient_id: UUID, query: PageQuery
) -> Page[TimelineEntry]:
    """The caller must check that `scope` is staff, because drafts are included."""
    patient = await get_row(session, scope, Patient, patient_id)
    params = {"patient_id": patient.id, "timezone": scope.timezone.key}
    page = await fetch_page(session, _STATEMENT, _SORT_KEY, query, descending=True, params=params)
    items = [
        TimelineEntry.model_validate({"id": row.id, "occurred_at": row.occurred_at, **row.fields})
        for row in page.rows
    ]
    return Page(items=items, next_cursor=page.next_cursor)

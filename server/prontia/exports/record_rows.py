"""Every row of one patient's record, and its JSON form."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy.orm import class_mapper
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.anamnesis.models import AnamnesisResponse
from prontia.attachments.models import Attachment
from prontia.billing.models import Payment, Title
from prontia.clinics.models import Professional
from prontia.documents.models import Document, Signature
from prontia.patients.models import Patient
from prontia.plans.models import PlanItem, TreatmentPlan
from prontia.queries import RowT, select_in_scope
from prontia.scheduling.models import Appointment
from prontia.scope import Actor
from prontia.tables import ClinicRow
from prontia.waitlist.models import Recall

# Internal values, and the signature's image, which is a file of the archive.
_OMITTED_COLUMNS = {
    "request_hash",
    "check_in_code",
    "sort_name",
    "sort_position",
    "search_text",
    "image",
}


@dataclass(frozen=True)
class RecordRows:
    appointments: Sequence[Appointment]
    professionals: Sequence[Professional]
    recalls: Sequence[Recall]
    anamnesis_responses: Sequence[AnamnesisResponse]
    documents: Sequence[Document]
    signatures: Sequence[Signature]
    plans: Sequence[TreatmentPlan]
    plan_items: Sequence[PlanItem]
    titles: Sequence[Title]
    payments: Sequence[Payment]
    attachments: Sequence[Attachment]


async def load_record_rows(session: AsyncSession, actor: Actor, patient_id: UUID) -> RecordRows:
    async def list_rows(table: type[RowT], column_name: str, ids: set[UUID]) -> Sequence[RowT]:
        column = class_mapper(table).columns[column_name]
        statement = select_in_scope(actor, table).where(column.in_(ids))
        return (await session.exec(statement.order_by(col(table.created_at)))).all()

    async def list_patient_rows(table: type[RowT]) -> Sequence[RowT]:
        return await list_rows(table, "patient_id", {patient_id})

    appointments = await list_patient_rows(Appointment)
    documents = await list_patient_rows(Document)
    plans = await list_patient_rows(TreatmentPlan)
    professional_ids = {appointment.professional_id for appointment in appointments}
    professional_ids |= {plan.professional_id for plan in plans}
    return RecordRows(
        appointments=appointments,
        professionals=await list_rows(Professional, "id", professional_ids),
        recalls=await list_patient_rows(Recall),
        anamnesis_responses=await list_patient_rows(AnamnesisResponse),
        documents=documents,
        signatures=await list_rows(Signature, "document_id", {row.id for row in documents}),
        plans=plans,
        plan_items=await list_rows(PlanItem, "plan_id", {row.id for row in plans}),
        titles=await list_patient_rows(Title),
        payments=await list_patient_rows(Payment),
        attachments=await list_patient_rows(Attachment),
    )


def serialize_record(patient: Patient, rows: RecordRows) -> bytes:
    lists = {
        to_camel(field.name): [_serialize_row(row) for row in getattr(rows, field.name)]
        for field in fields(rows)
    }
    return to_json({"patient": _serialize_row(patient), **lists}, indent=2)


def _serialize_row(row: ClinicRow) -> dict[str, Any]:
    names = [name for name in type(row).model_fields if name not in _OMITTED_COLUMNS]
    return {to_camel(name): getattr(row, name) for name in names}

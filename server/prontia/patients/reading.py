"""Patients as the API returns them."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import StringConstraints
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.database import force_custom_plans
from prontia.pagination import SortKey, fetch_page
from prontia.patients.access import resolve_patient_id
from prontia.patients.models import Patient
from prontia.patients.schemas import PatientQuery, PatientRead
from prontia.patients.search import build_search_condition
from prontia.queries import bind_any_id, build_scope_condition, get_row
from prontia.schemas import Page
from prontia.scope import Actor, ClinicScope

_SORT_KEY = SortKey(Patient, "sort_name", Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")])
_PATIENTS_BY_ID: Select[Any] = (
    Select(*(getattr(Patient, name) for name in PatientRead.model_fields))
    .where(col(Patient.id) == bind_any_id("ids"))
    .order_by(*_SORT_KEY.columns)
)


async def list_patients(
    session: AsyncSession, actor: Actor, query: PatientQuery
) -> Page[PatientRead]:
    """List the whole clinic's patients by name. The caller must check that `actor` is staff."""
    archived_at = col(Patient.archived_at)
    # Selecting only the keys allows an index-only scan, for terms that have no rare trigram.
    key_statement: Select[Any] = select(Patient.id, Patient.sort_name).where(
        build_scope_condition(actor, Patient),
        archived_at.is_not(None) if query.is_archived else archived_at.is_(None),
        build_search_condition(query.query),
    )
    # The best index depends on the terms, so a cached generic plan can be 40 times slower.
    async with force_custom_plans(session):
        page = await fetch_page(session, key_statement, _SORT_KEY, query)
    rows = await session.exec(_PATIENTS_BY_ID, params={"ids": [key.id for key in page.rows]})
    items = [PatientRead(**row._asdict()) for row in rows]
    return Page(items=items, next_cursor=page.next_cursor)


async def view_patient(session: AsyncSession, scope: ClinicScope, patient_id: UUID) -> PatientRead:
    """Return one patient, and audit the access."""
    patient = await get_row(session, scope, Patient, resolve_patient_id(scope, patient_id))
    record_event(
        session, scope, AuditAction.VIEWED, AuditEntity.PATIENT, patient.id, patient_id=patient.id
    )
    return PatientRead.from_row(patient)

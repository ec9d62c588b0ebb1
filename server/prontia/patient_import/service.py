import asyncio
from dataclasses import dataclass
from itertools import chain
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clinics.service import get_clinic
from prontia.clock import get_now, get_today
from prontia.database import acquire_lock
from prontia.patient_import.patient_file import PatientFile
from prontia.patient_import.schemas import ImportedPatient, ImportReport
from prontia.patients.models import Patient
from prontia.queries import build_scope_condition
from prontia.scope import Actor

# ON CONFLICT covers a CPF that reception registers while the import runs.
_INSERT = text("""
    INSERT INTO patient (
        id, clinic_id, created_at, is_imported, alerts, has_pending_anamnesis,
        name, birth_date, phone, email, tax_id
    )
    SELECT gen_random_uuid(), :clinic_id, :now, true, '{}', false, *
    FROM unnest(
        CAST(:name AS text[]), CAST(:birth_date AS date[]), CAST(:phone AS text[]),
        CAST(:email AS text[]), CAST(:tax_id AS text[])
    )
    ON CONFLICT (clinic_id, tax_id) DO NOTHING
""")
_PROJECTION: Select[Any] = Select(*(getattr(Patient, name) for name in ImportedPatient._fields))


@dataclass(frozen=True)
class ImportPreview:
    report: ImportReport
    new_patients: list[ImportedPatient]


async def preview_import(
    session: AsyncSession, actor: Actor, content: bytes, file_name: str
) -> ImportPreview:
    """Return what `import_patients` would do, and write nothing."""
    file = await _read_file(session, actor, content, file_name)
    new_patients = await asyncio.to_thread(list, chain.from_iterable(file.read_batches()))
    return ImportPreview(file.build_report(len(new_patients)), new_patients)


async def import_patients(
    session: AsyncSession, actor: Actor, content: bytes, file_name: str
) -> ImportReport:
    """Create the patients of the rows that are valid and not yet registered."""
    await acquire_lock(session, f"patient_import:{actor.clinic_id}")
    file = await _read_file(session, actor, content, file_name)
    created_count = await _insert_new_patients(session, actor, file)
    details = {"createdCount": str(created_count)}
    record_event(
        session, actor, AuditAction.IMPORTED, AuditEntity.PATIENT, actor.clinic_id, details=details
    )
    return file.build_report(created_count)


async def _read_file(
    session: AsyncSession, actor: Actor, content: bytes, file_name: str
) -> PatientFile:
    clinic = await get_clinic(session, actor)
    today = get_today(ZoneInfo(clinic.timezone))
    registered_rows = await session.exec(_PROJECTION.where(build_scope_condition(actor, Patient)))
    registered_patients = map(ImportedPatient._make, registered_rows)
    return await asyncio.to_thread(PatientFile, content, file_name, registered_patients, today)


async def _insert_new_patients(session: AsyncSession, actor: Actor, file: PatientFile) -> int:
    """Read each batch in a thread while PostgreSQL inserts the previous one."""
    batches = file.read_batches()
    created_count = 0
    batch = await asyncio.to_thread(next, batches, None)
    while batch is not None:
        next_batch = asyncio.create_task(asyncio.to_thread(next, batches, None))
        created_count += await _insert_batch(session, actor, batch)
        batch = await next_batch
    return created_count


async def _insert_batch(
    session: AsyncSession, actor: Actor, patients: list[ImportedPatient]
) -> int:
    columns = {
        name: [getattr(patient, name) for patient in patients] for name in ImportedPatient._fields
    }
    parameters = {"clinic_id": actor.clinic_id, "now": get_now(), **columns}
    connection = await session.connection()
    return (await connection.execute(_INSERT, parameters)).rowcount

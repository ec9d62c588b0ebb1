import asyncio
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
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
from prontia.patient_import.dates import check_day_first
from prontia.patient_import.headers import find_header
from prontia.patient_import.matching import PatientIndex
from prontia.patient_import.rows import build_row_error, parse_row, read_rows
from prontia.patient_import.schemas import ImportedPatient, ImportReport
from prontia.patient_import.tables import list_tables
from prontia.patients.errors import CpfInUseError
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
    ON CONFLICT DO NOTHING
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
    clinic = await get_clinic(session, actor)
    today = get_today(ZoneInfo(clinic.timezone))
    registered_rows = await session.exec(_PROJECTION.where(build_scope_condition(actor, Patient)))
    registered_patients = map(ImportedPatient._make, registered_rows)
    return await asyncio.to_thread(_build_preview, content, file_name, registered_patients, today)


async def import_patients(
    session: AsyncSession, actor: Actor, content: bytes, file_name: str
) -> ImportReport:
    """Create the patients of the rows that are valid and not yet registered."""
    await acquire_lock(session, f"patient_import:{actor.clinic_id}")
    preview = await preview_import(session, actor, content, file_name)
    await _insert_patients(session, actor, preview.new_patients)
    details = {"createdCount": str(preview.report.created_count)}
    record_event(
        session, actor, AuditAction.IMPORTED, AuditEntity.PATIENT, actor.clinic_id, details=details
    )
    return preview.report


def _build_preview(
    content: bytes, file_name: str, registered_patients: Iterable[ImportedPatient], today: date
) -> ImportPreview:
    header = find_header(list_tables(content, file_name))
    rows = read_rows(header)
    check_day_first({row.number: row.texts_by_field.get("birthDate", "") for row in rows})
    known_patients = PatientIndex(registered_patients)
    new_patients = []
    errors = []
    skipped_count = 0
    for row in rows:
        result = parse_row(row, today)
        if not isinstance(result, ImportedPatient):
            errors.extend(result)
        elif known_patients.has_cpf_conflict(result):
            errors.append(build_row_error(row, "taxId", CpfInUseError))
        elif known_patients.has_patient(result):
            skipped_count += 1
        else:
            known_patients.add_patient(result)
            new_patients.append(result)
    report = ImportReport(
        created_count=len(new_patients),
        skipped_count=skipped_count,
        errors=errors,
        ignored_columns=header.ignored_titles,
    )
    return ImportPreview(report, new_patients)


async def _insert_patients(
    session: AsyncSession, actor: Actor, patients: list[ImportedPatient]
) -> None:
    columns = {
        name: [getattr(patient, name) for patient in patients] for name in ImportedPatient._fields
    }
    connection = await session.connection()
    await connection.execute(_INSERT, {"clinic_id": actor.clinic_id, "now": get_now(), **columns})

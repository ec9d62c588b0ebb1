"""The exports that a manager can download. Each one is audited."""

import asyncio
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clock import get_today
from prontia.exports.appointments import load_appointment_sheet
from prontia.exports.file_names import build_file_name
from prontia.exports.patients import load_patient_sheet
from prontia.exports.record_archive import build_record_archive
from prontia.exports.schemas import ExportFile, ExportPeriod
from prontia.exports.timesheets import load_timesheet_sheets
from prontia.exports.titles import load_payment_sheet, load_title_sheet
from prontia.exports.workbooks import XLSX_MEDIA_TYPE, Sheet, write_workbook
from prontia.i18n import Locale
from prontia.patients.models import Patient
from prontia.queries import get_row
from prontia.scope import ClinicScope


async def export_patients(session: AsyncSession, scope: ClinicScope, locale: Locale) -> ExportFile:
    return await _export_sheets(session, scope, locale, [await load_patient_sheet(session, scope)])


async def export_appointments(
    session: AsyncSession, scope: ClinicScope, locale: Locale, period: ExportPeriod
) -> ExportFile:
    sheets = [await load_appointment_sheet(session, scope, period)]
    return await _export_sheets(session, scope, locale, sheets, period)


async def export_titles(
    session: AsyncSession, scope: ClinicScope, locale: Locale, period: ExportPeriod
) -> ExportFile:
    sheets = [
        await load_title_sheet(session, scope, period),
        await load_payment_sheet(session, scope, period),
    ]
    return await _export_sheets(session, scope, locale, sheets, period)


async def export_timesheets(
    session: AsyncSession, scope: ClinicScope, locale: Locale, period: ExportPeriod
) -> ExportFile:
    sheets = await load_timesheet_sheets(session, scope, period)
    return await _export_sheets(session, scope, locale, sheets, period)


async def export_patient_record(
    session: AsyncSession, scope: ClinicScope, patient_id: UUID
) -> ExportFile:
    patient = await get_row(session, scope, Patient, patient_id)
    file_name = build_file_name(patient.name, get_today(scope.timezone), extension="zip")
    record_event(
        session, scope, AuditAction.EXPORTED, AuditEntity.PATIENT, patient.id, patient_id=patient.id
    )
    return ExportFile(
        file_name, "application/zip", await build_record_archive(session, scope, patient)
    )


async def _export_sheets(
    session: AsyncSession,
    scope: ClinicScope,
    locale: Locale,
    sheets: list[Sheet],
    period: ExportPeriod | None = None,
) -> ExportFile:
    dates = [period.start_date, period.end_date] if period else [get_today(scope.timezone)]
    file_name = build_file_name(sheets[0].name.translate(locale), *dates, extension="xlsx")
    details = {"fileName": file_name}
    record_event(
        session, scope, AuditAction.EXPORTED, AuditEntity.CLINIC, scope.clinic_id, details=details
    )
    content = await asyncio.to_thread(write_workbook, sheets, locale, scope.timezone)
    return ExportFile(file_name, XLSX_MEDIA_TYPE, content)

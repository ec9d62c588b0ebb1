"""The appointments sheet."""

from typing import Any

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.clinics.models import Professional
from prontia.clock import get_day_end, get_day_start
from prontia.exports.columns import PATIENT_COLUMN, STATUS_COLUMN, TEXT_WIDTH
from prontia.exports.rows import fetch_rows
from prontia.exports.schemas import ExportPeriod
from prontia.exports.workbooks import Sheet, SheetColumn
from prontia.i18n import Message
from prontia.patients.models import Patient
from prontia.queries import build_scope_condition
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scope import ClinicScope

_SHEET_NAME = Message(en="Appointments", pt="Consultas", es="Citas")
_COLUMNS = [
    SheetColumn(Message(en="Start", pt="Início", es="Inicio")),
    SheetColumn(Message(en="End", pt="Fim", es="Fin")),
    PATIENT_COLUMN,
    SheetColumn(Message(en="Professional", pt="Profissional", es="Profesional"), TEXT_WIDTH),
    SheetColumn(Message(en="Service", pt="Serviço", es="Servicio"), TEXT_WIDTH),
    STATUS_COLUMN,
    SheetColumn(Message(en="Notes", pt="Observações", es="Notas"), TEXT_WIDTH),
]
APPOINTMENT_STATUS_NAMES = {
    AppointmentStatus.SCHEDULED: Message(en="Scheduled", pt="Agendada", es="Programada"),
    AppointmentStatus.CHECKED_IN: Message(en="Checked in", pt="Na recepção", es="En espera"),
    AppointmentStatus.IN_ROOM: Message(en="In room", pt="Em atendimento", es="En consulta"),
    AppointmentStatus.FINISHED: Message(en="Finished", pt="Finalizada", es="Finalizada"),
    AppointmentStatus.CANCELLED: Message(en="Cancelled", pt="Cancelada", es="Cancelada"),
    AppointmentStatus.NO_SHOW: Message(en="No-show", pt="Faltou", es="No asistió"),
}
_APPOINTMENTS: Select[Any] = (
    Select(
        col(Appointment.start),
        col(Appointment.end),
        col(Patient.name),
        col(Professional.name),
        col(Appointment.service),
        col(Appointment.status),
        col(Appointment.notes),
    )
    .join_from(Appointment, Patient)
    .join_from(Appointment, Professional)
    .order_by(col(Appointment.start))
)


async def load_appointment_sheet(
    session: AsyncSession, scope: ClinicScope, period: ExportPeriod
) -> Sheet:
    statement = _APPOINTMENTS.where(
        build_scope_condition(scope, Appointment),
        Appointment.start >= get_day_start(period.start_date, scope.timezone),
        Appointment.start < get_day_end(period.end_date, scope.timezone),
    )
    rows = await fetch_rows(session, statement)
    return Sheet(
        _SHEET_NAME,
        _COLUMNS,
        (
            [*values, APPOINTMENT_STATUS_NAMES[status], notes or None]
            for *values, status, notes in rows
        ),
    )

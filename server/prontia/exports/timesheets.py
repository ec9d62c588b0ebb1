"""The sheets of the team's shifts and of the clock entries behind them."""

from collections.abc import Iterator
from datetime import timedelta

from dateutil.rrule import MONTHLY, rrule
from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clock import get_local_date, get_today
from prontia.exports.columns import TEXT_WIDTH
from prontia.exports.schemas import ExportPeriod
from prontia.exports.workbooks import CellValue, Sheet, SheetColumn
from prontia.i18n import Message
from prontia.queries import build_scope_condition
from prontia.scope import ClinicScope
from prontia.timeclock.models import ClockEntry, ClockKind, RejectionReason
from prontia.timeclock.schemas import TimesheetDay
from prontia.timeclock.shifts import ShiftFlag
from prontia.timeclock.timesheets import list_timesheets

_KIND_NAMES = {
    ClockKind.IN: Message(en="Clock in", pt="Entrada", es="Entrada"),
    ClockKind.OUT: Message(en="Clock out", pt="Saída", es="Salida"),
}
_FLAG_NAMES = {
    ShiftFlag.TOO_LONG: Message(en="Long shift", pt="Jornada longa", es="Jornada larga"),
    ShiftFlag.MISSING_IN: Message(en="No clock-in", pt="Sem entrada", es="Sin entrada"),
    ShiftFlag.MISSING_OUT: Message(en="No clock-out", pt="Sem saída", es="Sin salida"),
}
_REJECTION_NAMES = {
    RejectionReason.OUTSIDE_RADIUS: Message(en="Too far", pt="Fora da área", es="Fuera del área"),
    RejectionReason.LOW_ACCURACY: Message(
        en="Low accuracy", pt="Baixa precisão", es="Poca precisión"
    ),
    RejectionReason.DUPLICATE: Message(en="Duplicate", pt="Duplicada", es="Duplicado"),
    RejectionReason.WRONG_KIND: Message(en="Out of order", pt="Fora de ordem", es="Fuera de orden"),
}
_EMPLOYEE_COLUMN = SheetColumn(Message(en="Employee", pt="Colaborador", es="Empleado"), TEXT_WIDTH)

_SHIFT_SHEET_NAME = Message(en="Timesheets", pt="Espelho de ponto", es="Registro de horas")
_SHIFT_COLUMNS = [
    _EMPLOYEE_COLUMN,
    SheetColumn(Message(en="Date", pt="Data", es="Fecha")),
    SheetColumn(_KIND_NAMES[ClockKind.IN]),
    SheetColumn(_KIND_NAMES[ClockKind.OUT]),
    SheetColumn(Message(en="Hours", pt="Horas", es="Horas")),
    SheetColumn(Message(en="To review", pt="Pendência", es="Por revisar")),
]
_ENTRY_SHEET_NAME = Message(en="Entries", pt="Marcações", es="Registros")
_ENTRY_COLUMNS = [
    _EMPLOYEE_COLUMN,
    SheetColumn(Message(en="Time", pt="Horário", es="Hora")),
    SheetColumn(Message(en="Type", pt="Tipo", es="Tipo")),
    SheetColumn(Message(en="Distance (m)", pt="Distância (m)", es="Distancia (m)")),
    SheetColumn(Message(en="Refused", pt="Recusada", es="Rechazado")),
    SheetColumn(Message(en="Added by", pt="Incluída por", es="Añadido por"), TEXT_WIDTH),
    SheetColumn(Message(en="Voided by", pt="Anulada por", es="Anulado por"), TEXT_WIDTH),
]

# An employee's name, and one day of their timesheet.
_EmployeeDay = tuple[str, TimesheetDay]


async def load_timesheet_sheets(
    session: AsyncSession, scope: ClinicScope, period: ExportPeriod
) -> list[Sheet]:
    days = await _list_employee_days(session, scope, period)
    return [
        Sheet(_SHIFT_SHEET_NAME, _SHIFT_COLUMNS, _generate_shift_rows(days)),
        Sheet(_ENTRY_SHEET_NAME, _ENTRY_COLUMNS, _generate_entry_rows(days)),
    ]


async def _list_employee_days(
    session: AsyncSession, scope: ClinicScope, period: ExportPeriod
) -> list[_EmployeeDay]:
    statement = select(func.min(ClockEntry.at)).where(build_scope_condition(scope, ClockEntry))
    first_entry_time = (await session.exec(statement)).one()
    if first_entry_time is None:
        return []
    # Timesheets load by month, so the months that cannot have entries are skipped.
    start_date = max(period.start_date, get_local_date(first_entry_time, scope.timezone))
    end_date = min(period.end_date, get_today(scope.timezone))
    timesheets = []
    for month in rrule(MONTHLY, dtstart=start_date.replace(day=1), until=end_date):
        timesheets += await list_timesheets(session, scope, month.date())
    timesheets.sort(key=lambda timesheet: (timesheet.user_name, timesheet.user_id))
    return [
        (timesheet.user_name, day)
        for timesheet in timesheets
        for day in timesheet.days
        if start_date <= day.date <= end_date
    ]


def _generate_shift_rows(days: list[_EmployeeDay]) -> Iterator[list[CellValue]]:
    for name, day in days:
        for shift in day.shifts:
            flag = _FLAG_NAMES[shift.flag] if shift.flag else None
            yield [
                name,
                day.date,
                shift.start,
                shift.end,
                timedelta(minutes=shift.worked_minutes),
                flag,
            ]


def _generate_entry_rows(days: list[_EmployeeDay]) -> Iterator[list[CellValue]]:
    for name, day in days:
        for entry in day.entries:
            yield [
                name,
                entry.at,
                _KIND_NAMES[entry.kind],
                None if entry.distance_m is None else round(entry.distance_m),
                _REJECTION_NAMES[entry.rejection_reason] if entry.rejection_reason else None,
                entry.added_by_name and f"{entry.added_by_name}: {entry.add_reason}",
                entry.voided_by_name and f"{entry.voided_by_name}: {entry.void_reason}",
            ]

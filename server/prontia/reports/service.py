"""The monthly report: one month's figures beside those of the month before."""

from dataclasses import asdict, replace
from datetime import date
from decimal import Decimal

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Professional
from prontia.clock import get_today
from prontia.errors import InvalidInputError
from prontia.patients.models import Patient
from prontia.plans.models import TreatmentPlan
from prontia.queries import get_row
from prontia.reports.attendance import compute_attendance_figures
from prontia.reports.filters import ReportFilter, get_month_end, subtract_months
from prontia.reports.receivables import compute_overdue_aging, sum_received_by_date
from prontia.reports.schemas import MonthlyAmount, MonthlyReportRead, ReportFigures, ReportQuery
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scope import ClinicScope

CHART_MONTH_COUNT = 6


async def get_monthly_report(
    session: AsyncSession, scope: ClinicScope, query: ReportQuery
) -> MonthlyReportRead:
    if query.professional_id is not None:
        await get_row(session, scope, Professional, query.professional_id)
    current = _build_month_filter(scope, query)
    chart_months = [
        subtract_months(current.start_date, offset) for offset in reversed(range(CHART_MONTH_COUNT))
    ]
    received = await sum_received_by_date(session, replace(current, start_date=chart_months[0]))
    return MonthlyReportRead(
        current=await _compute_figures(session, current, received),
        previous=await _compute_figures(session, _build_previous_filter(current), received),
        received_by_month=[
            MonthlyAmount(
                start_date=start, amount=_sum_amounts(received, start, get_month_end(start))
            )
            for start in chart_months
        ],
    )


def _build_month_filter(scope: ClinicScope, query: ReportQuery) -> ReportFilter:
    today = get_today(scope.timezone)
    start_date = date.fromisoformat(f"{query.month}-01") if query.month else today.replace(day=1)
    if start_date > today:
        raise InvalidInputError("month", reason="after the clinic's current month")
    end_date = min(get_month_end(start_date), today)
    return ReportFilter(
        scope.clinic_id, scope.timezone, query.professional_id, start_date, end_date
    )


def _build_previous_filter(current: ReportFilter) -> ReportFilter:
    """A month in progress is compared with the same days of the month before."""
    start_date = subtract_months(current.start_date, 1)
    is_whole_month = current.end_date == get_month_end(current.start_date)
    end_date = get_month_end(start_date) if is_whole_month else subtract_months(current.end_date, 1)
    return replace(current, start_date=start_date, end_date=end_date)


async def _compute_figures(
    session: AsyncSession, report_filter: ReportFilter, received_by_date: dict[date, Decimal]
) -> ReportFigures:
    start_date, end_date = report_filter.start_date, report_filter.end_date
    return ReportFigures(
        start_date=start_date,
        end_date=end_date,
        received_amount=_sum_amounts(received_by_date, start_date, end_date),
        overdue=await compute_overdue_aging(session, report_filter),
        quote_acceptance_rate=await _compute_quote_acceptance_rate(session, report_filter),
        new_patient_count=await _count_new_patients(session, report_filter),
        **asdict(await compute_attendance_figures(session, report_filter)),
    )


def _sum_amounts(amounts_by_date: dict[date, Decimal], start_date: date, end_date: date) -> Decimal:
    amounts = [amount for day, amount in amounts_by_date.items() if start_date <= day <= end_date]
    return sum(amounts, Decimal("0.00"))


async def _compute_quote_acceptance_rate(
    session: AsyncSession, report_filter: ReportFilter
) -> float | None:
    statement = select(func.count(col(TreatmentPlan.approved_at)), func.count()).where(
        TreatmentPlan.clinic_id == report_filter.clinic_id,
        report_filter.match_instant(col(TreatmentPlan.quoted_at)),
        report_filter.match_professional(col(TreatmentPlan.professional_id)),
    )
    approved_count, quoted_count = (await session.exec(statement)).one()
    return approved_count / quoted_count if quoted_count else None


async def _count_new_patients(session: AsyncSession, report_filter: ReportFilter) -> int:
    first_professional_id = (
        select(Appointment.professional_id)
        .where(
            Appointment.patient_id == Patient.id, Appointment.status != AppointmentStatus.CANCELLED
        )
        .order_by(col(Appointment.start))
        .limit(1)
        .scalar_subquery()
    )
    statement = select(func.count(col(Patient.id))).where(
        Patient.clinic_id == report_filter.clinic_id,
        ~col(Patient.is_imported),
        report_filter.match_instant(col(Patient.created_at)),
        report_filter.match_professional(first_professional_id),
    )
    return (await session.exec(statement)).one()

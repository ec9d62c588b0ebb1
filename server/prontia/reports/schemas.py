from datetime import date
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from prontia.schemas import ApiModel


class ReportQuery(ApiModel):
    month: str | None = Field(
        default=None,
        pattern=r"^2[01][0-9]{2}-(0[1-9]|1[0-2])$",
        description="YYYY-MM. Defaults to the current month.",
    )
    professional_id: UUID | None = None


class OverdueAging(ApiModel):
    total_amount: Decimal
    up_to_30_days: Decimal
    up_to_60_days: Decimal = Field(description="From 31 to 60 days.")
    over_60_days: Decimal


class ReportFigures(ApiModel):
    """A rate is a fraction of 1. A rate or an average is null if its denominator is 0."""

    start_date: date
    end_date: date
    received_amount: Decimal
    overdue: OverdueAging
    occupancy_rate: float | None
    no_show_rate: float | None
    quote_acceptance_rate: float | None
    average_wait_minutes: float | None
    new_patient_count: int


class MonthlyAmount(ApiModel):
    start_date: date
    amount: Decimal


class MonthlyReportRead(ApiModel):
    current: ReportFigures
    previous: ReportFigures
    received_by_month: list[MonthlyAmount]

"""The dates and the professional that a report covers."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, SQLColumnExpression, true

from prontia.clock import get_day_end, get_day_start
from prontia.scheduling.intervals import Interval


@dataclass(frozen=True)
class ReportFilter:
    clinic_id: UUID
    timezone: ZoneInfo
    # None covers the whole clinic.
    professional_id: UUID | None
    # Both dates are inclusive.
    start_date: date
    end_date: date

    @property
    def interval(self) -> Interval:
        return Interval(
            get_day_start(self.start_date, self.timezone), get_day_end(self.end_date, self.timezone)
        )

    def list_dates(self) -> list[date]:
        day_count = (self.end_date - self.start_date).days + 1
        return [self.start_date + timedelta(days=index) for index in range(day_count)]

    def match_instant(self, instant: SQLColumnExpression[Any]) -> ColumnElement[bool]:
        return (instant >= self.interval.start) & (instant < self.interval.end)

    def match_professional(self, professional_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
        return true() if self.professional_id is None else professional_id == self.professional_id


def get_month_end(month_start: date) -> date:
    return month_start.replace(day=monthrange(month_start.year, month_start.month)[1])


def subtract_months(calendar_date: date, month_count: int) -> date:
    """The day is limited to the length of the resulting month."""
    earlier_date: date = calendar_date - relativedelta(months=month_count)
    return earlier_date

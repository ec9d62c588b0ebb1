from typing import Annotated

from fastapi import APIRouter, Query

from prontia.dependencies import ManagerScope, Session
from prontia.reports import service
from prontia.reports.schemas import MonthlyReportRead, ReportQuery

router = APIRouter(tags=["reports"])


@router.get("/reports/monthly")
async def get_monthly_report(
    session: Session, scope: ManagerScope, query: Annotated[ReportQuery, Query()]
) -> MonthlyReportRead:
    return await service.get_monthly_report(session, scope, query)

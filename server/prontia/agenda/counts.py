"""Counts of the work that waits for a clinic's staff."""

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.agenda.schemas import TodayCountsRead
from prontia.documents.access import IS_AWAITING_SIGNATURE
from prontia.documents.models import Document
from prontia.queries import build_scope_condition
from prontia.scope import ClinicScope
from prontia.waitlist.recalls import count_due_recalls


async def get_today_counts(session: AsyncSession, scope: ClinicScope) -> TodayCountsRead:
    return TodayCountsRead(
        pending_signature_count=await _count_pending_signatures(session, scope),
        due_recall_count=await count_due_recalls(session, scope),
    )


async def _count_pending_signatures(session: AsyncSession, scope: ClinicScope) -> int:
    statement = select(func.count()).where(
        build_scope_condition(scope, Document), IS_AWAITING_SIGNATURE
    )
    return (await session.exec(statement)).one()

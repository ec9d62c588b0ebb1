"""Creating and cancelling a title, and registering its slip."""

from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.billing.errors import SlipAmountMismatchError, TitleHasPaymentsError, TitleNotOpenError
from prontia.billing.models import Title, TitleStatus
from prontia.billing.schemas import SlipPreviewRead, TitleCreate
from prontia.billing.slips import decode_slip
from prontia.idempotency import find_repeated_row, hash_request
from prontia.patients.models import Patient
from prontia.queries import get_row, lock_row
from prontia.scope import Actor, ClinicScope


async def create_title(session: AsyncSession, actor: Actor, request: TitleCreate) -> Title:
    request_hash = hash_request(actor, request)
    if repeated := await find_repeated_row(session, Title, request, request_hash):
        return repeated
    patient = await get_row(session, actor, Patient, request.patient_id)
    title = Title(
        id=request.id or uuid4(),
        request_hash=request_hash,
        clinic_id=actor.clinic_id,
        patient_id=patient.id,
        description=request.description,
        amount=request.amount,
        balance=request.amount,
        due_date=request.due_date,
    )
    add_title(session, actor, title)
    return title


def add_title(session: AsyncSession, actor: Actor, title: Title) -> None:
    session.add(title)
    _record_title_event(session, actor, title, AuditAction.CREATED)


async def cancel_title(session: AsyncSession, scope: ClinicScope, title_id: UUID) -> None:
    title = await lock_row(session, scope, Title, title_id)
    if title.cancelled_by == scope.user_id:
        return
    check_title_is_open(title)
    if title.balance != title.amount:
        raise TitleHasPaymentsError
    mark_title_cancelled(session, scope, title)


def mark_title_cancelled(session: AsyncSession, actor: Actor, title: Title) -> None:
    title.status = TitleStatus.CANCELLED
    title.cancelled_by = actor.user_id
    title.slip_line = None
    _record_title_event(session, actor, title, AuditAction.CANCELLED)


async def preview_slip(
    session: AsyncSession, actor: Actor, title_id: UUID, slip_line: str
) -> SlipPreviewRead:
    title = await get_row(session, actor, Title, title_id)
    slip = decode_slip(slip_line, title.due_date)
    return SlipPreviewRead(
        bank_code=slip.bank_code,
        amount=slip.amount,
        due_date=slip.due_date,
        matches_balance=slip.matches_balance(title.balance),
    )


async def register_slip(
    session: AsyncSession, actor: Actor, title_id: UUID, slip_line: str
) -> None:
    title = await lock_row(session, actor, Title, title_id)
    check_title_is_open(title)
    slip = decode_slip(slip_line, title.due_date)
    if not slip.matches_balance(title.balance):
        raise SlipAmountMismatchError(
            "slipLine", amount=str(slip.amount), balance=str(title.balance)
        )
    if slip.line != title.slip_line:
        title.slip_line = slip.line
        title.slip_cleared_at = None
        _record_title_event(session, actor, title, AuditAction.UPDATED)


def check_title_is_open(title: Title) -> None:
    if title.status is not TitleStatus.OPEN:
        raise TitleNotOpenError(status=title.status)


def _record_title_event(
    session: AsyncSession, actor: Actor, title: Title, action: AuditAction
) -> None:
    details = {"amount": str(title.amount), "dueDate": title.due_date.isoformat()}
    if title.slip_line is not None:
        details["slipLine"] = title.slip_line
    record_event(
        session,
        actor,
        action,
        AuditEntity.TITLE,
        title.id,
        patient_id=title.patient_id,
        details=details,
    )

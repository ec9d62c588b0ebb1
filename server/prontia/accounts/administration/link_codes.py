"""A clinic's link codes, from their issue until they are redeemed, expire or are revoked."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, cast
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts import link_codes
from prontia.accounts.administration.errors import LinkCodeRedeemedError
from prontia.accounts.administration.memberships import check_age_limit
from prontia.accounts.models import LinkCode
from prontia.accounts.schemas import MembershipInput
from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clock import get_now
from prontia.patients.models import Patient
from prontia.queries import build_scope_condition, lock_row
from prontia.scope import Actor

_PATIENT_ID = cast(col(LinkCode.membership_input)["patientId"].astext, Uuid)


@dataclass(frozen=True)
class PendingLinkCode:
    link_code: LinkCode
    membership_input: MembershipInput
    patient_name: str | None


async def issue_link_code(
    session: AsyncSession, actor: Actor, membership_input: MembershipInput
) -> str:
    await check_age_limit(session, actor, membership_input)
    code = await link_codes.issue_link_code(session, actor, membership_input)
    _record_link_code_event(session, actor, AuditAction.CREATED, membership_input)
    return code


async def list_pending_link_codes(session: AsyncSession, actor: Actor) -> list[PendingLinkCode]:
    statement = (
        select(LinkCode, Patient.name)
        .outerjoin(Patient, col(Patient.id) == _PATIENT_ID)
        .where(
            build_scope_condition(actor, LinkCode),
            col(LinkCode.redeemed_by).is_(None),
            LinkCode.expires_at > get_now(),
        )
        .order_by(col(LinkCode.created_at).desc())
    )
    return [
        PendingLinkCode(link_code, MembershipInput.model_validate(link_code.membership_input), name)
        for link_code, name in await session.exec(statement)
    ]


async def revoke_link_code(session: AsyncSession, actor: Actor, link_code_id: UUID) -> None:
    link_code = await lock_row(session, actor, LinkCode, link_code_id)
    if link_code.redeemed_by is not None:
        raise LinkCodeRedeemedError
    await session.delete(link_code)
    membership_input = MembershipInput.model_validate(link_code.membership_input)
    _record_link_code_event(session, actor, AuditAction.CANCELLED, membership_input)


def _record_link_code_event(
    session: AsyncSession, actor: Actor, action: AuditAction, membership_input: MembershipInput
) -> None:
    record_event(
        session,
        actor,
        action,
        AuditEntity.LINK_CODE,
        actor.clinic_id,
        patient_id=membership_input.patient_id,
        details={"role": membership_input.role},
    )

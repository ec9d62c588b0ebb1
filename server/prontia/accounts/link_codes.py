"""Single-use codes with which an existing user joins another clinic."""

from datetime import timedelta

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.codes import generate_code, hash_code
from prontia.accounts.errors import InvalidCodeError
from prontia.accounts.models import LinkCode, User
from prontia.accounts.passwords import TEMPORARY_PASSWORD_ALPHABET
from prontia.accounts.provisioning import add_membership, check_membership_references
from prontia.accounts.schemas import MembershipInput
from prontia.accounts.throttle import check_throttle, commit_failed_attempt
from prontia.clock import get_now
from prontia.scope import Actor

LINK_CODE_LIFETIME = timedelta(days=7)
GROUP_COUNT = 3
GROUP_LENGTH = 4


async def issue_link_code(
    session: AsyncSession, actor: Actor, membership_input: MembershipInput
) -> str:
    await check_membership_references(session, actor, membership_input)
    groups = [generate_code(TEMPORARY_PASSWORD_ALPHABET, GROUP_LENGTH) for _ in range(GROUP_COUNT)]
    code = "-".join(groups).upper()
    session.add(
        LinkCode(
            clinic_id=actor.clinic_id,
            code_hash=hash_code(code),
            membership_input=membership_input.model_dump(mode="json"),
            expires_at=get_now() + LINK_CODE_LIFETIME,
        )
    )
    return code


async def redeem_link_code(session: AsyncSession, user: User, code: str) -> None:
    throttle_key = f"link_code:{user.id}"
    await check_throttle(session, throttle_key)
    statement = select(LinkCode).where(
        LinkCode.code_hash == hash_code(code), LinkCode.expires_at > get_now()
    )
    link_code = (await session.exec(statement.with_for_update())).one_or_none()
    if link_code is None or link_code.redeemed_by not in (None, user.id):
        await commit_failed_attempt(session, throttle_key)
        raise InvalidCodeError("code")
    if link_code.redeemed_by is None:
        link_code.redeemed_by = user.id
        actor = Actor(clinic_id=link_code.clinic_id, user_id=user.id, user_name=user.display_name)
        membership_input = MembershipInput.model_validate(link_code.membership_input)
        await add_membership(session, actor, user, membership_input)


async def delete_expired_link_codes(session: AsyncSession) -> None:
    await session.exec(delete(LinkCode).where(col(LinkCode.expires_at) <= get_now()))

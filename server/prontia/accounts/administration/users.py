"""Changes to an account itself, which a clinic may make only while no other clinic shares it."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts import password_changes, provisioning
from prontia.accounts.administration.credentials import IssuedCredentials
from prontia.accounts.administration.errors import SharedAccountError
from prontia.accounts.administration.memberships import check_age_limit, protect_last_manager
from prontia.accounts.administration.reading import get_user, is_account_shared
from prontia.accounts.administration.schemas import AccountInput, ContactInput
from prontia.accounts.models import User
from prontia.accounts.schemas import MembershipInput, UserInput
from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.scope import Actor, ClinicScope


async def create_account(
    session: AsyncSession,
    actor: Actor,
    account_input: AccountInput,
    membership_input: MembershipInput,
) -> IssuedCredentials:
    await check_age_limit(session, actor, membership_input)
    user_input = UserInput(login=account_input.login, name=account_input.name)
    account = await provisioning.create_account(session, actor, user_input, membership_input)
    assert account.temporary_password is not None
    account.user.email = account_input.email
    return IssuedCredentials(account.user, account.temporary_password)


async def update_contact(
    session: AsyncSession, actor: Actor, user_id: UUID, contact: ContactInput
) -> None:
    user = await _lock_unshared_user(session, actor, user_id)
    user.display_name = contact.name
    if contact.email != user.email:
        user.email = contact.email
        user.email_confirmed_at = None
    record_event(session, actor, AuditAction.UPDATED, AuditEntity.ACCOUNT, user.id)


async def reset_password(
    session: AsyncSession, scope: ClinicScope, user_id: UUID
) -> IssuedCredentials:
    user = await _lock_unshared_user(session, scope, user_id)
    author = await get_user(session, scope, scope.user_id)
    return IssuedCredentials(user, await password_changes.reset_password(session, user, author))


async def set_blocked(session: AsyncSession, actor: Actor, user_id: UUID, is_blocked: bool) -> None:
    async with protect_last_manager(session, actor):
        user = await _lock_unshared_user(session, actor, user_id)
        user.is_blocked = is_blocked
    action = AuditAction.BLOCKED if is_blocked else AuditAction.UNBLOCKED
    record_event(session, actor, action, AuditEntity.ACCOUNT, user.id)


async def _lock_unshared_user(session: AsyncSession, actor: Actor, user_id: UUID) -> User:
    user = await get_user(session, actor, user_id)
    # FOR UPDATE also blocks the insert of a membership that would make the account shared.
    await session.refresh(user, with_for_update=True)
    if await is_account_shared(session, actor, user.id):
        raise SharedAccountError
    return user

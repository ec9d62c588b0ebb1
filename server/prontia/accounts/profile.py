"""The authenticated user's own account and preferences."""

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.errors import AccountBlockedError
from prontia.accounts.memberships import list_memberships
from prontia.accounts.models import User
from prontia.accounts.schemas import AccountRead, UserRead, UserUpdate
from prontia.i18n import Locale


async def get_account(session: AsyncSession, user: User) -> AccountRead:
    memberships = await list_memberships(session, user.id)
    if not memberships:
        raise AccountBlockedError
    user_read = UserRead(
        id=user.id,
        login=user.login,
        display_name=user.display_name,
        locale=user.locale or Locale.PT,
        biometric_enabled=user.biometric_enabled,
        must_change_password=user.password_expires_at is not None,
    )
    return AccountRead(user=user_read, memberships=memberships)


def update_user(user: User, update: UserUpdate) -> None:
    user.sqlmodel_update(update.model_dump(exclude_none=True, by_alias=False))

"""What routes receive: a database session, and the caller's identity or scope."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.security import OAuth2PasswordBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.authentication import get_authenticated_user
from prontia.accounts.errors import PasswordChangeRequiredError
from prontia.accounts.memberships import load_scope
from prontia.accounts.models import User
from prontia.accounts.tokens import TokenKind, decode_token
from prontia.errors import ForbiddenError, UnauthenticatedError
from prontia.scope import ClinicScope

_bearer_scheme = OAuth2PasswordBearer(tokenUrl="/auth/login", auto_error=False)


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    """A GET writes at most one audit event, so it skips the round trips of BEGIN and COMMIT."""
    state = request.state
    factory = state.autocommit_session_factory if request.method == "GET" else state.session_factory
    async with factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so a failed commit is never a 2xx.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]


async def get_auth_session_id(token: Annotated[str | None, Depends(_bearer_scheme)]) -> UUID:
    if token is None:
        raise UnauthenticatedError
    return decode_token(TokenKind.ACCESS, token).auth_session_id


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


async def get_current_user(auth_session_id: AuthSessionId, session: Session) -> User:
    user = await get_authenticated_user(session, auth_session_id)
    if user.password_expires_at is not None:
        raise PasswordChangeRequiredError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_member_scope(
    auth_session_id: AuthSessionId,
    session: Session,
    x_clinic_id: Annotated[UUID, Header()],
    x_membership_id: Annotated[UUID | None, Header()] = None,
) -> ClinicScope:
    return await load_scope(session, auth_session_id, x_clinic_id, x_membership_id)


MemberScope = Annotated[ClinicScope, Depends(get_member_scope)]


async def get_patient_scope(scope: MemberScope) -> ClinicScope:
    if scope.is_staff:
        raise ForbiddenError
    return scope


async def get_staff_scope(scope: MemberScope) -> ClinicScope:
    if not scope.is_staff:
        raise ForbiddenError
    return scope


async def get_manager_scope(scope: MemberScope) -> ClinicScope:
    if not scope.is_manager:
        raise ForbiddenError
    return scope


PatientScope = Annotated[ClinicScope, Depends(get_patient_scope)]
StaffScope = Annotated[ClinicScope, Depends(get_staff_scope)]
ManagerScope = Annotated[ClinicScope, Depends(get_manager_scope)]

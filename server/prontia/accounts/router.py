from fastapi import APIRouter, status

from prontia.accounts import authentication, link_codes, password_changes, profile
from prontia.accounts.schemas import (
    AccountRead,
    AuthResponse,
    CodeRequest,
    LoginRequest,
    PasswordChangeRequest,
    RefreshTokenRequest,
    UserUpdate,
)
from prontia.dependencies import AuthSessionId, CurrentUser, Session

router = APIRouter(tags=["accounts"])


@router.post("/auth/login")
async def log_in(session: Session, request: LoginRequest) -> AuthResponse:
    return await authentication.log_in(session, request)


@router.post("/auth/refresh")
async def refresh_tokens(session: Session, request: RefreshTokenRequest) -> AuthResponse:
    return await authentication.refresh_tokens(session, request.refresh_token)


@router.post("/auth/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out(session: Session, request: RefreshTokenRequest) -> None:
    await authentication.log_out(session, request.refresh_token)


@router.post("/auth/password")
async def change_password(
    session: Session, auth_session_id: AuthSessionId, request: PasswordChangeRequest
) -> AccountRead:
    user = await authentication.get_authenticated_user(session, auth_session_id)
    await password_changes.change_password(session, user, auth_session_id, request)
    return await profile.get_account(session, user)


@router.get("/me")
async def get_account(session: Session, user: CurrentUser) -> AccountRead:
    return await profile.get_account(session, user)


@router.patch("/me")
async def update_user(session: Session, user: CurrentUser, request: UserUpdate) -> AccountRead:
    profile.update_user(user, request)
    return await profile.get_account(session, user)


@router.post("/me/memberships")
async def redeem_link_code(
    session: Session, user: CurrentUser, request: CodeRequest
) -> AccountRead:
    await link_codes.redeem_link_code(session, user, request.code)
    return await profile.get_account(session, user)

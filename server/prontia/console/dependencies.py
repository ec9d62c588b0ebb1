"""What the console's routes receive: the manager, their clinic and the submitted form."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.authentication import get_authenticated_user
from prontia.accounts.memberships import load_scope
from prontia.accounts.models import User
from prontia.accounts.schemas import MembershipRead
from prontia.accounts.tokens import TokenKind, decode_token
from prontia.clinics.schemas import ClinicRead
from prontia.clinics.service import get_clinic
from prontia.console.authentication import require_manager_memberships
from prontia.console.cookies import get_locale, get_session_cookie, is_csrf_token_valid
from prontia.console.errors import InvalidCsrfTokenError
from prontia.console.forms import Form
from prontia.console.messages.notices import Notice
from prontia.console.rendering import render_page
from prontia.console.urls import build_clinic_path, redirect_to
from prontia.dependencies import Session, get_current_user
from prontia.errors import ForbiddenError
from prontia.i18n import Locale
from prontia.queries import RowT, get_row
from prontia.scope import ClinicScope


@dataclass(frozen=True)
class ClinicContext:
    """One request by a manager of the clinic that the URL names."""

    request: Request
    session: AsyncSession
    scope: ClinicScope
    clinic: ClinicRead
    has_other_clinics: bool

    @property
    def locale(self) -> Locale:
        return get_locale(self.request)

    async def get_optional_row(self, table: type[RowT], row_id: UUID | None) -> RowT | None:
        """Return None only if `row_id` is None, as it is in the form for a new row."""
        return await get_row(self.session, self.scope, table, row_id) if row_id else None

    def render_page(self, template: str, form: Form | None = None, **values: object) -> Response:
        return render_page(
            self.request,
            template,
            form,
            scope=self.scope,
            clinic=self.clinic,
            clinic_path=build_clinic_path(self.clinic.id),
            has_other_clinics=self.has_other_clinics,
            **values,
        )

    async def render_printout(self, template: str, **values: object) -> Response:
        """Render a page whose printed part is for patients, and so in the clinic's language."""
        clinic = await get_clinic(self.session, self.scope)
        return self.render_page(template, None, clinic_locale=clinic.locale, **values)

    def redirect_to(self, path: str, notice: Notice = Notice.SAVED) -> Response:
        return redirect_to(f"{build_clinic_path(self.clinic.id)}{path}?notice={notice}")


async def get_console_session_id(request: Request) -> UUID:
    return decode_token(TokenKind.CONSOLE, get_session_cookie(request)).auth_session_id


ConsoleSessionId = Annotated[UUID, Depends(get_console_session_id)]


async def get_console_user(auth_session_id: ConsoleSessionId, session: Session) -> User:
    """Unlike the dependencies below, accept a user whose password is still temporary."""
    return await get_authenticated_user(session, auth_session_id)


ConsoleUser = Annotated[User, Depends(get_console_user)]


async def get_manager_memberships(
    auth_session_id: ConsoleSessionId, session: Session
) -> list[MembershipRead]:
    user = await get_current_user(auth_session_id, session)
    return await require_manager_memberships(session, user.id)


ManagerMemberships = Annotated[list[MembershipRead], Depends(get_manager_memberships)]


async def get_clinic_context(
    request: Request,
    auth_session_id: ConsoleSessionId,
    session: Session,
    memberships: ManagerMemberships,
    clinic_id: UUID,
) -> ClinicContext:
    membership = next((item for item in memberships if item.clinic_id == clinic_id), None)
    if membership is None:
        raise ForbiddenError
    scope = await load_scope(session, auth_session_id, clinic_id, membership.id)
    return ClinicContext(request, session, scope, membership.clinic, len(memberships) > 1)


Context = Annotated[ClinicContext, Depends(get_clinic_context)]


async def read_form(request: Request) -> Form:
    fields = (await request.form(max_files=1)).multi_items()
    # Browsers send each line break of a textarea as CRLF.
    return Form(
        [(name, value.replace("\r\n", "\n")) for name, value in fields if isinstance(value, str)]
    )


SubmittedForm = Annotated[Form, Depends(read_form)]


async def check_csrf_token(request: Request, form: SubmittedForm) -> None:
    if request.method != "GET" and not is_csrf_token_valid(request, form.get_value("csrfToken")):
        raise InvalidCsrfTokenError

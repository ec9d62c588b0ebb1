from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from prontia.accounts.administration import link_codes, reading, users
from prontia.accounts.administration.schemas import AccountQuery, ContactInput
from prontia.console.dependencies import ClinicContext, Context, SubmittedForm
from prontia.console.forms import Form
from prontia.console.pages.letters import deliver_credentials

router = APIRouter(prefix="/accounts")


@router.get("")
async def show_accounts(context: Context, query: Annotated[AccountQuery, Query()]) -> Response:
    page = await reading.list_users(context.session, context.scope, query)
    user_ids = [user.id for user in page.rows]
    return context.render_page(
        "accounts.html",
        Form.from_values(query=query.query, group=query.group),
        query=query,
        page=page,
        memberships=await reading.list_user_memberships(context.session, context.scope, user_ids),
        pending_codes=await link_codes.list_pending_link_codes(context.session, context.scope),
    )


@router.get("/{user_id}")
async def show_account(context: Context, user_id: UUID) -> Response:
    return await _render_account(context, Form(), user_id)


@router.post("/{user_id}")
async def save_contact(context: Context, form: SubmittedForm, user_id: UUID) -> Response:
    async with form.capture_errors(context.session):
        contact = form.validate_as(ContactInput)
        await users.update_contact(context.session, context.scope, user_id, contact)
        return context.redirect_to(f"/accounts/{user_id}")
    return await _render_account(context, form, user_id)


@router.post("/{user_id}/password")
async def reset_password(context: Context, form: SubmittedForm, user_id: UUID) -> Response:
    async with form.capture_errors(context.session):
        credentials = await users.reset_password(context.session, context.scope, user_id)
        return await deliver_credentials(context, form, [credentials], f"/accounts/{user_id}")
    return await _render_account(context, form, user_id)


@router.post("/{user_id}/enabled")
async def set_account_enabled(context: Context, form: SubmittedForm, user_id: UUID) -> Response:
    async with form.capture_errors(context.session):
        is_blocked = not form.is_checked("enabled")
        await users.set_blocked(context.session, context.scope, user_id, is_blocked)
        return context.redirect_to(f"/accounts/{user_id}")
    return await _render_account(context, form, user_id)


async def _render_account(context: ClinicContext, form: Form, user_id: UUID) -> Response:
    user = await reading.get_user(context.session, context.scope, user_id)
    form.set_defaults(name=user.display_name, email=user.email)
    return context.render_page(
        "account.html",
        form,
        user=user,
        memberships=await reading.list_user_memberships(context.session, context.scope, [user_id]),
        is_shared=await reading.is_account_shared(context.session, context.scope, user_id),
    )

"""The clinic's details and its Pix key."""

from functools import cache
from zoneinfo import available_timezones

from fastapi import APIRouter, Response
from pydantic import field_validator

from prontia.clinics import administration
from prontia.clinics.schemas import ClinicInput, PixInput
from prontia.clinics.service import find_pix_account, get_clinic
from prontia.console.dependencies import ClinicContext, Context, SubmittedForm
from prontia.console.forms import Form
from prontia.console.messages.notices import Notice
from prontia.console.typed_values import parse_coordinate
from prontia.phones import format_phone

router = APIRouter()


class ClinicForm(ClinicInput):
    _parse_position = field_validator("lat", "lng", mode="before")(parse_coordinate)


@router.get("/details")
async def show_details(context: Context) -> Response:
    clinic = await get_clinic(context.session, context.scope)
    values = clinic.model_dump() | {"phone": format_phone(clinic.phone or "")}
    return _render_details(context, Form.from_values(**values))


@router.post("/details")
async def save_details(context: Context, form: SubmittedForm) -> Response:
    async with form.capture_errors(context.session):
        clinic_input = form.validate_as(ClinicForm)
        await administration.update_clinic(context.session, context.scope, clinic_input)
        return context.redirect_to("/details")
    return _render_details(context, form)


@router.get("/pix")
async def show_pix_account(context: Context) -> Response:
    account = await find_pix_account(context.session, context.scope)
    values = account.model_dump() if account else {"merchant_name": context.clinic.name}
    return context.render_page("pix.html", Form.from_values(**values), account=account)


@router.post("/pix")
async def save_pix_account(context: Context, form: SubmittedForm) -> Response:
    async with form.capture_errors(context.session):
        pix_input = form.validate_as(PixInput)
        await administration.set_pix_account(context.session, context.scope, pix_input)
        return context.redirect_to("/pix")
    account = await find_pix_account(context.session, context.scope)
    return context.render_page("pix.html", form, account=account)


@router.post("/pix/delete")
async def delete_pix_account(context: Context) -> Response:
    await administration.set_pix_account(context.session, context.scope, None)
    return context.redirect_to("/pix", Notice.REMOVED)


def _render_details(context: ClinicContext, form: Form) -> Response:
    return context.render_page("details.html", form, timezones=_get_timezone_names())


@cache
def _get_timezone_names() -> dict[str, str]:
    return {key: key.replace("_", " ") for key in sorted(available_timezones())}

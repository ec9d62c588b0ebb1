from uuid import UUID

from fastapi import APIRouter, Response

from prontia.clinics import administration
from prontia.clinics.models import Issuer
from prontia.clinics.schemas import IssuerInput
from prontia.clinics.service import list_catalog_rows
from prontia.console.dependencies import Context, SubmittedForm
from prontia.console.forms import Form
from prontia.queries import get_row
from prontia.tax_ids import format_tax_id

router = APIRouter(prefix="/issuers")


@router.get("")
async def show_issuers(context: Context) -> Response:
    issuers = await list_catalog_rows(context.session, context.scope, Issuer)
    return context.render_page("issuers.html", issuers=issuers)


@router.get("/new")
async def show_new_issuer(context: Context) -> Response:
    return context.render_page("issuer.html", issuer=None)


@router.get("/{issuer_id}")
async def show_issuer(context: Context, issuer_id: UUID) -> Response:
    issuer = await get_row(context.session, context.scope, Issuer, issuer_id)
    form = Form.from_values(legal_name=issuer.legal_name, tax_id=format_tax_id(issuer.tax_id))
    return context.render_page("issuer.html", form, issuer=issuer)


@router.post("/new")
@router.post("/{issuer_id:uuid}")
async def save_issuer(
    context: Context, form: SubmittedForm, issuer_id: UUID | None = None
) -> Response:
    async with form.capture_errors(context.session):
        issuer_input = form.validate_as(IssuerInput)
        await administration.save_issuer(context.session, context.scope, issuer_id, issuer_input)
        return context.redirect_to("/issuers")
    issuer = await context.get_optional_row(Issuer, issuer_id)
    return context.render_page("issuer.html", form, issuer=issuer)


@router.post("/{issuer_id}/active")
async def set_issuer_active(context: Context, form: SubmittedForm, issuer_id: UUID) -> Response:
    await administration.set_row_active(
        context.session, context.scope, Issuer, issuer_id, form.is_checked("active")
    )
    return context.redirect_to("/issuers")

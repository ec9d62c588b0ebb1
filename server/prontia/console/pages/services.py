from uuid import UUID

from babel.numbers import format_decimal
from fastapi import APIRouter, Response
from pydantic import field_validator

from prontia.clinics import administration
from prontia.clinics.models import Service
from prontia.clinics.schemas import ServiceInput
from prontia.clinics.service import list_catalog_rows, list_professionals
from prontia.console.dependencies import Context, SubmittedForm
from prontia.console.forms import Form
from prontia.console.typed_values import parse_amount
from prontia.queries import get_row

router = APIRouter(prefix="/services")


class ServiceForm(ServiceInput):
    _parse_price = field_validator("price", mode="before")(parse_amount)


@router.get("")
async def show_services(context: Context) -> Response:
    services = await list_catalog_rows(context.session, context.scope, Service)
    professionals = await list_professionals(context.session, context.scope)
    offered_ids = {service_id for item in professionals for service_id in item.service_ids}
    return context.render_page("services.html", services=services, offered_ids=offered_ids)


@router.get("/new")
async def show_new_service(context: Context) -> Response:
    return context.render_page("service.html", service=None)


@router.get("/{service_id}")
async def show_service(context: Context, service_id: UUID) -> Response:
    service = await get_row(context.session, context.scope, Service, service_id)
    values = service.model_dump()
    if service.price is not None:
        values["price"] = format_decimal(service.price, "0.00", context.locale)
    return context.render_page("service.html", Form.from_values(**values), service=service)


@router.post("/new")
@router.post("/{service_id:uuid}")
async def save_service(
    context: Context, form: SubmittedForm, service_id: UUID | None = None
) -> Response:
    async with form.capture_errors(context.session):
        service_input = form.validate_as(ServiceForm)
        await administration.save_service(context.session, context.scope, service_id, service_input)
        return context.redirect_to("/services")
    service = await context.get_optional_row(Service, service_id)
    return context.render_page("service.html", form, service=service)


@router.post("/{service_id}/active")
async def set_service_active(context: Context, form: SubmittedForm, service_id: UUID) -> Response:
    await administration.set_row_active(
        context.session, context.scope, Service, service_id, form.is_checked("active")
    )
    return context.redirect_to("/services")

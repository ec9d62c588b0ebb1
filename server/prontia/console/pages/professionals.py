from uuid import UUID

from fastapi import APIRouter, Response

from prontia.clinics import administration
from prontia.clinics.models import Professional
from prontia.clinics.schemas import ProfessionalInput, WorkingInterval
from prontia.clinics.service import (
    group_service_ids,
    group_working_hours,
    list_catalog_rows,
    list_services,
)
from prontia.console.dependencies import ClinicContext, Context, SubmittedForm
from prontia.console.forms import Form
from prontia.console.messages import validation
from prontia.console.typed_values import format_working_day, parse_working_day
from prontia.queries import get_row
from prontia.scheduling.uncovered_appointments import list_uncovered_appointments

router = APIRouter(prefix="/professionals")

HOURS_FIELD_NAMES = {weekday: f"hours{weekday}" for weekday in range(1, 8)}
SUGGESTED_HOURS = {HOURS_FIELD_NAMES[day]: "08:00–12:00, 13:00–18:00" for day in range(1, 6)}


class ProfessionalForm(ProfessionalInput):
    service_ids: set[UUID]


@router.get("")
async def show_professionals(context: Context) -> Response:
    return context.render_page(
        "professionals.html",
        professionals=await list_catalog_rows(context.session, context.scope, Professional),
        service_ids=await group_service_ids(context.session, context.scope),
        working_hours=await group_working_hours(context.session, context.scope),
    )


@router.get("/new")
async def show_new_professional(context: Context) -> Response:
    return await _render_form(context, Form.from_values(**SUGGESTED_HOURS), professional=None)


@router.get("/{professional_id}")
async def show_professional(context: Context, professional_id: UUID) -> Response:
    professional = await get_row(context.session, context.scope, Professional, professional_id)
    service_ids = (await group_service_ids(context.session, context.scope))[professional_id]
    intervals = (await group_working_hours(context.session, context.scope))[professional_id]
    hours = {name: format_working_day(day, intervals) for day, name in HOURS_FIELD_NAMES.items()}
    form = Form.from_values(**professional.model_dump(), **hours, service_ids=service_ids)
    return await _render_form(context, form, professional)


@router.post("/new")
@router.post("/{professional_id:uuid}")
async def save_professional(
    context: Context, form: SubmittedForm, professional_id: UUID | None = None
) -> Response:
    async with form.capture_errors(context.session):
        values = form.validate_as(
            ProfessionalForm,
            working_hours=_read_working_hours(form),
            service_ids=form.list_values("serviceIds"),
        )
        saved_professional = await administration.save_professional(
            context.session, context.scope, professional_id, values, values.service_ids
        )
        return await _redirect_after_change(context, saved_professional)
    professional = await context.get_optional_row(Professional, professional_id)
    return await _render_form(context, form, professional)


@router.post("/{professional_id}/active")
async def set_professional_active(
    context: Context, form: SubmittedForm, professional_id: UUID
) -> Response:
    await administration.set_row_active(
        context.session, context.scope, Professional, professional_id, form.is_checked("active")
    )
    professional = await get_row(context.session, context.scope, Professional, professional_id)
    return await _redirect_after_change(context, professional)


async def get_professional_names(
    context: ClinicContext, linked_id: UUID | None = None
) -> dict[UUID, str]:
    """Return the options of a select: the active professionals, and the one already linked."""
    return {
        professional.id: professional.name
        for professional in await list_catalog_rows(context.session, context.scope, Professional)
        if professional.active or professional.id == linked_id
    }


def _read_working_hours(form: Form) -> list[WorkingInterval]:
    intervals = []
    for weekday, name in HOURS_FIELD_NAMES.items():
        try:
            intervals += parse_working_day(weekday, form.get_value(name))
        except ValueError:
            form.add_error(name, validation.INVALID_HOURS)
    return intervals


async def _redirect_after_change(context: ClinicContext, professional: Professional) -> Response:
    """Stay on the professional's page if it has affected appointments to list."""
    if await list_uncovered_appointments(context.session, context.scope, professional):
        return context.redirect_to(f"/professionals/{professional.id}")
    return context.redirect_to("/professionals")


async def _render_form(
    context: ClinicContext, form: Form, professional: Professional | None
) -> Response:
    affected_appointments = []
    if professional is not None:
        affected_appointments = await list_uncovered_appointments(
            context.session, context.scope, professional
        )
    return context.render_page(
        "professional.html",
        form,
        professional=professional,
        services=await list_services(context.session, context.scope),
        hours_field_names=HOURS_FIELD_NAMES,
        affected_appointments=affected_appointments,
    )

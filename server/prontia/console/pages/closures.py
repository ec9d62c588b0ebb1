"""Closures are the schedule blocks that staff also manage on the agenda."""

from datetime import date, time
from uuid import UUID, uuid4

from fastapi import APIRouter, Response

from prontia.clinics.models import Professional
from prontia.clinics.schemas import LocalTime
from prontia.clinics.service import list_catalog_rows
from prontia.clock import get_day_end, get_instant, get_today
from prontia.console.dependencies import ClinicContext, Context, SubmittedForm
from prontia.console.forms import Form
from prontia.console.messages.notices import Notice
from prontia.console.pages.professionals import get_professional_names
from prontia.errors import InvalidInputError
from prontia.scheduling import blocks
from prontia.scheduling.schemas import BlockCreate, BlockQuery
from prontia.schemas import MAX_YEAR, ApiModel, CalendarDate, ShortText

router = APIRouter(prefix="/closures")


class ClosureForm(ApiModel):
    """Clinic dates and times. Without an end date it is one day, and without times whole days."""

    reason: ShortText
    start_date: CalendarDate
    start_time: LocalTime = time.min
    end_date: CalendarDate | None = None
    end_time: LocalTime | None = None


@router.get("")
async def show_closures(context: Context) -> Response:
    today = get_today(context.scope.timezone)
    query = BlockQuery(start_date=today, end_date=date(MAX_YEAR, 12, 31))
    professionals = await list_catalog_rows(context.session, context.scope, Professional)
    return context.render_page(
        "closures.html",
        closures=await blocks.list_blocks(context.session, context.scope, query),
        professional_names={professional.id: professional.name for professional in professionals},
    )


@router.get("/new")
async def show_new_closure(context: Context) -> Response:
    return await _render_form(context, Form.from_values(id=uuid4()))


@router.post("/new")
async def create_closure(context: Context, form: SubmittedForm) -> Response:
    async with form.capture_errors(context.session):
        request = _read_request(context, form)
        block = await blocks.create_block(context.session, context.scope, request)
        if block.affected_appointments:
            return context.render_page("closure_created.html", closure=block)
        return context.redirect_to("/closures")
    return await _render_form(context, form)


@router.post("/{block_id}/delete")
async def delete_closure(context: Context, block_id: UUID) -> Response:
    await blocks.delete_block(context.session, context.scope, block_id)
    return context.redirect_to("/closures", Notice.REMOVED)


def _read_request(context: ClinicContext, form: Form) -> BlockCreate:
    closure = form.validate_as(ClosureForm)
    timezone = context.scope.timezone
    end_date = closure.end_date or closure.start_date
    start = get_instant(closure.start_date, closure.start_time, timezone)
    if closure.end_time is None:
        end = get_day_end(end_date, timezone)
    else:
        end = get_instant(end_date, closure.end_time, timezone)
    if end <= start:
        field = "endDate" if end_date < closure.start_date else "endTime"
        raise InvalidInputError(field, reason="must be after the start")
    return form.validate_as(BlockCreate, start=start, end=end)


async def _render_form(context: ClinicContext, form: Form) -> Response:
    professional_names = await get_professional_names(context)
    return context.render_page("closure.html", form, professional_names=professional_names)

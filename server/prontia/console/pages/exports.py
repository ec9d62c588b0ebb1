"""Downloads. They are POST routes, because each one adds an event to the audit log."""

from typing import Literal
from uuid import UUID

from dateutil.relativedelta import relativedelta
from fastapi import APIRouter, Response

from prontia.clock import get_today
from prontia.console.dependencies import Context, SubmittedForm
from prontia.console.forms import Form
from prontia.exports import service
from prontia.exports.schemas import ExportFile, ExportPeriod

router = APIRouter(prefix="/exports")

PeriodExportKind = Literal["appointments", "titles", "timesheets"]

PERIOD_EXPORTERS = {
    "appointments": service.export_appointments,
    "titles": service.export_titles,
    "timesheets": service.export_timesheets,
}


@router.get("")
async def show_exports(context: Context) -> Response:
    today = get_today(context.scope.timezone)
    form = Form.from_values(start_date=today.replace(day=1), end_date=today + relativedelta(day=31))
    return context.render_page("exports.html", form)


@router.post("/patients")
async def export_patients(context: Context) -> Response:
    file = await service.export_patients(context.session, context.scope, context.locale)
    return _build_download(file)


@router.post("/{kind}")
async def export_period(context: Context, form: SubmittedForm, kind: PeriodExportKind) -> Response:
    async with form.capture_errors(context.session):
        period = form.validate_as(ExportPeriod)
        file = await PERIOD_EXPORTERS[kind](context.session, context.scope, context.locale, period)
        return _build_download(file)
    return context.render_page("exports.html", form)


@router.post("/records/{patient_id}")
async def export_record(context: Context, patient_id: UUID) -> Response:
    file = await service.export_patient_record(context.session, context.scope, patient_id)
    return _build_download(file)


def _build_download(file: ExportFile) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file.file_name}"'}
    return Response(file.content, headers=headers, media_type=file.media_type)

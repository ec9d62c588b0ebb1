from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import Field
from starlette.datastructures import UploadFile

from prontia.console.dependencies import Context, SubmittedForm
from prontia.errors import InvalidInputError
from prontia.patient_import import service, uploads
from prontia.schemas import ApiModel

router = APIRouter(prefix="/import")


class UploadForm(ApiModel):
    # PostgreSQL's text type cannot hold a NUL.
    file_name: str = Field(pattern=r"^[^\x00]+$")


class ConfirmationForm(ApiModel):
    upload_id: UUID


@router.get("")
async def show_upload_form(context: Context) -> Response:
    return context.render_page("import_upload.html")


@router.post("")
async def preview_import(context: Context, form: SubmittedForm) -> Response:
    upload = (await context.request.form()).get("file")
    async with form.capture_errors(context.session):
        if not isinstance(upload, UploadFile) or not upload.filename:
            raise InvalidInputError("file", reason="required")
        file_name = form.validate_as(UploadForm, file_name=upload.filename).file_name
        content = await upload.read()
        preview = await service.preview_import(context.session, context.scope, content, file_name)
        upload_id = uploads.store_upload(context.session, context.scope, content, file_name)
        form.set_defaults(file_name=file_name, upload_id=upload_id)
        return context.render_page(
            "import_preview.html", form, report=preview.report, new_patients=preview.new_patients
        )
    return context.render_page("import_upload.html", form)


@router.post("/confirm")
async def import_patients(context: Context, form: SubmittedForm) -> Response:
    async with form.capture_errors(context.session):
        upload_id = form.validate_as(ConfirmationForm).upload_id
        upload = await uploads.get_upload(context.session, context.scope, upload_id)
        report = await service.import_patients(
            context.session, context.scope, upload.content, upload.file_name
        )
        return context.render_page("import_result.html", report=report)
    return context.render_page("import_upload.html", form)

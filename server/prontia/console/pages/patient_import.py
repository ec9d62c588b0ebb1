"""The preview page carries the file to the confirmation, so the server keeps nothing in between."""

from base64 import urlsafe_b64encode

from fastapi import APIRouter, Response
from pydantic import Base64UrlBytes
from starlette.datastructures import UploadFile

from prontia.console.dependencies import Context, SubmittedForm
from prontia.errors import InvalidInputError
from prontia.patient_import import service
from prontia.schemas import ApiModel

router = APIRouter(prefix="/import")


class ConfirmationForm(ApiModel):
    file_name: str
    content: Base64UrlBytes


@router.get("")
async def show_upload_form(context: Context) -> Response:
    return context.render_page("import_upload.html")


@router.post("")
async def preview_import(context: Context, form: SubmittedForm) -> Response:
    upload = (await context.request.form()).get("file")
    async with form.capture_errors(context.session):
        if not isinstance(upload, UploadFile) or not upload.filename:
            raise InvalidInputError("file", reason="required")
        content = await upload.read()
        preview = await service.preview_import(
            context.session, context.scope, content, upload.filename
        )
        form.set_defaults(file_name=upload.filename, content=urlsafe_b64encode(content).decode())
        return context.render_page(
            "import_preview.html", form, report=preview.report, new_patients=preview.new_patients
        )
    return context.render_page("import_upload.html", form)


@router.post("/confirm")
async def import_patients(context: Context, form: SubmittedForm) -> Response:
    async with form.capture_errors(context.session):
        file = form.validate_as(ConfirmationForm)
        report = await service.import_patients(
            context.session, context.scope, file.content, file.file_name
        )
        return context.render_page("import_result.html", report=report)
    return context.render_page("import_upload.html", form)

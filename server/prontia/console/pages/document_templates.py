from uuid import UUID

from fastapi import APIRouter, Response

from prontia.clinics.service import get_clinic
from prontia.console.dependencies import ClinicContext, Context, SubmittedForm
from prontia.console.forms import Form
from prontia.documents import templates
from prontia.documents.body import parse_body
from prontia.documents.models import DocumentTemplate
from prontia.documents.schemas import DocumentTemplateInput
from prontia.pdf.content import Heading, ListItem, Text
from prontia.queries import get_row

router = APIRouter(prefix="/templates")

BLOCK_CSS_CLASSES = {Heading: "heading", ListItem: "list-item", Text: "text"}


@router.get("")
async def show_templates(context: Context) -> Response:
    rows = await templates.list_templates(context.session, context.scope)
    return context.render_page("document_templates.html", templates=rows)


@router.get("/new")
async def show_new_template(context: Context) -> Response:
    return await _render_form(context, Form.from_values(active=True), template_id=None)


@router.get("/{template_id}")
async def show_template(context: Context, template_id: UUID) -> Response:
    template = await get_row(context.session, context.scope, DocumentTemplate, template_id)
    return await _render_form(context, Form.from_values(**template.model_dump()), template_id)


@router.post("/new")
@router.post("/{template_id:uuid}")
async def save_or_preview_template(
    context: Context, form: SubmittedForm, template_id: UUID | None = None
) -> Response:
    async with form.capture_errors(context.session):
        values = form.validate_as(DocumentTemplateInput, active=form.is_checked("active"))
        if not form.is_checked("isPreview"):
            await templates.save_template(context.session, context.scope, values, template_id)
            return context.redirect_to("/templates")
    return await _render_form(context, form, template_id)


async def _render_form(context: ClinicContext, form: Form, template_id: UUID | None) -> Response:
    clinic = await get_clinic(context.session, context.scope)
    blocks = parse_body(templates.preview_template(clinic, form.get_value("body")))
    return context.render_page(
        "document_template.html",
        form,
        template_row=await context.get_optional_row(DocumentTemplate, template_id),
        preview_blocks=[(BLOCK_CSS_CLASSES[type(block)], block.text) for block in blocks],
    )

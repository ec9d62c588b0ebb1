"""A clinic's contract and consent templates."""

from decimal import Decimal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clinics.models import Clinic
from prontia.documents.models import DocumentTemplate
from prontia.documents.placeholders import (
    PLAN_PLACEHOLDERS,
    Placeholder,
    fill_placeholders,
    list_used_placeholders,
)
from prontia.documents.schemas import DocumentTemplateInput, DocumentTemplateRead
from prontia.documents.snapshots import get_clinic_values
from prontia.i18n import Message, format_money
from prontia.queries import lock_row, select_in_scope
from prontia.scope import Actor

_SAMPLE_PLAN_ITEMS = Message(
    en="- First procedure\n- Second procedure",
    pt="- Primeiro procedimento\n- Segundo procedimento",
    es="- Primer procedimiento\n- Segundo procedimiento",
)


async def list_templates(session: AsyncSession, actor: Actor) -> list[DocumentTemplate]:
    """Return every template, including the deactivated ones."""
    statement = select_in_scope(actor, DocumentTemplate).order_by(DocumentTemplate.title)
    return list(await session.exec(statement))


async def list_active_templates(session: AsyncSession, actor: Actor) -> list[DocumentTemplateRead]:
    return [
        DocumentTemplateRead(
            **template.model_dump(),
            requires_plan=not PLAN_PLACEHOLDERS.isdisjoint(list_used_placeholders(template.body)),
        )
        for template in await list_templates(session, actor)
        if template.active
    ]


async def save_template(
    session: AsyncSession,
    actor: Actor,
    template_input: DocumentTemplateInput,
    template_id: UUID | None = None,
) -> DocumentTemplate:
    """Replace the template `template_id`, or create one. No existing document changes."""
    values = template_input.model_dump(by_alias=False)
    if template_id is None:
        template = DocumentTemplate(clinic_id=actor.clinic_id, **values)
        session.add(template)
    else:
        template = await lock_row(session, actor, DocumentTemplate, template_id)
        template.sqlmodel_update(values)
    details = {"documentTemplate": template.title}
    record_event(
        session, actor, AuditAction.UPDATED, AuditEntity.CLINIC, actor.clinic_id, details=details
    )
    return template


def preview_template(clinic: Clinic, body: str) -> str:
    """Return `body` filled with a fictitious patient, issuer and plan."""
    sample_values: dict[str, str] = {
        Placeholder.PATIENT_NAME: "Maria da Silva",
        Placeholder.PATIENT_CPF: "000.000.000-00",
        Placeholder.ISSUER_NAME: f"{clinic.name} Ltda.",
        Placeholder.ISSUER_TAX_ID: "00.000.000/0000-00",
        Placeholder.PLAN_ITEMS: _SAMPLE_PLAN_ITEMS.translate(clinic.locale),
        Placeholder.PLAN_TOTAL: format_money(Decimal("1250.00"), clinic.locale),
    }
    return fill_placeholders(body, sample_values | get_clinic_values(clinic))

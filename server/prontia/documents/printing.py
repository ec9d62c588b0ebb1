"""A document's PDF, in the clinic's language."""

import asyncio
from collections.abc import Sequence
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Clinic
from prontia.clock import get_local_date
from prontia.documents.body import parse_body
from prontia.documents.clinical_blocks import build_medicine_blocks, build_vital_sign_table
from prontia.documents.evidence import build_evidence_page
from prontia.documents.models import Document, DocumentStatus, DocumentType, Signature
from prontia.documents.reading import SELECT_SIGNATURES
from prontia.documents.rules import SIGNABLE_TYPES
from prontia.documents.signature_images import crop_signature_image
from prontia.documents.snapshots import Snapshot, load_snapshot
from prontia.i18n import Locale, Message, format_long_date
from prontia.pdf.content import FieldTable, Letterhead, PdfContent, SignatureLine, SignatureRow
from prontia.pdf.rendering import render_pdf
from prontia.tax_ids import format_party

_PATIENT = Message(en="Patient", pt="Paciente", es="Paciente")
_ISSUER = Message(en="Issuer", pt="Emitente", es="Emisor")
_AUTHOR = Message(en="Written by", pt="Elaborado por", es="Elaborado por")
_DATE = Message(en="Date", pt="Data", es="Fecha")
_ON_BEHALF_OF = Message(en="for {name}", pt="por {name}", es="por {name}")
_DRAFT = Message(en="Draft", pt="Rascunho", es="Borrador")
_WITHDRAWN = Message(en="Withdrawn", pt="Retirado", es="Retirado")


async def render_document_pdf(session: AsyncSession, document: Document) -> bytes:
    """Render `document`, which the caller has loaded within its scope."""
    return await render_pdf(await load_pdf_content(session, document))


async def load_pdf_content(session: AsyncSession, document: Document) -> PdfContent:
    clinic = await session.get_one(Clinic, document.clinic_id)
    snapshot = await load_snapshot(session, document)
    statement = SELECT_SIGNATURES.where(Signature.document_id == document.id)
    signatures = (await session.exec(statement)).all()
    return PdfContent(
        letterhead=Letterhead(clinic.name, clinic.address, clinic.phone),
        locale=clinic.locale,
        title=document.title,
        watermark=_get_watermark(document, clinic.locale),
        blocks=[
            _build_summary_table(clinic, document, snapshot),
            build_vital_sign_table(document, clinic.locale),
            *build_medicine_blocks(document, clinic.locale),
            *parse_body(snapshot.body),
            await _build_signature_row(document, signatures, clinic.locale),
            *build_evidence_page(clinic, document, signatures),
        ],
    )


def _get_watermark(document: Document, locale: Locale) -> str | None:
    if document.withdrawn_at is not None:
        return _WITHDRAWN.translate(locale)
    return _DRAFT.translate(locale) if document.status is DocumentStatus.DRAFT else None


def _build_summary_table(clinic: Clinic, document: Document, snapshot: Snapshot) -> FieldTable:
    issued_at = document.released_at or document.created_at
    issue_date = get_local_date(issued_at, ZoneInfo(clinic.timezone))
    author = " · ".join(filter(None, [document.author_name, document.author_council_number]))
    issuer = snapshot.issuer_name and format_party(snapshot.issuer_name, snapshot.issuer_tax_id)
    rows = [
        (_PATIENT, format_party(snapshot.patient_name, snapshot.patient_tax_id)),
        (_ISSUER, issuer),
        (_AUTHOR, None if document.type in SIGNABLE_TYPES else author),
        (_DATE, format_long_date(issue_date, clinic.locale)),
        (_WITHDRAWN, document.withdrawal_reason),
    ]
    return FieldTable([(label.translate(clinic.locale), value) for label, value in rows])


async def _build_signature_row(
    document: Document, signatures: Sequence[Signature], locale: Locale
) -> SignatureRow:
    # Lei 14.063/2020 requires more than a drawn signature, so a prescription is signed on paper.
    if document.type is DocumentType.PRESCRIPTION:
        return SignatureRow([SignatureLine(document.author_name, document.author_council_number)])
    lines = []
    for signature in signatures:
        name = signature.on_behalf_of
        caption = name and _ON_BEHALF_OF.translate(locale, name=name)
        image = await asyncio.to_thread(crop_signature_image, signature.image)
        lines.append(SignatureLine(signature.signer_name, caption, image))
    return SignatureRow(lines)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response, UploadFile, status

from prontia.audit.models import AuditAction
from prontia.dependencies import MemberScope, Session, StaffScope
from prontia.documents import access, drafts, printing, reading, service, signing, templates
from prontia.documents.schemas import (
    DocumentCreate,
    DocumentQuery,
    DocumentRead,
    DocumentTemplateRead,
    DocumentUpdate,
    DocumentWithdrawal,
    SignatureEvidence,
)
from prontia.pdf.rendering import render_pdf
from prontia.pdf.response import PdfResponse
from prontia.schemas import Page

router = APIRouter(tags=["documents"])


class SignatureUpload(SignatureEvidence):
    image: UploadFile


@router.get("/document-templates")
async def list_document_templates(
    session: Session, scope: StaffScope
) -> Page[DocumentTemplateRead]:
    return Page(items=await templates.list_active_templates(session, scope), next_cursor=None)


@router.get("/documents")
async def list_documents(
    session: Session, scope: MemberScope, query: Annotated[DocumentQuery, Query()]
) -> Page[DocumentRead]:
    return await reading.list_documents(session, scope, query)


@router.post("/documents", status_code=status.HTTP_201_CREATED)
async def create_document(
    session: Session, scope: StaffScope, request: DocumentCreate
) -> DocumentRead:
    document = await drafts.create_draft(session, scope, request)
    return await reading.get_document(session, scope, document.id)


@router.get("/documents/{document_id}")
async def get_document(session: Session, scope: MemberScope, document_id: UUID) -> DocumentRead:
    return await reading.get_document(session, scope, document_id)


@router.patch("/documents/{document_id}")
async def update_document(
    session: Session, scope: StaffScope, document_id: UUID, request: DocumentUpdate
) -> DocumentRead:
    await drafts.update_draft(session, scope, document_id, request)
    return await reading.get_document(session, scope, document_id)


@router.delete("/documents/{document_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_document(session: Session, scope: StaffScope, document_id: UUID) -> None:
    await drafts.delete_draft(session, scope, document_id)


@router.post("/documents/{document_id}/release")
async def release_document(session: Session, scope: StaffScope, document_id: UUID) -> DocumentRead:
    await service.release_document(session, scope, document_id)
    return await reading.get_document(session, scope, document_id)


@router.post("/documents/{document_id}/withdraw")
async def withdraw_document(
    session: Session, scope: StaffScope, document_id: UUID, request: DocumentWithdrawal
) -> DocumentRead:
    await service.withdraw_document(session, scope, document_id, request.reason)
    return await reading.get_document(session, scope, document_id)


@router.post("/documents/{document_id}/sign")
async def sign_document(
    session: Session,
    scope: MemberScope,
    document_id: UUID,
    upload: Annotated[SignatureUpload, Form(media_type="multipart/form-data")],
) -> DocumentRead:
    await signing.sign_document(session, scope, document_id, await upload.image.read(), upload)
    return await reading.get_document(session, scope, document_id)


@router.get("/documents/{document_id}/pdf", response_class=PdfResponse)
async def get_document_pdf(session: Session, scope: MemberScope, document_id: UUID) -> PdfResponse:
    document = await access.get_visible_document(session, scope, document_id)
    access.record_document_event(session, scope, document, AuditAction.EXPORTED)
    content = await printing.load_pdf_content(session, document)
    # Return the connection to the pool, because rendering can wait behind other PDFs.
    await session.commit()
    return PdfResponse(await render_pdf(content), document.title)


@router.get("/documents/{document_id}/signatures/{signature_id}/image", response_class=Response)
async def get_signature_image(
    session: Session, scope: MemberScope, document_id: UUID, signature_id: UUID
) -> Response:
    image = await reading.get_signature_image(session, scope, document_id, signature_id)
    headers = {"X-Content-Type-Options": "nosniff"}
    return Response(image, media_type="image/png", headers=headers)

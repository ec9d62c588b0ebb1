"""Documents as the API returns them. A page costs at most four queries."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import class_mapper, defer
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.documents import rules
from prontia.documents.access import IS_NOT_WITHDRAWN, get_visible_document, select_documents
from prontia.documents.models import Document, DocumentType, Signature
from prontia.documents.schemas import DocumentQuery, DocumentRead, SignatureRead
from prontia.documents.snapshots import Snapshot, load_snapshots
from prontia.errors import NotFoundError
from prontia.pagination import SortKey, fetch_page
from prontia.patients.age import is_minor_login
from prontia.schemas import Instant, Page
from prontia.scope import ClinicScope

_SORT_KEY = SortKey(Document, "created_at", Instant)
# An issuer's signature always precedes the patient's, as it does alphabetically.
SELECT_SIGNATURES = select(Signature).order_by(Signature.party)
_OMIT_IMAGE = defer(class_mapper(Signature).attrs.image.class_attribute)


async def get_document(
    session: AsyncSession, scope: ClinicScope, document_id: UUID
) -> DocumentRead:
    document = await get_visible_document(session, scope, document_id)
    [document_read] = await _build_document_reads(session, scope, [document])
    return document_read


async def list_documents(
    session: AsyncSession, scope: ClinicScope, query: DocumentQuery
) -> Page[DocumentRead]:
    statement = select_documents(scope)
    if query.patient_id is not None:
        statement = statement.where(Document.patient_id == query.patient_id)
    if query.type:
        statement = statement.where(col(Document.type).in_(query.type))
    if query.status is not None:
        statement = statement.where(Document.status == query.status, IS_NOT_WITHDRAWN)
    page = await fetch_page(session, statement, _SORT_KEY, query, descending=True)
    items = await _build_document_reads(session, scope, page.rows)
    return Page(items=items, next_cursor=page.next_cursor)


async def get_signature_image(
    session: AsyncSession, scope: ClinicScope, document_id: UUID, signature_id: UUID
) -> bytes:
    document = await get_visible_document(session, scope, document_id)
    statement = select(Signature.image).where(
        Signature.id == signature_id, Signature.document_id == document.id
    )
    image = (await session.exec(statement)).one_or_none()
    if image is None:
        raise NotFoundError(entity="Signature")
    return image


async def _build_document_reads(
    session: AsyncSession, scope: ClinicScope, documents: Sequence[Document]
) -> list[DocumentRead]:
    snapshots = await load_snapshots(session, documents)
    signatures = await _group_signatures(session, documents)
    has_contract = any(document.type is DocumentType.CONTRACT for document in documents)
    is_minor = has_contract and await is_minor_login(session, scope)
    return [
        _build_document_read(
            scope, document, snapshots[document.id], signatures[document.id], is_minor=is_minor
        )
        for document in documents
    ]


def _build_document_read(
    scope: ClinicScope,
    document: Document,
    snapshot: Snapshot,
    signatures: list[SignatureRead],
    *,
    is_minor: bool,
) -> DocumentRead:
    signed_parties = [signature.party for signature in signatures]
    awaited_parties = rules.list_awaited_parties(document, signed_parties)
    is_awaited = rules.get_signing_party(scope) in awaited_parties
    requires_guardian = is_awaited and is_minor and document.type is DocumentType.CONTRACT
    return DocumentRead(
        **(document.model_dump() | vars(snapshot)),
        signatures=signatures,
        awaited_parties=awaited_parties,
        requires_guardian=requires_guardian,
        can_edit=scope.is_staff and rules.find_edit_error(scope, document) is None,
        can_release=scope.is_staff and rules.find_release_error(scope, document) is None,
        can_sign=is_awaited and not requires_guardian,
        can_withdraw=scope.is_staff and rules.find_withdrawal_error(document) is None,
    )


async def _group_signatures(
    session: AsyncSession, documents: Sequence[Document]
) -> dict[UUID, list[SignatureRead]]:
    signatures: dict[UUID, list[SignatureRead]] = defaultdict(list)
    document_ids = [document.id for document in documents if document.type in rules.SIGNABLE_TYPES]
    if not document_ids:
        return signatures
    statement = SELECT_SIGNATURES.where(col(Signature.document_id).in_(document_ids))
    for signature in await session.exec(statement.options(_OMIT_IMAGE)):
        image_path = f"/documents/{signature.document_id}/signatures/{signature.id}/image"
        signatures[signature.document_id].append(
            SignatureRead(**signature.model_dump(exclude={"image"}), image_path=image_path)
        )
    return signatures

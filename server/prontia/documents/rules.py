"""What a member may do with a document. A `find_*_error` returns None for an allowed action."""

from collections.abc import Collection

from prontia.documents.errors import (
    DocumentFrozenError,
    DocumentNotWithdrawableError,
    DocumentWithdrawnError,
    NotAuthorError,
)
from prontia.documents.models import Document, DocumentStatus, DocumentType, SignatureParty
from prontia.errors import ApiError
from prontia.scope import ClinicScope

SIGNING_PARTIES = {
    DocumentType.CONTRACT: [SignatureParty.ISSUER, SignatureParty.PATIENT],
    DocumentType.CONSENT: [SignatureParty.PATIENT],
}
SIGNABLE_TYPES = set(SIGNING_PARTIES)
CLINICAL_NOTE_TYPES = {DocumentType.EVALUATION, DocumentType.PRESCRIPTION, DocumentType.PROCEDURE}


def get_signing_party(scope: ClinicScope) -> SignatureParty:
    return SignatureParty.ISSUER if scope.is_staff else SignatureParty.PATIENT


def list_awaited_parties(
    document: Document, signed_parties: Collection[SignatureParty]
) -> list[SignatureParty]:
    if document.withdrawn_at is not None or document.status is DocumentStatus.SIGNED:
        return []
    parties = SIGNING_PARTIES.get(document.type, [])
    return [party for party in parties if party not in signed_parties]


def find_release_error(scope: ClinicScope, document: Document) -> type[ApiError] | None:
    if document.withdrawn_at is not None:
        return DocumentWithdrawnError
    if document.status is not DocumentStatus.DRAFT:
        return DocumentFrozenError
    if document.type in CLINICAL_NOTE_TYPES and document.created_by != scope.user_id:
        return NotAuthorError
    return None


def find_edit_error(scope: ClinicScope, document: Document) -> type[ApiError] | None:
    if document.content_hash is not None:
        return DocumentFrozenError
    return find_release_error(scope, document)


def find_withdrawal_error(document: Document) -> type[ApiError] | None:
    if document.withdrawn_at is not None:
        return DocumentWithdrawnError
    if document.status is DocumentStatus.SIGNED or document.accepted_at is not None:
        return DocumentNotWithdrawableError
    return None

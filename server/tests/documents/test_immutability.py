import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from prontia.documents.models import Document
from tests.support.documents import AT_CLINIC, fetch_document, send_signature
from tests.support.responses import get_error

REQUEST = {"body": "Outro texto", "reason": "Valor incorreto"}


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_release_freezes_the_document(staff, contract, method):
    response = staff.send_request(method, f"/documents/{contract['id']}", REQUEST)

    assert get_error(response) == (409, "document_frozen")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_first_signature_freezes_a_draft(staff, draft, method):
    send_signature(staff, draft, **AT_CLINIC)

    response = staff.send_request(method, f"/documents/{draft['id']}", REQUEST)

    assert get_error(response) == (409, "document_frozen")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PATCH", ""), ("DELETE", ""), ("POST", "/release"), ("POST", "/withdraw")],
)
def test_no_route_changes_a_signed_document(manager, patient, signed_contract, method, suffix):
    response = manager.send_request(method, f"/documents/{signed_contract['id']}{suffix}", REQUEST)

    assert response.status_code == 409
    assert fetch_document(patient, signed_contract) == signed_contract


@pytest.mark.parametrize(
    "sql",
    [
        "UPDATE document SET body = 'Outro texto' WHERE id = '{id}'",
        "UPDATE document SET status = 'draft' WHERE id = '{id}'",
        "UPDATE document SET withdrawn_at = released_at WHERE id = '{id}'",
        "DELETE FROM document WHERE id = '{id}'",
        "UPDATE signature SET lat = 0 WHERE document_id = '{id}'",
        "DELETE FROM signature WHERE document_id = '{id}'",
        "TRUNCATE document CASCADE",
    ],
)
def test_database_rejects_changes_to_a_signed_document(database, signed_contract, sql):
    with pytest.raises(IntegrityError, match="immutable row"):
        database.execute_statement(text(sql.format(id=signed_contract["id"])))


def test_database_rejects_a_change_to_released_content(database, contract):
    with pytest.raises(IntegrityError, match="immutable row"):
        database.update_row(Document, contract["id"], body="Outro texto")

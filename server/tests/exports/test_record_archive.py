import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from prontia.audit.models import AuditEvent
from prontia.errors import NotFoundError
from prontia.exports.service import export_patient_record
from tests.support.appointments import book_appointment
from tests.support.attachments import upload_attachment
from tests.support.billing import create_title, pay_title, send_reversal
from tests.support.documents import extract_page_texts, issue_document, send_signature


def open_archive(export_file):
    return ZipFile(BytesIO(export_file.content))


@pytest.fixture
def record_ids(clinic, clinician, manager, patient):
    """Fill the record of `patient`, and return the ids of the rows that have a file."""
    appointment = book_appointment(patient, clinic)
    item = {"procedure": "Coroa", "teeth": [36], "qty": 1, "unitPrice": "250.50"}
    clinician.post("/plans", {"appointmentId": appointment["id"], "items": [item]})
    consent = issue_document(clinician, patient, "consent", title="../Termo: extração")
    [signature] = send_signature(patient, consent).json()["signatures"]
    title = create_title(manager, patient.patient_id)
    send_reversal(manager, pay_title(manager, title, paidAt="2027-02-01")["payments"][0])
    return {
        "document": consent["id"],
        "signature": signature["id"],
        "payment": pay_title(manager, title)["payments"][1]["id"],
        "attachment": upload_attachment(clinician, patient)["id"],
    }


def test_archive_has_a_safely_named_file_for_each_row(run_export, patient, record_ids):
    export_file = run_export(export_patient_record, patient.patient_id)

    assert export_file.file_name == "ana-ribeiro-2027-03-01.zip"
    assert open_archive(export_file).namelist() == [
        "record.json",
        f"documents/2027-03-01-termo-extracao-{record_ids['document']}.pdf",
        f"signatures/2027-03-01-ana-ribeiro-{record_ids['signature']}.png",
        f"receipts/2027-03-01-pix-{record_ids['payment']}.pdf",
        f"attachments/2027-03-01-before-{record_ids['attachment']}.jpg",
    ]


@pytest.mark.usefixtures("record_ids")
def test_archive_files_hold_their_content(run_export, patient):
    archive = open_archive(run_export(export_patient_record, patient.patient_id))

    _record, document, signature, receipt, attachment = map(archive.read, archive.namelist())
    assert "Aparelho fixo." in extract_page_texts(document)[0]
    assert "R$ 250,50" in extract_page_texts(receipt)[0]
    assert (signature[:4], attachment[:2]) == (b"\x89PNG", b"\xff\xd8")


@pytest.mark.usefixtures("record_ids")
def test_json_holds_each_part_of_the_record(run_export, patient):
    archive = open_archive(run_export(export_patient_record, patient.patient_id))

    record = json.loads(archive.read("record.json"))
    assert record["patient"]["name"] == "Ana Ribeiro"
    assert record["appointments"][0]["start"] == "2027-03-03T13:00:00Z"
    assert record["professionals"][0]["name"] == "Marina Souza"
    assert record["anamnesisResponses"][0]["status"] == "draft"
    assert record["signatures"][0]["signerName"] == "Ana Ribeiro"
    assert record["planItems"][0]["teeth"] == [36]
    assert record["titles"][0]["amount"] == "250.50"


@pytest.mark.usefixtures("record_ids")
def test_archive_has_nothing_of_another_patient(run_export, other_patient):
    archive = open_archive(run_export(export_patient_record, other_patient.patient_id))

    record = json.loads(archive.read("record.json"))
    assert archive.namelist() == ["record.json"]
    assert [key for key, value in record.items() if value] == ["patient"]


def test_other_clinic_cannot_export_a_record(run_export, patient, other_clinic_manager):
    with pytest.raises(NotFoundError):
        run_export(export_patient_record, patient.patient_id, member=other_clinic_manager)


def test_record_export_is_audited(run_export, database, patient):
    run_export(export_patient_record, patient.patient_id)

    [event] = database.list_rows(AuditEvent, entity_id=patient.patient_id, action="exported")
    assert event.user_name == "Helena Dias"

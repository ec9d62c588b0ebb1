from datetime import timedelta
from uuid import uuid4

import pytest

from prontia.attachments.models import AttachmentContent
from prontia.audit.models import AuditEvent
from tests.support.appointments import book_appointment
from tests.support.attachments import encode_photo, send_upload, upload_attachment
from tests.support.responses import get_error, get_item_values

READ_SUFFIXES = ["", "/image", "/thumbnail"]


@pytest.fixture
def attachment(staff, patient):
    return upload_attachment(staff, patient)


@pytest.fixture
def shared_attachment(staff, patient):
    return upload_attachment(staff, patient, isShared=True)


def get_path(attachment, suffix=""):
    return f"/attachments/{attachment['id']}{suffix}"


def list_attachments(member, patient, **filters):
    return member.get("/attachments", params={"patientId": patient.patient_id} | filters)


def test_upload_stores_label_teeth_and_appointment(clinic, staff, patient):
    appointment = book_appointment(patient, clinic)

    stored = upload_attachment(
        staff, patient, label="xray", teeth=[26, 16], appointmentId=appointment["id"]
    )

    assert (stored["label"], stored["teeth"]) == ("xray", [16, 26])
    assert (stored["appointmentService"], stored["authorName"]) == ("Limpeza", "Paula Nunes")


@pytest.mark.parametrize(("field", "value"), [("teeth", [19]), ("label", "selfie")])
def test_invalid_value_names_its_field(staff, patient, field, value):
    response = send_upload(staff, patient, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_appointment_of_another_patient_is_rejected(clinic, staff, patient, other_patient):
    appointment = book_appointment(other_patient, clinic)

    response = send_upload(staff, patient, appointmentId=appointment["id"])

    assert (response.status_code, response.json()["field"]) == (422, "appointmentId")


def test_repeated_upload_stores_one_attachment(staff, patient):
    request_id = str(uuid4())
    upload_attachment(staff, patient, id=request_id)

    upload_attachment(staff, patient, id=request_id)

    assert get_item_values(list_attachments(staff, patient), "id") == [request_id]


def test_same_id_with_another_file_is_a_conflict(staff, patient):
    request_id = str(uuid4())
    upload_attachment(staff, patient, id=request_id)

    response = send_upload(staff, patient, encode_photo("PNG"), id=request_id)

    assert get_error(response) == (409, "id_conflict")


def test_list_pages_from_newest_to_oldest(staff, patient, clock):
    upload_attachment(staff, patient, label="before")
    clock.shift(timedelta(seconds=1))
    upload_attachment(staff, patient, label="after")

    first_page = list_attachments(staff, patient, limit=1)
    second_page = list_attachments(staff, patient, cursor=first_page.json()["nextCursor"])

    assert get_item_values(first_page, "label") == ["after"]
    assert get_item_values(second_page, "label") == ["before"]


def test_list_filters_by_appointment(clinic, staff, patient, attachment):
    appointment_id = book_appointment(patient, clinic)["id"]
    upload_attachment(staff, patient, label="exam", appointmentId=appointment_id)

    response = list_attachments(staff, patient, appointmentId=appointment_id)

    assert get_item_values(response, "label") == ["exam"]


def test_patient_lists_only_shared_attachments(patient, attachment, shared_attachment):
    assert get_item_values(patient.get("/attachments"), "id") == [shared_attachment["id"]]


@pytest.mark.parametrize("suffix", READ_SUFFIXES)
def test_attachment_is_private_by_default(patient, attachment, suffix):
    assert get_error(patient.get(get_path(attachment, suffix))) == (404, "not_found")


@pytest.mark.parametrize("suffix", READ_SUFFIXES)
def test_sharing_lets_patient_read(staff, patient, attachment, suffix):
    staff.patch(get_path(attachment), {"isShared": True})

    assert patient.get(get_path(attachment, suffix)).status_code == 200


def test_unsharing_hides_attachment_again(staff, patient, shared_attachment):
    staff.patch(get_path(shared_attachment), {"isShared": False})

    assert get_error(patient.get(shared_attachment["imagePath"])) == (404, "not_found")


def test_update_keeps_omitted_fields(staff, shared_attachment):
    updated = staff.patch(get_path(shared_attachment), {"teeth": [11]}).json()

    assert (updated["teeth"], updated["label"], updated["isShared"]) == ([11], "before", True)


@pytest.mark.parametrize(
    ("member_name", "expected_status"),
    [("staff", 204), ("manager", 204), ("clinician", 403), ("patient", 403)],
)
def test_only_author_or_manager_deletes(request, shared_attachment, member_name, expected_status):
    member = request.getfixturevalue(member_name)

    assert member.delete(get_path(shared_attachment)).status_code == expected_status


def test_delete_removes_image_bytes(database, staff, attachment):
    staff.delete(get_path(attachment))

    assert (
        database.run_operation(lambda session: session.get(AttachmentContent, attachment["id"]))
        is None
    )


def test_changes_are_audited(database, staff, attachment):
    staff.patch(get_path(attachment), {"isShared": True})
    staff.patch(get_path(attachment), {"isShared": False, "label": "after"})
    staff.delete(get_path(attachment))

    events = database.list_rows(AuditEvent, entity_id=attachment["id"])

    expected_actions = ["created", "deleted", "released", "updated", "withdrawn"]
    assert sorted(event.action for event in events) == expected_actions


def test_patient_cannot_upload(patient):
    assert get_error(send_upload(patient, patient)) == (403, "forbidden")


def test_patient_cannot_share(patient, attachment):
    assert get_error(patient.patch(get_path(attachment), {"isShared": True})) == (403, "forbidden")


def test_other_clinic_cannot_upload_to_patient(other_clinic_manager, patient):
    assert get_error(send_upload(other_clinic_manager, patient)) == (404, "not_found")


@pytest.mark.parametrize("suffix", READ_SUFFIXES)
def test_unrelated_member_reads_nothing(unrelated_member, shared_attachment, suffix):
    response = unrelated_member.get(get_path(shared_attachment, suffix))

    assert get_error(response) == (404, "not_found")


def test_unrelated_member_lists_nothing(unrelated_member, patient, shared_attachment):
    assert shared_attachment["id"] not in list_attachments(unrelated_member, patient).text


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_unrelated_member_changes_nothing(staff, unrelated_member, attachment, method):
    response = unrelated_member.send_request(method, get_path(attachment), {"isShared": True})

    assert response.status_code in (403, 404)
    assert staff.get(get_path(attachment)).json() == attachment

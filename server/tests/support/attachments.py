from PIL import Image

from tests.support.images import encode_image


def encode_photo(image_format="JPEG", **options):
    return encode_image(Image.new("RGB", (80, 60), "teal"), image_format, **options)


def send_upload(member, patient, content=None, **fields):
    return member.post(
        "/attachments",
        data={"patientId": patient.patient_id, "label": "before"} | fields,
        files={"file": ("photo.jpg", encode_photo() if content is None else content, "image/jpeg")},
    )


def upload_attachment(member, patient, content=None, **fields):
    response = send_upload(member, patient, content, **fields)
    assert response.status_code == 201, response.text
    return response.json()

from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (80, 60), "teal")).save(output, image_format, **options)
    return output.getvalue()


def send_upload(member, patient, content=None, **fields):
    return member.post(
        "/attachments",
        data={"patientId": patient.patient_id, "label": "before"} | fields,
        files={"file": ("photo.jpg", encode_image() if content is None else content, "image/jpeg")},
    )


def upload_attachment(member, patient, content=None, **fields):
    response = send_upload(member, patient, content, **fields)
    assert response.status_code == 201, response.text
    return response.json()

from io import BytesIO

from PIL import Image, ImageDraw
from pypdf import PdfReader

from tests.support.images import encode_image

AT_CLINIC = {"lat": -23.5614, "lng": -46.6559, "accuracy": 12}
STROKE_POINTS = [(40, 150), (120, 40), (180, 160), (260, 60), (420, 130)]


def draw_signature(background="#0000"):
    image = Image.new("RGBA", (600, 200), background)
    ImageDraw.Draw(image).line(STROKE_POINTS, fill="black", width=3)
    return encode_image(image)


def get_issuer_id(staff):
    return staff.get("/issuers").json()["items"][0]["id"]


def send_document(author, patient, document_type, **overrides):
    request = {
        "patientId": patient.patient_id,
        "type": document_type,
        "title": "Tratamento ortodôntico",
        "body": "# 1. Objeto\nAparelho fixo.",
    }
    return author.post("/documents", request | overrides)


def create_draft(author, patient, document_type="contract", **overrides):
    issuer = {"issuerId": get_issuer_id(author)} if document_type == "contract" else {}
    response = send_document(author, patient, document_type, **issuer | overrides)
    return response.raise_for_status().json()


def send_release(member, document):
    return member.post(f"/documents/{document['id']}/release")


def issue_document(author, patient, document_type="contract", **overrides):
    draft = create_draft(author, patient, document_type, **overrides)
    return send_release(author, draft).raise_for_status().json()


def send_signature(member, document, image=None, **fields):
    return member.post(
        f"/documents/{document['id']}/sign",
        data={"time": "2027-03-01T08:58:00-03:00"} | fields,
        files={"image": ("signature.png", draw_signature() if image is None else image)},
    )


def send_withdrawal(member, document, reason="Valor incorreto"):
    return member.post(f"/documents/{document['id']}/withdraw", {"reason": reason})


def fetch_document(member, document):
    return member.get(f"/documents/{document['id']}").raise_for_status().json()


def extract_page_texts(pdf):
    return [" ".join(page.extract_text().split()) for page in PdfReader(BytesIO(pdf)).pages]

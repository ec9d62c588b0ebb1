"""Frozen documents cannot be backdated, so the services run with the clock set to the past."""

import json
from datetime import time, timedelta
from io import BytesIO
from math import cos, sin, tau
from pathlib import Path
from random import Random
from typing import Any

import time_machine
from PIL import Image, ImageDraw
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.clinics.service import list_issuers
from prontia.clock import get_instant, get_now
from prontia.documents.drafts import create_draft
from prontia.documents.models import Document, DocumentType
from prontia.documents.schemas import DocumentCreate, SignatureEvidence
from prontia.documents.service import release_document
from prontia.documents.signing import sign_document
from prontia.documents.templates import list_active_templates
from prontia.notifications.models import Notification
from prontia.scope import ClinicScope

NOTES_BY_PLATFORM = json.loads(Path(__file__).with_name("clinical_notes.json").read_bytes())
POINTS_PER_LETTER = 30


async def load_documents(session: AsyncSession, demo: DemoClinic) -> None:
    for note in NOTES_BY_PLATFORM[demo.clinic.platform]:
        with _set_clock(demo, note["daysAgo"]):
            await _add_note(session, demo, note)

    care_consent = "tratamento odontológico" if demo.is_dental else "atendimento médico"
    with _set_clock(demo, days_ago=96) as clock:
        consent = await _issue_document(session, demo, "Ana Ribeiro", care_consent)
        clock.shift(timedelta(minutes=7))
        await _sign_at_clinic(session, demo, demo.scopes_by_login["ana.ribeiro"], consent)
        notifications = update(Notification).where(col(Notification.entity_id) == consent.id)
        await session.exec(notifications.values(read_at=get_now()))

    for patient_name, title_fragment, days_ago in [
        ("Carla Mendes", "Contrato de serviços", 5),
        ("Bruno Costa", care_consent, 3),
        ("Ana Ribeiro", "Contrato de serviços", 1),
    ]:
        with _set_clock(demo, days_ago):
            await _issue_document(session, demo, patient_name, title_fragment)


def _set_clock(demo: DemoClinic, days_ago: int) -> time_machine.travel:
    local_time = time(demo.random.randint(9, 16), demo.random.randint(0, 59))
    local_date = demo.today - timedelta(days=days_ago)
    return time_machine.travel(get_instant(local_date, local_time, demo.timezone).timestamp())


async def _add_note(session: AsyncSession, demo: DemoClinic, note: dict[str, Any]) -> None:
    patient = demo.patients_by_name[note["patientName"]]
    request = DocumentCreate.model_validate(note | {"patientId": patient.id})
    document = await create_draft(session, demo.clinician_scope, request)
    if not note.get("isDraft"):
        await release_document(session, demo.clinician_scope, document.id)


async def _issue_document(
    session: AsyncSession, demo: DemoClinic, patient_name: str, title_fragment: str
) -> Document:
    templates = await list_active_templates(session, demo.actor)
    template = next(template for template in templates if title_fragment in template.title)
    issuers = await list_issuers(session, demo.actor)
    is_contract = template.type is DocumentType.CONTRACT
    request = DocumentCreate(
        patient_id=demo.patients_by_name[patient_name].id,
        type=template.type,
        template_id=template.id,
        issuer_id=issuers[0].id if is_contract else None,
    )
    document = await create_draft(session, demo.clinician_scope, request)
    await release_document(session, demo.clinician_scope, document.id)
    if is_contract:
        await _sign_at_clinic(session, demo, demo.clinician_scope, document)
    return document


async def _sign_at_clinic(
    session: AsyncSession, demo: DemoClinic, scope: ClinicScope, document: Document
) -> None:
    clinic = demo.clinic
    evidence = SignatureEvidence(time=get_now(), lat=clinic.lat, lng=clinic.lng, accuracy=14)
    await sign_document(session, scope, document.id, _draw_signature(scope.user_name), evidence)


def _draw_signature(name: str) -> bytes:
    """Draw one slanted loop for each letter of `name`, with taller loops for capitals."""
    random = Random(name)
    points = []
    for letter_index, letter in enumerate(filter(str.isalpha, name)):
        height = 170 if letter.isupper() else random.randint(25, 80)
        for point_index in range(POINTS_PER_LETTER):
            progress = point_index / POINTS_PER_LETTER
            elevation = height * (1 - cos(tau * progress)) / 2
            x = 30 + 44 * (letter_index + progress) + 20 * sin(tau * progress) + elevation / 3
            points.append((x, 250 - elevation - x / 25))
    image = Image.new("RGBA", (round(points[-1][0]) + 30, 300))
    ImageDraw.Draw(image).line(points, fill="#12292E", width=5, joint="curve")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()

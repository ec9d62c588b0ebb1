from io import BytesIO
from typing import NamedTuple

from fastapi import UploadFile
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.appointments import find_nearest_appointment
from dev.database.demo.context import DemoClinic
from dev.database.demo.pictures import draw_electrocardiogram, draw_panoramic_xray, draw_smile
from prontia.attachments.models import AttachmentLabel
from prontia.attachments.schemas import AttachmentUpload
from prontia.attachments.service import upload_attachment


class DemoAttachment(NamedTuple):
    patient_name: str
    days_ago: int
    label: AttachmentLabel
    content: bytes
    teeth: tuple[int, ...] = ()
    is_shared: bool = True


async def load_attachments(session: AsyncSession, demo: DemoClinic) -> None:
    for entry in _list_attachments(demo):
        appointment = find_nearest_appointment(demo, entry.patient_name, entry.days_ago)
        request = AttachmentUpload(
            file=UploadFile(BytesIO(entry.content)),
            patient_id=appointment.patient_id,
            appointment_id=appointment.id,
            label=entry.label,
            teeth=list(entry.teeth),
            is_shared=entry.is_shared,
        )
        attachment = await upload_attachment(session, demo.clinician_scope, request)
        attachment.created_at = min(appointment.end, demo.now)


def _list_attachments(demo: DemoClinic) -> list[DemoAttachment]:
    if not demo.is_dental:
        return [DemoAttachment("Ana Ribeiro", 35, AttachmentLabel.EXAM, draw_electrocardiogram())]
    xray = draw_panoramic_xray()
    return [
        DemoAttachment("Ana Ribeiro", 63, AttachmentLabel.BEFORE, draw_smile("#dcc48a")),
        DemoAttachment("Ana Ribeiro", 63, AttachmentLabel.XRAY, xray, (36,)),
        DemoAttachment("Ana Ribeiro", 7, AttachmentLabel.AFTER, draw_smile("#fbf8ef")),
        DemoAttachment("Ana Ribeiro", 7, AttachmentLabel.XRAY, xray, (16, 26), is_shared=False),
        DemoAttachment("Diego Alves", 49, AttachmentLabel.XRAY, xray, (46,), is_shared=False),
        DemoAttachment("Iris Campos", 7, AttachmentLabel.XRAY, xray, (38, 48), is_shared=False),
    ]

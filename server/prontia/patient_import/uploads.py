"""Temporary storage of previewed files."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clock import get_now
from prontia.patient_import.errors import ImportUploadExpiredError
from prontia.patient_import.models import ImportUpload
from prontia.queries import select_in_scope
from prontia.scope import Actor

UPLOAD_LIFETIME = timedelta(hours=1)


def store_upload(session: AsyncSession, actor: Actor, content: bytes, file_name: str) -> UUID:
    upload = ImportUpload(clinic_id=actor.clinic_id, file_name=file_name, content=content)
    session.add(upload)
    return upload.id


async def get_upload(session: AsyncSession, actor: Actor, upload_id: UUID) -> ImportUpload:
    statement = select_in_scope(actor, ImportUpload).where(ImportUpload.id == upload_id)
    upload = (await session.exec(statement)).one_or_none()
    if upload is None:
        raise ImportUploadExpiredError
    return upload


async def delete_expired_uploads(session: AsyncSession) -> None:
    is_expired = col(ImportUpload.created_at) <= get_now() - UPLOAD_LIFETIME
    await session.exec(delete(ImportUpload).where(is_expired))

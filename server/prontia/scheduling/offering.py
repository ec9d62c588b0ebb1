"""Which services a professional can be booked for."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import Professional, ProfessionalService, Service
from prontia.errors import NotFoundError
from prontia.scheduling.errors import ServiceNotOfferedError

_IS_OFFERED = (
    select(ProfessionalService.id)
    .where(
        ProfessionalService.professional_id == bindparam("professional_id"),
        ProfessionalService.service_id == Service.id,
    )
    .exists()
)
_SERVICE = select(Service, _IS_OFFERED).where(
    Service.id == bindparam("service_id"), Service.clinic_id == bindparam("clinic_id")
)


async def get_offered_service(
    session: AsyncSession, professional: Professional, service_id: UUID
) -> Service:
    params = {
        "clinic_id": professional.clinic_id,
        "professional_id": professional.id,
        "service_id": service_id,
    }
    row = (await session.exec(_SERVICE, params=params)).one_or_none()
    if row is None:
        raise NotFoundError(entity="Service")
    service, is_offered = row
    if not (is_offered and service.active and professional.active):
        raise ServiceNotOfferedError("serviceId")
    return service

"""Changes to a clinic and its catalog."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import (
    Clinic,
    Issuer,
    PixAccount,
    Professional,
    ProfessionalService,
    Service,
    WorkingHours,
)
from prontia.clinics.schemas import (
    ClinicInput,
    IssuerInput,
    PixInput,
    ProfessionalInput,
    ServiceInput,
)
from prontia.queries import get_row
from prontia.scope import Actor


async def create_clinic(session: AsyncSession, clinic_input: ClinicInput) -> Clinic:
    clinic = Clinic.model_validate(clinic_input)
    session.add(clinic)
    await session.flush()
    return clinic


def create_pix_account(session: AsyncSession, actor: Actor, pix_input: PixInput) -> None:
    session.add(PixAccount.model_validate(pix_input, update={"clinic_id": actor.clinic_id}))


def create_issuer(session: AsyncSession, actor: Actor, issuer_input: IssuerInput) -> Issuer:
    issuer = Issuer.model_validate(issuer_input, update={"clinic_id": actor.clinic_id})
    session.add(issuer)
    return issuer


def create_service(session: AsyncSession, actor: Actor, service_input: ServiceInput) -> Service:
    service = Service.model_validate(service_input, update={"clinic_id": actor.clinic_id})
    session.add(service)
    return service


async def create_professional(
    session: AsyncSession,
    actor: Actor,
    professional_input: ProfessionalInput,
    service_ids: set[UUID],
) -> Professional:
    professional = Professional.model_validate(
        professional_input, update={"clinic_id": actor.clinic_id}
    )
    session.add(professional)
    await session.flush()
    owner_ids = {"clinic_id": actor.clinic_id, "professional_id": professional.id}
    for interval in professional_input.working_hours:
        session.add(WorkingHours.model_validate(interval, update=owner_ids))
    for service_id in service_ids:
        service = await get_row(session, actor, Service, service_id)
        session.add(ProfessionalService.model_validate({**owner_ids, "service_id": service.id}))
    return professional

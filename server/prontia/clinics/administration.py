"""Changes to a clinic and its catalog."""

from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.audit.models import AuditAction, AuditEntity
from prontia.audit.service import record_event
from prontia.clinics.errors import ServiceNameTakenError
from prontia.clinics.models import (
    CatalogRow,
    Clinic,
    Issuer,
    PixAccount,
    Professional,
    ProfessionalService,
    Service,
    WorkingHours,
    generate_check_in_token,
)
from prontia.clinics.schemas import (
    ClinicInput,
    IssuerInput,
    PixInput,
    ProfessionalInput,
    ServiceInput,
    WorkingInterval,
)
from prontia.clinics.service import find_pix_account, get_clinic, list_catalog_rows, list_services
from prontia.database import acquire_lock
from prontia.errors import InvalidInputError
from prontia.queries import lock_row
from prontia.scope import Actor

_CATALOG_ENTITIES = {
    Issuer: AuditEntity.ISSUER,
    Professional: AuditEntity.PROFESSIONAL,
    Service: AuditEntity.SERVICE,
}


async def create_clinic(session: AsyncSession, clinic_input: ClinicInput) -> Clinic:
    clinic = Clinic.model_validate(clinic_input)
    session.add(clinic)
    await session.flush()
    return clinic


async def update_clinic(session: AsyncSession, actor: Actor, clinic_input: ClinicInput) -> None:
    clinic = await get_clinic(session, actor)
    clinic.sqlmodel_update(clinic_input)
    record_event(session, actor, AuditAction.UPDATED, AuditEntity.CLINIC, clinic.id)


async def replace_check_in_token(session: AsyncSession, actor: Actor) -> None:
    clinic = await get_clinic(session, actor)
    clinic.check_in_token = generate_check_in_token()
    record_event(session, actor, AuditAction.UPDATED, AuditEntity.CHECK_IN_TOKEN, clinic.id)


def create_pix_account(session: AsyncSession, actor: Actor, pix_input: PixInput) -> None:
    account = PixAccount.model_validate(pix_input, update={"clinic_id": actor.clinic_id})
    session.add(account)
    _record_pix_event(session, actor, AuditAction.CREATED, account)


async def set_pix_account(session: AsyncSession, actor: Actor, pix_input: PixInput | None) -> None:
    """Create or update the clinic's account, or delete it if `pix_input` is None."""
    await acquire_lock(session, f"pix_account:{actor.clinic_id}")
    account = await find_pix_account(session, actor)
    if account and pix_input:
        account.sqlmodel_update(pix_input)
        _record_pix_event(session, actor, AuditAction.UPDATED, account)
    elif pix_input:
        create_pix_account(session, actor, pix_input)
    elif account:
        await session.delete(account)
        _record_pix_event(session, actor, AuditAction.DELETED, account)


def create_issuer(session: AsyncSession, actor: Actor, issuer_input: IssuerInput) -> Issuer:
    issuer = Issuer.model_validate(issuer_input, update={"clinic_id": actor.clinic_id})
    session.add(issuer)
    _record_catalog_event(session, actor, AuditAction.CREATED, issuer)
    return issuer


async def save_issuer(
    session: AsyncSession, actor: Actor, issuer_id: UUID | None, issuer_input: IssuerInput
) -> Issuer:
    """Update the issuer, or create one if `issuer_id` is None."""
    if issuer_id is None:
        return create_issuer(session, actor, issuer_input)
    issuer = await lock_row(session, actor, Issuer, issuer_id)
    issuer.sqlmodel_update(issuer_input)
    _record_catalog_event(session, actor, AuditAction.UPDATED, issuer)
    return issuer


def create_service(session: AsyncSession, actor: Actor, service_input: ServiceInput) -> Service:
    service = Service.model_validate(service_input, update={"clinic_id": actor.clinic_id})
    session.add(service)
    _record_catalog_event(session, actor, AuditAction.CREATED, service)
    return service


async def save_service(
    session: AsyncSession, actor: Actor, service_id: UUID | None, service_input: ServiceInput
) -> Service:
    """Update the service, or create one if `service_id` is None."""
    await acquire_lock(session, f"service_names:{actor.clinic_id}")
    for other in await list_catalog_rows(session, actor, Service):
        if other.id != service_id and other.name.casefold() == service_input.name.casefold():
            raise ServiceNameTakenError("name", name=other.name)
    if service_id is None:
        return create_service(session, actor, service_input)
    service = await lock_row(session, actor, Service, service_id)
    service.sqlmodel_update(service_input)
    _record_catalog_event(session, actor, AuditAction.UPDATED, service)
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
    await _replace_working_hours(session, professional, professional_input.working_hours)
    await _replace_services(session, actor, professional, service_ids)
    _record_catalog_event(session, actor, AuditAction.CREATED, professional)
    return professional


async def save_professional(
    session: AsyncSession,
    actor: Actor,
    professional_id: UUID | None,
    professional_input: ProfessionalInput,
    service_ids: set[UUID],
) -> Professional:
    """Update the professional, or create one if `professional_id` is None."""
    if professional_id is None:
        return await create_professional(session, actor, professional_input, service_ids)
    professional = await lock_row(session, actor, Professional, professional_id)
    professional.sqlmodel_update(dict(professional_input))
    await _replace_working_hours(session, professional, professional_input.working_hours)
    await _replace_services(session, actor, professional, service_ids)
    _record_catalog_event(session, actor, AuditAction.UPDATED, professional)
    return professional


async def set_row_active(
    session: AsyncSession, actor: Actor, table: type[CatalogRow], row_id: UUID, is_active: bool
) -> None:
    row: CatalogRow = await lock_row(session, actor, table, row_id)
    row.active = is_active
    action = AuditAction.REACTIVATED if is_active else AuditAction.DEACTIVATED
    _record_catalog_event(session, actor, action, row)


async def _replace_working_hours(
    session: AsyncSession, professional: Professional, intervals: list[WorkingInterval]
) -> None:
    is_owned = col(WorkingHours.professional_id) == professional.id
    await session.exec(delete(WorkingHours).where(is_owned))
    owner_ids = {"clinic_id": professional.clinic_id, "professional_id": professional.id}
    session.add_all(WorkingHours.model_validate(item, update=owner_ids) for item in intervals)


async def _replace_services(
    session: AsyncSession, actor: Actor, professional: Professional, service_ids: set[UUID]
) -> None:
    """Keep the links to inactive services, so that a reactivated service is offered as before."""
    active_ids = {service.id for service in await list_services(session, actor)}
    if not service_ids <= active_ids:
        raise InvalidInputError("serviceIds", reason="expected the clinic's active services")
    await session.exec(
        delete(ProfessionalService).where(
            col(ProfessionalService.professional_id) == professional.id,
            col(ProfessionalService.service_id).in_(active_ids),
        )
    )
    session.add_all(
        ProfessionalService(
            clinic_id=actor.clinic_id, professional_id=professional.id, service_id=service_id
        )
        for service_id in service_ids
    )


def _record_catalog_event(
    session: AsyncSession, actor: Actor, action: AuditAction, row: CatalogRow
) -> None:
    entity = _CATALOG_ENTITIES[type(row)]
    record_event(session, actor, action, entity, row.id, details={"name": row.name})


def _record_pix_event(
    session: AsyncSession, actor: Actor, action: AuditAction, account: PixAccount
) -> None:
    details = {"key": account.key}
    record_event(session, actor, action, AuditEntity.PIX_ACCOUNT, account.id, details=details)

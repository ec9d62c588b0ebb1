"""Reads of a clinic and its catalog."""

from collections import defaultdict
from typing import TypeVar
from unicodedata import normalize
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.models import (
    CatalogRow,
    Clinic,
    Issuer,
    PixAccount,
    Professional,
    ProfessionalService,
    Service,
    WorkingHours,
)
from prontia.clinics.schemas import IssuerRead, ProfessionalRead, ServiceRead, WorkingInterval
from prontia.errors import NotFoundError
from prontia.queries import select_in_scope
from prontia.scope import Actor

CatalogRowT = TypeVar("CatalogRowT", bound=CatalogRow)


async def get_clinic(session: AsyncSession, actor: Actor) -> Clinic:
    clinic = await session.get(Clinic, actor.clinic_id)
    if clinic is None:
        raise NotFoundError(entity="Clinic")
    return clinic


async def find_pix_account(session: AsyncSession, actor: Actor) -> PixAccount | None:
    return (await session.exec(select_in_scope(actor, PixAccount))).one_or_none()


async def list_catalog_rows(
    session: AsyncSession, actor: Actor, table: type[CatalogRowT]
) -> list[CatalogRowT]:
    """Return the active rows by name, and then the inactive ones."""
    rows = await session.exec(select_in_scope(actor, table))
    return sorted(rows, key=lambda row: (not row.active, normalize("NFD", row.name.casefold())))


async def list_issuers(session: AsyncSession, actor: Actor) -> list[IssuerRead]:
    statement = select_in_scope(actor, Issuer).where(Issuer.active).order_by(Issuer.legal_name)
    return [IssuerRead.from_row(issuer) for issuer in await session.exec(statement)]


async def list_services(session: AsyncSession, actor: Actor) -> list[ServiceRead]:
    statement = select_in_scope(actor, Service).where(Service.active).order_by(Service.name)
    return [ServiceRead.from_row(service) for service in await session.exec(statement)]


async def list_professionals(session: AsyncSession, actor: Actor) -> list[ProfessionalRead]:
    service_ids = await group_service_ids(session, actor)
    working_hours = await group_working_hours(session, actor)
    statement = (
        select_in_scope(actor, Professional).where(Professional.active).order_by(Professional.name)
    )
    return [
        ProfessionalRead(
            **professional.model_dump(),
            service_ids=service_ids[professional.id],
            working_hours=working_hours[professional.id],
        )
        for professional in await session.exec(statement)
    ]


async def group_service_ids(session: AsyncSession, actor: Actor) -> dict[UUID, list[UUID]]:
    service_ids = defaultdict(list)
    statement = select_in_scope(actor, ProfessionalService).join(Service).where(Service.active)
    for link in await session.exec(statement.order_by(Service.name)):
        service_ids[link.professional_id].append(link.service_id)
    return service_ids


async def group_working_hours(
    session: AsyncSession, actor: Actor
) -> dict[UUID, list[WorkingInterval]]:
    working_hours = defaultdict(list)
    statement = select_in_scope(actor, WorkingHours).order_by(
        col(WorkingHours.weekday), col(WorkingHours.start)
    )
    for interval in await session.exec(statement):
        working_hours[interval.professional_id].append(WorkingInterval.from_row(interval))
    return working_hours

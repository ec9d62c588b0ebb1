from fastapi import APIRouter

from prontia.clinics import service
from prontia.clinics.schemas import IssuerRead, ProfessionalRead, ServiceRead
from prontia.dependencies import MemberScope, Session, StaffScope
from prontia.schemas import Page

router = APIRouter(tags=["clinics"])


@router.get("/professionals")
async def list_professionals(session: Session, scope: MemberScope) -> Page[ProfessionalRead]:
    return Page(items=await service.list_professionals(session, scope), next_cursor=None)


@router.get("/services")
async def list_services(session: Session, scope: MemberScope) -> Page[ServiceRead]:
    return Page(items=await service.list_services(session, scope), next_cursor=None)


@router.get("/issuers")
async def list_issuers(session: Session, scope: StaffScope) -> Page[IssuerRead]:
    return Page(items=await service.list_issuers(session, scope), next_cursor=None)

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.anamnesis.templates import create_default_template
from prontia.clinics import administration
from prontia.clinics.models import Clinic
from prontia.documents.starter_templates import create_starter_templates
from prontia.onboarding.schemas import ClinicDefinition
from prontia.scope import create_system_actor


async def onboard_clinic(session: AsyncSession, definition: ClinicDefinition) -> Clinic:
    clinic = await administration.create_clinic(session, definition)
    actor = create_system_actor(clinic.id)
    service_ids_by_name = {
        service.name.casefold(): administration.create_service(session, actor, service).id
        for service in definition.services
    }
    for professional in definition.professionals:
        service_ids = {service_ids_by_name[name.casefold()] for name in professional.services}
        await administration.create_professional(session, actor, professional, service_ids)
    for issuer in definition.issuers:
        administration.create_issuer(session, actor, issuer)
    if definition.pix is not None:
        administration.create_pix_account(session, actor, definition.pix)
    await create_default_template(session, clinic)
    create_starter_templates(session, clinic)
    return clinic

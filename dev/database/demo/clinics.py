from pathlib import Path
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.clinics.service import list_professionals, list_services
from prontia.onboarding.schemas import ClinicDefinition
from prontia.onboarding.service import onboard_clinic
from prontia.scope import create_system_actor


class DemoClinicDefinition(ClinicDefinition):
    # A fixed id marks a clinic as demo data, and a fixed token lets the preview show its QR code.
    id: UUID
    check_in_token: str


DEFINITIONS = [
    DemoClinicDefinition.model_validate_json(Path(__file__).with_name(file_name).read_bytes())
    for file_name in ("dental_clinic.json", "medical_clinic.json")
]
DEMO_CLINIC_IDS = {definition.id for definition in DEFINITIONS}


async def load_clinic(session: AsyncSession, definition: DemoClinicDefinition) -> DemoClinic:
    clinic = await onboard_clinic(session, definition)
    actor = create_system_actor(clinic.id)
    professionals_by_name = {item.name: item for item in await list_professionals(session, actor)}
    return DemoClinic(
        clinic=clinic,
        professionals=[professionals_by_name[item.name] for item in definition.professionals],
        services=await list_services(session, actor),
    )

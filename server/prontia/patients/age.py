"""The age of majority, and what a minor cannot do with their own login."""

from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clinics.service import get_clinic
from prontia.clock import get_today
from prontia.errors import ForbiddenError
from prontia.patients.models import Patient
from prontia.queries import get_row
from prontia.scope import Actor, ClinicScope

ADULT_AGE = 18


class GuardianRequiredError(ForbiddenError):
    code = "guardian_required"
    message = "A guardian must sign a contract or accept a quote for a patient under {age}"


def is_minor(patient: Patient, timezone: ZoneInfo) -> bool:
    """A patient without a birth date counts as an adult."""
    if patient.birth_date is None:
        return False
    age: int = relativedelta(get_today(timezone), patient.birth_date).years
    return age < ADULT_AGE


async def is_minor_patient(session: AsyncSession, actor: Actor, patient_id: UUID) -> bool:
    clinic = await get_clinic(session, actor)
    return is_minor(await get_row(session, actor, Patient, patient_id), ZoneInfo(clinic.timezone))


async def is_minor_login(session: AsyncSession, scope: ClinicScope) -> bool:
    """Return whether `scope` is a minor's own membership."""
    if scope.patient_id is None or scope.is_guardian:
        return False
    return is_minor(await session.get_one(Patient, scope.patient_id), scope.timezone)


async def check_legal_capacity(session: AsyncSession, scope: ClinicScope) -> None:
    """Call before signing a contract or accepting a quote. Staff and guardians pass."""
    if await is_minor_login(session, scope):
        raise GuardianRequiredError(age=ADULT_AGE)

"""The age of majority, and what a minor cannot do with their own login."""

from dateutil.relativedelta import relativedelta
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.clock import get_today
from prontia.errors import ForbiddenError
from prontia.patients.models import Patient
from prontia.scope import ClinicScope

ADULT_AGE = 18


class GuardianRequiredError(ForbiddenError):
    code = "guardian_required"
    message = "A guardian must sign a contract or accept a quote for a patient under {age}"


async def is_minor_login(session: AsyncSession, scope: ClinicScope) -> bool:
    """Return whether `scope` is a minor's own membership. No birth date counts as an adult."""
    if scope.patient_id is None or scope.is_guardian:
        return False
    patient = await session.get_one(Patient, scope.patient_id)
    if patient.birth_date is None:
        return False
    age: int = relativedelta(get_today(scope.timezone), patient.birth_date).years
    return age < ADULT_AGE


async def check_legal_capacity(session: AsyncSession, scope: ClinicScope) -> None:
    """Call before signing a contract or accepting a quote. Staff and guardians pass."""
    if await is_minor_login(session, scope):
        raise GuardianRequiredError(age=ADULT_AGE)

from dateutil.relativedelta import relativedelta
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.accounts import add_patient_login
from dev.database.demo.context import DemoClinic
from prontia.accounts.models import Relationship
from prontia.accounts.provisioning import add_membership
from prontia.accounts.schemas import MembershipInput
from prontia.patients.age import ADULT_AGE
from prontia.patients.models import Patient
from prontia.scope import Role

DEPENDANTS = [("Theo Prado", 9, Relationship.CHILD), ("Neide Prado", 78, Relationship.PARENT)]


async def load_family(session: AsyncSession, demo: DemoClinic) -> None:
    if not demo.is_dental:
        return
    guardian = await add_patient_login(session, demo, "elisa.prado", "Elisa Prado")
    for name, age, relationship in DEPENDANTS:
        dependant = Patient(
            clinic_id=demo.clinic.id,
            name=name,
            birth_date=demo.today - relativedelta(years=age, months=4),
            phone=demo.patients_by_name["Elisa Prado"].phone,
        )
        session.add(dependant)
        demo.patients_by_name[name] = dependant
        membership_input = MembershipInput(
            role=Role.PATIENT,
            patient_id=dependant.id,
            relationship=relationship,
            ends_at_adulthood=age < ADULT_AGE,
        )
        await add_membership(session, demo.actor, guardian, membership_input)

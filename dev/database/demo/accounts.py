import json
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

import dev
from dev.database.demo.context import DemoClinic
from prontia.accounts.authentication import find_user
from prontia.accounts.models import Membership, User
from prontia.accounts.provisioning import add_membership, create_account
from prontia.accounts.schemas import MembershipInput, UserInput
from prontia.scope import ClinicScope, Role

PASSWORD = json.loads(Path(dev.__file__).with_name("testLogins.json").read_bytes())["password"]


async def load_accounts(session: AsyncSession, demo: DemoClinic) -> None:
    clinician = MembershipInput(role=Role.STAFF, professional_id=demo.professionals[0].id)
    await add_patient_login(session, demo, "ana.ribeiro", "Ana Ribeiro")
    await add_login(session, demo, "helena.dias", "Helena Dias", MembershipInput(role=Role.MANAGER))
    if not demo.is_dental:
        await add_login(session, demo, "otavio.reis", "Dr. Otávio Reis", clinician)
        return
    await add_login(session, demo, "marina.souza", "Dra. Marina Souza", clinician)
    await add_login(session, demo, "paula.nunes", "Paula Nunes", MembershipInput(role=Role.STAFF))
    blocked_user = await add_patient_login(session, demo, "hugo.teles", "Hugo Teles")
    blocked_user.is_blocked = True


async def add_patient_login(session: AsyncSession, demo: DemoClinic, login: str, name: str) -> User:
    membership_input = MembershipInput(role=Role.PATIENT, patient_id=demo.patients_by_name[name].id)
    return await add_login(session, demo, login, name, membership_input)


async def add_login(
    session: AsyncSession,
    demo: DemoClinic,
    login: str,
    name: str,
    membership_input: MembershipInput,
) -> User:
    user = await find_user(session, login)
    if user is None:
        user_input = UserInput(login=login, name=name, password=PASSWORD)
        account = await create_account(session, demo.actor, user_input, membership_input)
        user, membership = account.user, account.membership
    else:
        membership = await add_membership(session, demo.actor, user, membership_input)
    demo.scopes_by_login.setdefault(login, _build_scope(demo, user, membership))
    return user


def _build_scope(demo: DemoClinic, user: User, membership: Membership) -> ClinicScope:
    return ClinicScope(
        clinic_id=demo.clinic.id,
        user_id=user.id,
        user_name=user.display_name,
        membership_id=membership.id,
        role=membership.role,
        patient_id=membership.patient_id,
        professional_id=membership.professional_id,
        is_guardian=membership.relationship is not None,
        timezone=demo.timezone,
        cancel_cutoff_h=demo.clinic.cancel_cutoff_h,
    )

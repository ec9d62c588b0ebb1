"""Logins for many patients at once, as a clinic needs after an import."""

import re
import secrets
from unicodedata import normalize
from uuid import UUID

from pydantic import Field
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from prontia.accounts.administration.credentials import IssuedCredentials
from prontia.accounts.administration.schemas import AccountInput
from prontia.accounts.administration.users import create_account
from prontia.accounts.authentication import find_user
from prontia.accounts.memberships import IS_MEMBERSHIP_IN_FORCE
from prontia.accounts.models import Membership
from prontia.accounts.schemas import MembershipInput
from prontia.database import acquire_lock
from prontia.pagination import PageQuery, RowPage, SortKey, fetch_page
from prontia.patients.models import Patient
from prontia.patients.schemas import PatientQuery
from prontia.patients.search import build_search_condition
from prontia.queries import select_in_scope
from prontia.schemas import ApiModel, ShortText
from prontia.scope import Actor, Role

# Each account costs one bcrypt hash, and the request must end within a proxy's timeout.
MAX_BATCH_SIZE = 25
MAX_LOGIN_STEM_LENGTH = 30
FALLBACK_LOGIN_STEM = "paciente"

_SORT_KEY = SortKey(Patient, "sort_name", ShortText)


class BatchInput(ApiModel):
    patient_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


async def list_patients_without_login(
    session: AsyncSession, actor: Actor, query: PatientQuery
) -> RowPage[Patient]:
    """Return one batch at most."""
    statement = _select_patients_without_login(actor).where(build_search_condition(query.query))
    page_query = PageQuery(cursor=query.cursor, limit=MAX_BATCH_SIZE)
    return await fetch_page(session, statement, _SORT_KEY, page_query)


async def create_patient_accounts(
    session: AsyncSession, actor: Actor, batch: BatchInput
) -> list[IssuedCredentials]:
    """Skip the patients who have a login by now, so that a repeated batch creates nothing."""
    # Logins are unique across clinics, so all batches share one lock.
    await acquire_lock(session, "create_patient_accounts")
    statement = (
        _select_patients_without_login(actor)
        .where(col(Patient.id).in_(batch.patient_ids))
        .order_by(col(Patient.sort_name))
    )
    credentials = []
    for patient in await session.exec(statement):
        login = await suggest_login(session, patient.name)
        account_input = AccountInput(login=login, name=patient.name, email=patient.email)
        membership_input = MembershipInput(role=Role.PATIENT, patient_id=patient.id)
        credentials.append(await create_account(session, actor, account_input, membership_input))
    return credentials


async def suggest_login(session: AsyncSession, name: str) -> str:
    """Return 'first.last' in ASCII, followed by as many random digits as make it unused."""
    words = re.sub(r"[^a-z ]", "", normalize("NFKD", name).casefold()).split()
    login = ".".join(words[:1] + words[1:][-1:])[:MAX_LOGIN_STEM_LENGTH] or FALLBACK_LOGIN_STEM
    while await find_user(session, login) is not None:
        login += secrets.choice("23456789")
    return login


def _select_patients_without_login(actor: Actor) -> SelectOfScalar[Patient]:
    """Match the patients who never had a login of their own, and have no guardian now."""
    memberships = select(Membership.id).where(
        Membership.patient_id == Patient.id,
        col(Membership.relationship).is_(None) | IS_MEMBERSHIP_IN_FORCE,
    )
    return select_in_scope(actor, Patient).where(
        col(Patient.archived_at).is_(None), ~memberships.exists()
    )

"""Registered patients who are probably the person about to be registered."""

from sqlalchemy import ColumnElement, func, or_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.database import force_custom_plans
from prontia.patients.models import Patient
from prontia.patients.schemas import PatientInput, PatientRead
from prontia.patients.search import build_search_condition
from prontia.queries import select_in_scope
from prontia.scope import Actor

MAX_DUPLICATE_COUNT = 5


async def list_duplicates(
    session: AsyncSession, actor: Actor, candidate: PatientInput
) -> list[PatientRead]:
    """Return the holder of the candidate's CPF, or else the patients with a similar identity."""
    statement = select_in_scope(actor, Patient)
    if candidate.tax_id is not None:
        holder = (await session.exec(statement.where(Patient.tax_id == candidate.tax_id))).first()
        if holder is not None:
            return [PatientRead.model_validate(holder)]
        statement = statement.where(col(Patient.tax_id).is_(None))
    statement = (
        statement.where(_build_similarity_condition(candidate))
        .order_by(col(Patient.name))
        .limit(MAX_DUPLICATE_COUNT)
    )
    async with force_custom_plans(session):
        return [PatientRead.from_row(patient) for patient in await session.exec(statement)]


def _build_similarity_condition(candidate: PatientInput) -> ColumnElement[bool]:
    """Require the same first name, which relatives who share a phone or a birth date lack."""
    first_name = candidate.name.split()[0]
    has_first_name = func.split_part(Patient.sort_name, " ", 1) == func.normalize_text(first_name)
    has_full_name = col(Patient.sort_name) == func.normalize_text(candidate.name)
    birth_date = col(Patient.birth_date)

    if candidate.birth_date is None:
        similarities = [has_full_name]
    else:
        similarities = [has_full_name & birth_date.is_(None), birth_date == candidate.birth_date]
    if candidate.phone is not None:
        similarities.append(col(Patient.phone) == candidate.phone)
    # The search condition is implied by has_first_name, and lets the trigram index apply.
    return build_search_condition(first_name) & has_first_name & or_(*similarities)

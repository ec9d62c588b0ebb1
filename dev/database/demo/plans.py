from datetime import timedelta
from decimal import Decimal

import time_machine
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.appointments import find_nearest_appointment, list_routine_appointments
from dev.database.demo.context import DemoClinic
from dev.database.demo.featured_plans import DENTAL_PLANS, MEDICAL_PLANS, FeaturedPlan
from prontia.billing.schemas import InstallmentsCreate
from prontia.plans.access import list_plan_items
from prontia.plans.editing import create_plan
from prontia.plans.models import PlanItem, PlanStatus, TreatmentPlan
from prontia.plans.quotes import approve_quote, generate_quote
from prontia.plans.schemas import PlanCreate
from prontia.plans.service import bill_plan, complete_item
from prontia.scheduling.models import Appointment
from prontia.teeth import VALID_TEETH

# About 12 a month over the 7 months of appointment history.
HISTORY_PLAN_COUNT = 84
ACCEPTANCE_RATE = 2 / 3
TOOTH_SERVICE_NAMES = {"Restauração", "Extração", "Tratamento de canal", "Coroa de porcelana"}


async def load_plans(session: AsyncSession, demo: DemoClinic) -> None:
    await _insert_history(session, demo)
    for featured_plan in DENTAL_PLANS if demo.is_dental else MEDICAL_PLANS:
        await _create_featured_plan(session, demo, featured_plan)


async def _create_featured_plan(
    session: AsyncSession, demo: DemoClinic, featured: FeaturedPlan
) -> None:
    """Call the services at past instants, so that the plan has its documents and audit trail."""
    scope = demo.clinician_scope
    appointment = find_nearest_appointment(demo, featured.patient_name, featured.days_ago)
    request = PlanCreate(appointment_id=appointment.id, title=featured.title, items=featured.items)
    with _travel_back(demo, featured.days_ago):
        plan = await create_plan(session, scope, request)
        if featured.status is not PlanStatus.DRAFT:
            await generate_quote(session, scope, plan.id)
        if featured.status is PlanStatus.APPROVED and plan.quote_document_id:
            await approve_quote(session, scope, plan.id, plan.quote_document_id)
    items = await list_plan_items(session, plan.id)
    for item, days_ago in zip(items, featured.completion_days_ago, strict=False):
        with _travel_back(demo, days_ago):
            await complete_item(session, scope, plan.id, item.id)
    if featured.installment_count:
        terms = InstallmentsCreate(
            installment_count=featured.installment_count,
            first_due_date=demo.today + timedelta(days=10),
        )
        await bill_plan(session, scope, plan.id, terms)


def _travel_back(demo: DemoClinic, day_count: int) -> time_machine.travel:
    return time_machine.travel((demo.now - timedelta(days=day_count)).timestamp())


async def _insert_history(session: AsyncSession, demo: DemoClinic) -> None:
    """Insert done and declined plans for the reports, without documents."""
    appointments = list_routine_appointments(demo)
    rows = [
        _build_history_rows(demo, appointment)
        for appointment in appointments[:: len(appointments) // HISTORY_PLAN_COUNT]
    ]
    session.add_all(plan for plan, _item in rows)
    await session.flush()
    session.add_all(item for _plan, item in rows)


def _build_history_rows(
    demo: DemoClinic, appointment: Appointment
) -> tuple[TreatmentPlan, PlanItem]:
    service = demo.random.choice(demo.services)
    is_accepted = demo.random.random() < ACCEPTANCE_RATE
    plan = TreatmentPlan(
        clinic_id=demo.clinic.id,
        created_at=appointment.start,
        appointment_id=appointment.id,
        patient_id=appointment.patient_id,
        professional_id=appointment.professional_id,
        title=service.name,
        total=service.price or Decimal("0.00"),
        status=PlanStatus.DONE if is_accepted else PlanStatus.DRAFT,
        quoted_at=appointment.start,
        approved_at=appointment.start if is_accepted else None,
        declined_at=None if is_accepted else appointment.end,
    )
    tooth_count = 1 if service.name in TOOTH_SERVICE_NAMES else 0
    item = PlanItem(
        clinic_id=demo.clinic.id,
        plan_id=plan.id,
        position=0,
        procedure=service.name,
        teeth=demo.random.sample(sorted(VALID_TEETH), tooth_count),
        description="",
        qty=1,
        unit_price=plan.total,
        completed_at=appointment.end if is_accepted else None,
    )
    return plan, item

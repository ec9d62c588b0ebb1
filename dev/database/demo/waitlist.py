from dataclasses import replace
from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.scheduling.availability import list_slots
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scheduling.schemas import AppointmentCreate, SlotQuery
from prontia.scheduling.service import book_appointment, cancel_appointment
from prontia.waitlist.entries import join_waitlist
from prontia.waitlist.recalls import set_recall
from prontia.waitlist.schemas import WaitlistEntryCreate

RECALL_MONTH_COUNTS = [1, 1, 1, 1, 2, 3, 3, 4, 6, 6, 6, 12]


async def load_waitlist(session: AsyncSession, demo: DemoClinic) -> None:
    await _load_recalls(session, demo)
    if demo.is_dental:
        await _load_slot_offer(session, demo)


async def _load_recalls(session: AsyncSession, demo: DemoClinic) -> None:
    latest_by_patient = {appointment.patient_id: appointment for appointment in demo.appointments}
    finished = [
        item for item in latest_by_patient.values() if item.status is AppointmentStatus.FINISHED
    ]
    # The patients who have been away longest, so that the shorter recalls are already due.
    finished.sort(key=lambda appointment: appointment.start)
    for appointment, month_count in zip(finished, RECALL_MONTH_COUNTS, strict=False):
        await set_recall(session, demo.clinician_scope, appointment.id, month_count)


async def _load_slot_offer(session: AsyncSession, demo: DemoClinic) -> None:
    """Theo waits for an earlier time, and a cancellation frees one for the job to offer."""
    appointment = await _book_evaluation(session, demo, "Theo Prado", first_day_offset=16)
    guardian_scope = replace(demo.scopes_by_login["elisa.prado"], patient_id=appointment.patient_id)
    request = WaitlistEntryCreate(
        professional_id=appointment.professional_id,
        service_id=appointment.service_id,
        appointment_id=appointment.id,
    )
    await join_waitlist(session, guardian_scope, request)
    cancelled = await _book_evaluation(session, demo, "Karina Lopes", first_day_offset=2)
    await cancel_appointment(session, demo.clinician_scope, cancelled.id, "Viagem a trabalho")


async def _book_evaluation(
    session: AsyncSession, demo: DemoClinic, patient_name: str, first_day_offset: int
) -> Appointment:
    query = SlotQuery(
        professional_id=demo.professionals[0].id,
        service_id=next(service.id for service in demo.services if service.name == "Avaliação"),
        patient_id=demo.patients_by_name[patient_name].id,
        date=demo.today + timedelta(days=first_day_offset),
    )
    while not (slots := await list_slots(session, demo.clinician_scope, query)):
        query.date += timedelta(days=1)
    request = AppointmentCreate.model_validate({**query.model_dump(), "start": slots[0].start})
    return await book_appointment(session, demo.clinician_scope, request)

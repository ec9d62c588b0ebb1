"""Reading, accepting, declining and closing slot offers."""

from dataclasses import replace
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.clinics.models import Professional
from prontia.clock import get_now
from prontia.errors import NotFoundError
from prontia.notifications.models import NotificationKind
from prontia.queries import bind_any_id, build_scope_condition, lock_row
from prontia.scheduling.errors import SlotUnavailableError
from prontia.scheduling.schemas import AppointmentCreate, RescheduleRequest
from prontia.scheduling.service import book_appointment, reschedule_appointment
from prontia.scope import ClinicScope
from prontia.waitlist.conditions import (
    IS_OFFER_AVAILABLE,
    IS_OFFER_RELEVANT,
    SUBJECT_COLUMNS,
    ReplacedAppointment,
    join_entry_details,
)
from prontia.waitlist.errors import OfferUnavailableError
from prontia.waitlist.events import notify_offer
from prontia.waitlist.models import OfferStatus, SlotOffer, WaitlistEntry
from prontia.waitlist.schemas import SlotOfferRead

_OFFERS = join_entry_details(
    Select(
        *SUBJECT_COLUMNS,
        col(SlotOffer.id),
        col(SlotOffer.start),
        col(SlotOffer.end),
        col(SlotOffer.status),
        col(SlotOffer.appointment_id),
        IS_OFFER_AVAILABLE.is_(True).label("can_accept"),
        col(ReplacedAppointment.start).label("replaced_start"),
    ).join_from(SlotOffer, WaitlistEntry)
)
_AVAILABLE_OFFERS = _OFFERS.where(
    SlotOffer.patient_id == bind_any_id("patient_ids"), IS_OFFER_AVAILABLE
).order_by(col(SlotOffer.start))
_UNAVAILABLE_OFFERS = (
    join_entry_details(
        Select(SlotOffer, col(Professional.name), IS_OFFER_RELEVANT).join_from(
            SlotOffer, WaitlistEntry
        )
    )
    .where(SlotOffer.status == OfferStatus.OPEN, IS_OFFER_AVAILABLE.is_not(True))
    # A locked offer is being accepted, and waiting for it could deadlock.
    .with_for_update(of=SlotOffer, skip_locked=True)
)


async def get_offer(session: AsyncSession, scope: ClinicScope, offer_id: UUID) -> SlotOfferRead:
    statement = _OFFERS.where(build_scope_condition(scope, SlotOffer), SlotOffer.id == offer_id)
    row = (await session.exec(statement)).one_or_none()
    if row is None:
        raise NotFoundError(entity="SlotOffer")
    return SlotOfferRead.model_validate(row)


async def list_available_offers(
    session: AsyncSession, patient_ids: list[UUID]
) -> list[SlotOfferRead]:
    rows = await session.exec(_AVAILABLE_OFFERS, params={"patient_ids": patient_ids})
    return [SlotOfferRead.from_row(row) for row in rows]


async def accept_offer(session: AsyncSession, scope: ClinicScope, offer_id: UUID) -> UUID:
    """Book the offered time, or move the entry's appointment to it. Return the appointment id."""
    offer = await lock_row(session, scope, SlotOffer, offer_id)
    if offer.appointment_id is not None:
        return offer.appointment_id
    entry = await lock_row(session, scope, WaitlistEntry, offer.entry_id)
    if not (await get_offer(session, scope, offer_id)).can_accept:
        raise OfferUnavailableError
    try:
        offer.appointment_id = await _occupy_slot(session, scope, entry, offer)
    except SlotUnavailableError as error:
        raise OfferUnavailableError from error
    offer.status = OfferStatus.ACCEPTED
    entry.closed_at = get_now()
    return offer.appointment_id


async def decline_offer(session: AsyncSession, scope: ClinicScope, offer_id: UUID) -> None:
    offer = await lock_row(session, scope, SlotOffer, offer_id)
    if offer.status is OfferStatus.OPEN:
        offer.status = OfferStatus.DECLINED


async def close_unavailable_offers(session: AsyncSession) -> None:
    """Tell a patient only if they still wanted the time, not if it has merely passed."""
    for offer, professional_name, is_relevant in await session.exec(_UNAVAILABLE_OFFERS):
        offer.status = OfferStatus.CLOSED
        if is_relevant:
            await notify_offer(
                session, offer, professional_name, NotificationKind.SLOT_OFFER_CLOSED
            )


async def _occupy_slot(
    session: AsyncSession, scope: ClinicScope, entry: WaitlistEntry, offer: SlotOffer
) -> UUID:
    if entry.appointment_id is None:
        booking = AppointmentCreate(
            professional_id=entry.professional_id, service_id=entry.service_id, start=offer.start
        )
        return (await book_appointment(session, scope, booking)).id
    # The clinic made the offer, so its cancellation cutoff does not apply.
    await reschedule_appointment(
        session,
        replace(scope, cancel_cutoff_h=0),
        entry.appointment_id,
        RescheduleRequest(professional_id=entry.professional_id, start=offer.start),
    )
    return entry.appointment_id

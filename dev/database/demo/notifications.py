from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic
from prontia.notifications.models import Notification, NotificationKind
from prontia.scheduling.models import Appointment, AppointmentStatus
from prontia.scope import ClinicScope

UNREAD_PERIOD = timedelta(hours=3)
COUNT_PER_KIND = 2


async def load_notifications(session: AsyncSession, demo: DemoClinic) -> None:
    session.add_all(_build_patient_inbox(demo))
    session.add_all(_build_clinician_inbox(demo))


def _build_patient_inbox(demo: DemoClinic) -> list[Notification]:
    scope = demo.scopes_by_login["ana.ribeiro"]
    appointments = [item for item in demo.appointments if item.patient_id == scope.patient_id]
    return [
        _build_notification(demo, scope, NotificationKind.APPOINTMENT_BOOKED, item, item.created_at)
        for item in appointments[-COUNT_PER_KIND:]
    ]


def _build_clinician_inbox(demo: DemoClinic) -> list[Notification]:
    scope = demo.clinician_scope
    agenda = [item for item in demo.appointments if item.professional_id == scope.professional_id]
    arrivals = [
        (NotificationKind.PATIENT_ARRIVED, item, item.checked_in_at)
        for item in agenda
        if item.checked_in_at
    ]
    *_, moved, booked = (item for item in agenda if item.status is AppointmentStatus.SCHEDULED)
    events = [
        *arrivals[-COUNT_PER_KIND:],
        (NotificationKind.APPOINTMENT_RESCHEDULED, moved, demo.now - timedelta(hours=26)),
        (NotificationKind.APPOINTMENT_BOOKED, booked, booked.created_at),
    ]
    return [_build_notification(demo, scope, *event) for event in events]


def _build_notification(
    demo: DemoClinic,
    recipient: ClinicScope,
    kind: NotificationKind,
    appointment: Appointment,
    created_at: datetime,
) -> Notification:
    patient_names = {patient.id: name for name, patient in demo.patients_by_name.items()}
    professional_names = {professional.id: professional.name for professional in demo.professionals}
    return Notification(
        clinic_id=demo.clinic.id,
        membership_id=recipient.membership_id,
        kind=kind,
        entity_id=appointment.id,
        details={
            "start": appointment.start.isoformat(),
            "professionalName": professional_names[appointment.professional_id],
            "patientName": patient_names[appointment.patient_id],
        },
        created_at=created_at,
        read_at=None if demo.now - created_at < UNREAD_PERIOD else created_at + UNREAD_PERIOD,
    )

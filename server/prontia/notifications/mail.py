"""The notifications that patients also get by mail, which reaches them while the app is closed."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.memberships import IS_MEMBERSHIP_IN_FORCE
from prontia.accounts.models import Membership, User
from prontia.clinics.models import Clinic
from prontia.i18n import Locale, Message, format_instant
from prontia.mail.queue import enqueue_mail, is_mail_enabled
from prontia.notifications.models import NotificationKind
from prontia.patients.models import Patient


class MailText(NamedTuple):
    subject: Message
    body: Message


MAIL_TEXTS = {
    NotificationKind.APPOINTMENT_RESCHEDULED: MailText(
        Message(en="Appointment moved", pt="Consulta remarcada", es="Cita reprogramada"),
        Message(
            en="The appointment of {patient} is now on {start}, with {professional}.",
            pt="A consulta de {patient} agora é em {start}, com {professional}.",
            es="La cita de {patient} ahora es el {start}, con {professional}.",
        ),
    ),
    NotificationKind.APPOINTMENT_CANCELLED: MailText(
        Message(en="Appointment cancelled", pt="Consulta cancelada", es="Cita cancelada"),
        Message(
            en="We cancelled the appointment of {patient} on {start}, with {professional}. "
            "You can book another in the Prontia app.",
            pt="Cancelamos a consulta de {patient} em {start}, com {professional}. "
            "Você pode agendar outra no app Prontia.",
            es="Cancelamos la cita de {patient} del {start}, con {professional}. "
            "Puedes reservar otra en la app Prontia.",
        ),
    ),
    NotificationKind.SLOT_OFFERED: MailText(
        Message(en="A time has opened up", pt="Abriu um horário", es="Se liberó un horario"),
        Message(
            en="{professional} can see {patient} on {start}. "
            "The first patient to accept in the Prontia app gets this time.",
            pt="{professional} pode atender {patient} em {start}. "
            "O horário fica com quem aceitar primeiro no app Prontia.",
            es="{professional} puede atender a {patient} el {start}. "
            "El horario es para quien lo acepte primero en la app Prontia.",
        ),
    ),
    NotificationKind.SLOT_OFFER_CLOSED: MailText(
        Message(en="That time is gone", pt="O horário foi ocupado", es="El horario ya se ocupó"),
        Message(
            en="The time on {start} has been taken. {patient} stays on the waiting list.",
            pt="O horário de {start} foi ocupado. {patient} continua na lista de espera.",
            es="El horario del {start} ya se ocupó. {patient} sigue en la lista de espera.",
        ),
    ),
}

_LOGIN_ADDRESSES = (
    select(User.email, User.locale)
    .join(Membership)
    .where(Membership.patient_id == bindparam("patient_id"), IS_MEMBERSHIP_IN_FORCE)
)


async def enqueue_notification_mail(
    session: AsyncSession, patient_id: UUID, kind: NotificationKind, details: dict[str, str]
) -> None:
    if kind not in MAIL_TEXTS or not is_mail_enabled():
        return
    patient = await session.get_one(Patient, patient_id)
    clinic = await session.get_one(Clinic, patient.clinic_id)
    subject, body = MAIL_TEXTS[kind]
    start = datetime.fromisoformat(details["start"])
    for recipient, locale in (await _get_recipient_locales(session, clinic, patient)).items():
        paragraph = body.translate(
            locale,
            patient=patient.name,
            professional=details["professionalName"],
            start=format_instant(start, ZoneInfo(clinic.timezone), locale),
        )
        enqueue_mail(session, clinic, recipient, subject.translate(locale), [paragraph])


async def _get_recipient_locales(
    session: AsyncSession, clinic: Clinic, patient: Patient
) -> dict[str, Locale]:
    """Map the record's address, and those of the patient's and guardians' logins, to a locale."""
    login_addresses = await session.exec(_LOGIN_ADDRESSES, params={"patient_id": patient.id})
    recipients = [(patient.email, None), *login_addresses]
    return {email.lower(): Locale(locale or clinic.locale) for email, locale in recipients if email}

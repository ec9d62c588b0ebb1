"""The content of a payment's PDF receipt, in the clinic's language."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.models import User
from prontia.billing.errors import PaymentReversedError
from prontia.billing.models import Payment, PaymentMethod, Title
from prontia.clinics.models import Clinic, Issuer
from prontia.i18n import Locale, Message, format_date, format_long_date, format_money
from prontia.patients.models import Patient
from prontia.pdf.content import FieldTable, Letterhead, PdfContent, Text
from prontia.queries import get_row
from prontia.scope import Actor
from prontia.tax_ids import format_party

PAYMENT_METHOD_NAMES = {
    PaymentMethod.PIX: Message(en="Pix", pt="Pix", es="Pix"),
    PaymentMethod.CASH: Message(en="Cash", pt="Dinheiro", es="Efectivo"),
    PaymentMethod.CARD: Message(en="Card", pt="Cartão", es="Tarjeta"),
    PaymentMethod.SLIP: Message(en="Bank slip", pt="Boleto", es="Boleto bancario"),
    PaymentMethod.TRANSFER: Message(en="Transfer", pt="Transferência", es="Transferencia"),
}

_TITLE = Message(en="Receipt {number}", pt="Recibo {number}", es="Recibo {number}")
_STATEMENT = Message(
    en="On {date}, {clinic} received {amount} for the care of {patient}.",
    pt="Em {date}, {clinic} recebeu a quantia de {amount}, referente ao atendimento de {patient}.",
    es="El {date}, {clinic} recibió la suma de {amount} por la atención de {patient}.",
)
_PATIENT = Message(en="Patient", pt="Paciente", es="Paciente")
_PROVIDER = Message(en="Provider", pt="Prestador", es="Prestador")
_DESCRIPTION = Message(en="Description", pt="Descrição", es="Descripción")
_DUE_DATE = Message(en="Due date", pt="Vencimento", es="Vencimiento")
_AMOUNT = Message(en="Amount", pt="Valor", es="Importe")
_PARTIAL_AMOUNT = Message(
    en="{amount} (part of {total})",
    pt="{amount} (parte de {total})",
    es="{amount} (parte de {total})",
)
_INTEREST = Message(en="Late interest", pt="Juros e multa", es="Intereses")
_METHOD = Message(en="Payment method", pt="Forma de pagamento", es="Forma de pago")
_RECEIVER = Message(en="Received by", pt="Recebido por", es="Recibido por")

_Field = tuple[Message, str | None]


async def load_receipt(session: AsyncSession, actor: Actor, payment_id: UUID) -> PdfContent:
    payment = await get_row(session, actor, Payment, payment_id)
    if payment.reversed_at is not None:
        raise PaymentReversedError
    clinic = await session.get_one(Clinic, payment.clinic_id)
    title = await session.get_one(Title, payment.title_id)
    patient = await session.get_one(Patient, payment.patient_id)
    receiver = await session.get_one(User, payment.received_by)
    locale = clinic.locale
    statement = _STATEMENT.translate(
        locale,
        date=format_long_date(payment.paid_at, locale),
        clinic=clinic.name,
        amount=format_money(payment.amount + payment.interest_amount, locale),
        patient=patient.name,
    )
    fields = [
        (_PATIENT, format_party(patient.name, patient.tax_id)),
        (_PROVIDER, await _describe_sole_issuer(session, clinic)),
        *_list_payment_fields(payment, title, locale),
        (_RECEIVER, receiver.display_name),
    ]
    return PdfContent(
        letterhead=Letterhead(clinic.name, clinic.address, clinic.phone),
        locale=locale,
        title=_TITLE.translate(locale, number=payment.id.hex[:8].upper()),
        blocks=[
            Text(statement),
            FieldTable([(label.translate(locale), value) for label, value in fields]),
        ],
    )


def describe_title(title: Title) -> str:
    if title.installment_number is None:
        return title.description
    return f"{title.description} ({title.installment_number}/{title.installment_count})"


def _list_payment_fields(payment: Payment, title: Title, locale: Locale) -> list[_Field]:
    amount = format_money(payment.amount, locale)
    if payment.amount != title.amount:
        total = format_money(title.amount, locale)
        amount = _PARTIAL_AMOUNT.translate(locale, amount=amount, total=total)
    interest = format_money(payment.interest_amount, locale) if payment.interest_amount else None
    return [
        (_DESCRIPTION, describe_title(title)),
        (_DUE_DATE, format_date(title.due_date, locale)),
        (_AMOUNT, amount),
        (_INTEREST, interest),
        (_METHOD, PAYMENT_METHOD_NAMES[payment.payment_method].translate(locale)),
    ]


async def _describe_sole_issuer(session: AsyncSession, clinic: Clinic) -> str | None:
    """A title names no issuer, so a clinic that has several is identified by its letterhead."""
    statement = select(Issuer).where(Issuer.clinic_id == clinic.id, Issuer.active)
    issuers = (await session.exec(statement)).all()
    return format_party(issuers[0].legal_name, issuers[0].tax_id) if len(issuers) == 1 else None

"""The sheets of titles, by due date, and of payments, by payment date."""

from datetime import date
from typing import Any

from sqlalchemy import Row
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.accounts.models import User
from prontia.billing.models import Payment, Title, TitleStatus
from prontia.billing.receipts import PAYMENT_METHOD_NAMES
from prontia.billing.rules import IS_PAYMENT_EFFECTIVE, derive_status
from prontia.clock import get_today
from prontia.exports.columns import CPF_COLUMN, PATIENT_COLUMN, STATUS_COLUMN, TEXT_WIDTH
from prontia.exports.rows import fetch_rows
from prontia.exports.schemas import ExportPeriod
from prontia.exports.workbooks import CellValue, Sheet, SheetColumn
from prontia.i18n import Message
from prontia.patients.models import Patient
from prontia.queries import build_scope_condition
from prontia.scope import ClinicScope
from prontia.tax_ids import format_tax_id

_STATUS_NAMES = {
    TitleStatus.OPEN: Message(en="Open", pt="A vencer", es="Por vencer"),
    TitleStatus.OVERDUE: Message(en="Overdue", pt="Vencida", es="Vencido"),
    TitleStatus.PAID: Message(en="Paid", pt="Paga", es="Pagado"),
    TitleStatus.CANCELLED: Message(en="Cancelled", pt="Cancelada", es="Anulado"),
}
_AMOUNT_COLUMN = SheetColumn(Message(en="Amount (R$)", pt="Valor (R$)", es="Importe (R$)"))
_PAID_AT_COLUMN = SheetColumn(Message(en="Paid on", pt="Pago em", es="Fecha del pago"))

# Both sheets start with the columns that identify a title.
_IDENTITY_COLUMNS = [
    PATIENT_COLUMN,
    CPF_COLUMN,
    SheetColumn(Message(en="Description", pt="Descrição", es="Descripción"), TEXT_WIDTH),
    SheetColumn(Message(en="Installment", pt="Parcela", es="Cuota")),
    SheetColumn(Message(en="Due date", pt="Vencimento", es="Vencimiento")),
]
_TITLE_IDENTITIES: Select[Any] = Select(
    col(Patient.name),
    col(Patient.tax_id),
    col(Title.description),
    col(Title.installment_number),
    col(Title.installment_count),
    col(Title.due_date),
).join_from(Title, Patient)

_TITLE_SHEET_NAME = Message(en="Charges", pt="Cobranças", es="Cobros")
_TITLE_COLUMNS = [
    *_IDENTITY_COLUMNS,
    _AMOUNT_COLUMN,
    SheetColumn(Message(en="Balance (R$)", pt="Saldo (R$)", es="Saldo (R$)")),
    STATUS_COLUMN,
    _PAID_AT_COLUMN,
]
_TITLES: Any = _TITLE_IDENTITIES.add_columns(
    col(Title.amount), col(Title.balance), col(Title.status), col(Title.paid_at)
).order_by(col(Title.due_date), col(Patient.sort_name))

_PAYMENT_SHEET_NAME = Message(en="Payments", pt="Pagamentos", es="Pagos")
_PAYMENT_COLUMNS = [
    *_IDENTITY_COLUMNS,
    _PAID_AT_COLUMN,
    _AMOUNT_COLUMN,
    SheetColumn(Message(en="Interest (R$)", pt="Juros e multa (R$)", es="Intereses (R$)")),
    SheetColumn(Message(en="Payment method", pt="Forma de pagamento", es="Forma de pago")),
    SheetColumn(Message(en="Received by", pt="Recebido por", es="Recibido por"), TEXT_WIDTH),
]
_PAYMENTS: Any = (
    _TITLE_IDENTITIES.add_columns(
        col(Payment.paid_at),
        col(Payment.amount),
        col(Payment.interest_amount),
        col(Payment.payment_method),
        col(User.display_name),
    )
    .join(Payment, col(Payment.title_id) == Title.id)
    .join(User, col(User.id) == Payment.received_by)
    .where(IS_PAYMENT_EFFECTIVE)
    .order_by(col(Payment.paid_at), col(Payment.created_at))
)


async def load_title_sheet(
    session: AsyncSession, scope: ClinicScope, period: ExportPeriod
) -> Sheet:
    is_in_period = col(Title.due_date).between(period.start_date, period.end_date)
    rows = await fetch_rows(
        session, _TITLES.where(build_scope_condition(scope, Title), is_in_period)
    )
    today = get_today(scope.timezone)
    return Sheet(
        _TITLE_SHEET_NAME, _TITLE_COLUMNS, (_list_title_values(row, today) for row in rows)
    )


async def load_payment_sheet(
    session: AsyncSession, scope: ClinicScope, period: ExportPeriod
) -> Sheet:
    is_in_period = col(Payment.paid_at).between(period.start_date, period.end_date)
    rows = await fetch_rows(
        session, _PAYMENTS.where(build_scope_condition(scope, Payment), is_in_period)
    )
    return Sheet(_PAYMENT_SHEET_NAME, _PAYMENT_COLUMNS, map(_list_payment_values, rows))


def _list_identity_values(row: Row[Any]) -> list[CellValue]:
    return [
        row.name,
        row.tax_id and format_tax_id(row.tax_id),
        row.description,
        row.installment_number and f"{row.installment_number}/{row.installment_count}",
        row.due_date,
    ]


def _list_title_values(row: Row[Any], today: date) -> list[CellValue]:
    return [
        *_list_identity_values(row),
        row.amount,
        None if row.status is TitleStatus.CANCELLED else row.balance,
        _STATUS_NAMES[derive_status(row.status, row.due_date, today)],
        row.paid_at,
    ]


def _list_payment_values(row: Row[Any]) -> list[CellValue]:
    return [
        *_list_identity_values(row),
        row.paid_at,
        row.amount,
        row.interest_amount,
        PAYMENT_METHOD_NAMES[row.payment_method],
        row.display_name,
    ]

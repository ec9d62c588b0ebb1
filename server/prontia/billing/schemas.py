from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from prontia.billing.models import PaymentMethod, TitleStatus
from prontia.errors import InvalidInputError
from prontia.pagination import PageQuery
from prontia.schemas import ApiModel, CalendarDate, CreateRequest, Money, ShortText, StaffOnly

MAX_INSTALLMENT_COUNT = 60


def _reject_zero(amount: Decimal) -> Decimal:
    if amount == 0:
        raise InvalidInputError(reason="must be greater than 0")
    return amount


PositiveMoney = Annotated[Money, AfterValidator(_reject_zero)]
SortPosition = Annotated[int, Field(gt=-(2**31), lt=2**31)]


class TitleFilter(ApiModel):
    patient_id: UUID | None = None


class TitleQuery(TitleFilter, PageQuery):
    status: TitleStatus | None = Field(default=None, description="'open' omits overdue titles.")


class TitleCreate(CreateRequest):
    patient_id: UUID
    description: ShortText
    amount: PositiveMoney
    due_date: CalendarDate


class PaymentCreate(CreateRequest):
    amount: PositiveMoney
    payment_method: PaymentMethod
    paid_at: CalendarDate | None = Field(default=None, description="Defaults to today.")
    interest_amount: Money = Field(
        default=Decimal("0.00"),
        description="Paid on top of amount. It leaves the balance unchanged.",
    )


class PaymentReversalRequest(ApiModel):
    reason: ShortText


class SlipInput(ApiModel):
    slip_line: str = Field(max_length=200)


class SlipPreviewRead(ApiModel):
    bank_code: str
    amount: Decimal | None = Field(description="Null if the payer enters the amount.")
    due_date: date | None
    matches_balance: bool


class InstallmentTerms(ApiModel):
    installment_count: int = Field(ge=1, le=MAX_INSTALLMENT_COUNT)
    first_due_date: CalendarDate


class InstallmentsCreate(InstallmentTerms, CreateRequest):
    pass


class InstallmentRead(ApiModel):
    number: int
    amount: Decimal
    due_date: date


class PaymentRead(ApiModel):
    id: UUID
    title_id: UUID
    amount: Decimal
    interest_amount: Decimal
    payment_method: PaymentMethod
    paid_at: date
    received_by_name: str
    reversed_at: datetime | None
    receipt_path: str | None = Field(description="Null for a reversed payment.")
    can_reverse: bool
    reversal_reason: StaffOnly[str] = None


class TitleRead(ApiModel):
    id: UUID
    clinic_id: UUID
    patient_id: UUID
    patient_name: str
    plan_id: UUID | None
    installment_number: int | None
    installment_count: int | None
    description: str
    amount: Decimal
    balance: Decimal
    due_date: date
    status: TitleStatus
    overdue_day_count: int
    slip_line: str | None = Field(description="47 digits, without punctuation.")
    pix_payload: str | None = Field(description="Null unless the clinic has a Pix key.")
    paid_at: date | None
    payments: list[PaymentRead]
    needs_new_slip: bool
    can_record_payment: bool
    can_register_slip: bool
    can_cancel: bool


class TitleTotalsRead(ApiModel):
    outstanding_amount: Decimal = Field(description="openAmount plus overdueAmount.")
    open_amount: Decimal
    overdue_amount: Decimal
    overdue_count: int
    month_received_amount: Decimal = Field(description="In the current month, with interest.")

from datetime import datetime
from decimal import Decimal
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from prontia.billing.schemas import TitleRead
from prontia.documents.models import DocumentStatus
from prontia.pagination import PageQuery
from prontia.plans.errors import PlanTotalTooLargeError
from prontia.plans.models import PlanStatus
from prontia.schemas import ApiModel, CreateRequest, Money, NoteText, ShortText
from prontia.teeth import Teeth

MAX_ITEM_COUNT = 200
MAX_QUANTITY = 9_999
MAX_TOTAL = Decimal("99999999.99")


class PlanQuery(PageQuery):
    patient_id: UUID | None = None
    status: PlanStatus | None = None
    is_active: bool = Field(default=False, description="Only approved and in-progress plans.")


class PlanItemInput(ApiModel):
    procedure: ShortText
    teeth: Teeth = Field(default_factory=list, description="Empty for the whole mouth.")
    description: NoteText | None = None
    qty: int = Field(ge=1, le=MAX_QUANTITY)
    unit_price: Money


class PlanContent(ApiModel):
    title: ShortText | None = Field(default=None, description="Defaults to the first procedure.")
    items: list[PlanItemInput] = Field(max_length=MAX_ITEM_COUNT)

    @property
    def total(self) -> Decimal:
        return sum((item.qty * item.unit_price for item in self.items), Decimal("0.00"))

    @model_validator(mode="after")
    def check_total(self) -> Self:
        if self.total > MAX_TOTAL:
            raise PlanTotalTooLargeError("items", limit=str(MAX_TOTAL))
        return self


class PlanCreate(CreateRequest, PlanContent):
    appointment_id: UUID


class QuoteDecision(ApiModel):
    quote_document_id: UUID = Field(description="The quote that the patient saw.")


class PlanContractCreate(CreateRequest):
    template_id: UUID
    issuer_id: UUID | None = None


class PlanItemRead(ApiModel):
    id: UUID
    plan_id: UUID
    procedure: str
    teeth: list[int]
    description: str
    qty: int
    unit_price: Decimal
    subtotal: Decimal
    completed_at: datetime | None


class PlanRead(ApiModel):
    id: UUID
    appointment_id: UUID
    patient_id: UUID
    patient_name: str
    professional_name: str
    title: str
    status: PlanStatus
    total: Decimal
    items: list[PlanItemRead]
    completed_item_count: int
    quote_document_id: UUID | None
    contract_document_id: UUID | None
    contract_status: DocumentStatus | None
    titles: list[TitleRead] = Field(description="The installments that are not cancelled.")
    created_at: datetime
    quoted_at: datetime | None
    approved_at: datetime | None
    declined_at: datetime | None
    can_edit: bool
    can_quote: bool
    can_approve: bool = Field(description="Also covers declining.")
    can_complete_items: bool
    can_issue_contract: bool
    can_bill: bool
    can_cancel: bool


class ToothProcedureRead(ApiModel):
    id: UUID = Field(description="The id of the plan item.")
    plan_id: UUID
    procedure: str
    teeth: list[int]
    professional_name: str
    planned_at: datetime
    completed_at: datetime | None

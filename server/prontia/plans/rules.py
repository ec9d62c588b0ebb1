"""The statuses that allow each action. Services enforce these, and responses report them."""

from collections.abc import Collection

from prontia.plans.errors import PlanStatusError
from prontia.plans.models import PlanStatus, TreatmentPlan

EDITABLE_STATUSES = (PlanStatus.DRAFT, PlanStatus.PROPOSED)
ACTIVE_STATUSES = (PlanStatus.APPROVED, PlanStatus.IN_PROGRESS)
ACCEPTED_STATUSES = (*ACTIVE_STATUSES, PlanStatus.DONE)
CANCELLABLE_STATUSES = (*EDITABLE_STATUSES, *ACTIVE_STATUSES)


def check_plan_status(plan: TreatmentPlan, allowed_statuses: Collection[PlanStatus]) -> None:
    if plan.status not in allowed_statuses:
        raise PlanStatusError(status=plan.status)

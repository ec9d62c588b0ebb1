from prontia.errors import ConflictError, InvalidInputError


class PlanStatusError(ConflictError):
    code = "plan_status_conflict"
    message = "The plan's status '{status}' does not allow this action"


class EmptyPlanError(ConflictError):
    code = "plan_empty"
    message = "A quote needs a plan with at least 1 item"


class StaleQuoteError(ConflictError):
    code = "quote_stale"
    message = "{field}: not the plan's current quote"


class PlanTotalTooLargeError(InvalidInputError):
    code = "plan_total_too_large"
    message = "{field}: the total exceeds the limit of {limit}"

from prontia.errors import ConflictError, InvalidInputError


class TitleNotOpenError(ConflictError):
    code = "title_not_open"
    message = "The title's status '{status}' does not allow this action"


class TitleHasPaymentsError(ConflictError):
    code = "title_has_payments"
    message = "A title cannot be cancelled until its payments are reversed"


class PlanHasTitlesError(ConflictError):
    code = "plan_has_titles"
    message = "The plan already has titles that are not cancelled"


class PaymentReversedError(ConflictError):
    code = "payment_reversed"
    message = "The payment was reversed"


class PaymentExceedsBalanceError(InvalidInputError):
    code = "payment_exceeds_balance"
    message = "{field}: {amount} exceeds the title's balance of {balance}"


class PaymentDateInFutureError(InvalidInputError):
    code = "payment_date_in_future"
    message = "{field}: after the clinic's current date"


class InstallmentTooSmallError(InvalidInputError):
    code = "installment_too_small"
    message = "{field}: an installment of the total {total} would be less than 0.01"


class SlipLengthError(InvalidInputError):
    code = "slip_length"
    message = "{field}: expected 47 digits, with optional spaces, dots and hyphens"


class SlipCheckDigitError(InvalidInputError):
    code = "slip_check_digit"
    message = "{field}: a check digit does not match"


class SlipIsUtilityBillError(InvalidInputError):
    code = "slip_is_utility_bill"
    message = (
        "{field}: a 48-digit line that starts with 8 is a utility or tax bill, not a bank slip"
    )


class SlipAmountMismatchError(InvalidInputError):
    code = "slip_amount_mismatch"
    message = "{field}: the slip's amount {amount} differs from the title's balance {balance}"

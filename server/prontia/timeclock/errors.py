from prontia.errors import ConflictError, InvalidInputError


class ClockEntryInFutureError(InvalidInputError):
    code = "clock_entry_in_future"
    message = "{field}: must not be in the future"


class ClockEntryNotCountedError(ConflictError):
    code = "clock_entry_not_counted"
    message = "The entry was rejected or is already voided"


class ClockEntryTooCloseError(ConflictError):
    code = "clock_entry_too_close"
    message = "{field}: the user has another entry within one minute"


class ShiftNotConfirmableError(ConflictError):
    code = "shift_not_confirmable"
    message = "The entry does not end a shift that is flagged as too long"

from prontia.errors import ConflictError, InvalidInputError


class SlotUnavailableError(ConflictError):
    code = "slot_unavailable"
    message = "Slot no longer available"


class PatientUnavailableError(ConflictError):
    code = "patient_unavailable"
    message = "The patient has another appointment at this time"


class OutsideWorkingHoursError(ConflictError):
    code = "outside_working_hours"
    message = "start is outside the professional's working hours; set allowOutsideHours to confirm"


class TimeBlockedError(ConflictError):
    code = "time_blocked"
    message = "The time overlaps a schedule block"


class CutoffPassedError(ConflictError):
    code = "cutoff_passed"
    message = "A patient can cancel or reschedule only up to {hours} hours before the start"


class AppointmentStatusError(ConflictError):
    code = "appointment_status_conflict"
    message = "The appointment's status '{status}' does not allow this action"


class PatientArchivedError(ConflictError):
    code = "patient_archived"
    message = "The patient is archived"


class ServiceNotOfferedError(InvalidInputError):
    code = "service_not_offered"
    message = "{field}: the professional does not offer this service"


class StartInPastError(InvalidInputError):
    code = "start_in_past"
    message = "{field}: more than {hours} hours in the past"


class StartTooFarError(InvalidInputError):
    code = "start_too_far"
    message = "{field}: more than {days} days ahead"

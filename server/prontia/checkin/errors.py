from prontia.errors import ConflictError, InvalidInputError


class QrNotRecognizedError(InvalidInputError):
    code = "qr_not_recognized"
    message = "{field}: not a Prontia check-in QR code"


class QrOtherClinicError(InvalidInputError):
    code = "qr_other_clinic"
    message = "{field}: the QR code belongs to another clinic"


class QrOutdatedError(InvalidInputError):
    code = "qr_outdated"
    message = "{field}: the token is not the clinic's current one"


class InvalidCheckInCodeError(InvalidInputError):
    code = "invalid_check_in_code"
    message = "{field}: none of the patient's appointments has this code"


class NoAppointmentTodayError(ConflictError):
    code = "no_appointment_today"
    message = "The patient has no appointment today"


class AppointmentNotTodayError(ConflictError):
    code = "appointment_not_today"
    message = "The appointment is not today"


class AppointmentChoiceRequiredError(ConflictError):
    code = "appointment_choice_required"
    message = "The patient has several appointments today; set appointmentId"


class AlreadyCheckedInError(ConflictError):
    code = "already_checked_in"
    message = "Already checked in"


class CheckInAfterNoShowError(ConflictError):
    code = "check_in_after_no_show"
    message = "The appointment's status is 'no_show'; only staff can check it in"


class CheckInAfterCancellationError(ConflictError):
    code = "check_in_after_cancellation"
    message = "The appointment's status is 'cancelled'"

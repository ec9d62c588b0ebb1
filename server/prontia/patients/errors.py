from prontia.errors import ConflictError, InvalidInputError


class CpfInUseError(ConflictError):
    code = "cpf_in_use"
    message = "{field}: another patient of the clinic has this CPF"


class BirthDateInFutureError(InvalidInputError):
    code = "birth_date_in_future"
    message = "{field}: must not be after the clinic's current date"


class InvalidPatientEmailError(InvalidInputError):
    code = "invalid_patient_email"
    message = "{field}: not a valid e-mail address"

from prontia.errors import ConflictError, InvalidInputError


class AnamnesisSubmittedError(ConflictError):
    code = "anamnesis_submitted"
    message = "The anamnesis was submitted and is read-only"


class AnswerRequiredError(InvalidInputError):
    code = "answer_required"
    message = "{field}: the question requires an answer"

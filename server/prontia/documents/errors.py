from prontia.errors import ConflictError, ForbiddenError, InvalidInputError


class ProfessionalRequiredError(ForbiddenError):
    code = "prescriber_required"
    message = "Only a membership linked to a professional can write a prescription"


class NotAuthorError(ForbiddenError):
    code = "not_document_author"
    message = "Only the author can change or release a clinical note"


class DocumentFrozenError(ConflictError):
    code = "document_frozen"
    message = "The document was released or signed, so it cannot change"


class DocumentWithdrawnError(ConflictError):
    code = "document_withdrawn"
    message = "The document was withdrawn"


class DocumentNotWithdrawableError(ConflictError):
    code = "document_not_withdrawable"
    message = "The patient has signed or accepted the document"


class DocumentNotSignableError(ConflictError):
    code = "document_not_signable"
    message = "The document does not await this party's signature"


class IssuerRequiredError(ConflictError):
    code = "issuer_required"
    message = "A contract needs the issuerId of an active issuer before it is released or signed"


class MissingValuesError(ConflictError):
    code = "document_values_missing"
    message = "These placeholders have no value: {placeholders}"


class UnknownPlaceholderError(InvalidInputError):
    code = "unknown_placeholder"
    message = "{field}: {placeholder} is not a placeholder of this template type"


class SignatureLocationRequiredError(InvalidInputError):
    code = "signature_location_required"
    message = "{field}: lat and lng are required for a signature by staff"


class BlankSignatureError(InvalidInputError):
    code = "signature_blank"
    message = "{field}: the signature is blank or a single dot"


class InvalidSignatureImageError(InvalidInputError):
    code = "signature_image_invalid"
    message = "{field}: not a complete PNG file"

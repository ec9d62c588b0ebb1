from prontia.errors import ForbiddenError, InvalidInputError


class InvalidCsrfTokenError(ForbiddenError):
    code = "invalid_csrf_token"
    message = "The form's CSRF token does not match the session cookie"
    is_published = False


class InvalidAmountError(InvalidInputError):
    code = "invalid_amount"
    message = "{field}: expected an amount such as 1.234,56"
    is_published = False

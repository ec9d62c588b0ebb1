from prontia.errors import ConflictError, ForbiddenError, InvalidInputError, UnauthenticatedError


class InvalidCredentialsError(UnauthenticatedError):
    code = "invalid_credentials"
    message = "Invalid credentials"


class TemporaryPasswordExpiredError(UnauthenticatedError):
    code = "temporary_password_expired"
    message = "The temporary password has expired"


class AccountBlockedError(ForbiddenError):
    code = "account_blocked"
    message = "Contact your clinic"


class MembershipInactiveError(ForbiddenError):
    code = "membership_inactive"
    message = "The user has no such active membership in this clinic"


class PasswordChangeRequiredError(ForbiddenError):
    code = "password_change_required"
    message = "A temporary password allows only POST /auth/password"


class LoginTakenError(ConflictError):
    code = "login_taken"
    message = "login '{login}' is already in use"


class MembershipExistsError(ConflictError):
    code = "membership_exists"
    message = "The user already has this membership"


class BlockedAccountSharingError(ConflictError):
    code = "blocked_account_sharing"
    message = "login '{login}' cannot join another clinic until its own clinic unblocks it"
    is_published = False


class IncorrectPasswordError(InvalidInputError):
    code = "incorrect_password"
    message = "{field}: incorrect password"


class InvalidPasswordError(InvalidInputError):
    code = "invalid_password"
    message = "{field}: expected at least {minimum} characters and at most {maximum} bytes"


class PasswordUnchangedError(InvalidInputError):
    code = "password_unchanged"
    message = "{field}: must differ from the current password"


class MailDisabledError(ConflictError):
    code = "mail_disabled"
    message = "Contact your clinic"


class InvalidCodeError(InvalidInputError):
    code = "invalid_account_code"
    message = "{field}: incorrect, expired or already used"

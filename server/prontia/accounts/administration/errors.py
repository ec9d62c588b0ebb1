from prontia.errors import ConflictError, ForbiddenError, InvalidInputError


class SharedAccountError(ForbiddenError):
    code = "shared_account"
    message = "The user also has a membership in another clinic"
    is_published = False


class LastManagerError(ConflictError):
    code = "last_manager"
    message = "The change would leave the clinic without a manager"
    is_published = False


class UnknownMemberError(InvalidInputError):
    code = "unknown_member"
    message = "{field}: no member of this clinic has this login"
    is_published = False


class NotMinorError(InvalidInputError):
    code = "not_minor"
    message = "{field}: requires a patient whose birth date makes them a minor"
    is_published = False


class LinkCodeRedeemedError(ConflictError):
    code = "link_code_redeemed"
    message = "The link code is already redeemed"
    is_published = False

from prontia.errors import ConflictError


class OfferUnavailableError(ConflictError):
    code = "offer_unavailable"
    message = "The slot offer was declined, has expired, or its time was taken"

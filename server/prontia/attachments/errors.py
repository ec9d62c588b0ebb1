from prontia.errors import InvalidInputError, TooLargeError


class UnsupportedImageError(InvalidInputError):
    code = "attachment_unsupported"
    message = "{field}: not a readable JPEG, PNG or WebP image"


class TooManyPixelsError(TooLargeError):
    code = "attachment_too_many_pixels"
    message = "{field}: the image exceeds the limit of {megapixels} megapixels"

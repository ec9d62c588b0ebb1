from prontia.errors import ConflictError


class ServiceNameTakenError(ConflictError):
    code = "service_name_taken"
    message = "{field}: another service is named '{name}'"
    is_published = False

from prontia.errors import ConflictError, ForbiddenError


class StaleStatusError(ConflictError):
    code = "stale_appointment_status"
    message = "expectedStatus is stale: the appointment's status is '{status}'"


class StatusTransitionError(ConflictError):
    code = "status_transition_not_allowed"
    message = "An appointment cannot move from '{previousStatus}' to '{status}'"


class RevertForbiddenError(ForbiddenError):
    code = "revert_requires_manager"
    message = "Only a manager can revert an appointment to its previous stage"

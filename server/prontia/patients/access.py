"""Which patient a request is about."""

from uuid import UUID

from prontia.errors import InvalidInputError, NotFoundError
from prontia.scope import ClinicScope


def resolve_patient_id(scope: ClinicScope, patient_id: UUID | None) -> UUID:
    """Return `patient_id` for staff, who must give one, and their own id for a patient."""
    if scope.patient_id is None:
        if patient_id is None:
            raise InvalidInputError("patientId", reason="required for staff")
        return patient_id
    if patient_id not in (None, scope.patient_id):
        raise NotFoundError(entity="Patient")
    return scope.patient_id

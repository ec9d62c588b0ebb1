"""Recognition of the rows whose patient is already known."""

from collections import defaultdict
from collections.abc import Iterable

from prontia.patient_import.schemas import ImportedPatient
from prontia.patient_import.text import build_comparison_key

# From the strongest evidence of identity to the weakest.
_IDENTIFYING_FIELDS = ("tax_id", "birth_date", "phone", "email")

FieldNames = tuple[str, ...]


class PatientIndex:
    """Known patients. A lookup takes constant time, however many of them share a name."""

    def __init__(self, patients: Iterable[ImportedPatient]) -> None:
        self._names_by_cpf: dict[str, str] = {}
        self._filled_fields_by_name: defaultdict[str, set[FieldNames]] = defaultdict(set)
        self._values: set[tuple[str, FieldNames, str, str]] = set()
        for patient in patients:
            self.add_patient(patient)

    def add_patient(self, patient: ImportedPatient) -> None:
        name, values = build_comparison_key(patient.name), _get_identifying_values(patient)
        filled_fields = tuple(values)
        self._filled_fields_by_name[name].add(filled_fields)
        self._values.update((name, filled_fields, field, value) for field, value in values.items())
        if patient.tax_id:
            self._names_by_cpf[patient.tax_id] = name

    def has_cpf_conflict(self, patient: ImportedPatient) -> bool:
        """Whether the CPF is known under another first name, as a parent's on a child's row is."""
        holder_name = self._names_by_cpf.get(patient.tax_id or "")
        if holder_name is None:
            return False
        return holder_name.split()[:1] != build_comparison_key(patient.name).split()[:1]

    def has_patient(self, patient: ImportedPatient) -> bool:
        """Match by CPF, or by name unless the strongest field that both have filled differs."""
        if patient.tax_id in self._names_by_cpf:
            return True
        name, values = build_comparison_key(patient.name), _get_identifying_values(patient)
        for filled_fields in self._filled_fields_by_name.get(name, ()):
            field = next((field for field in filled_fields if field in values), None)
            if field is None or (name, filled_fields, field, values[field]) in self._values:
                return True
        return False


def _get_identifying_values(patient: ImportedPatient) -> dict[str, str]:
    return {
        field: str(value).lower()
        for field in _IDENTIFYING_FIELDS
        if (value := getattr(patient, field))
    }

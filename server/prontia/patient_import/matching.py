"""Recognition of the rows whose patient is already known."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

from prontia.patient_import.schemas import ImportedPatient
from prontia.patient_import.text import build_comparison_key

FieldNames = tuple[str, ...]


class Identity(NamedTuple):
    name_key: str
    # The filled fields, from the strongest evidence of identity to the weakest.
    values_by_field: dict[str, object]


def build_identity(patient: ImportedPatient) -> Identity:
    values_by_field = {
        "tax_id": patient.tax_id,
        "birth_date": patient.birth_date,
        "phone": patient.phone,
        "email": patient.email and patient.email.lower(),
    }
    return Identity(
        build_comparison_key(patient.name),
        {field: value for field, value in values_by_field.items() if value},
    )


class PatientIndex:
    """Known patients. A lookup takes constant time, however many of them share a name."""

    def __init__(self, identities: Iterable[Identity]) -> None:
        self._names_by_cpf: dict[object, str] = {}
        self._filled_fields_by_name: defaultdict[str, set[FieldNames]] = defaultdict(set)
        self._values: set[tuple[str, FieldNames, str, object]] = set()
        for identity in identities:
            self.add_patient(identity)

    def add_patient(self, identity: Identity) -> None:
        name, values = identity
        filled_fields = tuple(values)
        self._filled_fields_by_name[name].add(filled_fields)
        for field, value in values.items():
            self._values.add((name, filled_fields, field, value))
        if "tax_id" in values:
            self._names_by_cpf[values["tax_id"]] = name

    def has_cpf_conflict(self, identity: Identity) -> bool:
        """Whether the CPF is known under another first name, as a parent's on a child's row is."""
        name, values = identity
        holder_name = self._names_by_cpf.get(values.get("tax_id"))
        return holder_name is not None and holder_name.split()[:1] != name.split()[:1]

    def has_patient(self, identity: Identity) -> bool:
        """Match by CPF, or by name unless the strongest field that both have filled differs."""
        name, values = identity
        if values.get("tax_id") in self._names_by_cpf:
            return True
        for filled_fields in self._filled_fields_by_name.get(name, ()):
            field = next((field for field in filled_fields if field in values), None)
            if field is None or (name, filled_fields, field, values[field]) in self._values:
                return True
        return False

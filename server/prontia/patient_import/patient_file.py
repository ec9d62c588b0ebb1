"""Selection of a file's new patients."""

from collections.abc import Iterable
from datetime import date

from prontia.patient_import.dates import check_day_first
from prontia.patient_import.headers import find_header
from prontia.patient_import.matching import PatientIndex, build_identity
from prontia.patient_import.rows import SourceRow, build_row_error, parse_row, read_rows
from prontia.patient_import.schemas import ImportedPatient, ImportReport, RowError
from prontia.patient_import.tables import list_tables
from prontia.patients.errors import CpfInUseError


class PatientFile:
    """The constructor raises every error that rejects the whole file."""

    def __init__(
        self,
        content: bytes,
        file_name: str,
        registered_patients: Iterable[ImportedPatient],
        today: date,
    ) -> None:
        header = find_header(list_tables(content, file_name))
        self.rows = read_rows(header)
        check_day_first({row.number: row.texts_by_field.get("birthDate", "") for row in self.rows})
        self._ignored_titles = header.ignored_titles
        self._known_patients = PatientIndex(map(build_identity, registered_patients))
        self._today = today
        self._errors: list[RowError] = []
        self._valid_row_count = 0

    def select_new_patients(self, rows: list[SourceRow]) -> list[ImportedPatient]:
        """Return the patients of `rows` that are neither registered nor selected before."""
        new_patients = []
        for row in rows:
            result = parse_row(row, self._today)
            if not isinstance(result, ImportedPatient):
                self._errors.extend(result)
                continue
            identity = build_identity(result)
            if self._known_patients.has_cpf_conflict(identity):
                self._errors.append(build_row_error(row, "taxId", CpfInUseError))
                continue
            self._valid_row_count += 1
            if not self._known_patients.has_patient(identity):
                self._known_patients.add_patient(identity)
                new_patients.append(result)
        return new_patients

    def build_report(self, created_count: int) -> ImportReport:
        return ImportReport(
            created_count=created_count,
            skipped_count=self._valid_row_count - created_count,
            errors=self._errors,
            ignored_columns=self._ignored_titles,
        )

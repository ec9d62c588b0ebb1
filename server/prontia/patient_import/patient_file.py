"""Selection of a file's new patients."""

from collections.abc import Iterable, Iterator
from datetime import date
from itertools import islice

from prontia.patient_import.dates import check_day_first
from prontia.patient_import.headers import find_header
from prontia.patient_import.matching import PatientIndex, build_identity
from prontia.patient_import.rows import SourceRow, build_row_error, parse_row, read_rows
from prontia.patient_import.schemas import ImportedPatient, ImportReport, RowError
from prontia.patient_import.tables import list_tables
from prontia.patients.errors import CpfInUseError

BATCH_SIZE = 1_000


class PatientFile:
    def __init__(
        self,
        content: bytes,
        file_name: str,
        registered_patients: Iterable[ImportedPatient],
        today: date,
    ) -> None:
        self._header = find_header(list_tables(content, file_name))
        self._known_patients = PatientIndex(map(build_identity, registered_patients))
        self._today = today
        self._errors: list[RowError] = []
        self._valid_row_count = 0

    def read_batches(self) -> Iterator[list[ImportedPatient]]:
        """Yield the new patients. An error that rejects the whole file can follow any batch."""
        date_texts_by_row_number = {}
        rows = read_rows(self._header)
        while batch := list(islice(rows, BATCH_SIZE)):
            for row in batch:
                date_texts_by_row_number[row.number] = row.texts_by_field.get("birthDate", "")
            yield [patient for row in batch if (patient := self._parse_new_patient(row))]
        check_day_first(date_texts_by_row_number)

    def build_report(self, created_count: int) -> ImportReport:
        return ImportReport(
            created_count=created_count,
            skipped_count=self._valid_row_count - created_count,
            errors=self._errors,
            ignored_columns=self._header.ignored_titles,
        )

    def _parse_new_patient(self, row: SourceRow) -> ImportedPatient | None:
        """Return None for an invalid row, and for a patient who is registered or listed above."""
        result = parse_row(row, self._today)
        if not isinstance(result, ImportedPatient):
            self._errors.extend(result)
            return None
        identity = build_identity(result)
        if self._known_patients.has_cpf_conflict(identity):
            self._errors.append(build_row_error(row, "taxId", CpfInUseError))
            return None
        self._valid_row_count += 1
        if self._known_patients.has_patient(identity):
            return None
        self._known_patients.add_patient(identity)
        return result

from prontia.patient_import.patient_file import PatientFile
from prontia.patient_import.service import BATCH_SIZE, import_patients
from prontia.patients.models import Patient
from tests.support.patients import CPF, create_patient

NAMES = [f"Paciente {index}" for index in range(2 * BATCH_SIZE + 1)]


def import_lines(database, clinic, lines):
    return database.run_operation(import_patients, clinic.actor, "\n".join(lines).encode(), "a.csv")


def test_every_batch_is_inserted(database, clinic):
    import_lines(database, clinic, ["Nome", *NAMES])

    patients = database.list_rows(Patient, clinic_id=clinic.id)
    assert sorted(patient.name for patient in patients) == sorted(NAMES)


def test_row_repeated_in_a_later_batch_is_skipped(database, clinic):
    report = import_lines(database, clinic, ["Nome", *NAMES, NAMES[0]])

    assert (report.created_count, report.skipped_count) == (len(NAMES), 1)


def test_cpf_registered_during_the_import_counts_as_skipped(database, clinic, staff, monkeypatch):
    select_new_patients = PatientFile.select_new_patients

    def register_and_select(file, rows):
        create_patient(staff, "Ana Lima", taxId=CPF)
        return select_new_patients(file, rows)

    monkeypatch.setattr(PatientFile, "select_new_patients", register_and_select)

    report = import_lines(database, clinic, ["Nome;CPF", f"Ana Lima;{CPF}", "Rui Lima;"])

    assert (report.created_count, report.skipped_count) == (1, 1)

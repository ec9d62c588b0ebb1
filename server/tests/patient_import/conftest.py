import pytest

from prontia.patient_import.service import preview_import


@pytest.fixture
def preview_file(database, clinic):
    def run_preview(content, file_name="pacientes.csv"):
        encoded_content = content.encode() if isinstance(content, str) else content
        return database.run_operation(preview_import, clinic.actor, encoded_content, file_name)

    return run_preview

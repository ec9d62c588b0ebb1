from datetime import timedelta

import pytest

from prontia.patient_import.uploads import delete_expired_uploads
from tests.support.console import get_alert, get_input_value, get_text, open_console
from tests.support.responses import get_item_values

SPREADSHEET = "Nome;CPF\nJoão da Silva;012.345.678-90\nRui Prado;111.111.111-12\n".encode("cp1252")
MEGABYTE = 1024 * 1024


def upload_file(console, content, file_name="pacientes.csv"):
    return console.submit_form("import", files={"file": (file_name, content)})


def confirm_import(console, preview):
    return console.submit_form("import/confirm", {"uploadId": get_input_value(preview, "uploadId")})


def test_preview_shows_row_errors_and_writes_nothing(console, manager):
    preview = upload_file(console, SPREADSHEET)

    assert "Row 3 This CPF isn't valid. 111.111.111-12" in get_text(preview)
    assert get_item_values(manager.get("/patients"), "name") == []


def test_confirmation_imports_the_valid_rows(console, manager):
    confirm_import(console, upload_file(console, SPREADSHEET))

    assert get_item_values(manager.get("/patients"), "name") == ["João da Silva"]


def test_repeated_confirmation_creates_no_duplicate(console):
    preview = upload_file(console, SPREADSHEET)
    confirm_import(console, preview)

    result = confirm_import(console, preview)

    assert "0 New patients 1 Already registered 1 Rows with errors" in get_text(result)


def test_expired_preview_asks_for_the_file_again(database, console, clock):
    preview = upload_file(console, SPREADSHEET)
    clock.shift(timedelta(hours=1))
    database.run_operation(delete_expired_uploads)

    result = confirm_import(console, preview)

    assert get_alert(result) == "This preview has expired. Choose the file again."


def test_upload_of_another_clinic_cannot_be_confirmed(console, other_clinic_manager):
    preview = upload_file(console, SPREADSHEET)

    confirm_import(open_console(other_clinic_manager), preview)

    assert get_item_values(other_clinic_manager.get("/patients"), "name") == []


def test_file_with_a_long_name_is_imported(console, manager):
    confirm_import(console, upload_file(console, SPREADSHEET, "a" * 251 + ".csv"))

    assert get_item_values(manager.get("/patients"), "name") == ["João da Silva"]


def test_file_just_under_the_limit_can_be_confirmed(console, manager):
    content = b"Nome;Notas\n" + (b"Rui Prado;" + b"x" * 20_000 + b"\n") * 1_047

    confirm_import(console, upload_file(console, content))

    assert get_item_values(manager.get("/patients"), "name") == ["Rui Prado"]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"a;b\n1;2\n", "have no column titled “Name”"),
        (b"x" * 21 * MEGABYTE, "20 MB and 100,000 rows"),
    ],
    ids=["no_header", "too_large"],
)
def test_rejected_file_says_why(console, content, expected):
    assert expected in get_alert(upload_file(console, content))


def test_missing_file_is_requested(console):
    assert get_alert(console.submit_form("import")) == "Choose a file."

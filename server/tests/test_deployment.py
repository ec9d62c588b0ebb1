import os
import subprocess
import sys
import venv
from pathlib import Path

import pytest

from tests.support.appointments import send_booking
from tests.support.database import create_temporary_database
from tests.support.documents import fetch_document, issue_document, send_signature
from tests.support.server import run_server

SERVER_DIRECTORY = Path(__file__).parents[1]
PIP_OPTIONS = ["-qq", "--retries", "0"]

pytestmark = [pytest.mark.deployment, pytest.mark.real_time]


def run_process(*arguments, **options):
    return subprocess.run(arguments, check=True, stdout=subprocess.PIPE, **options).stdout


def build_wheel(directory):
    pip_command = [sys.executable, "-m", "pip", "wheel", *PIP_OPTIONS, "--no-deps"]
    run_process(*pip_command, "--wheel-dir", directory, SERVER_DIRECTORY)
    return next(directory.glob("*.whl"))


def build_git_url(_directory):
    return f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"


@pytest.fixture(scope="module", params=[build_wheel, build_git_url])
def install_directory(request, tmp_path_factory):
    directory = tmp_path_factory.mktemp("install")
    venv.create(directory, with_pip=True)
    requirements = ["-r", SERVER_DIRECTORY / "requirements.txt", request.param(directory)]
    run_process(directory / "bin/pip", "install", *PIP_OPTIONS, *requirements)
    return directory


@pytest.fixture(scope="module")
def installed_server_url(database_url, install_directory):
    with run_server(python_path=install_directory / "bin/python", cwd=install_directory) as url:
        yield url


def test_installed_command_migrates_empty_database(database_url, install_directory):
    with create_temporary_database() as url:
        environment = os.environ | {"DATABASE_URL": url}
        run_process("bin/prontia", "migrate", cwd=install_directory, env=environment)

        assert b"CREATE TABLE public.appointment" in run_process("pg_dump", url)


def test_installed_server_books(clinic, patient, staff, installed_server_url):
    fields = {"patientId": patient.patient_id, "isWalkIn": True, "allowOutsideHours": True}

    response = send_booking(staff.connect_to(installed_server_url), clinic, None, **fields)

    assert response.status_code == 201


def test_installed_server_renders_pdf(patient, staff, installed_server_url):
    document = issue_document(staff, patient)

    response = patient.connect_to(installed_server_url).get(f"/documents/{document['id']}/pdf")

    assert response.content.startswith(b"%PDF")


def test_installed_server_renders_console(manager, installed_server_url):
    response = manager.connect_to(installed_server_url).get("/admin", follow_redirects=True)

    assert 'type="password"' in response.text


def test_restored_backup_serves_same_signed_contract(database_url, patient, staff):
    contract = send_signature(patient, issue_document(staff, patient)).json()
    image_path = contract["signatures"][0]["imagePath"]
    backup = run_process("pg_dump", "--format=custom", database_url)

    with create_temporary_database() as url:
        run_process("pg_restore", "--no-owner", "--exit-on-error", "--dbname", url, input=backup)
        with run_server(env=os.environ | {"DATABASE_URL": url}) as server_url:
            restored_patient = patient.connect_to(server_url)

            assert fetch_document(restored_patient, contract) == fetch_document(patient, contract)
            assert restored_patient.get(image_path).content == patient.get(image_path).content

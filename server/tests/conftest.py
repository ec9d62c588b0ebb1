"""Each pytest worker has its own database, and each test has its own clinic."""

import os
import secrets
from unittest.mock import patch

import pytest
import time_machine
from fastapi.testclient import TestClient

from prontia.config import get_settings
from prontia.jobs import JOB_INTERVALS
from prontia.main import create_app
from prontia.migrations import apply_migrations
from tests.support.clinic import create_clinic
from tests.support.clock import NOW
from tests.support.database import Database, create_temporary_database
from tests.support.mail import Mailbox
from tests.support.server import run_server


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        os.environ.update(
            DATABASE_URL=url,
            JWT_SECRET=secrets.token_hex(32),
            BCRYPT_ROUNDS="4",
            LOG_LEVEL="WARNING",
        )
        get_settings.cache_clear()
        apply_migrations()
        yield url


@pytest.fixture(scope="session")
def client(database_url):
    # Tests call the jobs directly, so none may run in the background.
    with patch.dict(JOB_INTERVALS, clear=True), TestClient(create_app()) as test_client:
        yield test_client


@pytest.fixture(scope="session")
def database(client):
    return Database(client)


@pytest.fixture(scope="module")
def server_url(database_url):
    """A uvicorn server with two workers. Its tests need the real_time marker."""
    with run_server(worker_count=2) as url:
        yield url


@pytest.fixture(autouse=True)
def clock(request):
    if request.node.get_closest_marker("real_time"):
        yield None
        return
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def clinic(database):
    return create_clinic(database)


@pytest.fixture
def other_clinic(database):
    return create_clinic(database, name="Clínica Boreal")


@pytest.fixture
def patient(clinic):
    return clinic.create_member("patient", name="Ana Ribeiro")


@pytest.fixture
def other_patient(clinic):
    return clinic.create_member("patient", name="Bruno Costa")


@pytest.fixture
def staff(clinic):
    return clinic.create_member("staff", name="Paula Nunes")


@pytest.fixture
def clinician(clinic):
    return clinic.create_member(
        "staff", name="Marina Souza", professional_id=clinic.professional_id
    )


@pytest.fixture
def manager(clinic):
    return clinic.create_member("manager", name="Helena Dias")


@pytest.fixture(params=["other_patient", "other_clinic_patient", "other_clinic_manager"])
def unrelated_member(request):
    """Each kind of member who must not reach the rows of `patient`."""
    return request.getfixturevalue(request.param)


@pytest.fixture
def other_clinic_patient(other_clinic):
    return other_clinic.create_member("patient")


@pytest.fixture
def other_clinic_manager(other_clinic):
    return other_clinic.create_member("manager")


@pytest.fixture
def mailbox(database, monkeypatch):
    """Turns mail on, and returns an address of its own whose queued mail can be read."""
    monkeypatch.setattr(get_settings(), "smtp_host", "127.0.0.1")
    monkeypatch.setattr(get_settings(), "mail_from", "prontia@example.com")
    return Mailbox(database, f"{secrets.token_hex(6)}@example.com")

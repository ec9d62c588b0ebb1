import json
import logging

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from prontia.config import get_settings
from prontia.main import create_app
from prontia.request_logging import configure_logging
from tests.support.commands import invoke_command
from tests.support.responses import get_error
from tests.support.server import find_free_port


@pytest.fixture
def environment(client, monkeypatch):
    get_settings.cache_clear()
    yield monkeypatch
    get_settings.cache_clear()


@pytest.fixture
def read_log(capsys):
    yield lambda: capsys.readouterr().out.splitlines()[-1]
    with capsys.disabled():
        configure_logging("WARNING")


@pytest.mark.parametrize("secret", ["", "a" * 31])
def test_server_does_not_start_with_short_secret(environment, secret):
    environment.setenv("JWT_SECRET", secret)

    with pytest.raises(ValidationError, match="jwt_secret"), TestClient(create_app()):
        pass


def test_server_does_not_start_with_non_ascii_smtp_password(environment):
    environment.setenv("SMTP_PASSWORD", "clínica")

    with pytest.raises(ValidationError, match="only ASCII"), TestClient(create_app()):
        pass


@pytest.mark.parametrize("name", ["JWT_SECRET", "SMTP_USERNAME", "SMTP_PASSWORD"])
def test_command_names_an_invalid_setting(environment, name):
    environment.setenv(name, "clínica")

    result = invoke_command("migrate")

    assert str(result.exception).startswith(f"Error: environment variable {name}:")


def test_unreachable_database_is_503(environment):
    environment.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/prontia")

    with TestClient(create_app()) as client:
        assert get_error(client.get("/health")) == (503, "database_unavailable")


def test_request_log_carries_id_of_response_header(staff, read_log):
    configure_logging("INFO")

    response = staff.get("/services")

    assert json.loads(read_log())["request_id"] == response.headers["X-Request-Id"]


def test_request_log_omits_query_string(staff, read_log):
    configure_logging("INFO")

    staff.get("/patients", params={"query": "Ribeiro"})

    assert json.loads(read_log())["path"] == "/patients"


def test_exception_log_omits_message(read_log):
    configure_logging("INFO")

    logging.getLogger("uvicorn.error").error("failure", exc_info=ValueError("clinical text"))

    assert json.loads(read_log())["exception"] == "builtins.ValueError"

import pytest

from tests.support.console import Browser, open_console


@pytest.fixture
def browser(client, clinic):
    """A browser that is not logged in."""
    return Browser(client, clinic.id)


@pytest.fixture
def console(manager):
    return open_console(manager)

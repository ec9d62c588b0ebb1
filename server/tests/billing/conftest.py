import pytest

from tests.support.billing import PIX_ACCOUNT, create_title, pay_title
from tests.support.clinic import create_clinic


@pytest.fixture
def clinic(database):
    return create_clinic(database, pix=PIX_ACCOUNT)


@pytest.fixture
def title(staff, patient):
    return create_title(staff, patient.patient_id)


@pytest.fixture
def payment(staff, title):
    """Pays all of `title`."""
    return pay_title(staff, title)["payments"][0]

import pytest

from tests.support.appointments import book_appointment
from tests.support.plans import approve_plan, create_plan, send_action


@pytest.fixture
def appointment(clinic, patient):
    return book_appointment(patient, clinic)


@pytest.fixture
def draft_plan(staff, appointment):
    return create_plan(staff, appointment)


@pytest.fixture
def proposed_plan(staff, appointment):
    return send_action(staff, create_plan(staff, appointment), "quote").json()


@pytest.fixture
def approved_plan(staff, appointment):
    return approve_plan(staff, create_plan(staff, appointment))

import pytest

from tests.support.anamnesis import request_anamnesis, store_template


@pytest.fixture
def template(clinic):
    return store_template(clinic, isDefault=True)


@pytest.fixture
def response_path(staff, patient, template):
    return request_anamnesis(staff, patient, template)

import pytest

from tests.support.patients import CPF, OTHER_CPF, create_patient
from tests.support.responses import get_item_values


def list_duplicate_ids(member, candidate):
    return get_item_values(member.get("/patients/duplicates", params=candidate), "id")


@pytest.fixture
def patient_id(staff):
    return create_patient(staff, birthDate="1984-03-25", phone="11955550142", taxId=CPF)["id"]


@pytest.mark.parametrize(
    "candidate",
    [
        {"name": "JOAO  DA SILVA"},
        {"name": "João Silva", "birthDate": "1984-03-25"},
        {"name": "João", "phone": "+55 11 95555-0142"},
        {"name": "Outro Nome", "taxId": "529.982.247-25"},
    ],
)
def test_likely_duplicate_is_found(staff, patient_id, candidate):
    assert list_duplicate_ids(staff, candidate) == [patient_id]


@pytest.mark.usefixtures("patient_id")
@pytest.mark.parametrize(
    "candidate",
    [
        {"name": "João Souza"},
        {"name": "João da Silva", "birthDate": "2010-01-02"},
        {"name": "João da Silva", "taxId": OTHER_CPF},
        {"name": "Maria da Silva", "birthDate": "1984-03-25", "phone": "11955550142"},
    ],
)
def test_different_person_is_not_a_duplicate(staff, candidate):
    assert list_duplicate_ids(staff, candidate) == []


def test_archived_patient_is_a_duplicate(staff, patient_id):
    staff.post(f"/patients/{patient_id}/archive")

    assert list_duplicate_ids(staff, {"name": "João da Silva"}) == [patient_id]


@pytest.mark.usefixtures("patient_id")
def test_lookup_omits_other_clinics(other_clinic_manager):
    assert list_duplicate_ids(other_clinic_manager, {"name": "João da Silva", "taxId": CPF}) == []

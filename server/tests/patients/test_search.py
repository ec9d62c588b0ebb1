import pytest

from tests.support.patients import CPF, OTHER_CPF, create_patient
from tests.support.responses import get_error, get_item_values


def search_names(member, query):
    return get_item_values(member.get("/patients", params={"query": query}), "name")


@pytest.fixture
def registry(staff):
    create_patient(staff, "João da Silva", phone="11955550142", taxId=CPF)
    create_patient(staff, "Ângela D'Ávila", phone="55933334444", taxId=OTHER_CPF)
    create_patient(staff, "bruno Silva-Teles", phone="+351912345000")


@pytest.mark.usefixtures("registry")
@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["Ângela D'Ávila", "bruno Silva-Teles", "João da Silva"]),
        ("silva joao", ["João da Silva"]),
        ("SILVA, JOÃO", ["João da Silva"]),
        ("Joa\u0303o", ["João da Silva"]),
        ("sil", ["bruno Silva-Teles", "João da Silva"]),
        ("silva teles", ["bruno Silva-Teles"]),
        ("davila", ["Ângela D'Ávila"]),
        ("d\u2019ávila", ["Ângela D'Ávila"]),
        ("(11) 95555-0142", ["João da Silva"]),
        ("+55 11 9555", ["João da Silva"]),
        ("5511955550142", ["João da Silva"]),
        ("\u202a+55 11 95555\u20110142\u202c", ["João da Silva"]),
        ("(55) 93333-4444", ["Ângela D'Ávila"]),
        ("+55 55 93333-4444", ["Ângela D'Ávila"]),
        ("+351 912 345 000", ["bruno Silva-Teles"]),
        ("529.982.247-25", ["João da Silva"]),
        ("012.345.678-90", ["Ângela D'Ávila"]),
        ("silva 0142", ["João da Silva"]),
        ("joao teles", []),
    ],
)
def test_search_finds_patients(staff, query, expected_names):
    assert search_names(staff, query) == expected_names


@pytest.mark.parametrize("wildcard", ["%", "_", "\\", "\uff05"])
def test_like_wildcard_matches_only_itself(staff, wildcard):
    create_patient(staff)
    create_patient(staff, f"Teste {wildcard}")

    assert search_names(staff, wildcard) == [f"Teste {wildcard}"]


@pytest.mark.usefixtures("registry")
def test_cursor_continues_in_name_order(staff):
    cursor = staff.get("/patients?limit=2").json()["nextCursor"]

    response = staff.get("/patients", params={"limit": 2, "cursor": cursor})

    assert get_item_values(response, "name") == ["João da Silva"]
    assert response.json()["nextCursor"] is None


def test_malformed_cursor_is_rejected(staff):
    assert get_error(staff.get("/patients?cursor=abc")) == (422, "invalid_input")


@pytest.mark.usefixtures("registry")
def test_search_omits_other_clinics(other_clinic_manager):
    assert search_names(other_clinic_manager, "silva") == []

import pytest

from prontia.clinics.models import Service
from prontia.clinics.pix_keys import normalize_pix_key
from tests.support.responses import get_item_values


@pytest.mark.parametrize("path", ["/professionals", "/services", "/issuers"])
def test_catalog_lists_only_own_clinic(clinic, other_clinic, staff, path):
    assert set(get_item_values(staff.get(path), "clinicId")) == {clinic.id}


def test_service_price_is_decimal_string(patient):
    assert get_item_values(patient.get("/services"), "price") == ["180.00", None]


def test_professionals_list_their_services(clinic, patient):
    service_ids = get_item_values(patient.get("/professionals"), "serviceIds")

    assert service_ids == [clinic.service_ids, [clinic.service_id]]


def test_inactive_service_is_not_listed(database, clinic, patient):
    database.update_row(Service, clinic.service_id, active=False)

    assert get_item_values(patient.get("/services"), "name") == ["Restauração"]


@pytest.mark.parametrize(
    ("key_type", "key", "expected"),
    [
        ("cnpj", "12.abc.345/01de-35", "12ABC34501DE35"),
        ("cpf", "012.345.678-90", "01234567890"),
        ("phone", "(11) 95555-0142", "+5511955550142"),
        ("email", "Pix@Example.com", "pix@example.com"),
    ],
)
def test_pix_key_is_normalized(key_type, key, expected):
    assert normalize_pix_key(key_type, key) == expected

import re

import pytest

from prontia.clinics.models import Service
from tests.support.console import get_text, open_console


@pytest.mark.parametrize("path", ["accounts", "patients", "letters", "audit"])
def test_list_omits_other_clinics(staff, patient, other_clinic_manager, path):
    staff.post("/patients", {"name": "Ana Moreira"})

    response = open_console(other_clinic_manager).open_page(path)

    assert re.findall("Ribeiro|Moreira|Nunes", get_text(response)) == []


def test_form_writes_to_its_own_clinic_after_a_switch(database, console, other_clinic, manager):
    other_clinic.add_membership(manager, "manager")
    console.open_page(f"/admin/clinics/{other_clinic.id}/")

    console.submit_form("services/new", {"name": manager.login, "durationMinutes": "30"})

    [service] = database.list_rows(Service, name=manager.login)
    assert str(service.clinic_id) == manager.clinic_id

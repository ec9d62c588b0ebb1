from datetime import datetime, timedelta
from decimal import Decimal

from prontia.plans.models import TreatmentPlan
from prontia.scheduling.models import Appointment


def parse_clinic_time(text):
    return datetime.fromisoformat(f"{text}-03:00")


def get_report(manager, month="2027-02", **params):
    response = manager.get("/reports/monthly", params={"month": month} | params)
    assert response.status_code == 200, response.text
    return response.json()


def insert_appointment(clinic, patient_id, start, status="finished", hours=1, **values):
    """Insert a row directly, because the API books nothing in the past."""
    defaults = {
        "clinic_id": clinic.id,
        "patient_id": patient_id,
        "professional_id": clinic.professional_id,
        "service_id": clinic.service_id,
        "service": "Limpeza",
        "start": parse_clinic_time(start),
        "end": parse_clinic_time(start) + timedelta(hours=hours),
        "status": status,
    }
    return clinic.database.insert_row(Appointment(**defaults | values))


def insert_plan(clinic, patient_id, **values):
    appointment = insert_appointment(clinic, patient_id, "2026-01-05T09:00", "cancelled")
    defaults = {
        "clinic_id": clinic.id,
        "patient_id": patient_id,
        "professional_id": clinic.professional_id,
        "appointment_id": appointment.id,
        "title": "Coroa",
        "total": Decimal("100.00"),
    }
    return clinic.database.insert_row(TreatmentPlan(**defaults | values))

"""No list route issues a query for each row."""

from dataclasses import dataclass
from itertools import count

import pytest
from sqlalchemy import Engine, event

from prontia.clinics.models import Issuer, Professional, Service
from prontia.documents.models import DocumentTemplate
from prontia.scheduling.models import Appointment
from tests.support.anamnesis import store_template
from tests.support.appointments import book_appointment, create_block
from tests.support.attachments import upload_attachment
from tests.support.billing import create_title, pay_title
from tests.support.clinic import ClinicFixture
from tests.support.documents import issue_document, send_signature
from tests.support.member import Member
from tests.support.patients import create_patient
from tests.support.plans import approve_plan, create_plan, send_action
from tests.support.timeclock import add_shift, send_clock_entry

_years = count(2028)


@dataclass
class RowFactory:
    """Rows share no patient or user where they can differ, so the identity map hides no query."""

    clinic: ClinicFixture
    manager: Member
    patient: Member
    appointment: dict

    def add_patient(self):
        return create_patient(self.manager, "Caio")["id"]

    def add_appointment(self, patient_id=None):
        start = f"{next(_years)}-03-03T10:00:00-03:00"
        patient_id = patient_id or self.add_patient()
        return book_appointment(self.manager, self.clinic, start, patientId=patient_id)

    def add_own_appointment(self):
        self.add_appointment(self.patient.patient_id)

    def add_history_event(self):
        request = {"start": f"{next(_years)}-03-03T10:00:00-03:00"}
        staff = self.clinic.create_member("staff")
        staff.post(f"/appointments/{self.appointment['id']}/reschedule", request)

    def add_block(self):
        create_block(self.manager, "2027-03-04T13:00:00Z", "2027-03-04T14:00:00Z")

    def add_dependant(self):
        self.clinic.add_membership(
            self.patient, "patient", patient_id=self.add_patient(), relationship="parent"
        )

    def add_anamnesis_template(self):
        store_template(self.clinic)

    def add_attachment(self):
        upload_attachment(self.manager, self.patient)

    def add_title(self):
        pay_title(self.manager, create_title(self.manager, self.add_patient()))

    def add_document(self):
        signer = self.clinic.create_member("patient")
        send_signature(signer, issue_document(self.manager, signer, "consent"))

    def add_plan(self):
        plan = approve_plan(self.manager, create_plan(self.manager, self.add_appointment()))
        terms = {"installmentCount": 2, "firstDueDate": "2027-04-01"}
        send_action(self.manager, plan, "titles", terms).raise_for_status()

    def add_own_plan(self):
        create_plan(self.manager, self.appointment)

    def add_clock_entry(self):
        send_clock_entry(self.manager)

    def add_timesheet(self):
        add_shift(self.manager, self.clinic.create_member("staff"), "02-01T08:00", "02-01T12:00")

    def add_waitlist_entry(self):
        request = {key: self.appointment[key] for key in ("professionalId", "serviceId")}
        self.clinic.create_member("patient").post("/waitlist", request)

    def add_recall(self):
        appointment_id = self.add_appointment()["id"]
        self.clinic.database.update_row(Appointment, appointment_id, status="finished")
        self.manager.put(f"/appointments/{appointment_id}/recall", {"monthCount": 6})

    def add_professional(self):
        self.insert_row(Professional, name="Lia", specialty="Endodontia")

    def add_service(self):
        self.insert_row(Service, name="Canal", duration_minutes=60)

    def add_issuer(self):
        self.insert_row(Issuer, legal_name="Aurora", tax_id="12ABC34501DE35")

    def add_document_template(self):
        self.insert_row(DocumentTemplate, type="consent", title="Termo", body="Concordo.")

    def insert_row(self, table, **values):
        self.clinic.database.insert_row(table(clinic_id=self.clinic.id, **values))


def count_items_and_statements(member, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    response = member.get(path)
    event.remove(Engine, "before_cursor_execute", record_statement)
    return len(response.json()["items"]), len(statements)


@pytest.mark.parametrize(
    ("role", "path_template", "add_row"),
    [
        ("manager", "/anamnesis", RowFactory.add_appointment),
        ("manager", "/anamnesis/templates", RowFactory.add_anamnesis_template),
        ("manager", "/appointments", RowFactory.add_appointment),
        ("manager", "/appointments/{id}/history", RowFactory.add_history_event),
        ("manager", "/attachments?patientId={patientId}", RowFactory.add_attachment),
        ("manager", "/blocks?startDate=2027-03-04&endDate=2027-03-04", RowFactory.add_block),
        ("manager", "/clock", RowFactory.add_clock_entry),
        ("manager", "/document-templates", RowFactory.add_document_template),
        ("manager", "/documents", RowFactory.add_document),
        ("patient", "/family", RowFactory.add_dependant),
        ("manager", "/issuers", RowFactory.add_issuer),
        ("patient", "/notifications", RowFactory.add_own_appointment),
        ("manager", "/patients", RowFactory.add_patient),
        ("manager", "/patients/duplicates?name=Caio", RowFactory.add_patient),
        ("manager", "/patients/{patientId}/teeth", RowFactory.add_own_plan),
        ("manager", "/patients/{patientId}/timeline", RowFactory.add_own_plan),
        ("manager", "/plans", RowFactory.add_plan),
        ("manager", "/professionals", RowFactory.add_professional),
        ("manager", "/recalls", RowFactory.add_recall),
        ("manager", "/services", RowFactory.add_service),
        ("manager", "/timesheets?month=2027-02", RowFactory.add_timesheet),
        ("manager", "/titles", RowFactory.add_title),
        ("manager", "/waitlist", RowFactory.add_waitlist_entry),
    ],
)
def test_statement_count_is_independent_of_row_count(
    clinic, manager, patient, role, path_template, add_row
):
    factory = RowFactory(clinic, manager, patient, book_appointment(patient, clinic))
    member, path = getattr(factory, role), path_template.format(**factory.appointment)
    add_row(factory)
    initial_item_count, initial_statement_count = count_items_and_statements(member, path)

    add_row(factory)
    add_row(factory)
    item_count, statement_count = count_items_and_statements(member, path)

    assert item_count > initial_item_count
    assert statement_count == initial_statement_count > 0

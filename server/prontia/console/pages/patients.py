"""Patients, as the starting point for their logins and their record's export."""

from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query, Response

from prontia.accounts.administration.reading import list_patient_memberships
from prontia.console.dependencies import Context, SubmittedForm
from prontia.console.forms import Form
from prontia.patients import reading, service
from prontia.patients.schemas import PatientCreate, PatientQuery

router = APIRouter(prefix="/patients")


@router.get("")
async def show_patients(context: Context, query: Annotated[PatientQuery, Query()]) -> Response:
    page = await reading.list_patients(context.session, context.scope, query)
    patient_ids = [patient.id for patient in page.items]
    memberships = await list_patient_memberships(context.session, context.scope, patient_ids)
    return context.render_page(
        "patients.html",
        Form(context.request.query_params.multi_items()),
        page=page,
        ids_with_access={item.membership.patient_id for item in memberships if item.is_in_force},
    )


@router.get("/new")
async def show_new_patient(context: Context) -> Response:
    return context.render_page("patient_new.html", Form.from_values(id=uuid4()))


@router.post("/new")
async def create_patient(context: Context, form: SubmittedForm) -> Response:
    async with form.capture_errors(context.session):
        request = form.validate_as(PatientCreate)
        patient = await service.create_patient(context.session, context.scope, request)
        return context.redirect_to(f"/patients/{patient.id}")
    return context.render_page("patient_new.html", form)


@router.get("/{patient_id}")
async def show_patient(context: Context, patient_id: UUID) -> Response:
    return context.render_page(
        "patient.html",
        patient=await reading.view_patient(context.session, context.scope, patient_id),
        memberships=await list_patient_memberships(context.session, context.scope, [patient_id]),
    )

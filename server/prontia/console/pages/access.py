"""The three ways to grant a membership: a new account, a member's account, or a link code."""

from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Response

from prontia.accounts.administration import link_codes, memberships, users
from prontia.accounts.administration.batch import suggest_login
from prontia.accounts.administration.schemas import AccountInput, MemberReference
from prontia.accounts.link_codes import LINK_CODE_LIFETIME
from prontia.accounts.models import Relationship
from prontia.clock import get_now
from prontia.console.dependencies import ClinicContext, Context, SubmittedForm
from prontia.console.forms import Form
from prontia.console.messages.notices import Notice
from prontia.console.pages.letters import deliver_credentials
from prontia.console.pages.memberships import read_membership_input
from prontia.console.pages.professionals import get_professional_names
from prontia.patients.age import is_minor
from prontia.patients.models import Patient

router = APIRouter(prefix="/access")

AccessMethod = Literal["account", "membership", "link-code"]
# Without a patient, the membership is a staff member's.
PatientId = Annotated[UUID | None, Query(alias="patientId")]


@router.get("/{method}")
async def show_access_form(
    context: Context, method: AccessMethod, patient_id: PatientId = None, login: str | None = None
) -> Response:
    form = Form.from_values(login=login)
    patient = await context.get_optional_row(Patient, patient_id)
    if patient and is_minor(patient, context.scope.timezone):
        form.set_defaults(relationship=Relationship.CHILD, ends_at_adulthood=True)
    elif patient and method == "account":
        suggested_login = await suggest_login(context.session, patient.name)
        form.set_defaults(name=patient.name, login=suggested_login, email=patient.email)
    return await _render_form(context, form, method, patient_id)


@router.post("/account")
async def create_account(
    context: Context, form: SubmittedForm, patient_id: PatientId = None
) -> Response:
    async with form.capture_errors(context.session):
        credentials = await users.create_account(
            context.session,
            context.scope,
            form.validate_as(AccountInput),
            read_membership_input(form, patient_id),
        )
        account_path = f"/accounts/{credentials.user.id}"
        return await deliver_credentials(context, form, [credentials], account_path)
    return await _render_form(context, form, "account", patient_id)


@router.post("/membership")
async def add_membership(
    context: Context, form: SubmittedForm, patient_id: PatientId = None
) -> Response:
    async with form.capture_errors(context.session):
        membership = await memberships.add_membership(
            context.session,
            context.scope,
            form.validate_as(MemberReference).login,
            read_membership_input(form, patient_id),
        )
        return context.redirect_to(f"/accounts/{membership.user_id}")
    return await _render_form(context, form, "membership", patient_id)


@router.post("/link-code")
async def issue_link_code(
    context: Context, form: SubmittedForm, patient_id: PatientId = None
) -> Response:
    async with form.capture_errors(context.session):
        membership_input = read_membership_input(form, patient_id)
        code = await link_codes.issue_link_code(context.session, context.scope, membership_input)
        expires_at = get_now() + LINK_CODE_LIFETIME
        return await context.render_printout("link_code.html", code=code, expires_at=expires_at)
    return await _render_form(context, form, "link-code", patient_id)


@router.post("/link-code/{link_code_id}/revoke")
async def revoke_link_code(context: Context, link_code_id: UUID) -> Response:
    await link_codes.revoke_link_code(context.session, context.scope, link_code_id)
    return context.redirect_to("/accounts", Notice.LINK_CODE_REVOKED)


async def _render_form(
    context: ClinicContext, form: Form, method: AccessMethod, patient_id: UUID | None
) -> Response:
    return context.render_page(
        "access.html",
        form,
        method=method,
        patient=await context.get_optional_row(Patient, patient_id),
        professional_names=await get_professional_names(context),
    )

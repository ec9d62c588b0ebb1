from uuid import UUID

from fastapi import APIRouter, Response

from prontia.accounts.administration import memberships
from prontia.accounts.administration.reading import get_user
from prontia.accounts.models import Membership
from prontia.accounts.schemas import MembershipInput
from prontia.console.dependencies import ClinicContext, Context, SubmittedForm
from prontia.console.forms import Form
from prontia.console.pages.professionals import get_professional_names
from prontia.patients.models import Patient
from prontia.queries import get_row
from prontia.scope import Role

router = APIRouter(prefix="/memberships/{membership_id}")


@router.get("")
async def show_membership(context: Context, membership_id: UUID) -> Response:
    return await _render_membership(context, Form(), membership_id)


@router.post("")
async def save_membership(context: Context, form: SubmittedForm, membership_id: UUID) -> Response:
    membership = await get_row(context.session, context.scope, Membership, membership_id)
    async with form.capture_errors(context.session):
        values = read_membership_input(form, membership.patient_id)
        await memberships.update_membership(context.session, context.scope, membership_id, values)
        return context.redirect_to(f"/accounts/{membership.user_id}")
    return await _render_membership(context, form, membership_id)


@router.post("/active")
async def set_membership_active(
    context: Context, form: SubmittedForm, membership_id: UUID
) -> Response:
    async with form.capture_errors(context.session):
        membership = await memberships.set_membership_active(
            context.session, context.scope, membership_id, form.is_checked("active")
        )
        return context.redirect_to(f"/accounts/{membership.user_id}")
    return await _render_membership(context, form, membership_id)


def read_membership_input(form: Form, patient_id: UUID | None) -> MembershipInput:
    """Read a staff member's fields, or a guardian's if there is a `patient_id`."""
    if patient_id is None:
        return form.validate_as(MembershipInput)
    is_guardian = bool(form.get_value("relationship"))
    return form.validate_as(
        MembershipInput,
        role=Role.PATIENT,
        patient_id=patient_id,
        ends_at_adulthood=is_guardian and form.is_checked("endsAtAdulthood"),
    )


async def _render_membership(context: ClinicContext, form: Form, membership_id: UUID) -> Response:
    membership = await get_row(context.session, context.scope, Membership, membership_id)
    form.set_defaults(**membership.model_dump())
    return context.render_page(
        "membership.html",
        form,
        membership=membership,
        user=await get_user(context.session, context.scope, membership.user_id),
        patient=await context.get_optional_row(Patient, membership.patient_id),
        professional_names=await get_professional_names(context, membership.professional_id),
    )

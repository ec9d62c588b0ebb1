"""Letters with a login and a temporary password. Only the password's hash is stored."""

from typing import Annotated

from fastapi import APIRouter, Query, Response

from prontia.accounts.administration import batch
from prontia.accounts.administration.credentials import IssuedCredentials, mail_credentials
from prontia.console.dependencies import ClinicContext, Context, SubmittedForm
from prontia.console.forms import Form
from prontia.console.messages.notices import Notice
from prontia.patients.schemas import PatientQuery

router = APIRouter(prefix="/letters")


@router.get("")
async def show_batch(context: Context, query: Annotated[PatientQuery, Query()]) -> Response:
    return await _render_batch(context, Form(), query)


@router.post("")
async def create_batch(
    context: Context, form: SubmittedForm, query: Annotated[PatientQuery, Query()]
) -> Response:
    async with form.capture_errors(context.session):
        batch_input = form.validate_as(batch.BatchInput, patient_ids=form.list_values("patientIds"))
        letters = await batch.create_patient_accounts(context.session, context.scope, batch_input)
        if not letters:
            return context.redirect_to("/letters", Notice.LOGINS_EXIST)
        return await deliver_credentials(context, form, letters, "/letters")
    return await _render_batch(context, form, query)


async def deliver_credentials(
    context: ClinicContext, form: Form, letters: list[IssuedCredentials], back_path: str
) -> Response:
    """Show `letters` for printing, and also mail them if `form` asks for it."""
    is_mailed = form.is_checked("sendsMail")
    if is_mailed:
        for credentials in letters:
            await mail_credentials(context.session, context.scope, credentials)
    return await context.render_printout(
        "letters.html", letters=letters, is_mailed=is_mailed, back_path=back_path
    )


async def _render_batch(context: ClinicContext, form: Form, query: PatientQuery) -> Response:
    page = await batch.list_patients_without_login(context.session, context.scope, query)
    form.set_defaults(query=query.query)
    return context.render_page(
        "letter_batch.html", form, page=page, batch_size=batch.MAX_BATCH_SIZE
    )

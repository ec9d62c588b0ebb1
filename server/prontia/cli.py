"""The operator's commands."""

import json
import sys
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from pydantic import TypeAdapter
from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts import authentication, password_changes, provisioning
from prontia.accounts.models import Relationship, User
from prontia.accounts.schemas import Login, MembershipInput, UserInput
from prontia.commands import CommandResult, exit_on_error, print_result, run_command
from prontia.errors import InvalidInputError, NotFoundError
from prontia.migrations import apply_migrations
from prontia.onboarding.schemas import ClinicDefinition
from prontia.onboarding.service import onboard_clinic
from prontia.patient_import import service as patient_import
from prontia.patients.age import is_minor_patient
from prontia.scope import Actor, Role, create_system_actor

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
ClinicIdOption = Annotated[UUID, typer.Option()]
LoginOption = Annotated[str, typer.Option()]
RoleOption = Annotated[Role, typer.Option(case_sensitive=False)]
RelationshipOption = Annotated[
    Relationship | None,
    typer.Option(case_sensitive=False, help="For a guardian: what the patient is to them."),
]


@app.command("migrate")
def migrate_database() -> None:
    """Apply the database migrations."""
    with exit_on_error():
        print_result({"revision": apply_migrations()})


@app.command()
def create_clinic(file: InputFile) -> None:
    """Create a clinic, with its services and professionals, from a JSON file."""

    async def run_operation(session: AsyncSession) -> CommandResult:
        definition = ClinicDefinition.model_validate(_read_json(file), extra="forbid")
        return {"id": (await onboard_clinic(session, definition)).id}

    run_command(run_operation)


@app.command()
def create_account(
    clinic_id: ClinicIdOption,
    login: LoginOption,
    name: Annotated[str, typer.Option()],
    role: RoleOption,
    patient_id: UUID | None = None,
    professional_id: UUID | None = None,
    relationship: RelationshipOption = None,
    password_stdin: Annotated[bool, typer.Option("--password-stdin")] = False,
) -> None:
    """Create a login with one membership. Without --password-stdin, its password is temporary."""
    password = sys.stdin.readline().rstrip("\r\n") if password_stdin else None

    async def run_operation(session: AsyncSession) -> CommandResult:
        actor = create_system_actor(clinic_id)
        membership_input = MembershipInput(
            role=role,
            patient_id=patient_id,
            professional_id=professional_id,
            relationship=relationship,
        )
        account = await provisioning.create_account(
            session,
            actor,
            UserInput(login=login, name=name, password=password),
            await _apply_age_limit(session, actor, membership_input),
        )
        result: CommandResult = {
            "userId": account.user.id,
            "membershipId": account.membership.id,
            "patientId": account.membership.patient_id,
        }
        if account.temporary_password is not None:
            result["temporaryPassword"] = account.temporary_password
        return result

    run_command(run_operation)


@app.command()
def add_membership(
    clinic_id: ClinicIdOption,
    login: LoginOption,
    role: RoleOption,
    patient_id: UUID | None = None,
    professional_id: UUID | None = None,
    relationship: RelationshipOption = None,
) -> None:
    """Give an existing login another membership."""

    async def run_operation(session: AsyncSession) -> CommandResult:
        actor = create_system_actor(clinic_id)
        membership_input = MembershipInput(
            role=role,
            patient_id=patient_id,
            professional_id=professional_id,
            relationship=relationship,
        )
        membership = await provisioning.add_membership(
            session,
            actor,
            await _get_user(session, login),
            await _apply_age_limit(session, actor, membership_input),
        )
        return {"membershipId": membership.id, "patientId": membership.patient_id}

    run_command(run_operation)


@app.command()
def reset_password(login: LoginOption) -> None:
    """Replace a password with a temporary one, and revoke the user's tokens."""

    async def run_operation(session: AsyncSession) -> CommandResult:
        user = await _get_user(session, login)
        temporary_password = await password_changes.reset_password(session, user, author=None)
        return {"temporaryPassword": temporary_password}

    run_command(run_operation)


@app.command()
def import_patients(
    file: InputFile,
    clinic_id: ClinicIdOption,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report without writing.")] = False,
) -> None:
    """Create patients from a CSV or XLSX file, skipping those already registered."""

    async def run_operation(session: AsyncSession) -> CommandResult:
        arguments = (session, create_system_actor(clinic_id), file.read_bytes(), file.name)
        if dry_run:
            return (await patient_import.preview_import(*arguments)).report.model_dump()
        return (await patient_import.import_patients(*arguments)).model_dump()

    run_command(run_operation)


async def _apply_age_limit(
    session: AsyncSession, actor: Actor, membership_input: MembershipInput
) -> MembershipInput:
    """A guardian's access to a minor ends at adulthood, as it does by default in the console."""
    if membership_input.relationship is None or membership_input.patient_id is None:
        return membership_input
    is_minor = await is_minor_patient(session, actor, membership_input.patient_id)
    return membership_input.model_copy(update={"ends_at_adulthood": is_minor})


def _read_json(file: Path) -> object:
    try:
        return json.loads(file.read_bytes())
    except ValueError as error:
        raise InvalidInputError(file.name, reason=f"not valid UTF-8 JSON: {error}") from error


async def _get_user(session: AsyncSession, login: str) -> User:
    user = await authentication.find_user(session, TypeAdapter(Login).validate_python(login))
    if user is None:
        raise NotFoundError(entity=f"Login '{login}'")
    return user

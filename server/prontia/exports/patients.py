"""The patients sheet. Its first five columns are those that the patient import reads."""

from typing import Any

from sqlalchemy import Row
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prontia.exports.columns import CPF_COLUMN, TEXT_WIDTH
from prontia.exports.rows import fetch_rows
from prontia.exports.workbooks import CellValue, Sheet, SheetColumn
from prontia.i18n import Message
from prontia.patients.models import Patient
from prontia.phones import format_phone
from prontia.queries import build_scope_condition
from prontia.scope import Actor
from prontia.tax_ids import format_tax_id

_SHEET_NAME = Message(en="Patients", pt="Pacientes", es="Pacientes")
_COLUMNS = [
    SheetColumn(Message(en="Name", pt="Nome", es="Nombre"), TEXT_WIDTH),
    SheetColumn(Message(en="Birth date", pt="Data de nascimento", es="Fecha de nacimiento")),
    SheetColumn(Message(en="Phone", pt="Telefone", es="Teléfono")),
    SheetColumn(Message(en="E-mail", pt="E-mail", es="Correo electrónico"), TEXT_WIDTH),
    CPF_COLUMN,
    SheetColumn(Message(en="Registered", pt="Cadastrado em", es="Registrado el")),
    SheetColumn(Message(en="Archived", pt="Arquivado em", es="Archivado el")),
]
_PATIENTS: Select[Any] = Select(
    col(Patient.name),
    col(Patient.birth_date),
    col(Patient.phone),
    col(Patient.email),
    col(Patient.tax_id),
    col(Patient.created_at),
    col(Patient.archived_at),
).order_by(col(Patient.sort_name))


async def load_patient_sheet(session: AsyncSession, actor: Actor) -> Sheet:
    rows = await fetch_rows(session, _PATIENTS.where(build_scope_condition(actor, Patient)))
    return Sheet(_SHEET_NAME, _COLUMNS, map(_list_values, rows))


def _list_values(row: Row[Any]) -> list[CellValue]:
    return [
        row.name,
        row.birth_date,
        row.phone and format_phone(row.phone),
        row.email,
        row.tax_id and format_tax_id(row.tax_id),
        row.created_at,
        row.archived_at,
    ]

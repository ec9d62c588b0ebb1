"""Columns that several sheets have."""

from prontia.exports.workbooks import SheetColumn
from prontia.i18n import Message

TEXT_WIDTH = 34

PATIENT_COLUMN = SheetColumn(Message(en="Patient", pt="Paciente", es="Paciente"), TEXT_WIDTH)
CPF_COLUMN = SheetColumn(Message(en="CPF", pt="CPF", es="CPF"))
STATUS_COLUMN = SheetColumn(Message(en="Status", pt="Situação", es="Estado"))

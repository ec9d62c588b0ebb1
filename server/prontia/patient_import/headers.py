"""Recognition of the header row and its columns."""

from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from prontia.patient_import.errors import ImportHeaderNotFoundError, MalformedImportRowError
from prontia.patient_import.tables import Table
from prontia.patient_import.text import build_comparison_key

MAX_HEADER_ROW_NUMBER = 20
MAX_COLUMN_COUNT = 500

# In order of preference: a mobile number wins over a landline.
_TITLES_BY_FIELD = {
    "name": (
        "nome completo, full name, nombre completo, nome do paciente, patient name, "
        "nombre del paciente, nome, name, nombre, nombres, paciente, patient, primeiro nome, "
        "first name"
    ),
    "lastName": "sobrenome, last name, surname, apellido, apellidos",
    "birthDate": (
        "data de nascimento, data nascimento, nascimento, data de nasc, data nasc, dt nascimento, "
        "dt nasc, birth date, date of birth, birthday, dob, fecha de nacimiento, "
        "fecha nacimiento, nacimiento"
    ),
    "phone": (
        "celular, telefone celular, whatsapp, mobile, mobile phone, cell phone, movil, "
        "telefono movil, telefone, fone, tel, phone, phone number, telephone, telefono"
    ),
    "email": "email, email address, correo, correo electronico",
    "taxId": "cpf, cpf do paciente, tax id",
}


@dataclass(frozen=True)
class Header:
    table: Table
    row_number: int
    titles: list[str]
    # The columns of each field, in order of preference.
    indexes_by_field: dict[str, list[int]]

    @property
    def ignored_titles(self) -> list[str]:
        used_indexes = {index for indexes in self.indexes_by_field.values() for index in indexes}
        return [
            title for index, title in enumerate(self.titles) if title and index not in used_indexes
        ]


def find_header(tables: list[Table]) -> Header:
    """Return the first of the rows that have a name column and the most recognized fields."""
    candidates = []
    for table in tables:
        # Quoted cells are malformed under every delimiter but the file's own.
        with suppress(MalformedImportRowError):
            for row_number, cells in islice(table.read_rows(), MAX_HEADER_ROW_NUMBER):
                header = _parse_header(table, row_number, cells)
                if "name" in header.indexes_by_field:
                    candidates.append(header)
    if not candidates:
        raise ImportHeaderNotFoundError(limit=MAX_HEADER_ROW_NUMBER)
    return max(candidates, key=lambda candidate: len(candidate.indexes_by_field))


def _parse_header(table: Table, row_number: int, cells: list[str]) -> Header:
    titles = [cell.strip() for cell in cells[:MAX_COLUMN_COUNT]]
    keys = [_build_title_key(title) for title in titles]
    indexes_by_field = {}
    for field, known_titles in _TITLES_BY_FIELD.items():
        known_keys = [_build_title_key(title) for title in known_titles.split(",")]
        if indexes := [keys.index(key) for key in known_keys if key in keys]:
            indexes_by_field[field] = indexes
    return Header(table, row_number, titles, indexes_by_field)


def _build_title_key(title: str) -> str:
    """Ignore spaces and a note in parentheses, as in "Celular (com DDD)"."""
    return build_comparison_key(title.partition("(")[0]).replace(" ", "")

from datetime import date, datetime

from sqlalchemy import ARRAY, Column, Computed, Index, String, UniqueConstraint
from sqlmodel import Field

from prontia.tables import IdempotentRow

# The name loses its apostrophes, periods and hyphens, so that "davila" finds "D'Ávila".
_SEARCH_TEXT = (
    "translate(normalize_text(name), '''.-', '')"
    " || ' ' || coalesce(phone, '') || ' ' || coalesce(tax_id, '')"
)


class Patient(IdempotentRow, table=True):
    __table_args__ = (
        UniqueConstraint("clinic_id", "tax_id"),
        Index(
            None, "clinic_id", "sort_name", "id", postgresql_include=["search_text", "archived_at"]
        ),
        Index(None, "clinic_id", "created_at"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    name: str
    birth_date: date | None = None
    phone: str | None = None
    email: str | None = None
    tax_id: str | None = None
    archived_at: datetime | None = None
    # An imported patient is not a new patient of the month in which the import ran.
    is_imported: bool = False
    # The anamnesis domain maintains these two, so that agenda queries need no further join.
    alerts: list[str] = Field(default_factory=list, sa_type=ARRAY(String))
    has_pending_anamnesis: bool = False
    # The SQL function normalize_text removes accents and converts to lower case.
    sort_name: str | None = Field(
        default=None, sa_column=Column(String, Computed("normalize_text(name)", persisted=True))
    )
    search_text: str | None = Field(
        default=None, sa_column=Column(String, Computed(_SEARCH_TEXT, persisted=True))
    )

"""Create patients and their search index."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent SCHEMA public")
    # A generated column needs an IMMUTABLE function, and pg_restore needs qualified names.
    op.execute("""
        CREATE FUNCTION normalize_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        AS $$ SELECT lower(public.unaccent('public.unaccent', value)) $$
    """)
    op.create_table(
        "patient",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("tax_id", sa.String(), nullable=True),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_imported", sa.Boolean(), nullable=False),
        sa.Column("alerts", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("has_pending_anamnesis", sa.Boolean(), nullable=False),
        sa.Column(
            "sort_name",
            sa.String(),
            sa.Computed("normalize_text(name)", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "search_text",
            sa.String(),
            sa.Computed(
                "translate(normalize_text(name), '''.-', '')"
                " || ' ' || coalesce(phone, '') || ' ' || coalesce(tax_id, '')",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("clinic_id", "tax_id"),
    )
    op.create_index(op.f("ix_patient_clinic_id_created_at"), "patient", ["clinic_id", "created_at"])
    op.create_index(
        op.f("ix_patient_clinic_id_sort_name_id"),
        "patient",
        ["clinic_id", "sort_name", "id"],
        postgresql_include=["search_text", "archived_at"],
    )
    op.create_index(
        op.f("ix_patient_search_text"),
        "patient",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )

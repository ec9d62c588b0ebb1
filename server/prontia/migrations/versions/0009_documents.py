"""Create document templates, documents and signatures."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    _create_tables()
    _create_triggers()


def _create_tables() -> None:
    op.create_table(
        "document_template",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_document_template_clinic_id"), "document_template", ["clinic_id"])
    op.create_table(
        "document",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=True),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("issuer_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.String(), nullable=False),
        sa.Column("author_council_number", sa.String(), nullable=True),
        sa.Column("vital_signs", postgresql.JSONB(), nullable=True),
        sa.Column("medicines", postgresql.JSONB(), nullable=True),
        sa.Column("template_values", postgresql.JSONB(), nullable=True),
        sa.Column("content_hash", sa.String(), nullable=True),
        sa.Column("patient_name", sa.String(), nullable=True),
        sa.Column("patient_tax_id", sa.String(), nullable=True),
        sa.Column("issuer_name", sa.String(), nullable=True),
        sa.Column("issuer_tax_id", sa.String(), nullable=True),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawal_reason", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"]),
        sa.ForeignKeyConstraint(["created_by"], ["user_account.id"]),
        sa.ForeignKeyConstraint(["issuer_id"], ["issuer.id"]),
        sa.ForeignKeyConstraint(["patient_id"], ["patient.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_document_clinic_id_created_at_id"), "document", ["clinic_id", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_document_clinic_id_status_created_at_id"),
        "document",
        ["clinic_id", "status", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_document_clinic_id_type_created_at_id"),
        "document",
        ["clinic_id", "type", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_document_patient_id_created_at_id"), "document", ["patient_id", "created_at", "id"]
    )
    op.create_table(
        "signature",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("party", sa.String(32), nullable=False),
        sa.Column("signer_user_id", sa.Uuid(), nullable=False),
        sa.Column("signer_name", sa.String(), nullable=False),
        sa.Column("on_behalf_of", sa.String(), nullable=True),
        sa.Column("image", sa.LargeBinary(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("accuracy_m", sa.Float(), nullable=True),
        sa.Column("is_at_clinic", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"]),
        sa.ForeignKeyConstraint(["document_id"], ["document.id"]),
        sa.ForeignKeyConstraint(["signer_user_id"], ["user_account.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("document_id", "party"),
    )


def _create_triggers() -> None:
    op.execute("""
        CREATE TRIGGER reject_signed_update BEFORE UPDATE ON document
        FOR EACH ROW WHEN (OLD.status = 'signed') EXECUTE FUNCTION reject_change()
    """)
    op.execute("""
        CREATE TRIGGER reject_frozen_content_update BEFORE UPDATE OF
            type, title, body, vital_signs, medicines, template_values, content_hash,
            patient_id, patient_name, patient_tax_id, issuer_id, issuer_name, issuer_tax_id,
            created_by, author_name, author_council_number
        ON document
        FOR EACH ROW WHEN (OLD.content_hash IS NOT NULL) EXECUTE FUNCTION reject_change()
    """)
    op.execute("""
        CREATE TRIGGER reject_frozen_delete BEFORE DELETE ON document
        FOR EACH ROW WHEN (OLD.content_hash IS NOT NULL) EXECUTE FUNCTION reject_change()
    """)
    # TRUNCATE of document must cascade to signature, so this trigger rejects it too.
    op.execute("""
        CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE OR TRUNCATE ON signature
        FOR EACH STATEMENT EXECUTE FUNCTION reject_change()
    """)

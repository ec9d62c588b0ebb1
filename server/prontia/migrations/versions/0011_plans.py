"""Create treatment plans and their items."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

PLAN_INDEXES = [
    ["clinic_id", "created_at", "id"],
    ["clinic_id", "quoted_at"],
    ["clinic_id", "status", "created_at", "id"],
    ["contract_document_id"],
    ["patient_id", "created_at", "id"],
    ["quote_document_id"],
]
WITHDRAWAL_FUNCTION = """
CREATE FUNCTION return_plan_to_draft() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE treatment_plan SET status = 'draft', quote_document_id = NULL
    WHERE quote_document_id = NEW.id AND status = 'proposed';
    RETURN NULL;
END
$$
"""
WITHDRAWAL_TRIGGER = """
CREATE TRIGGER return_plan_to_draft AFTER UPDATE OF withdrawn_at ON document
FOR EACH ROW WHEN (NEW.type = 'quote' AND NEW.withdrawn_at IS NOT NULL)
EXECUTE FUNCTION return_plan_to_draft()
"""


def upgrade() -> None:
    op.create_table(
        "treatment_plan",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=True),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("total", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("quote_document_id", sa.Uuid(), nullable=True),
        sa.Column("quoted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("declined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("contract_document_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["contract_document_id"], ["document.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["appointment_id"], ["appointment.id"]),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"]),
        sa.ForeignKeyConstraint(["patient_id"], ["patient.id"]),
        sa.ForeignKeyConstraint(["professional_id"], ["professional.id"]),
        sa.ForeignKeyConstraint(["quote_document_id"], ["document.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    for column_names in PLAN_INDEXES:
        index_name = f"ix_treatment_plan_{'_'.join(column_names)}"
        op.create_index(op.f(index_name), "treatment_plan", column_names)
    op.execute(WITHDRAWAL_FUNCTION)
    op.execute(WITHDRAWAL_TRIGGER)
    op.create_table(
        "plan_item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("procedure", sa.String(), nullable=False),
        sa.Column("teeth", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"]),
        sa.ForeignKeyConstraint(["plan_id"], ["treatment_plan.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_plan_item_plan_id"), "plan_item", ["plan_id"])

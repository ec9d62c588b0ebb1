"""Create titles and payments."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

SORT_POSITION = """CASE status
    WHEN 'open' THEN due_date - DATE '2000-01-01'
    WHEN 'paid' THEN 1000000 - (coalesce(paid_at, due_date) - DATE '2000-01-01')
    ELSE 2000000 - (due_date - DATE '2000-01-01')
END"""


def upgrade() -> None:
    op.create_table(
        "title",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=True),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("professional_id", sa.Uuid(), nullable=True),
        sa.Column("installment_number", sa.Integer(), nullable=True),
        sa.Column("installment_count", sa.Integer(), nullable=True),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("balance", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("slip_line", sa.String(), nullable=True),
        sa.Column("slip_cleared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.Date(), nullable=True),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sort_position", sa.Integer(), sa.Computed(SORT_POSITION, persisted=True)),
        sa.CheckConstraint(
            "balance BETWEEN 0 AND amount", name=op.f("ck_title_balance_within_amount")
        ),
        sa.ForeignKeyConstraint(["cancelled_by"], ["user_account.id"]),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"]),
        sa.ForeignKeyConstraint(["patient_id"], ["patient.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_title_clinic_id_sort_position_id"), "title", ["clinic_id", "sort_position", "id"]
    )
    op.create_index(
        op.f("ix_title_clinic_id_status_sort_position_id"),
        "title",
        ["clinic_id", "status", "sort_position", "id"],
    )
    op.create_index(op.f("ix_title_patient_id_due_date"), "title", ["patient_id", "due_date"])
    op.create_index(op.f("ix_title_plan_id"), "title", ["plan_id"])
    op.create_table(
        "payment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=True),
        sa.Column("title_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("interest_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("payment_method", sa.String(32), nullable=False),
        sa.Column("paid_at", sa.Date(), nullable=False),
        sa.Column("received_by", sa.Uuid(), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reversed_by", sa.Uuid(), nullable=True),
        sa.Column("reversal_reason", sa.String(), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payment_positive_amount")),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"]),
        sa.ForeignKeyConstraint(["patient_id"], ["patient.id"]),
        sa.ForeignKeyConstraint(["received_by"], ["user_account.id"]),
        sa.ForeignKeyConstraint(["reversed_by"], ["user_account.id"]),
        sa.ForeignKeyConstraint(["title_id"], ["title.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_payment_clinic_id_paid_at"), "payment", ["clinic_id", "paid_at"])
    op.create_index(
        "ix_payment_late",
        "payment",
        ["clinic_id", "paid_at", "due_date"],
        postgresql_where=sa.text("paid_at > due_date"),
    )
    op.create_index(op.f("ix_payment_patient_id"), "payment", ["patient_id"])
    op.create_index(op.f("ix_payment_title_id"), "payment", ["title_id"])

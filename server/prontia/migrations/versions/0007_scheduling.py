"""Create appointments and schedule blocks."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "appointment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=True),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("service", sa.String(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("check_in_code", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("in_room_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("cancel_reason", sa.String(), nullable=True),
        sa.CheckConstraint('start < "end"', name=op.f("ck_appointment_start_before_end")),
        sa.ForeignKeyConstraint(["cancelled_by"], ["user_account.id"]),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"]),
        sa.ForeignKeyConstraint(["patient_id"], ["patient.id"]),
        sa.ForeignKeyConstraint(["professional_id"], ["professional.id"]),
        sa.ForeignKeyConstraint(["service_id"], ["service.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_appointment_clinic_id_start_id"), "appointment", ["clinic_id", "start", "id"]
    )
    op.create_index(op.f("ix_appointment_patient_id_start"), "appointment", ["patient_id", "start"])
    op.create_index(
        op.f("ix_appointment_professional_id_start"), "appointment", ["professional_id", "start"]
    )
    op.create_index(
        "ix_appointment_scheduled",
        "appointment",
        ["start"],
        postgresql_where=sa.text("status = 'scheduled'"),
    )
    op.create_table(
        "schedule_block",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=True),
        sa.Column("professional_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.CheckConstraint('start < "end"', name=op.f("ck_schedule_block_start_before_end")),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinic.id"]),
        sa.ForeignKeyConstraint(["professional_id"], ["professional.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_schedule_block_clinic_id_end"), "schedule_block", ["clinic_id", "end"])

    for column_name in ("professional_id", "patient_id"):
        op.execute(f"""
            ALTER TABLE appointment ADD CONSTRAINT ex_appointment_{column_name}
            EXCLUDE USING gist ({column_name} WITH =, tstzrange(start, "end") WITH &&)
            WHERE (status NOT IN ('cancelled', 'no_show'))
        """)
    op.execute("""
        CREATE FUNCTION publish_appointment_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify(
                'appointment_changed',
                json_build_object('clinicId', NEW.clinic_id, 'appointmentId', NEW.id)::text
            );
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER publish_change AFTER INSERT OR UPDATE ON appointment
        FOR EACH ROW EXECUTE FUNCTION publish_appointment_change()
    """)

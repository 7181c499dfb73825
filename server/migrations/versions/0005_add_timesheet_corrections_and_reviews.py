"""Add timesheet corrections and reviews"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "correction_requests",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("shift_id", sa.String(), nullable=False),
        sa.Column("worker_id", sa.String(), nullable=False),
        sa.Column("clock_in", sa.String(), nullable=False),
        sa.Column("clock_out", sa.String(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "superseded",
                name="correctionrequeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("decline_reason", sa.String(), nullable=True),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_correction_requests_org_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_correction_requests_shift_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_correction_requests_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_correction_requests")),
    )
    with op.batch_alter_table("correction_requests", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_correction_requests_shift_id_worker_id_status"),
            ["shift_id", "worker_id", "status"],
            unique=False,
        )

    op.create_table(
        "clock_event_reviews",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("clock_event_id", sa.String(), nullable=False),
        sa.Column("accepted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["clock_event_id"], ["clock_events.id"], name=op.f("fk_clock_event_reviews_clock_event_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_clock_event_reviews_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clock_event_reviews")),
        sa.UniqueConstraint("clock_event_id", name=op.f("uq_clock_event_reviews_clock_event_id")),
    )
    with op.batch_alter_table("clock_events", schema=None) as batch_op:
        batch_op.create_index(
            "ix_clock_events_review_by_worker",
            ["worker_id"],
            unique=False,
            sqlite_where=sa.text("review_reason IS NOT NULL"),
        )
        batch_op.create_index(
            "ix_clock_events_review_by_shift",
            ["shift_id", "worker_id"],
            unique=False,
            sqlite_where=sa.text("review_reason IS NOT NULL"),
        )

    with op.batch_alter_table("timesheet_entries", schema=None) as batch_op:
        batch_op.add_column(sa.Column("correction_reason", sa.String(), nullable=True))
        batch_op.add_column(sa.Column("kilometres", sa.Double(), nullable=True))
        batch_op.add_column(sa.Column("is_clean", sa.Boolean(), server_default=sa.false(), nullable=False))
        batch_op.add_column(sa.Column("approval_id", sa.String(), nullable=True))
        batch_op.create_index(batch_op.f("ix_timesheet_entries_approval_id"), ["approval_id"], unique=False)

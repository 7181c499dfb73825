"""Add incident review, photos and public holidays"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "public_holiday_overrides",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("added_name", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_public_holiday_overrides_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_public_holiday_overrides")),
        sa.UniqueConstraint(
            "org_id", "local_date", name=op.f("uq_public_holiday_overrides_org_id_local_date")
        ),
    )
    op.create_table(
        "incident_photos",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("incident_id", sa.String(), nullable=False),
        sa.Column("uploaded_by", sa.String(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("storage_key", sa.String(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_incident_photos_incident_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_incident_photos_org_id")),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("fk_incident_photos_uploaded_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incident_photos")),
    )
    with op.batch_alter_table("incident_photos", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_incident_photos_incident_id"), ["incident_id"], unique=False)

    op.create_table(
        "incident_updates",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("incident_id", sa.String(), nullable=False),
        sa.Column("author_id", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("informed_parties", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_incident_updates_author_id")),
        sa.ForeignKeyConstraint(
            ["incident_id"], ["incidents.id"], name=op.f("fk_incident_updates_incident_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_incident_updates_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incident_updates")),
    )
    with op.batch_alter_table("incident_updates", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_incident_updates_incident_id"), ["incident_id"], unique=False)

    with op.batch_alter_table("incidents", schema=None) as batch_op:
        batch_op.add_column(sa.Column("witnesses", sa.String(), server_default="", nullable=False))
        batch_op.add_column(
            sa.Column(
                "reportable_category",
                sa.Enum(
                    "not_reportable",
                    "death",
                    "serious_injury",
                    "abuse_neglect",
                    "unlawful_contact",
                    "sexual_misconduct",
                    "restrictive_practice",
                    name="reportablecategory",
                    native_enum=False,
                    length=40,
                ),
                nullable=True,
            )
        )
        batch_op.add_column(sa.Column("harm_caused", sa.Boolean(), nullable=True))
        batch_op.add_column(sa.Column("notified_at", sa.String(), nullable=True))
        batch_op.add_column(sa.Column("five_day_form_submitted_at", sa.String(), nullable=True))
        batch_op.add_column(sa.Column("commission_reference", sa.String(), nullable=True))
        batch_op.add_column(sa.Column("notification_reminder_at", sa.String(), nullable=True))
        batch_op.add_column(sa.Column("five_day_form_reminder_at", sa.String(), nullable=True))
        batch_op.create_index(
            batch_op.f("ix_incidents_org_id_status_occurred_at"),
            ["org_id", "status", "occurred_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_incidents_reportable_category_five_day_form_submitted_at_notified_at"),
            ["reportable_category", "five_day_form_submitted_at", "notified_at"],
            unique=False,
        )

"""Create the core tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "failed_sign_ins",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_failed_sign_ins")),
    )
    with op.batch_alter_table("failed_sign_ins", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_failed_sign_ins_email"), ["email"], unique=False)

    op.create_table(
        "heartbeats",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("finished_at", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_heartbeats")),
    )
    op.create_table(
        "organisations",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "ACT",
                "NSW",
                "NT",
                "QLD",
                "SA",
                "TAS",
                "VIC",
                "WA",
                name="australianstate",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )
    op.create_table(
        "outbound_emails",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("next_attempt_at", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbound_emails")),
    )
    with op.batch_alter_table("outbound_emails", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_outbound_emails_next_attempt_at"), ["next_attempt_at"], unique=False
        )

    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=True),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("consumed_at", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    with op.batch_alter_table("sign_in_codes", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_sign_in_codes_email"), ["email"], unique=False)

    op.create_table(
        "participants",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("support_summary", sa.String(), nullable=False),
        sa.Column("safety_alerts", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("suburb", sa.String(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("emergency_contact_name", sa.String(), nullable=True),
        sa.Column("emergency_contact_phone", sa.String(), nullable=True),
        sa.Column("ndis_number", sa.String(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_participants_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_participants")),
    )
    with op.batch_alter_table("participants", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_participants_org_id_name"), ["org_id", "name"], unique=False)

    op.create_table(
        "users",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("auth_id", sa.String(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("coordinator", "worker", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("invited_at", sa.String(), nullable=True),
        sa.Column("activation_requested_at", sa.String(), nullable=True),
        sa.Column("deactivated_at", sa.String(), nullable=True),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.Column("payroll_id", sa.String(), nullable=True),
        sa.Column("screening_expiry_date", sa.Date(), nullable=True),
        sa.Column("screening_alerted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", "org_id", name=op.f("uq_users_email_org_id")),
    )
    with op.batch_alter_table("users", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_users_org_id_role"), ["org_id", "role"], unique=False)

    op.create_table(
        "alerts",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "shift_assigned",
                "shift_changed",
                "shift_uncovered",
                "shift_missed",
                "series_ending",
                "cover_needed",
                "cover_offer",
                "cover_filled",
                "cover_declined",
                "late_clock_in",
                "clock_out_overdue",
                "clock_event_review",
                "timesheet_corrected",
                "correction_requested",
                "correction_declined",
                "incident_submitted",
                "incident_status_changed",
                "incident_deadline",
                "activation_requested",
                "screening_expiring",
                "time_off_recorded",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("delivered_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_alerts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    with op.batch_alter_table("alerts", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_alerts_delivered_at"), ["delivered_at"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_alerts_user_id_created_at_id"), ["user_id", "created_at", "id"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_alerts_user_id_read"), ["user_id", "read"], unique=False)

    op.create_table(
        "audit_events",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("actor_id", sa.String(), nullable=True),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("record_type", sa.String(), nullable=False),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.Column("action", sa.String(), nullable=False),
        sa.Column("changes", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_events_actor_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_audit_events_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    with op.batch_alter_table("audit_events", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_audit_events_org_id_action_created_at"),
            ["org_id", "action", "created_at"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_audit_events_record_id"), ["record_id"], unique=False)

    op.create_table(
        "shift_series",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("until_date", sa.Date(), nullable=False),
        sa.Column("interval_weeks", sa.Integer(), nullable=False),
        sa.Column("weekdays", sa.JSON(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("participant_id", sa.String(), nullable=False),
        sa.Column("worker_id", sa.String(), nullable=True),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("ending_alert_due_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_shift_series_org_id")),
        sa.ForeignKeyConstraint(
            ["participant_id"], ["participants.id"], name=op.f("fk_shift_series_participant_id")
        ),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_shift_series_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shift_series")),
    )
    with op.batch_alter_table("shift_series", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_shift_series_ending_alert_due_at"), ["ending_alert_due_at"], unique=False
        )

    op.create_table(
        "time_off",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("worker_id", sa.String(), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_time_off_org_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_time_off_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_off")),
    )
    with op.batch_alter_table("time_off", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_time_off_worker_id_to_date"), ["worker_id", "to_date"], unique=False
        )

    op.create_table(
        "user_sessions",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("expires_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    with op.batch_alter_table("user_sessions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_user_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "shifts",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("participant_id", sa.String(), nullable=False),
        sa.Column("worker_id", sa.String(), nullable=True),
        sa.Column("start", sa.String(), nullable=False),
        sa.Column("end", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "unfilled",
                "scheduled",
                "needs_cover",
                "in_progress",
                "completed",
                "missed",
                "cancelled",
                name="shiftstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.String(), nullable=False),
        sa.Column("assigned_at", sa.String(), nullable=True),
        sa.Column("cancelled_at", sa.String(), nullable=True),
        sa.Column(
            "cancellation_requested_by",
            sa.Enum("participant", "provider", name="cancellationrequester", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.Column("deadline_alerted_at", sa.String(), nullable=True),
        sa.Column("series_id", sa.String(), nullable=True),
        sa.Column("is_individually_changed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_shifts_created_by")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_shifts_org_id")),
        sa.ForeignKeyConstraint(
            ["participant_id"], ["participants.id"], name=op.f("fk_shifts_participant_id")
        ),
        sa.ForeignKeyConstraint(["series_id"], ["shift_series.id"], name=op.f("fk_shifts_series_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_shifts_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    with op.batch_alter_table("shifts", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_shifts_org_id_start"), ["org_id", "start"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_shifts_participant_id_start"), ["participant_id", "start"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_shifts_series_id_start"), ["series_id", "start"], unique=False)
        batch_op.create_index(batch_op.f("ix_shifts_status_start"), ["status", "start"], unique=False)
        batch_op.create_index(batch_op.f("ix_shifts_worker_id_start"), ["worker_id", "start"], unique=False)

    op.create_table(
        "case_notes",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("participant_id", sa.String(), nullable=False),
        sa.Column("shift_id", sa.String(), nullable=True),
        sa.Column("author_id", sa.String(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "interaction",
                "milestone",
                "health",
                "other",
                name="casenotecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("edited_at", sa.String(), nullable=True),
        sa.Column("deleted_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_case_notes_author_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_case_notes_org_id")),
        sa.ForeignKeyConstraint(
            ["participant_id"], ["participants.id"], name=op.f("fk_case_notes_participant_id")
        ),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_case_notes_shift_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_case_notes")),
    )
    with op.batch_alter_table("case_notes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_case_notes_participant_id_created_at_id"),
            ["participant_id", "created_at", "id"],
            unique=False,
        )

    op.create_table(
        "clock_events",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("shift_id", sa.String(), nullable=False),
        sa.Column("worker_id", sa.String(), nullable=False),
        sa.Column(
            "kind", sa.Enum("in", "out", name="clockkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column("device_time", sa.String(), nullable=False),
        sa.Column("server_time", sa.String(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_metres", sa.Double(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("online", "queued", name="clocksource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "review_reason",
            sa.Enum(
                "shift_cancelled",
                "shift_deleted",
                "shift_reassigned",
                "shift_corrected",
                "outside_clock_in_window",
                "outside_clock_out_window",
                "already_clocked_in",
                "already_clocked_out",
                "not_clocked_in",
                "clock_out_before_clock_in",
                name="clockmismatch",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_clock_events_org_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_clock_events_shift_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_clock_events_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clock_events")),
    )
    with op.batch_alter_table("clock_events", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_clock_events_org_id_review_reason"), ["org_id", "review_reason"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_clock_events_shift_id"), ["shift_id"], unique=False)

    op.create_table(
        "cover_offers",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("shift_id", sa.String(), nullable=False),
        sa.Column("worker_id", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "accepted", "declined", "expired", name="offerstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("sent_at", sa.String(), nullable=False),
        sa.Column("responded_at", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_cover_offers_org_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_cover_offers_shift_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_cover_offers_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cover_offers")),
    )
    with op.batch_alter_table("cover_offers", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_cover_offers_shift_id"), ["shift_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_cover_offers_status_shift_id"), ["status", "shift_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_cover_offers_worker_id_sent_at"), ["worker_id", "sent_at"], unique=False
        )

    op.create_table(
        "former_assignments",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("shift_id", sa.String(), nullable=False),
        sa.Column("worker_id", sa.String(), nullable=False),
        sa.Column("removed_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_former_assignments_shift_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_former_assignments_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_former_assignments")),
    )
    with op.batch_alter_table("former_assignments", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_former_assignments_shift_id"), ["shift_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_former_assignments_worker_id"), ["worker_id"], unique=False)

    op.create_table(
        "incidents",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("participant_id", sa.String(), nullable=False),
        sa.Column("shift_id", sa.String(), nullable=True),
        sa.Column("reporter_id", sa.String(), nullable=False),
        sa.Column("occurred_at", sa.String(), nullable=False),
        sa.Column("location", sa.String(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "injury",
                "behaviour",
                "medication",
                "property",
                "abuse_neglect",
                "other",
                name="incidenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "severity",
            sa.Enum(
                "low", "medium", "high", "critical", name="incidentseverity", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("actions_taken", sa.String(), nullable=False),
        sa.Column("emergency_services", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted", "under_review", "closed", name="incidentstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("outcome", sa.String(), nullable=True),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.Column("aware_at", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_incidents_org_id")),
        sa.ForeignKeyConstraint(
            ["participant_id"], ["participants.id"], name=op.f("fk_incidents_participant_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_incidents_reporter_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_incidents_shift_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incidents")),
    )
    with op.batch_alter_table("incidents", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_incidents_org_id_occurred_at"), ["org_id", "occurred_at"], unique=False
        )
        batch_op.create_index(batch_op.f("ix_incidents_participant_id"), ["participant_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_incidents_reporter_id"), ["reporter_id"], unique=False)

    op.create_table(
        "unavailabilities",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("shift_id", sa.String(), nullable=False),
        sa.Column("worker_id", sa.String(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "illness", "emergency", "other", name="unavailabilityreason", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("created_at", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_unavailabilities_org_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_unavailabilities_shift_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_unavailabilities_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unavailabilities")),
    )
    with op.batch_alter_table("unavailabilities", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_unavailabilities_shift_id"), ["shift_id"], unique=False)

    op.create_table(
        "timesheet_entries",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("org_id", sa.String(), nullable=False),
        sa.Column("shift_id", sa.String(), nullable=False),
        sa.Column("worker_id", sa.String(), nullable=False),
        sa.Column("clocked_in_at", sa.String(), nullable=False),
        sa.Column("clocked_out_at", sa.String(), nullable=True),
        sa.Column("clock_in_event_id", sa.String(), nullable=True),
        sa.Column("clock_out_event_id", sa.String(), nullable=True),
        sa.Column("corrected_at", sa.String(), nullable=True),
        sa.Column("approved_by", sa.String(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["approved_by"], ["users.id"], name=op.f("fk_timesheet_entries_approved_by")),
        sa.ForeignKeyConstraint(
            ["clock_in_event_id"], ["clock_events.id"], name=op.f("fk_timesheet_entries_clock_in_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["clock_out_event_id"], ["clock_events.id"], name=op.f("fk_timesheet_entries_clock_out_event_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_timesheet_entries_org_id")),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_timesheet_entries_shift_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_timesheet_entries_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timesheet_entries")),
        sa.UniqueConstraint("shift_id", "worker_id", name=op.f("uq_timesheet_entries_shift_id_worker_id")),
    )
    with op.batch_alter_table("timesheet_entries", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_timesheet_entries_worker_id_clocked_in_at"),
            ["worker_id", "clocked_in_at"],
            unique=False,
        )
    for operation in ("update", "delete"):
        op.execute(
            f"CREATE TRIGGER refuse_audit_event_{operation} BEFORE {operation} ON audit_events "
            "BEGIN SELECT RAISE(ABORT, 'audit_events is append-only'); END"
        )

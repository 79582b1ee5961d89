"""Create initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "apscheduler_jobs",
        sa.Column("id", sa.Unicode(length=191), nullable=False),
        sa.Column("next_run_time", sa.Double(), nullable=True),
        sa.Column("job_state", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apscheduler_jobs")),
    )
    op.create_index(
        op.f("ix_apscheduler_jobs_next_run_time"),
        "apscheduler_jobs",
        ["next_run_time"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="providername", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.Column("default_grace_min", sa.Integer(), nullable=False),
        sa.Column("reminder_leads_min", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("is_weather_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("provider", "subject", name=op.f("uq_users_provider_subject")),
    )
    op.create_index(op.f("ix_users_email"), "users", ["email"], unique=False)
    op.create_table(
        "contact_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("contact_name", sa.Text(), nullable=False),
        sa.Column("contact_email", sa.Text(), nullable=False),
        sa.Column("contact_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "invited",
                "accepted",
                "declined",
                "removed",
                name="contactstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("invite_token", sa.Text(), nullable=False),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("declined_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["contact_user_id"],
            ["users.id"],
            name=op.f("fk_contact_links_contact_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_contact_links_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contact_links")),
        sa.UniqueConstraint("invite_token", name=op.f("uq_contact_links_invite_token")),
    )
    op.create_index(
        op.f("ix_contact_links_contact_email"), "contact_links", ["contact_email"], unique=False
    )
    op.create_index(
        op.f("ix_contact_links_contact_user_id"), "contact_links", ["contact_user_id"], unique=False
    )
    op.create_index(op.f("ix_contact_links_owner_id"), "contact_links", ["owner_id"], unique=False)
    op.create_index(
        "uq_contact_links_owner_id_contact_email",
        "contact_links",
        ["owner_id", "contact_email"],
        unique=True,
        postgresql_where=sa.text("state <> 'removed'"),
    )
    op.create_table(
        "start_points",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_start_points_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_start_points")),
    )
    op.create_index(op.f("ix_start_points_owner_id"), "start_points", ["owner_id"], unique=False)
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "active",
                "overdue",
                "resolved_reached",
                "ended",
                "cancelled",
                name="tripstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("owner_token", sa.Text(), nullable=False),
        sa.Column("start_label", sa.Text(), nullable=False),
        sa.Column("start_lat", sa.Double(), nullable=False),
        sa.Column("start_lon", sa.Double(), nullable=False),
        sa.Column("route_name", sa.Text(), nullable=True),
        sa.Column("route_description", sa.Text(), nullable=True),
        sa.Column("gear_description", sa.Text(), nullable=True),
        sa.Column("vehicle_description", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("return_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grace_min", sa.Integer(), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("overdue_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_notice_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("owner_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_superseded", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_trips_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
        sa.UniqueConstraint("owner_token", name=op.f("uq_trips_owner_token")),
    )
    op.create_index(
        op.f("ix_trips_deadline_at"),
        "trips",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(
        op.f("ix_trips_next_notice_at"),
        "trips",
        ["next_notice_at"],
        unique=False,
        postgresql_where=sa.text("next_notice_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trips_owner_id_started_at_id"),
        "trips",
        ["owner_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trips_reminder_at"),
        "trips",
        ["reminder_at"],
        unique=False,
        postgresql_where=sa.text("reminder_at IS NOT NULL"),
    )
    op.create_index(
        "uq_trips_running_owner_id",
        "trips",
        ["owner_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('active', 'overdue')"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_user_sessions_token_hash")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "devices",
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_session_id"],
            ["user_sessions.id"],
            name=op.f("fk_devices_user_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("push_token", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_devices_user_session_id"), "devices", ["user_session_id"], unique=False
    )
    op.create_table(
        "positions",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("battery_level", sa.Double(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_positions_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "recorded_at", name=op.f("pk_positions")),
    )
    op.create_table(
        "trip_contacts",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("contact_link_id", sa.Uuid(), nullable=False),
        sa.Column("status_token", sa.Text(), nullable=False),
        sa.Column("alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["contact_link_id"],
            ["contact_links.id"],
            name=op.f("fk_trip_contacts_contact_link_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_contacts_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "contact_link_id", name=op.f("pk_trip_contacts")),
        sa.UniqueConstraint("status_token", name=op.f("uq_trip_contacts_status_token")),
    )
    op.create_index(
        op.f("ix_trip_contacts_contact_link_id"), "trip_contacts", ["contact_link_id"], unique=False
    )
    op.create_table(
        "trip_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "start",
                "extend",
                "checkin",
                "reminder",
                "overdue_sent",
                "reached",
                "help_called",
                "back",
                "cancel",
                "reopened",
                "contact_added",
                "contact_opted_out",
                name="eventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor", sa.Text(), nullable=False),
        sa.Column("contact_link_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("return_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["contact_link_id"],
            ["contact_links.id"],
            name=op.f("fk_trip_events_contact_link_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_events_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trip_events")),
        sa.UniqueConstraint(
            "trip_id", "idempotency_key", name=op.f("uq_trip_events_trip_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_trip_events_contact_link_id"), "trip_events", ["contact_link_id"], unique=False
    )
    op.create_table(
        "trip_photos",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg_bytes", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_photos_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", name=op.f("pk_trip_photos")),
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("notice_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invite",
                "trip_plan",
                "reminder",
                "overdue",
                "overdue_repeat",
                "extended",
                "is_back",
                "reached",
                "help_called",
                "reopened",
                "contact_opted_out",
                "account_deleted",
                name="noticekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum("email", "push", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("contact_link_id", sa.Uuid(), nullable=True),
        sa.Column(
            "rendered_message",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sent",
                "failed",
                "cancelled",
                name="deliverystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["contact_link_id"],
            ["contact_links.id"],
            name=op.f("fk_deliveries_contact_link_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["trip_events.id"],
            name=op.f("fk_deliveries_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_deliveries_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
        sa.UniqueConstraint(
            "notice_id",
            "contact_link_id",
            "channel",
            name=op.f("uq_deliveries_notice_id_contact_link_id_channel"),
        ),
    )
    op.create_index(
        "ix_deliveries_claim_order",
        "deliveries",
        ["channel", "priority", "next_attempt_at", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_index(
        op.f("ix_deliveries_contact_link_id"), "deliveries", ["contact_link_id"], unique=False
    )
    op.create_index(op.f("ix_deliveries_event_id"), "deliveries", ["event_id"], unique=False)
    op.create_index(op.f("ix_deliveries_trip_id"), "deliveries", ["trip_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_deliveries_trip_id"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_event_id"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_contact_link_id"), table_name="deliveries")
    op.drop_index(
        "ix_deliveries_claim_order",
        table_name="deliveries",
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.drop_table("deliveries")
    op.drop_table("trip_photos")
    op.drop_index(op.f("ix_trip_events_contact_link_id"), table_name="trip_events")
    op.drop_table("trip_events")
    op.drop_index(op.f("ix_trip_contacts_contact_link_id"), table_name="trip_contacts")
    op.drop_table("trip_contacts")
    op.drop_table("positions")
    op.drop_index(op.f("ix_devices_user_session_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(
        "uq_trips_running_owner_id",
        table_name="trips",
        postgresql_where=sa.text("state IN ('active', 'overdue')"),
    )
    op.drop_index(
        op.f("ix_trips_reminder_at"),
        table_name="trips",
        postgresql_where=sa.text("reminder_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_trips_owner_id_started_at_id"), table_name="trips")
    op.drop_index(
        op.f("ix_trips_next_notice_at"),
        table_name="trips",
        postgresql_where=sa.text("next_notice_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_trips_deadline_at"),
        table_name="trips",
        postgresql_where=sa.text("state = 'active'"),
    )
    op.drop_table("trips")
    op.drop_index(op.f("ix_start_points_owner_id"), table_name="start_points")
    op.drop_table("start_points")
    op.drop_index(
        "uq_contact_links_owner_id_contact_email",
        table_name="contact_links",
        postgresql_where=sa.text("state <> 'removed'"),
    )
    op.drop_index(op.f("ix_contact_links_owner_id"), table_name="contact_links")
    op.drop_index(op.f("ix_contact_links_contact_user_id"), table_name="contact_links")
    op.drop_index(op.f("ix_contact_links_contact_email"), table_name="contact_links")
    op.drop_table("contact_links")
    op.drop_index(op.f("ix_users_email"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_apscheduler_jobs_next_run_time"), table_name="apscheduler_jobs")
    op.drop_table("apscheduler_jobs")

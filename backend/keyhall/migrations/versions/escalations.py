"""Escalations and their routes."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "escalations"
down_revision = "bookings"


def upgrade() -> None:
    op.create_table(
        "escalation_routes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("team_name", sa.Text(), nullable=False),
        sa.Column("keywords", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["profiles.id"], name=op.f("fk_escalation_routes_author_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_escalation_routes")),
    )
    op.create_index(
        "uq_escalation_routes_topic",
        "escalation_routes",
        [sa.literal_column("lower(topic)")],
        unique=True,
    )
    op.create_table(
        "unavailable_assignees",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_unavailable_assignees_profile_id")
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_unavailable_assignees")),
    )
    op.create_table(
        "escalation_route_members",
        sa.Column("route_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_escalation_route_members_profile_id")
        ),
        sa.ForeignKeyConstraint(
            ["route_id"],
            ["escalation_routes.id"],
            name=op.f("fk_escalation_route_members_route_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("route_id", "profile_id", name=op.f("pk_escalation_route_members")),
    )
    op.create_index(
        op.f("ix_escalation_route_members_profile_id"),
        "escalation_route_members",
        ["profile_id"],
        unique=False,
    )
    op.create_table(
        "escalations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("turn_id", sa.Uuid(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column(
            "question_key",
            sa.Text(),
            sa.Computed("md5(split_words(question))", persisted=True),
            nullable=False,
        ),
        sa.Column("transcript", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_automatic", sa.Boolean(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("route_id", sa.Uuid(), nullable=True),
        sa.Column("team_name", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "answered", "resolved", name="escalationstatus"),
            nullable=False,
        ),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("article_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("assignee_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("admin_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["article_id"], ["articles.id"], name=op.f("fk_escalations_article_id")
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["profiles.id"], name=op.f("fk_escalations_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["profiles.id"], name=op.f("fk_escalations_requester_id")
        ),
        sa.ForeignKeyConstraint(
            ["route_id"],
            ["escalation_routes.id"],
            name=op.f("fk_escalations_route_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_escalations")),
        sa.UniqueConstraint("turn_id", name=op.f("uq_escalations_turn_id")),
    )
    op.create_index(
        op.f("ix_escalations_assignee_id_status_created_at_id"),
        "escalations",
        ["assignee_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_escalations_created_at"), "escalations", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_escalations_requester_id_created_at_id"),
        "escalations",
        ["requester_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_escalations_route_id_status_created_at_id"),
        "escalations",
        ["route_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_escalations_session_id"), "escalations", ["session_id"], unique=False)
    op.create_index(
        op.f("ix_escalations_status_created_at_id"),
        "escalations",
        ["status", "created_at", "id"],
        unique=False,
    )

"""Add assistant sessions, turns and drafts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "assistant"
down_revision = "escalations"


def upgrade() -> None:
    op.create_table(
        "assistant_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("dialogue_state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_escalated", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("first_question_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_question_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_assistant_sessions_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assistant_sessions")),
    )
    op.create_index(
        op.f("ix_assistant_sessions_first_question_at_is_escalated"),
        "assistant_sessions",
        ["first_question_at", "is_escalated"],
        postgresql_where=sa.text("first_question_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_assistant_sessions_user_id_last_question_at_id"),
        "assistant_sessions",
        ["user_id", "last_question_at", "id"],
        postgresql_where=sa.text("first_question_at IS NOT NULL"),
    )
    op.create_table(
        "drafts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("listing", "social", "email", name="copykind"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("flag_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], name=op.f("fk_drafts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drafts")),
    )
    op.create_index(
        op.f("ix_drafts_user_id_updated_at_id"), "drafts", ["user_id", "updated_at", "id"]
    )
    op.create_table(
        "assistant_turns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("user", "assistant", name="turnrole"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "intent",
            sa.Enum("policy", "marketing", "booking", "guide", "other", name="intent"),
            nullable=True,
        ),
        sa.Column("cited_article_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("confidence", sa.Double(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_failed", sa.Boolean(), nullable=False),
        sa.Column("rating", sa.Enum("helpful", "unhelpful", name="turnrating"), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(role = 'assistant') = (intent IS NOT NULL)",
            name=op.f("ck_assistant_turns_answer_has_intent"),
        ),
        sa.CheckConstraint(
            "confidence BETWEEN 0 AND 1", name=op.f("ck_assistant_turns_confidence_range")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_assistant_turns_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["assistant_sessions.id"], name=op.f("fk_assistant_turns_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assistant_turns")),
    )
    op.create_index(
        op.f("ix_assistant_turns_created_at"),
        "assistant_turns",
        ["created_at"],
        postgresql_where=sa.text("assistant_turns.role = 'user'"),
    )
    op.create_index(
        op.f("ix_assistant_turns_session_id_created_at_id"),
        "assistant_turns",
        ["session_id", "created_at", "id"],
    )

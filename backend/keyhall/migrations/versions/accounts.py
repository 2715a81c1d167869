"""Invitations, codes, the mail outbox and directory search."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "accounts"
down_revision = "knowledge"


def upgrade() -> None:
    op.create_table(
        "email_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_index(
        op.f("ix_outgoing_mail_expires_at"), "outgoing_mail", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_mail_recipient"), "outgoing_mail", ["recipient"], unique=False
    )
    op.create_table(
        "sso_attempts",
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("nonce", name=op.f("pk_sso_attempts")),
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("role", postgresql.ENUM(name="role", create_type=False), nullable=False),
        sa.Column("office_id", sa.Uuid(), nullable=True),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("inviter_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_invitations_email_is_lower_case")),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["profiles.id"], name=op.f("fk_invitations_inviter_id")
        ),
        sa.ForeignKeyConstraint(
            ["office_id"], ["offices.id"], name=op.f("fk_invitations_office_id")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_invitations_team_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("email", name=op.f("uq_invitations_email")),
    )
    op.create_index(
        op.f("ix_invitations_created_at_id"), "invitations", ["created_at", "id"], unique=False
    )
    op.add_column(
        "profiles",
        sa.Column(
            "sort_name",
            sa.Text(),
            sa.Computed("normalize_text(name)", persisted=True),
            nullable=False,
        ),
    )
    op.add_column(
        "profiles",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_text(name || ' ' || title)", persisted=True),
            nullable=False,
        ),
    )
    op.add_column(
        "profiles",
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_tsvector('simple', split_words(name || ' ' || title))", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        op.f("ix_profiles_active_sort_name_id"),
        "profiles",
        ["active", "sort_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_profiles_role_sort_name_id"), "profiles", ["role", "sort_name", "id"], unique=False
    )
    op.create_index(
        op.f("ix_profiles_search_text"),
        "profiles",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_profiles_search_vector"),
        "profiles",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )

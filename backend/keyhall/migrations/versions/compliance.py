"""Must-reads with their confirmations, and licenses."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "compliance"
down_revision = "search"


def upgrade() -> None:
    op.create_table(
        "licenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("real_estate", "insurance", name="licensekind"), nullable=False),
        sa.Column("state", sa.Text(), nullable=True),
        sa.Column("insurer", sa.Text(), nullable=True),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("proof_url", sa.Text(), nullable=True),
        sa.Column(
            "proof_kind", postgresql.ENUM(name="mediakind", create_type=False), nullable=True
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("verifier_id", sa.Uuid(), nullable=True),
        sa.Column("reminded_day_count", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'real_estate') = (state IS NOT NULL)",
            name=op.f("ck_licenses_state_matches_kind"),
        ),
        sa.CheckConstraint(
            "(verified_at IS NULL) = (verifier_id IS NULL)",
            name=op.f("ck_licenses_verifier_is_known"),
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_licenses_profile_id")
        ),
        sa.ForeignKeyConstraint(
            ["verifier_id"], ["profiles.id"], name=op.f("fk_licenses_verifier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_licenses")),
    )
    op.create_index(
        op.f("ix_licenses_expires_on"),
        "licenses",
        ["expires_on"],
        unique=False,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_index(op.f("ix_licenses_profile_id"), "licenses", ["profile_id"], unique=False)
    op.create_index(
        "uq_licenses_current",
        "licenses",
        ["profile_id", "state"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_table(
        "must_reads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("post", "article", name="mustreadkind"), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("is_required", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("required_revision", sa.Integer(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "is_required OR NOT is_active", name=op.f("ck_must_reads_active_is_required")
        ),
        sa.CheckConstraint(
            "required_revision <= revision", name=op.f("ck_must_reads_required_revision_exists")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["profiles.id"], name=op.f("fk_must_reads_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["profiles.id"], name=op.f("fk_must_reads_requester_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_must_reads")),
    )
    op.create_index(
        "ix_must_reads_active",
        "must_reads",
        ["requested_at"],
        unique=False,
        postgresql_where=sa.text("is_active"),
    )
    op.create_index(
        op.f("ix_must_reads_requested_at_id"), "must_reads", ["requested_at", "id"], unique=False
    )
    op.create_table(
        "confirmations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("must_read_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["must_read_id"], ["must_reads.id"], name=op.f("fk_confirmations_must_read_id")
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_confirmations_profile_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_confirmations")),
        sa.UniqueConstraint(
            "must_read_id",
            "profile_id",
            "revision",
            name=op.f("uq_confirmations_must_read_id_profile_id_revision"),
        ),
    )
    op.create_index(
        op.f("ix_confirmations_profile_id_confirmed_at_id"),
        "confirmations",
        ["profile_id", "confirmed_at", "id"],
        unique=False,
    )
    op.execute("""
        CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON confirmations
        FOR EACH STATEMENT EXECUTE FUNCTION reject_modification()
    """)

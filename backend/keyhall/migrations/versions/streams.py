"""Streams and their transcript lines."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "streams"
down_revision = "training"


def upgrade() -> None:
    # A generated column needs immutable functions, and array_to_string is only declared stable.
    op.execute("""
        CREATE FUNCTION join_words(words text[]) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN array_to_string(words, ' ')
    """)
    op.create_table(
        "streams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status", sa.Enum("scheduled", "live", "archived", name="streamstatus"), nullable=False
        ),
        sa.Column("live_url", sa.Text(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recording_url", sa.Text(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("transcript", sa.Text(), nullable=False),
        sa.Column("transcript_line_count", sa.Integer(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "title_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "strip(to_tsvector('simple', split_words(title || ' ' || join_words(tags))))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "strip(to_tsvector('simple', split_words(title || ' ' || join_words(tags) "
                "|| ' ' || transcript)))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "recording_url IS NULL OR status = 'archived'",
            name=op.f("ck_streams_recorded_has_ended"),
        ),
        sa.CheckConstraint(
            "status <> 'live' OR live_url IS NOT NULL", name=op.f("ck_streams_live_has_url")
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["profiles.id"], name=op.f("fk_streams_creator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_streams")),
    )
    op.create_index(
        op.f("ix_streams_search_vector"),
        "streams",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_streams_status_scheduled_at_id"),
        "streams",
        ["status", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_streams_live",
        "streams",
        ["status"],
        unique=True,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_table(
        "transcript_lines",
        sa.Column("stream_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("start_sec", sa.Integer(), nullable=True),
        sa.Column("speaker", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "strip(to_tsvector('simple', split_words(coalesce(speaker, '') || ' ' || text)))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["stream_id"],
            ["streams.id"],
            name=op.f("fk_transcript_lines_stream_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("stream_id", "position", name=op.f("pk_transcript_lines")),
    )

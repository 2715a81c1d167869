"""The toolbox's resources."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "toolbox"
down_revision = "streams"


def upgrade() -> None:
    op.create_table(
        "resources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("kind", sa.Enum("link", "file", "template", name="resourcekind"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('simple', "
                "split_words(title || ' ' || category || ' ' || description))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "kind = 'template' OR (kind = 'file') = (file_id IS NOT NULL)",
            name=op.f("ck_resources_kind_matches_url"),
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["profiles.id"], name=op.f("fk_resources_creator_id")
        ),
        sa.ForeignKeyConstraint(["file_id"], ["media.id"], name=op.f("fk_resources_file_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resources")),
    )
    op.create_index(
        "ix_resources_category",
        "resources",
        [sa.literal_column("lower(category)"), sa.literal_column("lower(title)"), "id"],
        unique=False,
    )
    op.create_index(op.f("ix_resources_file_id"), "resources", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_resources_search_vector"),
        "resources",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )

"""Articles, their revisions and phrasings, and the glossary."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "knowledge"
down_revision = "feed"


def upgrade() -> None:
    op.create_table(
        "knowledge_version",
        sa.Column("id", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.CheckConstraint("id", name=op.f("ck_knowledge_version_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_knowledge_version")),
    )
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('simple', split_words(title || ' ' || topic || ' ' || body))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "NOT (published AND archived)", name=op.f("ck_articles_archived_is_unpublished")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["profiles.id"], name=op.f("fk_articles_author_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_index(
        op.f("ix_articles_search_vector"),
        "articles",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_articles_title", "articles", [sa.literal_column("lower(title)"), "id"], unique=False
    )
    op.create_index(
        "ix_articles_topic",
        "articles",
        [sa.literal_column("lower(topic)"), sa.literal_column("lower(title)"), "id"],
        unique=False,
    )
    op.create_table(
        "glossary_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("terms", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["profiles.id"], name=op.f("fk_glossary_entries_author_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_glossary_entries")),
    )
    op.create_table(
        "article_phrasings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("article_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["article_id"], ["articles.id"], name=op.f("fk_article_phrasings_article_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_article_phrasings")),
    )
    op.create_index(
        op.f("ix_article_phrasings_article_id_created_at_id"),
        "article_phrasings",
        ["article_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_article_phrasings_text",
        "article_phrasings",
        [sa.literal_column("md5(lower(text))")],
        unique=True,
    )
    op.create_table(
        "article_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("article_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["article_id"], ["articles.id"], name=op.f("fk_article_revisions_article_id")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["profiles.id"], name=op.f("fk_article_revisions_author_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_article_revisions")),
        sa.UniqueConstraint(
            "article_id", "number", name=op.f("uq_article_revisions_article_id_number")
        ),
    )
    op.execute("""
        CREATE FUNCTION replace_knowledge_version() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO knowledge_version VALUES (true, gen_random_uuid())
            ON CONFLICT (id) DO UPDATE SET version = excluded.version;
            RETURN NULL;
        END $$
    """)
    for table_name in ("articles", "article_phrasings", "glossary_entries"):
        op.execute(f"""
            CREATE TRIGGER replace_knowledge_version
            AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON {table_name}
            FOR EACH STATEMENT EXECUTE FUNCTION replace_knowledge_version()
        """)

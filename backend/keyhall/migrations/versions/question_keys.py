"""Keys for grouping questions, and a knowledge version that changes at the commit."""

import sqlalchemy as sa
from alembic import op

revision = "question_keys"
down_revision = "compliance"


def upgrade() -> None:
    op.add_column(
        "article_phrasings",
        sa.Column(
            "question_key",
            sa.Text(),
            sa.Computed("md5(split_words(text))", persisted=True),
            nullable=False,
        ),
    )
    op.drop_index("ix_escalations_created_at", table_name="escalations")
    op.create_index(
        "ix_escalations_created_at",
        "escalations",
        ["created_at"],
        postgresql_include=["question_key", "article_id"],
    )
    op.create_index(
        "ix_escalations_question_key_created_at", "escalations", ["question_key", "created_at"]
    )
    # Deferred, a trigger locks the version row during the commit only.
    for table_name in ("articles", "article_phrasings", "glossary_entries"):
        op.execute(f"DROP TRIGGER replace_knowledge_version ON {table_name}")
        op.execute(f"""
            CREATE CONSTRAINT TRIGGER replace_knowledge_version
            AFTER INSERT OR UPDATE OR DELETE ON {table_name} DEFERRABLE INITIALLY DEFERRED
            FOR EACH ROW EXECUTE FUNCTION replace_knowledge_version()
        """)
        op.execute(f"""
            CREATE TRIGGER replace_knowledge_version_on_truncate AFTER TRUNCATE ON {table_name}
            FOR EACH STATEMENT EXECUTE FUNCTION replace_knowledge_version()
        """)

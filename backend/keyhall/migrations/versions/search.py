"""The query parser and the title indexes of the global search."""

from alembic import op

revision = "search"
down_revision = "analytics"


def upgrade() -> None:
    # The parts of a word such as "E&O" must be adjacent, which needs a vector with positions.
    op.execute("""
        CREATE FUNCTION build_search_query(value text) RETURNS tsquery
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN build_prefix_query(value, ' <-> ')
    """)
    for table_name, column_name in (
        ("articles", "title"),
        ("courses", "title"),
        ("profiles", "name"),
        ("resources", "title"),
    ):
        op.execute(
            f"CREATE INDEX ix_{table_name}_title_words ON {table_name}"
            f" USING gin (to_tsvector('simple', split_words({column_name})))"
        )
    for table_name in ("articles", "resources", "courses", "streams"):
        op.execute(
            f"CREATE INDEX ix_{table_name}_title_trigrams ON {table_name}"
            " USING gin (normalize_text(title) gin_trgm_ops)"
        )

"""The query parser and the title indexes of the global search."""

from alembic import op

revision = "search"
down_revision = "analytics"


def upgrade() -> None:
    # Each word is a prefix. Punctuation inside a word joins its parts into a phrase, so that
    # "E&O" is `e <-> o:*`, and punctuation at its end completes it, so that "50%" is not "500".
    op.execute(r"""
        CREATE FUNCTION build_search_query(value text) RETURNS tsquery
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN (
            SELECT to_tsquery('simple', string_agg(
                replace(split_words(word), ' ', ' <-> ')
                    || CASE WHEN word ~ '[[\:punct\:]]$' THEN '' ELSE '\:*' END,
                ' & '
            ))
            FROM string_to_table(value, ' ') AS word
            WHERE split_words(word) <> ''
        )
    """)
    for table_name, column_name in (("articles", "title"), ("profiles", "name")):
        op.execute(
            f"CREATE INDEX ix_{table_name}_title_words ON {table_name}"
            f" USING gin (to_tsvector('simple', split_words({column_name})))"
        )
    for table_name in ("articles", "resources", "courses", "streams"):
        op.execute(
            f"CREATE INDEX ix_{table_name}_title_trigrams ON {table_name}"
            " USING gin (normalize_text(title) gin_trgm_ops)"
        )

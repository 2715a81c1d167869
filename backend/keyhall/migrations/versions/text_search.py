"""Extensions and the text search functions of core/text_search.py."""

from alembic import op

revision = "text_search"
down_revision = None


def upgrade() -> None:
    for extension in ("btree_gist", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # Indexes need immutable functions, and unaccent is only declared stable. The RETURN form
    # resolves names at creation, so the functions also work under pg_restore's empty search_path.
    op.execute(r"""
        CREATE FUNCTION normalize_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN lower(unaccent('unaccent'::regdictionary, value))
    """)
    op.execute(r"""
        CREATE FUNCTION split_words(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN btrim(regexp_replace(normalize_text(value), '[[\:punct\:][\:space\:]]+', ' ', 'g'))
    """)
    op.execute(r"""
        CREATE FUNCTION build_contains_pattern(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN '%' || regexp_replace(normalize_text(value), '([%_\\])', '\\\1', 'g') || '%'
    """)
    # Each word is a prefix, unless punctuation ends it: "50%" does not match "500", and "E&O" is
    # `e & o:*`. `part_operator` joins the parts of such a word.
    op.execute(r"""
        CREATE FUNCTION build_prefix_query(value text, part_operator text DEFAULT ' & ')
        RETURNS tsquery
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN (
            SELECT to_tsquery('simple', string_agg(
                replace(split_words(word), ' ', part_operator)
                    || CASE WHEN word ~ '[[\:punct\:]]$' THEN '' ELSE '\:*' END,
                ' & '
            ))
            FROM string_to_table(value, ' ') AS word
            WHERE split_words(word) <> ''
        )
    """)

"""SQL expressions for matching user text without regard to case or accents."""

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, select, true

MAX_QUERY_WORD_COUNT = 12

# For a generated column: `Computed(SEARCH_VECTOR_SQL.format("title || ' ' || body"))`.
SEARCH_VECTOR_SQL = "to_tsvector('simple', split_words({}))"


def normalize_text(text: SQLColumnExpression[str] | str) -> ColumnElement[str]:
    """Lower-case and unaccent `text`. The SQL function is immutable, so indexes may use it."""
    return func.normalize_text(text, type_=Text)


def contains_words(normalized_text: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match text that holds every word of `query` as a substring. A trigram index serves it."""
    words = query.split()[:MAX_QUERY_WORD_COUNT]
    patterns = [func.build_contains_pattern(word, type_=Text) for word in words]
    return and_(true(), *(normalized_text.like(pattern) for pattern in patterns))


def matches_prefixes(search_vector: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match a `SEARCH_VECTOR_SQL` column that has every word of `query` as a prefix.

    A GIN index serves it. A `query` without a word matches nothing.
    """
    words = query.split()[:MAX_QUERY_WORD_COUNT]
    # As a subquery the tsquery is built once, not for each row that a prepared plan filters.
    text_query = select(func.build_prefix_query(" ".join(words))).scalar_subquery()
    return search_vector.bool_op("@@")(text_query)

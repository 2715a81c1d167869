import pytest
from sqlalchemy import func, select

from keyhall.core.text_search import contains_words, matches_prefixes, normalize_text
from tests.support.database import open_session

pytestmark = pytest.mark.usefixtures("app")


def evaluate_condition(condition):
    with open_session() as session:
        return bool(session.scalar(select(condition)))


@pytest.mark.parametrize(
    ("text", "query", "expected"),
    [
        ("Marián Kováč", "KOVAC marian", True),
        ("Marián Kováč", "marian smith", False),
        ("a 5% fee", "5%", True),
        ("a 50 fee", "5%", False),
        ("a-b", "a_b", False),
        ("a\\b", "\\", True),
    ],
)
def test_contains_words(text, query, expected):
    assert evaluate_condition(contains_words(normalize_text(text), query)) is expected


@pytest.mark.parametrize(
    ("text", "query", "expected"),
    [
        ("Commission splits", "comm SPL", True),
        ("Commission splits", "mission", False),
        ("José's E&O policy", "jose e&o", True),
        ("a 70/30 split", "70/30", True),
        ("anything", "' & | ! :* \\ (", False),
    ],
)
def test_matches_prefixes(text, query, expected):
    search_vector = func.to_tsvector("simple", func.split_words(text))

    assert evaluate_condition(matches_prefixes(search_vector, query)) is expected

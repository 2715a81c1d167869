"""Search has no table. It adds indexes on the titles in other features' tables."""

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, func, text

from keyhall.core.text_search import normalize_text
from keyhall.features.accounts.models import Profile
from keyhall.features.knowledge.models import Article
from keyhall.features.streams.models import Stream
from keyhall.features.toolbox.models import Resource
from keyhall.features.training.models import Course


def build_title_vector(title: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.to_tsvector(text("'simple'"), func.split_words(title))


WORD_INDEXES = [
    Index(f"ix_{table_name}_title_words", build_title_vector(title), postgresql_using="gin")
    for table_name, title in {
        "articles": Article.title,
        "courses": Course.title,
        "profiles": Profile.name,
        "resources": Resource.title,
    }.items()
]
TRIGRAM_INDEXES = [
    Index(
        f"ix_{model.__tablename__}_title_trigrams",
        normalize_text(model.title).label("title"),
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops"},
    )
    for model in (Article, Resource, Course, Stream)
]

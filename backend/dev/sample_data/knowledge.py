from datetime import timedelta
from typing import Any

from dev.sample_data.brokerage import Brokerage, read_seed_data
from keyhall.core.database import get_session
from keyhall.features.knowledge.models import Article, GlossaryEntry, Phrasing
from keyhall.features.knowledge.service.articles import add_revision
from keyhall.features.knowledge.service.excerpts import build_excerpt

UNPUBLISHED_ARTICLES: list[dict[str, Any]] = [
    {
        "title": "Virtual staging",
        "topic": "marketing",
        "body": "## Labelling\nEvery virtually staged photo carries the words **Virtually staged**."
        "\n\n## What may change\n- Furniture and decor may be added.\n"
        "- Walls, floors, views and damage stay as they are.",
        "published": False,
    },
    {
        "title": "Fax line for offers",
        "topic": "office",
        "body": "Offers sent by fax arrive at the front desk, which scans them within the hour.",
        "published": False,
        "archived": True,
    },
]
SPLITS_PHRASINGS = ["What is my cut of a sale?", "How much does the house take?"]
GLOSSARY = [
    ["Larkspur Ridge Realty", "LRR"],
    ["back-office portal", "the Ledger"],
    ["transaction coordinator", "TC", "file manager"],
]


def seed_knowledge(brokerage: Brokerage) -> None:
    session = get_session()
    author = brokerage.people["Dana Whitfield"]
    articles = {}
    for index, values in enumerate([*read_seed_data("articles.json"), *UNPUBLISHED_ARTICLES]):
        saved_at = brokerage.now - timedelta(days=120 - 3 * index)
        articles[values["title"]] = Article(
            title=values["title"],
            body=values["body"],
            excerpt=build_excerpt(values["body"]),
            topic=values["topic"],
            published=values.get("published", True),
            archived=values.get("archived", False),
            author_id=author.id,
            created_at=saved_at,
            updated_at=saved_at,
        )
    splits = articles["Commission splits"]
    current_splits_body = splits.body
    splits.body = current_splits_body.partition("\n\n## Discounting")[0]
    session.add_all(articles.values())
    session.flush()
    for article in articles.values():
        add_revision(article, author)
    splits.body = current_splits_body
    splits.revision += 1
    splits.updated_at += timedelta(days=14)
    add_revision(splits, brokerage.people["Grant Okafor"])
    session.add_all(Phrasing(article_id=splits.id, text=text) for text in SPLITS_PHRASINGS)
    session.add_all(GlossaryEntry(terms=terms, author_id=author.id) for terms in GLOSSARY)

import pytest

from keyhall.core.database import open_transaction
from keyhall.features.knowledge.service import corpus
from tests.features.knowledge.factories import create_article, create_phrasing


@pytest.fixture
def read_corpus(app):
    def call_in_transaction(loader):
        with open_transaction(app):
            return loader()

    return call_in_transaction


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/articles/{article}", {"body": "Changed"}),
        ("PATCH", "/articles/{article}", {"published": False}),
        ("POST", "/articles/{article}/phrasings", {"text": "My cut?"}),
        ("DELETE", "/phrasings/{phrasing}", None),
        ("POST", "/glossary-entries", {"terms": ["TC", "coordinator"]}),
    ],
)
def test_write_changes_version(admin_client, read_corpus, method, path, body):
    article = create_article()
    phrasing = create_phrasing(article, "My share?")
    previous_version = read_corpus(corpus.get_knowledge_version)

    url = path.format(article=article.id, phrasing=phrasing.id)
    admin_client.open(url, method=method, json=body)

    assert read_corpus(corpus.get_knowledge_version) != previous_version


def test_rejected_edit_keeps_version(admin_client, read_corpus):
    article = create_article()
    previous_version = read_corpus(corpus.get_knowledge_version)

    admin_client.patch(f"/articles/{article.id}", json={"body": "Stale", "baseRevision": 7})

    assert read_corpus(corpus.get_knowledge_version) == previous_version


def test_corpus_holds_published_articles_with_phrasings(read_corpus):
    create_phrasing(create_article(title="Live"), "My cut?")
    create_article(title="Draft", published=False)

    articles = read_corpus(corpus.load_published_articles)

    assert [(article.title, article.phrasings) for article in articles] == [("Live", ("My cut?",))]


def test_phrasing_moves_from_its_previous_article(admin_client, read_corpus):
    create_phrasing(create_article(), "My cut?")
    article = create_article()

    admin_client.post(f"/articles/{article.id}/phrasings", json={"text": "my CUT?"})

    articles = read_corpus(corpus.load_published_articles)
    assert [article.phrasings for article in articles] == [(), ("my CUT?",)]


def test_edited_glossary_entry_reaches_corpus(admin_client, read_corpus):
    entry = admin_client.post("/glossary-entries", json={"terms": ["TC", "closer"]}).json

    admin_client.put(f"/glossary-entries/{entry['id']}", json={"terms": ["TC", "coordinator"]})

    assert read_corpus(corpus.load_glossary_groups) == [["TC", "coordinator"]]


def test_deleted_glossary_entry_leaves_list(admin_client):
    entry = admin_client.post("/glossary-entries", json={"terms": ["TC", "closer"]}).json

    admin_client.delete(f"/glossary-entries/{entry['id']}")

    assert admin_client.get("/glossary-entries").json["items"] == []


def test_glossary_entry_needs_two_different_terms(admin_client):
    response = admin_client.post("/glossary-entries", json={"terms": ["TC", "tc"]})

    assert response.json["fields"] == {"terms": "Enter at least two different terms."}

from uuid import uuid4

import pytest

from keyhall.core.audit import AuditEvent
from keyhall.features.knowledge.models import Article
from tests.features.knowledge.factories import create_article
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, list_records, reload
from tests.support.paging import list_all_items

ARTICLE = {"title": "Signs", "body": "Remove signs.", "topic": "marketing", "published": True}


def list_titles(client, **query):
    return [article["title"] for article in list_all_items(client, "/articles", limit=1, **query)]


@pytest.fixture
def article_path(admin_client):
    return f"/articles/{admin_client.post('/articles', json=ARTICLE).json['id']}"


def test_agent_reads_published_article(agent_client, article_path):
    article = agent_client.get(article_path).json

    assert {name: article[name] for name in ARTICLE} == ARTICLE


def test_repeated_create_adds_one_article(admin_client):
    body = ARTICLE | {"id": str(uuid4())}

    admin_client.post("/articles", json=body)
    admin_client.post("/articles", json=body)

    assert len(list_records(Article)) == 1


@pytest.mark.parametrize("change", [{"title": " "}, {"body": "x" * 100_001}, {"topic": "a\0b"}])
def test_create_rejects_invalid_input(admin_client, change):
    assert admin_client.post("/articles", json=ARTICLE | change).status_code == 422


def test_excerpt_is_plain_text_without_headings(admin_client):
    body = "## Rules\nSee **the** [map](https://example.com)\nfirst.\n\n- One"

    response = admin_client.post("/articles", json=ARTICLE | {"body": body})

    assert response.json["excerpt"] == "See the map first. One"


def test_staff_cannot_open_draft(staff_client):
    draft = create_article(published=False)

    assert staff_client.get(f"/articles/{draft.id}").status_code == 404


def test_default_list_omits_drafts(staff_client):
    create_article(published=False)

    assert list_titles(staff_client) == []


def test_staff_cannot_list_drafts(staff_client):
    assert staff_client.get("/articles?status=draft").status_code == 403


def test_admin_lists_by_status(admin_client):
    create_article(title="Live")
    create_article(title="Draft", published=False)
    create_article(title="Old", published=False, archived=True)

    assert list_titles(admin_client, status="draft") == ["Draft"]
    assert list_titles(admin_client, status="archived") == ["Old"]


def test_search_lists_title_matches_first(agent_client):
    create_article(title="Access", body="Lockbox codes change weekly.")
    create_article(title="Lockboxes", body="Return them.")
    create_article(title="Parking", body="Use the garage.")

    assert list_titles(agent_client, query="lockb") == ["Lockboxes", "Access"]


def test_topic_filter_ignores_case(agent_client):
    create_article(title="Signs", topic="Marketing")
    create_article(title="Splits", topic="commissions")

    assert list_titles(agent_client, topic="marketing") == ["Signs"]


def test_topics_count_published_articles(agent_client):
    create_article(topic="office")
    create_article(topic="Office")
    create_article(topic="marketing")
    create_article(topic="secret", published=False)

    topics = list_all_items(agent_client, "/article-topics", limit=1)

    assert [(topic["name"].lower(), topic["articleCount"]) for topic in topics] == [
        ("marketing", 1),
        ("office", 2),
    ]


def test_edit_adds_revision(admin_client, article_path):
    admin_client.patch(article_path, json={"body": "Keep signs."})

    revisions = admin_client.get(f"{article_path}/revisions").json["items"]

    assert [revision["number"] for revision in revisions] == [2, 1]


def test_unpublishing_keeps_revision(admin_client, article_path):
    assert admin_client.patch(article_path, json={"published": False}).json["revision"] == 1


def test_concurrent_edits_of_one_revision_accept_one(create_client, admin, article_path):
    def build_edit(body):
        client = create_client(admin)
        return lambda: client.patch(article_path, json={"body": body, "baseRevision": 1})

    responses = run_concurrently([build_edit("First"), build_edit("Second")])

    assert {response.json.get("code") for response in responses} == {None, "article_changed"}


def test_repeated_edit_is_not_a_conflict(admin_client, article_path):
    edit = {"body": "Keep signs.", "baseRevision": 1}
    admin_client.patch(article_path, json=edit)

    assert admin_client.patch(article_path, json=edit).json["revision"] == 2


def test_restore_saves_old_content_as_new_revision(admin_client, article_path):
    admin_client.patch(article_path, json={"title": "Riders", "body": "Keep signs."})
    first_revision = admin_client.get(f"{article_path}/revisions").json["items"][-1]

    article = admin_client.post(f"/article-revisions/{first_revision['id']}/restore").json

    assert (article["title"], article["body"], article["revision"]) == ("Signs", "Remove signs.", 3)


def test_archiving_unpublishes(admin_client):
    article = create_article()

    admin_client.patch(f"/articles/{article.id}", json={"archived": True})

    assert not reload(article).published


def test_publishing_unarchives(admin_client):
    article = create_article(published=False, archived=True)

    admin_client.patch(f"/articles/{article.id}", json={"published": True})

    assert not reload(article).archived


def test_article_cannot_be_published_and_archived(admin_client, article_path):
    response = admin_client.patch(article_path, json={"published": True, "archived": True})

    assert response.status_code == 422


def test_edit_is_audited_with_revision_numbers(admin_client, article_path):
    admin_client.patch(article_path, json={"title": "Riders", "body": "Keep signs."})

    [event] = list_records(AuditEvent, AuditEvent.action == "updated")
    assert event.changes == {
        "title": {"before": "Signs", "after": "Riders"},
        "revision": {"before": 1, "after": 2},
    }


@pytest.mark.parametrize(
    "path", ["/articles", "/article-topics", "/glossary-entries", "{}/revisions", "{}/phrasings"]
)
def test_list_query_count(admin_client, article_path, path):
    for index in range(3):
        create_article(topic=f"Topic {index}")
        admin_client.patch(article_path, json={"body": f"Body {index}"})

    with assert_max_queries(3):
        assert admin_client.get(path.format(article_path)).status_code == 200

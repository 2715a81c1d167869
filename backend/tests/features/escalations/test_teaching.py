from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from keyhall.core.clock import get_current_time
from keyhall.features.escalations.models import Escalation
from keyhall.features.knowledge.models import Article, Phrasing
from keyhall.features.notifications.models import Notification
from tests.features.assistant.chat import Chat
from tests.features.escalations.factories import create_escalation
from tests.features.knowledge.factories import create_article, create_phrasing
from tests.support.concurrency import run_concurrently
from tests.support.database import list_records
from tests.support.paging import list_all_items

QUESTION = "Can I land a zeppelin on the roof?"
DRAFT = {"title": "Legal requests", "body": "Forward them to counsel.", "topic": "compliance"}


def attach_question(client, escalation, article, **body):
    path = f"/escalations/{escalation.id}/phrasing"
    return client.post(path, json={"articleId": str(article.id), **body})


def create_draft(client, escalation, **body):
    return client.post(f"/escalations/{escalation.id}/draft-article", json=DRAFT | body)


def list_unanswered_questions(admin_client):
    items = list_all_items(admin_client, "/unanswered-questions", limit=1)
    return [(item["question"], item["askCount"]) for item in items]


@pytest.fixture
def answered_escalation(staff_client, escalation):
    staff_client.post(f"/escalations/{escalation.id}/reply", json={"text": "Counsel does."})
    return escalation


@pytest.fixture
def asked_escalation(agent_client, admin):
    """The escalation of QUESTION, which the assistant could not answer."""
    create_article()
    Chat(agent_client).ask(QUESTION)
    [escalation] = list_records(Escalation)
    return escalation


def test_attached_question_is_answered_directly(admin_client, agent_client, asked_escalation):
    article = create_article(title="Building rules", body="Aircraft are not permitted.")

    attach_question(admin_client, asked_escalation, article)

    answer = Chat(agent_client).ask(QUESTION)
    assert (answer["citedArticleIds"], answer["escalation"]) == ([str(article.id)], None)


def test_question_is_answered_directly_once_draft_is_published(
    admin_client, agent_client, asked_escalation
):
    admin_client.post(f"/escalations/{asked_escalation.id}/reply", json={"text": "Ask counsel."})
    article_id = create_draft(admin_client, asked_escalation).json["taughtArticle"]["id"]
    answer_before = Chat(agent_client).ask(QUESTION)

    admin_client.patch(f"/articles/{article_id}", json={"published": True})

    answer = Chat(agent_client).ask(QUESTION)
    assert answer_before["citedArticleIds"] == []
    assert (answer["citedArticleIds"], answer["escalation"]) == ([article_id], None)


def test_attaching_saves_reworded_question(staff_client, escalation):
    article = create_article()

    detail = attach_question(staff_client, escalation, article, question="Who gets it?").json

    assert detail["taughtArticle"]["id"] == str(article.id)
    assert [phrasing.text for phrasing in list_records(Phrasing)] == ["Who gets it?"]


def test_staff_cannot_attach_to_draft(staff_client, escalation):
    draft = create_article(published=False)

    assert attach_question(staff_client, escalation, draft).status_code == 404


def test_draft_is_unpublished(staff_client, answered_escalation):
    create_draft(staff_client, answered_escalation, published=True)

    assert [article.published for article in list_records(Article)] == [False]


def test_repeated_draft_notifies_admins_once(staff_client, answered_escalation, admin):
    draft_id = str(uuid4())

    create_draft(staff_client, answered_escalation, id=draft_id)
    create_draft(staff_client, answered_escalation, id=draft_id)

    [notification] = list_records(Notification, Notification.profile_id == admin.id)
    assert notification.path == f"/articles/{draft_id}"


def test_concurrent_drafts_and_attachments_all_succeed(create_client, agent, staff):
    teach_functions = [create_draft, partial(attach_question, article=create_article())] * 4
    requests = [
        partial(teach, create_client(staff), create_escalation(agent, staff, reply="Yes."))
        for teach in teach_functions
    ]

    assert {response.status_code for response in run_concurrently(requests)} == {200}


def test_draft_needs_reply(staff_client, escalation):
    assert create_draft(staff_client, escalation).json["code"] == "escalation_not_answered"


def test_requester_does_not_see_draft(staff_client, agent_client, answered_escalation):
    create_draft(staff_client, answered_escalation)

    detail = agent_client.get(f"/escalations/{answered_escalation.id}").json

    assert detail["taughtArticle"] is None


def test_unanswered_questions_are_grouped_most_frequent_first(admin_client, agent, staff):
    for question in ["is parking free", "Is parking free?", "Can I bring a dog?"]:
        create_escalation(agent, staff, question=question)

    assert list_unanswered_questions(admin_client) == [
        ("Is parking free?", 2),
        ("Can I bring a dog?", 1),
    ]


def test_question_older_than_90_days_is_not_unanswered(admin_client, agent, staff):
    create_escalation(agent, staff, created_at=get_current_time() - timedelta(days=91))

    assert list_unanswered_questions(admin_client) == []


def test_question_with_published_phrasing_is_answered(admin_client, escalation):
    create_phrasing(create_article(), escalation.question.upper())

    assert list_unanswered_questions(admin_client) == []


def test_question_with_unpublished_draft_stays_unanswered(admin_client, answered_escalation):
    create_draft(admin_client, answered_escalation)

    assert list_unanswered_questions(admin_client) == [(answered_escalation.question, 1)]

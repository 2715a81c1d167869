import pytest

from keyhall.features.assistant.engine import index_cache
from keyhall.features.assistant.engine.unsupported_tasks import DECLINE_TEXT
from tests.features.knowledge.factories import create_article
from tests.support.database import assert_max_queries

SPLITS_BODY = """## Standard split
New agents start on a 70/30 commission split.

## Leases
Residential leases are split 90/10.
"""
SIGNS_BODY = """## Ordering
To order a yard sign:
1. Open the sign portal.
2. Choose a rider.
"""


@pytest.fixture
def article(admin):
    return create_article(body=SPLITS_BODY, author_id=admin.id)


@pytest.mark.parametrize("question", ["how do splits work?", "splits", "tell me about splits"])
def test_answer_cites_the_article_without_escalating(chat, article, question):
    answer = chat.ask(question)

    assert (answer["citedArticleIds"], answer["escalation"]) == ([str(article.id)], None)


def test_citation_locates_the_quoted_passage(chat, article):
    answer = chat.ask("what is the split on a lease?")

    [citation] = answer["citations"]
    assert SPLITS_BODY[citation["start"] : citation["end"]] == answer["text"]


def test_list_item_is_quoted_without_its_bullet(chat):
    create_article(body="## Cases\n- Leases are split 90/10.\n- Company leads are split 50/50.")

    assert chat.ask("what is the split on leases?")["text"] == "Leases are split 90/10."


def test_follow_up_uses_the_previous_question(chat, article):
    chat.ask("what is the commission split for new agents?")
    chat.ask("thanks")

    assert "90/10" in chat.ask("and for leases?")["text"]


def test_edit_takes_effect_at_once(chat, article, admin_client):
    chat.ask("splits")

    admin_client.patch(f"/articles/{article.id}", json={"body": "All splits are 60/40."})

    assert chat.ask("splits")["text"] == "All splits are 60/40."


def test_unpublished_article_is_not_used(chat, article, admin_client):
    chat.ask("splits")

    admin_client.patch(f"/articles/{article.id}", json={"published": False})

    answer = chat.ask("splits")
    assert (answer["citedArticleIds"], answer["relatedArticles"]) == ([], [])
    assert answer["escalation"]["status"] == "open"


def test_attached_question_is_then_answered_directly(chat, article, admin_client):
    question = "Who pockets the dough afterwards?"
    escalation_id = chat.ask(question)["escalation"]["id"]

    admin_client.post(f"/escalations/{escalation_id}/phrasing", json={"articleId": str(article.id)})

    answer = chat.ask(question)
    assert (answer["citedArticleIds"], answer["escalation"]) == ([str(article.id)], None)


def test_index_is_built_without_a_database_connection(app, chat, article, monkeypatch):
    pool = app.extensions["database_engine"].pool
    connection_counts = []

    def run_and_count(_queue, function):
        connection_counts.append(pool.checkedout())
        return function()

    monkeypatch.setattr(index_cache, "run_in_thread", run_and_count)

    chat.ask("splits")
    chat.ask("splits")

    assert connection_counts == [0]


def test_answer_query_count(chat, article):
    chat.ask("splits")

    with assert_max_queries(6):
        chat.ask("how do splits work?")


def test_how_to_question_gets_the_numbered_steps(chat, admin):
    create_article(title="Yard signs", body=SIGNS_BODY, author_id=admin.id)

    answer = chat.ask("How do I order a yard sign?")

    assert answer["intent"] == "guide"
    assert answer["guide"] == {
        "title": "Ordering",
        "introduction": "To order a yard sign:",
        "steps": ["Open the sign portal.", "Choose a rider."],
    }


@pytest.mark.parametrize(
    ("question", "expected_path"),
    [
        ("How do I book a room?", "/bookings"),
        ("cancel my booking", "/bookings/mine"),
        ("cancel my 2pm tomorrow", "/bookings/mine"),
        ("what's my next booking", "/bookings/mine"),
        ("what courses do I have due", "/training"),
        ("where are my drafts?", "/drafts"),
        ("how do I change my profile photo in Keyhall", "/settings"),
        ("how can I message a colleague", "/conversations/new"),
    ],
)
def test_question_about_keyhall_links_to_the_screen(chat, question, expected_path):
    answer = chat.ask(question)

    assert (answer["link"]["path"], answer["escalation"]) == (expected_path, None)


@pytest.mark.parametrize(
    "text",
    [
        "hi",
        "Good morning!",
        "thanks so much",
        "ok great, thank you!",
        "👍",
        "Policy question",
        "what can you do?",
    ],
)
def test_small_talk_is_not_escalated(chat, text):
    answer = chat.ask(text)

    assert (answer["intent"], answer["escalation"]) == ("other", None)


@pytest.mark.parametrize(
    "text",
    [
        "schedule a showing tomorrow",
        "can you book a photographer for Thursday?",
        "remind me to call the Hendersons at 4",
        "text my client that I'm running late",
    ],
)
def test_unsupported_task_is_declined_without_escalating(chat, text):
    answer = chat.ask(text)

    assert (answer["text"], answer["escalation"]) == (DECLINE_TEXT, None)


@pytest.mark.parametrize("text", ["schedule an open house", "text my leads on Sunday?"])
def test_question_that_starts_with_a_verb_is_a_policy_question(chat, text):
    assert chat.ask(text)["intent"] == "policy"


def test_greeting_does_not_hide_a_question(chat, article):
    assert chat.ask("hi, how do splits work?")["citedArticleIds"] == [str(article.id)]


@pytest.mark.parametrize(
    "text", ["lol", "you're the best", "that didn't help", "tell me more", "are you a bot?", "next"]
)
def test_remark_about_the_conversation_is_not_escalated(chat, text):
    answer = chat.ask(text)

    assert (answer["intent"], answer["escalation"]) == ("other", None)

from keyhall.features.escalations.models import EscalationStatus
from tests.features.analytics.factories import (
    create_chat,
    get_january_instant,
    get_report,
    get_trend,
)
from tests.features.escalations.factories import create_escalation
from tests.features.knowledge.factories import create_article
from tests.support.paging import list_all_items


def test_question_count_starts_at_local_midnight(admin_client, agent):
    create_chat(agent, get_january_instant(5, "23:59"), get_january_instant(6, "00:00"))
    create_chat(agent, get_january_instant(11, "23:30"))

    report = get_report(admin_client)

    assert (report["questionCount"], report["previousQuestionCount"]) == (2, 1)
    assert [day["questionCount"] for day in report["trend"]] == [1, 0, 0, 0, 0, 1, 0]


def test_resolved_percent_counts_only_chats_with_question(admin_client, agent):
    create_chat(agent, get_january_instant(7), get_january_instant(8))
    create_chat(agent, get_january_instant(9))
    create_chat(agent, get_january_instant(10), is_escalated=True)
    create_chat(agent)
    create_chat(agent, get_january_instant(5), is_escalated=True)

    # 2 of the period's 3 chats with a question have no escalation: 66.7%.
    assert get_report(admin_client)["resolvedPercent"] == 67


def test_resolved_trend_covers_week_before_each_day(admin_client, agent):
    create_chat(agent, get_january_instant(2), is_escalated=True)
    create_chat(agent, get_january_instant(8))

    assert get_trend(admin_client, "weeklyResolvedPercent") == [0, 0, 50, 100, 100, 100, 100]


def test_open_escalations_include_those_older_than_period(admin_client, agent, staff):
    create_escalation(agent, staff, created_at=get_january_instant(1))
    create_escalation(
        agent,
        staff,
        status=EscalationStatus.RESOLVED,
        created_at=get_january_instant(7),
        answered_at=get_january_instant(9),
        resolved_at=get_january_instant(11),
    )

    report = get_report(admin_client)

    assert (report["openEscalationCount"], report["newEscalationCount"]) == (1, 1)
    assert [day["openEscalationCount"] for day in report["trend"]] == [1, 2, 2, 1, 1, 1, 1]


def test_question_list_marks_only_escalated_question(admin_client, agent, staff):
    article = create_article()
    chat, answers = create_chat(
        agent, get_january_instant(7), get_january_instant(8), cited_article_ids=[article.id]
    )
    create_escalation(agent, staff, session_id=chat.id, turn_id=answers[1].id, question="Why?")

    questions = list_all_items(admin_client, "/analytics/questions", limit=1)

    assert [(item["articleTitle"], item["escalatedQuestion"]) for item in questions] == [
        ("Commission splits", "Why?"),
        ("Commission splits", None),
    ]


def test_chat_list_filters_by_escalation(admin_client, agent, staff):
    create_chat(agent, get_january_instant(7))
    chat, _ = create_chat(agent, get_january_instant(8), is_escalated=True)
    escalation = create_escalation(agent, staff, session_id=chat.id)

    chats = list_all_items(admin_client, "/analytics/chats", isEscalated="true")

    assert [item["escalationId"] for item in chats] == [str(escalation.id)]


def test_lists_reveal_neither_asker_nor_text(admin_client, agent):
    create_chat(agent, get_january_instant(7), title="Private title")

    responses = [admin_client.get(f"/analytics/{name}") for name in ("questions", "chats")]

    assert [len(response.json["items"]) for response in responses] == [1, 1]
    for private_value in ("Private", agent.name, str(agent.id)):
        assert not any(private_value in response.text for response in responses)

from datetime import date, timedelta

from keyhall.features.analytics.models import ActiveDay
from keyhall.features.assistant.models import AssistantSession, AssistantTurn, TurnRole
from tests.features.bookings.factories import get_instant
from tests.support.database import save, save_all


def get_january_instant(day_of_month, clock_time="10:00"):
    return get_instant(clock_time, date(2027, 1, day_of_month))


def create_active_days(profile, *days_of_january):
    save_all([ActiveDay(profile_id=profile.id, day=date(2027, 1, day)) for day in days_of_january])


def create_chat(user, *question_times, cited_article_ids=(), **values):
    """Return the session and its answers, one for each of `question_times`."""
    first_question_at = min(question_times, default=None)
    chat = save(AssistantSession(user_id=user.id, first_question_at=first_question_at, **values))
    answers = []
    for asked_at in question_times:
        question = AssistantTurn(
            session_id=chat.id, role=TurnRole.USER, text="Private question", created_at=asked_at
        )
        answer = AssistantTurn(
            session_id=chat.id,
            role=TurnRole.ASSISTANT,
            text="Private answer",
            intent="policy",
            cited_article_ids=list(cited_article_ids),
            created_at=asked_at + timedelta(microseconds=1),
        )
        save_all([question, answer])
        answers.append(answer)
    return chat, answers


def get_report(client, days=7):
    response = client.get("/analytics", query_string={"days": days})
    assert response.status_code == 200, response.json
    return response.json


def get_trend(client, field_name, days=7):
    return [day[field_name] for day in get_report(client, days)["trend"]]

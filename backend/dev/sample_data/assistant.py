from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.orm import undefer

from dev.sample_data.brokerage import Brokerage
from keyhall.core.access import Role
from keyhall.core.database import get_session
from keyhall.core.interfaces.assistant import AssistantAnswer, Intent
from keyhall.features.accounts.models import Profile
from keyhall.features.assistant.engine.copy_dialogue import answer_copy_request
from keyhall.features.assistant.engine.index_cache import load_documents
from keyhall.features.assistant.engine.policy import NO_ANSWER_TEXT, answer_policy_question
from keyhall.features.assistant.engine.state import DialogueState
from keyhall.features.assistant.models import AssistantSession, AssistantTurn, TurnRating
from keyhall.features.assistant.retrieval.index import PolicyIndex
from keyhall.features.assistant.service.answers import (
    build_answer_values,
    build_question_values,
)
from keyhall.features.assistant.service.escalation import describe_escalation
from keyhall.features.drafts.service import create_draft
from keyhall.features.escalations.models import Escalation

HISTORY_DAYS = 90
RATINGS = [TurnRating.HELPFUL] * 6 + [TurnRating.UNHELPFUL] + [None] * 13
CONVERSATIONS = [
    ["What’s my split on a company lead?", "And for leases?"],
    ["When does my cap reset?"],
    ["How do I request a CDA?"],
    ["What’s the standard referral fee?"],
    ["When is earnest money due?", "How do I handle an earnest money check?"],
    ["Is dual agency allowed?"],
    ["How long can a listing stay in Coming Soon?"],
    ["How do I order a yard sign?"],
    ["Do paid ads need approval?"],
    ["How much does a transaction coordinator cost?"],
    ["What’s the E&O deductible?"],
    ["How much is the license renewal fee?"],
    ["Can I email wiring instructions to my buyer?"],
    ["How long do we keep closed transaction files?"],
    ["What does color printing cost?"],
]
COPY_REQUESTS = [
    "Write listing copy for 412 Maple St, a 3 bed 2 bath bungalow in Oak Park with a renovated "
    "kitchen, hardwood floors, a fenced yard and a 2 car garage",
    "Write an upbeat Instagram post for my open house Sat 1-3pm at 88 Lakeview Drive, 4 bed "
    "2.5 bath, pool, lake views, $685k",
    "Draft an email announcing I just sold 17 Birch Lane, a 5 bedroom colonial",
]
LOGIN_NAMES = ["Jordan Ellis", "Sofia Navarro", "Priya Raman", "Marcus Bell", "Dana Whitfield"]

Exchange = tuple[str, AssistantAnswer]


@dataclass
class History:
    """Rows for two bulk inserts."""

    random: Random
    sessions: list[dict[str, object]] = field(default_factory=list)
    questions: list[dict[str, object]] = field(default_factory=list)
    answers: list[dict[str, object]] = field(default_factory=list)

    def add_session(
        self,
        user_id: UUID,
        exchanges: list[Exchange],
        start: datetime,
        escalation: Escalation | None = None,
    ) -> None:
        session_id = escalation.session_id if escalation else uuid4()
        for index, (question, answer) in enumerate(exchanges):
            answer_id = escalation.turn_id if escalation else uuid4()
            asked_at = start + timedelta(minutes=index)
            rating = None if escalation else self.random.choice(RATINGS)
            self.questions.append(build_question_values(answer_id, session_id, question, asked_at))
            self.answers.append(
                build_answer_values(answer_id, session_id, answer, asked_at) | {"rating": rating}
            )
        self.sessions.append(
            {
                "id": session_id,
                "user_id": user_id,
                "title": exchanges[0][0],
                "is_escalated": escalation is not None,
                "created_at": start,
                "first_question_at": start,
                "last_question_at": asked_at,
            }
        )


def answer_conversations() -> list[list[Exchange]]:
    """Return the conversations in which the engine answers every question."""
    index = PolicyIndex(load_documents())
    conversations = [
        [
            (question, answer_policy_question(index, question, previous, None))
            for previous, question in zip([None, *questions], questions, strict=False)
        ]
        for questions in CONVERSATIONS
    ]
    return [items for items in conversations if all(answer.citations for _, answer in items)]


def add_escalated_sessions(history: History) -> None:
    for escalation in get_session().scalars(
        select(Escalation).options(undefer(Escalation.transcript))
    ):
        answer = AssistantAnswer(
            text=escalation.transcript[-1]["text"], intent=Intent.POLICY, confidence=0.7
        )
        if escalation.is_automatic:
            answer.text = f"{NO_ANSWER_TEXT}\n\n{describe_escalation(escalation)}"
            answer.confidence = 0.2
        history.add_session(
            escalation.requester_id,
            [(escalation.question, answer)],
            escalation.created_at,
            escalation,
        )


def add_copy_sessions(history: History, user: Profile, now: datetime) -> None:
    for index, request in enumerate(COPY_REQUESTS):
        answer = answer_copy_request(request, user, DialogueState(), None)
        if answer and answer.marketing_copy:
            written_at = now - timedelta(days=1 + 4 * index, hours=3)
            history.add_session(user.id, [(request, answer)], written_at)
            draft = create_draft(
                uuid4(), user, answer.marketing_copy.kind, answer.marketing_copy.text
            )
            draft.created_at = draft.updated_at = written_at


def seed_assistant(brokerage: Brokerage) -> None:
    random = Random(6)
    history = History(random)
    conversations = answer_conversations()
    agents = [person for person in brokerage.people.values() if person.role == Role.AGENT]
    for day_count in range(1, HISTORY_DAYS):
        day_start = (brokerage.now - timedelta(days=day_count)).replace(hour=14)
        # Weekends are quiet, and use has grown over the period.
        max_session_count = 1 if day_start.weekday() >= 5 else 5 - day_count // 30
        for _ in range(random.randint(max_session_count // 2, max_session_count)):
            start = day_start + timedelta(minutes=random.randrange(8 * 60))
            history.add_session(random.choice(agents).id, random.choice(conversations), start)
    for index, name in enumerate(LOGIN_NAMES):
        user = brokerage.people[name]
        start = brokerage.now - timedelta(minutes=300 - 37 * index)
        history.add_session(user.id, conversations[index], start)
        add_copy_sessions(history, user, brokerage.now)
    add_escalated_sessions(history)

    session = get_session()
    session.execute(insert(AssistantSession), history.sessions)
    for turns in (history.questions, history.answers):
        session.execute(insert(AssistantTurn).execution_options(render_nulls=True), turns)

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid5

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, foreign, mapped_column, relationship

from keyhall.core.interfaces.assistant import Intent
from keyhall.core.models import CreationTime, Entity
from keyhall.features.bookings.models import Booking
from keyhall.features.escalations.models import Escalation

HAS_QUESTION = text("first_question_at IS NOT NULL")
IS_USER_TURN = text("assistant_turns.role = 'user'")


def derive_question_id(answer_id: UUID) -> UUID:
    return uuid5(answer_id, "question")


class TurnRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class TurnRating(StrEnum):
    HELPFUL = "helpful"
    UNHELPFUL = "unhelpful"


class AssistantSession(Entity):
    __tablename__ = "assistant_sessions"
    __table_args__ = (
        Index(None, "user_id", "last_question_at", "id", postgresql_where=HAS_QUESTION),
        Index(None, "first_question_at", "is_escalated", postgresql_where=HAS_QUESTION),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"))
    title: Mapped[str] = mapped_column(default="")
    # What the engine remembers between turns.
    dialogue_state: Mapped[dict[str, object]] = mapped_column(JSONB, default=dict)
    is_escalated: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    first_question_at: Mapped[datetime | None]
    last_question_at: Mapped[datetime | None]


class AssistantTurn(Entity):
    """A question, or the answer to one."""

    __tablename__ = "assistant_turns"
    __table_args__ = (
        CheckConstraint("confidence BETWEEN 0 AND 1", name="confidence_range"),
        CheckConstraint("(role = 'assistant') = (intent IS NOT NULL)", name="answer_has_intent"),
        Index(None, "session_id", "created_at", "id"),
        Index(None, "created_at", postgresql_where=IS_USER_TURN),
    )

    session_id: Mapped[UUID] = mapped_column(ForeignKey("assistant_sessions.id"))
    role: Mapped[TurnRole]
    text: Mapped[str]
    intent: Mapped[Intent | None]
    cited_article_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    confidence: Mapped[float | None]
    # The fields of AnswerDetails that differ from their defaults.
    details: Mapped[dict[str, object]] = mapped_column(JSONB, default=dict)
    # The engine timed out or refused.
    is_failed: Mapped[bool] = mapped_column(default=False)
    rating: Mapped[TurnRating | None]
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"))
    created_at: Mapped[CreationTime]

    booking: Mapped[Booking | None] = relationship()
    escalation: Mapped[Escalation | None] = relationship(
        primaryjoin=lambda: foreign(Escalation.turn_id) == AssistantTurn.id, viewonly=True
    )

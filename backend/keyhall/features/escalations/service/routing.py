"""Maps a question to the route of the team that should answer it."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, Text, bindparam, func, literal_column, select

from keyhall.core.database import get_session
from keyhall.features.escalations.models import EscalationRoute
from keyhall.features.escalations.schemas import EscalationRouteSummary

# Reads as "Sent to the Admin team".
ADMIN_TEAM_NAME = "Admin"
DEFAULT_TOPIC = "general"


@cache
def select_best_route(*, is_topic_certain: bool) -> Select[UUID, str, str]:
    language = literal_column("'english'::regconfig", EscalationRoute.topic.type)
    keyword = func.unnest(
        func.array_append(EscalationRoute.keywords, EscalationRoute.topic)
    ).column_valued()
    keyword_query = func.phraseto_tsquery(language, func.split_words(keyword))
    question_vector = select(
        func.to_tsvector(language, func.split_words(bindparam("question", type_=Text)))
    )
    keyword_score = (
        select(func.coalesce(func.sum(func.numnode(keyword_query)), 0))
        .where(question_vector.scalar_subquery().bool_op("@@")(keyword_query))
        .correlate(EscalationRoute)
        .scalar_subquery()
    )
    is_hinted = func.lower(EscalationRoute.topic) == func.lower(bindparam("topic_hint", type_=Text))
    criteria = (is_hinted, keyword_score) if is_topic_certain else (keyword_score, is_hinted)
    return (
        select(EscalationRoute.id, EscalationRoute.topic, EscalationRoute.team_name)
        .where(is_hinted | (keyword_score > 0))
        .order_by(*(criterion.desc() for criterion in criteria), EscalationRoute.topic)
        .limit(1)
    )


def find_route(
    question: str, topic_hint: str | None, *, is_topic_certain: bool
) -> EscalationRouteSummary | None:
    """Return the best route, or None for the admins.

    `topic_hint` is the topic of the closest article. It outranks keywords if `is_topic_certain`,
    as for a cited article; otherwise it decides only between routes with equal keyword scores.
    A route's topic counts as a keyword, words match by stem, and a phrase outweighs a word.
    """
    statement = select_best_route(is_topic_certain=is_topic_certain)
    parameters = {"question": question, "topic_hint": topic_hint or ""}
    row = get_session().connection().execute(statement, parameters).first()
    return EscalationRouteSummary.model_validate(row) if row else None

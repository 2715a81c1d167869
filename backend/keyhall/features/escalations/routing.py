"""Maps a question to the route of the team that should answer it."""

from sqlalchemy import func, literal_column, select

from keyhall.core.database import get_session
from keyhall.features.escalations.models import EscalationRoute

# Reads as "Sent to the Admin team".
ADMIN_TEAM_NAME = "Admin"
DEFAULT_TOPIC = "general"


def find_route(
    question: str, topic_hint: str | None, *, is_topic_certain: bool = False
) -> EscalationRoute | None:
    """Return the best route, or None for the admins.

    `topic_hint` is the topic of the closest article. It outranks keywords if `is_topic_certain`,
    as for a cited article; otherwise it decides only between routes with equal keyword scores.
    A route's topic counts as a keyword, words match by stem, and a phrase outweighs a word.
    """
    language = literal_column("'english'::regconfig", EscalationRoute.topic.type)
    keyword = func.unnest(
        func.array_append(EscalationRoute.keywords, EscalationRoute.topic)
    ).column_valued()
    keyword_query = func.phraseto_tsquery(language, func.split_words(keyword))
    question_vector = select(func.to_tsvector(language, func.split_words(question)))
    keyword_score = (
        select(func.coalesce(func.sum(func.numnode(keyword_query)), 0))
        .where(question_vector.scalar_subquery().bool_op("@@")(keyword_query))
        .correlate(EscalationRoute)
        .scalar_subquery()
    )
    is_hinted = func.lower(EscalationRoute.topic) == func.lower(topic_hint or "")
    criteria = (is_hinted, keyword_score) if is_topic_certain else (keyword_score, is_hinted)
    return get_session().scalar(
        select(EscalationRoute)
        .where(is_hinted | (keyword_score > 0))
        .order_by(*(criterion.desc() for criterion in criteria), EscalationRoute.topic)
        .limit(1)
    )

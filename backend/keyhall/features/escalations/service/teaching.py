"""Turns escalations into knowledge, so that the assistant answers the next asker itself."""

from keyhall.core.access import Role
from keyhall.core.errors import ConflictError
from keyhall.core.records import find_repeated_create
from keyhall.features.accounts.models import Profile
from keyhall.features.escalations.models import Escalation
from keyhall.features.escalations.schemas import DraftArticleRequest
from keyhall.features.knowledge.models import Article
from keyhall.features.knowledge.service.articles import create_article
from keyhall.features.knowledge.service.phrasings import add_phrasing
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.sending import (
    NotificationContent,
    notify_matching_profiles,
)


class NotAnsweredError(ConflictError):
    code = "escalation_not_answered"


def attach_question(
    escalation: Escalation, article: Article, actor: Profile, question: str | None
) -> None:
    add_phrasing(article, question or escalation.question, actor)
    escalation.article = article


def create_draft_article(
    escalation: Escalation, author: Profile, draft: DraftArticleRequest
) -> None:
    if find_repeated_create(Article, draft.id, Article.author_id, author.id):
        return
    if escalation.reply is None:
        raise NotAnsweredError(f"Escalation id={escalation.id} has no reply")
    article = create_article(
        draft.id, author, title=draft.title, body=draft.body, topic=draft.topic, published=False
    )
    attach_question(escalation, article, author, draft.question)
    notify_matching_profiles(
        (Profile.role == Role.ADMIN) & (Profile.id != author.id),
        NotificationContent(
            NotificationKind.ESCALATION,
            f"{author.name} drafted an article for you to review",
            article.title,
            article.path,
        ),
    )

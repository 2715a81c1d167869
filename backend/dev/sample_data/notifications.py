"""The notifications that the seeded announcements, comments and escalations would have caused."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import insert, select

from dev.sample_data.brokerage import Brokerage
from keyhall.core.database import get_session
from keyhall.features.escalations.models import Escalation
from keyhall.features.feed.models import Comment, Post, PostType
from keyhall.features.feed.service.comments import build_notification
from keyhall.features.feed.service.posts import build_announcement
from keyhall.features.notifications.models import Notification, NotificationKind
from keyhall.features.notifications.service.sending import NotificationContent, shorten_text

UNREAD_AGE = timedelta(hours=30)

Delivery = tuple[UUID, NotificationContent, datetime]


def list_announcement_deliveries(brokerage: Brokerage) -> list[Delivery]:
    deliveries: list[Delivery] = []
    for post in get_session().scalars(select(Post).where(Post.type == PostType.ANNOUNCEMENT)):
        content = build_announcement(post)
        deliveries.extend(
            (profile.id, content, post.created_at)
            for profile in brokerage.people.values()
            if profile.id != post.author_id
        )
    return deliveries


def list_comment_deliveries() -> list[Delivery]:
    rows = get_session().execute(
        select(Comment, Post.author_id).join(Post).where(Comment.author_id != Post.author_id)
    )
    return [
        (post_author_id, build_notification(comment), comment.created_at)
        for comment, post_author_id in rows
    ]


def list_escalation_deliveries() -> list[Delivery]:
    deliveries: list[Delivery] = []
    for escalation in get_session().scalars(select(Escalation)):
        if escalation.assignee_id:
            content = NotificationContent(
                NotificationKind.ESCALATION,
                f"Question from {escalation.requester.name}",
                escalation.question,
                f"/escalations/{escalation.id}",
            )
            deliveries.append((escalation.assignee_id, content, escalation.created_at))
    return deliveries


def seed_notifications(brokerage: Brokerage) -> None:
    deliveries = [
        *list_announcement_deliveries(brokerage),
        *list_comment_deliveries(),
        *list_escalation_deliveries(),
    ]
    rows = [
        {
            **vars(content),
            "body": shorten_text(content.body),
            "profile_id": profile_id,
            "created_at": created_at,
            "read_at": created_at if brokerage.now - created_at > UNREAD_AGE else None,
        }
        for profile_id, content, created_at in deliveries
    ]
    get_session().execute(insert(Notification), rows)

"""RSVPs, and the notifications to an event's attendees."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from keyhall.core.clock import format_time_range, get_current_time
from keyhall.core.database import get_session
from keyhall.core.json_rows import JsonPager
from keyhall.core.pagination import Page, PageQuery
from keyhall.features.accounts.models import PERSON_SUMMARY_COLUMNS, Profile
from keyhall.features.accounts.schemas import PersonSummary
from keyhall.features.feed import schemas
from keyhall.features.feed.errors import EventEndedError
from keyhall.features.feed.models import Post, PostType, Rsvp, RsvpStatus
from keyhall.features.feed.service.lookup import get_headline, get_post
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.sending import (
    NotificationContent,
    notify_matching_profiles,
)

REMINDER_LEAD_TIME = timedelta(hours=1)
SCHEDULE_FIELD_NAMES = frozenset({"event_start", "event_end", "location"})
FEED_PATH = "/"

ATTENDEE_PAGER = JsonPager(
    PersonSummary,
    select(*PERSON_SUMMARY_COLUMNS, Rsvp.created_at, Rsvp.user_id)
    .join(Rsvp, Rsvp.user_id == Profile.id)
    .where(Rsvp.post_id == bindparam("post_id"), Rsvp.status == bindparam("status")),
    ["created_at", "user_id"],
)


def get_event_times(post: Post) -> tuple[datetime, datetime]:
    if post.event_start is None or post.event_end is None:
        raise ValueError(f"post_id={post.id} has type={post.type}, expected event")
    return post.event_start, post.event_end


def has_ended(post: Post) -> bool:
    _, end = get_event_times(post)
    return end <= get_current_time()


def adjust_rsvp_count(post: Post, status: RsvpStatus, difference: int) -> None:
    if status == RsvpStatus.GOING:
        post.going_count += difference
    elif status == RsvpStatus.MAYBE:
        post.maybe_count += difference


def set_rsvp(post_id: UUID, user: Profile, status: RsvpStatus) -> schemas.RsvpState:
    post = get_post(post_id, PostType.EVENT, lock=True)
    if has_ended(post):
        raise EventEndedError(f"The event of post_id={post_id} has ended")
    session = get_session()
    if rsvp := session.get(Rsvp, (post_id, user.id)):
        adjust_rsvp_count(post, rsvp.status, -1)
        rsvp.status = status
    else:
        session.add(Rsvp(post_id=post_id, user_id=user.id, status=status))
    adjust_rsvp_count(post, status, 1)
    return schemas.RsvpState(
        my_rsvp=status, going_count=post.going_count, maybe_count=post.maybe_count
    )


def withdraw_rsvps(profile: Profile) -> None:
    """Remove the RSVPs of `profile` for events that have not started."""
    session = get_session()
    posts = session.scalars(
        select(Post)
        .join(Rsvp)
        .where(Rsvp.user_id == profile.id, Post.event_start > get_current_time())
        .order_by(Post.id)
        .with_for_update(key_share=True, of=Post)
    )
    for post in posts.all():
        rsvp = session.get_one(Rsvp, (post.id, profile.id))
        adjust_rsvp_count(post, rsvp.status, -1)
        session.delete(rsvp)


def list_attendees(post_id: UUID, status: RsvpStatus, query: PageQuery) -> Page[PersonSummary]:
    get_post(post_id, PostType.EVENT)
    return ATTENDEE_PAGER.fetch_page(query, post_id=post_id, status=status)


def notify_attendees(
    post: Post,
    title_prefix: str,
    *,
    path: str,
    deduplication_key: str,
    excluded_profile_id: UUID | None = None,
) -> None:
    """Notify those who answered going or maybe."""
    attendee_ids = select(Rsvp.user_id).where(Rsvp.post_id == post.id, Rsvp.status != RsvpStatus.NO)
    times = format_time_range(*get_event_times(post), post.author.time_zone)
    content = NotificationContent(
        kind=NotificationKind.EVENT,
        title=f"{title_prefix}: {get_headline(post)}",
        body=f"{times} · {post.location}",
        path=path,
        deduplication_key=deduplication_key,
    )
    notify_matching_profiles(
        Profile.id.in_(attendee_ids) & Profile.id.is_distinct_from(excluded_profile_id), content
    )


def notify_event_moved(post: Post, editor: Profile) -> None:
    if not has_ended(post):
        notify_attendees(
            post,
            "Event moved",
            path=post.path,
            deduplication_key=f"event-moved:{post.id}:{post.revision}",
            excluded_profile_id=editor.id,
        )


def notify_event_cancelled(post: Post, actor: Profile) -> None:
    if not has_ended(post):
        notify_attendees(
            post,
            "Event cancelled",
            path=FEED_PATH,
            deduplication_key=f"event-cancelled:{post.id}",
            excluded_profile_id=actor.id,
        )


def send_reminders() -> None:
    """The row lock keeps a reminder from following a concurrent deletion or move."""
    now = get_current_time()
    posts = get_session().scalars(
        select(Post)
        .where(Post.deleted_at.is_(None), Post.event_start.between(now, now + REMINDER_LEAD_TIME))
        .with_for_update(key_share=True, skip_locked=True)
    )
    for post in posts.all():
        start, _ = get_event_times(post)
        notify_attendees(
            post,
            "Starting soon",
            path=post.path,
            deduplication_key=f"event-reminder:{post.id}:{start.isoformat()}",
        )

"""The editable content of a post: its rules and its revisions."""

from collections.abc import Collection
from dataclasses import asdict, dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from keyhall.core.clock import get_current_time
from keyhall.core.errors import InvalidInputError
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.core.records import get_record
from keyhall.features.feed.models import PollOption, Post, PostRevision, PostType


@dataclass(frozen=True)
class PostContent:
    body: str
    image_url: str | None = None
    event_start: datetime | None = None
    event_end: datetime | None = None
    location: str | None = None
    poll_closes_at: datetime | None = None
    poll_options: list[str] = field(default_factory=list)


def get_content(post: Post) -> PostContent:
    return PostContent(
        body=post.body,
        image_url=post.image_url,
        event_start=post.event_start,
        event_end=post.event_end,
        location=post.location,
        poll_closes_at=post.poll_closes_at,
        poll_options=[option.label for option in post.poll_options],
    )


def set_content(post: Post, content: PostContent) -> None:
    # New option IDs make a vote on the previous question or options fail instead of counting.
    if (post.body, get_content(post).poll_options) != (content.body, content.poll_options):
        post.poll_options = [
            PollOption(label=label, position=position)
            for position, label in enumerate(content.poll_options)
        ]
    post.body = content.body
    post.image_url = content.image_url
    post.event_start = content.event_start
    post.event_end = content.event_end
    post.location = content.location
    post.poll_closes_at = content.poll_closes_at


def find_type_errors(post_type: PostType, content: PostContent) -> dict[str, str]:
    """Return a message for each field that `post_type` needs and lacks, or must not have."""
    typed_fields = [
        ("eventStart", content.event_start, PostType.EVENT, "Choose when the event starts."),
        ("eventEnd", content.event_end, PostType.EVENT, "Choose when the event ends."),
        ("location", content.location, PostType.EVENT, "Say where the event is."),
        ("pollClosesAt", content.poll_closes_at, PostType.POLL, "Choose when voting closes."),
        ("pollOptions", content.poll_options, PostType.POLL, "Add at least two options."),
    ]
    errors = {}
    for name, value, owner_type, missing_message in typed_fields:
        if post_type == owner_type and not value:
            errors[name] = missing_message
        elif post_type != owner_type and value:
            errors[name] = f"This is for {owner_type}s only."
    return errors


def find_value_errors(content: PostContent, changed_names: Collection[str]) -> dict[str, str]:
    """Only a changed time must be in the future, so that a past event's text stays editable."""
    now = get_current_time()
    errors = {}
    if content.event_start and content.event_end:
        if content.event_end <= content.event_start:
            errors["eventEnd"] = "The event must end after it starts."
        elif "event_end" in changed_names and content.event_end <= now:
            errors["eventEnd"] = "Choose a time in the future."
    closes_at = content.poll_closes_at
    if closes_at and "poll_closes_at" in changed_names and closes_at <= now:
        errors["pollClosesAt"] = "Choose a time in the future."
    if len({label.casefold() for label in content.poll_options}) < len(content.poll_options):
        errors["pollOptions"] = "Each option must be different."
    return errors


def validate_content(
    post_type: PostType, content: PostContent, changed_names: Collection[str]
) -> None:
    errors = find_type_errors(post_type, content) or find_value_errors(content, changed_names)
    if errors:
        raise InvalidInputError(
            f"Invalid fields for type={post_type}: {', '.join(errors)}", fields=errors
        )


def build_revision(post: Post, editor_id: UUID) -> PostRevision:
    return PostRevision(
        post_id=post.id,
        number=post.revision,
        editor_id=editor_id,
        created_at=post.edited_at or post.created_at,
        **asdict(get_content(post)),
    )


def list_revisions(post_id: UUID, query: PageQuery) -> Page[PostRevision]:
    """A deleted post's revisions stay readable, because people may have confirmed them."""
    get_record(Post, post_id)
    statement = (
        select(PostRevision)
        .where(PostRevision.post_id == post_id)
        .options(joinedload(PostRevision.editor))
    )
    return fetch_page(statement, [PostRevision.number], query, descending=True)

"""Reads posts as one reader sees them, in one statement."""

from uuid import UUID

from sqlalchemy import bindparam, case, func, select

from keyhall.core.clock import get_current_time
from keyhall.core.json_rows import JsonLoader, JsonPager, nest_row
from keyhall.core.pagination import Page, PageQuery
from keyhall.features.accounts.models import PERSON_SUMMARY_COLUMNS, Profile
from keyhall.features.confirmations.service import select_state
from keyhall.features.feed import schemas
from keyhall.features.feed.errors import PostNotFoundError
from keyhall.features.feed.models import PollOption, PollVote, Post, PostType, Reaction, Rsvp

READER_ID = bindparam("reader_id", type_=Profile.id.type)
IS_POLL = Post.poll_closes_at.is_not(None)
IS_EVENT = Post.event_start.is_not(None)
IS_ANNOUNCEMENT = Post.type == PostType.ANNOUNCEMENT

SELECT_AUTHOR = select(*PERSON_SUMMARY_COLUMNS).where(Profile.id == Post.author_id).correlate(Post)
OPTIONS = (
    select(PollOption.id, PollOption.label, PollOption.vote_count, PollOption.position)
    .where(IS_POLL, PollOption.post_id == Post.id)
    .correlate(Post)
    .subquery("option")
)
SELECT_MUST_READ = select_state(Post.id, READER_ID).correlate(Post)
SELECT_OPTIONS = select(OPTIONS.table_valued()).order_by(OPTIONS.c.position)
SELECT_OWN_VOTE = select(PollVote.option_id).where(
    PollVote.post_id == Post.id, PollVote.user_id == READER_ID
)
SELECT_OWN_RSVP = select(Rsvp.status).where(Rsvp.post_id == Post.id, Rsvp.user_id == READER_ID)
# Not EXISTS, which the planner may answer by hashing every reaction of the reader.
SELECT_OWN_REACTION = select(Reaction.post_id).where(
    Reaction.post_id == Post.id, Reaction.user_id == READER_ID
)

SELECT_POSTS = select(
    Post.id,
    Post.type,
    Post.author_id,
    Post.body,
    Post.image_url,
    Post.pinned,
    Post.event_start,
    Post.event_end,
    Post.location,
    Post.poll_closes_at,
    Post.poll_version,
    Post.reaction_count,
    Post.comment_count,
    Post.going_count,
    Post.maybe_count,
    Post.revision,
    Post.created_at,
    Post.edited_at,
    nest_row(SELECT_AUTHOR).label("author"),
    func.array(SELECT_OPTIONS.scalar_subquery()).label("poll_options"),
    (IS_POLL & (Post.poll_closes_at <= bindparam("now"))).label("is_poll_closed"),
    case((IS_POLL, SELECT_OWN_VOTE.scalar_subquery())).label("my_option_id"),
    case((IS_EVENT, SELECT_OWN_RSVP.scalar_subquery())).label("my_rsvp"),
    case((IS_ANNOUNCEMENT, nest_row(SELECT_MUST_READ))).label("must_read"),
    SELECT_OWN_REACTION.scalar_subquery().is_not(None).label("has_reacted"),
).where(Post.deleted_at.is_(None))

POST_LOADER = JsonLoader(schemas.Post, SELECT_POSTS.where(Post.id == bindparam("post_id")))
FEED_PAGER = JsonPager(schemas.Post, SELECT_POSTS, ["pinned", "created_at", "id"], descending=True)


def read_post(post_id: UUID, reader: Profile) -> schemas.Post:
    post = POST_LOADER.find_item(post_id=post_id, reader_id=reader.id, now=get_current_time())
    if post is None:
        raise PostNotFoundError(post_id)
    return post


def list_posts(reader: Profile, query: PageQuery) -> Page[schemas.Post]:
    return FEED_PAGER.fetch_page(query, reader_id=reader.id, now=get_current_time())

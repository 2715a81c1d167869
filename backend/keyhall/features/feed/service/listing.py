"""Reads posts as one reader sees them, in one statement.

The feed is the most requested route. Its statements are built once, and PostgreSQL returns each
post as JSON that Pydantic parses, which spares the Python object that each column would need.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, Text, bindparam, case, cast, func, select, tuple_

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.pagination import PageQuery, decode_cursor, encode_cursor
from keyhall.features.accounts.models import PERSON_SUMMARY_COLUMNS, Profile
from keyhall.features.confirmations.service import select_state
from keyhall.features.feed import schemas
from keyhall.features.feed.models import PollOption, PollVote, Post, PostType, Reaction, Rsvp

READER_ID = bindparam("reader_id", type_=Profile.id.type)
IS_POLL = Post.poll_closes_at.is_not(None)
IS_EVENT = Post.event_start.is_not(None)
IS_ANNOUNCEMENT = Post.type == PostType.ANNOUNCEMENT
SORT_COLUMNS = [Post.pinned, Post.created_at, Post.id]
CURSOR_PARAMETERS = {
    f"cursor_{column.key}": bindparam(f"cursor_{column.key}", type_=column.type)
    for column in SORT_COLUMNS
}

AUTHOR = (
    select(*PERSON_SUMMARY_COLUMNS)
    .where(Profile.id == Post.author_id)
    .correlate(Post)
    .subquery("author")
)
OPTIONS = (
    select(PollOption.id, PollOption.label, PollOption.vote_count, PollOption.position)
    .where(IS_POLL, PollOption.post_id == Post.id)
    .correlate(Post)
    .subquery("option")
)
MUST_READ = select_state(Post.id, READER_ID).correlate(Post).subquery("must_read")
SELECT_MUST_READ = select(MUST_READ.table_valued())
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
    select(AUTHOR.table_valued()).scalar_subquery().label("author"),
    func.array(SELECT_OPTIONS.scalar_subquery()).label("poll_options"),
    (IS_POLL & (Post.poll_closes_at <= bindparam("now"))).label("is_poll_closed"),
    case((IS_POLL, SELECT_OWN_VOTE.scalar_subquery())).label("my_option_id"),
    case((IS_EVENT, SELECT_OWN_RSVP.scalar_subquery())).label("my_rsvp"),
    case((IS_ANNOUNCEMENT, SELECT_MUST_READ.scalar_subquery())).label("must_read"),
    SELECT_OWN_REACTION.scalar_subquery().is_not(None).label("has_reacted"),
).where(Post.deleted_at.is_(None))

SELECT_PAGE = SELECT_POSTS.order_by(*(column.desc() for column in SORT_COLUMNS)).limit(
    bindparam("row_count", type_=Integer)
)


def wrap_rows_in_json(statement: Select[*tuple[Any, ...]]) -> Select[str]:
    rows = statement.subquery("post")
    return select(cast(func.row_to_json(rows.table_valued()), Text)).order_by(
        *(rows.c[column.key].desc() for column in SORT_COLUMNS)
    )


SELECT_POST_JSON = wrap_rows_in_json(SELECT_POSTS.where(Post.id == bindparam("post_id")))
SELECT_FIRST_PAGE_JSON = wrap_rows_in_json(SELECT_PAGE)
SELECT_NEXT_PAGE_JSON = wrap_rows_in_json(
    SELECT_PAGE.where(tuple_(*SORT_COLUMNS) < tuple_(*CURSOR_PARAMETERS.values()))
)


def fetch_posts(
    statement: Select[str], reader: Profile, **parameters: object
) -> list[schemas.Post]:
    documents = get_session().scalars(
        statement, {"reader_id": reader.id, "now": get_current_time(), **parameters}
    )
    return [schemas.Post.model_validate_json(document) for document in documents.all()]


def read_post(post_id: UUID, reader: Profile) -> schemas.Post:
    posts = fetch_posts(SELECT_POST_JSON, reader, post_id=post_id)
    if not posts:
        raise NotFoundError(f"Post id={post_id} does not exist")
    return posts[0]


def list_posts(reader: Profile, query: PageQuery) -> schemas.PostPage:
    row_count = query.limit + 1
    if query.cursor:
        position = zip(CURSOR_PARAMETERS, decode_cursor(query.cursor, SORT_COLUMNS), strict=True)
        posts = fetch_posts(SELECT_NEXT_PAGE_JSON, reader, row_count=row_count, **dict(position))
    else:
        posts = fetch_posts(SELECT_FIRST_PAGE_JSON, reader, row_count=row_count)
    if len(posts) <= query.limit:
        return schemas.PostPage(items=posts, next_cursor=None)
    last_post = posts[-2]
    return schemas.PostPage(
        items=posts[:-1],
        next_cursor=encode_cursor([last_post.pinned, last_post.created_at, last_post.id]),
    )

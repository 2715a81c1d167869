from uuid import UUID

from sqlalchemy import bindparam, select

from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.text import truncate_text
from keyhall.features.accounts.models import Profile
from keyhall.features.feed.errors import PostNotFoundError
from keyhall.features.feed.models import Post, PostType

MAX_HEADLINE_LENGTH = 80

# Built once, because every vote, RSVP, reaction and comment runs them.
SELECT_POST = select(Post).where(Post.id == bindparam("post_id"), Post.deleted_at.is_(None))
SELECT_LOCKED_POST = SELECT_POST.with_for_update(key_share=True).execution_options(
    populate_existing=True
)


def get_post(post_id: UUID, post_type: PostType | None = None, *, lock: bool = False) -> Post:
    """Return the post, or raise 404 if it is deleted or not of `post_type`."""
    post = get_session().scalar(SELECT_LOCKED_POST if lock else SELECT_POST, {"post_id": post_id})
    if post is None:
        raise PostNotFoundError(post_id)
    if post_type is not None and post.type != post_type:
        raise NotFoundError(f"Post id={post_id} has type={post.type}, expected {post_type}")
    return post


def can_manage_post(actor: Profile, post: Post) -> bool:
    return actor.is_admin or actor.id == post.author_id


def get_headline(post: Post) -> str:
    """Return the first line of the body, shortened, to name the post elsewhere."""
    return truncate_text(post.body.partition("\n")[0].strip(), MAX_HEADLINE_LENGTH)

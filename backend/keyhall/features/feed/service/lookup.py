from uuid import UUID

from keyhall.core.errors import NotFoundError
from keyhall.core.records import get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.feed.models import Post, PostType

MAX_HEADLINE_LENGTH = 80


def get_post(post_id: UUID, post_type: PostType | None = None, *, lock: bool = False) -> Post:
    """Return the post, or raise 404 if it is deleted or not of `post_type`."""
    post = get_record(Post, post_id, lock=lock)
    if post.deleted_at is not None:
        raise NotFoundError(f"Post id={post_id} does not exist")
    if post_type is not None and post.type != post_type:
        raise NotFoundError(f"Post id={post_id} has type={post.type}, expected {post_type}")
    return post


def can_manage_post(actor: Profile, post: Post) -> bool:
    return actor.is_admin or actor.id == post.author_id


def get_headline(post: Post) -> str:
    """Return the first line of the body, shortened, to name the post elsewhere."""
    line = post.body.partition("\n")[0].strip()
    return line if len(line) <= MAX_HEADLINE_LENGTH else f"{line[: MAX_HEADLINE_LENGTH - 1]}…"

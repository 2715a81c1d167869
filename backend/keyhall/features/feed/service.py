from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from keyhall.core.errors import ForbiddenError
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.core.records import add_record, find_repeated_create
from keyhall.features.accounts.models import Profile
from keyhall.features.feed.models import Post, PostType


def list_posts(query: PageQuery) -> Page[Post]:
    return fetch_page(
        select(Post).where(Post.deleted_at.is_(None)).options(joinedload(Post.author)),
        [Post.pinned, Post.created_at, Post.id],
        query,
        descending=True,
    )


def create_post(
    post_id: UUID, author: Profile, post_type: PostType, body: str, *, pinned: bool
) -> Post:
    if post := find_repeated_create(Post, post_id, Post.author_id, author.id):
        return post
    if pinned and not author.is_admin:
        raise ForbiddenError(f"role={author.role} cannot pin a post")
    return add_record(Post(id=post_id, author=author, type=post_type, body=body, pinned=pinned))

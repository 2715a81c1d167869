from uuid import UUID

from sqlalchemy import bindparam, select, update

from keyhall.core.audit import record_audit_event
from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import ForbiddenError, NotFoundError
from keyhall.core.json_rows import JsonPager, nest_row
from keyhall.core.pagination import Page, PageQuery
from keyhall.core.records import add_record, find_repeated_create, get_record
from keyhall.features.accounts.models import PERSON_SUMMARY_COLUMNS, Profile
from keyhall.features.feed import schemas
from keyhall.features.feed.errors import PostNotFoundError
from keyhall.features.feed.models import Comment, Post, build_post_path
from keyhall.features.feed.service.lookup import can_manage_post, get_headline, get_post
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.corrections import (
    replace_content_body,
    withdraw_content,
)
from keyhall.features.notifications.service.sending import NotificationContent, notify_profiles

SELECT_AUTHOR = (
    select(*PERSON_SUMMARY_COLUMNS).where(Profile.id == Comment.author_id).correlate(Comment)
)
COMMENT_PAGER = JsonPager(
    schemas.Comment,
    select(
        Comment.id,
        Comment.post_id,
        Comment.author_id,
        nest_row(SELECT_AUTHOR).label("author"),
        Comment.body,
        Comment.created_at,
        Comment.edited_at,
    ).where(Comment.post_id == bindparam("post_id"), Comment.deleted_at.is_(None)),
    ["created_at", "id"],
)
INCREMENT_COUNT = (
    update(Post)
    .where(Post.id == bindparam("post_id"), Post.deleted_at.is_(None))
    .values(comment_count=Post.comment_count + 1)
    .returning(Post.author_id)
)


def list_comments(post_id: UUID, query: PageQuery) -> Page[schemas.Comment]:
    get_post(post_id)
    return COMMENT_PAGER.fetch_page(query, post_id=post_id)


def build_notification(comment: Comment) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.COMMENT,
        title=f"{comment.author.name} commented on your post",
        body=comment.body,
        path=build_post_path(comment.post_id),
        deduplication_key=f"comment:{comment.id}",
    )


def create_comment(comment_id: UUID, post_id: UUID, author: Profile, body: str) -> Comment:
    if comment := find_repeated_create(Comment, comment_id, Comment.author_id, author.id):
        return comment
    post_author_id = get_session().connection().scalar(INCREMENT_COUNT, {"post_id": post_id})
    if post_author_id is None:
        raise PostNotFoundError(post_id)
    comment = add_record(Comment(id=comment_id, post_id=post_id, author=author, body=body))
    if author.id != post_author_id:
        notify_profiles([post_author_id], build_notification(comment))
    return comment


def lock_comment(comment_id: UUID) -> tuple[Comment, Post]:
    comment = get_record(Comment, comment_id, lock=True)
    if comment.deleted_at is not None:
        raise NotFoundError(f"Comment id={comment_id} does not exist")
    return comment, get_post(comment.post_id, lock=True)


def record_moderation_event(comment: Comment, post: Post, actor: Profile, action: str) -> None:
    if actor.id != comment.author_id:
        record_audit_event(
            actor.id,
            action,
            subject_type="comment",
            subject_id=comment.id,
            subject_label=f"{comment.author.name}, on “{get_headline(post)}”",
        )


def edit_comment(comment_id: UUID, editor: Profile, body: str) -> Comment:
    comment, post = lock_comment(comment_id)
    if editor.id != comment.author_id and not editor.is_admin:
        raise ForbiddenError(f"profile_id={editor.id} cannot edit comment_id={comment_id}")
    if body != comment.body:
        comment.body = body
        comment.edited_at = get_current_time()
        replace_content_body(build_notification(comment))
        record_moderation_event(comment, post, editor, "updated")
    return comment


def delete_comment(comment_id: UUID, actor: Profile) -> None:
    comment, post = lock_comment(comment_id)
    if actor.id != comment.author_id and not can_manage_post(actor, post):
        raise ForbiddenError(f"profile_id={actor.id} cannot delete comment_id={comment_id}")
    comment.deleted_at = get_current_time()
    post.comment_count -= 1
    withdraw_content(build_notification(comment))
    record_moderation_event(comment, post, actor, "deleted")

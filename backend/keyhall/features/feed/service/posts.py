"""Publishing, editing, pinning and deleting posts."""

from collections.abc import Mapping
from dataclasses import asdict, replace
from typing import Any
from uuid import UUID

from keyhall.core.audit import FieldChange, apply_changes, record_audit_event
from keyhall.core.clock import get_current_time
from keyhall.core.errors import ForbiddenError, InvalidInputError
from keyhall.core.realtime import emit_to_everyone
from keyhall.core.records import add_record, find_repeated_create
from keyhall.features.accounts.models import Profile
from keyhall.features.confirmations.models import MustReadKind
from keyhall.features.confirmations.service import Subject, synchronize_must_read
from keyhall.features.feed.errors import StaleRevisionError
from keyhall.features.feed.models import Post, PostType
from keyhall.features.feed.schemas import PostEvent
from keyhall.features.feed.service import events, polls
from keyhall.features.feed.service.content import (
    PostContent,
    build_revision,
    get_content,
    set_content,
    validate_content,
)
from keyhall.features.feed.service.lookup import can_manage_post, get_headline, get_post
from keyhall.features.media.models import MediaAudience, MediaKind
from keyhall.features.media.service.access import attach_media, set_media_audience
from keyhall.features.notifications.models import NotificationKind
from keyhall.features.notifications.service.corrections import (
    replace_broadcast_body,
    withdraw_notifications,
)
from keyhall.features.notifications.service.sending import NotificationContent, notify_everyone


def record_post_event(
    post: Post, actor: Profile, action: str, changes: Mapping[str, FieldChange] | None = None
) -> None:
    record_audit_event(
        actor.id,
        action,
        subject_type="post",
        subject_id=post.id,
        subject_label=f"{post.author.name}: {get_headline(post)}",
        changes=changes,
    )


def replace_image(previous_url: str | None, url: str | None, actor: Profile) -> None:
    if previous_url:
        # A revision still refers to it, and staff read revisions.
        set_media_audience(previous_url, MediaAudience.STAFF)
    if url:
        attach_media(url, actor, MediaAudience.EVERYONE, kind=MediaKind.IMAGE)


def set_pinned(post: Post, actor: Profile, *, pinned: bool) -> None:
    if pinned == post.pinned:
        return
    if not actor.is_admin:
        raise ForbiddenError(f"role={actor.role} cannot pin or unpin a post")
    changes = apply_changes(post, {"pinned": pinned})
    record_post_event(post, actor, "pinned" if pinned else "unpinned", changes)


def update_must_read(post: Post, actor: Profile, *, is_required: bool | None = None) -> None:
    if post.type == PostType.ANNOUNCEMENT:
        subject = Subject(
            id=post.id,
            kind=MustReadKind.POST,
            author_id=post.author_id,
            title=get_headline(post),
            revision=post.revision,
            is_published=post.deleted_at is None,
        )
        synchronize_must_read(subject, actor, is_required=is_required)
    elif is_required:
        raise InvalidInputError(
            f"type={post.type} cannot require confirmation",
            fields={"requiresConfirmation": "This is for announcements only."},
        )


def build_announcement(post: Post) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.ANNOUNCEMENT,
        title=f"Announcement from {post.author.name}",
        body=post.body,
        path=post.path,
        deduplication_key=f"announcement:{post.id}",
    )


def create_post(
    post_id: UUID,
    author: Profile,
    post_type: PostType,
    content: PostContent,
    *,
    pinned: bool,
    requires_confirmation: bool,
) -> Post:
    if post := find_repeated_create(Post, post_id, Post.author_id, author.id):
        return post
    validate_content(post_type, content, changed_names=asdict(content))
    replace_image(None, content.image_url, author)
    post = Post(id=post_id, author=author, type=post_type)
    set_content(post, content)
    add_record(post)
    add_record(build_revision(post, author.id))
    set_pinned(post, author, pinned=pinned)
    if requires_confirmation:
        # The request to confirm replaces the announcement's notification.
        update_must_read(post, author, is_required=True)
    elif post_type == PostType.ANNOUNCEMENT:
        notify_everyone(build_announcement(post), excluded_profile_id=author.id)
    emit_to_everyone("post:created", PostEvent(post_id=post.id))
    return post


def lock_managed_post(post_id: UUID, actor: Profile) -> Post:
    post = get_post(post_id, lock=True)
    if not can_manage_post(actor, post):
        raise ForbiddenError(f"profile_id={actor.id} cannot change post_id={post_id}")
    return post


def edit_post(
    post: Post, editor: Profile, values: Mapping[str, Any], base_revision: int | None
) -> None:
    """Apply `values`, fields of PostContent, to the locked `post` as a new revision."""
    previous_content = get_content(post)
    changes = {
        name: FieldChange(before=previous_value, after=values[name])
        for name, previous_value in asdict(previous_content).items()
        if values.get(name, previous_value) != previous_value
    }
    # Before the revision check, so that the retry of a saved edit succeeds.
    if not changes:
        return
    if base_revision not in (None, post.revision):
        raise StaleRevisionError(f"baseRevision={base_revision}, expected {post.revision}")
    content = replace(previous_content, **values)
    validate_content(post.type, content, changes)
    if post.type == PostType.POLL:
        polls.check_poll_edit(post, changes)
    if "image_url" in changes:
        replace_image(previous_content.image_url, content.image_url, editor)

    set_content(post, content)
    post.revision += 1
    post.edited_at = get_current_time()
    add_record(build_revision(post, editor.id))

    if editor.id != post.author_id:
        # The revisions hold the text, which stays out of the audit log.
        revision_change = FieldChange(before=post.revision - 1, after=post.revision)
        record_post_event(post, editor, "updated", {"revision": revision_change})
    if post.type == PostType.POLL:
        polls.publish_poll_update(post)
    if post.type == PostType.ANNOUNCEMENT:
        replace_broadcast_body(build_announcement(post))
    if changes.keys() & events.SCHEDULE_FIELD_NAMES:
        events.notify_event_moved(post, editor)


def delete_post(post: Post, actor: Profile) -> None:
    post.deleted_at = get_current_time()
    replace_image(post.image_url, None, actor)
    update_must_read(post, actor)
    withdraw_notifications(post.path)
    if post.type == PostType.EVENT:
        events.notify_event_cancelled(post, actor)
    if actor.id != post.author_id:
        record_post_event(post, actor, "deleted")
    emit_to_everyone("post:deleted", PostEvent(post_id=post.id))

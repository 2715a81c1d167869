from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from keyhall.core.access import require_staff
from keyhall.core.downloads import build_calendar_response
from keyhall.core.openapi import describe_file_response
from keyhall.core.pagination import PageQuery
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.feed import schemas
from keyhall.features.feed.models import PostType
from keyhall.features.feed.service import (
    comments,
    content,
    events,
    listing,
    lookup,
    polls,
    posts,
    reactions,
)

blueprint = APIBlueprint("feed", __name__)


@blueprint.get("/posts")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.PostPage)
def list_posts(query: PageQuery) -> Response:
    page = schemas.PostPage.model_validate(listing.list_posts(get_current_profile(), query))
    # One pass; APIFlask would build dictionaries and then encode them.
    return Response(page.model_dump_json(by_alias=True), mimetype="application/json")


@blueprint.post("/posts")
@require_staff
@blueprint.input(schemas.CreatePostRequest, arg_name="body")
@blueprint.output(schemas.Post, status_code=201)
def create_post(body: schemas.CreatePostRequest) -> schemas.Post:
    author = get_current_profile()
    values = body.model_dump(
        exclude={"id", "type", "pinned", "requires_confirmation"}, exclude_none=True
    )
    posts.create_post(
        body.id,
        author,
        body.type,
        content.PostContent(**values),
        pinned=body.pinned,
        requires_confirmation=body.requires_confirmation,
    )
    return listing.read_post(body.id, author)


@blueprint.get("/posts/<uuid:id>")
@blueprint.output(schemas.Post)
def get_post(id: UUID) -> schemas.Post:
    return listing.read_post(id, get_current_profile())


@blueprint.patch("/posts/<uuid:id>")
@blueprint.input(schemas.UpdatePostRequest, arg_name="body")
@blueprint.output(schemas.Post)
def update_post(id: UUID, body: schemas.UpdatePostRequest) -> schemas.Post:
    editor = get_current_profile()
    post = posts.lock_managed_post(id, editor)
    values = body.get_changes()
    base_revision = values.pop("base_revision", None)
    requires_confirmation = values.pop("requires_confirmation", None)
    posts.set_pinned(post, editor, pinned=values.pop("pinned", post.pinned))
    posts.edit_post(post, editor, values, base_revision)
    posts.update_must_read(post, editor, is_required=requires_confirmation)
    return listing.read_post(id, editor)


@blueprint.delete("/posts/<uuid:id>")
@blueprint.output({}, status_code=204)
def delete_post(id: UUID) -> None:
    actor = get_current_profile()
    posts.delete_post(posts.lock_managed_post(id, actor), actor)


@blueprint.get("/posts/<uuid:id>/revisions")
@require_staff
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.PostRevisionPage)
def list_post_revisions(id: UUID, query: PageQuery) -> schemas.PostRevisionPage:
    return schemas.PostRevisionPage.model_validate(content.list_revisions(id, query))


@blueprint.put("/posts/<uuid:id>/vote")
@blueprint.input(schemas.VoteRequest, arg_name="body")
@blueprint.output(schemas.VoteState)
def cast_vote(id: UUID, body: schemas.VoteRequest) -> schemas.VoteState:
    return polls.cast_vote(id, get_current_profile(), body.option_id)


@blueprint.put("/posts/<uuid:id>/rsvp")
@blueprint.input(schemas.RsvpRequest, arg_name="body")
@blueprint.output(schemas.RsvpState)
def set_rsvp(id: UUID, body: schemas.RsvpRequest) -> schemas.RsvpState:
    return events.set_rsvp(id, get_current_profile(), body.status)


@blueprint.get("/posts/<uuid:id>/attendees")
@blueprint.input(schemas.AttendeeQuery, location="query", arg_name="query")
@blueprint.output(schemas.AttendeePage)
def list_attendees(id: UUID, query: schemas.AttendeeQuery) -> schemas.AttendeePage:
    return schemas.AttendeePage.model_validate(events.list_attendees(id, query.status, query))


@blueprint.get("/posts/<uuid:id>/calendar")
@blueprint.doc(responses=describe_file_response("text/calendar"))
def download_event_calendar(id: UUID) -> Response:
    post = lookup.get_post(id, PostType.EVENT)
    start, end = events.get_event_times(post)
    return build_calendar_response(
        post.id,
        summary=lookup.get_headline(post),
        start=start,
        end=end,
        location=post.location,
        description=post.body,
    )


@blueprint.put("/posts/<uuid:id>/reaction")
@blueprint.output(schemas.ReactionState)
def add_reaction(id: UUID) -> schemas.ReactionState:
    return reactions.set_reaction(id, get_current_profile(), has_reacted=True)


@blueprint.delete("/posts/<uuid:id>/reaction")
@blueprint.output(schemas.ReactionState)
def remove_reaction(id: UUID) -> schemas.ReactionState:
    return reactions.set_reaction(id, get_current_profile(), has_reacted=False)


@blueprint.get("/posts/<uuid:id>/comments")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.CommentPage)
def list_comments(id: UUID, query: PageQuery) -> schemas.CommentPage:
    return schemas.CommentPage.model_validate(comments.list_comments(id, query))


@blueprint.post("/posts/<uuid:id>/comments")
@blueprint.input(schemas.CreateCommentRequest, arg_name="body")
@blueprint.output(schemas.Comment, status_code=201)
def create_comment(id: UUID, body: schemas.CreateCommentRequest) -> schemas.Comment:
    comment = comments.create_comment(body.id, id, get_current_profile(), body.body)
    return schemas.Comment.model_validate(comment)


@blueprint.patch("/comments/<uuid:id>")
@blueprint.input(schemas.UpdateCommentRequest, arg_name="body")
@blueprint.output(schemas.Comment)
def update_comment(id: UUID, body: schemas.UpdateCommentRequest) -> schemas.Comment:
    return schemas.Comment.model_validate(
        comments.edit_comment(id, get_current_profile(), body.body)
    )


@blueprint.delete("/comments/<uuid:id>")
@blueprint.output({}, status_code=204)
def delete_comment(id: UUID) -> None:
    comments.delete_comment(id, get_current_profile())

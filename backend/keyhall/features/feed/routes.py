from apiflask import APIBlueprint

from keyhall.core.access import require_staff
from keyhall.core.pagination import PageQuery
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.feed import schemas, service

blueprint = APIBlueprint("feed", __name__)


@blueprint.get("/posts")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.PostPage)
def list_posts(query: PageQuery) -> schemas.PostPage:
    return schemas.PostPage.model_validate(service.list_posts(query))


@blueprint.post("/posts")
@require_staff
@blueprint.input(schemas.CreatePostRequest, arg_name="body")
@blueprint.output(schemas.Post, status_code=201)
def create_post(body: schemas.CreatePostRequest) -> schemas.Post:
    post = service.create_post(
        body.id, get_current_profile(), body.type, body.body, pinned=body.pinned
    )
    return schemas.Post.model_validate(post)

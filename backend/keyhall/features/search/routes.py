from apiflask import APIBlueprint

from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.search import schemas
from keyhall.features.search.service import results

blueprint = APIBlueprint("search", __name__)


@blueprint.get("/search")
@blueprint.input(schemas.SearchQuery, location="query", arg_name="query")
@blueprint.output(schemas.SearchOverview)
def search_all_kinds(query: schemas.SearchQuery) -> schemas.SearchOverview:
    groups = results.search_all_kinds(get_current_profile(), query.query)
    return schemas.SearchOverview(groups=groups)


@blueprint.get("/search/results")
@blueprint.input(schemas.SearchKindQuery, location="query", arg_name="query")
@blueprint.output(schemas.SearchResultPage)
def search_kind(query: schemas.SearchKindQuery) -> schemas.SearchResultPage:
    page = results.search_kind(get_current_profile(), query)
    return schemas.SearchResultPage.model_validate(page)

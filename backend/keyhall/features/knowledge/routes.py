from uuid import UUID

from apiflask import APIBlueprint

from keyhall.core.access import require_admin
from keyhall.core.pagination import PageQuery
from keyhall.core.records import get_record
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.confirmations.service import find_state
from keyhall.features.knowledge import schemas
from keyhall.features.knowledge.models import Article, ArticleRevision, GlossaryEntry
from keyhall.features.knowledge.service import articles, glossary, phrasings

blueprint = APIBlueprint("knowledge", __name__)


def serialize_article(article: Article) -> schemas.Article:
    response = schemas.Article.model_validate(article)
    response.must_read = find_state(article.id, get_current_profile())
    return response


@blueprint.get("/articles")
@blueprint.input(schemas.ArticleQuery, location="query", arg_name="query")
@blueprint.output(schemas.ArticlePage)
def list_articles(query: schemas.ArticleQuery) -> schemas.ArticlePage:
    return schemas.ArticlePage.model_validate(articles.list_articles(get_current_profile(), query))


@blueprint.get("/article-topics")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.ArticleTopicPage)
def list_topics(query: PageQuery) -> schemas.ArticleTopicPage:
    return schemas.ArticleTopicPage.model_validate(articles.list_topics(query))


@blueprint.post("/articles")
@require_admin
@blueprint.input(schemas.CreateArticleRequest, arg_name="body")
@blueprint.output(schemas.Article, status_code=201)
def create_article(body: schemas.CreateArticleRequest) -> schemas.Article:
    article = articles.create_article(
        body.id,
        get_current_profile(),
        title=body.title,
        body=body.body,
        topic=body.topic,
        published=body.published,
        requires_confirmation=body.requires_confirmation,
    )
    return serialize_article(article)


@blueprint.get("/articles/<uuid:id>")
@blueprint.output(schemas.Article)
def get_article(id: UUID) -> schemas.Article:
    return serialize_article(articles.get_readable_article(id, get_current_profile()))


@blueprint.patch("/articles/<uuid:id>")
@require_admin
@blueprint.input(schemas.UpdateArticleRequest, arg_name="body")
@blueprint.output(schemas.Article)
def update_article(id: UUID, body: schemas.UpdateArticleRequest) -> schemas.Article:
    values = body.get_changes()
    base_revision = values.pop("base_revision", None)
    article = articles.update_article(id, get_current_profile(), values, base_revision)
    return serialize_article(article)


@blueprint.get("/articles/<uuid:id>/revisions")
@require_admin
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.ArticleRevisionPage)
def list_revisions(id: UUID, query: PageQuery) -> schemas.ArticleRevisionPage:
    page = articles.list_revisions(get_record(Article, id), query)
    return schemas.ArticleRevisionPage.model_validate(page)


@blueprint.get("/article-revisions/<uuid:id>")
@require_admin
@blueprint.output(schemas.ArticleRevision)
def get_revision(id: UUID) -> schemas.ArticleRevision:
    return schemas.ArticleRevision.model_validate(get_record(ArticleRevision, id))


@blueprint.post("/article-revisions/<uuid:id>/restore")
@require_admin
@blueprint.output(schemas.Article)
def restore_revision(id: UUID) -> schemas.Article:
    article = articles.restore_revision(get_record(ArticleRevision, id), get_current_profile())
    return serialize_article(article)


@blueprint.get("/articles/<uuid:id>/phrasings")
@require_admin
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.PhrasingPage)
def list_phrasings(id: UUID, query: PageQuery) -> schemas.PhrasingPage:
    page = phrasings.list_phrasings(get_record(Article, id), query)
    return schemas.PhrasingPage.model_validate(page)


@blueprint.post("/articles/<uuid:id>/phrasings")
@require_admin
@blueprint.input(schemas.AddPhrasingRequest, arg_name="body")
@blueprint.output(schemas.Phrasing, status_code=201)
def add_phrasing(id: UUID, body: schemas.AddPhrasingRequest) -> schemas.Phrasing:
    phrasing = phrasings.add_phrasing(get_record(Article, id), body.text, get_current_profile())
    return schemas.Phrasing.model_validate(phrasing)


@blueprint.delete("/phrasings/<uuid:id>")
@require_admin
@blueprint.output({}, status_code=204)
def remove_phrasing(id: UUID) -> None:
    phrasings.remove_phrasing(id, get_current_profile())


@blueprint.get("/glossary-entries")
@require_admin
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.GlossaryPage)
def list_glossary_entries(query: PageQuery) -> schemas.GlossaryPage:
    return schemas.GlossaryPage.model_validate(glossary.list_entries(query))


@blueprint.post("/glossary-entries")
@require_admin
@blueprint.input(schemas.CreateGlossaryEntryRequest, arg_name="body")
@blueprint.output(schemas.GlossaryEntry, status_code=201)
def create_glossary_entry(body: schemas.CreateGlossaryEntryRequest) -> schemas.GlossaryEntry:
    entry = glossary.create_entry(body.id, get_current_profile(), body.terms)
    return schemas.GlossaryEntry.model_validate(entry)


@blueprint.put("/glossary-entries/<uuid:id>")
@require_admin
@blueprint.input(schemas.UpdateGlossaryEntryRequest, arg_name="body")
@blueprint.output(schemas.GlossaryEntry)
def update_glossary_entry(
    id: UUID, body: schemas.UpdateGlossaryEntryRequest
) -> schemas.GlossaryEntry:
    entry = get_record(GlossaryEntry, id, lock=True)
    glossary.update_entry(entry, get_current_profile(), body.terms)
    return schemas.GlossaryEntry.model_validate(entry)


@blueprint.delete("/glossary-entries/<uuid:id>")
@require_admin
@blueprint.output({}, status_code=204)
def delete_glossary_entry(id: UUID) -> None:
    glossary.delete_entry(get_record(GlossaryEntry, id, lock=True), get_current_profile())

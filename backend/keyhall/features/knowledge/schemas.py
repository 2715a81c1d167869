from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from keyhall.core.pagination import PageQuery, PageResponse
from keyhall.core.schemas import (
    CreateRequest,
    Name,
    PatchRequest,
    RequestModel,
    ResponseModel,
    SearchText,
    Title,
)
from keyhall.features.accounts.schemas import PersonSummary
from keyhall.features.confirmations.schemas import MustReadState

MAX_BODY_LENGTH = 100_000
MAX_PHRASING_LENGTH = 2000
MIN_GLOSSARY_TERM_COUNT = 2
MAX_GLOSSARY_TERM_COUNT = 20


def remove_repeated_terms(terms: list[str]) -> list[str]:
    terms_by_key: dict[str, str] = {}
    for term in terms:
        terms_by_key.setdefault(term.casefold(), term)
    return list(terms_by_key.values())


def validate_glossary_terms(terms: list[str]) -> list[str]:
    if len(terms) < MIN_GLOSSARY_TERM_COUNT:
        raise ValueError("Enter at least two different terms.")
    return terms


ArticleBody = Annotated[str, StringConstraints(min_length=1, max_length=MAX_BODY_LENGTH)]
GlossaryTerms = Annotated[
    list[Name],
    Field(max_length=MAX_GLOSSARY_TERM_COUNT),
    AfterValidator(remove_repeated_terms),
    AfterValidator(validate_glossary_terms),
]


class ArticleStatus(StrEnum):
    PUBLISHED = "published"
    DRAFT = "draft"
    ARCHIVED = "archived"


class ArticleQuery(PageQuery):
    query: SearchText = ""
    topic: Name | None = None
    status: ArticleStatus = ArticleStatus.PUBLISHED


class CreateArticleRequest(CreateRequest):
    title: Title
    body: ArticleBody
    topic: Name
    published: bool = False
    requires_confirmation: bool = False


class UpdateArticleRequest(PatchRequest):
    title: Title | None = None
    body: ArticleBody | None = None
    topic: Name | None = None
    published: bool | None = None
    archived: bool | None = None
    requires_confirmation: bool | None = None
    base_revision: int | None = Field(
        default=None, description="The revision that was edited. A newer one gives a 409."
    )

    @model_validator(mode="after")
    def reject_published_and_archived(self) -> Self:
        if self.published and self.archived:
            raise ValueError("An archived article cannot be published.")
        return self


class ArticleReference(ResponseModel):
    id: UUID
    title: str


class ArticleSummary(ArticleReference):
    excerpt: str
    topic: str
    published: bool
    archived: bool
    revision: int
    updated_at: datetime


class Article(ArticleSummary):
    body: str
    must_read: MustReadState | None = None


class ArticlePage(PageResponse[ArticleSummary]):
    pass


class ArticleTopic(ResponseModel):
    name: str
    article_count: int


class ArticleTopicPage(PageResponse[ArticleTopic]):
    pass


class ArticleRevisionSummary(ResponseModel):
    id: UUID
    number: int
    title: str
    author: PersonSummary
    created_at: datetime


class ArticleRevision(ArticleRevisionSummary):
    article_id: UUID
    body: str
    topic: str


class ArticleRevisionPage(PageResponse[ArticleRevisionSummary]):
    pass


class AddPhrasingRequest(RequestModel):
    text: str = Field(min_length=1, max_length=MAX_PHRASING_LENGTH)


class Phrasing(ResponseModel):
    id: UUID
    text: str


class PhrasingPage(PageResponse[Phrasing]):
    pass


class CreateGlossaryEntryRequest(CreateRequest):
    terms: GlossaryTerms


class UpdateGlossaryEntryRequest(RequestModel):
    terms: GlossaryTerms


class GlossaryEntry(ResponseModel):
    id: UUID
    terms: list[str]


class GlossaryPage(PageResponse[GlossaryEntry]):
    pass

"""The input and output types of the policy index."""

from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True, slots=True)
class ArticleDocument:
    """A published article. `body` is Markdown; `phrasings` are questions that it answers."""

    id: UUID
    title: str
    body: str
    topic: str
    phrasings: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class Passage:
    """A quotable part of an article.

    `text` equals `body[start_offset:end_offset]`, preceded by the header row when the passage
    continues a table. `steps` holds every item of the numbered list that the passage introduces
    or belongs to.
    """

    article_id: UUID
    article_title: str
    topic: str
    heading: str | None
    text: str
    start_offset: int
    end_offset: int
    steps: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class SearchResult:
    """Passages, best first. `confidence`, from 0 to 1, applies to `passages[0]`."""

    passages: tuple[Passage, ...]
    confidence: float

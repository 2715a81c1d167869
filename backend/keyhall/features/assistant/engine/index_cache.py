"""This process's policy index, rebuilt when the knowledge version changes."""

from dataclasses import dataclass
from threading import Lock
from uuid import UUID

from keyhall.core.database import release_connection
from keyhall.core.threads import ThreadQueue, run_in_thread
from keyhall.features.assistant.retrieval.index import PolicyIndex
from keyhall.features.assistant.retrieval.types import ArticleDocument
from keyhall.features.knowledge.service.corpus import (
    get_knowledge_version,
    load_glossary_groups,
    load_published_articles,
)


@dataclass(frozen=True)
class VersionedIndex:
    version: UUID
    index: PolicyIndex


class PolicyIndexCache:
    def __init__(self) -> None:
        self._current: VersionedIndex | None = None
        self._build_lock = Lock()

    def get_index(self) -> PolicyIndex:
        """One request rebuilds off the event loop; the others wait for it without a connection."""
        version = get_knowledge_version()
        if (current := self._current) and current.version == version:
            return current.index
        release_connection()
        with self._build_lock:
            version = get_knowledge_version()
            if self._current is None or self._current.version != version:
                self._current = VersionedIndex(version, build_index())
            return self._current.index


def load_documents() -> list[ArticleDocument]:
    return [
        ArticleDocument(article.id, article.title, article.body, article.topic, article.phrasings)
        for article in load_published_articles()
    ]


def build_index() -> PolicyIndex:
    documents, glossary = load_documents(), load_glossary_groups()
    release_connection()
    return run_in_thread(ThreadQueue.POLICY_INDEX, lambda: PolicyIndex(documents, glossary))

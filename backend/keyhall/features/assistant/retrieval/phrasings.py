"""Matches a question against the alternate questions that staff attached to articles."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

import numpy as np

from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.inverted_index import InvertedIndex
from keyhall.features.assistant.retrieval.query import Query, get_word_weight
from keyhall.features.assistant.retrieval.tokenization import build_term, split_words
from keyhall.features.assistant.retrieval.types import ArticleDocument

MIN_QUESTION_COVERAGE = 0.72
MIN_PHRASING_COVERAGE = 0.55


class PhrasingMatch(NamedTuple):
    article_id: UUID
    similarity: float


class PhrasingMatcher:
    def __init__(self, articles: Sequence[ArticleDocument], glossary: Glossary) -> None:
        texts = [text for article in articles for text in article.phrasings]
        self._article_ids = [article.id for article in articles for _ in article.phrasings]
        self._exact_matches = dict(zip(map(build_term, texts), self._article_ids, strict=True))
        self._index = InvertedIndex(texts, glossary)
        self._total_weights = np.array(
            [sum(map(get_word_weight, set(split_words(text)))) for text in texts]
        )
        self.words = self._index.words

    def find_match(self, question: str, query: Query) -> PhrasingMatch | None:
        """Return the closest phrasing's article, if the two questions cover each other."""
        key = build_term(question)
        if key and key in self._exact_matches:
            return PhrasingMatch(self._exact_matches[key], 1.0)
        if not self._article_ids or not query.terms:
            return None
        weights = np.array([term.weight for term in query.terms])
        shared_weights = weights @ self._index.match_terms(query.terms)
        question_coverage = shared_weights / weights.sum()
        phrasing_coverage = np.minimum(shared_weights / np.maximum(self._total_weights, 0.1), 1)
        is_close = (question_coverage >= MIN_QUESTION_COVERAGE) & (
            phrasing_coverage >= MIN_PHRASING_COVERAGE
        )
        similarities = is_close * (question_coverage + phrasing_coverage) / 2
        best = int(similarities.argmax())
        if not is_close[best]:
            return None
        return PhrasingMatch(self._article_ids[best], min(float(similarities[best]), 1.0))

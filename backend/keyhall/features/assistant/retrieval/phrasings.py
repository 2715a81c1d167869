"""Matches a question against the alternate questions that staff attached to articles."""

from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import numpy as np

from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.inverted_index import InvertedIndex
from keyhall.features.assistant.retrieval.query import Query, QueryParser, QueryTerm
from keyhall.features.assistant.retrieval.tokenization import build_term, split_words
from keyhall.features.assistant.retrieval.types import ArticleDocument

FULL_COVERAGE = 0.85
MIN_COVERAGE = 0.6

_CANDIDATE_COUNT = 5
# Below MIN_COVERAGE, because a synonym overlaps only in part but covers in full.
_MIN_CANDIDATE_OVERLAP = 0.4
_GENERIC_TERM_FACTOR = 0.3
_PARSED_PHRASING_COUNT = 1000


class PhrasingMatch(NamedTuple):
    """`similarity` is the lesser of the shares that the two questions cover of each other."""

    article_id: UUID
    similarity: float


class PhrasingMatcher:
    def __init__(
        self, articles: Sequence[ArticleDocument], glossary: Glossary, parser: QueryParser
    ) -> None:
        self._parse_phrasing = lru_cache(_PARSED_PHRASING_COUNT)(parser.parse_question)
        self._glossary = glossary
        self._texts = [text for article in articles for text in article.phrasings]
        self._article_ids = [article.id for article in articles for _ in article.phrasings]
        self._article_ids_by_key = {
            key: article_id
            for key, article_id in zip(map(build_term, self._texts), self._article_ids, strict=True)
            if key
        }
        self._index = InvertedIndex(self._texts, glossary)
        self._word_counts = np.array([len(split_words(text)) for text in self._texts])

    def find_exact_match(self, question: str) -> PhrasingMatch | None:
        """Match regardless of case, punctuation, determiners and inflection."""
        article_id = self._article_ids_by_key.get(build_term(question))
        return PhrasingMatch(article_id, 1.0) if article_id else None

    def find_close_match(self, query: Query) -> PhrasingMatch | None:
        """Match if one question covers the other fully, and is mostly covered by it."""
        if not self._texts or not query.terms:
            return None
        weights = np.array([_get_weight(term) for term in query.terms])
        overlaps = weights @ self._index.match_terms(query.terms) / weights.sum()
        indexes = np.flatnonzero(overlaps >= _MIN_CANDIDATE_OVERLAP)
        order = np.lexsort((self._word_counts[indexes], -overlaps[indexes]))
        matches = []
        for index in indexes[order[:_CANDIDATE_COUNT]]:
            phrasing = self._parse_phrasing(self._texts[index])
            query_coverage = self._compute_coverage(query, phrasing)
            if query_coverage < MIN_COVERAGE:
                continue
            coverages = (query_coverage, self._compute_coverage(phrasing, query))
            if max(coverages) >= FULL_COVERAGE and min(coverages) >= MIN_COVERAGE:
                matches.append(PhrasingMatch(self._article_ids[index], min(coverages)))
        return max(matches, key=lambda match: match.similarity, default=None)

    def _compute_coverage(self, query: Query, other: Query) -> float:
        """Return the share of `query`'s weight that `other` has literally or as a synonym."""
        other_terms = {
            *other.stems,
            *(term for term, _ in self._glossary.find_phrases(other.stems)),
        }
        covered_stems = {
            stem for stem in query.stems if self._glossary.get_synonyms(stem) & other_terms
        }
        for phrase, indexes in self._glossary.find_phrases(query.stems):
            if self._glossary.get_synonyms(phrase) & other_terms:
                covered_stems.update(query.stems[indexes.start : indexes.stop])
        weights = {term.stem: _get_weight(term) for term in query.terms}
        covered_weight = sum(weight for stem, weight in weights.items() if stem in covered_stems)
        return covered_weight / sum(weights.values()) if weights else 0.0


def _get_weight(term: QueryTerm) -> float:
    return term.weight * (_GENERIC_TERM_FACTOR if term.is_generic else 1)

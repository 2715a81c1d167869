"""The searchable form of the published articles."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np

from keyhall.core.interfaces.assistant import CONFIDENCE_THRESHOLD
from keyhall.features.assistant.retrieval.answer_types import AnswerType
from keyhall.features.assistant.retrieval.confidence import (
    Evidence,
    collect_evidence,
    estimate_confidence,
)
from keyhall.features.assistant.retrieval.follow_ups import Dependency, detect_dependency
from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.partition import IndexArray
from keyhall.features.assistant.retrieval.phrasings import (
    FULL_COVERAGE,
    PhrasingMatch,
    PhrasingMatcher,
)
from keyhall.features.assistant.retrieval.query import Query, QueryParser
from keyhall.features.assistant.retrieval.quotes import select_quotes
from keyhall.features.assistant.retrieval.ranking import PassageRanker, Ranking
from keyhall.features.assistant.retrieval.segmentation import (
    segment_article,
)
from keyhall.features.assistant.retrieval.tokenization import split_words
from keyhall.features.assistant.retrieval.types import ArticleDocument, SearchResult

_EMPTY_RESULT = SearchResult((), 0.0)
# A follow-up's answer must be in an article that scores this share of the previous best score.
_MIN_PREVIOUS_SCORE_SHARE = 0.7
_PREVIOUS_SCORE_WEIGHT = 0.5
# Below this, the articles do not cover the previous question's subject.
_MIN_PREVIOUS_CONFIDENCE = 0.25


class PolicyIndex:
    """An immutable index. `glossary` adds groups of equivalent terms to the built-in ones."""

    def __init__(
        self, articles: Sequence[ArticleDocument], glossary: Sequence[Sequence[str]] = ()
    ) -> None:
        segmented = [segments for segments in map(segment_article, articles) if segments]
        self._bodies = {article.id: article.body for article in articles}
        self._first_passages = [segments[0].passage for segments in segmented]
        self._article_indexes = {
            passage.article_id: index for index, passage in enumerate(self._first_passages)
        }

        full_glossary = Glossary(glossary)
        self._ranker = PassageRanker(segmented, full_glossary)
        indexed = [article for article in articles if article.id in self._article_indexes]
        phrasing_words = split_words(" ".join(text for item in indexed for text in item.phrasings))
        self._parser = QueryParser(self._ranker.words.union(phrasing_words), full_glossary)
        self._phrasings = PhrasingMatcher(indexed, full_glossary, self._parser)

    def search(self, question: str, previous_question: str | None = None) -> SearchResult:
        """Return the best passages. `previous_question` is used only for a follow-up."""
        query = self._parser.parse_question(question)
        if phrasing := self._phrasings.find_exact_match(question):
            return self._search_article(query, phrasing)
        dependency = detect_dependency(query)
        if not previous_question or dependency is Dependency.NONE:
            return self._search_standalone(query)
        follow_up = self._search_follow_up(query, self._parser.parse_question(previous_question))
        if dependency is Dependency.REQUIRED:
            return follow_up
        standalone = self._search_standalone(query)
        if dependency is Dependency.FALLBACK and standalone.confidence >= CONFIDENCE_THRESHOLD:
            return standalone
        return follow_up if follow_up.confidence >= CONFIDENCE_THRESHOLD else standalone

    def explain_confidence(self, question: str) -> Evidence | None:
        """Return the evidence for the best passage, or None if nothing matches `question`."""
        ranking = self._rank_passages(self._parser.parse_question(question))
        return collect_evidence(ranking) if ranking else None

    def _rank_passages(
        self, query: Query, article_indexes: IndexArray | None = None
    ) -> Ranking | None:
        if not query.terms or not self._article_indexes:
            return None
        ranking = self._ranker.rank_passages(query, article_indexes)
        return ranking if ranking.scores.any() else None

    def _search_standalone(self, query: Query) -> SearchResult:
        ranking = self._rank_passages(query)
        result = (
            self._build_result(ranking, collect_evidence(ranking)) if ranking else _EMPTY_RESULT
        )
        phrasing = self._phrasings.find_close_match(query)
        # A partial match may lack the word that set the phrasing apart, so it is only a fallback.
        if phrasing and (
            phrasing.similarity >= FULL_COVERAGE or result.confidence < CONFIDENCE_THRESHOLD
        ):
            return self._search_article(query, phrasing)
        return result

    def _search_follow_up(self, query: Query, previous: Query) -> SearchResult:
        """Rank by both questions, within the articles that the previous question was about."""
        if not query.terms and query.expected_types is AnswerType.AMOUNT:
            query = self._parser.parse_question("How much does it cost?")
        elif not query.terms and query.expected_types:
            query = replace(previous, expected_types=query.expected_types)
        previous_ranking = self._rank_passages(previous)
        ranking = previous_ranking and self._rank_passages(query, previous_ranking.article_indexes)
        if ranking is None or previous_ranking is None:
            return _EMPTY_RESULT
        if estimate_confidence(collect_evidence(previous_ranking)) < _MIN_PREVIOUS_CONFIDENCE:
            return _EMPTY_RESULT
        previous_scores = previous_ranking.scores / previous_ranking.scores.max()
        article_scores = ranking.passages_by_article.spread_maxima(previous_scores)
        is_candidate = (article_scores >= _MIN_PREVIOUS_SCORE_SHARE) & (ranking.scores > 0)
        if not is_candidate.any():
            return _EMPTY_RESULT
        scores = is_candidate * (ranking.scores + _PREVIOUS_SCORE_WEIGHT * previous_scores)
        ranking = replace(ranking, scores=scores)
        evidence = collect_evidence(ranking)
        # A follow-up is short because the previous question named the subject.
        subject = collect_evidence(replace(previous_ranking, scores=scores))
        evidence = evidence._replace(
            heading_coverage=max(evidence.heading_coverage, subject.heading_coverage),
            matched_weight=max(evidence.matched_weight, subject.matched_weight),
        )
        return self._build_result(ranking, evidence)

    def _search_article(self, query: Query, phrasing: PhrasingMatch) -> SearchResult:
        article_index = self._article_indexes[phrasing.article_id]
        ranking = self._rank_passages(query, np.array([article_index]))
        if ranking is None:
            return SearchResult((self._first_passages[article_index],), phrasing.similarity)
        return SearchResult(select_quotes(ranking, self._bodies), phrasing.similarity)

    def _build_result(self, ranking: Ranking, evidence: Evidence) -> SearchResult:
        return SearchResult(select_quotes(ranking, self._bodies), estimate_confidence(evidence))

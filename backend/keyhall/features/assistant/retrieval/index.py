"""The searchable form of the published articles."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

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
from keyhall.features.assistant.retrieval.inverted_index import FloatArray
from keyhall.features.assistant.retrieval.phrasings import (
    FULL_COVERAGE,
    PhrasingMatch,
    PhrasingMatcher,
)
from keyhall.features.assistant.retrieval.query import Query, QueryParser
from keyhall.features.assistant.retrieval.ranking import PassageRanker, Ranking
from keyhall.features.assistant.retrieval.segmentation import (
    can_join_passages,
    join_passages,
    segment_article,
    select_list_item,
)
from keyhall.features.assistant.retrieval.tokenization import split_words
from keyhall.features.assistant.retrieval.types import ArticleDocument, Passage, SearchResult

MAX_PASSAGE_COUNT = 5

_EMPTY_RESULT = SearchResult((), 0.0)
# A follow-up's answer must be in an article that scores this share of the previous best score.
_MIN_PREVIOUS_SCORE_SHARE = 0.7
_PREVIOUS_SCORE_WEIGHT = 0.5
# Below this, the articles do not cover the previous question's subject.
_MIN_PREVIOUS_CONFIDENCE = 0.25
# An adjacent passage that scores this share of the best score is quoted with the best.
_MIN_ADJACENT_SCORE_SHARE = 0.8
# A list item with this coverage, and this lead over the other items, is quoted alone.
_MIN_ITEM_COVERAGE = 0.7
_MIN_ITEM_LEAD = 0.15


class PolicyIndex:
    """An immutable index. `glossary` adds groups of equivalent terms to the built-in ones."""

    def __init__(
        self, articles: Sequence[ArticleDocument], glossary: Sequence[Sequence[str]] = ()
    ) -> None:
        segmented = [segments for segments in map(segment_article, articles) if segments]
        self._passages = [segment.passage for segments in segmented for segment in segments]
        self._bodies = {article.id: article.body for article in articles}
        self._text_hashes = np.array([hash(passage.text) for passage in self._passages])
        self._passage_indexes: dict[UUID, list[int]] = defaultdict(list)
        for index, passage in enumerate(self._passages):
            self._passage_indexes[passage.article_id].append(index)

        full_glossary = Glossary(glossary)
        self._ranker = PassageRanker(segmented, full_glossary)
        indexed = [article for article in articles if article.id in self._passage_indexes]
        phrasing_words = split_words(" ".join(text for item in indexed for text in item.phrasings))
        self._parser = QueryParser(self._ranker.words.union(phrasing_words), full_glossary)
        self._phrasings = PhrasingMatcher(indexed, full_glossary, self._parser)

    def search(self, question: str, previous_question: str | None = None) -> SearchResult:
        """Return the best passages. `previous_question` is used only for a follow-up."""
        query = self._parser.parse_question(question)
        if phrasing := self._phrasings.find_exact_match(question):
            return self._search_article(query, phrasing)
        if previous_question and (dependency := detect_dependency(query)) is not Dependency.NONE:
            result = self._search_follow_up(query, self._parser.parse_question(previous_question))
            if dependency is Dependency.REQUIRED or result.confidence >= CONFIDENCE_THRESHOLD:
                return result
        return self._search_standalone(query)

    def explain_confidence(self, question: str) -> Evidence | None:
        """Return the evidence for the best passage, or None if nothing matches `question`."""
        ranking = self._rank_passages(self._parser.parse_question(question))
        return self._collect_evidence(ranking, ranking.scores) if ranking else None

    def _rank_passages(self, query: Query) -> Ranking | None:
        if not query.terms or not self._passages:
            return None
        ranking = self._ranker.rank_passages(query)
        return ranking if ranking.scores.any() else None

    def _search_standalone(self, query: Query) -> SearchResult:
        ranking = self._rank_passages(query)
        result = self._build_result(ranking, ranking.scores) if ranking else _EMPTY_RESULT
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
        ranking = self._rank_passages(query)
        previous_ranking = self._rank_passages(previous)
        if ranking is None or previous_ranking is None:
            return _EMPTY_RESULT
        previous_result = self._build_result(previous_ranking, previous_ranking.scores)
        if previous_result.confidence < _MIN_PREVIOUS_CONFIDENCE:
            return _EMPTY_RESULT
        previous_scores = previous_ranking.scores / previous_ranking.scores.max()
        article_scores = self._ranker.spread_article_maximum(previous_scores)
        is_candidate = (article_scores >= _MIN_PREVIOUS_SCORE_SHARE) & (ranking.scores > 0)
        if not is_candidate.any():
            return SearchResult(self._select_passages(ranking.scores), 0.0)
        scores = is_candidate * (ranking.scores + _PREVIOUS_SCORE_WEIGHT * previous_scores)
        return self._build_result(ranking, scores, previous_ranking)

    def _search_article(self, query: Query, phrasing: PhrasingMatch) -> SearchResult:
        ranking = self._rank_passages(query)
        scores = ranking.scores.copy() if ranking else np.zeros(len(self._passages), np.float32)
        scores[self._passage_indexes[phrasing.article_id]] += scores.max() + 1
        return SearchResult(self._select_passages(scores), phrasing.similarity)

    def _build_result(
        self, ranking: Ranking, scores: FloatArray, previous_ranking: Ranking | None = None
    ) -> SearchResult:
        evidence = self._collect_evidence(ranking, scores)
        if previous_ranking:
            # A follow-up is short because the previous question named the subject.
            subject = collect_evidence(previous_ranking, int(scores.argmax()), evidence.margin)
            evidence = evidence._replace(
                heading_coverage=max(evidence.heading_coverage, subject.heading_coverage),
                matched_weight=max(evidence.matched_weight, subject.matched_weight),
            )
        best, *others = self._select_passages(scores)
        coverages = self._ranker.get_coverages(ranking, int(scores.argmax()))
        contender_count = (coverages > coverages.max() - _MIN_ITEM_LEAD).sum()
        if coverages.max() >= _MIN_ITEM_COVERAGE and contender_count == 1:
            best = select_list_item(best, int(coverages.argmax()), len(coverages))
        return SearchResult((best, *others), estimate_confidence(evidence))

    def _collect_evidence(self, ranking: Ranking, scores: FloatArray) -> Evidence:
        best = int(scores.argmax())
        # The same text in another article gives the same answer, so it does not compete.
        is_competitor = self._text_hashes != self._text_hashes[best]
        if (adjacent := self._find_adjacent_index(scores)) is not None:
            is_competitor[adjacent] = False
        if ranking.is_overview[best]:
            is_competitor[self._passage_indexes[self._passages[best].article_id]] = False
        margin = 1 - scores[is_competitor].max(initial=0) / scores[best]
        return collect_evidence(ranking, best, float(margin))

    def _select_passages(self, scores: FloatArray) -> tuple[Passage, ...]:
        order = np.argsort(-scores, kind="stable")[:MAX_PASSAGE_COUNT]
        adjacent = self._find_adjacent_index(scores)
        passages = [
            self._passages[index] for index in order if scores[index] > 0 and index != adjacent
        ]
        if adjacent is not None:
            body = self._bodies[passages[0].article_id]
            passages[0] = join_passages(passages[0], self._passages[adjacent], body)
        return tuple(passages)

    def _find_adjacent_index(self, scores: FloatArray) -> int | None:
        """Return the passage next to the best one that is about as likely to hold the answer."""
        best = int(scores.argmax())
        candidates = [
            index
            for index in (best - 1, best + 1)
            if 0 <= index < len(scores)
            and scores[index] > _MIN_ADJACENT_SCORE_SHARE * scores[best]
            and can_join_passages(self._passages[best], self._passages[index])
        ]
        return max(candidates, key=scores.__getitem__, default=None)

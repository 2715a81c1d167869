"""The searchable form of the published articles."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

import numpy as np

from keyhall.features.assistant.retrieval.confidence import estimate_confidence
from keyhall.features.assistant.retrieval.follow_ups import Dependency, detect_dependency
from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.inverted_index import FloatArray
from keyhall.features.assistant.retrieval.phrasings import PhrasingMatch, PhrasingMatcher
from keyhall.features.assistant.retrieval.query import GENERIC_WORDS, Query, parse_query
from keyhall.features.assistant.retrieval.ranking import PassageRanker
from keyhall.features.assistant.retrieval.segmentation import segment_article
from keyhall.features.assistant.retrieval.spelling import SpellingCorrector
from keyhall.features.assistant.retrieval.tokenization import STOP_WORDS
from keyhall.features.assistant.retrieval.types import ArticleDocument, Passage, SearchResult

MAX_PASSAGE_COUNT = 5
PREVIOUS_QUESTION_WEIGHT = 0.5
MIN_PREVIOUS_QUESTION_SCORE = 0.35

_EMPTY_RESULT = SearchResult((), 0.0)


class PolicyIndex:
    """An immutable index. `glossary` adds groups of equivalent terms to the built-in ones."""

    def __init__(
        self, articles: Sequence[ArticleDocument], glossary: Sequence[Sequence[str]] = ()
    ) -> None:
        segmented = [segments for segments in map(segment_article, articles) if segments]
        self._passages = [segment.passage for segments in segmented for segment in segments]
        self._passage_indexes: dict[UUID, list[int]] = defaultdict(list)
        for index, passage in enumerate(self._passages):
            self._passage_indexes[passage.article_id].append(index)

        self._glossary = Glossary(glossary)
        self._ranker = PassageRanker(segmented, self._glossary)
        self._phrasings = PhrasingMatcher(
            [article for article in articles if article.id in self._passage_indexes],
            self._glossary,
        )
        vocabularies = (
            self._ranker.words | self._phrasings.words,
            STOP_WORDS | GENERIC_WORDS,
            self._glossary.words,
        )
        self._corrector = SpellingCorrector(
            word for vocabulary in vocabularies for word in sorted(vocabulary)
        )

    def search(self, question: str, previous_question: str | None = None) -> SearchResult:
        """Return the best passages. `previous_question` is used only for a follow-up."""
        if not self._passages:
            return _EMPTY_RESULT
        query = parse_query(question, self._glossary, self._corrector)
        phrasing = self._phrasings.find_match(question, query)
        if phrasing:
            return self._search_article(query, phrasing)
        if previous_question:
            dependency = detect_dependency(question, query)
            if dependency is not Dependency.NONE:
                result = self._search_follow_up(query, previous_question)
                if result.confidence > 0 or dependency is Dependency.REQUIRED:
                    return result
        return self._search_standalone(query)

    def _search_standalone(self, query: Query) -> SearchResult:
        if not query.terms:
            return _EMPTY_RESULT
        ranking = self._ranker.rank_passages(query)
        confidence = estimate_confidence(ranking, ranking.scores, int(ranking.scores.argmax()))
        passages = self._select_passages(ranking.scores)
        return SearchResult(passages, confidence) if passages else _EMPTY_RESULT

    def _search_follow_up(self, query: Query, previous_question: str) -> SearchResult:
        previous = parse_query(previous_question, self._glossary, self._corrector)
        if not previous.terms or not query.terms:
            return _EMPTY_RESULT
        ranking = self._ranker.rank_passages(query)
        previous_scores = self._ranker.rank_passages(previous).scores
        scores = ranking.scores + PREVIOUS_QUESTION_WEIGHT * previous_scores
        best = int(scores.argmax())
        is_on_subject = previous_scores[best] >= MIN_PREVIOUS_QUESTION_SCORE
        confidence = estimate_confidence(ranking, scores, best) if is_on_subject else 0.0
        return SearchResult(self._select_passages(scores), confidence)

    def _search_article(self, query: Query, phrasing: PhrasingMatch) -> SearchResult:
        scores = np.zeros(len(self._passages), dtype=np.float32)
        if query.terms:
            scores = self._ranker.rank_passages(query).scores
        scores[self._passage_indexes[phrasing.article_id]] += scores.max() + 1
        return SearchResult(self._select_passages(scores), phrasing.similarity)

    def _select_passages(self, scores: FloatArray) -> tuple[Passage, ...]:
        order = np.argsort(-scores, kind="stable")[:MAX_PASSAGE_COUNT]
        return tuple(self._passages[index] for index in order if scores[index] > 0)

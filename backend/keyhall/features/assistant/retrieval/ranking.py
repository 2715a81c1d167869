"""Scores every passage by how much of a question it covers."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from keyhall.features.assistant.retrieval.answer_types import detect_stated_types
from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.inverted_index import FloatArray, InvertedIndex
from keyhall.features.assistant.retrieval.query import Query
from keyhall.features.assistant.retrieval.segmentation import Segment

# The credit for a term that is not in the best sentence, by where it is.
HEADING_CREDIT = 0.9
TITLE_CREDIT = 0.8
PASSAGE_CREDIT = 0.65
ARTICLE_CREDIT = 0.25

HEADING_BONUS = 0.1
TITLE_BONUS = 0.1
ANSWER_TYPE_BONUS = 0.12
# Keeps term weights meaningful when the knowledge base has only a few passages.
IDF_SMOOTHING = 20


@dataclass(frozen=True, slots=True)
class Ranking:
    """`scores` is per passage, `term_weights` per term, `term_matches` per term and passage."""

    scores: FloatArray
    term_weights: FloatArray
    term_matches: FloatArray


class PassageRanker:
    def __init__(self, articles: Sequence[Sequence[Segment]], glossary: Glossary) -> None:
        segments = [segment for article in articles for segment in article]
        sentences = [sentence for segment in segments for sentence in segment.sentences]
        self._sentences = InvertedIndex(sentences, glossary)
        self._headings = InvertedIndex([segment.context for segment in segments], glossary)
        self._titles = InvertedIndex(
            [first.passage.article_title for first, *_ in articles], glossary
        )
        self.words = self._sentences.words | self._headings.words | self._titles.words

        self._sentence_counts = np.array(
            [len(segment.sentences) for segment in segments], dtype=int
        )
        self._passage_starts = np.cumsum(self._sentence_counts) - self._sentence_counts
        self._passage_counts = np.array([len(article) for article in articles], dtype=int)
        self._article_starts = np.cumsum(self._passage_counts) - self._passage_counts
        self._sentence_types = np.array(
            [
                detect_stated_types(sentence, has_steps=bool(segment.passage.steps))
                for segment in segments
                for sentence in segment.sentences
            ],
            dtype=np.uint8,
        )

    def rank_passages(self, query: Query) -> Ranking:
        in_sentence = self._sentences.match_terms(query.terms)
        in_heading = self._headings.match_terms(query.terms)
        in_title = np.repeat(self._titles.match_terms(query.terms), self._passage_counts, axis=1)
        in_passage = np.maximum.reduceat(in_sentence, self._passage_starts, axis=1)
        term_matches = np.maximum(np.maximum(in_passage, in_heading), in_title)
        in_article = np.maximum.reduceat(term_matches, self._article_starts, axis=1)

        term_weights = _compute_term_weights(query, term_matches)
        shares = term_weights / term_weights.sum()
        in_context = np.maximum(
            np.maximum(HEADING_CREDIT * in_heading, TITLE_CREDIT * in_title),
            np.maximum(
                PASSAGE_CREDIT * in_passage,
                np.repeat(ARTICLE_CREDIT * in_article, self._passage_counts, axis=1),
            ),
        )
        sentence_scores = shares @ np.maximum(
            in_sentence, np.repeat(in_context, self._sentence_counts, axis=1)
        )
        has_expected_type = (self._sentence_types & int(query.expected_types)) > 0
        sentence_scores[has_expected_type] *= 1 + ANSWER_TYPE_BONUS
        scores = np.maximum.reduceat(sentence_scores, self._passage_starts)
        scores += shares @ (HEADING_BONUS * in_heading + TITLE_BONUS * in_title)
        return Ranking(scores, term_weights, term_matches)


def _compute_term_weights(query: Query, term_matches: FloatArray) -> FloatArray:
    """Scale each term's general weight by its inverse passage frequency, from 0 to 1."""
    passage_count = term_matches.shape[1] + IDF_SMOOTHING
    frequencies = np.maximum((term_matches**4).sum(axis=1), 1)
    specificity = np.log(passage_count / frequencies) / np.log(passage_count)
    return np.array([term.weight for term in query.terms] * specificity, dtype=np.float32)

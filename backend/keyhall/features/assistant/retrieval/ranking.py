"""Scores every passage by how much of a question it covers."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from keyhall.features.assistant.retrieval.answer_types import detect_stated_types
from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.inverted_index import FloatArray, InvertedIndex
from keyhall.features.assistant.retrieval.query import Query
from keyhall.features.assistant.retrieval.segmentation import Segment

# The credit for a term that is not in the sentence itself, by where it is.
HEADING_CREDIT = 0.95
TITLE_CREDIT = 0.85
PASSAGE_CREDIT = 0.55
ARTICLE_CREDIT = 0.15

HEADING_BONUS = 0.15
TITLE_BONUS = 0.18
ANSWER_TYPE_BONUS = 0.25
# An article's first passage usually gives the overview that a broad question asks for.
OVERVIEW_BONUS = 0.12
# From this similarity a title word stands for a term of the question.
MIN_TITLE_SIMILARITY = 0.7
# Keeps term weights meaningful when the knowledge base has only a few passages.
IDF_SMOOTHING = 20


@dataclass(frozen=True, slots=True)
class Ranking:
    """The match of `query` with every passage. The passage is each array's last axis."""

    query: Query
    term_weights: FloatArray
    term_matches: FloatArray
    heading_matches: FloatArray
    title_matches: FloatArray
    # The coverage of every sentence; the only array whose last axis is not the passage.
    coverages: FloatArray
    # The coverage of each passage's best sentence.
    sentence_coverages: FloatArray
    # The same, among the sentences that state the expected type of fact.
    typed_coverages: FloatArray
    # The question only names the article, so its other passages are no competitors.
    is_overview: NDArray[np.bool_]
    scores: FloatArray


class PassageRanker:
    def __init__(self, articles: Sequence[Sequence[Segment]], glossary: Glossary) -> None:
        """`articles` holds the segments of each article; none may be empty."""
        segments = [segment for article in articles for segment in article]
        sentences = [sentence for segment in segments for sentence in segment.sentences]
        titles = [article[0].passage.article_title for article in articles]
        self._sentences = InvertedIndex(sentences, glossary)
        self._headings = InvertedIndex([segment.context for segment in segments], glossary)
        self._titles = InvertedIndex(titles, glossary)
        self.words = self._sentences.words | self._headings.words | self._titles.words

        self._sentence_counts = np.array([len(segment.sentences) for segment in segments], int)
        self._passage_starts = np.cumsum(self._sentence_counts) - self._sentence_counts
        self._passage_counts = np.array([len(article) for article in articles], int)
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
        """Score each passage by its best sentence. `query` must have at least one term."""
        in_sentence = self._sentences.match_terms(query.terms)
        in_heading = self._headings.match_terms(query.terms)
        in_title = np.repeat(self._titles.match_terms(query.terms), self._passage_counts, axis=1)
        in_passage = np.maximum.reduceat(in_sentence, self._passage_starts, axis=1)
        term_matches = np.maximum(np.maximum(in_passage, in_heading), in_title)
        in_article = self.spread_article_maximum(term_matches)
        in_context = np.maximum(
            np.maximum(HEADING_CREDIT * in_heading, TITLE_CREDIT * in_title),
            np.maximum(PASSAGE_CREDIT * in_passage, ARTICLE_CREDIT * in_article),
        )

        term_weights = _compute_term_weights(query, term_matches)
        shares = term_weights / term_weights.sum()
        coverages = shares @ np.maximum(
            in_sentence, np.repeat(in_context, self._sentence_counts, axis=1)
        )
        is_expected_type = (self._sentence_types & int(query.expected_types)) > 0
        sentence_coverages = np.maximum.reduceat(coverages, self._passage_starts)
        typed_coverages = np.maximum.reduceat(coverages * is_expected_type, self._passage_starts)

        scores = np.maximum(sentence_coverages, (1 + ANSWER_TYPE_BONUS) * typed_coverages)
        scores += shares @ (HEADING_BONUS * in_heading + TITLE_BONUS * in_title)
        title_term_counts = (in_title >= MIN_TITLE_SIMILARITY).sum(axis=0)
        names_article = title_term_counts == len(query.terms)
        is_overview = names_article & (not query.expected_types)
        has_bonus = is_overview | (names_article & (typed_coverages > 0))
        scores[self._article_starts] += OVERVIEW_BONUS * has_bonus[self._article_starts]
        return Ranking(
            query=query,
            term_weights=term_weights,
            term_matches=term_matches,
            heading_matches=in_heading,
            title_matches=in_title,
            coverages=coverages,
            sentence_coverages=sentence_coverages,
            typed_coverages=typed_coverages,
            is_overview=is_overview,
            scores=scores,
        )

    def get_coverages(self, ranking: Ranking, passage_index: int) -> FloatArray:
        """Return the coverage of each sentence or list item of one passage."""
        start = self._passage_starts[passage_index]
        return ranking.coverages[start : start + self._sentence_counts[passage_index]]

    def spread_article_maximum(self, values: FloatArray) -> FloatArray:
        """Replace each passage's value with the greatest value in its article."""
        maxima = np.maximum.reduceat(values, self._article_starts, axis=-1)
        return np.repeat(maxima, self._passage_counts, axis=-1)


def _compute_term_weights(query: Query, term_matches: FloatArray) -> FloatArray:
    """Scale each term's general weight by its inverse passage frequency, from 0 to 1."""
    passage_count = term_matches.shape[1] + IDF_SMOOTHING
    # The fourth power counts a synonym as half an occurrence and a loose relative as almost none.
    frequencies = np.maximum(np.square(np.square(term_matches)).sum(axis=1), 1)
    specificity = np.log(passage_count / frequencies) / np.log(passage_count)
    return np.array([term.weight for term in query.terms] * specificity, dtype=np.float32)

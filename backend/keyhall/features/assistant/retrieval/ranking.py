"""Scores passages by how much of a question they cover.

A cheap estimate for every passage selects the candidate articles. Only their sentences are
scored, so the work hardly grows with the number of articles.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from keyhall.features.assistant.retrieval.answer_types import (
    detect_heading_types,
    detect_stated_types,
)
from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.inverted_index import InvertedIndex
from keyhall.features.assistant.retrieval.partition import FloatArray, IndexArray, Partition
from keyhall.features.assistant.retrieval.query import Query
from keyhall.features.assistant.retrieval.segmentation import Segment
from keyhall.features.assistant.retrieval.types import Passage

CANDIDATE_ARTICLE_COUNT = 20

# The credit for a term that is not in the sentence itself, by where it is.
HEADING_CREDIT = 0.95
TITLE_CREDIT = 0.85
PASSAGE_CREDIT = 0.55
ARTICLE_CREDIT = 0.15
# "Desk" in "front desk" may have another sense than "desk" alone.
EMBEDDED_WORD_CREDIT = 0.75

HEADING_BONUS = 0.15
TITLE_BONUS = 0.18
ANSWER_TYPE_BONUS = 0.25
# For a heading that announces the expected type of fact, as "Cost" does an amount.
HEADING_TYPE_BONUS = 0.3
# An article's first passage usually gives the overview that a broad question asks for.
OVERVIEW_BONUS = 0.12
# From this similarity a title word stands for a term of the question.
MIN_TITLE_SIMILARITY = 0.7
# Keeps term weights meaningful when the knowledge base has only a few passages.
IDF_SMOOTHING = 20


@dataclass(frozen=True, slots=True)
class Ranking:
    """The match of `query` with `passages`. The passage is each array's last axis."""

    query: Query
    article_indexes: IndexArray
    passages: list[Passage]
    passages_by_article: Partition
    sentences_by_passage: Partition
    term_weights: FloatArray
    # The best similarity of each term in any article, candidate or not.
    best_similarities: FloatArray
    term_matches: FloatArray
    heading_matches: FloatArray
    title_matches: FloatArray
    # The coverage of every sentence of `passages`.
    coverages: FloatArray
    # The coverage of each passage's best sentence.
    sentence_coverages: FloatArray
    # The same, among the sentences that state the expected type of fact.
    typed_coverages: FloatArray
    # The question only names the article, so its other passages are no competitors. If it asks
    # for a type of fact, this holds only for a first passage that states one.
    is_overview: NDArray[np.bool_]
    scores: FloatArray


class PassageRanker:
    def __init__(self, articles: Sequence[Sequence[Segment]], glossary: Glossary) -> None:
        """`articles` holds the segments of each article; none may be empty."""
        segments = [segment for article in articles for segment in article]
        sentences = [sentence for segment in segments for sentence in segment.sentences]
        titles = [article[0].passage.article_title for article in articles]
        self._passages = [segment.passage for segment in segments]
        self._sentences = InvertedIndex(sentences, glossary, EMBEDDED_WORD_CREDIT)
        self._headings = InvertedIndex(
            [segment.context for segment in segments], glossary, EMBEDDED_WORD_CREDIT
        )
        self._titles = InvertedIndex(titles, glossary)
        self.words = self._sentences.words | self._headings.words | self._titles.words

        self._sentences_by_passage = Partition([len(segment.sentences) for segment in segments])
        self._passages_by_article = Partition([len(article) for article in articles])
        self._heading_types = np.array(
            [detect_heading_types(passage.heading or "") for passage in self._passages], np.uint8
        )
        self._sentence_types = np.array(
            [
                detect_stated_types(sentence, has_steps=bool(segment.passage.steps))
                for segment in segments
                for sentence in segment.sentences
            ],
            dtype=np.uint8,
        )

    def rank_passages(self, query: Query, article_indexes: IndexArray | None = None) -> Ranking:
        """Score the passages of the likeliest articles, or of `article_indexes`.

        A passage scores by its best sentence. `query` must have at least one term.
        """
        in_passage = self._sentences.match_groups(query.terms, self._sentences_by_passage)
        in_heading = self._headings.match_terms(query.terms)
        in_title = self._passages_by_article.repeat_values(self._titles.match_terms(query.terms))
        term_matches = np.maximum(np.maximum(in_passage, in_heading), in_title)
        term_weights = _compute_term_weights(query, term_matches)
        best_similarities = term_matches.max(axis=1)
        shares = term_weights / term_weights.sum()
        bonuses = HEADING_BONUS * shares @ in_heading + TITLE_BONUS * shares @ in_title
        if article_indexes is None:
            article_indexes = self._select_articles(shares @ term_matches + bonuses)

        passage_indexes, articles = self._passages_by_article.select_groups(article_indexes)
        sentence_indexes, passages = self._sentences_by_passage.select_groups(passage_indexes)
        in_passage, in_heading, in_title, term_matches = (
            matrix[:, passage_indexes]
            for matrix in (in_passage, in_heading, in_title, term_matches)
        )
        in_sentence = self._sentences.match_terms(query.terms)[:, sentence_indexes]
        in_article = articles.spread_maxima(term_matches)
        in_context = np.maximum(
            np.maximum(HEADING_CREDIT * in_heading, TITLE_CREDIT * in_title),
            np.maximum(PASSAGE_CREDIT * in_passage, ARTICLE_CREDIT * in_article),
        )
        coverages = shares @ np.maximum(in_sentence, passages.repeat_values(in_context))
        is_expected_type = (self._sentence_types[sentence_indexes] & int(query.expected_types)) > 0
        sentence_coverages = passages.compute_maxima(coverages)
        typed_coverages = passages.compute_maxima(coverages * is_expected_type)

        scores = np.maximum(sentence_coverages, (1 + ANSWER_TYPE_BONUS) * typed_coverages)
        is_announced = (self._heading_types[passage_indexes] & int(query.expected_types)) > 0
        scores += HEADING_TYPE_BONUS * typed_coverages * is_announced
        scores += bonuses[passage_indexes]
        is_first = np.zeros(len(scores), np.bool_)
        is_first[articles.starts] = True
        is_overview = in_title.min(axis=0) >= MIN_TITLE_SIMILARITY
        if query.expected_types:
            is_overview &= is_first & (typed_coverages > 0)
        scores += OVERVIEW_BONUS * (is_overview & is_first)
        return Ranking(
            query=query,
            article_indexes=article_indexes,
            passages=[self._passages[index] for index in passage_indexes.tolist()],
            passages_by_article=articles,
            sentences_by_passage=passages,
            term_weights=term_weights,
            best_similarities=best_similarities,
            term_matches=term_matches,
            heading_matches=in_heading,
            title_matches=in_title,
            coverages=coverages,
            sentence_coverages=sentence_coverages,
            typed_coverages=typed_coverages,
            is_overview=is_overview,
            scores=scores,
        )

    def _select_articles(self, passage_scores: FloatArray) -> IndexArray:
        article_scores = self._passages_by_article.compute_maxima(passage_scores)
        return np.sort(np.argsort(-article_scores, kind="stable")[:CANDIDATE_ARTICLE_COUNT])


def _compute_term_weights(query: Query, term_matches: FloatArray) -> FloatArray:
    """Scale each term's general weight by its inverse passage frequency, from 0 to 1."""
    passage_count = term_matches.shape[1] + IDF_SMOOTHING
    # The fourth power counts a synonym as half an occurrence and a loose relative as almost none.
    frequencies = np.maximum(np.square(np.square(term_matches)).sum(axis=1), 1)
    specificity = np.log(passage_count / frequencies) / np.log(passage_count)
    return np.array([term.weight for term in query.terms] * specificity, dtype=np.float32)

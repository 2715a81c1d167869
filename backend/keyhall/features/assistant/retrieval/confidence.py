"""Estimates whether the best passage answers the question, by logistic regression."""

import math
import re
from typing import NamedTuple

import numpy as np

from keyhall.features.assistant.retrieval.answer_types import AnswerType
from keyhall.features.assistant.retrieval.quotes import find_adjacent_index
from keyhall.features.assistant.retrieval.ranking import Ranking

_MAX_TYPE_SHORTFALL = 0.5
_MAX_MARGIN = 0.4
_MAX_UNKNOWN_WEIGHT = 1.5
# The tuning sets have few shorter questions, and a keyword ("splits") must not be penalized.
_MIN_WORD_COUNT = 6
_MAX_WORD_COUNT = 15
_MIN_KNOWN_SIMILARITY = 0.45
_QUESTION_START = re.compile(
    r"(?:whats?|how|who|which|where|when|why|is|are|do|does|can|will|should|may)\b"
)


class Evidence(NamedTuple):
    """The inputs of the regression. Shares and flags run from 0 to 1."""

    # The share of the question's weight that the best sentence and its context match, squared.
    squared_coverage: float
    # The share that the whole passage, its heading and its title match. What exceeds the
    # sentence's coverage is scattered over other sentences, and counts against the passage.
    passage_coverage: float
    # The share that the heading or title matches.
    heading_coverage: float
    # The matched weight on a log scale: three matched terms prove more than one.
    matched_weight: float
    # The weight of subject words that no article has, even as a synonym.
    unknown_weight: float
    # The same as a share of the question.
    unknown_share: float
    # The relative lead over the best competing passage.
    margin: float
    # The question asks for an amount, time, number or name that the sentence does not state.
    lacks_expected_fact: float
    # The question asks how to do something and the passage has no steps.
    lacks_expected_steps: float
    # The text describes a situation, so some of its words are incidental.
    is_statement: float
    # The word count on a log scale: a longer question has more incidental words.
    question_length: float


# Printed by `python -m benchmarks.assistant_calibration`; refit after a change to the ranking.
_INTERCEPT = -8.66
_COEFFICIENTS = Evidence(
    squared_coverage=7.91,
    passage_coverage=-5.95,
    heading_coverage=3.46,
    matched_weight=3.66,
    unknown_weight=-0.53,
    unknown_share=-3.55,
    margin=5.11,
    lacks_expected_fact=-5.74,
    lacks_expected_steps=-1.29,
    is_statement=1.05,
    question_length=1.88,
)


def _compute_margin(ranking: Ranking) -> float:
    """Return the relative lead of the best passage over its best competitor."""
    scores = ranking.scores
    best = int(scores.argmax())
    # The same text in another article gives the same answer, so it does not compete.
    best_text = ranking.passages[best].text
    is_competitor = np.array([passage.text != best_text for passage in ranking.passages])
    if (adjacent := find_adjacent_index(ranking)) is not None:
        is_competitor[adjacent] = False
    if ranking.is_overview[best]:
        article_indexes = ranking.passages_by_article.group_indexes
        is_competitor &= article_indexes != article_indexes[best]
    return float(1 - scores[is_competitor].max(initial=0) / scores[best])


def collect_evidence(ranking: Ranking) -> Evidence:
    """Describe the passage with the best score."""
    passage_index = int(ranking.scores.argmax())
    query, weights = ranking.query, ranking.term_weights
    shares = weights / weights.sum()
    matches = ranking.term_matches[:, passage_index]
    heading_matches = np.maximum(
        ranking.heading_matches[:, passage_index], ranking.title_matches[:, passage_index]
    )
    is_generic = np.array([term.is_generic for term in query.terms])
    is_unknown = ~is_generic & (ranking.best_similarities < _MIN_KNOWN_SIMILARITY)
    coverage = float(ranking.sentence_coverages[passage_index])
    type_shortfall = 0.0
    if query.expected_types and coverage > 0:
        typed_share = float(ranking.typed_coverages[passage_index]) / coverage
        type_shortfall = min((1 - typed_share) / _MAX_TYPE_SHORTFALL, 1)
    expects_steps = query.expected_types is AnswerType.PROCEDURE
    return Evidence(
        squared_coverage=coverage**2,
        passage_coverage=float(shares @ matches),
        heading_coverage=float(shares @ heading_matches),
        matched_weight=math.log1p(weights @ matches),
        unknown_weight=min(float(weights @ is_unknown), _MAX_UNKNOWN_WEIGHT),
        unknown_share=float(shares @ is_unknown),
        margin=min(_compute_margin(ranking), _MAX_MARGIN),
        lacks_expected_fact=0.0 if expects_steps else type_shortfall,
        lacks_expected_steps=type_shortfall if expects_steps else 0.0,
        is_statement=float(_QUESTION_START.match(query.text) is None),
        question_length=math.log(min(max(len(query.stems), _MIN_WORD_COUNT), _MAX_WORD_COUNT)),
    )


def estimate_confidence(evidence: Evidence) -> float:
    logit = _INTERCEPT + float(np.dot(_COEFFICIENTS, evidence))
    return 1 / (1 + math.exp(-logit))

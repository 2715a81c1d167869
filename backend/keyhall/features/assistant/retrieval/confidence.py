"""Estimates the probability that the best passage answers the question."""

import math

import numpy as np

from keyhall.features.assistant.retrieval.inverted_index import FloatArray
from keyhall.features.assistant.retrieval.ranking import Ranking

CONFIDENCE_THRESHOLD = 0.6


def estimate_confidence(ranking: Ranking, scores: FloatArray, passage_index: int) -> float:
    weights = ranking.term_weights
    matches = ranking.term_matches[:, passage_index]
    coverage = float(weights @ matches / weights.sum())
    unknown_weight = float(weights @ (ranking.term_matches.max(axis=1) == 0))
    margin = float(scores[passage_index] - np.delete(scores, passage_index).max(initial=0))
    logit = -4.5 + 7 * coverage + 6 * min(margin, 0.3) - 1.5 * unknown_weight
    return 1 / (1 + math.exp(-logit))

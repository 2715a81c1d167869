"""Turns a question into weighted terms, each with the article terms that may stand for it."""

from dataclasses import dataclass

from keyhall.features.assistant.retrieval.answer_types import AnswerType, detect_expected_types
from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.spelling import SpellingCorrector
from keyhall.features.assistant.retrieval.tokenization import (
    STOP_WORDS,
    read_data_words,
    split_words,
    stem_word,
)

MAX_WORD_COUNT = 80
GENERIC_WORD_WEIGHT = 0.35

GENERIC_WORDS = read_data_words("generic_words.txt")
_GENERIC_STEMS = frozenset(map(stem_word, GENERIC_WORDS))


@dataclass(frozen=True, slots=True)
class QueryTerm:
    """`weight` is how much the word says in general English, whatever the articles contain."""

    stem: str
    weight: float
    alternatives: dict[str, float]


@dataclass(frozen=True, slots=True)
class Query:
    terms: tuple[QueryTerm, ...]
    expected_types: AnswerType


def parse_query(question: str, glossary: Glossary, corrector: SpellingCorrector) -> Query:
    words = [corrector.correct_word(word) for word in split_words(question)[:MAX_WORD_COUNT]]
    stems = [stem_word(word) for word in words]
    weights = [get_word_weight(word) for word in words]
    alternatives = [dict(glossary.expand_term(stem)) for stem in stems]

    for phrase, indexes in glossary.find_phrases(stems):
        head = max(indexes, key=weights.__getitem__)
        weights[head] = max(weights[head], GENERIC_WORD_WEIGHT)
        for index in indexes:
            for term, similarity in glossary.expand_term(phrase).items():
                alternatives[index][term] = max(similarity, alternatives[index].get(term, 0.0))

    terms = {
        stem: QueryTerm(stem, weight, term_alternatives)
        for stem, weight, term_alternatives in zip(stems, weights, alternatives, strict=True)
        if weight > 0
    }
    return Query(tuple(terms.values()), detect_expected_types(" ".join(words)))


def get_word_weight(word: str) -> float:
    if word in STOP_WORDS:
        return 0.0
    if word[0].isdigit() or stem_word(word) in _GENERIC_STEMS:
        return GENERIC_WORD_WEIGHT
    return 1.0

"""Turns a question into weighted terms, each with the article terms that may stand for it."""

import re
from collections.abc import Set
from dataclasses import dataclass

from keyhall.features.assistant.retrieval.answer_types import AnswerType, detect_expected_types
from keyhall.features.assistant.retrieval.glossary import SYNONYM_SIMILARITY, Glossary
from keyhall.features.assistant.retrieval.spelling import SpellingCorrector
from keyhall.features.assistant.retrieval.tokenization import (
    STOP_WORDS,
    read_data_words,
    split_words,
    stem_word,
)

MAX_QUESTION_LENGTH = 300
GENERIC_WORD_WEIGHT = 0.4
MIN_PHRASE_WEIGHT = 0.9
MAX_PHRASE_WEIGHT = 1.5
# "Card" alone is weak evidence for a question about a "credit card".
PHRASE_PART_CREDIT = 0.55
# If the articles use the word itself, a synonym in them more often has another sense.
KNOWN_WORD_SYNONYM_CREDIT = 0.8

# Longer or mixed tokens, such as "1099" and "401k", are names.
_QUANTITY = re.compile(r"\d{1,3}(?:[.,]\d+)*(?:st|nd|rd|th|am|pm)?|\d+00|\d\d?k|\d+0k")

# "How do splits work?" and "What is the policy on splits?" both ask about "splits".
_FRAMING = re.compile(
    r"^\W*how do(?:es)? (?!(?:i|we|you)\b)(?P<subject>.+) work\W*$"
    r"|(?:\bwhat(?:['’]?s| is| are) )?(?:\b(?:the|our) )?(?:\b(?:company|office) )?"
    r"\b(?:polic(?:y|ies)|rules?|deal) (?:on|about|regarding)\b",
    re.IGNORECASE,
)

# "E&O cost" and "price of a desk" are short for "how much is …".
_PRICE_KEYWORDS = re.compile(
    r"^(?:(?:cost|price) (?:of|for) (?P<after>.+)"
    r"|(?P<before>\S+(?: \S+)?) (?:cost|price|amount))\W*$",
    re.IGNORECASE,
)

_SENTENCE_BREAK = re.compile(r"(?<=[.!?])\s+|\n")

_GENERIC_WORDS = read_data_words("generic_words.txt")
_GENERIC_STEMS = frozenset(map(stem_word, _GENERIC_WORDS))


@dataclass(slots=True)
class QueryTerm:
    """A word of the question. `weight` is how much it says, whatever the articles contain."""

    stem: str
    weight: float
    is_generic: bool
    alternatives: dict[str, float]


@dataclass(frozen=True, slots=True)
class Query:
    """`text` and `stems` hold every word after spelling correction; `terms` omits stop words."""

    text: str
    stems: tuple[str, ...]
    terms: tuple[QueryTerm, ...]
    expected_types: AnswerType


class QueryParser:
    def __init__(self, article_words: Set[str], glossary: Glossary) -> None:
        self._glossary = glossary
        self._article_stems = frozenset(map(stem_word, article_words))
        vocabularies = (article_words, STOP_WORDS | _GENERIC_WORDS, glossary.words)
        self._corrector = SpellingCorrector(
            word for vocabulary in vocabularies for word in sorted(vocabulary)
        )

    def parse_question(self, question: str) -> Query:
        subject = _FRAMING.sub(r"\g<subject>", _shorten_message(question))
        subject = _PRICE_KEYWORDS.sub(r"how much is \g<before>\g<after>", subject)
        words = [self._corrector.correct_word(word) for word in split_words(subject)]
        terms = [self._build_term(word) for word in words]
        stems = tuple(term.stem for term in terms)
        phrases = list(self._glossary.find_phrases(stems))
        for index in {index for _, indexes in phrases for index in indexes}:
            terms[index].alternatives = _scale_similarities(
                terms[index].alternatives, PHRASE_PART_CREDIT
            )
        for phrase, indexes in phrases:
            _apply_phrase(terms[indexes.start : indexes.stop], self._glossary.expand_term(phrase))
        unique_terms = {term.stem: term for term in terms if term.weight > 0}
        text = " ".join(words)
        return Query(text, stems, tuple(unique_terms.values()), detect_expected_types(text))

    def _build_term(self, word: str) -> QueryTerm:
        stem = stem_word(word)
        weight = _get_word_weight(word)
        alternatives = self._glossary.expand_term(stem)
        if stem in self._article_stems:
            alternatives = {
                term: similarity * KNOWN_WORD_SYNONYM_CREDIT
                if term != stem and not _is_synonymous_phrase(term, similarity)
                else similarity
                for term, similarity in alternatives.items()
            }
        return QueryTerm(stem, weight, is_generic=weight < 1, alternatives=alternatives)


def _shorten_message(text: str) -> str:
    """Reduce a text over `MAX_QUESTION_LENGTH` to its questions, which may follow a long story."""
    if len(text) <= MAX_QUESTION_LENGTH:
        return text
    questions = [sentence for sentence in _SENTENCE_BREAK.split(text) if sentence.endswith("?")]
    return (" ".join(questions) or text)[:MAX_QUESTION_LENGTH]


def _get_word_weight(word: str) -> float:
    if word in STOP_WORDS:
        return 0.0
    if _QUANTITY.fullmatch(word) or stem_word(word) in _GENERIC_STEMS:
        return GENERIC_WORD_WEIGHT
    return 1.0


def _is_synonymous_phrase(term: str, similarity: float) -> bool:
    """A phrase has one sense: "errors and omissions" always means "E&O"."""
    return " " in term and similarity >= SYNONYM_SIMILARITY


def _scale_similarities(alternatives: dict[str, float], factor: float) -> dict[str, float]:
    return {term: factor * similarity for term, similarity in alternatives.items()}


def _apply_phrase(terms: list[QueryTerm], alternatives: dict[str, float]) -> None:
    """Let `alternatives` stand for each of a phrase's `terms`, and weigh them as one concept."""
    if not any(term.weight for term in terms):
        terms[0].weight = GENERIC_WORD_WEIGHT
    total_weight = sum(term.weight for term in terms)
    scale = min(max(total_weight, MIN_PHRASE_WEIGHT), MAX_PHRASE_WEIGHT) / total_weight
    for term in terms:
        term.weight *= scale
        for alternative, similarity in alternatives.items():
            term.alternatives[alternative] = max(similarity, term.alternatives.get(alternative, 0))

"""Classifies wording by the terms in vocabulary.toml."""

import re
import tomllib
from enum import StrEnum
from importlib.resources import files

MAX_TERM_WORD_COUNT = 3
WORD = re.compile(r"[^\W_]+(?:/[^\W_]*)?|[^\w\s\"“”()*&+,.:;!?/–—-]")


class TermClass(StrEnum):
    INTERIOR = "interior"
    OUTDOOR = "outdoor"
    OTHER = "other"
    CONDITION = "condition"
    PLACE = "place"
    MODIFIER = "modifier"
    CONNECTOR = "connector"
    REQUEST = "request"


TERMS_BY_SECTION = {
    section: [term.strip() for term in terms.split(",")]
    for section, terms in tomllib.loads(
        (files(__package__) / "vocabulary.toml").read_text("utf-8")
    ).items()
}
# A term that is listed twice has the earlier class.
CLASSES_BY_TERM = {
    term: term_class for term_class in reversed(TermClass) for term in TERMS_BY_SECTION[term_class]
}
UNCOUNTABLE_NOUNS = frozenset(TERMS_BY_SECTION["uncountable"])


def find_term_class(words: list[str]) -> TermClass | None:
    term = " ".join(words)
    forms = (term, term.removesuffix("s"), term.removesuffix("es"))
    return next((CLASSES_BY_TERM[form] for form in forms if form in CLASSES_BY_TERM), None)


def classify_terms(text: str) -> list[TermClass] | None:
    """Return the class of each term in `text`, or None if it has a word that is not listed."""
    words = WORD.findall(re.sub("['’]", "", text.lower()))
    classes = []
    while words:
        for word_count in range(min(len(words), MAX_TERM_WORD_COUNT), 0, -1):
            if term_class := find_term_class(words[:word_count]):
                break
        else:
            return None
        classes.append(term_class)
        words = words[word_count:]
    return classes

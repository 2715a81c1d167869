"""Decides how far a question relies on the one before it."""

import re
from enum import Enum, auto

from keyhall.features.assistant.retrieval.query import Query
from keyhall.features.assistant.retrieval.tokenization import stem_word

_MAX_FOLLOW_UP_WEIGHT = 2.8
_MAX_FOLLOW_UP_WORD_COUNT = 9
# "What is the fee?" names an attribute but not whose it is.
_ATTRIBUTE_STEMS = frozenset(
    map(
        stem_word,
        ["charge", "cost", "deadline", "exception", "fee", "form", "penalty", "price", "rate"],
    )
)
_FILLER = r"(?:(?:ok|okay|thanks|so|great) )*"
_CONNECTIVE = re.compile(rf"{_FILLER}(?:and|but|also|then|what if|(?:what|how) about)\b")
_FRAGMENT = re.compile(
    rf"{_FILLER}(?:(?:and|but|also|then) )*(?:(?:what|how) about )?"
    r"(?:for|on|in|with|without|after|before|during)\b(?!.* (?:what|how|when|who|can|do|is)\b)"
)
_PRONOUN = re.compile(r"\b(?:it|that|this|they|them|those|these|ones?)\b")
# In "is it ok to…", "this week" and "do they allow…" the pronoun refers to nothing said earlier.
_EXPLETIVE = re.compile(
    r"\b(?:is|does|will) it (?:\w+ ){1,2}(?:to|if|that)\b|\bis (?:that|it) (?:ok|okay|allowed)$"
    r"|\b(?:this|that|one) (?:day|week|weekend|month|quarter|year)\b|\bthey (?:allow|let|offer)\b"
)


class Dependency(Enum):
    NONE = auto()
    # "What's the deductible?" stands alone, but the previous subject may settle a doubt.
    FALLBACK = auto()
    # "What about parking?" may continue the subject or start a new one.
    OPTIONAL = auto()
    # "And for leases?" and "How much is it?" mean nothing alone.
    REQUIRED = auto()


def detect_dependency(query: Query) -> Dependency:
    weight = sum(term.weight for term in query.terms)
    if weight > _MAX_FOLLOW_UP_WEIGHT or len(query.stems) > _MAX_FOLLOW_UP_WORD_COUNT:
        return Dependency.NONE
    subject_count = sum(
        not term.is_generic and term.stem not in _ATTRIBUTE_STEMS for term in query.terms
    )
    has_pronoun = _PRONOUN.search(_EXPLETIVE.sub("", query.text)) is not None
    is_bare = subject_count == 0 and (has_pronoun or len(query.terms) <= 1)
    if is_bare or _FRAGMENT.match(query.text) or (has_pronoun and subject_count == 1):
        return Dependency.REQUIRED
    if has_pronoun or subject_count == 0 or _CONNECTIVE.match(query.text):
        return Dependency.OPTIONAL
    return Dependency.FALLBACK if subject_count == 1 else Dependency.NONE

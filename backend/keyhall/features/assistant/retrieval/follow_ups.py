"""Decides how far a question relies on the one before it."""

import re
from enum import Enum, auto

from keyhall.features.assistant.retrieval.query import Query

_MAX_FOLLOW_UP_WEIGHT = 2.8
_FILLER = r"^\W*(?:(?:ok|okay|thanks|so|great|and|but|also|then)\b\W*)*"
_CONNECTIVE = re.compile(
    r"^\W*(?:(?:ok|okay|thanks|so|great)\W+)*(?:and|but|also|then|what if|(?:what|how) about)\b"
)
_FRAGMENT = re.compile(
    rf"{_FILLER}(?:(?:what|how) about )?(?:for|on|in|with|without|after|before|during|if)\b"
)
_PRONOUN = re.compile(r"\b(?:it|that|this|they|them|those|these|ones?)\b")
# In "is it ok to…" the pronoun refers to nothing.
_EXPLETIVE = re.compile(r"\b(?:is it|it is|it's|does it|will it) (?:\w+ ){1,2}(?:to|if|for|that)\b")


class Dependency(Enum):
    NONE = auto()
    # "What about parking?" may continue the subject or start a new one.
    OPTIONAL = auto()
    # "And for leases?" and "How much is it?" mean nothing alone.
    REQUIRED = auto()


def detect_dependency(question: str, query: Query) -> Dependency:
    weights = [term.weight for term in query.terms]
    if sum(weights) > _MAX_FOLLOW_UP_WEIGHT:
        return Dependency.NONE
    text = question.lower()
    subject_count = sum(weight >= 1 for weight in weights)
    has_pronoun = _PRONOUN.search(_EXPLETIVE.sub("", text)) is not None
    if subject_count == 0 or _FRAGMENT.match(text) or (has_pronoun and subject_count == 1):
        return Dependency.REQUIRED
    if has_pronoun or _CONNECTIVE.match(text):
        return Dependency.OPTIONAL
    return Dependency.NONE

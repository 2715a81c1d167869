"""Finds the space that normalized text names."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from rapidfuzz.distance import OSA

GENERIC_WORDS = frozenset(
    {"the", "room", "meeting", "conference", "office", "space", "kit", "area", "desk", "and"}
)
MIN_FUZZY_LENGTH = 8
# One word of a name counts only as the object of a request: "for a closing" names no room.
PARTIAL_NAME_CONTEXT = re.compile(
    r"(?:^|(?<!for )\bthe|\b(?:book|reserve|need|grab|get|in|use|borrow)(?: an?)?)$"
)
UNKNOWN_NAME = re.compile(r"(?<!\ba )\broom ([b-hj-z]|\d{3})\b")


@dataclass(frozen=True)
class SpaceMatch:
    space_id: UUID | None
    remainder: str
    unknown_name: str | None = None


def is_full_name(words: list[str], name_words: list[str]) -> bool:
    candidate, name = "".join(words), "".join(name_words)
    # One character tells "Conference Room A" from "Conference Room B", so those get no tolerance.
    allows_typo = len(name) >= MIN_FUZZY_LENGTH and all(
        word.isalpha() and len(word) > 2 for word in name_words
    )
    if allows_typo and all(len(word) > 2 for word in words):
        return OSA.distance(candidate, name, score_cutoff=1) <= 1
    return candidate == name


def find_full_name(words: list[str], name_words: list[str]) -> slice | None:
    for length in (len(name_words), len(name_words) + 1, len(name_words) - 1):
        for start in range(len(words) - length + 1):
            # In "a room a week from today" the second "a" is an article.
            is_indefinite = name_words[-1] == "a" and words[start - 1 : start] == ["a"]
            span = slice(start, start + length)
            if length and not is_indefinite and is_full_name(words[span], name_words):
                return span
    return None


def join_remainder(words: list[str], span: slice) -> str:
    return " ".join([*words[: span.start], *words[span.stop :]])


def extract_space(text: str, normalized_names: Mapping[UUID, str]) -> SpaceMatch:
    words = text.split()
    names = {
        space_id: name_words
        for space_id, name in normalized_names.items()
        if (name_words := name.removeprefix("the ").split())
    }
    # An exact name precedes one with a typo, and "Room A East" precedes "Room A".
    for space_id in sorted(
        names, key=lambda key: (" ".join(names[key]) not in text, -len("".join(names[key])))
    ):
        if span := find_full_name(words, names[space_id]):
            return SpaceMatch(space_id, join_remainder(words, span))
    if match := UNKNOWN_NAME.search(text):
        return SpaceMatch(None, UNKNOWN_NAME.sub(" ", text), match[0].title())
    for index, word in enumerate(words):
        if word in GENERIC_WORDS or len(word) < 3 or not word.isalpha():
            continue
        space_ids = [space_id for space_id, name_words in names.items() if word in name_words]
        if len(space_ids) == 1 and PARTIAL_NAME_CONTEXT.search(" ".join(words[:index])):
            return SpaceMatch(space_ids[0], join_remainder(words, slice(index, index + 1)))
    return SpaceMatch(None, text)

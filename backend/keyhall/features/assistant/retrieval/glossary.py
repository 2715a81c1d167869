"""Equivalent and related terms: the built-in vocabulary plus the brokerage's own groups."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import cache

from keyhall.features.assistant.retrieval.tokenization import (
    build_term,
    read_data_lines,
    split_words,
)

SYNONYM_SIMILARITY = 0.92
RELATED_SIMILARITY = 0.85
REVERSE_RELATED_SIMILARITY = 0.4

_FILE_NAMES = ("glossary_real_estate.txt", "glossary_office.txt", "glossary_everyday.txt")

Similarities = dict[str, dict[str, float]]


class Glossary:
    """Maps a term of a question to the terms that may stand for it in an article."""

    def __init__(self, custom_groups: Sequence[Sequence[str]]) -> None:
        self._built_in, built_in_words = _load_built_in_glossary()
        self._custom: Similarities = defaultdict(dict)
        for group in custom_groups:
            terms = _build_terms(group)
            _link_terms(self._custom, terms, terms, 1.0)
        self.words = built_in_words.union(
            word for group in custom_groups for entry in group for word in split_words(entry)
        )
        self._terms = self._built_in.keys() | self._custom.keys()
        self._phrase_prefixes = {
            term[:index] for term in self._terms for index, char in enumerate(term) if char == " "
        }

    def expand_term(self, term: str) -> dict[str, float]:
        """Return the similarity, from 0 to 1, of each alternative of `term`, itself included."""
        return self._built_in.get(term, {}) | self._custom.get(term, {}) | {term: 1.0}

    def get_synonyms(self, term: str) -> set[str]:
        """Return `term` and its equivalents, without the terms that are only related."""
        similarities = self.expand_term(term)
        return {other for other in similarities if similarities[other] >= SYNONYM_SIMILARITY}

    def find_phrases(self, stems: Sequence[str]) -> Iterator[tuple[str, range]]:
        """Yield each multi-word term in `stems` with the indexes that it covers."""
        for start, phrase in enumerate(stems):
            end = start + 1
            while phrase in self._phrase_prefixes and end < len(stems):
                phrase = f"{phrase} {stems[end]}"
                end += 1
                if phrase in self._terms:
                    yield phrase, range(start, end)


@cache
def _load_built_in_glossary() -> tuple[Similarities, frozenset[str]]:
    """Parse lines of the forms `a, b, c` (equivalent) and `a, b > c, d` (a or b suggests c, d)."""
    similarities: Similarities = defaultdict(dict)
    words: set[str] = set()
    for file_name in _FILE_NAMES:
        for line in read_data_lines(file_name):
            words.update(split_words(line))
            left, _, right = line.partition(">")
            sources, targets = _build_terms(left.split(",")), _build_terms(right.split(","))
            if targets:
                _link_terms(similarities, sources, targets, RELATED_SIMILARITY)
                _link_terms(similarities, targets, sources, REVERSE_RELATED_SIMILARITY)
            else:
                _link_terms(similarities, sources, sources, SYNONYM_SIMILARITY)
    return dict(similarities), frozenset(words)


def _build_terms(entries: Iterable[str]) -> list[str]:
    return [term for term in map(build_term, entries) if term]


def _link_terms(
    similarities: Similarities, sources: list[str], targets: list[str], similarity: float
) -> None:
    for source in sources:
        alternatives = similarities[source]
        for target in targets:
            alternatives[target] = max(similarity, alternatives.get(target, 0.0))

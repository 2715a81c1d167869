"""Corrects typos in a question towards the words of the articles and the glossary."""

import re
from collections import defaultdict
from collections.abc import Iterable
from functools import cache

import numpy as np
from numpy.typing import NDArray
from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from keyhall.features.assistant.retrieval.tokenization import stem_word

_MIN_WORD_LENGTH = 3
_MIN_LONG_WORD_LENGTH = 6
_MIN_LENGTH_FOR_THREE_EDITS = 7
_SPELLING_VARIANTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        ("ph", "f"),
        ("c(?=[eiy])|z", "s"),
        ("[cq]", "k"),
        ("b", "p"),
        ("(?<=.)[aeiouy]", ""),
        (r"(.)\1+", r"\1"),
    )
]


class SpellingCorrector:
    def __init__(self, words: Iterable[str]) -> None:
        """`words` is in order of preference, which decides between equally close corrections."""
        unique_words = dict.fromkeys(words)
        self._english_hashes = _load_english_hashes()
        self._words = frozenset(unique_words)
        self._stems = {stem_word(word) for word in unique_words}
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in unique_words:
            self._words_by_initial[word[0]].append(word)

    def correct_word(self, word: str) -> str:
        """Return the closest known word, or `word` if it is known or nothing is close."""
        if len(word) < _MIN_WORD_LENGTH or not word.isalpha() or self._is_known(word):
            return word
        candidates = process.extract(
            word,
            self._words_by_initial.get(word[0], []),
            scorer=OSA.distance,
            score_cutoff=3 if len(word) >= _MIN_LENGTH_FOR_THREE_EDITS else 2,
            limit=10,
        )
        # Similar sound makes up for one edit: "supeona" is three edits from "subpoena".
        key = _build_phonetic_key(word)
        costs = {
            candidate: distance - (_build_phonetic_key(candidate) == key)
            for candidate, distance, _ in candidates
        }
        best = min(costs, key=costs.__getitem__, default=None)
        return best if best and costs[best] <= self._get_max_cost(word) else word

    def _is_known(self, word: str) -> bool:
        # A typo can have a known stem: "deductable" has that of "deducted".
        return word in self._words or (stem_word(word) in self._stems and self._is_english(word))

    def _is_english(self, word: str) -> bool:
        index = self._english_hashes.searchsorted(hash(word))
        return hash(word) in self._english_hashes[index : index + 1]

    def _get_max_cost(self, word: str) -> int:
        if not self._is_english(word):
            return 2 if len(word) >= _MIN_LENGTH_FOR_THREE_EDITS else 1
        # A real word changes only to its homophone: "ernest" to "earnest", not "rain" to "ran".
        return 0 if len(word) >= _MIN_LONG_WORD_LENGTH else -1


@cache
def _load_english_hashes() -> NDArray[np.int64]:
    """Return the sorted hashes of English words: 1 MB, against 30 MB for the words themselves."""
    return np.sort(np.fromiter(map(hash, SpellChecker(language="en")), dtype=np.int64))


def _build_phonetic_key(word: str) -> str:
    for pattern, replacement in _SPELLING_VARIANTS:
        word = pattern.sub(replacement, word)
    return word

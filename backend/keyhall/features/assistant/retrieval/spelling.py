"""Corrects typos in a question towards the words of the articles and the glossary."""

from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from keyhall.features.assistant.retrieval.tokenization import stem_word

_MIN_WORD_LENGTH = 4
_MIN_LENGTH_FOR_TWO_EDITS = 8


class SpellingCorrector:
    def __init__(self, words: Iterable[str]) -> None:
        """`words` is in order of preference, which decides between equally close corrections."""
        unique_words = dict.fromkeys(words)
        self._stems = {stem_word(word) for word in unique_words}
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in unique_words:
            self._words_by_initial[word[0]].append(word)

    def correct_word(self, word: str) -> str:
        """Return the closest known word, or `word` if it is known or nothing is close."""
        if len(word) < _MIN_WORD_LENGTH or not word.isalpha() or stem_word(word) in self._stems:
            return word
        match = process.extractOne(
            word,
            self._words_by_initial.get(word[0], []),
            scorer=OSA.distance,
            score_cutoff=2 if len(word) >= _MIN_LENGTH_FOR_TWO_EDITS else 1,
        )
        return match[0] if match else word

"""An inverted index from terms to the texts that contain them."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.query import QueryTerm
from keyhall.features.assistant.retrieval.tokenization import split_words, stem_word

FloatArray = NDArray[np.float32]


class InvertedIndex:
    def __init__(self, texts: Sequence[str], glossary: Glossary) -> None:
        self.words: set[str] = set()
        self._text_count = len(texts)
        postings: dict[str, list[int]] = defaultdict(list)
        for text_index, text in enumerate(texts):
            words = split_words(text)
            self.words.update(words)
            stems = list(map(stem_word, words))
            for term in {*stems, *(phrase for phrase, _ in glossary.find_phrases(stems))}:
                postings[term].append(text_index)
        self._postings = {term: np.array(indexes) for term, indexes in postings.items()}

    def match_terms(self, terms: Sequence[QueryTerm]) -> FloatArray:
        """Return a terms × texts matrix of the best similarity of any alternative in the text."""
        matches = np.zeros((len(terms), self._text_count), dtype=np.float32)
        for row, term in zip(matches, terms, strict=True):
            indexed_terms = term.alternatives.keys() & self._postings.keys()
            for alternative in sorted(indexed_terms, key=term.alternatives.__getitem__):
                row[self._postings[alternative]] = term.alternatives[alternative]
        return matches

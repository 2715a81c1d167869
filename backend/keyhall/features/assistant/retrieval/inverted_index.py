"""An inverted index from terms to the texts that contain them."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np

from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.partition import FloatArray, IndexArray, Partition
from keyhall.features.assistant.retrieval.query import QueryTerm
from keyhall.features.assistant.retrieval.tokenization import split_words, stem_word


class InvertedIndex:
    def __init__(self, texts: Sequence[str], glossary: Glossary) -> None:
        self.words: set[str] = set()
        self._text_count = len(texts)
        postings: dict[str, list[int]] = defaultdict(list)
        for text_index, text in enumerate(texts):
            words = split_words(text)
            self.words.update(words)
            for term in glossary.collect_terms(list(map(stem_word, words))):
                postings[term].append(text_index)
        self._postings = {term: np.array(indexes) for term, indexes in postings.items()}

    def match_terms(self, terms: Sequence[QueryTerm]) -> FloatArray:
        """Return a terms × texts matrix of the best similarity of any alternative in the text."""
        matches = np.zeros((len(terms), self._text_count), dtype=np.float32)
        for row, term in zip(matches, terms, strict=True):
            for text_indexes, similarity in self._list_postings(term):
                row[text_indexes] = similarity
        return matches

    def match_groups(self, terms: Sequence[QueryTerm], groups: Partition) -> FloatArray:
        """Return `groups.compute_maxima(match_terms(terms))`, without visiting every text."""
        matches = np.zeros((len(terms), len(groups.sizes)), dtype=np.float32)
        for row, term in zip(matches, terms, strict=True):
            for text_indexes, similarity in self._list_postings(term):
                row[groups.group_indexes[text_indexes]] = similarity
        return matches

    def _list_postings(self, term: QueryTerm) -> list[tuple[IndexArray, float]]:
        """Return the texts of each alternative, least similar first, so that the best is kept."""
        similarities = term.alternatives
        alternatives = sorted(
            similarities.keys() & self._postings.keys(), key=similarities.__getitem__
        )
        return [(self._postings[item], similarities[item]) for item in alternatives]

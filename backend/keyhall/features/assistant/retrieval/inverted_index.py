"""An inverted index from terms to the texts that contain them."""

from collections import defaultdict
from collections.abc import Sequence
from operator import itemgetter

import numpy as np

from keyhall.features.assistant.retrieval.glossary import Glossary
from keyhall.features.assistant.retrieval.partition import FloatArray, IndexArray, Partition
from keyhall.features.assistant.retrieval.query import QueryTerm
from keyhall.features.assistant.retrieval.tokenization import split_words, stem_word


class InvertedIndex:
    def __init__(
        self, texts: Sequence[str], glossary: Glossary, embedded_word_credit: float = 1.0
    ) -> None:
        """`embedded_word_credit` scales the match of a word that is inside a glossary phrase."""
        self.words: set[str] = set()
        self._text_count = len(texts)
        postings: dict[str, list[int]] = defaultdict(list)
        embedded_postings: dict[str, list[int]] = defaultdict(list)
        for text_index, text in enumerate(texts):
            words = split_words(text)
            self.words.update(words)
            stems = list(map(stem_word, words))
            phrases = list(glossary.find_phrases(stems))
            embedded_indexes = {index for _, indexes in phrases for index in indexes}
            free_stems = {stem for index, stem in enumerate(stems) if index not in embedded_indexes}
            for term in free_stems.union(phrase for phrase, _ in phrases):
                postings[term].append(text_index)
            for stem in set(stems) - free_stems:
                embedded_postings[stem].append(text_index)
        self._postings_with_credits = [
            (_convert_to_arrays(postings), 1.0),
            (_convert_to_arrays(embedded_postings), embedded_word_credit),
        ]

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
        matches = [
            (postings[alternative], credit * term.alternatives[alternative])
            for postings, credit in self._postings_with_credits
            for alternative in term.alternatives.keys() & postings.keys()
        ]
        return sorted(matches, key=itemgetter(1))


def _convert_to_arrays(postings: dict[str, list[int]]) -> dict[str, IndexArray]:
    return {term: np.array(text_indexes) for term, text_indexes in postings.items()}

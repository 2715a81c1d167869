"""Chooses the text to quote: the best passage, widened to its neighbor or cut to one item."""

from collections.abc import Mapping
from dataclasses import replace
from uuid import UUID

import numpy as np

from keyhall.features.assistant.retrieval.ranking import Ranking
from keyhall.features.assistant.retrieval.segmentation import MAX_LIST_LENGTH
from keyhall.features.assistant.retrieval.types import Passage

MAX_PASSAGE_COUNT = 5
# An adjacent passage that scores this share of the best score is quoted with the best.
_MIN_ADJACENT_SCORE_SHARE = 0.8
# A list item with this coverage, and this lead over the other items, is quoted alone.
_MIN_ITEM_COVERAGE = 0.7
_MIN_ITEM_LEAD = 0.15


def select_quotes(ranking: Ranking, bodies: Mapping[UUID, str]) -> tuple[Passage, ...]:
    """Return the best passages, best first. `bodies` holds the text of each article."""
    scores = ranking.scores
    best, *others = np.argsort(-scores, kind="stable")[:MAX_PASSAGE_COUNT].tolist()
    quote = ranking.passages[best]
    if (adjacent := find_adjacent_index(ranking)) is not None:
        quote = _join_passages(quote, ranking.passages[adjacent], bodies[quote.article_id])
    coverages = ranking.coverages[ranking.sentences_by_passage.get_slice(best)]
    contender_count = (coverages > coverages.max() - _MIN_ITEM_LEAD).sum()
    if coverages.max() >= _MIN_ITEM_COVERAGE and contender_count == 1:
        quote = _select_list_item(quote, int(coverages.argmax()), len(coverages))
    return quote, *(
        ranking.passages[index] for index in others if scores[index] > 0 and index != adjacent
    )


def find_adjacent_index(ranking: Ranking) -> int | None:
    """Return the passage next to the best one that is about as likely to hold the answer."""
    scores, passages = ranking.scores, ranking.passages
    best = int(scores.argmax())
    candidates = [
        index
        for index in (best - 1, best + 1)
        if 0 <= index < len(scores)
        and scores[index] > _MIN_ADJACENT_SCORE_SHARE * scores[best]
        and _can_join_passages(passages[best], passages[index])
    ]
    return max(candidates, key=scores.__getitem__, default=None)


def _can_join_passages(first: Passage, second: Passage) -> bool:
    """Whether two adjacent passages fit one chat bubble. Steps and tables are quoted alone."""
    length = max(first.end_offset, second.end_offset) - min(first.start_offset, second.start_offset)
    return (
        first.article_id == second.article_id
        and length <= MAX_LIST_LENGTH
        and not any(passage.steps or passage.text.startswith("|") for passage in (first, second))
    )


def _join_passages(best: Passage, adjacent: Passage, body: str) -> Passage:
    start = min(best.start_offset, adjacent.start_offset)
    end = max(best.end_offset, adjacent.end_offset)
    return replace(best, text=body[start:end], start_offset=start, end_offset=end)


def _select_list_item(passage: Passage, item_index: int, item_count: int) -> Passage:
    """Reduce a bulleted list to one item. A list with a lead-in ("Never:") must stay whole."""
    lines = passage.text.splitlines(keepends=True)
    if len(lines) != item_count or not all(line.startswith(("- ", "* ")) for line in lines):
        return passage
    start = passage.start_offset + len("".join(lines[:item_index]))
    text = lines[item_index].rstrip()
    return replace(passage, text=text, start_offset=start, end_offset=start + len(text))

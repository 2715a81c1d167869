"""Splits an article into passages that fit a chat bubble, and passages into sentences."""

import math
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from keyhall.features.assistant.retrieval.markdown_blocks import (
    Block,
    BlockKind,
    Span,
    parse_blocks,
    trim_span,
)
from keyhall.features.assistant.retrieval.types import ArticleDocument, Passage

MAX_PARAGRAPH_LENGTH = 400
MAX_LIST_LENGTH = 600
OPENING_WORD_COUNT = 5

_SENTENCE_BREAK = re.compile(
    r"(?<!\b[A-Z]\.)(?<!\b(?:Mr|Ms|Dr|St|No|vs)\.)(?<!\bMrs\.)(?<!\b(?:e\.g|i\.e)\.)"
    r"(?:(?<=[.!?])|(?<=[.!?][\"”)]))\s+(?=[\"“(*\[]*[A-Z])"
)
_WORD_SEQUENCE = re.compile(rf"\S.{{0,{MAX_PARAGRAPH_LENGTH - 1}}}(?!\S)|\S{{1,100}}", re.DOTALL)
_BACK_REFERENCE = re.compile(r"(?:It|Its|This|That|These|Those|They|Otherwise|However)\b")


@dataclass(frozen=True, slots=True)
class Segment:
    """A passage with the text that is indexed for it. `context` is its headings and header row."""

    passage: Passage
    sentences: tuple[str, ...]
    context: str


def segment_article(article: ArticleDocument) -> list[Segment]:
    """Return the segments of `article` in document order."""
    body = article.body
    blocks = _attach_introductions(body, list(parse_blocks(body)))
    return [
        _build_segment(article, block, spans)
        for block in blocks
        for spans in _group_spans(body, block)
    ]


def _attach_introductions(body: str, blocks: list[Block]) -> list[Block]:
    """Give a paragraph the steps that follow it, and join it to them if it ends in a colon."""
    result: list[Block] = []
    for block in blocks:
        previous = result[-1] if result else None
        if (
            previous is None
            or previous.kind is not BlockKind.PARAGRAPH
            or block.kind is not BlockKind.LIST
            or previous.headings != block.headings
        ):
            result.append(block)
        elif body[previous.spans[-1].end - 1] == ":":
            result[-1] = replace(block, spans=previous.spans + block.spans)
        else:
            result[-1:] = [replace(previous, steps=block.steps), block]
    return result


def _split_sentences(body: str, span: Span) -> Iterator[Span]:
    breaks = [match.end() for match in _SENTENCE_BREAK.finditer(body, span.start + 4, span.end)]
    for start, end in zip([span.start, *breaks], [*breaks, span.end], strict=True):
        if end - start <= MAX_LIST_LENGTH:
            yield trim_span(body, Span(start, end))
        else:
            parts = _WORD_SEQUENCE.finditer(body, start, end)
            yield from (trim_span(body, Span(*part.span())) for part in parts)


def _group_spans(body: str, block: Block) -> list[list[Span]]:
    """Divide `block` into groups of similar length, each within the limit for its kind."""
    is_paragraph = block.kind is BlockKind.PARAGRAPH
    max_length = MAX_PARAGRAPH_LENGTH if is_paragraph else MAX_LIST_LENGTH
    spans: list[Span] = []
    for span in block.spans:
        is_divisible = is_paragraph or span.end - span.start > max_length
        spans.extend(_split_sentences(body, span) if is_divisible else [span])

    total_length = spans[-1].end - spans[0].start
    target_length = total_length / math.ceil(total_length / max_length)
    groups = [[spans[0]]]
    for span in spans[1:]:
        group_start = groups[-1][0].start
        is_past_target = (span.start + span.end) / 2 - group_start > target_length
        needs_previous = _BACK_REFERENCE.match(body, span.start) is not None
        if span.end - group_start > max_length or (is_past_target and not needs_previous):
            groups.append([])
        groups[-1].append(span)
    return groups


def _build_segment(article: ArticleDocument, block: Block, spans: Sequence[Span]) -> Segment:
    body = article.body
    start, end = spans[0].start, spans[-1].end
    text = body[start:end]
    table_header = ""
    if block.table_header:
        table_header = body[block.table_header.start : block.table_header.end]
        text = table_header + text
        if start == block.table_header.end:
            start = block.table_header.start
    passage = Passage(
        article_id=article.id,
        article_title=article.title,
        topic=article.topic,
        heading=block.headings[-1] if block.headings else None,
        text=text,
        start_offset=start,
        end_offset=end,
        steps=block.steps,
    )
    sentences = tuple(body[span.start : span.end] for span in spans)
    # Without a heading, the opening words usually name the subject.
    labels = block.headings or [" ".join(sentences[0].split()[:OPENING_WORD_COUNT])]
    return Segment(passage, sentences, " | ".join([*labels, table_header]))

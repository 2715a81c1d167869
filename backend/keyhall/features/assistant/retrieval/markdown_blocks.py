"""Parses an article body into paragraphs, lists and tables, with their character offsets."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto
from typing import NamedTuple

from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode

_PARSER = MarkdownIt("commonmark", {"html": False}).enable("table").disable("inline")
_LINE_BREAK = re.compile(r"\r\n?|\n")
_LIST_MARKER = re.compile(r"^\d+[.)]\s+")
_BOLD_LINE = re.compile(r"\*\*([^*\r\n]+)(?<![.!])\*\*:?[ \t]*(?:[\r\n]+|$)")
_BOLD_HEADING_LEVEL = 7


class Span(NamedTuple):
    start: int
    end: int


class BlockKind(Enum):
    PARAGRAPH = auto()
    LIST = auto()
    TABLE = auto()


@dataclass(frozen=True, slots=True)
class Block:
    """`spans` holds the whole paragraph, or one span per list item or table body row."""

    kind: BlockKind
    headings: tuple[str, ...]
    spans: tuple[Span, ...]
    steps: tuple[str, ...] = ()
    table_header: Span | None = None


def parse_blocks(body: str) -> Iterator[Block]:
    """Yield the blocks of `body` in order, each with its path of headings."""
    line_offsets = [0, *(match.end() for match in _LINE_BREAK.finditer(body)), len(body)]

    def get_span(node: SyntaxTreeNode) -> Span:
        first_line, end_line = node.map or (0, 0)
        return trim_span(body, Span(line_offsets[first_line], line_offsets[end_line]))

    headings: dict[int, str] = {}
    for node in SyntaxTreeNode(_PARSER.parse(body)).children:
        span = get_span(node)
        if node.type == "heading":
            headings = _add_heading(headings, int(node.tag[1]), node.children[0].content)
            continue
        # Editors often write a bold line, such as an FAQ question, instead of a heading.
        bold_line = _BOLD_LINE.match(body, span.start, span.end)
        is_last_in_section = node.next_sibling is None or node.next_sibling.type == "heading"
        if bold_line and (bold_line.end() < span.end or not is_last_in_section):
            headings = _add_heading(headings, _BOLD_HEADING_LEVEL, bold_line[1])
            span = trim_span(body, Span(bold_line.end(), span.end))
        path = tuple(headings.values())
        if node.type in ("ordered_list", "bullet_list"):
            items = tuple(get_span(item) for item in node.children)
            steps = _extract_steps(body, items) if node.type == "ordered_list" else ()
            yield Block(BlockKind.LIST, path, items, steps)
        elif node.type == "table" and len(node.children) > 1:
            rows = tuple(get_span(row) for row in node.children[1].children)
            yield Block(BlockKind.TABLE, path, rows, table_header=Span(span.start, rows[0].start))
        elif node.type != "hr" and span.start < span.end:
            yield Block(BlockKind.PARAGRAPH, path, (span,))


def trim_span(body: str, span: Span) -> Span:
    """Return `span` without its leading and trailing whitespace."""
    text = body[span.start : span.end].lstrip()
    start = span.end - len(text)
    return Span(start, start + len(text.rstrip()))


def _add_heading(headings: dict[int, str], level: int, text: str) -> dict[int, str]:
    parents = {parent: title for parent, title in headings.items() if parent < level}
    return parents | {level: text.strip("*_: ")}


def _extract_steps(body: str, items: tuple[Span, ...]) -> tuple[str, ...]:
    texts = (_LIST_MARKER.sub("", body[start:end]) for start, end in items)
    return tuple("\n".join(line.strip() for line in text.splitlines()) for text in texts)

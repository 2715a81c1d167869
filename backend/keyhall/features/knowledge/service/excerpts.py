from functools import cache
from itertools import pairwise
from typing import TYPE_CHECKING

from keyhall.core.text import truncate_text

if TYPE_CHECKING:
    from markdown_it import MarkdownIt
    from markdown_it.token import Token

MAX_EXCERPT_LENGTH = 180
MAX_PARSED_LENGTH = 2000
TEXT_TOKEN_TYPES = frozenset({"text", "code_inline"})
BREAK_TOKEN_TYPES = frozenset({"softbreak", "hardbreak"})


@cache
def load_parser() -> "MarkdownIt":
    # Imported here because markdown-it would add 1 MB to every idle worker.
    from markdown_it import MarkdownIt

    return MarkdownIt("commonmark", {"html": False}).enable("table")


def get_plain_text(inline_token: "Token") -> str:
    return "".join(
        child.content if child.type in TEXT_TOKEN_TYPES else " "
        for child in inline_token.children or ()
        if child.type in TEXT_TOKEN_TYPES | BREAK_TOKEN_TYPES
    )


def build_excerpt(markdown: str) -> str:
    """Return the first paragraphs and list items of `markdown` as one line of plain text."""
    tokens = load_parser().parse(markdown[:MAX_PARSED_LENGTH])
    text = " ".join(
        get_plain_text(token)
        for previous_token, token in pairwise(tokens)
        if previous_token.type == "paragraph_open"
    )
    return truncate_text(text, MAX_EXCERPT_LENGTH)

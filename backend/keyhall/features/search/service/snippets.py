"""Cuts the part of a text that shows why it matched."""

import re
import unicodedata

from keyhall.features.knowledge.service.excerpts import build_excerpt

MAX_SNIPPET_LENGTH = 160
LEADING_LENGTH = 30

DIACRITIC_PATTERN = re.compile("[\u0300-\u036f]")
WORD_PATTERN = re.compile(r"[^\W_]+")


def remove_accents(text: str) -> str:
    return DIACRITIC_PATTERN.sub("", unicodedata.normalize("NFD", text))


def find_match_offset(text: str, query: str) -> int:
    """Return where the longest word of `query` starts a word of `text`, or 0.

    Accents are ignored, which keeps the offsets of composed (NFC) text.
    """
    longest_word = max(remove_accents(query).split(), key=len, default="")
    pattern = r"\b" + r"[\W_]+".join(WORD_PATTERN.findall(longest_word))
    match = re.search(pattern, remove_accents(text), re.IGNORECASE)
    return match.start() if match else 0


def build_snippet(text: str, query: str) -> str:
    offset = find_match_offset(text, query)
    start = text.rfind(" ", 0, offset - LEADING_LENGTH) + 1 if offset > LEADING_LENGTH else 0
    end = start + MAX_SNIPPET_LENGTH
    snippet = " ".join(text[start:end].split())
    return f"{'…' if start else ''}{snippet}{'…' if end < len(text) else ''}"


def build_markdown_snippet(markdown: str, query: str) -> str:
    """Parse only the text from the matching sentence on, since an article can be long."""
    offset = find_match_offset(markdown, query)
    line_start = markdown.rfind("\n", 0, offset) + 1
    sentence_start = markdown.rfind(". ", line_start, offset)
    start = line_start if sentence_start < 0 else sentence_start + len(". ")
    passage = markdown[start : offset + 2 * MAX_SNIPPET_LENGTH]
    # Without its pipes, a table row reads as a sentence.
    return build_snippet(build_excerpt(passage.replace("|", " ").lstrip()), query)

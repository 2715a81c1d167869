"""Turns a caption file or pasted text into sentence-sized lines."""

import re
import textwrap
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace

from keyhall.core.text_files import decode_text_file
from keyhall.features.streams.captions import (
    CLOCK_TIME,
    FRACTION,
    Caption,
    InvalidTranscriptError,
    extract_speaker_prefixes,
    parse_clock_time,
    read_cues,
)

MAX_FILE_BYTES = 5 * 1024 * 1024
# About seven hours of speech. It also keeps the search vector below PostgreSQL's limit of 1 MB.
MAX_TEXT_BYTES = 400_000
MAX_LINE_COUNT = 10_000
MAX_LINE_LENGTH = 200
MAX_MERGED_LINE_LENGTH = 140
# A hit plays from the start of its line, so a line must not span much time.
MAX_MERGED_LINE_SECONDS = 10
OTHER_FORMAT_PREFIXES = ("%PDF", "{\\rtf", "<?xml", "<!DOCTYPE", "<html")

# "1:05" alone on a line, as YouTube's transcript panel copies it, or "[1:05] text".
TIME_LABEL_PATTERN = re.compile(rf"({CLOCK_TIME}){FRACTION}$|\[({CLOCK_TIME}){FRACTION}\]\s*")
SENTENCE_END_PATTERN = re.compile(r"[.!?…。][\"”’)]?$")
SENTENCE_BREAK_PATTERN = re.compile(r"(?<=[.!?…。])\s+")


class TranscriptTooLongError(InvalidTranscriptError):
    def __init__(self) -> None:
        super().__init__("This transcript is too long. The limit is about seven hours of speech.")


def read_plain_lines(lines: Iterable[str]) -> Iterator[Caption]:
    start_sec = None
    for line in lines:
        text = line
        if label := TIME_LABEL_PATTERN.match(line):
            start_sec = parse_clock_time(label[1] or label[2])
            text = line[label.end() :]
        if text:
            yield Caption(start_sec, None, " ".join(text.split()))


def split_long_captions(captions: Iterable[Caption]) -> Iterator[Caption]:
    for caption in captions:
        if len(caption.text) <= MAX_LINE_LENGTH:
            yield caption
            continue
        for sentence in SENTENCE_BREAK_PATTERN.split(caption.text):
            for text in textwrap.wrap(sentence, MAX_LINE_LENGTH, break_on_hyphens=False):
                yield replace(caption, text=text)


def is_continuation(line: Caption, caption: Caption) -> bool:
    return (
        line.start_sec is not None
        and caption.start_sec is not None
        and caption.start_sec - line.start_sec <= MAX_MERGED_LINE_SECONDS
        and caption.speaker == line.speaker
        and len(line.text) + len(caption.text) < MAX_MERGED_LINE_LENGTH
        and not SENTENCE_END_PATTERN.search(line.text)
    )


def merge_fragments(captions: Iterable[Caption]) -> list[Caption]:
    """Join captions that were cut mid-sentence, so that a phrase is found in one line."""
    lines: list[Caption] = []
    for caption in captions:
        if lines and is_continuation(lines[-1], caption):
            lines[-1] = replace(lines[-1], text=f"{lines[-1].text} {caption.text}")
        else:
            lines.append(caption)
    return lines


def join_lines(lines: Sequence[Caption]) -> str:
    speakers = dict.fromkeys(line.speaker for line in lines if line.speaker)
    return "\n".join([*speakers, *(line.text for line in lines)])


def parse_transcript(text: str) -> list[Caption]:
    text = unicodedata.normalize("NFC", text.removeprefix("\ufeff"))
    source_lines = [line.strip() for line in text.splitlines()]
    captions = read_cues(source_lines)
    if captions is None:
        is_empty_webvtt = "WEBVTT" in source_lines[:1]
        captions = [] if is_empty_webvtt else list(read_plain_lines(source_lines))
    if not captions:
        raise InvalidTranscriptError("This transcript has no text.")
    if len(join_lines(captions).encode()) > MAX_TEXT_BYTES:
        raise TranscriptTooLongError
    lines = merge_fragments(split_long_captions(extract_speaker_prefixes(captions)))
    if len(lines) > MAX_LINE_COUNT:
        raise TranscriptTooLongError
    return lines


def parse_transcript_file(content: bytes) -> list[Caption]:
    text = decode_text_file(content)
    if "\0" in text or text.startswith(OTHER_FORMAT_PREFIXES):
        raise InvalidTranscriptError(
            "This isn’t a transcript file. Export it as .vtt or .srt, or paste its text."
        )
    return parse_transcript(text)

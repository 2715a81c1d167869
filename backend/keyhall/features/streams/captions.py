"""Reads the cues of WebVTT and SRT text, as Zoom, Teams and YouTube write them.

Both formats are read by one tolerant reader, since these exports break the specifications: they
omit zero padding, put empty lines inside a cue and repeat each line in the following cues.
"""

import html
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import groupby, pairwise

from keyhall.core.errors import InvalidInputError

CLOCK_TIME = r"(?:\d{1,3}:)?\d{1,3}:\d{1,2}"
FRACTION = r"(?:[.,]\d{1,9})?"
TIMING_PATTERN = re.compile(rf"({CLOCK_TIME}){FRACTION}\s*-->\s*({CLOCK_TIME}){FRACTION}(?:\s|$)")
MALFORMED_TIMING_PATTERN = re.compile(r"\d+:\S*\s*--?>")
METADATA_PATTERN = re.compile(r"(?:NOTE|STYLE|REGION)(?:\s|$)")
VOICE_PATTERN = re.compile(r"<v(?:\.[^\s<>]*)?\s([^<>]{1,200})>")
MARKUP_PATTERN = re.compile(
    r"</?(?:[bciuv]|font|lang|rt|ruby)(?:[.\s][^<>]{0,250})?>|<\d[\d:.]+>|\{\\an\d\}", re.IGNORECASE
)
SPEAKER_PREFIX_PATTERN = re.compile(r"([^:!?]{1,60}): (.+)")


class InvalidTranscriptError(InvalidInputError):
    code = "invalid_transcript"

    def __init__(self, user_message: str) -> None:
        super().__init__(user_message, fields={"text": user_message})


@dataclass(frozen=True)
class Caption:
    """One line of text. `start_sec` is None in a transcript without times."""

    start_sec: int | None
    speaker: str | None
    text: str


def parse_clock_time(clock_time: str) -> int:
    parts = reversed(clock_time.split(":"))
    return sum(int(part) * unit for part, unit in zip(parts, (1, 60, 3600), strict=False))


def find_timings(lines: Sequence[str]) -> dict[int, tuple[int, int]]:
    """Return the start and end second of each cue, by the index of its timing line."""
    timings = {}
    for index, line in enumerate(lines):
        if match := TIMING_PATTERN.match(line):
            timings[index] = (parse_clock_time(match[1]), parse_clock_time(match[2]))
        elif MALFORMED_TIMING_PATTERN.match(line):
            raise InvalidTranscriptError(
                f"The time on line {index + 1} can’t be read: “{line[:60]}”. "
                "It should look like 00:01:02.500 --> 00:01:05.000."
            )
    return timings


def remove_next_identifier(lines: Sequence[str]) -> Sequence[str]:
    """`lines` lie between two timing lines, so the last one may identify the next cue."""
    has_identifier = len(lines) > 1 and (not lines[-2] or lines[-1].isdigit())
    return lines[:-1] if has_identifier else lines


def read_payload(lines: Sequence[str]) -> Iterator[tuple[str | None, str]]:
    """Yield the speaker and the text of each line of one cue."""
    speaker = None
    for block_index, (_, block) in enumerate(groupby(lines, key=bool)):
        block_lines = list(block)
        if block_index > 0 and METADATA_PATTERN.match(block_lines[0]):
            continue
        for line in block_lines:
            if voice := VOICE_PATTERN.search(line):
                speaker = html.unescape(voice[1]).strip() or None
            if text := " ".join(html.unescape(MARKUP_PATTERN.sub("", line)).split()):
                yield speaker, text


def count_repeated_lines(previous_payload: Sequence[object], payload: Sequence[object]) -> int:
    """Count the leading lines of `payload` that scrolled up from the previous cue."""
    # Rolling captions show at most four lines.
    return max(
        (count for count in range(1, 5) if previous_payload[-count:] == payload[:count]), default=0
    )


def extract_speaker_prefixes(captions: list[Caption]) -> list[Caption]:
    """Zoom writes "Name: text". Where few lines do, the colon belongs to the sentence."""
    matches = [SPEAKER_PREFIX_PATTERN.fullmatch(caption.text) for caption in captions]
    has_voices = any(caption.speaker for caption in captions)
    if has_voices or sum(map(bool, matches)) * 2 <= len(captions):
        return captions
    return [
        replace(caption, speaker=match[1], text=match[2]) if match else caption
        for caption, match in zip(captions, matches, strict=True)
    ]


def read_cues(lines: Sequence[str]) -> list[Caption] | None:
    """Return the captions in order of time, or None when the stripped `lines` hold no cue."""
    timings = find_timings(lines)
    if not timings:
        return None
    captions: list[Caption] = []
    previous_payload: list[tuple[str | None, str]] = []
    previous_end_sec = 0
    for index, next_index in pairwise([*timings, len(lines)]):
        start_sec, end_sec = timings[index]
        cue_lines = lines[index + 1 : next_index]
        if next_index in timings:
            cue_lines = remove_next_identifier(cue_lines)
        payload = list(read_payload(cue_lines))
        is_adjacent = start_sec <= previous_end_sec
        repeated_count = count_repeated_lines(previous_payload, payload) if is_adjacent else 0
        captions += [Caption(start_sec, *line) for line in payload[repeated_count:]]
        previous_payload, previous_end_sec = payload, end_sec
    # Teams lists overlapping speakers out of order.
    return sorted(captions, key=lambda caption: caption.start_sec or 0)

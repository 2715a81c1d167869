from contextlib import suppress
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keyhall.features.streams.captions import Caption, InvalidTranscriptError
from keyhall.features.streams.transcript_text import (
    MAX_LINE_LENGTH,
    MAX_TEXT_BYTES,
    parse_transcript,
    parse_transcript_file,
)

DATA_DIRECTORY = Path(__file__).parent / "data"
MEETING_LINES = [
    Caption(3, "Renée Ortiz", "Good morning, everyone."),
    Caption(6, "Renée Ortiz", "One rule today: verify every wire by phone."),
    Caption(3723, "Marcus Bell", "Understood."),
]
ROLLING_LINES = [
    Caption(3, None, "good morning everyone welcome to Q&A"),
    Caption(15, None, "verify every wire"),
]
EXPECTED_LINES = {
    "zoom.vtt": MEETING_LINES,
    "teams.vtt": MEETING_LINES,
    "youtube.vtt": ROLLING_LINES,
    "youtube.srt": ROLLING_LINES,
}
SYNTAX_FRAGMENTS = ["WEBVTT", "\n", "\n\n", "0:01", "00:00:02,5", " --> ", "<v A>", "1", ": ", "hi"]

phrases = st.lists(
    st.lists(st.text("abcé7", min_size=1, max_size=9), min_size=1, max_size=8).map(" ".join),
    min_size=1,
    max_size=20,
    unique=True,
)


def format_timing(index):
    start, end = (
        f"00:{second // 60:02}:{second % 60:02}.000" for second in (index * 4, index * 4 + 4)
    )
    return f"{start} --> {end}"


def join_text(lines):
    return " ".join(line.text for line in lines)


@pytest.mark.parametrize("file_name", EXPECTED_LINES)
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("newline", ["\n", "\r\n"])
def test_export_is_read_in_each_encoding(file_name, encoding, newline):
    text = (DATA_DIRECTORY / file_name).read_text("utf-8").replace("\n", newline)

    assert parse_transcript_file(text.encode(encoding)) == EXPECTED_LINES[file_name]


def test_unpadded_teams_times_are_read():
    lines = parse_transcript("0:1:5.32 --> 0:1:7.0\n<v Dana>Hello.</v>")

    assert lines == [Caption(65, "Dana", "Hello.")]


def test_line_repeated_after_pause_is_kept():
    lines = parse_transcript("0:01.0 --> 0:02.0\nYes.\n\n0:09.0 --> 0:10.0\nYes.")

    assert [line.start_sec for line in lines] == [1, 9]


def test_number_as_cue_text_is_kept():
    lines = parse_transcript("1\n0:01,0 --> 0:02,0\n2027\n\n2\n0:30,0 --> 0:31,0\n42")

    assert [line.text for line in lines] == ["2027", "42"]


def test_angle_brackets_that_are_no_markup_are_kept():
    [line] = parse_transcript("0:01.0 --> 0:02.0\n<i>Rates</i> <7% and fees &gt;2%")

    assert line.text == "Rates <7% and fees >2%"


def test_occasional_colon_names_no_speaker():
    lines = parse_transcript("Remember: call first.\nThen wire.")

    assert lines[0] == Caption(None, None, "Remember: call first.")


def test_copied_youtube_panel_keeps_its_times():
    lines = parse_transcript("0:03\nGood morning.\n1:02:03\nGoodbye.")

    assert lines == [Caption(3, None, "Good morning."), Caption(3723, None, "Goodbye.")]


def test_long_paragraph_is_split_into_sentences():
    assert len(parse_transcript("Verify every wire by phone. " * 20)) == 20


def test_malformed_time_is_reported_with_its_line_number():
    with pytest.raises(InvalidTranscriptError, match="line 3"):
        parse_transcript("WEBVTT\n\n00:00:0x.000 --> 00:00:02.000\nHello.")


@pytest.mark.parametrize("content", [b"", b" \n", b"WEBVTT\n\n", b"PK\x03\x04\x14\x00\x06\x00\xff"])
def test_file_without_text_is_rejected(content):
    with pytest.raises(InvalidTranscriptError):
        parse_transcript_file(content)


def test_text_above_limit_is_rejected():
    with pytest.raises(InvalidTranscriptError, match="too long"):
        parse_transcript("a" * (MAX_TEXT_BYTES + 1))


@given(phrases)
def test_numbered_cues_keep_every_word_in_order(texts):
    cues = [f"{index + 1}\n{format_timing(index)}\n{text}" for index, text in enumerate(texts)]

    assert join_text(parse_transcript("\n\n".join(cues))) == " ".join(texts)


@given(phrases)
def test_rolling_cues_keep_every_word_once(texts):
    cues = [
        f"{format_timing(index)}\n{previous_text}\n{text}"
        for index, (previous_text, text) in enumerate(zip([" ", *texts], texts, strict=False))
    ]

    assert join_text(parse_transcript("\n\n".join(["WEBVTT", *cues]))) == " ".join(texts)


@given(st.binary() | st.lists(st.sampled_from(SYNTAX_FRAGMENTS)).map("".join).map(str.encode))
def test_any_content_gives_bounded_lines_or_transcript_error(content):
    with suppress(InvalidTranscriptError):
        lines = parse_transcript_file(content)

        assert all(0 < len(line.text) <= MAX_LINE_LENGTH for line in lines)


def test_utf8_file_with_few_chinese_characters_keeps_them():
    text = (DATA_DIRECTORY / "youtube.vtt").read_text("utf-8")

    lines = parse_transcript_file(text.replace("verify", "疥拘寂谎").encode())

    assert lines[-1].text == "疥拘寂谎 every wire"

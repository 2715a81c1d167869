from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keyhall.features.assistant.retrieval.segmentation import (
    MAX_LIST_LENGTH,
    MAX_PARAGRAPH_LENGTH,
    segment_article,
)
from keyhall.features.assistant.retrieval.types import ArticleDocument

MARKDOWN_FRAGMENTS = ["# ", "- ", "1. ", "> ", "**", "```", "\n", "\r\n", "\n\n", "  ", ":", "---"]
TEXT_FRAGMENTS = ["Fees apply. ", "é", "\x00", "\u00a0", "\x0c", "word " * 130]


def split_passages(body):
    article = ArticleDocument(uuid4(), "Policy", body, "office")
    return [segment.passage for segment in segment_article(article)]


def test_passage_has_nearest_heading():
    passages = split_passages("# Fees\n## Desks\nDesks cost $200.\n## Lockers\nLockers are free.")

    assert [passage.heading for passage in passages] == ["Desks", "Lockers"]


def test_bold_line_is_heading():
    [passage] = split_passages("**Who can take a shift?**\nAny licensed agent.")

    assert (passage.heading, passage.text) == ("Who can take a shift?", "Any licensed agent.")


def test_bold_line_without_following_text_is_quotable():
    [passage] = split_passages("**Never send wiring instructions**")

    assert "Never send wiring instructions" in passage.text


def test_long_paragraph_is_split_between_sentences():
    sentences = [f"Rule number {number} applies from 9 a.m. on weekdays." for number in range(30)]

    passages = split_passages(" ".join(sentences))

    assert all(len(passage.text) <= MAX_PARAGRAPH_LENGTH for passage in passages)
    assert all(passage.text.endswith("on weekdays.") for passage in passages)


def test_text_without_punctuation_is_split_to_quotable_length():
    passages = split_passages("word " * 1000)

    assert max(len(passage.text) for passage in passages) <= MAX_LIST_LENGTH


@pytest.mark.parametrize("introduction", ["To renew:", "Renewal has two parts."])
def test_introduction_has_steps_of_its_list(introduction):
    passages = split_passages(f"{introduction}\n\n1. Finish CE.\n2. Pay the fee.")

    assert passages[0].steps == ("Finish CE.", "Pay the fee.")


def test_each_part_of_long_list_has_all_steps():
    passages = split_passages(
        "".join(f"{n}. Complete part {n} of the form.\n" for n in range(1, 41))
    )

    assert len(passages) > 1
    assert {len(passage.steps) for passage in passages} == {40}


def test_bullet_list_has_no_steps():
    [passage] = split_passages("- Desks\n- Lockers")

    assert passage.steps == ()


def test_each_part_of_long_table_repeats_header():
    header = "| Item | Fee |\n| --- | --- |\n"

    passages = split_passages(header + "".join(f"| Item {n} | ${n} |\n" for n in range(100)))

    assert len(passages) > 1
    assert all(passage.text.startswith(header) for passage in passages)


@given(st.lists(st.sampled_from(MARKDOWN_FRAGMENTS + TEXT_FRAGMENTS), max_size=20).map("".join))
def test_offsets_locate_nonempty_text(body):
    for passage in split_passages(body):
        assert passage.text.strip()
        assert body[passage.start_offset : passage.end_offset] == passage.text

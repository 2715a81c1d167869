from datetime import timedelta

import pytest

from keyhall.core.clock import get_current_time
from tests.features.streams.factories import create_recording
from tests.support.database import assert_max_queries
from tests.support.paging import list_all_items


def search_archive(client, query):
    return client.get("/streams", query_string={"query": query}).json["items"]


def test_transcript_match_has_its_line_and_time(agent_client):
    create_recording("[0:05] Good morning.\n[1:05] Deposit earnest money in two days.")

    [item] = search_archive(agent_client, "earnest")

    assert (item["hit"]["startSec"], item["hit"]["text"]) == (
        65,
        "Deposit earnest money in two days.",
    )


def test_hit_is_first_line_with_most_words(agent_client):
    create_recording("[0:05] A wire.\n[0:30] Wire fraud is rising.\n[0:50] Report wire fraud.")

    [item] = search_archive(agent_client, "wire fraud")

    assert item["hit"]["startSec"] == 30


def test_search_needs_every_word(agent_client):
    create_recording("A wire.")

    assert search_archive(agent_client, "wire fraud") == []


def test_tag_match_has_no_hit(agent_client):
    create_recording("Good morning.", tags=["fair housing"])

    [item] = search_archive(agent_client, "housing")

    assert item["hit"] is None


def test_search_matches_prefixes_without_case_or_accents(agent_client):
    create_recording("Meet at the Café Olé.")

    [item] = search_archive(agent_client, "CAFE ol")

    assert item["hit"]["text"] == "Meet at the Café Olé."


def test_search_finds_speaker(agent_client):
    create_recording("00:01.000 --> 00:02.000\n<v Dana Whitfield>Good morning.</v>")

    [item] = search_archive(agent_client, "whitfield")

    assert item["hit"]["speaker"] == "Dana Whitfield"


def test_punctuation_between_words_keeps_hit(agent_client):
    create_recording("Questions & answers.")

    [item] = search_archive(agent_client, "questions & answers")

    assert item["hit"]["position"] == 0


@pytest.mark.parametrize("query", ["%", "_", "&", "'", '"', "\\", ":*", "!("])
def test_punctuation_alone_matches_nothing(agent_client, query):
    create_recording("Good morning.")

    assert search_archive(agent_client, query) == []


def test_title_matches_precede_newer_transcript_matches_across_pages(agent_client):
    now = get_current_time()
    create_recording(title="Pricing", scheduled_at=now - timedelta(days=3))
    create_recording("On pricing.", title="Older", scheduled_at=now - timedelta(days=2))
    create_recording("On pricing.", title="Newer", scheduled_at=now - timedelta(days=1))

    items = list_all_items(agent_client, "/streams", query="pricing", limit=1)

    assert [item["title"] for item in items] == ["Pricing", "Newer", "Older"]


def test_search_omits_stream_without_recording(agent_client):
    create_recording("Earnest money.", recording_url=None)

    assert search_archive(agent_client, "earnest") == []


@pytest.mark.parametrize(("query", "max_query_count"), [("", 2), ("earnest", 3)])
def test_query_count_is_independent_of_result_count(agent_client, query, max_query_count):
    for _ in range(3):
        create_recording("Earnest money.")

    with assert_max_queries(max_query_count):
        assert len(search_archive(agent_client, query)) == 3

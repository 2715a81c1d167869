from datetime import timedelta

import pytest

from keyhall.core.clock import get_current_time
from keyhall.features.feed.models import Post, PostType
from keyhall.features.search.service.sources import RECENT_POST_COUNT
from tests.features.accounts.factories import create_profile
from tests.features.feed.factories import create_post
from tests.features.knowledge.factories import create_article
from tests.features.streams.factories import create_recording, create_stream
from tests.features.toolbox.factories import create_resource
from tests.features.training.factories import create_assignment, create_course
from tests.support.database import assert_max_queries, save_all
from tests.support.paging import list_all_items

KINDS = ["article", "person", "resource", "course", "post", "recording"]


def search_groups(client, text):
    response = client.get("/search", query_string={"query": text})
    assert response.status_code == 200, response.json
    return response.json["groups"]


def search_items(client, text):
    return [item for group in search_groups(client, text) for item in group["items"]]


def search_titles(client, text):
    return [item["title"] for item in search_items(client, text)]


@pytest.fixture
def create_each_kind(admin, agent):
    def create_records(title):
        create_article(title=title)
        create_profile(name=title)
        create_resource(title=title)
        create_assignment(create_course(admin, [], title=title), agent)
        create_post(admin, body=title)
        create_recording(f"[1:05] {title}", title=title)

    return create_records


def test_search_groups_all_kinds_in_five_queries(agent_client, create_each_kind):
    create_each_kind("Lockbox codes")

    with assert_max_queries(5):
        groups = search_groups(agent_client, "lockbox")

    assert [group["kind"] for group in groups] == KINDS


@pytest.mark.parametrize("text", ["JOSE", "josé", "nun jo", "Núñez", '"jose"', "ñ"])
def test_search_ignores_case_and_accents_and_matches_prefixes(agent_client, text):
    create_profile(name="José Núñez")

    assert search_titles(agent_client, text) == ["José Núñez"]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [("E&O", "E&O insurance"), ("50%", "The 50% rule"), ("w_9", "W_9"), ("o'br", "O'Brien deal")],
)
def test_symbols_are_text(agent_client, text, expected_title):
    for title in ("E&O insurance", "Every office", "The 50% rule", "500 club", "W_9", "Wx9"):
        create_article(title=title, body="Text", topic="misc")
    create_article(title="O'Brien deal", body="Text", topic="misc")

    assert search_titles(agent_client, text) == [expected_title]


def test_ampersand_is_text_in_transcripts(agent_client):
    create_recording("[0:01] Every office opens early.", title="Hours")
    create_recording("[0:01] Renew your E&O cover.", title="Insurance")

    assert search_titles(agent_client, "E&O") == ["Insurance"]


@pytest.mark.parametrize("text", ["", "%", "_", "&", "'", '""', "\\", "!(|:*<->", "%%%%", "🙂"])
def test_text_without_words_matches_nothing(agent_client, create_each_kind, text):
    create_each_kind("Lockbox codes")

    assert search_groups(agent_client, text) == []


def test_overlong_text_is_refused(agent_client):
    assert agent_client.get("/search", query_string={"query": "a" * 201}).status_code == 422


def test_title_match_precedes_body_match(agent_client):
    create_article(title="Access", body="Return the lockbox.")
    create_article(title="Using a lockbox")

    assert search_titles(agent_client, "lockbox") == ["Using a lockbox", "Access"]


def test_typo_finds_similar_titles(agent_client, create_each_kind):
    create_each_kind("Commission plans")

    items = search_items(agent_client, "comission")

    assert [item["kind"] for item in items] == [kind for kind in KINDS if kind != "post"]
    assert all(item["isApproximate"] for item in items)


def test_swapped_letters_find_name(agent_client):
    create_profile(name="Jordan Ellis")

    assert search_titles(agent_client, "jordna") == ["Jordan Ellis"]


def test_exact_match_hides_similar_titles_of_its_kind(agent_client):
    create_profile(name="Jordan Ellis")
    create_profile(name="Jordyn Park")

    assert search_titles(agent_client, "jordan") == ["Jordan Ellis"]


@pytest.mark.parametrize("text", ["lockbox", "lockbx"])
def test_records_that_reader_cannot_open_are_omitted(agent_client, admin, agent, staff, text):
    create_article(title="Lockbox draft", published=False)
    create_article(title="Lockbox archive", published=False, archived=True)
    create_profile(name="Lockbox Leaver", active=False)
    create_post(admin, body="Lockbox", deleted_at=get_current_time())
    create_stream(title="Lockbox session")
    create_assignment(create_course(admin, [], title="Lockbox for staff"), staff)
    create_assignment(create_course(admin, [], title="Lockbox withdrawn"), agent, is_current=False)
    create_assignment(create_course(admin, [], title="Lockbox draft", published=False), agent)

    assert search_groups(agent_client, text) == []
    for kind in KINDS:
        assert list_all_items(agent_client, "/search/results", kind=kind, query=text) == []


def test_course_opens_own_assignment(agent_client, admin, agent):
    assignment = create_assignment(create_course(admin, []), agent)

    assert search_items(agent_client, "housing")[0]["path"] == f"/assignments/{assignment.id}"


def test_admin_finds_course_without_assignment(admin_client, admin):
    course = create_course(admin, [])

    assert search_items(admin_client, "housing")[0]["path"] == f"/admin/courses/{course.id}"


def test_transcript_result_opens_at_its_line(agent_client):
    stream = create_recording("[0:01] Welcome.\n[1:05] Change the lockbox code.")

    (item,) = search_items(agent_client, "lockbox code")

    assert item["snippet"] == "Change the lockbox code."
    assert item["path"] == f"/streams/{stream.id}?at=65&query=lockbox%20code"


def test_article_snippet_is_plain_text_around_match(agent_client):
    create_article(body=f"## Rules\n\n{'Some filler. ' * 100}Meet at the **café** door.")

    assert search_items(agent_client, "cafe")[0]["snippet"] == "Meet at the café door."


def test_post_older_than_recent_ones_is_found(agent_client, admin):
    create_post(admin, body="Old lockbox", created_at=get_current_time() - timedelta(days=9))
    save_all(
        [
            Post(author_id=admin.id, type=PostType.UPDATE, body="Filler")
            for _ in range(RECENT_POST_COUNT)
        ]
    )
    create_post(admin, body="New lockbox")

    snippets = [item["snippet"] for item in search_items(agent_client, "lockbox")]

    assert snippets == ["New lockbox", "Old lockbox"]


def test_pages_of_each_kind_continue_its_group(agent_client, create_each_kind):
    for index in range(5):
        create_each_kind(f"Lockbox {index}")

    groups = search_groups(agent_client, "lockbox")

    assert [group["hasMore"] for group in groups] == [True] * len(KINDS)
    for group in groups:
        items = list_all_items(
            agent_client, "/search/results", kind=group["kind"], query="lockbox", limit=2
        )
        assert items[:3] == group["items"]
        assert len(items) == len({item["id"] for item in items}) == 5


def test_page_of_kind_falls_back_to_similar_titles(agent_client):
    create_article(body="Text", topic="misc")

    with assert_max_queries(5):
        items = list_all_items(agent_client, "/search/results", kind="article", query="comission")

    assert [item["title"] for item in items] == ["Commission splits"]

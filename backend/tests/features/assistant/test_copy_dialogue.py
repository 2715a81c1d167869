"""Asking the assistant for marketing copy, and revising it."""

import pytest

from tests.features.licenses.factories import create_license

FACTS_TEXT = "412 maple st, 3 bed 2 bath bungalow in Oak Park, 1850 sqft, fenced yard, $485k"


def request_copy(chat, text):
    return chat.ask(text)["marketingCopy"]


def test_copy_is_labelled_as_a_draft(chat):
    answer = chat.ask(f"Write listing copy for {FACTS_TEXT}")

    assert answer["text"].startswith("AI draft – review before use")
    assert (answer["intent"], answer["escalation"]) == ("marketing", None)


def test_listing_has_no_contact_details(chat, agent):
    text = request_copy(
        chat, f"Write listing copy for {FACTS_TEXT}. Call 555-123-4567, a@b.example"
    )["text"]

    assert not any(detail in text for detail in ["555", "@", "Call", agent.name, "Larkspur"])


@pytest.mark.parametrize("kind_name", ["an Instagram post", "an email"])
def test_social_and_email_copy_name_the_brokerage(chat, settings, kind_name):
    assert (
        settings.brokerage_name in request_copy(chat, f"Write {kind_name} for {FACTS_TEXT}")["text"]
    )


@pytest.mark.parametrize(
    ("kind_name", "expected"), [("a social post", True), ("an email", True), ("a listing", False)]
)
def test_only_social_and_email_copy_carry_license_number(chat, agent, kind_name, expected):
    create_license(agent, number="0012345")

    copy = request_copy(chat, f"Write {kind_name} for {FACTS_TEXT}")

    assert ("0012345" in copy["text"]) is expected


def test_risky_wording_is_reported_and_left_out(chat):
    copy = request_copy(
        chat, "Write a listing: 2 bed condo, big deck perfect for singles, no children or pets"
    )

    assert [flag["phrase"] for flag in copy["omittedWording"]] == [
        "perfect for singles",
        "no children",
    ]
    assert "big deck" in copy["text"]
    assert not any(word in copy["text"] for word in ["singles", "children", "pets"])


def test_unrecognized_notes_are_reported(chat):
    copy = request_copy(chat, f"Write listing copy for {FACTS_TEXT}, gate is 4471, zen tea house")

    assert copy["omittedNotes"] == ["gate is 4471", "zen tea house"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("add a lotus pond", "a fenced yard and a lotus pond"),
        ("mention the geodesic dome please", "Geodesic dome."),
        ('add "200 ft zip line"', "200 ft zip line."),
    ],
)
def test_explicit_addition_may_use_unlisted_words(chat, text, expected):
    chat.ask(f"Write listing copy for {FACTS_TEXT}")

    assert expected in request_copy(chat, text)["text"]


@pytest.mark.parametrize(
    ("text", "unexpected"),
    [
        ("add a yurt perfect for kids", "kids"),
        ("add a pool and the gate code is 4471", "4471"),
        ("add a pool, they are divorcing", "divorcing"),
        ("add more sizzle and a pool", "sizzle"),
    ],
)
def test_addition_brings_no_risk_or_remark_with_it(chat, text, unexpected):
    chat.ask(f"Write listing copy for {FACTS_TEXT}")

    assert unexpected not in chat.ask(text)["text"]


def test_each_omitted_feature_is_added_by_its_suggested_reply(chat):
    answer = chat.ask(f"Write listing copy for {FACTS_TEXT}, lotus pond, geodesic dome")

    for _ in range(2):
        answer = chat.ask(answer["suggestedReplies"][0]["text"])

    assert "lotus pond. Geodesic dome." in answer["marketingCopy"]["text"]


def test_omitted_note_with_a_number_is_not_offered(chat):
    answer = chat.ask(f"Write listing copy for {FACTS_TEXT}, gate is 4471")

    assert answer["suggestedReplies"][0]["label"] == "Another version"


def test_missing_facts_are_asked_for(chat):
    assert request_copy(chat, "Write an email") is None

    assert request_copy(chat, FACTS_TEXT)["kind"] == "email"


def test_every_suggested_revision_changes_the_copy_and_keeps_the_facts(chat):
    answer = chat.ask(f"Write listing copy for {FACTS_TEXT}")

    texts = [request_copy(chat, reply["text"])["text"] for reply in answer["suggestedReplies"]]

    assert len({answer["marketingCopy"]["text"], *texts}) == len(texts) + 1
    assert all("412 Maple St" in text and "enced yard" in text for text in texts)


@pytest.mark.parametrize(
    ("edit", "expected_text", "removed_text"),
    [
        ("change the price to 500k", "$500,000", "$485,000"),
        ("remove the yard", "$485,000", "yard"),
        ("it doesn't have a yard", "$485,000", "yard"),
        ("4 beds, 3 baths", "4-bedroom, 3-bath", "2-bath"),
        ("don't mention the price", "yard", "$"),
        ("add a screened porch", "a fenced yard and a screened porch", "add"),
        ("make it shorter", "yard", "Come see"),
    ],
)
def test_edit_changes_only_its_subject(chat, edit, expected_text, removed_text):
    chat.ask(f"Write listing copy for {FACTS_TEXT}")

    text = request_copy(chat, edit)["text"]

    assert expected_text in text
    assert removed_text not in text


def test_imperative_do_changes_the_format(chat):
    chat.ask(f"Write listing copy for {FACTS_TEXT}")

    assert request_copy(chat, "now do an email")["kind"] == "email"


def test_unsupported_edit_is_explained_and_not_escalated(chat):
    chat.ask(f"Write listing copy for {FACTS_TEXT}")

    answer = chat.ask("make it rhyme")

    assert (answer["marketingCopy"], answer["escalation"]) == (None, None)


def test_new_request_forgets_the_previous_property(chat):
    chat.ask(f"Write listing copy for {FACTS_TEXT}")

    assert (
        "Maple"
        not in request_copy(chat, "Write a listing for a 1 bed condo with a balcony")["text"]
    )


def test_quick_chip_starts_a_new_draft(chat):
    chat.ask(f"Write an email for {FACTS_TEXT}")

    assert request_copy(chat, "Write listing copy") is None


def test_policy_question_interrupts_the_dialogue(chat):
    chat.ask("Write listing copy")

    assert chat.ask("is virtual staging allowed for a 3 bed house?")["intent"] == "policy"

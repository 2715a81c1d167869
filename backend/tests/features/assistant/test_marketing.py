import pytest
from hypothesis import given
from hypothesis import strategies as st

from keyhall.core.interfaces.assistant import CopyKind, CopyTone
from keyhall.features.assistant.engine.model_prompts import extract_figures
from keyhall.features.assistant.marketing.brief import CopyBrief, Occasion, PropertyFacts
from keyhall.features.assistant.marketing.facts import read_notes
from keyhall.features.assistant.marketing.features import format_noun_phrase
from keyhall.features.assistant.marketing.intent import is_copy_request
from keyhall.features.assistant.marketing.writer import write_body
from keyhall.features.drafts.wording import check_wording
from tests.features.licenses.factories import create_license

FACTS_TEXT = "412 maple st, 3 bed 2 bath bungalow in Oak Park, 1850 sqft, fenced yard, $485k"
FACTS = PropertyFacts(
    address="412 Maple St",
    neighborhood="Oak Park",
    property_type="bungalow",
    bedrooms="3",
    bathrooms="2",
    square_feet="1,850",
    price="$485,000",
    features=["fenced yard"],
)


def extract_facts(text):
    return read_notes(text).facts


def request_copy(chat, text):
    return chat.ask(text)["marketingCopy"]


def test_facts_are_read_from_free_text():
    assert extract_facts(f"Write listing copy for {FACTS_TEXT}") == FACTS


def test_facts_are_read_from_the_form():
    text = (
        "Write a listing description in a warm tone.\nAddress: 412 Maple St\n"
        "Neighborhood: Oak Park\nProperty type: Bungalow\n3 bed, 2 bath, 1850 sq ft\n"
        "Price: $485000\nFeatures: fenced yard"
    )

    assert extract_facts(text) == FACTS


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("HOA is $350/mo", None),
        ("$5,000 closing credit, asking $1.2m", "$1,200,000"),
        ("was 425k, now 399k", "$399,000"),
        ("2400/mo", "$2,400 per month"),
        ("new roof 2022", None),
        ("now 389,000 was 405,000", "$389,000"),
        ("10,000 sq ft lot", None),
        ("Austin TX 78704", None),
    ],
)
def test_only_the_asking_price_is_the_price(text, expected_price):
    assert extract_facts(text).price == expected_price


@pytest.mark.parametrize(
    ("feature", "expected"),
    [
        ("updated kitchen", "an updated kitchen"),
        ("hardwood floors", "hardwood floors"),
        ("central air", "central air"),
        ("2-car garage", "a 2-car garage"),
        ("kitchen with island", "a kitchen with an island"),
        ("new roof 2022", "a new roof (2022)"),
    ],
)
def test_noun_phrase_gets_the_right_article(feature, expected):
    assert format_noun_phrase(feature) == expected


@pytest.mark.parametrize(
    "note",
    [
        "lockbox 4432",
        "gate code: 1234",
        "sellers are divorcing",
        "she's a widow and wants out fast",
        "owner will take 380k",
        "3% to buyer's agent",
        "I think the roof is new",
        "don't mention the highway",
        "ask for Dana Smith",
        "gate is 4471",
        "garage 2019",
        "gate 1 2 3 4",
        "spare in the shed",
        "back door is open",
        "no alarm",
        "house is empty until March",
        "new job in Denver",
        "water in basement",
        "private remarks: small bedrooms, original furnace",
        "don't mention the pool, shed, deck",
        "call 555-123-4567",
    ],
)
def test_private_note_is_not_a_fact(note):
    assert extract_facts(f"Write listing copy for {FACTS_TEXT}, {note}") == FACTS


@pytest.mark.parametrize(
    "note",
    [
        "they'd let it go for 380k",
        "seller is fine with 380k",
        "ok at 380k",
        "floor is 380k",
        "room to 380k",
        "need 380k",
        "between us, 380k",
        "private: 380k",
        "380k - don't go lower",
        "garage 447112",
        "new roof $15k",
    ],
)
def test_other_amount_does_not_become_the_price(note):
    facts = extract_facts(f"Write listing copy for 7 Hill Rd, {note}")

    assert facts == PropertyFacts(address="7 Hill Rd")


def test_private_note_does_not_set_the_occasion():
    assert read_notes("7 Hill Rd, she already sold her other place").occasion is None


def test_remark_in_a_form_field_is_not_part_of_its_value():
    facts = extract_facts("Address: 7 Hill Rd, gate code 1234\nNeighborhood: Elm Park (rough)")

    assert facts == PropertyFacts(address="7 Hill Rd", neighborhood="Elm Park")


@pytest.mark.parametrize(
    "opening", ["write me a killer IG post for", "whip up a listing for my snazzy new pad at"]
)
def test_unknown_words_of_the_opening_cost_no_fact(opening):
    assert extract_facts(f"{opening} {FACTS_TEXT}") == FACTS


@pytest.mark.parametrize(
    ("text", "expected_features"),
    [
        ("hdwd flrs, fin bsmt", ["hardwood floors", "finished basement"]),
        ("lg deck, LG appliances", ["large deck", "LG appliances"]),
        ("🏡 pool 🔥 huge lot", ["pool", "huge lot"]),
        ("owner's suite, seller financing", ["owner's suite", "seller financing"]),
        ("HOA $350/mo, 5 min to Whole Foods", ["HOA $350/mo", "5 min to Whole Foods"]),
        ("10 ft ceilings, roof replaced in 2021", ["10 ft ceilings", "roof replaced in 2021"]),
        ("whole house generator, horse property", ["whole house generator", "horse property"]),
        ("well and septic needed", ["well and septic needed"]),
    ],
)
def test_features_are_read_from_messy_notes(text, expected_features):
    assert extract_facts(text).features == expected_features


@pytest.mark.parametrize("text", ["two and a half baths", "2 full baths, 1 half bath"])
def test_half_bath_is_counted(text):
    assert extract_facts(text).bathrooms == "2.5"


@given(
    st.sampled_from(CopyKind),
    st.sampled_from(CopyTone),
    st.sampled_from(Occasion),
    st.integers(0, 5),
)
def test_copy_adds_no_figure_and_no_risky_wording(kind, tone, occasion, version):
    text = write_body(
        CopyBrief(kind=kind, tone=tone, occasion=occasion, facts=FACTS, version=version)
    )

    assert extract_figures(text) <= extract_figures(FACTS.model_dump_json())
    assert check_wording(text) == []


@given(st.text(max_size=200), st.sampled_from(CopyKind))
def test_any_text_gives_copy(text, kind):
    assert write_body(CopyBrief(kind=kind, facts=extract_facts(text)))


@pytest.mark.parametrize(
    "text",
    [
        "can I write my own listing description?",
        "do paid ads need approval",
        "what has to be in an instagram post",
        "social media post rules",
        "write an offer for my buyer",
    ],
)
def test_policy_question_is_not_a_copy_request(text):
    assert not is_copy_request(text, has_property_facts=False)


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

"""Reading property facts from notes, and writing copy from them."""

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

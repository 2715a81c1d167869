import pytest

from keyhall.features.drafts.wording import check_wording


@pytest.mark.parametrize(
    "phrase",
    [
        "no children",
        "No Kids",
        "perfect for singles",
        "ideal for a young couple",
        "adults only",
        "great for families",
        "family-friendly",
        "empty nesters",
        "bachelor pad",
        "Christian neighborhood",
        "walking distance to St. Mary's church",
        "English speakers only",
        "white neighborhood",
        "no wheelchairs",
        "able-bodied",
        "females only",
        "no Section 8",
        "no service animals",
        "safe neighborhood",
        "exclusive community",
        "great schools",
        "award-winning schools",
        "kids aren't allowed",
        "no one under 18",
        "would suit a single person",
        "prefer a female",
        "Spanish-speaking neighborhood",
        "no emotional support pets",
        "don't accept Section 8",
        "no felons",
        "area is very safe",
    ],
)
def test_risky_phrase_is_flagged(phrase):
    assert [flag.phrase for flag in check_wording(f"Bright condo, {phrase}.")] == [phrase]


@pytest.mark.parametrize(
    "text",
    [
        "family room",
        "walk-in closet",
        "single-family home",
        "single-family neighborhood",
        "perfect for entertaining",
        "great for family gatherings",
        "ideal for single-level living",
        "white cabinets and black appliances",
        "wheelchair accessible",
        "mother-in-law suite",
        "near Church Street",
        "no smoking",
        "no HOA",
        "quiet street",
        "fire safe",
        "perfect for people who love to cook",
        "near Temple University",
        "Section 8 welcome",
        "Italian marble",
        "near the children's museum",
    ],
)
def test_neutral_wording_is_not_flagged(text):
    assert check_wording(text) == []


def test_repeated_and_overlapping_phrases_are_flagged_once():
    flags = check_wording("No kids. Perfect for young professionals. no kids!")

    assert [flag.phrase for flag in flags] == ["No kids", "Perfect for young professionals"]

"""Writes listing, social and email copy from the facts of a brief, and from nothing else."""

import re
from collections.abc import Sequence

from keyhall.core.interfaces.assistant import CopyKind, CopyTone
from keyhall.features.assistant.marketing.brief import CopyBrief, Occasion, PropertyFacts
from keyhall.features.assistant.marketing.features import (
    add_indefinite_article,
    expand_abbreviations,
    group_features,
    is_adjective,
)
from keyhall.features.assistant.marketing.recognition import FeatureGroup
from keyhall.features.assistant.marketing.voices import (
    COMING_SOON_INVITATIONS,
    HEADLINES,
    OFF_MARKET_INVITATIONS,
    OFF_MARKET_OPENINGS,
    VOICES,
)

MAX_ITEMS_PER_SENTENCE = 4
SHORT_FEATURE_COUNT = 3
GENERIC_DESCRIPTION = "property"


def select_pattern(patterns: Sequence[str], version: int) -> str:
    return patterns[version % len(patterns)]


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def join_phrases(phrases: Sequence[str]) -> str:
    if len(phrases) == 1:
        return phrases[0]
    # The comma keeps the last item out of a preceding "kitchen with …".
    has_compound = any(" with " in phrase or " and " in phrase for phrase in phrases)
    return ", ".join(phrases[:-1]) + (", and " if has_compound else " and ") + phrases[-1]


def join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(filter(None, parts))


def describe_property(facts: PropertyFacts) -> str:
    """Return a noun phrase such as "12 Oak Lane, a 3-bedroom, 2-bath ranch in Elm Park"."""
    rooms = join_parts(
        ", ",
        facts.bedrooms and f"{facts.bedrooms}-bedroom",
        facts.bathrooms and f"{facts.bathrooms}-bath",
    )
    description = join_parts(
        " ",
        ", ".join(item.lower() for item in facts.features if is_adjective(item)),
        rooms,
        facts.property_type or ("home" if rooms else GENERIC_DESCRIPTION),
        facts.neighborhood and f"in {facts.neighborhood}",
    )
    if not facts.address:
        return f"this {description}"
    if description == GENERIC_DESCRIPTION:
        return facts.address
    return f"{facts.address}, {add_indefinite_article(description)}"


def write_opening(brief: CopyBrief) -> str:
    patterns = OFF_MARKET_OPENINGS.get(brief.occasion, VOICES[brief.tone].openings)
    return select_pattern(patterns, brief.version).format(describe_property(brief.facts))


def write_size_sentence(facts: PropertyFacts) -> str | None:
    if facts.square_feet and facts.year_built:
        return f"Built in {facts.year_built}, it offers {facts.square_feet} square feet."
    if facts.square_feet:
        return f"It offers {facts.square_feet} square feet."
    return facts.year_built and f"It was built in {facts.year_built}."


def list_highlights(brief: CopyBrief) -> list[str]:
    """Return the features that the description of the property has not used."""
    features = [item for item in brief.facts.features if not is_adjective(item)]
    return features[:SHORT_FEATURE_COUNT] if brief.is_short else features


def write_feature_sentences(brief: CopyBrief) -> list[str]:
    voice, groups = VOICES[brief.tone], group_features(list_highlights(brief))
    sentences = []
    if conditions := groups[FeatureGroup.CONDITION]:
        sentences.append(f"The home is {join_phrases(conditions)}.")
    for group, patterns in [
        (FeatureGroup.INTERIOR, voice.interiors),
        (FeatureGroup.OUTDOOR, voice.outdoors),
        (FeatureGroup.OTHER, voice.extras),
    ]:
        phrases = groups[group]
        for index, start in enumerate(range(0, len(phrases), MAX_ITEMS_PER_SENTENCE)):
            items = join_phrases(phrases[start : start + MAX_ITEMS_PER_SENTENCE])
            sentences.append(select_pattern(patterns, brief.version + index).format(items))
    if locations := groups[FeatureGroup.LOCATION]:
        sentences.append(f"You’ll be {join_phrases(locations)}.")
    return sentences + [f"{capitalize_first(note)}." for note in groups[FeatureGroup.STATEMENT]]


def write_invitation(brief: CopyBrief) -> str:
    if brief.occasion in OFF_MARKET_OPENINGS:
        return select_pattern(OFF_MARKET_INVITATIONS, brief.version)
    if brief.occasion is Occasion.COMING_SOON:
        return select_pattern(COMING_SOON_INVITATIONS, brief.version)
    return select_pattern(VOICES[brief.tone].invitations, brief.version)


def write_headline(brief: CopyBrief) -> str:
    facts = brief.facts
    if facts.address:
        return f"{HEADLINES[brief.occasion]}: {facts.address}"
    return join_parts(" in ", HEADLINES[brief.occasion], facts.neighborhood)


def write_open_house_sentence(facts: PropertyFacts) -> str | None:
    return facts.open_house_time and f"Open house: {facts.open_house_time}."


def write_listing(brief: CopyBrief) -> str:
    facts = brief.facts
    can_be_toured = brief.occasion not in (*OFF_MARKET_OPENINGS, Occasion.COMING_SOON)
    return join_parts(
        " ",
        f"{HEADLINES[brief.occasion]}." if brief.occasion is Occasion.COMING_SOON else None,
        write_opening(brief),
        write_size_sentence(facts),
        *write_feature_sentences(brief),
        facts.price and f"Offered at {facts.price}.",
        write_open_house_sentence(facts),
        select_pattern(VOICES[brief.tone].listing_closings, brief.version)
        if can_be_toured and not brief.is_short
        else None,
    )


def write_social_post(brief: CopyBrief) -> str:
    facts = brief.facts
    highlights = [
        f"✓ {capitalize_first(expand_abbreviations(item))}" for item in list_highlights(brief)
    ]
    figures = join_parts(
        " · ",
        facts.price,
        facts.square_feet and f"{facts.square_feet} sq ft",
        facts.year_built and f"Built in {facts.year_built}",
    )
    # The headline has already named the address.
    subject = brief.model_copy(update={"facts": facts.model_copy(update={"address": None})})
    has_description = describe_property(subject.facts) != f"this {GENERIC_DESCRIPTION}"
    return join_parts(
        "\n\n",
        join_parts(
            "\n",
            write_headline(brief),
            facts.open_house_time,
        ),
        join_parts("\n", write_opening(subject) if has_description else None, figures),
        "\n".join(highlights),
        f"{write_invitation(brief)} Send me a message.",
    )


def write_email(brief: CopyBrief) -> str:
    facts, voice = brief.facts, VOICES[brief.tone]
    price_label = "Sale price" if brief.occasion is Occasion.JUST_SOLD else "Price"
    if brief.occasion in OFF_MARKET_OPENINGS:
        # The other voices describe the features to someone who might move in.
        brief = brief.model_copy(update={"tone": CopyTone.PROFESSIONAL})
    return join_parts(
        "\n\n",
        f"Subject: {write_headline(brief).replace(':', ' –', 1)}",
        voice.greeting,
        join_parts(
            " ", write_opening(brief), write_size_sentence(facts), *write_feature_sentences(brief)
        ),
        join_parts(
            "\n",
            facts.price and f"{price_label}: {facts.price}",
            facts.open_house_time and f"Open house: {facts.open_house_time}",
        ),
        f"{write_invitation(brief)} Just reply to this email.",
        voice.sign_off,
    )


def write_body(brief: CopyBrief) -> str:
    writers = {
        CopyKind.LISTING: write_listing,
        CopyKind.SOCIAL: write_social_post,
        CopyKind.EMAIL: write_email,
    }
    return writers[brief.kind](brief)


def write_hashtags(brief: CopyBrief) -> str:
    names = [HEADLINES[brief.occasion], brief.facts.neighborhood, "real estate"]
    return " ".join("#" + re.sub(r"\W", "", name.title()) for name in names if name)


def sign_copy(body: str, brief: CopyBrief, signature_lines: Sequence[str]) -> str:
    """Listing remarks stay unsigned, because an MLS forbids contact details in them."""
    if brief.kind is CopyKind.SOCIAL:
        return f"{body}\n\n{' · '.join(signature_lines)}\n{write_hashtags(brief)}"
    if brief.kind is CopyKind.EMAIL:
        return "\n".join([body, *signature_lines])
    return body

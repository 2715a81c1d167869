"""Reads the kind, tone and occasion from a request, and separates them from its facts."""

import re
from collections.abc import Mapping
from typing import TypeVar

from keyhall.core.interfaces.assistant import CopyKind, CopyTone
from keyhall.features.assistant.marketing.brief import Occasion

Choice = TypeVar("Choice")

KIND_WORDS = {
    CopyKind.SOCIAL: r"social(?: media)?|instagram|insta|facebook|linkedin|ig|fb|tweet|caption"
    r"|post(?![ -](?:and|war|office))",
    CopyKind.EMAIL: r"e-?mail(?! (?:me|us|at)\b)|newsletter|e-?blast",
    CopyKind.LISTING: r"(?:new )?listing|mls|remarks|description",
}
TONE_WORDS = {
    CopyTone.PROFESSIONAL: r"professional|formal|factual|straightforward|less salesy",
    CopyTone.ELEGANT: r"elegant|luxury|luxurious|upscale|sophisticated|high-end",
    CopyTone.UPBEAT: r"upbeat|fun|playful|casual|exciting|energetic|catchy|punchy",
    CopyTone.WARM: r"warm(?:er)?|friendly|friendlier|welcoming|inviting",
}
OCCASION_WORDS = {
    Occasion.JUST_SOLD: r"just[ -](?:sold|closed)|sold(?! as| furnished| with)",
    Occasion.UNDER_CONTRACT: r"under contract|sale pending",
    Occasion.OPEN_HOUSE: r"open house",
    Occasion.NEW_PRICE: r"price (?:drop|reduction|reduced|cut|improvement)|new price|reduced",
    Occasion.COMING_SOON: r"coming soon",
    Occasion.FOR_RENT: r"for (?:rent|lease)|rental(?! income| unit| history)",
    Occasion.JUST_LISTED: r"just[ -]listed|new listing",
    Occasion.FOR_SALE: r"for sale",
}
FORMAT_WORDS = "|".join([*KIND_WORDS.values(), "copy|blurb|write-?up|announcement|ad|flyer"])
_TONE_WORD = f"(?:{'|'.join(TONE_WORDS.values())})"
# A tone word counts only where it describes the copy: "professional landscaping" is a fact.
TONE_PHRASE = re.compile(
    rf"(?:\b(?:in|with|use) an? )?\b{_TONE_WORD} (?:tone|voice|style|version)\b"
    rf"|\b(?:(?:make|keep) it(?: sound)?(?: more)?|more|tone:?) {_TONE_WORD}\b"
    rf"|\b{_TONE_WORD}(?= (?:[\w-]+ ){{0,2}}?(?:{FORMAT_WORDS})\b)|(?:^|"
    rf"(?<=, )){_TONE_WORD}(?=[,.]|$)",
    re.I,
)
ANOTHER_VERSION = re.compile(
    r"\b(?:(?:another|a different|a new) (?:version|one|take|draft)|try again|rewrite|redo|reword"
    r"|regenerate|one more)\b|^another\W*$",
    re.I,
)
CHOICE_WORDS = re.compile(
    rf"\b(?:{'|'.join(OCCASION_WORDS.values())}|(?:short |quick |brief )?(?:{FORMAT_WORDS}))\b",
    re.I,
)
INSTRUCTION_WORDS = re.compile(
    r"\b(?:(?:can|could|would|will) (?:you|u)|i(?:['’]?d like| want| need)(?: you)?(?: to)?|help me"
    r"|write(?: up)?|draft|compose|generate|create|give me|(?:make|keep) it(?: short| brief)?"
    r"|turn (?:it|this|that) into|announcing|promoting|inviting \w+|something|marketing"
    r"|instead|too$"
    r"|to (?:my|our|past) (?:past )?(?:clients|buyers|sphere|list|database|neighbors)|version"
    r"|hi|hey|hello|thanks|thank you|now(?= an? | do | make )|what about|how about|^"
    r"(?:make|need|do)"
    r"|(?<!horse )property(?! tax| line))\b",
    re.I,
)


def find_choice(text: str, choice_words: Mapping[Choice, str]) -> Choice | None:
    for choice, words in choice_words.items():
        if re.search(rf"\b(?:{words})\b", text, re.I):
            return choice
    return None


def find_kind(text: str) -> CopyKind | None:
    """The first kind that is named wins, as in "a listing description, email me at …"."""
    opening = re.split(r"[:,.\n]| for (?!instagram|facebook|social)", text, maxsplit=1, flags=re.I)[
        0
    ]
    return find_choice(opening, KIND_WORDS) or find_choice(text, KIND_WORDS)


def find_tone(text: str) -> CopyTone | None:
    match = TONE_PHRASE.search(text)
    return find_choice(match[0], TONE_WORDS) if match else None


def find_occasion(text: str) -> Occasion | None:
    return find_choice(text, OCCASION_WORDS)


def remove_choices(text: str) -> str:
    return CHOICE_WORDS.sub(";", ANOTHER_VERSION.sub(";", TONE_PHRASE.sub(";", text)))


def remove_instructions(text: str) -> str:
    return INSTRUCTION_WORDS.sub(";", remove_choices(text))

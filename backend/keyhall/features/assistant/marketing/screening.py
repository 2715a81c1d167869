"""Keeps the parts of an agent's notes that are recognized as facts about the property.

Access codes, the clients' circumstances and their lowest price stay out because their wording is
not in the vocabulary, not because a pattern describes them.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field

from keyhall.features.assistant.marketing import fields
from keyhall.features.assistant.marketing.instructions import (
    CHOICE_WORDS,
    FORMAT_WORDS,
    remove_choices,
    remove_instructions,
)
from keyhall.features.assistant.marketing.recognition import (
    PUBLIC_TERMS,
    classify_feature,
    classify_wording,
)
from keyhall.features.assistant.message_forms import COURTESY
from keyhall.features.drafts.wording import replace_risky_wording

# Each phrase of an unrecognized clause costs one more pass over it.
MAX_PHRASE_COUNT = 10
# Takes the position of risky wording, so that the rest of its clause is dropped with it.
RISK_MARKER = "\N{OBJECT REPLACEMENT CHARACTER}"
# Without its "no children", the rest of "no children, pets or smoking" would read as features.
RESTRICTION_LIST = re.compile(rf"{RISK_MARKER}(?:,? (?:or |and )?(?:pets|dogs|cats|smok\w+))+")
COMMAND = re.compile(
    rf"{COURTESY}(?:(?:can|could|would) (?:you|u) |i(?:['’]?d)? )?"
    r"(?:write|draft|compose|generate|create|make|give|whip|need|want|like|do)\b"
    rf"[^,.:;\n\d]{{0,50}}?\b(?:{FORMAT_WORDS})\b",
    re.I,
)
SENTENCE_BREAK = re.compile(r"[;•|!?]|(?<!:)\n|(?<!\bSt)(?<!\bMt)\.(?!\w)")
CLAUSE_BREAK = re.compile(r",(?!\d{3})|\)")
PHRASE_BREAK = re.compile(rf" (?:with|w/|and|but|plus|[&+–—-]) |:(?!\d)|[({RISK_MARKER}]", re.I)
LEADING_BREAK = re.compile(rf"^(?:{PHRASE_BREAK.pattern})?\s*", re.I)
# What follows one of these is private up to the end of the sentence, even if it names a feature.
PRIVATE_LEAD_IN = re.compile(
    r"^[^:]*[a-z]:(?! ?[#\d])|\b(?:(?:don['’]?t|do not) (?:mention|say|include)|leave out)\b", re.I
)
# The only words that may precede an amount without a label, as in "make it 500k".
PRICE_LEAD_IN = re.compile(
    r"(?:\W|\b(?:a|actually|and|change|for|it|just|make|my|only|the|this)\b)*", re.I
)
IDENTIFYING_PATTERNS = [
    fields.ADDRESS_PATTERNS[0],
    fields.BEDS_AND_BATHS,
    *(fields.FIELD_PATTERNS[name] for name in ("bedrooms", "bathrooms", "square_feet")),
]
FIELD_PATTERNS = [
    *fields.ADDRESS_PATTERNS,
    fields.OPEN_HOUSE_TIME,
    fields.BEDS_AND_BATHS,
    *fields.FIELD_PATTERNS.values(),
]


@dataclass
class ScreenedNotes:
    public_clauses: list[str] = field(default_factory=list)
    omitted_clauses: list[str] = field(default_factory=list)


def list_field_matches(text: str) -> list[re.Match[str]]:
    return [match for pattern in FIELD_PATTERNS for match in pattern.finditer(text)]


def split_outside_fields(separator: re.Pattern[str], text: str) -> Iterator[str]:
    """Split `text`, except inside a value such as "12 Oak St, Austin, TX"."""
    matches = list_field_matches(text)
    start = 0
    for separator_match in separator.finditer(text):
        if not any(match.start() <= separator_match.start() < match.end() for match in matches):
            yield text[start : separator_match.start()].strip()
            start = separator_match.end()
    yield text[start:].strip()


def remove_asking_price(match: re.Match[str]) -> str:
    """Keep the amount, which fails the clause, unless the words before it make it the price."""
    lead_in = match.string[: match.start()].rpartition(";")[2]
    # "Pool $485k" ends a list of features; "new roof $15k" and "room to 380k" do not.
    ends_list = (
        fields.parse_amount(match) >= fields.MIN_UNMARKED_PRICE
        and not match["target"]
        and classify_feature(lead_in)
    )
    is_price = match["label"] or ends_list or PRICE_LEAD_IN.fullmatch(lead_in)
    return ";" if is_price and fields.format_price(match) else match[0]


def is_recognized(text: str) -> bool:
    for pattern in [PUBLIC_TERMS, *FIELD_PATTERNS, fields.PREVIOUS_PRICE]:
        text = pattern.sub(";", text)
    text = fields.PRICE.sub(remove_asking_price, remove_choices(text))
    return classify_wording(remove_instructions(text)) is not None


def split_recognized_start(clause: str) -> tuple[str, str]:
    """Return the longest recognized run of whole phrases that starts `clause`, and the rest."""
    if is_recognized(clause):
        return clause, ""
    ends = {match.start() for match in PHRASE_BREAK.finditer(clause)}
    ends |= {match.end() for match in list_field_matches(clause)}
    longest_first = reversed(sorted(ends)[:MAX_PHRASE_COUNT])
    end = next((end for end in longest_first if is_recognized(clause[:end])), 0)
    # In "380k (their floor)" the remark is about the amount.
    if is_unlabelled_amount(clause[:end]) and RISK_MARKER not in clause:
        return "", clause
    return clause[:end], clause[end:]


def is_unlabelled_amount(clause: str) -> bool:
    match = fields.PRICE.match(clause)
    return bool(match and fields.format_price(match) and not match["label"])


def simplify_command(text: str) -> str:
    """Reduce "write a killer IG post", in which any word may occur, to its choices."""
    match = COMMAND.match(text)
    if match is None or is_recognized(match[0]):
        return text
    return " ".join(CHOICE_WORDS.findall(match[0])) + text[match.end() :]


def separate_property(text: str) -> str:
    """Start a clause at the address or size in the first clause, if unknown words precede it."""
    first_clause = re.split(r"[,;!?\n]|\.\s", text)[0]
    matches = (pattern.search(first_clause) for pattern in IDENTIFYING_PATTERNS)
    start = min((match.start() for match in matches if match), default=0)
    return text if is_recognized(text[:start]) else f"{text[:start]};{text[start:]}"


def screen_notes(text: str) -> ScreenedNotes:
    text = RESTRICTION_LIST.sub(RISK_MARKER, replace_risky_wording(text, RISK_MARKER))
    notes = ScreenedNotes()
    follows_omission = False
    for sentence in split_outside_fields(SENTENCE_BREAK, separate_property(simplify_command(text))):
        is_private = False
        for clause in filter(None, split_outside_fields(CLAUSE_BREAK, sentence)):
            # In "between us, 380k" the amount belongs to the clause before it.
            if is_private or (follows_omission and is_unlabelled_amount(clause)):
                public, omitted = "", clause
            else:
                public, omitted = split_recognized_start(clause)
            notes.public_clauses.append(public)
            is_private = is_private or PRIVATE_LEAD_IN.search(omitted) is not None
            # The wording check reports risky wording, with its reason.
            follows_omission = bool(omitted) and RISK_MARKER not in omitted
            if follows_omission:
                notes.omitted_clauses.append(LEADING_BREAK.sub("", omitted))
    return notes

"""Applies a message to a brief: its choices, added facts, corrections and removals."""

import re

from keyhall.features.assistant.marketing import instructions
from keyhall.features.assistant.marketing.brief import CopyBrief, PropertyFacts
from keyhall.features.assistant.marketing.facts import MAX_FEATURE_COUNT, Notes

_OPENING = r"(?:(?:ok|okay|now|also|please|can you|could you),? )*"
ADDITION = re.compile(rf"{_OPENING}(?:add|mention|include|it (?:also )?has) (?!my )", re.I)
REMOVAL = re.compile(
    rf"{_OPENING}(?:remove|drop|delete|(?:take|leave) out|(?:don['’]?t|do not) mention"
    r"|(?:actually,? )?(?:it (?:doesn['’]?t|does not) have|it has no|there(?:['’]?s| is) no)) "
    r"(?:the |an? )?(?P<subject>.+?)\W*$",
    re.I,
)
# These change the draft's figures or style, and add no feature.
CORRECTION = re.compile(
    rf"{_OPENING}(?:(?:change|set|update) (?:the )?(?:price|rent|address|beds|baths|tone|it|to)"
    r"|make it|actually it|shorten|shorter|longer|less \w+$|translate|in (?:spanish|french|chinese)"
    r"|(?:add|use|with|no|more) (?:some )?(?:emojis?|hashtags))\b",
    re.I,
)
SHORTER = re.compile(r"\b(?:shorter|shorten|(?:make|keep) it (?:short|brief))\b", re.I)
LONGER = re.compile(r"\blonger\b", re.I)


def is_edit(text: str) -> bool:
    return any(pattern.match(text) for pattern in (ADDITION, REMOVAL, CORRECTION))


def list_omitted_clauses(text: str, notes: Notes) -> list[str]:
    """Return them without the words that only instruct, and were never meant as facts."""
    if REMOVAL.match(text) or CORRECTION.match(text):
        return []
    return [clause for clause in notes.omitted_clauses if not ADDITION.match(clause)]


def has_only_choices(text: str, notes: Notes) -> bool:
    has_choice = (
        instructions.ANOTHER_VERSION.search(text)
        or instructions.find_tone(text)
        or instructions.find_kind(text)
    )
    return bool(has_choice) and not notes.facts.features and not notes.facts.has_figures


def remove_subject(facts: PropertyFacts, subject: str) -> PropertyFacts:
    """`subject` is part of a feature, or the name of a field such as "price"."""
    values = facts.model_dump(exclude={subject.replace(" ", "_"), "features"})
    return PropertyFacts(
        **values, features=[item for item in facts.features if subject not in item.lower()]
    )


def revise_facts(earlier: PropertyFacts, text: str, added: PropertyFacts) -> PropertyFacts:
    if removal := REMOVAL.match(text):
        return remove_subject(earlier, removal["subject"].lower())
    added_features = [] if CORRECTION.match(text) else added.features
    features = list(dict.fromkeys(earlier.features + added_features))[:MAX_FEATURE_COUNT]
    return earlier.model_copy(update=added.model_dump(exclude_none=True) | {"features": features})


def revise_brief(earlier: CopyBrief, text: str, notes: Notes) -> CopyBrief:
    return CopyBrief(
        kind=instructions.find_kind(text) or earlier.kind,
        tone=instructions.find_tone(text) or earlier.tone,
        occasion=notes.occasion or earlier.occasion,
        facts=revise_facts(earlier.facts, text, notes.facts),
        is_short=bool(SHORTER.search(text)) or (earlier.is_short and not LONGER.search(text)),
        version=earlier.version + bool(instructions.ANOTHER_VERSION.search(text)),
    )

"""Lets an agent put wording into the copy that the vocabulary does not have."""

import re
from dataclasses import replace

from keyhall.core.interfaces.assistant import SuggestedReply
from keyhall.features.assistant.marketing.brief import PropertyFacts
from keyhall.features.assistant.marketing.facts import Notes
from keyhall.features.assistant.message_forms import COURTESY
from keyhall.features.drafts.wording import check_wording

MAX_SUGGESTION_COUNT = 6
# A few words without a number, so never a code or an amount.
SHORT_PHRASE = r"[^\W\d_]+(?:[ '’/-][^\W\d_]+){0,5}"
EXPLICIT_ADDITION = re.compile(
    rf"{COURTESY}(?:can you |could you )?(?:add|mention|include) (?:that |an? |the )?"
    rf"(?:[\"“](?P<quoted>[^\"“”\n]{{1,200}})[\"”]|(?P<phrase>{SHORT_PHRASE}?))"
    r"(?: please| too)?[.!?]?",
    re.I,
)
# These ask for a kind of content, and are not the content itself.
VAGUE_REQUEST = re.compile(
    r"\b(?:my|more|some|something|details?|but|about|line|call to action)\b", re.I
)


def apply_explicit_addition(text: str, notes: Notes) -> Notes:
    """Return the `notes` of `text`, with the unlisted words of "add a lotus pond" as a feature."""
    match = EXPLICIT_ADDITION.fullmatch(text)
    if not (match and notes.omitted_clauses) or check_wording(text):
        return notes
    feature = (match["quoted"] or match["phrase"]).strip()
    if not feature or (match["phrase"] and VAGUE_REQUEST.search(feature)):
        return notes
    facts = PropertyFacts(features=[feature])
    return replace(notes, facts=facts, omitted_clauses=[])


def list_addable_notes(omitted_clauses: list[str], features: list[str]) -> list[str]:
    """Return the clauses that are worth a one-tap offer, unless they were added already."""
    return [
        clause
        for clause in dict.fromkeys(omitted_clauses)
        if clause not in features and re.fullmatch(SHORT_PHRASE, clause)
    ][:MAX_SUGGESTION_COUNT]


def suggest_additions(notes: list[str]) -> list[SuggestedReply]:
    return [SuggestedReply(label=f"Add “{note}”", text=f"Add “{note}”") for note in notes]

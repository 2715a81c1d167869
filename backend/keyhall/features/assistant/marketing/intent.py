"""Decides whether a message asks for marketing copy."""

import re

from keyhall.features.assistant.message_forms import (
    COURTESY,
    RULE_WORDS,
    is_question,
    simplify_text,
)

_COPY_NOUN = (
    r"(?:copy|descriptions?|remarks|blurb|write-?up|caption|post|tweet|e-?mail|newsletter"
    r"|e-?blast|announcement|ad|flyer|listing(?! (?:agreement|term|agent|appointment|contract)))"
)
COPY_COMMAND = re.compile(
    rf"{COURTESY}(?:(?:can|could|would|will) (?:you|u) |help me |i(?:d like| want| need) "
    rf"(?:you )?to )?"
    rf"(?:please )?(?:(?:write|draft|compose|generate)\b.{{0,50}}?\b(?:{_COPY_NOUN}|bio)\b"
    r"|(?:write|draft) (?:me )?(?:something|up)\b)"
)
COPY_MENTION = re.compile(
    rf"{COURTESY}(?:(?:can|could) you |i(?:d)? )?"
    rf"(?:(?:create|make|give|need|want|like|do)(?: me)? )?(?:[\w-]+ ){{0,4}}?{_COPY_NOUN}\b"
)
BACK_REFERENCE = re.compile(r"\b(?:it|this|that|too|also|now|same|version|another|instead)\b")
COPY_PHRASE = re.compile(
    r"\b(?:listing|marketing|property|mls) (?:copy|description|remarks)\b"
    r"|\b(?:social(?: media)?|instagram|insta|facebook|ig|fb) (?:post|caption)\b"
)


def starts_new_copy(text: str) -> bool:
    """A command starts over unless it refers back, as "write an email for it" does."""
    text = simplify_text(text)
    return COPY_COMMAND.match(text) is not None and not BACK_REFERENCE.search(text)


def is_copy_request(text: str, *, has_property_facts: bool) -> bool:
    text = simplify_text(text)
    if COPY_COMMAND.match(text):
        return True
    if is_question(text) or not COPY_MENTION.match(text):
        return False
    if has_property_facts:
        return "?" not in text or text.startswith(("can you", "could you"))
    return bool(COPY_PHRASE.search(text)) and not RULE_WORDS.search(text) and len(text.split()) <= 6

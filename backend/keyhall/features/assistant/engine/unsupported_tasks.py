"""Declines a task that the assistant cannot carry out, instead of quoting a policy at it."""

import re

from keyhall.core.clock import get_current_time
from keyhall.core.interfaces.assistant import AssistantAnswer, Intent, PassageReference
from keyhall.features.assistant.booking.parser import parse_booking
from keyhall.features.assistant.message_forms import COURTESY, RULE_WORDS, simplify_text

_REQUEST = rf"{COURTESY}(?:(?:can|could|would|will) (?:you|u) )?(?:please )?"
# Without a day or a time, "schedule an open house" asks for the procedure.
SCHEDULING_TASK = re.compile(
    rf"{_REQUEST}(?:(?:re)?schedule|book|reserve|set up|arrange|cancel|move|order) (?!for\b)"
)
CONTACT_TASK = re.compile(
    rf"{_REQUEST}(?:remind me (?:to|at|in|on|tomorrow)"
    r"|(?:text|call|e-?mail|message) (?:my|our|the|him|her|them)"
    r"|(?:send|forward) .+ to (?:my|our|the|him|her|them))\b"
)
DIRECT_REQUEST = re.compile(rf"{COURTESY}(?:can|could|would|will) (?:you|u)\b")
DECLINE_TEXT = (
    "I can’t do that for you. I can book your office’s rooms and equipment, answer policy "
    "questions and write marketing copy."
)


def is_unsupported_task(text: str) -> bool:
    text = simplify_text(text)
    # "Text my leads on Sunday?" asks whether it is allowed.
    if RULE_WORDS.search(text.removeprefix("cancel")) or (
        "?" in text and not DIRECT_REQUEST.match(text)
    ):
        return False
    if SCHEDULING_TASK.match(text):
        return parse_booking(text, {}, get_current_time()).has_day_or_time
    return CONTACT_TASK.match(text) is not None


def decline_task(related_articles: list[PassageReference]) -> AssistantAnswer:
    return AssistantAnswer(
        text=DECLINE_TEXT, intent=Intent.OTHER, related_articles=related_articles
    )

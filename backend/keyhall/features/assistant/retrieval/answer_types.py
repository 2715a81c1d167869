"""The kind of fact that a question asks for, and the kinds that a sentence states."""

import re
from enum import IntFlag, auto


class AnswerType(IntFlag):
    NONE = 0
    AMOUNT = auto()
    DURATION = auto()
    TIME = auto()
    NUMBER = auto()
    PROCEDURE = auto()
    NAME = auto()


_NUMBER = (
    r"(?:\d+|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen"
    r"|twenty|thirty|forty|fifty|sixty|ninety)"
)
_PRICE_QUESTION_WORD = (
    r"(?:is|are|am|do|does|did|will|would|can|should|must|may|for|to|of|money|commission)"
)
_TIME_UNIT = r"(?:minute|hour|day|night|week|month|year)"

_STATEMENT_PATTERNS = {
    AnswerType.AMOUNT: re.compile(
        r"[$%]|\d/\d|\b(?:cents?|dollars?|percent|free|half|no (?:charge|cost|fee)|month's rent)\b"
    ),
    # "How long" also asks for the length of a text, hence "characters".
    AnswerType.DURATION: re.compile(
        rf"\b(?:{_NUMBER}\)?[ -](?:\w+ )?{_TIME_UNIT}|(?:same|next|every|each) (?:\w+ )?"
        rf"{_TIME_UNIT}|characters|immediately|right away|until|forever|indefinitely"
        r"|annually|monthly|weekly|quarterly)"
    ),
    AnswerType.TIME: re.compile(
        r"\d ?[ap]\.?m\b|\d(?:st|nd|rd|th)\b|\b(?:noon|midnight|sunset|dark|before|after|once"
        r"|when|upon|as soon as|day of|anniversary|birthday|(?:first|last|end) of"
        r"|(?:mon|tues|wednes|thurs|fri|satur|sun|week)days?|january|february|march|april"
        r"|may \d+|june|july|august|september|october|november|december)\b"
    ),
    AnswerType.NUMBER: re.compile(rf"\d|\b(?:{_NUMBER}|unlimited|half|once|twice)\b"),
}

_PROPER_NAME = re.compile(
    r"(?:\bis|[:|,(]) ?[A-Z][a-z]+ [A-Z]|[A-Z][a-z]+ [A-Z][a-z]+(?: is|,| \|)"
)

# The first pattern that matches decides.
_QUESTION_PATTERNS = [
    (
        re.compile(
            r"^who is (?!\w+(?:ble|ed)\b)\w+(?: \S+)?$"
            r"|\b(?:do|would) you recommend\b|\bwhat brand\b"
        ),
        AnswerType.NAME,
    ),
    (
        re.compile(
            r"\bhow (?:long|soon|fast|quick|quickly|often|early|late|far (?:ahead|in|out)"
            rf"|much (?:time|notice)|many (?:\w+ )?{_TIME_UNIT}s)\b|\bdeadline\b"
        ),
        AnswerType.DURATION | AnswerType.TIME,
    ),
    (
        # "How much storage" asks for a quantity, which need not be money.
        re.compile(rf"\bhow much (?!{_PRICE_QUESTION_WORD}\b)\w"),
        AnswerType.AMOUNT | AnswerType.NUMBER,
    ),
    (
        re.compile(r"\bhow much\b|\bwhat percent|\bwhat (?:\w+ ){0,4}(?:cost|fee|rate|charge)s?\b"),
        AnswerType.AMOUNT,
    ),
    (
        re.compile(r"\bhow (?:many|big|large|high|old)\b|\b(?:maximum|minimum|max)\b"),
        AnswerType.NUMBER,
    ),
    (
        # "When do I need a permit?" asks for a condition.
        re.compile(
            r"(?:^(?:by )?when|\bwhen (?:do|does|is|are|can|will))\b"
            r"(?!.*\b(?:need(?! to)|needed|required|allowed)\b)|\bwhat (?:time|day)\b"
        ),
        AnswerType.DURATION | AnswerType.TIME,
    ),
    (
        re.compile(r"\bhow (?:do|can|should) (?:i|we|you)\b|\bhow to\b|\b(?:steps|procedure)\b"),
        AnswerType.PROCEDURE,
    ),
]
_HEADING_PATTERNS = {
    AnswerType.AMOUNT: re.compile(r"^(?:how much|what you pay)\b|^(?:costs?|fees|prices?|rates)$"),
    AnswerType.DURATION | AnswerType.TIME: re.compile(
        r"^(?:when|how long)\b|^(?:deadlines?|timing|schedule)$"
    ),
}


def detect_heading_types(heading: str) -> int:
    """Return the `AnswerType` bits that a heading such as "Cost" announces."""
    return sum(
        bits for bits, pattern in _HEADING_PATTERNS.items() if pattern.search(heading.lower())
    )


def detect_expected_types(question: str) -> AnswerType:
    """Return the types of which an answer to the lowercase `question` should state one."""
    matches = (types for pattern, types in _QUESTION_PATTERNS if pattern.search(question))
    return next(matches, AnswerType.NONE)


def detect_stated_types(sentence: str, *, has_steps: bool) -> int:
    """Return the `AnswerType` bits of the facts in `sentence`."""
    text = sentence.lower().lstrip("0123456789") if has_steps else sentence.lower()
    bits: int = sum(bit for bit, pattern in _STATEMENT_PATTERNS.items() if pattern.search(text))
    if _PROPER_NAME.search(sentence):
        bits += AnswerType.NAME
    return bits | AnswerType.PROCEDURE if has_steps else bits

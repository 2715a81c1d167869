"""Rewrites the many ways of typing a room, a day or a time to one form."""

import re

from rapidfuzz.distance import OSA

NUMBER_WORDS = (
    *("one", "two", "three", "four", "five", "six"),
    *("seven", "eight", "nine", "ten", "eleven", "twelve"),
)
_CLOCK = r"\d\d?(?::\d\d)?(?: ?[ap]m)?"
_VALUE = rf"(?:room \w+|\w+day|tomorrow|{_CLOCK})\b"
REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"[–—−‑]", "-"),  # noqa: RUF001
        (r"['’]", ""),
        ("@", " at "),
        (r"\b1/2 (?:an )?(?:hour|hr)\b", "30 min"),
        (r"(?<![a-z])([ap])\.m\b\.?", r"\1m"),
        (r"(?<=\d)([ap])\b", r"\1m"),
        (r"[^\w:/.$%-]|(?<!\d)[.:/]|[.:/](?!\d)|(?<=[a-z]{3})-(?=[a-z])", " "),
        (r" +", " "),
        *((rf"\b{word}\b", str(number)) for number, word in enumerate(NUMBER_WORDS, start=1)),
        (r"\b(?:rm|rom|roon|rooom)\b", "room"),
        (r"(?<=board)rm\b", "room"),
        (r"\b(?:bok|boook|bokk|bk)\b", "book"),
        # "With Tom at 2" names a person.
        (r"\b2mor+ow?\b|(?<!with )(?<!for )(?<!and )\btom(?= (?:at )?\d)", "tomorrow"),
        (r"\bbefore (?:noon|lunch)\b", "morning"),
        (r"\bafter lunch\b|\bend of (?:the )?day\b", "afternoon"),
        (r"\bat lunch\b(?! time)", "at 12pm"),
        (r"\b(?:12 )?(?:noon|midday|lunch ?time)\b", "12pm"),
        (r"\bmidnight\b", "12am"),
        (r"\b(\d\d?(?::\d\d)?(?: ?[ap]m)?)[ -]?ish\b", r"at \1"),
        (r"\bfirst thing(?: in the morning)?\b", "morning"),
        (r"\bquarter (?:past|after) (\d\d?)\b", r"\1:15"),
        (r"\btonight\b", "this evening"),
        (r"\b(?:till?|thru|through)\b", "until"),
        (r"\b(\d\d?) ?oclock\b", r"\1:00"),
        (r"\b(?:an?|1) hour and a half\b", "90 min"),
        (r"\b(\d) (?:and a half hours?|hours? and a half)\b", r"\1.5 hours"),
        (r"\b(?:a )?half (?:an )?(?:hour|hr)\b", "30 min"),
        (r"\b(?:a )?couple (?:of )?hours\b", "2 hours"),
        (r"\ban (?:hour|hr)\b", "1 hour"),
        (r"\bthirty min", "30 min"),
        (r"\bninety min", "90 min"),
        (r"\bhalf past (\d\d?)\b", r"\1:30"),
        (r"\b(\d\d?) thirty\b", r"\1:30"),
        (r"\b(\d\d?)\.([0-5]\d)(?! ?h|\d)", r"\1:\2"),
        (r"(?<!room )\b(\d\d?)([03]0)(?= ?[ap]m\b|-\d)", r"\1:\2"),
        (r"(?:(?<=-)|(?<=\bat ))(\d\d?)([03]0)\b", r"\1:\2"),
        # In "Friday, not tomorrow" the rejected value must not be read.
        (
            rf"\b(?:not|instead of|rather than|(?:cant|cannot) (?:do|make)) (?:at |on |the )?"
            rf"{_VALUE}|\b{_VALUE} (?:doesnt work|wont work|is no good|is too (?:early|late))\b",
            " ",
        ),
        # "Before 3" limits the time without naming it.
        (rf"\bbefore {_CLOCK}\b", " "),
    ]
]
# A word that is one edit from one of these is a typo.
KEYWORDS = (
    *("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"),
    *("tomorrow", "morning", "afternoon", "reserve", "available", "conference"),
)


def correct_keyword(match: re.Match[str]) -> str:
    word = match[0]
    # "Mondays" and "deserve" are other words, not typos.
    candidates = (item for item in KEYWORDS if item[0] == word[0] and not word.startswith(item))
    return next((item for item in candidates if OSA.distance(word, item) == 1), word)


def normalize_text(text: str) -> str:
    text = re.sub(r"[a-z]{5,}", correct_keyword, text.lower())
    for pattern, replacement in REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return text.strip()

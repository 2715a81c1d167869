"""Extracts a calendar day from normalized text."""

import re
from dataclasses import dataclass
from datetime import date, timedelta

MONTHS = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")
WEEKDAYS = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
# Long enough to reach the next February 29.
DATE_SEARCH_DAYS = 4 * 366

_MONTH = (
    r"(?P<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
_ORDINAL = r"(?:st|nd|rd|th)"
_YEAR = r"(?: (?P<year>20\d\d)\b)?"
_NOT_A_TIME = r"(?!:| ?[ap]m\b)"
DATE_PATTERNS = [
    re.compile(r"\b(?P<year>20\d\d)-(?P<month>\d\d?)-(?P<day>\d\d?)\b"),
    re.compile(r"\b(?P<month>\d\d?)/(?P<day>\d\d?)(?:/(?P<year>(?:20)?\d\d))?\b(?! ?h)"),
    re.compile(rf"\b(?P<day>\d\d?){_ORDINAL} (?:of )?{_MONTH}\b{_YEAR}"),
    # In "13 jan 2-3pm" the number after the month is a time.
    re.compile(rf"\b{_MONTH} (?:the )?(?P<day>\d\d?){_ORDINAL}?\b{_NOT_A_TIME}(?!-\d){_YEAR}"),
    re.compile(rf"(?<![:-])\b(?P<day>\d\d?) {_MONTH}\b{_YEAR}"),
    re.compile(rf"\b(?P<day>\d\d?){_ORDINAL}\b(?! floor)"),
]
WEEKDAY = re.compile(
    r"\b(?P<next>next )?(?P<name>mon|tues?|wed(?:s|nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b"
)
NEXT_WEEK = re.compile(r"\bnext week\b")
DAY_COUNT = re.compile(r"\bin (\d\d?) days?\b")
WEEK_LATER = re.compile(r"\b(?:a|1) week from\b")
_TOMORROW = r"(?:tom+or+ow|tmrw?|tmw|tomo)"
RELATIVE_DAYS = [
    (re.compile(rf"\bday after {_TOMORROW}\b"), 2),
    (re.compile(rf"\b{_TOMORROW}\b"), 1),
    (re.compile(r"\byesterday\b"), -1),
    (re.compile(r"\btoday\b|\bthis(?= morning| afternoon| evening)"), 0),
]


@dataclass(frozen=True)
class DayMatch:
    day: date | None
    remainder: str
    # "Friday", said on a Friday, means next week once the requested time has passed.
    is_weekday_name: bool = False


def remove_match(text: str, match: re.Match[str]) -> str:
    return f"{text[: match.start()]} {text[match.end() :]}"


def resolve_date(fields: dict[str, str | None], today: date) -> date | None:
    """Return the first date from `today` that has `fields`, or None if there is no such date."""
    day = int(fields["day"] or 0)
    month_text, year_text = fields.get("month"), fields.get("year")
    month = None
    if month_text:
        month = int(month_text) if month_text.isdigit() else MONTHS.index(month_text[:3]) + 1
    if year_text and month:
        try:
            return date(2000 + int(year_text[-2:]), month, day)
        except ValueError:
            return None
    candidates = (today + timedelta(days=offset) for offset in range(DATE_SEARCH_DAYS))
    return next(
        (item for item in candidates if item.day == day and month in (None, item.month)), None
    )


def extract_weekday(text: str, match: re.Match[str], today: date) -> DayMatch:
    offset = WEEKDAYS.index(match["name"][:3]) - today.weekday()
    remainder, next_week_count = NEXT_WEEK.subn(" ", remove_match(text, match))
    if match["next"] or next_week_count:
        return DayMatch(today + timedelta(days=offset + 7), remainder)
    return DayMatch(today + timedelta(days=offset % 7), remainder, is_weekday_name=True)


def extract_day(text: str, today: date) -> DayMatch:
    if match := WEEK_LATER.search(text):
        base = extract_day(remove_match(text, match), today)
        return DayMatch((base.day or today) + timedelta(weeks=1), base.remainder)
    for pattern in DATE_PATTERNS:
        if match := pattern.search(text):
            remainder = WEEKDAY.sub(" ", remove_match(text, match))
            return DayMatch(resolve_date(match.groupdict(), today), remainder)
    for pattern, offset in RELATIVE_DAYS:
        if match := pattern.search(text):
            remainder = WEEKDAY.sub(" ", remove_match(text, match))
            return DayMatch(today + timedelta(days=offset), remainder)
    if match := DAY_COUNT.search(text):
        return DayMatch(today + timedelta(days=int(match[1])), remove_match(text, match))
    if match := WEEKDAY.search(text):
        return extract_weekday(text, match, today)
    return DayMatch(None, text)

"""Decides whether a message asks for a booking, or continues one."""

import re

from keyhall.features.assistant.booking.parser import ParsedBooking
from keyhall.features.assistant.message_forms import COURTESY, RULE_WORDS, is_question

_BOOKING_VERB = (
    r"(?:book|reserve|schedule|hold|grab|get|need|want|use|have|take|borrow|snag|find"
    r"|block(?: off| out)?"
    r"|set up|check out|sign out|like|put me down|sign me up|pencil me in)"
)
BOOKING_REQUEST = re.compile(
    rf"{COURTESY}(?:(?:can|could|may|would|will) (?:i|we|you|u) |is it possible to |help me "
    rf"|(?:i|we)(?:d|ll| would| will)? |lets |(?:im )?(?:looking|trying) to )?(?:please )?"
    rf"{_BOOKING_VERB}\b"
)
EXPLICIT_BOOKING_VERB = re.compile(r"\b(?:book|reserve|booking|reservation)\b")
ANY_SPACE = re.compile(r"\b(?:rooms?|space|somewhere|equipment)\b")
AVAILABILITY = re.compile(r"\b(?:free|available|availability|open|taken|booked)\b")
# With a day or a time, these ask for a room without a verb.
OPEN_REQUEST = re.compile(
    rf"^{COURTESY}(?:whats|what is|(?:is )?(?:there )?anything) (?:free|available|open)"
    r"(?: on| at)*$|\bany rooms?(?: free| available| open)?$"
)
# "Is Room A free?", without the name of the space.
SPACE_QUESTION = re.compile(
    rf"{COURTESY}(?:when )?is(?: the)? (?:free|available|open|taken|booked)"
)
PURPOSE = re.compile(r"\b(?:for (?!more|longer)|with |to (?:meet|do|sign|shoot|host) ).*")
BOOKING_FILLER = re.compile(
    rf"\b(?:{_BOOKING_VERB}|an?|the|for|from|on|at|in|to|of|between|please|pls|thanks|me|us|i|we|id"
    r"|it|is|this|that|lets|make|do|try|how|what|about|instead|actually|rather|ok|okay|no|yes|and"
    r"|then|change|move|switch|can|could|you|rooms?|slot|works|same|time|just|only|meeting|would"
    r"|conference|will|ill|hi|hey|any|some|small|big|large|quiet|space|somewhere|sorry|meant"
    r"|wait|oh|oops|hmm|um|well|maybe|say|around|better|fine|good|great|perfect|go|with|be|so|but"
    r"|next|week|earlier|sooner|later|longer|shorter|extend|shorten|push|back|up|by|more|less"
    r"|extra|another|add|set)\b"
)
# With a named space and a start time, one of these makes a request of a longer message.
EMBEDDED_REQUEST = re.compile(
    r"\b(?:(?:can|could) (?:i|we|you|u)|i|we|please) (?:need to |want to )?"
    r"(?:book|reserve|hold|grab|get|use|need(?! (?:it|to|help|someone)\b))\b"
)
NOT_A_NEW_BOOKING = re.compile(
    r"\b(?:dont|do not|no longer) (?:book|reserve|need|want)\b"
    r"|\b(?:move|change|reschedule) (?:my|our)\b"
)
# A booking request holds little besides its verb, space, time and purpose.
MAX_UNKNOWN_WORD_COUNT = 1


def count_unknown_words(booking: ParsedBooking) -> int:
    remainder = AVAILABILITY.sub(" ", PURPOSE.sub(" ", booking.remainder))
    return len(re.findall(r"\w+", BOOKING_FILLER.sub(" ", remainder)))


def is_booking_request(booking: ParsedBooking) -> bool:
    text = PURPOSE.sub(" ", booking.remainder) if booking.has_day_or_time else booking.remainder
    if RULE_WORDS.search(text) or NOT_A_NEW_BOOKING.search(text):
        return False
    if booking.has_day_or_time and OPEN_REQUEST.search(booking.remainder):
        return True
    if booking.has_space and SPACE_QUESTION.fullmatch(text):
        return True
    has_space_and_start = booking.has_space and booking.request.start_minute is not None
    if has_space_and_start and not is_question(text) and EMBEDDED_REQUEST.search(booking.remainder):
        return True
    names_space = booking.has_space or ANY_SPACE.search(text) is not None
    unknown_count = count_unknown_words(booking)
    is_concise = unknown_count <= (0 if is_question(text) else MAX_UNKNOWN_WORD_COUNT)
    if BOOKING_REQUEST.match(text):
        if EXPLICIT_BOOKING_VERB.search(text):
            return unknown_count == 0 or (names_space and (is_concise or booking.has_day_or_time))
        is_plain_need = not is_question(text) and unknown_count == 0
        return names_space and is_concise and (booking.has_day_or_time or is_plain_need)
    if not (names_space and booking.has_day_or_time):
        return False
    if is_question(text):
        return AVAILABILITY.search(text) is not None and unknown_count <= 2
    return is_concise or EXPLICIT_BOOKING_VERB.search(text) is not None


def is_booking_follow_up(booking: ParsedBooking) -> bool:
    """Whether the message only supplies or corrects values of a booking under discussion."""
    return not booking.is_empty and count_unknown_words(booking) == 0


def starts_new_booking(booking: ParsedBooking) -> bool:
    """Whether earlier values lapse: "book Room B tomorrow" restarts, "book Room B" continues."""
    has_verb = EXPLICIT_BOOKING_VERB.search(booking.remainder) is not None
    is_correction = re.search(r"\b(?:instead|it|then|same)\b", booking.remainder) is not None
    asks_for_any_space = not booking.has_space and ANY_SPACE.search(booking.remainder) is not None
    is_complete = has_verb and booking.has_space and booking.has_day_or_time
    return not is_correction and (asks_for_any_space or is_complete)

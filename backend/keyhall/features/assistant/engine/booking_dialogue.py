"""Recognizes booking requests and carries their values from one message to the next."""

import re

from sqlalchemy import select

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.interfaces.assistant import AssistantAnswer, Intent, ScreenLink
from keyhall.features.accounts.models import Office, Profile
from keyhall.features.assistant.booking import intent, replies
from keyhall.features.assistant.booking.parser import BookingRequest, parse_booking
from keyhall.features.assistant.engine.state import DialogueState
from keyhall.features.bookings.models import Space
from keyhall.features.bookings.service.availability import list_active_spaces

MAX_BOOKING_TEXT_LENGTH = 300
CHANGE_REQUEST = re.compile(
    r"(?:no|change(?: (?:it|that|(?:this|the) (?:booking|time|room|day)))?"
    r"|(?:what|anything) else(?: is)?(?: free| available| open)?|(?:earlier|later)(?: that day)?"
    r"|(?:any other|another|(?:a )?(?:different|bigger|larger|smaller)|other) "
    r"(?:room|time|option|slot)s?)\W*"
)
ORDINALS = ("first", "second", "third", "fourth")
CHOICE = re.compile(
    rf"(?:the )?(?P<ordinal>{'|'.join(ORDINALS)})(?: one| option)?(?: please)?\W*"
    r"|(?:any|either|whichever|whatever)(?: one| room| time)?(?: is (?:fine|free)| works)?\W*"
)
SEVERAL_BOOKINGS = re.compile(
    r"\b(?:every|each|weekly|daily|recurring)\b|\d.*\band\b.*(?:day|tomorrow)\b.*\d", re.I
)
VERBAL_CONFIRMATION = re.compile(
    r"(?:yes|yep|yeah|confirm|(?:ok,? )?book it|do it|go ahead|(?:sounds|looks) good|that works)"
    r"(?:,? (?:please|book it))?\W*"
)
NO_SPACES_ANSWER = AssistantAnswer(
    text="I couldn’t find any rooms or equipment for your office. Bookings shows every office.",
    intent=Intent.BOOKING,
    link=ScreenLink(label="Open Bookings", path="/bookings"),
)


def list_bookable_spaces(user: Profile) -> list[Space]:
    """A profile without an office books in the brokerage's only office."""
    if user.office_id:
        return list_active_spaces(user.office_id)
    office_ids = get_session().scalars(select(Office.id).limit(2)).all()
    return list_active_spaces(office_ids[0]) if len(office_ids) == 1 else []


def can_be_booking(text: str) -> bool:
    """A test without the space names, which spares most policy questions their query."""
    parsed = parse_booking(text, {}, get_current_time())
    return parsed.has_day_or_time or bool(
        intent.BOOKING_REQUEST.match(parsed.remainder)
        or intent.AVAILABILITY.search(parsed.remainder)
    )


def resolve_choice(text: str, choices: list[str]) -> str:
    """Return the suggested reply that `text` picks ("the second one", "any"), or else `text`."""
    match = CHOICE.fullmatch(text.lower())
    if match is None:
        return text
    index = ORDINALS.index(match["ordinal"] or "first")
    return choices[index] if index < len(choices) else text


def answer_booking(text: str, user: Profile, state: DialogueState) -> AssistantAnswer | None:
    answer = reply_to_message(resolve_choice(text, state.booking_choices), user, state)
    state.booking_choices = [reply.text for reply in answer.suggested_replies] if answer else []
    if answer and SEVERAL_BOOKINGS.search(text):
        replies.add_warning(answer, "I can only book one room and one date at a time.")
    return answer


def reply_to_message(text: str, user: Profile, state: DialogueState) -> AssistantAnswer | None:
    if len(text) > MAX_BOOKING_TEXT_LENGTH or not (state.booking or can_be_booking(text)):
        return None
    spaces = list_bookable_spaces(user)
    if state.booking and spaces and not state.is_booking_interrupted:
        if CHANGE_REQUEST.fullmatch(text.lower()):
            return replies.ask_for_change(state.booking, spaces)
        if VERBAL_CONFIRMATION.fullmatch(text.lower()):
            return replies.create_reply("I only book when you tap Confirm on a booking card.")

    now = get_current_time().astimezone(spaces[0].time_zone if spaces else user.time_zone)
    parsed = parse_booking(text, {space.id: space.name for space in spaces}, now)
    is_new_request = intent.is_booking_request(parsed)
    if not (is_new_request or (state.booking and intent.is_booking_follow_up(parsed))):
        return None
    if not spaces:
        return NO_SPACES_ANSWER
    is_restart = is_new_request and intent.starts_new_booking(parsed)
    earlier = state.booking if state.booking and not is_restart else BookingRequest()
    state.booking = parsed.apply_to(earlier)
    return replies.reply_to_request(state.booking, spaces, parsed.unknown_space_name)

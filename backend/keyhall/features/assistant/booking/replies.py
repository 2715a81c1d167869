"""Asks for what a booking request lacks, or proposes the booking. Nothing here books."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from keyhall.core.clock import get_current_time
from keyhall.core.interfaces.assistant import (
    AssistantAnswer,
    BookingProposal,
    Intent,
    SuggestedReply,
)
from keyhall.features.assistant.booking import choices, formatting
from keyhall.features.assistant.booking.parser import DEFAULT_DURATION_MINUTES, BookingRequest
from keyhall.features.bookings import errors
from keyhall.features.bookings.models import Space, SpaceKind
from keyhall.features.bookings.service.availability import check_availability, list_free_spaces
from keyhall.features.bookings.slots import (
    MAX_BOOKING_DURATION,
    SLOT_DURATION,
    SLOT_MINUTES,
    TimeRange,
    has_slot_ended,
)

MAX_BOOKING_HOURS = MAX_BOOKING_DURATION // timedelta(hours=1)


def create_reply(text: str, suggested_replies: Sequence[SuggestedReply] = ()) -> AssistantAnswer:
    return AssistantAnswer(
        text=text, intent=Intent.BOOKING, suggested_replies=list(suggested_replies)
    )


def add_warning(answer: AssistantAnswer, warning: str) -> None:
    """Add `warning` to a proposal's text and to its card, which the app shows instead."""
    if answer.booking_proposal:
        answer.booking_proposal.warnings.append(warning)
        answer.text += f" {warning}"


def get_duration(request: BookingRequest) -> timedelta:
    return timedelta(minutes=request.duration_minutes or DEFAULT_DURATION_MINUTES)


def round_duration(duration: timedelta) -> timedelta:
    """Round up to whole slots, within the longest booking."""
    return min(duration + -duration % SLOT_DURATION, MAX_BOOKING_DURATION)


def get_requested_range(request: BookingRequest, time_zone: ZoneInfo) -> TimeRange | None:
    if request.day is None or request.start_minute is None:
        return None
    local_start = datetime.combine(request.day, time.min, time_zone) + timedelta(
        minutes=request.start_minute
    )
    start = local_start.astimezone(UTC)
    return TimeRange(start, start + get_duration(request))


def round_range(time_range: TimeRange, time_zone: ZoneInfo) -> TimeRange:
    """Return whole slots that cover as much of `time_range` as one booking may."""
    minutes_into_slot = time_range.start.astimezone(time_zone).minute % SLOT_MINUTES
    start = time_range.start - timedelta(minutes=minutes_into_slot)
    return TimeRange(start, start + round_duration(time_range.end - start))


def ask_for_space(
    request: BookingRequest, spaces: Sequence[Space], unknown_name: str | None
) -> AssistantAnswer:
    time_zone = spaces[0].time_zone
    rooms = [space for space in spaces if space.kind == SpaceKind.ROOM] or list(spaces)
    fitting_rooms = [room for room in rooms if room.capacity >= (request.head_count or 0)]
    preface = f"I couldn’t find {unknown_name} in your office. " if unknown_name else ""
    if not fitting_rooms:
        largest_first = sorted(rooms, key=lambda room: -room.capacity)
        text = f"{preface}No room seats {request.head_count}. Would one of these do?"
        return create_reply(text, choices.suggest_spaces(largest_first))
    time_range = get_requested_range(request, time_zone)
    if time_range is None:
        return create_reply(
            f"{preface}Which room would you like?", choices.suggest_spaces(fitting_rooms)
        )

    when = formatting.format_range(time_range, time_zone)
    slots = round_range(time_range, time_zone)
    if has_slot_ended(slots.start, get_current_time()):
        return create_reply(
            f"{preface}{when} has already passed. Which day and time would you like?"
        )
    free_spaces = list_free_spaces(spaces[0].office_id, slots)
    if free_rooms := [room for room in fitting_rooms if room in free_spaces]:
        text = f"{preface}Which room would you like? These are free on {when}."
        return create_reply(text, choices.suggest_spaces(free_rooms))
    text = (
        f"{preface}No room is free on {when}. Tell me another time, or pick a room to see "
        f"its nearest one."
    )
    return create_reply(text, choices.suggest_spaces(fitting_rooms))


def ask_for_time(request: BookingRequest, space: Space, day: date) -> AssistantAnswer:
    duration = round_duration(get_duration(request))
    day_name = formatting.format_day(day)
    if free_ranges := choices.list_free_ranges(space, day, duration, request.day_part):
        text = (
            f"What time would you like {space.name} on {day_name}? Pick a free time or type "
            f"your own."
        )
        return create_reply(text, choices.suggest_times(space, free_ranges))
    when = f"{day_name} in the {request.day_part}" if request.day_part else day_name
    return create_reply(
        f"{space.name} has no free time on {when}. Would another day or time work?",
        choices.suggest_days(space),
    )


def describe_closure(space: Space, time_range: TimeRange) -> str:
    local_start = time_range.start.astimezone(space.time_zone)
    if local_start.isoweekday() not in space.open_weekdays:
        return f"{space.name} is closed on {local_start:%A}s."
    opening, closing = map(formatting.format_time_of_day, (space.open_from, space.open_to))
    return f"{space.name} is open from {opening} to {closing}."


def describe_unavailability(space: Space, time_range: TimeRange) -> str | None:
    try:
        check_availability(space, time_range)
    except errors.OffSlotBoundaryError:
        return "Bookings start and end on the hour or half hour."
    except errors.BookingTooLongError:
        return f"A booking can last {MAX_BOOKING_HOURS} hours at most."
    except errors.BookingInPastError:
        return f"{formatting.format_range(time_range, space.time_zone)} has already passed."
    except errors.OutsideOpeningHoursError:
        return describe_closure(space, time_range)
    except errors.SlotTakenError:
        return f"{space.name} is taken on {formatting.format_range(time_range, space.time_zone)}."
    return None


def propose_booking(
    request: BookingRequest, space: Space, time_range: TimeRange
) -> AssistantAnswer:
    if reason := describe_unavailability(space, time_range):
        slots = round_range(time_range, space.time_zone)
        alternatives = choices.suggest_alternatives(space, slots, request.head_count)
        offer = "Would one of these work?" if alternatives else "Tell me another day or time."
        return create_reply(f"{reason} {offer}", alternatives)
    seat_count = formatting.get_seat_count(space)
    proposal = BookingProposal(
        space_id=space.id,
        start=time_range.start,
        end=time_range.end,
        space_name=space.name,
        office_name=space.office.name,
        seat_count=seat_count,
        time_zone=space.office.time_zone,
        request_text=formatting.format_request(space, time_range),
    )
    when = formatting.format_range(time_range, space.time_zone)
    answer = AssistantAnswer(
        text=f"{space.name} is free on {when}. Tap Confirm to book it.",
        intent=Intent.BOOKING,
        booking_proposal=proposal,
    )
    if seat_count and seat_count < (request.head_count or 0):
        add_warning(answer, f"It seats {seat_count}, and you mentioned {request.head_count}.")
    return answer


def find_requested_space(request: BookingRequest, spaces: Sequence[Space]) -> Space | None:
    return next((space for space in spaces if space.id == request.space_id), None)


def reply_to_request(
    request: BookingRequest, spaces: Sequence[Space], unknown_name: str | None = None
) -> AssistantAnswer:
    """`spaces` are the active spaces of one office, at least one."""
    space = find_requested_space(request, spaces)
    if space is None:
        return ask_for_space(request, spaces, unknown_name)
    if request.day is None:
        return create_reply(f"Which day would you like {space.name}?", choices.suggest_days(space))
    time_range = get_requested_range(request, space.time_zone)
    if time_range is None:
        return ask_for_time(request, space, request.day)
    return propose_booking(request, space, time_range)


def ask_for_change(request: BookingRequest, spaces: Sequence[Space]) -> AssistantAnswer:
    space = find_requested_space(request, spaces)
    time_range = get_requested_range(request, spaces[0].time_zone)
    if space is None or request.day is None or time_range is None:
        return reply_to_request(request, spaces)
    slots = round_range(time_range, space.time_zone)
    other_ranges = [
        free_range
        for free_range in choices.list_free_ranges(space, request.day, slots.duration, None)
        if free_range != slots
    ]
    other_spaces = [
        other
        for other in list_free_spaces(space.office_id, slots)
        if other.kind == space.kind and other != space
    ]
    return create_reply(
        "What would you like to change? Pick another time or room, or type a new day, "
        "time or length.",
        choices.suggest_times(space, other_ranges) + choices.suggest_spaces(other_spaces),
    )

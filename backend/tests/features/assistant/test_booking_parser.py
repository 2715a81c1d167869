import json
from datetime import date, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keyhall.features.assistant.booking.formatting import format_range
from keyhall.features.assistant.booking.intent import is_booking_request
from keyhall.features.assistant.booking.parser import BookingRequest, parse_booking
from keyhall.features.bookings.slots import TimeRange, format_minute_of_day
from tests.features.bookings.factories import CHICAGO, TUESDAY

NOW = datetime(2027, 1, 12, 7, 10, tzinfo=CHICAGO)
SPACE_NAMES = {
    uuid4(): name
    for name in [
        "Room A",
        "Room B",
        "Boardroom",
        "Closing Room",
        "Photo Studio",
        "Drone Kit",
        "Room 204",
    ]
}
WEEKDAY_OFFSETS = {
    "tuesday": 0,
    "wednesday": 1,
    "thursday": 2,
    "friday": 3,
    "saturday": 4,
    "monday": 6,
}
CASES = json.loads((Path(__file__).parent / "data" / "booking_requests.json").read_bytes())


def select_cases(key):
    return [pytest.param(case, id=case["text"]) for case in CASES if key in case]


def parse(text, now=NOW):
    return parse_booking(text, SPACE_NAMES, now)


def summarize_request(text):
    """Return the space, the day offset and the times, such as ("Room A", 1, "14:00-15:00")."""
    request = parse(text).apply_to(BookingRequest())
    end_minute = request.start_minute + (request.duration_minutes or 60)
    times = f"{format_minute_of_day(request.start_minute)}-{format_minute_of_day(end_minute)}"
    return SPACE_NAMES[request.space_id], (request.day - TUESDAY).days, times


@pytest.mark.parametrize("case", select_cases("expected_intent"))
def test_labelled_intent(case):
    assert is_booking_request(parse(case["text"])) == (case["expected_intent"] == "booking")


@pytest.mark.parametrize("case", select_cases("expected"))
def test_labelled_values(case):
    expected = case["expected"]
    day_offset = expected.get("day_offset", WEEKDAY_OFFSETS.get(expected.get("weekday")))

    assert summarize_request(case["text"]) == (
        expected["space"],
        day_offset,
        f"{expected['start']}-{expected['end']}",
    )


@pytest.mark.parametrize("case", select_cases("expected_missing"))
def test_labelled_missing_values(case):
    request = parse(case["text"]).request
    values = {"space": request.space_id, "day": request.day, "time": request.start_minute}

    assert [name for name, value in values.items() if value is None] == case["expected_missing"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "Could you reserve Room A for me tomorrow from 2 to 3 p.m.?",
            ("Room A", 1, "14:00-15:00"),
        ),
        ("rm b tmrw 2p-3p", ("Room B", 1, "14:00-15:00")),
        ("book bordroom wed 930-1030am", ("Boardroom", 1, "09:30-10:30")),
        ("book room 204 on Jan 15 at 2.30pm", ("Room 204", 3, "14:30-15:30")),
        ("book room a 15 jan 2-3pm", ("Room A", 3, "14:00-15:00")),
        ("book room a on the 20th, 9 till 11", ("Room A", 8, "09:00-11:00")),
        ("book room a 1/14 10-11:30", ("Room A", 2, "10:00-11:30")),
        ("book room a 2027-01-14 at 0900 for 1.5 hours", ("Room A", 2, "09:00-10:30")),
        ("boardroom next monday at half past two for two hours", ("Boardroom", 6, "14:30-16:30")),
        ("boardroom friday next week noon-1", ("Boardroom", 10, "12:00-13:00")),
        ("reserve room b a week from today at 3 o'clock", ("Room B", 7, "15:00-16:00")),
        ("book the studio in 2 days at 10 for 1h30", ("Photo Studio", 2, "10:00-11:30")),
        ("I'd like the closing room tonight 7-8", ("Closing Room", 0, "19:00-20:00")),
        ("book room a now for 30 min", ("Room A", 0, "07:00-07:30")),
        ("we need a 2-hour slot in the boardroom thursday at 1", ("Boardroom", 2, "13:00-15:00")),
        ("book room b tomorrow for 4 at 2pm", ("Room B", 1, "14:00-15:00")),
        ("book room b for 2pm tomorrow", ("Room B", 1, "14:00-15:00")),
        ("is the boardroom free tomorrow at 11?", ("Boardroom", 1, "11:00-12:00")),
        ("Room A, Friday, 11-2pm, with the Hendersons", ("Room A", 3, "11:00-14:00")),
        ("starting at 9 until 10:30 tomorrow, book room a", ("Room A", 1, "09:00-10:30")),
        ("hey can u snag me room b tomorow @ 4", ("Room B", 1, "16:00-17:00")),
        ("I have a client coming, book room a tomorrow 10-11", ("Room A", 1, "10:00-11:00")),
        (
            "block off the boardroom on thursday 10am-12pm for team training",
            ("Boardroom", 2, "10:00-12:00"),
        ),
        ("closing room sat 9-10 for a license review", ("Closing Room", 4, "09:00-10:00")),
        (
            "I need to use the photo studio tomorrow afternoon 1 to 2:30",
            ("Photo Studio", 1, "13:00-14:30"),
        ),
        ("sign out the drone kit monday 9 to noon", ("Drone Kit", 6, "09:00-12:00")),
        ("bok rom a tues 10", ("Room A", 0, "10:00-11:00")),
        ("reserve boardrm weds 2-4", ("Boardroom", 1, "14:00-16:00")),
        ("book room a 2morrow at lunch", ("Room A", 1, "12:00-13:00")),
        ("book room a tom 2pm", ("Room A", 1, "14:00-15:00")),
        ("book room a friday with tom at 2", ("Room A", 3, "14:00-15:00")),
        ("room b wednesday 3pm 45 mins", ("Room B", 1, "15:00-15:45")),
    ],
)
def test_other_wordings(text, expected):
    assert is_booking_request(parse(text))
    assert summarize_request(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "Can I cancel a room booking last minute?",
        "can I book a room on weekends",
        "can I book the boardroom for more than 4 hours",
        "how far ahead can I reserve a room",
        "can I bring lunch into the closing room tomorrow",
        "the projector in room a is not working today",
        "is the office open saturday at 9",
        "are we open tomorrow",
        "is parking free",
        "can a lender book the boardroom",
        "can I use the drone kit",
        "can I book a photographer",
        "can I take the drone kit home overnight",
        "who gets the closing room if two of us want it friday at 2",
    ],
)
def test_policy_question_is_not_a_booking(text):
    assert not is_booking_request(parse(text))


@pytest.mark.parametrize("text", ["book a room a week from today", "book a room for a closing"])
def test_ordinary_words_name_no_space(text):
    assert parse(text).request.space_id is None


@pytest.mark.parametrize(
    "text",
    [
        "whats open tomorrow morning",
        "anything free tmrw at 10",
        "is room a free",
        "client coming in at 3 tomorrow, any rooms?",
    ],
)
def test_availability_question_is_a_booking(text):
    assert is_booking_request(parse(text))


@pytest.mark.parametrize("text", ["room a tomorrow before noon", "room a tomorrow before 3"])
def test_latest_time_is_not_the_start(text):
    assert parse(text).request.start_minute is None


def test_weekday_whose_time_has_passed_means_next_week():
    request = parse("room a tuesday at 9", NOW.replace(hour=15)).request

    assert request.day == TUESDAY + timedelta(weeks=1)


def test_impossible_date_is_missing():
    assert parse("book room a feb 30 at 2pm").request.day is None


@given(st.dates(TUESDAY, date(2027, 3, 12)), st.integers(0, 47), st.integers(1, 8))
def test_formatted_range_parses_back(day, slot_index, slot_count):
    start = datetime(day.year, day.month, day.day, tzinfo=CHICAGO) + timedelta(
        minutes=30 * slot_index
    )
    time_range = TimeRange(start, start + timedelta(minutes=30 * slot_count))

    request = parse(f"Book Room A on {format_range(time_range, CHICAGO)}").request

    assert (request.day, request.start_minute, request.duration_minutes) == (
        day,
        30 * slot_index,
        30 * slot_count,
    )


@given(
    st.lists(
        st.text(max_size=6)
        | st.from_regex(r"\d{1,4}([:/.-]\d\d?)?(am|pm|th|h)?|at|to|feb|for", fullmatch=True)
    )
)
def test_any_text_gives_a_start_within_a_day_or_none(words):
    start_minute = parse(" ".join(words)).apply_to(BookingRequest()).start_minute

    assert start_minute is None or 0 <= start_minute < 25 * 60

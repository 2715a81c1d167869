from datetime import datetime, timedelta

import pytest

from keyhall.features.bookings.models import Booking
from tests.features.accounts.factories import create_office
from tests.features.bookings.factories import TUESDAY, create_booking, create_space, get_instant
from tests.support.concurrency import run_concurrently
from tests.support.database import list_records

REQUEST = "book Room A tomorrow 2–3pm"


@pytest.fixture(autouse=True)
def monday_evening(time_machine):
    """It is already Tuesday in UTC, so "tomorrow" must come from the office's zone."""
    time_machine.move_to(get_instant("21:00", TUESDAY - timedelta(days=1)))


@pytest.fixture
def room_a(office):
    return create_space(office, name="Room A")


@pytest.fixture
def room_b(office):
    return create_space(office, name="Room B", capacity=4)


def get_proposed_values(answer):
    proposal = answer["bookingProposal"]
    return proposal["spaceName"], *map(datetime.fromisoformat, (proposal["start"], proposal["end"]))


def list_labels(answer):
    return [reply["label"] for reply in answer["suggestedReplies"]]


def test_request_is_proposed_and_not_booked(chat, room_a):
    answer = chat.ask(REQUEST)

    assert get_proposed_values(answer) == ("Room A", get_instant("14:00"), get_instant("15:00"))
    assert list_records(Booking) == []


def test_typed_confirmation_does_not_book(chat, room_a):
    chat.ask(REQUEST)

    assert "Confirm" in chat.ask("yes")["text"]
    assert list_records(Booking) == []


def test_concurrent_confirmations_book_once(chat, room_a, create_client, agent):
    path = f"/assistant/turns/{chat.ask(REQUEST)['id']}/booking"
    clients = [create_client(agent) for _ in range(4)]

    responses = run_concurrently([lambda client=client: client.post(path) for client in clients])

    assert {response.json["booking"]["status"] for response in responses} == {"confirmed"}
    assert [booking.created_via for booking in list_records(Booking)] == ["assistant"]


def test_confirmation_of_a_taken_slot_is_refused(chat, room_a, other_agent):
    answer = chat.ask(REQUEST)
    create_booking(room_a, other_agent, get_instant("14:30"), get_instant("15:30"))

    response = chat.client.post(f"/assistant/turns/{answer['id']}/booking")

    assert (response.status_code, response.json["message"]) == (409, "Slot just taken")


def test_confirmation_needs_a_proposal(chat):
    response = chat.client.post(f"/assistant/turns/{chat.ask('hi')['id']}/booking")

    assert response.json["code"] == "no_booking_proposal"


def test_missing_values_are_asked_for_and_remembered(chat, room_a):
    answers = [chat.ask(text) for text in ["Book a room", "Room A", "tomorrow", "2"]]

    assert [answer["escalation"] for answer in answers] == [None] * 4
    assert get_proposed_values(answers[-1]) == (
        "Room A",
        get_instant("14:00"),
        get_instant("15:00"),
    )


def test_only_free_rooms_are_offered(chat, room_a, room_b, other_agent):
    create_booking(room_a, other_agent, get_instant("14:00"), get_instant("15:00"))

    assert list_labels(chat.ask("book a room tomorrow 2-3pm")) == ["Room B · seats 4"]


def test_only_rooms_that_fit_are_offered(chat, room_a, room_b):
    assert list_labels(chat.ask("book a room for 5 people")) == ["Room A · seats 6"]


def test_only_free_times_are_offered(chat, room_a, other_agent):
    create_booking(room_a, other_agent, get_instant("12:00"), get_instant("16:00"))

    assert list_labels(chat.ask("book Room A tomorrow afternoon")) == [
        "4:00–5:00 PM",
        "5:00–6:00 PM",
    ]


def test_taken_slot_gets_alternatives_that_can_be_booked(chat, room_a, room_b, other_agent):
    create_booking(room_a, other_agent, get_instant("14:00"), get_instant("15:00"))

    replies = chat.ask(REQUEST)["suggestedReplies"]

    assert [get_proposed_values(chat.ask(reply["text"]))[:2] for reply in replies] == [
        ("Room A", get_instant("15:00")),
        ("Room B", get_instant("14:00")),
    ]


@pytest.mark.parametrize(
    ("correction", "expected"),
    [
        ("make it 4pm", ("Room A", "16:00", "17:00")),
        ("cant do 2 how about 4", ("Room A", "16:00", "17:00")),
        ("2 is too early, 3pm", ("Room A", "15:00", "16:00")),
        ("until 4", ("Room A", "14:00", "16:00")),
        ("for 90 minutes", ("Room A", "14:00", "15:30")),
        ("no wait, 3ish", ("Room A", "15:00", "16:00")),
        ("an hour earlier", ("Room A", "13:00", "14:00")),
        ("push it back half an hour", ("Room A", "14:30", "15:30")),
        ("30 minutes longer", ("Room A", "14:00", "15:30")),
        ("back to Room B for 2 hours", ("Room B", "14:00", "16:00")),
        ("not Room A, Room B", ("Room B", "14:00", "15:00")),
        ("Room B instead", ("Room B", "14:00", "15:00")),
    ],
)
def test_correction_keeps_the_other_values(chat, room_a, room_b, correction, expected):
    chat.ask(REQUEST)

    name, start, end = expected
    assert get_proposed_values(chat.ask(correction)) == (name, get_instant(start), get_instant(end))


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("book Room A tomorrow 9am-5pm", "4 hours at most"),
        ("book Room A tomorrow 2:15-3:15", "on the hour or half hour"),
        ("book Room A tomorrow 7-8pm", "open from 8:00 AM to 6:00 PM"),
        ("book Room A today 9-10am", "already passed"),
        ("book Room C tomorrow 2-3pm", "couldn’t find Room C"),
    ],
)
def test_unbookable_request_is_explained(chat, room_a, text, expected_reason):
    answer = chat.ask(text)

    assert expected_reason in answer["text"]
    assert (answer["bookingProposal"], answer["escalation"]) == (None, None)


def test_room_of_another_office_is_not_proposed(chat, room_b):
    create_space(create_office(), name="Room A")

    assert chat.ask(REQUEST)["bookingProposal"] is None


def test_policy_question_interrupts_the_dialogue(chat, room_a):
    chat.ask("book Room A tomorrow")

    assert chat.ask("is food allowed in Room A?")["intent"] == "policy"


@pytest.mark.parametrize(
    "text",
    [
        "Clients are coming tomorrow at 2pm to sign, could you grab me Room A?",
        "resrve room a tuseday 2pm",
    ],
)
def test_chatty_or_mistyped_request_is_proposed(chat, room_a, text):
    assert get_proposed_values(chat.ask(text))[:2] == ("Room A", get_instant("14:00"))


def test_delay_is_read_as_a_start_time(chat, room_a, time_machine):
    time_machine.shift(timedelta(hours=12, minutes=10))

    assert get_proposed_values(chat.ask("book Room A in 2 hours"))[1] == get_instant("11:00")


def test_ordinal_picks_a_suggested_reply(chat, room_a, room_b):
    chat.ask("book a room tomorrow 2-3pm")

    assert get_proposed_values(chat.ask("the second one"))[0] == "Room B"


def test_booking_continues_after_one_question(chat, room_a):
    chat.ask(REQUEST)
    chat.ask("is food allowed?")

    assert get_proposed_values(chat.ask("make it 4pm"))[1] == get_instant("16:00")


@pytest.mark.parametrize("texts", [["never mind"], ["is food allowed?", "is parking free?"]])
def test_dismissal_or_second_question_ends_the_booking(chat, room_a, texts):
    for text in [REQUEST, *texts]:
        chat.ask(text)

    assert chat.ask("4pm")["bookingProposal"] is None


def test_report_about_a_room_is_not_a_booking_request(chat, room_a):
    assert chat.ask("we have a leak in Room A since 9am")["intent"] == "policy"


def test_negated_request_is_not_proposed(chat, room_a):
    assert chat.ask("don't book Room A tomorrow at 2")["bookingProposal"] is None


def test_request_to_move_a_booking_links_to_my_bookings(chat, room_a):
    assert chat.ask("move my Room A booking to 4pm")["link"]["path"] == "/bookings/mine"


@pytest.mark.parametrize(
    "text", ["book Room A every Tuesday at 9", "book Room A Tuesday 2-3 and Wednesday 2-3"]
)
def test_request_for_several_dates_is_told_that_one_is_booked(chat, room_a, text):
    [warning] = chat.ask(text)["bookingProposal"]["warnings"]

    assert "one date at a time" in warning


def test_proposal_of_a_room_that_is_too_small_has_a_warning(chat, room_b):
    proposal = chat.ask("book Room B tomorrow at 2 for 6 people")["bookingProposal"]

    assert proposal["warnings"] == ["It seats 4, and you mentioned 6."]

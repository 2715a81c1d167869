"""Each function creates a record of `owner` and returns the IDs that its routes take."""

from datetime import timedelta

from keyhall.core.access import Role
from keyhall.core.clock import get_current_time
from tests.features.accounts.factories import create_profile
from tests.features.assistant.chat import Chat
from tests.features.bookings import factories as bookings
from tests.features.confirmations.factories import publish_must_read
from tests.features.escalations import factories as escalations
from tests.features.feed import factories as feed
from tests.features.licenses import factories as licenses
from tests.features.media.factories import upload_image
from tests.features.messages.factories import send_message, start_conversation
from tests.features.training import factories as training
from tests.support.database import save


def create_assignment(owner, client):
    quiz = training.build_quiz(question_count=1)
    assignment = training.create_assignment(training.create_course(owner, [quiz]), owner)
    training.answer_quiz(client, assignment, quiz, correct_count=1)
    return {"id": assignment.id, "module_id": quiz.id}


def create_assistant_session(_owner, client):
    return {"id": Chat(client).id}


def create_answer(_owner, client):
    return {"id": Chat(client).ask("Who answers a subpoena?")["id"]}


def create_proposal(owner, client):
    bookings.create_space(owner.office, name="Room A", open_weekdays=list(range(1, 8)))
    return {"id": Chat(client).ask("book Room A tomorrow 2-3pm")["id"]}


def create_auth_session(_owner, client):
    return {"id": client.get("/auth/sessions").json["items"][0]["id"]}


def create_booking(owner, _client):
    start = get_current_time().replace(minute=0, second=0, microsecond=0) + timedelta(days=1)
    space = bookings.create_space(owner.office)
    return {"id": bookings.create_booking(space, owner, start, start + timedelta(hours=1)).id}


def create_comment(_owner, client):
    return {"id": feed.add_comment(client, feed.create_post(create_profile())).json["id"]}


def create_conversation(_owner, client):
    path = start_conversation(client, create_profile())
    return {"id": send_message(client, path).json["conversationId"]}


def create_draft(_owner, client):
    return {"id": client.post("/drafts", json={"kind": "listing", "text": "A ranch."}).json["id"]}


def create_escalation(owner, _client):
    return {"id": escalations.create_escalation(owner, escalations.create_staff()).id}


def create_assigned_escalation(owner, _client):
    return {"id": escalations.create_escalation(create_profile(), owner).id}


def create_image(_owner, client):
    return {"id": upload_image(client).removeprefix("/media/")}


def create_license(owner, _client):
    return {"id": licenses.create_license(owner).id}


def create_must_read(owner, client):
    owner.role = Role.STAFF
    save(owner)
    return {"id": publish_must_read(client)}


def create_post(owner, _client):
    return {"id": feed.create_post(owner).id}


def get_profile(owner, _client):
    return {"id": owner.id}

from datetime import timedelta

from keyhall.core.clock import get_current_time
from keyhall.features.feed.models import PollOption, Post, PostType
from keyhall.features.feed.service.content import build_revision
from tests.support.database import save


def create_post(author, **values):
    defaults = {"type": PostType.UPDATE, "body": "The office closes at noon.", "poll_options": []}
    post = save(Post(author_id=author.id, **defaults | values))
    save(build_revision(post, author.id))
    return post


def create_event(author, **values):
    """The event starts in one day and lasts one hour."""
    start = get_current_time() + timedelta(days=1)
    defaults = {
        "type": PostType.EVENT,
        "body": "Sales meeting\nBring your pipeline.",
        "event_start": start,
        "event_end": start + timedelta(hours=1),
        "location": "Boardroom",
    }
    return create_post(author, **defaults | values)


def create_poll(author, **values):
    """The poll has three options and closes in one day."""
    defaults = {
        "type": PostType.POLL,
        "body": "Which day suits you?",
        "poll_closes_at": get_current_time() + timedelta(days=1),
        "poll_options": [
            PollOption(label=label, position=position)
            for position, label in enumerate(["Monday", "Tuesday", "Friday"])
        ],
    }
    return create_post(author, **defaults | values)


def format_future_time(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def cast_vote(client, poll, option_index):
    option_id = str(poll.poll_options[option_index].id)
    return client.put(f"{poll.path}/vote", json={"optionId": option_id})


def send_rsvp(client, event, status):
    return client.put(f"{event.path}/rsvp", json={"status": status})


def add_comment(client, post, body="Thank you!"):
    return client.post(f"{post.path}/comments", json={"body": body})


def list_notification_titles(client):
    return [item["title"] for item in client.get("/notifications").json["items"]]


def list_notification_bodies(client):
    return [item["body"] for item in client.get("/notifications").json["items"]]

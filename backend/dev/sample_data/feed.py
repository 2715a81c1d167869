from datetime import timedelta
from random import Random
from typing import Any
from uuid import uuid4

from dev.sample_data.brokerage import Brokerage, read_seed_data
from dev.sample_data.feed_pictures import render_picture
from keyhall.core.clock import get_day_start
from keyhall.core.database import get_session
from keyhall.features.accounts.models import Profile
from keyhall.features.feed.models import (
    Comment,
    PollOption,
    PollVote,
    Post,
    PostType,
    Reaction,
    Rsvp,
    RsvpStatus,
)
from keyhall.features.feed.service.content import build_revision
from keyhall.features.feed.service.events import adjust_rsvp_count
from keyhall.features.media.models import MediaAudience
from keyhall.features.media.service.uploads import store_upload

RSVP_WEIGHTS = {RsvpStatus.GOING: 7, RsvpStatus.MAYBE: 2, RsvpStatus.NO: 1}


def build_post(brokerage: Brokerage, values: dict[str, Any]) -> Post:
    author = brokerage.people[values["author"]]
    today = brokerage.now.astimezone(author.time_zone).date()
    today_start = get_day_start(today, author.time_zone)
    post = Post(
        author_id=author.id,
        type=PostType(values["type"]),
        body=values["body"],
        pinned=values.get("pinned", False),
        location=values.get("location"),
        created_at=brokerage.now - timedelta(hours=values["hoursAgo"]),
        poll_options=[
            PollOption(label=label, position=position)
            for position, label in enumerate(values.get("options", []))
        ],
    )
    if post.type == PostType.EVENT:
        start = today_start + timedelta(days=values["startsInDays"], hours=values["startHour"])
        post.event_start, post.event_end = start, start + timedelta(hours=values["durationHours"])
    if post.type == PostType.POLL:
        post.poll_closes_at = today_start + timedelta(days=values["closesInDays"], hours=17)
    if picture_name := values.get("picture"):
        media = store_upload(uuid4(), author, f"{picture_name}.jpg", render_picture(picture_name))
        media.audience = MediaAudience.EVERYONE
        post.image_url = media.url
    return post


def add_responses(post: Post, people: list[Profile], random: Random) -> None:
    session = get_session()
    post.reaction_count = random.randint(8, 22) if post.image_url else random.randint(2, 14)
    for person in random.sample(people, post.reaction_count):
        session.add(Reaction(post_id=post.id, user_id=person.id))
    for person in random.sample(people, random.randint(13, 21)):
        if post.type == PostType.POLL:
            weights = range(len(post.poll_options), 0, -1)
            [option] = random.choices(post.poll_options, weights)
            option.vote_count += 1
            session.add(PollVote(post_id=post.id, user_id=person.id, option_id=option.id))
        elif post.type == PostType.EVENT:
            [status] = random.choices(list(RSVP_WEIGHTS), list(RSVP_WEIGHTS.values()))
            adjust_rsvp_count(post, status, 1)
            session.add(
                Rsvp(post_id=post.id, user_id=person.id, status=status, created_at=post.created_at)
            )


def add_comments(brokerage: Brokerage, post: Post, comments: list[list[str]]) -> None:
    post.comment_count = len(comments)
    get_session().add_all(
        Comment(
            post_id=post.id,
            author_id=brokerage.people[author_name].id,
            body=body,
            created_at=post.created_at + timedelta(minutes=47 * number),
        )
        for number, (author_name, body) in enumerate(comments, start=1)
    )


def seed_feed(brokerage: Brokerage) -> None:
    session = get_session()
    random = Random(4)
    seed_values = read_seed_data("posts.json")
    posts = [build_post(brokerage, values) for values in seed_values]
    session.add_all(posts)
    session.flush()
    for post, values in zip(posts, seed_values, strict=True):
        session.add(build_revision(post, post.author_id))
        add_responses(post, list(brokerage.people.values()), random)
        add_comments(brokerage, post, values.get("comments", []))

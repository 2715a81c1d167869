from datetime import timedelta

from dev.sample_data.brokerage import Brokerage, read_seed_data
from keyhall.core.records import add_record
from keyhall.features.feed.models import Post, PostType


def seed_feed(brokerage: Brokerage) -> None:
    for post in read_seed_data("posts.json"):
        add_record(
            Post(
                author=brokerage.people[post["author"]],
                type=PostType(post["type"]),
                body=post["body"],
                pinned=post.get("pinned", False),
                created_at=brokerage.now - timedelta(hours=post["hoursAgo"]),
            )
        )

from flask import Flask

from keyhall.core.feature import Feature
from keyhall.features.accounts.signals import profile_deactivated
from keyhall.features.feed.routes import blueprint
from keyhall.features.feed.schemas import PollUpdate, PostEvent
from keyhall.features.feed.service.events import withdraw_rsvps
from keyhall.features.feed.tasks import TASKS


def init_app(_app: Flask) -> None:
    profile_deactivated.connect(withdraw_rsvps)


FEATURE = Feature(
    blueprints=[blueprint], tasks=TASKS, event_schemas=[PollUpdate, PostEvent], init_app=init_app
)

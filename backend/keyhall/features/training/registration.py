from flask import Flask

from keyhall.core.feature import Feature
from keyhall.features.accounts import signals
from keyhall.features.training.routes import admin, learner
from keyhall.features.training.service.deadlines import (
    move_office_deadlines,
    move_profile_deadlines,
)
from keyhall.features.training.service.enrollment import enroll_joined_profile
from keyhall.features.training.tasks import TASKS


def init_app(_app: Flask) -> None:
    signals.profile_joined.connect(enroll_joined_profile)
    signals.profile_office_changed.connect(move_profile_deadlines)
    signals.office_time_zone_changed.connect(move_office_deadlines)


FEATURE = Feature(blueprints=[learner.blueprint, admin.blueprint], tasks=TASKS, init_app=init_app)

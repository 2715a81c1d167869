from flask import Flask

from keyhall.core.feature import Feature
from keyhall.features.accounts.signals import profile_joined
from keyhall.features.training.routes import admin, learner
from keyhall.features.training.service.enrollment import enroll_joined_profile
from keyhall.features.training.tasks import TASKS


def init_app(_app: Flask) -> None:
    profile_joined.connect(enroll_joined_profile)


FEATURE = Feature(blueprints=[learner.blueprint, admin.blueprint], tasks=TASKS, init_app=init_app)

from flask import Flask

from keyhall.core.feature import Feature
from keyhall.features.accounts.signals import profile_seen
from keyhall.features.analytics.routes import blueprint
from keyhall.features.analytics.service.activity import record_active_day


def init_app(_app: Flask) -> None:
    profile_seen.connect(record_active_day)


FEATURE = Feature(blueprints=[blueprint], init_app=init_app)

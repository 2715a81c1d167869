from flask import Flask

from keyhall.core.feature import Feature
from keyhall.features.accounts.signals import office_time_zone_changed, profile_deactivated
from keyhall.features.bookings.routes import blueprint
from keyhall.features.bookings.service.bookings import release_future_bookings
from keyhall.features.bookings.service.spaces import require_bookings_within_hours
from keyhall.features.bookings.tasks import TASKS


def init_app(_app: Flask) -> None:
    profile_deactivated.connect(release_future_bookings)
    office_time_zone_changed.connect(require_bookings_within_hours)


FEATURE = Feature(blueprints=[blueprint], tasks=TASKS, init_app=init_app)

from calendar import SATURDAY
from datetime import timedelta
from random import Random

from sqlalchemy import insert

from dev.sample_data.brokerage import Brokerage
from keyhall.core.database import get_session
from keyhall.features.analytics.models import ActiveDay

# The 90-day trend starts with a whole week of activity.
HISTORY_DAYS = 97
WEEKEND_FACTOR = 0.4


def seed_analytics(brokerage: Brokerage) -> None:
    """Give each active person a usage probability, which increases over the period."""
    random = Random(8)
    rows = []
    for profile in brokerage.people.values():
        if not profile.active:
            continue
        today = brokerage.now.astimezone(profile.time_zone).date()
        daily_probability = random.uniform(0.15, 0.9)
        for day_offset in range(HISTORY_DAYS):
            day = today - timedelta(days=day_offset)
            adoption_factor = 1 - 0.75 * day_offset / HISTORY_DAYS
            weekday_factor = WEEKEND_FACTOR if day.weekday() >= SATURDAY else 1
            is_active = random.random() < daily_probability * adoption_factor * weekday_factor
            if is_active and day > profile.created_at.date():
                rows.append({"day": day, "profile_id": profile.id})
    get_session().execute(insert(ActiveDay), rows)

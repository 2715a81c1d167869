"""A fictional brokerage for development. Dates are relative to the day of seeding."""

from collections.abc import Callable

from sqlalchemy import select

from dev.sample_data.analytics import seed_analytics
from dev.sample_data.assistant import seed_assistant
from dev.sample_data.bookings import seed_bookings
from dev.sample_data.brokerage import Brokerage
from dev.sample_data.compliance import backdate_audit_events, seed_compliance
from dev.sample_data.escalations import seed_escalations
from dev.sample_data.feed import seed_feed
from dev.sample_data.knowledge import seed_knowledge
from dev.sample_data.messages import seed_messages
from dev.sample_data.notifications import seed_notifications
from dev.sample_data.people import seed_people
from dev.sample_data.streams import seed_streams
from dev.sample_data.toolbox import seed_toolbox
from dev.sample_data.training import seed_training
from keyhall.core.database import get_session
from keyhall.features.accounts.models import Profile

# In dependency order.
FEATURE_SEEDERS: list[Callable[[Brokerage], None]] = [
    seed_knowledge,
    seed_escalations,
    seed_bookings,
    seed_training,
    seed_streams,
    seed_toolbox,
    seed_assistant,
    seed_feed,
    seed_compliance,
    seed_messages,
    seed_notifications,
    seed_analytics,
]


def seed_database(*, with_sample_data: bool) -> None:
    """Fill an empty database; one that has profiles is left as it is."""
    if get_session().scalar(select(Profile.id).limit(1)):
        return
    brokerage = seed_people(with_sample_data=with_sample_data)
    if with_sample_data:
        with backdate_audit_events(brokerage):
            for seed_feature in FEATURE_SEEDERS:
                seed_feature(brokerage)
                get_session().flush()

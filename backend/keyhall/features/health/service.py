import logging
from collections.abc import Iterator

from prometheus_client import Metric, generate_latest
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError

from keyhall.core.database import get_session, rollback_transaction
from keyhall.features.accounts.models import OutgoingMail
from keyhall.features.notifications.models import Broadcast, PendingPush

BACKLOG_MODELS = {"broadcast": Broadcast, "mail": OutgoingMail, "push": PendingPush}

logger = logging.getLogger(__name__)


class BacklogCollector(Collector):
    def collect(self) -> Iterator[Metric]:
        gauge = GaugeMetricFamily(
            "keyhall_pending_deliveries", "Rows that await a Celery worker.", labels=["kind"]
        )
        for kind, model in BACKLOG_MODELS.items():
            row_count = get_session().scalars(select(func.count()).select_from(model)).one()
            gauge.add_metric([kind], row_count)
        yield gauge


def render_backlog_metrics() -> bytes:
    """Return nothing while the database is down, when the request metrics matter most."""
    try:
        return generate_latest(BacklogCollector())
    except SQLAlchemyError:
        logger.exception("Backlog metrics unavailable")
        rollback_transaction()
        return b""

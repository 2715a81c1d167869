import hmac
from typing import Literal

from apiflask import APIBlueprint
from flask import Response, request
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4

from keyhall.core.access import allow_anonymous
from keyhall.core.database import get_session
from keyhall.core.errors import ServiceUnavailableError, UnauthorizedError
from keyhall.core.metrics import render_request_metrics
from keyhall.core.migrations import has_pending_migrations
from keyhall.core.schemas import ResponseModel
from keyhall.core.services import get_settings
from keyhall.features.health.service import render_backlog_metrics

blueprint = APIBlueprint("health", __name__)


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@allow_anonymous
@blueprint.output(Health)
def get_health() -> Health:
    """Liveness: the process answers. It calls no other service."""
    return Health()


@blueprint.get("/health/ready")
@allow_anonymous
@blueprint.output(Health)
def get_readiness() -> Health:
    """Readiness: the database answers and is migrated. Requests do not need Redis."""
    if has_pending_migrations(get_session().connection()):
        raise ServiceUnavailableError("The database has pending migrations")
    return Health()


@blueprint.get("/metrics")
@allow_anonymous
@blueprint.doc(hide=True)
def get_metrics() -> Response:
    """Prometheus authenticates with METRICS_TOKEN instead of a session."""
    token = get_settings().metrics_token
    authorization = request.headers.get("Authorization", "").encode()
    if token is None or not hmac.compare_digest(
        authorization, f"Bearer {token.get_secret_value()}".encode()
    ):
        raise UnauthorizedError("The bearer token is not METRICS_TOKEN")
    return Response(
        render_request_metrics() + render_backlog_metrics(), content_type=CONTENT_TYPE_PLAIN_0_0_4
    )

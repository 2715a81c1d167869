from typing import Literal

from apiflask import APIBlueprint

from keyhall.core.access import allow_anonymous
from keyhall.core.schemas import ResponseModel

blueprint = APIBlueprint("health", __name__)


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@allow_anonymous
@blueprint.output(Health)
def get_health() -> Health:
    return Health()

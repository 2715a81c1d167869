from flask import Flask

from keyhall.core.feature import Feature
from keyhall.features.accounts.signals import profile_deactivated, profile_role_changed
from keyhall.features.escalations.routes import blueprint
from keyhall.features.escalations.schemas import EscalationEvent
from keyhall.features.escalations.service.assignees import release_assignee
from keyhall.features.escalations.tasks import TASKS


def init_app(_app: Flask) -> None:
    profile_deactivated.connect(release_assignee)
    profile_role_changed.connect(release_assignee)


FEATURE = Feature(
    blueprints=[blueprint], tasks=TASKS, event_schemas=[EscalationEvent], init_app=init_app
)

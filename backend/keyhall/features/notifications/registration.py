from keyhall.core.feature import Feature
from keyhall.features.notifications.routes import blueprint
from keyhall.features.notifications.schemas import NotificationsChangedEvent
from keyhall.features.notifications.tasks import TASKS

FEATURE = Feature(blueprints=[blueprint], tasks=TASKS, event_schemas=[NotificationsChangedEvent])

from keyhall.core.feature import Feature
from keyhall.features.feed.routes import blueprint
from keyhall.features.feed.schemas import PollUpdate, PostEvent
from keyhall.features.feed.tasks import TASKS

FEATURE = Feature(blueprints=[blueprint], tasks=TASKS, event_schemas=[PollUpdate, PostEvent])

from keyhall.core.feature import Feature
from keyhall.features.media.routes import blueprint
from keyhall.features.media.tasks import TASKS

FEATURE = Feature(blueprints=[blueprint], tasks=TASKS)

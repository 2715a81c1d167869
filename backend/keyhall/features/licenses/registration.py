from keyhall.core.feature import Feature
from keyhall.features.licenses.routes import blueprint
from keyhall.features.licenses.tasks import TASKS

FEATURE = Feature(blueprints=[blueprint], tasks=TASKS)

from keyhall.core.feature import Feature
from keyhall.features.health.routes import blueprint

FEATURE = Feature(blueprints=[blueprint])

from keyhall.core.feature import Feature
from keyhall.features.knowledge.routes import blueprint

FEATURE = Feature(blueprints=[blueprint])

from keyhall.core.feature import Feature
from keyhall.features.messages.routes import blueprint

FEATURE = Feature(blueprints=[blueprint])

from keyhall.core.feature import Feature
from keyhall.features.assistant.routes import blueprint

FEATURE = Feature(blueprints=[blueprint])

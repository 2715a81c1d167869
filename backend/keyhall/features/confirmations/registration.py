from keyhall.core.feature import Feature
from keyhall.features.confirmations.routes import blueprint

FEATURE = Feature(blueprints=[blueprint])

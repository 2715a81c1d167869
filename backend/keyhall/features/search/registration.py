from keyhall.core.feature import Feature
from keyhall.features.search.routes import blueprint

FEATURE = Feature(blueprints=[blueprint])

from keyhall.core.feature import Feature
from keyhall.features.feed.routes import blueprint

FEATURE = Feature(blueprints=[blueprint])

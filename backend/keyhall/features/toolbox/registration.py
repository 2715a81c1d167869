from keyhall.core.feature import Feature
from keyhall.features.toolbox.routes import blueprint

FEATURE = Feature(blueprints=[blueprint])

from keyhall.core.feature import Feature
from keyhall.features.drafts.routes import blueprint

FEATURE = Feature(blueprints=[blueprint])

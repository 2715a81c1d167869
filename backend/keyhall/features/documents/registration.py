from keyhall.core.feature import Feature
from keyhall.features.documents.routes import blueprint

FEATURE = Feature(blueprints=[blueprint])

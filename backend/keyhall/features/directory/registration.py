from keyhall.core.feature import Feature
from keyhall.features.directory.routes import blueprint
from keyhall.features.directory.schemas import ProfileChangedEvent

FEATURE = Feature(blueprints=[blueprint], event_schemas=[ProfileChangedEvent])

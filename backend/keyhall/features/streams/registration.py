from keyhall.core.feature import Feature
from keyhall.features.streams.routes import blueprint
from keyhall.features.streams.schemas import StreamEvent

FEATURE = Feature(blueprints=[blueprint], event_schemas=[StreamEvent])

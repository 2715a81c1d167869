from keyhall.core.feature import Feature
from keyhall.features.compliance.routes import audit_log, personal, rosters

FEATURE = Feature(blueprints=[audit_log.blueprint, personal.blueprint, rosters.blueprint])

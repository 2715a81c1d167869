from keyhall.core.feature import Feature

FEATURE = Feature()

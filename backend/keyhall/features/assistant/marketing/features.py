"""Groups an agent's notes on a property, and gives each the grammar that a sentence needs."""

import re
from collections import defaultdict
from collections.abc import Sequence
from enum import Enum, auto


class FeatureGroup(Enum):
    INTERIOR = auto()
    OUTDOOR = auto()
    OTHER = auto()
    # These complete "The home is …".
    CONDITION = auto()
    LOCATION = auto()
    # A note that is not a noun phrase stands as its own sentence.
    STATEMENT = auto()


NOUN_GROUPS = (FeatureGroup.INTERIOR, FeatureGroup.OUTDOOR, FeatureGroup.OTHER)
GROUP_PATTERNS = [
    (group, re.compile(pattern, re.I))
    for group, pattern in [
        (
            FeatureGroup.STATEMENT,
            r"^(?:no|not|previously|walk to|needs?|sold|seller|available|down|reduced|from|by|was"
            r"|over|under|hits|built|showings|tenant|we|i|you)\b|\b(?:only|needed|required|occupied|until)\b"
            r"|\b(?:is|are|was|were|has|have|will|can|pays?|includes?|included|allowed|covers?|backs"
            r"|faces|overlooks|opens|comes|stays?|conveys?|welcome|ok|hoa|asking|offers)\b"
            r"|\w (?:replaced|updated|redone|installed|remodeled|renovated)(?: in| last|$| \d)",
        ),
        (
            FeatureGroup.LOCATION,
            r"^(?:(?:quiet |tree-lined )*(?:street|cul-de-sac)$|near|downtown$|uptown$"
            r"|close to|next to|across from|steps|minutes"
            r"|blocks?|walking distance)\b"
            r"|^\w+[ -](?:min(?:ute)?s?|blocks?|miles?) (?:to|from)\b",
        ),
        (
            FeatureGroup.CONDITION,
            r"^(?:\w+ly |well[ -]|just )?(?:move-in ready|move in ready|turn-?key"
            r"|renovated|remodeled"
            r"|updated|painted|furnished|maintained|pet[ -]friendly|bright|sunny|spacious"
            r"|cozy|quiet"
            r"|charming|gated|wheelchair[ -]accessible|energy[ -]efficient|beautiful|vacant|airy"
            r"|cute|lovely|stunning|gorgeous|adorable|immaculate|modern|private|peaceful|clean)"
            r"(?: throughout| in \d{4})?$",
        ),
        (
            FeatureGroup.OTHER,
            r"\b(?:garage|carport|parking|roof|hvac|furnace|solar|heater|gym|views?)\b",
        ),
        (
            FeatureGroup.OUTDOOR,
            r"\b(?:(?:back)?yard|deck|patio|porch|pool(?! table)|garden|balcony|lot|acres?|trees"
            r"|landscaping|fire ?pit|hot tub|terrace|outdoor|dock|shed|courtyard|pergola|lanai)\b",
        ),
        (
            FeatureGroup.INTERIOR,
            r"\b(?:kitchen|w/d|washer|range|theater|counter(?:top)?s|island|appliances|pantry|cabinet\w*|floor\w*|hardwoods?"
            r"|ceilings?|fireplace|closets?|suite|basement|office|rooms?|windows|laundry|layout|light"
            r"|bath\w*|bedrooms?|den|built-ins|tub|shower|carpet|paint|brick|beams|cellar|sunroom"
            r"|granite|quartz|marble|tile|loft|mudroom|skylights?)\b",
        ),
    ]
]
UNCOUNTABLE_NOUNS = frozenset(
    """access air ac a/c brick cabinetry carpet charm character charging concierge conditioning
    construction flooring frontage granite hardwood heat heating hvac insulation internet
    landscaping laundry light lighting marble millwork molding paint parking plumbing privacy quartz
    security siding solar space storage tile trim water wiring woodwork electrical potential land
    acreage steel fencing irrigation septic furniture seating dining living""".split()  # noqa: SIM905
)
QUANTIFIER = re.compile(
    r"(?:an?|the|its|no|lots|plenty|tons|all|some|many|several|two|three|four|one)\b(?!-"
    r"| car| story)",
    re.I,
)
COUNTED_NOUN = re.compile(r"\d[\d,.]* (?!car|acre|sq|stor|foot|ft)", re.I)
POSTMODIFIER = re.compile(
    r" (?:with|in|on|of|for|off|from|to|and(?! [A-Z])|throughout|upstairs|downstairs)\b| ?\("
)
TRAILING_YEAR = re.compile(r"(?<!in)(?<!from) ((?:19|20)\d\d)$")
VOWEL_SOUND = re.compile(r"(?!one|uni|uti|eu)[aeiou]|8|1[18]\b|hvac|hoa|rv\b", re.I)
ABBREVIATIONS = {
    r"\b(?:w/d|washer/dryer) in[ -]unit\b": "in-unit washer and dryer",
    r"\bw/d\b": "washer and dryer",
    r"\bw/ ?": "with ",
    r"\bok\b": "OK",
    r"\b(\d|one|two|three) car\b": r"\1-car",
    r"(\d) acre\b": r"\1-acre",
    r"\bmin(?:ute)?s? (?:to|from)\b": "minutes from",
    r"\bhvac\b": "HVAC",
    r"\bhoa\b": "HOA",
    r"\ba/?c\b": "AC",
    r"\bev\b": "EV",
    r"\bwalk in\b": "walk-in",
    r"\bin unit\b": "in-unit",
    r"^walking distance (?:to|from|of)": "within walking distance of",
    r"^((?:quiet |tree-lined )*(?:street|cul-de-sac))$": r"on a \1",
}


def add_indefinite_article(phrase: str) -> str:
    return f"{'an' if VOWEL_SOUND.match(phrase) else 'a'} {phrase}"


def format_noun_phrase(feature: str) -> str:
    feature = TRAILING_YEAR.sub(r" (\1)", feature)
    head, separator, detail = feature.partition(" with ")
    if separator:
        feature = f"{head} with {' and '.join(map(format_noun_phrase, detail.split(' and ')))}"
    head_noun = POSTMODIFIER.split(feature)[0].lower().rpartition(" ")[2]
    is_plural = head_noun.endswith("s") and not head_noun.endswith("ss")
    is_quantified = QUANTIFIER.match(feature) or COUNTED_NOUN.match(feature)
    if is_plural or is_quantified or head_noun in UNCOUNTABLE_NOUNS:
        return feature
    return add_indefinite_article(feature)


def expand_abbreviations(feature: str) -> str:
    for pattern, replacement in ABBREVIATIONS.items():
        feature = re.sub(pattern, replacement, feature, flags=re.I)
    return feature


def classify_feature(feature: str) -> FeatureGroup:
    groups = (group for group, pattern in GROUP_PATTERNS if pattern.search(feature))
    return next(groups, FeatureGroup.OTHER)


def names_amenity(feature: str) -> bool:
    noun_patterns = (pattern for group, pattern in GROUP_PATTERNS if group in NOUN_GROUPS)
    return any(pattern.search(feature) for pattern in noun_patterns)


def is_adjective(feature: str) -> bool:
    return feature.isalpha() and classify_feature(feature) is FeatureGroup.CONDITION


def lowercase_common_word(feature: str) -> str:
    """Undo the capital that begins a line; "Viking range" and "Lake Travis views" keep theirs."""
    is_common = re.match(
        r"(?:New|Quiet|Large|Big|Huge|Small|Open|Private|Covered|Finished|Fenced|Attached|Detached|Two"
        r"|Three|Gas|Quartz|Granite|Stainless|Vaulted|High|Corner|Primary|Original|Mature|Walk\S*"
        r"|Close|Near|Steps|Minutes|Chef\S*|Home|Central|Rooftop|City|Mountain|Screened|In-\w+|\w+(?:ed|ly))\b",
        feature,
    )
    if is_common or classify_feature(feature.split()[0]) is not FeatureGroup.OTHER:
        return feature if feature[:2].isupper() else feature[0].lower() + feature[1:]
    return feature


def group_features(features: Sequence[str]) -> dict[FeatureGroup, list[str]]:
    """Return phrases that are ready to be joined into a sentence of their group."""
    groups: dict[FeatureGroup, list[str]] = defaultdict(list)
    for feature in features:
        group = classify_feature(feature)
        phrase = expand_abbreviations(lowercase_common_word(feature))
        groups[group].append(format_noun_phrase(phrase) if group in NOUN_GROUPS else phrase)
    return groups

"""Decides whether wording describes a property, and which kind of feature it names."""

import re
from enum import Enum, auto

from keyhall.features.assistant.marketing.vocabulary import TermClass, classify_terms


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
# The first class that a feature has decides its group.
GROUPS_BY_CLASS = {
    TermClass.OTHER: FeatureGroup.OTHER,
    TermClass.OUTDOOR: FeatureGroup.OUTDOOR,
    TermClass.INTERIOR: FeatureGroup.INTERIOR,
    TermClass.PLACE: FeatureGroup.STATEMENT,
    TermClass.CONDITION: FeatureGroup.CONDITION,
}

_MONEY = r"\$?\d[\d,.]*k?(?: ?(?:/|per |a )(?:mo(?:nth)?|yr|year|quarter))?"
_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}"
# Terms of a sale or a lease that are meant for the public.
PUBLIC_TERMS = re.compile(
    r"\b(?:no (?:hoa(?: fees?| dues)?|carpet|stairs|(?:rear|back) neighbors|pets|smoking)"
    r"|(?:pets|dogs|cats|section 8)(?: are)? (?:allowed|welcome|ok)"
    r"|low (?:hoa(?: fees?| dues)?|taxes)|(?:seller|owner) financing(?: available)?"
    r"|assumable (?:va |fha )?(?:loan|mortgage)|sold as[ -]is"
    r"|(?:well|septic)(?: and septic)? needed"
    rf"|available (?:now|immediately|{_MONTH} \d\d?(?:st|nd|rd|th)?)"
    rf"|hoa(?: fees?| dues)?(?: is| are| of| only|:)? {_MONEY}|previously {_MONEY})(?!\w)"
    rf"|(?<![\w,.]){_MONEY} (?:hoa|closing (?:cost )?credit|(?:in|of) (?:upgrades|renovations))\b",
    re.I,
)
# A number passes only with its unit or noun, so that a code or an amount does not.
MEASUREMENT = re.compile(
    r"(?<![\w$,.])(?:\d[\d,]*(?:\.\d+)?|\.\d+|\d/\d|half|quarter|two|three|four)\+?[ -]?"
    r"(?:(?:car|stor(?:y|ies)|f(?:oo|ee)?t|inch|burner|season|stall|amp|sq ?ft|sf"
    r"|square f(?:oo|ee)t|min(?:ute)?s?(?: walk| drive)?|miles?|blocks?)\b|(?=acre))"
    r"|(?<![\w$,.])(?<!\d[ -])[1-9](?= [a-z])|\b\d\d?(?:st|nd|rd|th)[ -]floor\b"
    r"|\b24(?:[ -]?(?:hr|hour)|/7)\b|\b\d\d?['’](?= [a-z])|\b(?:18|19)\d0['’]?s\b",
    re.I,
)
YEAR = re.compile(r"\b(?:19|20)\d\d\b")
RENEWAL = re.compile(
    r"\b(?:new|replaced|updated|renovated|remodeled|installed|redone|painted|roof|hvac|furnace"
    r"|heater|windows)\b",
    re.I,
)
_NEAR = (
    r"(?:near|(?:close|next|walk|walking distance|steps|min(?:ute)?s?|blocks?|miles?) (?:to|from)"
    r"|across from|walking distance of|backs to|overlooks|overlooking|views? of)"
)
_NAME = r"(?:the )?[A-Z][\w'’.]*(?: [A-Z][\w'’.]*){0,3}"
# A name passes only where it can be nothing but a place.
PLACE_NAME = re.compile(
    rf"\b(?i:{_NEAR}) (?:{_NAME}(?: and {_NAME})?"
    r"|(?:the )?[a-z]+ (?:park|lake|beach|station|trail|elementary|square)\b)"
    r"|\b(?:Lake|Mount|Mt\.?) [A-Z][a-z]+|\b[A-Z][a-z]+ (?:ISD|[Ss]chool [Dd]istrict)\b"
)
CLAUSE_VERB = re.compile(
    r"\b(?:is|are|has|have|includes?|included|boasts|offers|comes|sits|backs|faces|overlooks"
    r"|opens|stays?|conveys?)\b"
    r"|\w(?<!ly) (?:replaced|updated|redone|installed|remodeled|renovated)(?: in| last| this|$| \d)"
    r"|^walk to\b",
    re.I,
)
LOCATION = re.compile(
    r"(?:quiet |tree[ -]lined )*(?:street|cul[ -]de[ -]sac)$|(?:downtown|uptown)$"
    r"|(?:near|close to|next to|across from|steps|minutes|blocks?|(?:within )?walking distance)\b"
    r"|\w+[ -]?(?:min(?:ute)?s?|blocks?|miles?) (?:to|from)\b",
    re.I,
)


def classify_wording(text: str) -> list[TermClass] | None:
    """Return the class of each term in `text`, or None if any part is not about a property."""
    text = PLACE_NAME.sub("park", text)
    if RENEWAL.search(text):
        text = YEAR.sub(" ", text)
    return classify_terms(MEASUREMENT.sub(" ", PUBLIC_TERMS.sub(" ", text)))


def classify_feature(text: str) -> FeatureGroup | None:
    """Return None if `text` names no feature."""
    classes = classify_wording(text)
    if classes is None:
        return None
    if PUBLIC_TERMS.search(text):
        return FeatureGroup.STATEMENT
    group = next((group for item, group in GROUPS_BY_CLASS.items() if item in classes), None)
    if group and CLAUSE_VERB.search(text):
        return FeatureGroup.STATEMENT
    return FeatureGroup.LOCATION if group and LOCATION.match(text) else group

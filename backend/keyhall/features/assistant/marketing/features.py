"""Gives each feature the grammar that a sentence of its group needs."""

import re
from collections import defaultdict
from collections.abc import Sequence

from keyhall.features.assistant.marketing.recognition import (
    CLAUSE_VERB,
    NOUN_GROUPS,
    FeatureGroup,
    classify_feature,
)
from keyhall.features.assistant.marketing.vocabulary import UNCOUNTABLE_NOUNS, classify_terms

QUANTIFIER = re.compile(
    r"(?:an?|the|its|no|lots|plenty|tons|all|some|many|several|two|three|four|one)\b(?!-"
    r"| car| story)",
    re.I,
)
COUNTED_NOUN = re.compile(r"\d[\d,.]* (?!car|acre|sq|stall|stor|foot|ft)", re.I)
POSTMODIFIER = re.compile(
    r" (?:with|in|on|of|for|off|from|to|over|near|and(?! [A-Z])"
    r"|throughout|upstairs|downstairs)\b| ?\("
)
TRAILING_YEAR = re.compile(r"(?<!in)(?<!from) ((?:19|20)\d\d)$")
VOWEL_SOUND = re.compile(r"(?!one|uni|uti|eu)[aeiou]|8|1[18]\b|hvac|hoa|rv\b", re.I)
PROPER_NAME = re.compile(
    r"[A-Z]{2}|[A-Z]\w+ [A-Z][a-z]+ views?"
    r"|(?:Bosch|French|Gaggenau|KitchenAid|Kohler|Marvin|Miele|Nest|Pella|Samsung|Sub-?Zero|Tesla"
    r"|Thermador|Trex|Viking|Whirlpool|Wolf)\b"
)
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
    r"^((?:quiet |tree[ -]lined )*(?:street|cul[ -]de[ -]sac))$": r"on a \1",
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


def is_adjective(feature: str) -> bool:
    return feature.isalpha() and classify_feature(feature) is FeatureGroup.CONDITION


def lowercase_common_word(feature: str) -> str:
    """Undo the capital that begins a line; "Viking range" and "Lake Travis views" keep theirs."""
    first_word = feature.split()[0]
    is_common = classify_terms(first_word) is not None and not PROPER_NAME.match(feature)
    return first_word.lower() + feature[len(first_word) :] if is_common else feature


def classify_by_last_word(feature: str) -> FeatureGroup:
    """Group wording that the agent added. A sentence of its own suits any wording."""
    group = classify_feature(feature.split()[-1])
    if group in NOUN_GROUPS and not CLAUSE_VERB.search(feature):
        return group
    return FeatureGroup.STATEMENT


def group_features(features: Sequence[str]) -> dict[FeatureGroup, list[str]]:
    """Return phrases that are ready to be joined into a sentence of their group."""
    groups: dict[FeatureGroup, list[str]] = defaultdict(list)
    for feature in features:
        group = classify_feature(feature) or classify_by_last_word(feature)
        phrase = expand_abbreviations(lowercase_common_word(feature))
        groups[group].append(format_noun_phrase(phrase) if group in NOUN_GROUPS else phrase)
    return groups

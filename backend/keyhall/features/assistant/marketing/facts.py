"""Extracts property facts from free text, or from the labelled lines of the listing form."""

import re
from dataclasses import dataclass

from keyhall.features.assistant.marketing import fields
from keyhall.features.assistant.marketing.brief import Occasion, PropertyFacts
from keyhall.features.assistant.marketing.instructions import find_occasion, remove_instructions
from keyhall.features.assistant.marketing.recognition import PUBLIC_TERMS, classify_feature
from keyhall.features.assistant.marketing.screening import screen_notes
from keyhall.features.assistant.marketing.shorthand import expand_shorthand
from keyhall.features.drafts.wording import check_wording

MAX_FEATURE_COUNT = 16

# A value ends where a remark on it begins: "12 Oak St (gate code 1234)".
LABELLED_LINE = re.compile(
    r"^(?P<label>address|neighborhood|property type|open house): *(?P<line>(?P<value>[^,;(\n]+).*)",
    re.I | re.M,
)
LABELLED_FIELDS = {"property type": "property_type", "open house": "open_house_time"}
LABELLED_VALUE_PATTERNS = {
    "address": re.compile(
        rf"{fields.ADDRESS_PATTERNS[0].pattern}(?:, [a-z]+(?: [a-z]+)?(?:,? [a-z]{{2}})?$)?", re.I
    ),
    "open_house_time": fields.OPEN_HOUSE_TIME,
}
LOT_BEFORE_FEATURES = re.compile(r"\b(acres?|lot|cul-de-sac) with\b", re.I)
CLAUSE_BREAK = re.compile(
    r"[;\n•|!?]|,(?!\d{3})|(?<!\bSt)(?<!\bMt)\.(?!\d)| [-–—+] |:(?!\d)| and (?=there |it(?:'s)? )"
)
CONJUNCTION = re.compile(
    r"(?<!washer)(?<!shops)(?<!front)(?<!heating)(?<!black) (?:and|plus|&) (?!dryer|half|a half)",
    re.I,
)
# "And" joins the parts of one fact here: "close to shops and trails", "kitchen with x and y".
COMPOUND_CLAUSE = re.compile(
    r"\w (?:with|of|to|from|is|are|was|were|includes?|covers?) |^near "
    r"| (?:needed|required|included|replaced|available)\s*$|(?-i:^[A-Z]\S+ and [A-Z]\S+ [a-z])",
    re.I,
)
LEADING_FILLER = re.compile(
    r"^(?:[\s*/()\"“”-]|(?:and|with|w/|plus|also|it has|it's|its|it is|has|have|that has|features?"
    r"|featuring|highlights?|includes?|including|mention|add|for|about|of|my|our|this|at|a|an|the"
    r"|is|located|boasts|offers|there is|there's|please|that|it|to|on"
    r"|in(?! unit| ground| law)|me)(?!\S))+",
    re.I,
)
TRAILING_FILLER = re.compile(
    r"(?:[\s/\"“”-]|(?<!\S)(?:and|with|in|on|at|for|near|a|an|the|is|that|that's|it's|very|please|too))+$",
    re.I,
)


@dataclass(frozen=True)
class Notes:
    """What a message says about a property."""

    facts: PropertyFacts
    occasion: Occasion | None
    # The clauses that were not recognized as facts about the property.
    omitted_clauses: list[str]


def replace_with_break(text: str, match: re.Match[str]) -> str:
    return f"{text[: match.start()]};{text[match.end() :]}"


def format_previous_price(match: re.Match[str]) -> str:
    price = fields.format_price(match)
    return f";previously {price};" if price else match[0]


def extract_price(text: str) -> tuple[str | None, str]:
    """An amount in a public term, such as "HOA $350/mo", is not the price."""
    terms = list(PUBLIC_TERMS.finditer(text))
    for match in fields.PRICE.finditer(text):
        is_in_term = any(term.start() <= match.start("amount") < term.end() for term in terms)
        if not is_in_term and (price := fields.format_price(match)):
            return price, replace_with_break(text, match)
    return None, text


def split_features(text: str) -> list[str]:
    features = []
    for clause in CLAUSE_BREAK.split(text):
        clause = LEADING_FILLER.sub("", clause)
        parts = [clause] if COMPOUND_CLAUSE.search(clause) else CONJUNCTION.split(clause)
        for part in parts:
            features.append(TRAILING_FILLER.sub("", LEADING_FILLER.sub("", " ".join(part.split()))))
    return list(filter(classify_feature, dict.fromkeys(features)))[:MAX_FEATURE_COUNT]


def extract_labelled_values(text: str) -> tuple[dict[str, str], str]:
    """Return the values of the form's lines, and `text` with only the remarks of those lines."""
    values = {}

    def extract_value(match: re.Match[str]) -> str:
        name = LABELLED_FIELDS.get(match["label"].lower(), match["label"].lower())
        pattern = LABELLED_VALUE_PATTERNS.get(name)
        known_value = pattern and pattern.match(match["line"])
        value = known_value[0] if known_value else match["value"]
        if check_wording(value):
            return match["line"]
        values[name] = fields.format_field(name, value.strip())
        return match["line"][len(value) :]

    return values, LABELLED_LINE.sub(extract_value, text)


def extract_facts(text: str, values: dict[str, str]) -> PropertyFacts:
    """Add the facts of screened `text` to the labelled `values`."""
    for pattern in fields.ADDRESS_PATTERNS:
        if "address" not in values and (match := pattern.search(text)):
            values["address"] = fields.capitalize_words(match["value"])
            text = replace_with_break(text, match)
    open_house = re.search("open house", text, re.I)
    if open_house and (match := fields.OPEN_HOUSE_TIME.search(text, open_house.end())):
        values["open_house_time"] = fields.format_open_house_time(match["value"])
        text = replace_with_break(text, match)
    if match := fields.BEDS_AND_BATHS.search(text):
        values["bedrooms"], values["bathrooms"] = match.groups()
        text = replace_with_break(text, match)
    text = remove_instructions(text)
    for name, pattern in fields.FIELD_PATTERNS.items():
        if name not in values and (match := pattern.search(text)):
            values[name] = fields.format_field(name, next(filter(None, match.groups())))
            text = replace_with_break(text, match)
    text = fields.PREVIOUS_PRICE.sub(format_previous_price, LOT_BEFORE_FEATURES.sub(r"\1;", text))
    price, text = extract_price(text)
    return PropertyFacts(**values, price=price, features=split_features(text))


def read_notes(text: str) -> Notes:
    values, remarks = extract_labelled_values(text)
    screened = screen_notes(expand_shorthand(remarks))
    public_text = ";".join(screened.public_clauses)
    occasion = Occasion.OPEN_HOUSE if "open_house_time" in values else find_occasion(public_text)
    return Notes(extract_facts(public_text, values), occasion, screened.omitted_clauses)

"""Extracts property facts from free text, or from the labelled lines of the listing form."""

import re
from decimal import Decimal

from keyhall.features.assistant.marketing.brief import PropertyFacts
from keyhall.features.assistant.marketing.features import names_amenity
from keyhall.features.assistant.marketing.instructions import remove_instructions
from keyhall.features.assistant.marketing.notes import clean_notes
from keyhall.features.drafts.wording import replace_risky_wording

MAX_FEATURE_COUNT = 16
# Takes the position of risky wording, so that the rest of its clause is dropped with it.
OMISSION_MARKER = "\N{OBJECT REPLACEMENT CHARACTER}"

# Without its "no children", the rest of "no children, pets or smoking" would read as features.
RESTRICTION_LIST = re.compile(rf"{OMISSION_MARKER}(?:,? (?:or |and )?(?:pets|dogs|cats|smok\w+))+")

COUNT_WORDS = {"one": "1", "two": "2", "three": "3", "four": "4", "five": "5", "six": "6"}
_COUNT = rf"(?P<value>\d\d?(?:\.\d\d?)?|{'|'.join(COUNT_WORDS)})"
_STREET_SUFFIX = (
    r"(?:street|st|avenue|ave|road|rd|drive|dr|lane|ln|court|ct|boulevard|blvd|way|place|pl"
    r"|terrace|ter|circle|cir|trail|trl|parkway|pkwy|loop|highway|hwy)"
)
_UNIT_WORDS = (
    r"(?:bed|bath|br\b|bd\b|ba\b|sq|sf\b|car\b|acre|min|mile|block|stor[yi]|to\b|on\b|in\b|[ap]m\b)"
)
CONTACT_DETAILS = re.compile(
    r"[\w.+-]{1,64}@[\w-]+\.[\w.-]*\w|(?:https?://|www\.)\S+|\b[\w-]{1,63}\.(?:com|net|org|realtor)\b\S*"
    r"|(?:\(\d{3}\)|\b\d{3})[ .-]?\d{3}[ .-]?\d{4}\b|\b\d{3}[.-]\d{4}\b|(?<!\w)@[a-z]\w+",
    re.I,
)
CONTACT_CLAUSE = re.compile(
    r"\b(?:call|text|contact|e-?mail|dm|reach|visit|ask for|follow|message) .*", re.I
)
LABELLED_LINE = re.compile(r"^(address|neighborhood|property type|open house): *(.+)$", re.I | re.M)
LABELLED_FIELDS = {"property type": "property_type", "open house": "open_house_time"}
ADDRESS_PATTERNS = [
    re.compile(
        rf"(?:\bat )?(?<![$,.:-])\b(?P<value>\d{{1,6}}[a-z]? (?:(?!{_UNIT_WORDS})"
        rf"(?:[a-z'.]+|\d+(?:st|nd|rd|th)) ){{1,3}}"
        rf"{_STREET_SUFFIX}\b(?: [ns][ew]\b)?(?:\.?,? (?:unit |apt |#)\w+)?"
        r"(?-i:, [A-Z][a-z]+(?: [A-Z][a-z]+)?,? [A-Z]{2}\b(?: \d{5})?)?)",
        re.I,
    ),
    re.compile(r"\b(?:at|for) (?P<value>\d{2,6}(?: (?!Bed|Bath|Sq)[A-Z][a-z]+){1,3})"),
]
BEDS_AND_BATHS = re.compile(r"(?<![\d/])\b([1-7])/([1-6](?:\.5)?)\b(?![/\d]| ?(?:acre|bath|mile))")
_NOT_A_ROOM = r"(?! (?:suite|on the|upstairs|downstairs))"
FIELD_PATTERNS = {
    "bedrooms": re.compile(
        rf"\b{_COUNT}[ -]?(?:bed(?:room)?s?|bdrms?|bds?|br)\b{_NOT_A_ROOM}", re.I
    ),
    "bathrooms": re.compile(
        rf"(?<!/)\b{_COUNT}[ -]?(?:bath(?:room)?s?|ba)\b|(?<=/)(?P<after_slash>\d"
        rf"(?:\.5)?) ?ba(?:ths?)?\b",
        re.I,
    ),
    "square_feet": re.compile(
        r"\b(?P<value>\d[\d,]{2,6})[ -]?(?:sq\.? ?f(?:ee)?t|square[ -]f(?:ee|oo)t|sf)\b"
        r"(?!\.? (?:lot|deck|garage|yard|patio|basement|shop|workshop|terrace))",
        re.I,
    ),
    "year_built": re.compile(r"\bbuilt (?:in )?(?P<value>(?:18|19|20)\d\d)\b", re.I),
    "property_type": re.compile(
        r"(?<!open )(?<!guest )(?<!pool )(?<!smart )(?<!art )(?<!carriage )\b(?P<value>"
        r"(?:(?:brick|modern|historic|mid-century|craftsman"
        r"|victorian|colonial|ranch|single[ -](?:family|story|level)|two[ -]story|corner|waterfront"
        r"|lakefront|renovated|remodeled|updated|charming|cozy|spacious|top[ -]floor"
        r"|cute|lovely|beautiful|stunning|gorgeous"
        r"|luxury|studio) ){0,3}"
        r"(?:condo(?:minium)?|town ?(?:house|home)|bungalow|ranch|colonial|craftsman|cottage|duplex"
        r"|farmhouse|penthouse|apartment|cabin|victorian|tudor|villa|split-level|loft|house|home))\b"
        r"(?! (?:office|theater|gym|warranty|style|space|is|has|was))",
        re.I,
    ),
    "neighborhood": re.compile(
        r"\b(?:located )?in (?P<value>(?:the |downtown |historic )?[A-Z][a-z']+"
        r"(?: [A-Z][a-z']+){0,2}"
        r"(?:, [A-Z]{2}\b| neighborhood| district)?)(?<!January)(?<!February)(?<!March)(?<!April)"
        r"(?<!May)(?<!June)(?<!July)(?<!August)(?<!ember)(?<!October)\b"
    ),
}
PRICE = re.compile(
    r"(?:\b(?:priced at|listed at|offered at|asking|price:?|now|for|at|to) )?"
    r"(?P<currency>\$)?(?<![\d,.])(?P<amount>\d{1,3}(?:,\d{3}){1,2}|\d{1,8}(?:\.\d{1,3})?)"
    r"(?: ?(?P<scale>k|m|million)\b)?(?P<period> ?(?:/|per |a )mo(?:nth)?\b)?",
    re.I,
)
# An amount in the same clause as one of these words is not the asking price.
OTHER_AMOUNT = re.compile(
    r"\b(?:hoa|dues|tax(?:es)?|fees?|credit|deposit|upgrades|renovations?|improvements|allowance"
    r"|closing|over|under|off|by|was|previously|from|income|worth)\b",
    re.I,
)
PRICE_SCALES = {"k": 1_000, "m": 1_000_000, "million": 1_000_000}
MIN_PRICE = 300
# Above every ZIP code.
MIN_UNMARKED_PRICE = 100_000
PREVIOUS_PRICE = re.compile(rf"\b(?:was|(?:down )?from) {PRICE.pattern}", re.I)
LOT_BEFORE_FEATURES = re.compile(r"\b(acres?|lot|cul-de-sac) with\b", re.I)
_DAY = (
    r"(?:(?:this |next )?(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?"
    r"|weekend)\b|today|tomorrow|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* \d\d?"
    r"(?:st|nd|rd|th)?\b|\d\d?/\d\d?\b)"
)
_HOUR = r"(?:\d\d?(?::\d\d)?(?: ?[ap]m)?|noon)"
OPEN_HOUSE_TIME = re.compile(
    rf"\b(?:on )?(?P<value>{_DAY}(?:,? (?:and )?{_DAY})?"
    rf"(?:,? (?:from |at )?{_HOUR} ?(?:-|–|to) ?{_HOUR}|,? (?:at )?\d\d?(?::\d\d)? ?[ap]m)?)",
    re.I,
)
WEEKDAY_NAMES = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"]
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
# Praise that is left over once the property type is gone, as in "a really nice house".
EMPTY_PRAISE = re.compile(
    r"(?:(?:really|very|super|so) )*(?:nice|great|good|amazing|awesome)", re.I
)
LEADING_FILLER = re.compile(
    r"^(?:[\s*/()\"“”-]|(?:and|with|w/|plus|also|it has|it's|its|it is|has|have|that has|features?"
    r"|featuring|highlights?|includes?|including|mention|add|for|about|of|my|our|this|at|a|an|the"
    r"|is|there is|there's|please|that|it|to|on|in(?! unit| ground| law)|me)(?!\S))+",
    re.I,
)
TRAILING_FILLER = re.compile(
    r"(?:[\s/\"“”-]|(?<!\S)(?:and|with|in|on|at|for|near|a|an|the|is|that|that's|it's|very|please|too))+$",
    re.I,
)


def format_price(match: re.Match[str]) -> str | None:
    scale = PRICE_SCALES.get((match["scale"] or "").lower(), 1)
    amount = Decimal(match["amount"].replace(",", "")) * scale
    is_money = (
        match["currency"] or match["scale"] or match["period"] or amount >= MIN_UNMARKED_PRICE
    )
    if not is_money or amount < MIN_PRICE:
        return None
    return f"${amount:,.0f}" + (" per month" if match["period"] else "")


def format_previous_price(match: re.Match[str]) -> str:
    price = format_price(match)
    return f";previously {price};" if price else match[0]


def extract_price(text: str) -> tuple[str | None, str]:
    for match in PRICE.finditer(text):
        price = format_price(match)
        if price is None:
            continue
        before = CLAUSE_BREAK.split(text[: match.start()])[-1].split()[-2:]
        after = CLAUSE_BREAK.split(text[match.end() :])[0].split()[:2]
        if not OTHER_AMOUNT.search(" ".join(before + after)):
            return price, replace_with_break(text, match)
    return None, text


def replace_with_break(text: str, match: re.Match[str]) -> str:
    return f"{text[: match.start()]};{text[match.end() :]}"


def capitalize_words(text: str) -> str:
    return " ".join(word[0].upper() + word[1:] for word in text.split())


def format_open_house_time(text: str) -> str:
    for name in WEEKDAY_NAMES:
        text = re.sub(rf"\b{name[:3]}(?:{name[3:]}|s|rs)?\b", name, text, flags=re.I)
    text = re.sub(r"(?<=\d) ?([ap]m)\b", lambda match: f" {match[1].upper()}", text, flags=re.I)
    return re.sub(r" ?- ?", "–", text)


def format_field(name: str, value: str) -> str:
    if name == "square_feet":
        return f"{int(value.replace(',', '')):,}"
    if name == "property_type":
        return re.sub("victorian|tudor|craftsman", lambda match: match[0].title(), value.lower())
    return COUNT_WORDS.get(value.lower(), value)


def split_features(text: str) -> list[str]:
    features = []
    for clause in CLAUSE_BREAK.split(text):
        clause = LEADING_FILLER.sub("", CONTACT_CLAUSE.sub("", clause))
        parts = [clause] if COMPOUND_CLAUSE.search(clause) else CONJUNCTION.split(clause)
        for part in parts:
            # "Big yard perfect for kids" keeps its feature; "very <omitted>" has none.
            before_omission, marker, _ = part.partition(OMISSION_MARKER)
            feature = TRAILING_FILLER.sub(
                "", LEADING_FILLER.sub("", " ".join(before_omission.split()))
            )
            if re.search(r"[^\W\d_]/?[^\W\d_]", feature) and (not marker or names_amenity(feature)):
                features.append(feature)
    features = [feature for feature in features if not EMPTY_PRAISE.fullmatch(feature)]
    return list(dict.fromkeys(features))[:MAX_FEATURE_COUNT]


def extract_facts(text: str) -> PropertyFacts:
    """Return the facts of `text`, without Fair Housing risks and contact details."""
    text = CONTACT_DETAILS.sub("", replace_risky_wording(text, OMISSION_MARKER))
    text = clean_notes(RESTRICTION_LIST.sub(OMISSION_MARKER, text))
    values = {
        LABELLED_FIELDS.get(label.lower(), label.lower()): value.strip()
        for label, value in LABELLED_LINE.findall(text)
        if OMISSION_MARKER not in value and value.strip()
    }
    text = LABELLED_LINE.sub("", text)
    if "property_type" in values:
        values["property_type"] = format_field("property_type", values["property_type"])

    for pattern in ADDRESS_PATTERNS:
        if "address" not in values and (match := pattern.search(text)):
            values["address"], text = (
                capitalize_words(match["value"]),
                replace_with_break(text, match),
            )
    open_house = re.search("open house", text, re.I)
    if open_house and (match := OPEN_HOUSE_TIME.search(text, open_house.end())):
        values["open_house_time"] = format_open_house_time(match["value"])
        text = replace_with_break(text, match)
    if match := BEDS_AND_BATHS.search(text):
        values["bedrooms"], values["bathrooms"] = match.groups()
        text = replace_with_break(text, match)
    text = remove_instructions(text)
    for name, pattern in FIELD_PATTERNS.items():
        if name not in values and (match := pattern.search(text)):
            values[name] = format_field(name, next(filter(None, match.groups())))
            text = replace_with_break(text, match)
    text = PREVIOUS_PRICE.sub(format_previous_price, LOT_BEFORE_FEATURES.sub(r"\1;", text))
    price, text = extract_price(text)
    return PropertyFacts(**values, price=price, features=split_features(text))

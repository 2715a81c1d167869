"""The patterns and display forms of a property's address, counts, price and open house."""

import re
from decimal import Decimal

COUNT_WORDS = {"one": "1", "two": "2", "three": "3", "four": "4", "five": "5", "six": "6"}
_COUNT = rf"(?P<value>\d\d?(?:\.\d\d?)?|{'|'.join(COUNT_WORDS)})"
_STREET_SUFFIX = (
    r"(?:street|st|avenue|ave|road|rd|drive|dr|lane|ln|court|ct|boulevard|blvd|way|place|pl"
    r"|terrace|ter|circle|cir|trail|trl|parkway|pkwy|loop|highway|hwy)"
)
_UNIT_WORDS = (
    r"(?:bed|bath|br\b|bd\b|ba\b|sq|sf\b|car\b|acre|min|mile|block|stor[yi]"
    r"|(?:to|on|in|is|at|for|the|opens|[ap]m)\b)"
)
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
        r"(?<!open )(?<!guest )(?<!pool )(?<!smart )(?<!art )(?<!carriage )(?<!whole[ -])"
        r"\b(?P<value>"
        r"(?:(?:brick|modern|historic|mid-century|craftsman"
        r"|victorian|colonial|ranch|single[ -](?:family|story|level)|two[ -]story|corner|waterfront"
        r"|lakefront|renovated|remodeled|updated|charming|cozy|spacious|top[ -]floor"
        r"|cute|lovely|beautiful|stunning|gorgeous"
        r"|luxury|studio|(?:18|19)\d0s) ){0,3}"
        r"(?:condo(?:minium)?|town ?(?:house|home)|bungalow|ranch|colonial|craftsman|cottage|duplex"
        r"|farmhouse|penthouse|apartment|cabin|victorian|tudor|villa|split-level|loft|house|home))\b"
        r"(?! (?:office|theater|gym|warranty|style|space))",
        re.I,
    ),
    "neighborhood": re.compile(
        r"\b(?:located )?in (?P<value>(?:the |downtown |historic )?[A-Z][a-z']+"
        r"(?: [A-Z][a-z']+){0,2}"
        r"(?:, [A-Z]{2}\b| neighborhood| district)?)(?<!January)(?<!February)(?<!March)(?<!April)"
        r"(?<!May)(?<!June)(?<!July)(?<!August)(?<!ember)(?<!October)\b"
        r"|\bin (?P<lowercase>(?!an? |the )(?:[a-z]+ ){1,2}"
        r"(?:park|heights|hills|village|estates|grove|valley|springs|ridge))\b"
    ),
}
PRICE = re.compile(
    r"(?:\b(?:(?P<label>(?:priced|listed|offered) at|asking(?: price)?|(?:price|rent)(?: is| to)?"
    r"|now):?|for|at|(?P<target>to)) )?"
    r"(?P<currency>\$)?(?<![\d,.])(?P<amount>\d{1,3}(?:,\d{3}){1,2}|\d{1,8}(?:\.\d{1,3})?)"
    r"(?: ?(?P<scale>k|m|million)\b)?(?P<period> ?(?:/|per |a )mo(?:nth)?\b)?",
    re.I,
)
PRICE_SCALES = {"k": 1_000, "m": 1_000_000, "million": 1_000_000}
MIN_PRICE = 300
# Above every ZIP code.
MIN_UNMARKED_PRICE = 100_000
PREVIOUS_PRICE = re.compile(rf"\b(?:was|(?:down )?from) {PRICE.pattern}", re.I)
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


def parse_amount(match: re.Match[str]) -> Decimal:
    scale = PRICE_SCALES.get((match["scale"] or "").lower(), 1)
    return Decimal(match["amount"].replace(",", "")) * scale


def format_price(match: re.Match[str]) -> str | None:
    """Return None if the number that `PRICE` matched is no price."""
    amount = parse_amount(match)
    # A round number is a price; 447112 may be a code.
    is_round = amount >= MIN_UNMARKED_PRICE and amount % 100 == 0
    is_money = match["currency"] or match["scale"] or match["period"] or is_round
    if not is_money or amount < MIN_PRICE:
        return None
    return f"${amount:,.0f}" + (" per month" if match["period"] else "")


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
    if name == "neighborhood" and value.islower():
        return capitalize_words(value)
    return COUNT_WORDS.get(value.lower(), value)

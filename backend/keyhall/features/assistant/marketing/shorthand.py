"""Spells out the shorthand in an agent's notes."""

import re

SHORTHAND = [
    (re.compile(rf"(?<![\w/])(?:{pattern})(?!\w)", re.I), replacement)
    for pattern, replacement in [
        (r"(\d) full(?: baths?)?,? (?:and |\+ )?(?:1|one|a) half(?: baths?)?", r"\1.5 baths"),
        (r"(?:1|one) and a half(?= bath)", "1.5"),
        (r"(?:2|two) and a half(?= bath)", "2.5"),
        (r"(?:3|three) and a half(?= bath)", "3.5"),
        (r"(\d*\.\d+) ?ac", r"\1 acres"),
        (r"sq\. ?ft\.?", "sq ft"),
        (r"desc", "description"),
        (r"ss(?= appl)", "stainless steel"),
        (r"appls?", "appliances"),
        (r"apt(?!\.? ?#?(?:\d|[a-z]\b))", "apartment"),
        (r"bsmt|bsmnt", "basement"),
        (r"fin(?= basement)", "finished"),
        (r"unfin", "unfinished"),
        (r"hdwd|hrdwd|hw(?= fl)", "hardwood"),
        (r"flrs", "floors"),
        (r"flr", "floor"),
        (r"thruout|t/o", "throughout"),
        (r"kit|kitch", "kitchen"),
        (r"fp|fplc|frplc", "fireplace"),
        (r"in (?:the )?lr", "in the living room"),
        (r"lr", "living room"),
        (r"fam r(?:oo)?m", "family room"),
        (r"rm", "room"),
        (r"lg(?! (?:stainless|appliances|washer|range|fridge))|lrg", "large"),
        (r"yd", "yard"),
        (r"gar", "garage"),
        (r"att(?= gar| \d[ -]car)", "attached"),
        (r"det(?= gar| \d[ -]car)", "detached"),
        (r"wic", "walk-in closet"),
        (r"cac", "central air"),
        (r"reno['’]?d", "renovated"),
        (r"(?:master|mstr)(?= bed| suite| bath| on )", "primary"),
    ]
]
PICTOGRAPHS = re.compile("[\u2600-\u27bf\ufe0f\U0001f000-\U0001faff]+")


def expand_shorthand(text: str) -> str:
    text = PICTOGRAPHS.sub(";", text)
    for pattern, replacement in SHORTHAND:
        text = pattern.sub(replacement, text)
    return text

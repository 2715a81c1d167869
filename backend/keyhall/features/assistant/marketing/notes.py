"""Spells out the shorthand in an agent's notes, and drops what is not for the public."""

import re

SHORTHAND = [
    (re.compile(rf"(?<![\w/])(?:{pattern})(?!\w)", re.I), replacement)
    for pattern, replacement in [
        (r"(\d) full(?: baths?)?,? (?:and |\+ )?(?:1|one|a) half(?: baths?)?", r"\1.5 baths"),
        (r"(?:1|one) and a half(?= bath)", "1.5"),
        (r"(?:2|two) and a half(?= bath)", "2.5"),
        (r"(?:3|three) and a half(?= bath)", "3.5"),
        (r"(\d*\.\d+) ?ac", r"\1 acres"),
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
# A comma or period between digits is part of a number.
CLAUSE = re.compile(r"(?:[^,.;:!?()\n]|(?<=\d)[,.:](?=\d)|(?<=code):|(?<=lockbox):)+", re.I)
PRIVATE_NOTE = re.compile(
    "|".join(
        [
            # Access and security.
            r"\b(?:lock ?box|supra|combo(?=:? ?#?\d)|(?:gate|door|alarm|garage|access|entry) code"
            r"|code(?=:? ?(?:is )?#?\d)|keys? (?:is |are )?(?:under|in the|at the)|showingtime"
            r"|go (?:and|&|n) show"
            r"|showing instructions?)\b",
            # The client's circumstances and negotiating position.
            r"\b(?:divorc\w+|motivated|desperate|(?:must|needs? to|has to) sell|bankrupt\w*"
            r"|behind on|passed away|died|job loss|lost (?:his|her|their) job|bottom line"
            r"|(?:will|would|might) (?:take|accept|go (?:down|lower))|relocating"
            r"|confidential|between us|off the record|fyi|note to self)\b",
            # Anything else about the clients themselves, unless they offer the buyer something.
            r"\b(?:he|she|they|(?:home)?owners?|sellers?|(?:my|the) clients?)\b(?!['’]?s? (?:suite"
            r"|bath|retreat|entry|financ|carry|credit|concession|paid|pays?|(?:is |are )?offer"
            r"|will (?:pay|finance|carry)))(?<!one owner)(?<!one-owner)(?<!original owner)",
            # Compensation, which an MLS forbids in remarks.
            r"\b(?:commission|bac|co-?op fee|(?:to|for) (?:the )?(?:buyer|selling)['’s]* "
            r"(?:agent|broker)|agent bonus)\b",
            # Facts that the agent is unsure of.
            r"\b(?:maybe|probably|not sure|unsure|i (?:think|believe|guess)|tbd|unverified)\b",
        ]
    ),
    re.I,
)
EXCLUSION = re.compile(
    r"(?<=\W)(?:(?:don['’]?t|do not) (?:mention|say|include)|leave out) .*", re.I
)


def expand_shorthand(text: str) -> str:
    for pattern, replacement in SHORTHAND:
        text = pattern.sub(replacement, text)
    return text


def remove_private_clause(clause: re.Match[str]) -> str:
    return "" if PRIVATE_NOTE.search(clause[0]) else EXCLUSION.sub("", f" {clause[0]}")[1:]


def clean_notes(text: str) -> str:
    return CLAUSE.sub(remove_private_clause, expand_shorthand(PICTOGRAPHS.sub(";", text)))

"""Finds wording that is a Fair Housing risk. An empty result does not make a text compliant."""

import re
from dataclasses import dataclass

from keyhall.core.interfaces.assistant import WordingFlag


@dataclass(frozen=True)
class WordingRule:
    pattern: re.Pattern[str]
    reason: str
    alternative: str


def create_rule(pattern: str, reason: str, alternative: str) -> WordingRule:
    """A space in `pattern` matches whitespace or a hyphen."""
    flexible_pattern = pattern.replace(" ", r"[\s-]{1,3}")
    return WordingRule(re.compile(rf"\b(?:{flexible_pattern})(?!\w)", re.I), reason, alternative)


_SUITED_TO = (
    r"(?:(?:would )?suits?|(?:perfect|ideal|great|good|best|excellent|wonderful|suitable"
    r"|suited|made|designed|meant|built|reserved|only)"
    r"(?: (?:starter )?(?:home|house|place|spot|fit|choice))? for"
    r"|suited to)"
)
_MODIFIERS = (
    r"(?:(?:an?|the|your|young|growing|small|large|big|busy|working|mature|active|quiet|married"
    r"|single|retired|older|new|college|whole|professional) ){0,3}"
)
_HOUSEHOLDS = (
    r"(?:singles?(?! (?:family|story|level|car|floor))|couples?(?! of)|newlyweds|bachelors?"
    r"|famil(?:y|ies)(?! (?:rooms?|gatherings?|dinners?|meals?|movie))|kids|children|adults?"
    r"|professionals?(?! (?:office|use|chef))|students?|retirees?|seniors?|empty nesters?"
    r"|millennials|executives?(?! office)|(?:wo)?m[ae]n|moms?|mothers?|parents|persons?"
    r"|lad(?:y|ies)|people(?! who))"
)
_RELIGIONS = r"(?:christians?|catholics?|jewish|jews|muslims?|hindus?|mormons?|lds|protestants?)"
_ORIGINS = (
    r"(?:whites?|blacks?|caucasians?|asians?|hispanics?|latin[oa]s?|african americans?|mexicans?"
    r"|chinese|indians?|koreans?|irish|italians?|polish|arabs?|ethnic|integrated|diverse"
    r"|(?:spanish|english|chinese|russian) speaking)"
)
_COMMUNITY = (
    r"(?:neighbou?rhood|neighbou?rs|community(?! amenit| pool)|area(?! rug)|quarter"
    r"|famil(?:y|ies)(?! room)|tenants?"
    r"|buyers?|renters?|residents|people|couples?|only(?! on)|preferred)"
)
_PLACE = r"(?:neighbou?rhood|community|area|street|block|part of town|location|building)"
_REFUSAL = r"(?:no|not (?:suitable |ideal |good )?for)"

RULES = [
    create_rule(
        rf"{_REFUSAL} (?:small |young )?(?:child(?:ren)?|kids?|teens|teenagers|babies|infants"
        r"|toddlers|families)(?: allowed)?|(?:child(?:ren)?|kids?) free"
        r"|(?:child(?:ren)?|kids?) (?:(?:are )?not|aren['’]?t) (?:allowed|permitted|welcome)"
        r"|no (?:one|body|residents) under \d\d|no pregnan\w+(?: women)?"
        r"|max(?:imum)? (?:of )?(?:[12]|one|two) (?:people|persons?|adults?|occupants?)"
        r"|childless|(?:adults?|singles|couples|professionals) (?:only|preferred)"
        r"|adult (?:living|community|building)|(?:one|1) (?:child|person) (?:only|max)",
        "It excludes households with children, and familial status is protected.",
        "Leave it out, and state the number of bedrooms instead.",
    ),
    create_rule(
        rf"{_SUITED_TO} {_MODIFIERS}(?:{_HOUSEHOLDS}|{_RELIGIONS})"
        rf"(?: (?:and|or|with) {_MODIFIERS}{_HOUSEHOLDS})?"
        rf"|(?:{_SUITED_TO} )?rais(?:e|ing) (?:a |your )?(?:family|kids|children)"
        r"|(?:family|kid|child) (?:friendly|oriented)|(?<!single[\s-])family neighbou?rhood"
        r"|empty nesters?|bachelor pad|young (?:professionals?|couples?|singles|famil(?:y|ies))"
        r"|(?:(?:your|the) )?(?:kids|children) will love|bring (?:the|your) (?:kids|children)"
        rf"|(?:looking for|seeking|prefer(?:ably|s)?) {_MODIFIERS}(?:{_HOUSEHOLDS}|(?:fe)?males?)"
        r"|neighbou?rs are (?:all |mostly )?(?:retired|retirees|young|older|elderly|families)"
        r"|growing famil(?:y|ies)|newlyweds|(?:married|mature) (?:couples?|adults?|persons?)",
        "It says who should live here, which signals a preference by family status, age or sex.",
        "Describe the feature itself, such as “fenced yard” or “low-maintenance layout”.",
    ),
    create_rule(
        rf"{_RELIGIONS} (?:{_COMMUNITY}|home)|no {_RELIGIONS}"
        r"|(?:near|close to|next to|(?:walk(?:ing distance)?|steps) (?:to|from)) (?:[\w.'’]+ ){0,3}"
        r"(?:church(?:es)?|synagogues?|mosques?|temples?|parish)"
        r"(?! (?:st|street|ave|road|rd|hill|university)\b)",
        "It signals a preference by religion.",
        "Name a landmark that is not religious, such as a park or a station.",
    ),
    create_rule(
        rf"{_ORIGINS} {_COMMUNITY}|no (?:{_ORIGINS}(?! (?:mold|appliances))|immigrants|foreigners)"
        rf"|no illegals|(?:mostly|predominantly|all) {_ORIGINS}(?= ?[,.;]|$)"
        r"|english (?:speak(?:ers|ing)(?: only)?|only)|must speak english|(?:us )?citizens only",
        "It signals a preference by race, color or national origin.",
        "Describe the property and its location, not the people nearby.",
    ),
    create_rule(
        rf"{_REFUSAL} (?:the )?(?:wheelchairs?(?! (?:ramp|access))|disabled|handicapped"
        r"|esas?|(?:service|assistance|emotional support) (?:animals?|dogs?|pets?)|drunks"
        r"|alcoholics|addicts|crazy people|crazies)"
        r"|able bodied|not (?:wheelchair|handicap) friendly"
        r"|(?:physically fit|healthy) (?:only|tenants?|buyers?|people)"
        r"|must be able to (?:walk|climb|live independently)|no mental(?:ly)? ill(?:ness)?",
        "It excludes people with disabilities.",
        "State the facts, such as “second floor, no elevator”.",
    ),
    create_rule(
        r"(?:(?:fe)?males?|(?:wo)?men|ladies|gentlemen|straight(?: couples?)?) (?:only|preferred)"
        r"|no (?:(?:fe)?males|(?:wo)?men|gays?|lgbtq?|same sex couples)"
        r"|(?:gay|straight) (?:friendly|neighbou?rhood|area|building)",
        "It signals a preference by sex, gender identity or sexual orientation.",
        "Leave it out.",
    ),
    create_rule(
        r"(?:no|(?:don['’]?t|do not|won['’]?t|doesn['’]?t|does not) (?:accept|take))"
        r" (?:section (?:8|eight)|(?:housing )?vouchers?|welfare|public assistance|ssi|hud)"
        r"|no unemployed|must have a job|(?:working|employed) (?:people |tenants )?only"
        r"|(?:section 8|vouchers?) (?:is |are )?not accepted|must be employed",
        "Source of income is protected in many states and cities.",
        "Give every applicant the same written criteria instead.",
    ),
    create_rule(
        r"no (?:seniors|retirees|elderly|students)|(?:seniors|retirees|students) only"
        r"|\d\d(?:\+| and (?:older|over|up)) only",
        "It limits who may live here by age, which needs a legal exemption.",
        "Leave it out, or ask Compliance how to describe a qualified 55+ community.",
    ),
    create_rule(
        r"no (?:felons|felonies|ex cons|criminal (?:records?|history))",
        "A blanket ban on criminal records can discriminate by race or national origin.",
        "Say that each application is reviewed individually.",
    ),
    create_rule(
        rf"(?:safe|exclusive|restricted|desirable)(?:,? (?:and )?(?:quiet|secure))? {_PLACE}"
        rf"|{_PLACE} is (?:very |really |super )?safe|(?:good|nice|better) (?:part|side) of town"
        r"|traditional neighbou?rhood|(?:upscale|exclusive) (?:clientele|residents)"
        r"|(?:low|no) crime|crime free"
        r"|(?:good|great|best|top(?: rated)?|excellent|amazing|award winning|a\+)"
        r" school(?:s| district)",
        "Opinions on safety, schools or exclusivity can steer buyers toward or away from an area.",
        "Give a fact, such as “on a cul-de-sac” or the name of the school district.",
    ),
]


def replace_risky_wording(text: str, replacement: str) -> str:
    for rule in RULES:
        text = rule.pattern.sub(replacement, text)
    return text


def check_wording(text: str) -> list[WordingFlag]:
    """Return one flag for each distinct phrase, in order of appearance."""
    matches = sorted(
        ((match, rule) for rule in RULES for match in rule.pattern.finditer(text)),
        key=lambda pair: (pair[0].start(), -pair[0].end()),
    )
    flags: dict[str, WordingFlag] = {}
    covered_end = 0
    for match, rule in matches:
        if match.end() > covered_end:
            flag = WordingFlag(phrase=match[0], reason=rule.reason, alternative=rule.alternative)
            flags.setdefault(match[0].lower(), flag)
            covered_end = match.end()
    return list(flags.values())

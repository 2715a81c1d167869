"""Recognizes the grammatical form of a message, whatever it is about."""

import re

COURTESY = (
    r"(?:(?:hi|hey|hello|ok|okay|so|and|also|now|actually|please|pls|thanks|great|just)[ ,!.]+)*"
)
QUESTION = re.compile(
    rf"{COURTESY}(?:how(?! about)|what(?! about)|whats|why|when|where|who|which|is|are|am|does"
    r"|do(?! an?\b)|did|must|should|shall|will|was|if"
    r"|(?:can|could|may|would) (?!you\b|u\b)|ok to)\b"
)
HOW_TO = re.compile(
    r"\bhow (?:do|can|should|would) (?:i|we|you)\b|\bhow to\b|\b(?:walk|guide|talk) me through\b"
    r"|\bsteps?\b|\b(?:process|procedure|checklist)\b|\bwhat (?:do|should) i do\b"
    r"|\bwhere (?:do|can) i\b"
)
ELLIPSIS = re.compile(
    r"(?:(?:and|but) (?:for|on|in|with|if|after|before)\b|for\b|what if\b)(?: \S+){1,4}"
    r"|(?:and )?(?:how (?:much|long|many)|when|why|who)(?: (?:is|does) (?:it|that)(?: \w+)?)?\W*"
)
RULE_WORDS = re.compile(
    r"\b(?:polic(?:y|ies)|rules?|allowed|permitted|permission|approv\w+|required?|cancel\w*|limit"
    r"|max(?:imum)?|longest|advance|ahead|weekends|holidays?|fees?|costs?|charge|license|broken"
    r"|certificate|insurance|(?:more|longer) than|after hours|no shows?)\b"
)


def simplify_text(text: str) -> str:
    return " ".join(re.sub("['’]", "", text.lower()).split())


def join_words(text: str) -> str:
    return " ".join(re.findall(r"\w+", simplify_text(text)))


def is_question(text: str) -> bool:
    return QUESTION.match(simplify_text(text)) is not None


def is_how_to_question(text: str) -> bool:
    return HOW_TO.search(simplify_text(text)) is not None


def is_elliptical(text: str) -> bool:
    """Whether `text` names no subject of its own, like "and for leases?"."""
    return ELLIPSIS.fullmatch(simplify_text(text)) is not None

"""Replies to messages that ask nothing, so that they are neither searched nor escalated."""

import re

from keyhall.core.interfaces.assistant import AssistantAnswer, Intent
from keyhall.features.assistant.message_forms import join_words

MAX_SMALL_TALK_LENGTH = 80
_ADDRESS = r"(?: (?:there|again|assistant|keyhall|all|everyone))?"
_GREETING = (
    rf"(?:(?:hi+|hey+|hello+|hiya|howdy|yo|hola"
    rf"|(?:good )?(?:morning|afternoon|evening)){_ADDRESS}"
    r"|how are you(?: doing| today)?|hows (?:it|your day)(?: going)?"
    r"|whats up|are you there|test(?:ing)?)"
)
_THANKS = (
    r"(?:(?:many )?(?:thanks?|thank you|thank u|thx|ty|cheers|gracias)"
    r"(?: (?:so|very) much| a lot| a bunch"
    rf"| for (?:the|your) help| for that)?{_ADDRESS}|(?:much |i )?appreciated?(?: it)?"
    r"|(?:that|this) (?:helps|helped|(?:is|was) (?:\w+ )?helpful)|(?:thats |very )?helpful"
    r"|youre (?:the best|awesome|great|amazing|a lifesaver)|(?:good|great|nice) (?:job|work))"
)
_ACKNOWLEDGEMENT = (
    r"(?:ok(?:ay)?|k|got it|(?:thats )?(?:great|perfect|awesome|good|all)|cool|nice|sounds good"
    r"|makes sense|understood|will do|all right|alright|sure|yes|yep|yeah|no|nope|i see|love it"
    r"|lol|(?:ha)+|oh|ah|hm+|wow|gotcha|noted|good to know|no thanks|not now)"
)
_NEVER_MIND = r"(?:no )?(?:never ?mind|nvm|forget it|cancel(?: that| it)?|stop|start over)"
_DISMISSAL = re.compile(rf"{_NEVER_MIND}|(?:dont|do not) (?:book|reserve)\b.*")
CAPABILITIES = (
    "I answer policy questions from our published articles, walk you through procedures, write "
    "marketing copy and book rooms. When I’m not sure, I send your question to the right team."
)
REPLIES = [
    (re.compile(pattern), reply)
    for pattern, reply in [
        (
            rf"(?:{_GREETING} ?)+",
            "Hi! Ask me about a policy, have me write some copy, or book a room.",
        ),
        (
            rf"(?:{_ACKNOWLEDGEMENT} )*(?:{_THANKS} ?)+(?:{_ACKNOWLEDGEMENT} ?)*",
            "You’re welcome! Ask me any time.",
        ),
        (_DISMISSAL.pattern, "No problem. Anything you already confirmed stays as it is."),
        (rf"(?:{_ACKNOWLEDGEMENT} ?)*", "Is there anything else I can help with?"),
        (
            rf"(?:(?:{_THANKS}|{_ACKNOWLEDGEMENT}) )*(?:(?:good ?)?bye|good ?night|see "
            rf"(?:you|ya)(?: later)?)",
            "Talk soon!",
        ),
        (
            rf"(?:{_GREETING} )?(?:help(?: me)?|i need help|can you help(?: me)?|who are you"
            r"|what (?:can|do) you (?:do|help(?: me)? with)|what can i ask(?: you)?|what are you"
            r"|are you (?:an? )?(?:bot|robot|ai|human|real(?: person)?)|tell me a joke)",
            CAPABILITIES,
        ),
        (
            rf"(?:{_GREETING} )?(?:i have an? |quick )?(?:policy )?question",
            "Go ahead, in your own words. I’ll answer from our published articles and "
            "show you the source.",
        ),
        (
            r"(?:no )?(?:(?:thats|that is|this is|youre) )?(?:wrong|incorrect|not (?:right|helpful"
            r"|what i (?:asked|meant)))|(?:that |this )?(?:didnt|doesnt) (?:help|answer.*)",
            "Sorry about that. Try other words, or tap Escalate under that answer and the right "
            "team will reply.",
        ),
        (
            r"(?:can you )?(?:tell me more|more(?: details?| info)?|explain(?: that| more)?|go on"
            r"|elaborate|why|what does that mean|i dont (?:understand|get it))(?: please)?",
            "Tap the article under my answer to read it in full, or ask about the part you need. "
            "Escalate sends your question to the right team.",
        ),
        (
            r"(?:next|previous)(?: step)?|back|continue",
            "Use Back and Next on the card to move through the steps.",
        ),
        (
            r"escalate(?: this| that| it)?|(?:(?:can i |i want to )?(?:talk|speak) to )?(?:an? )?"
            r"(?:human|(?:real )?person|someone)(?: please)?",
            "Ask your question, then tap Escalate under my answer and it goes to the right team.",
        ),
    ]
]


def is_dismissal(text: str) -> bool:
    return _DISMISSAL.fullmatch(join_words(text)) is not None


def answer_small_talk(text: str) -> AssistantAnswer | None:
    if len(text) > MAX_SMALL_TALK_LENGTH:
        return None
    words = join_words(text)
    for pattern, reply in REPLIES:
        if pattern.fullmatch(words):
            return AssistantAnswer(text=reply, intent=Intent.OTHER)
    return None

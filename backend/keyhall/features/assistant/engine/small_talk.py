"""Replies to messages that ask nothing, so that they are neither searched nor escalated."""

import re

from keyhall.core.interfaces.assistant import AssistantAnswer, Intent
from keyhall.features.assistant.intent import simplify_text

MAX_SMALL_TALK_LENGTH = 80
_ADDRESS = r"(?: (?:there|again|assistant|keyhall|all|everyone))?"
_GREETING = (
    rf"(?:(?:hi+|hey+|hello+|hiya|howdy|yo|(?:good )?(?:morning|afternoon|evening)){_ADDRESS}"
    r"|how are you(?: doing| today)?|hows it going|whats up|are you there|test(?:ing)?)"
)
_THANKS = (
    r"(?:(?:many )?(?:thanks?|thank you|thank u|thx|ty|cheers)(?: (?:so|very) much| a lot| a bunch"
    rf"| for (?:the|your) help| for that)?{_ADDRESS}|(?:much |i )?appreciated?(?: it)?"
    r"|(?:that|this) (?:helps|helped|(?:is|was) (?:very )?helpful)|(?:thats |very )?helpful)"
)
_ACKNOWLEDGEMENT = (
    r"(?:ok(?:ay)?|k|got it|(?:thats )?(?:great|perfect|awesome|good|all)|cool|nice|sounds good"
    r"|makes sense|understood|will do|all right|alright|sure|yes|yep|yeah|no|nope|i see|love it)"
)
_NEVER_MIND = r"(?:no )?(?:never ?mind|nvm|forget it|cancel(?: that| it)?|stop|start over)"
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
        (_NEVER_MIND, "No problem. Anything you already confirmed stays as it is."),
        (rf"(?:{_ACKNOWLEDGEMENT} ?)*", "Is there anything else I can help with?"),
        (
            rf"(?:(?:{_THANKS}|{_ACKNOWLEDGEMENT}) )*(?:(?:good ?)?bye|good ?night|see "
            rf"(?:you|ya)(?: later)?)",
            "Talk soon!",
        ),
        (
            rf"(?:{_GREETING} )?(?:help(?: me)?|i need help|can you help(?: me)?|who are you"
            r"|what (?:can|do) you (?:do|help(?: me)? with)|what can i ask(?: you)?)",
            CAPABILITIES,
        ),
        (
            rf"(?:{_GREETING} )?(?:i have an? |quick )?(?:policy )?question",
            "Go ahead, in your own words. I’ll answer from our published articles and "
            "show you the source.",
        ),
        (
            r"escalate(?: this| that| it)?|(?:(?:can i |i want to )?(?:talk|speak) to )?(?:an? )?"
            r"(?:human|(?:real )?person|someone)(?: please)?",
            "Ask your question, then tap Escalate under my answer and it goes to the right team.",
        ),
    ]
]


def answer_small_talk(text: str) -> AssistantAnswer | None:
    if len(text) > MAX_SMALL_TALK_LENGTH:
        return None
    words = " ".join(re.findall(r"\w+", simplify_text(text)))
    for pattern, reply in REPLIES:
        if pattern.fullmatch(words):
            return AssistantAnswer(text=reply, intent=Intent.OTHER)
    return None

"""Guides to Keyhall's own screens, from app_guides.toml."""

import re
import tomllib
from importlib.resources import files

from pydantic import BaseModel

from keyhall.core.interfaces.assistant import AssistantAnswer, Guide, Intent, ScreenLink
from keyhall.features.assistant.message_forms import join_words, simplify_text

OPENING = re.compile(
    r"^(?:(?:hi|hey|so|and|ok) )?(?:(?:how|where) (?:do|can|would|should) (?:i|we|you)|how to"
    r"|where(?:s| is| are)|(?:show me|tell me|walk me through) how (?:to|i)|i (?:want|need) to) "
)
APP_MENTION = re.compile(
    r" (?:(?:in|on|with|using|from) (?:keyhall|(?:the|this) app)|(?:in |on )?here)\b"
)
FILLER = re.compile(r"\b(?:an?|the|my|our|all|please|new|another|some)\b ?")


class AppGuide(BaseModel):
    pattern: re.Pattern[str]
    title: str
    steps: list[str]
    link: ScreenLink


GUIDES = [
    AppGuide.model_validate(values)
    for values in tomllib.loads((files(__package__) / "app_guides.toml").read_text("utf-8"))[
        "guides"
    ]
]


def mentions_app(text: str) -> bool:
    return APP_MENTION.search(simplify_text(text)) is not None


def answer_app_question(text: str) -> AssistantAnswer | None:
    words = APP_MENTION.sub("", join_words(text))
    task = FILLER.sub("", OPENING.sub("", words)).strip()
    for guide in GUIDES:
        if guide.pattern.fullmatch(task):
            return AssistantAnswer(
                text="\n".join(f"{number}. {step}" for number, step in enumerate(guide.steps, 1)),
                intent=Intent.GUIDE,
                guide=Guide(title=guide.title, introduction="", steps=guide.steps),
                link=guide.link,
            )
    return None


def attach_app_guide(
    policy_answer: AssistantAnswer, app_answer: AssistantAnswer
) -> AssistantAnswer:
    """Return the cited passage, followed by the steps in Keyhall."""
    guide = app_answer.guide and app_answer.guide.model_copy(
        update={"introduction": policy_answer.text}
    )
    return policy_answer.model_copy(
        update={
            "text": f"{policy_answer.text}\n\n{app_answer.text}",
            "intent": Intent.GUIDE,
            "guide": guide,
            "link": app_answer.link,
        }
    )

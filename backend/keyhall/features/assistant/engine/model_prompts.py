"""What the optional language model is asked, and the checks that its output must pass.

A function that returns None got no usable output, and the built-in result applies. Timeouts and
refusals propagate.
"""

import logging
import re
from collections.abc import Sequence
from dataclasses import dataclass

from keyhall.core.database import release_connection
from keyhall.core.interfaces.assistant import CopyKind, LanguageModel, LanguageModelUnavailableError
from keyhall.features.assistant.marketing.brief import CopyBrief
from keyhall.features.assistant.retrieval.types import Passage
from keyhall.features.drafts.wording import check_wording

# A rewrite and an answer together end before the app's timeout of 15 seconds.
REWRITE_TIMEOUT_SECONDS = 4
COMPLETION_TIMEOUT_SECONDS = 8
MAX_QUERY_LENGTH = 300
MAX_COMPLETION_LENGTH = 3000

REWRITE_INSTRUCTIONS = (
    "Rewrite a real estate agent's question as one short, self-contained question in the "
    "vocabulary of a brokerage policy manual. Keep its meaning. Output only the question."
)
ANSWER_INSTRUCTIONS = (
    "Answer a real estate agent's question in at most three sentences, using only the numbered "
    "passages. Copy figures exactly. Cite each passage that you use, as in [1]."
)
COPY_INSTRUCTIONS = (
    "Write real estate marketing copy from the JSON brief, in its tone. Use only its facts and "
    "copy figures exactly. Describe the property, never who should live there. Add no names, "
    "contact details or hashtags. Vary the wording by `version`. Output only plain text: "
)
COPY_FORMATS = {
    CopyKind.LISTING: "MLS remarks in one paragraph of at most 900 characters.",
    CopyKind.SOCIAL: "a social media post of at most 500 characters.",
    CopyKind.EMAIL: "an email that starts with a Subject line and ends with a sign-off.",
}
CONTACT_DETAILS = re.compile(
    r"[\w.+-]{1,64}@[\w-]+\.[\w.-]*\w|(?:https?://|www\.)\S+|\b[\w-]{1,63}\.(?:com|net|org|realtor)\b\S*"
    r"|(?:\(\d{3}\)|\b\d{3})[ .-]?\d{3}[ .-]?\d{4}\b|\b\d{3}[.-]\d{4}\b|(?<!\w)@[a-z]\w+",
    re.I,
)
CITATION = re.compile(r" ?\[(\d{1,4})\]")
FIGURE = re.compile(r"(\$?)(\d+(?:[,./:]\d+)*)( ?%| percent\b)?")
NUMBER_WORD = re.compile(
    r"\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|twenty|thirty|forty"
    r"|fifty|sixty|seventy|eighty|ninety|hundred|thousand|million|half|double|twice)\b"
)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ModelAnswer:
    text: str
    passages: list[Passage]


def request_completion(
    model: LanguageModel, instructions: str, prompt: str, timeout_seconds: float
) -> str | None:
    release_connection()
    try:
        completion = model.complete_prompt(instructions, prompt, timeout_seconds)
    except LanguageModelUnavailableError:
        logger.exception("The language model is unavailable")
        return None
    return (
        completion if len(completion) <= MAX_COMPLETION_LENGTH and "\0" not in completion else None
    )


def extract_figures(text: str) -> set[str]:
    """The unit is part of a figure, so that "$4" does not pass for "4%"."""
    numbers = {
        f"{currency}{digits.replace(',', '')}{'%' if percent else ''}"
        for currency, digits, percent in FIGURE.findall(text)
    }
    return numbers | set(NUMBER_WORD.findall(text.lower()))


def rewrite_query(model: LanguageModel, question: str, previous_question: str | None) -> str | None:
    context = f"Previous question: {previous_question}\n" if previous_question else ""
    prompt = f"{context}Question: {question}"
    query = request_completion(model, REWRITE_INSTRUCTIONS, prompt, REWRITE_TIMEOUT_SECONDS)
    return query if query and len(query) <= MAX_QUERY_LENGTH else None


def write_answer_with_model(
    model: LanguageModel, question: str, passages: Sequence[Passage]
) -> ModelAnswer | None:
    sources = "\n\n".join(
        f"[{number}] {passage.article_title}\n{passage.text}"
        for number, passage in enumerate(passages, start=1)
    )
    prompt = f"{sources}\n\nQuestion: {question}"
    completion = request_completion(model, ANSWER_INSTRUCTIONS, prompt, COMPLETION_TIMEOUT_SECONDS)
    if completion is None:
        return None
    numbers = list(dict.fromkeys(map(int, CITATION.findall(completion))))
    text = CITATION.sub("", completion).strip()
    if not (text and numbers and all(1 <= number <= len(passages) for number in numbers)):
        logger.warning("Rejected a model answer with citation numbers=%s", numbers)
        return None
    cited_passages = [passages[number - 1] for number in numbers]
    if not extract_figures(text) <= extract_figures(" ".join(item.text for item in cited_passages)):
        logger.warning("Rejected a model answer with a figure that its passages lack")
        return None
    return ModelAnswer(text, cited_passages)


def write_copy_with_model(model: LanguageModel, brief: CopyBrief) -> str | None:
    text = request_completion(
        model,
        COPY_INSTRUCTIONS + COPY_FORMATS[brief.kind],
        brief.model_dump_json(exclude_none=True),
        COMPLETION_TIMEOUT_SECONDS,
    )
    if text is None:
        return None
    has_new_figure = not extract_figures(text) <= extract_figures(brief.facts.model_dump_json())
    if has_new_figure or check_wording(text) or CONTACT_DETAILS.search(text):
        logger.warning("Rejected model copy with a new figure, risky wording or contact details")
        return None
    return text

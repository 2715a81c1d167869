"""Answers a policy question from the published articles."""

import re
from collections.abc import Sequence

from keyhall.core.interfaces.assistant import (
    CONFIDENCE_THRESHOLD,
    AssistantAnswer,
    Guide,
    Intent,
    LanguageModel,
    PassageReference,
)
from keyhall.features.assistant.engine.model_prompts import rewrite_query, write_answer_with_model
from keyhall.features.assistant.message_forms import is_how_to_question
from keyhall.features.assistant.retrieval.index import PolicyIndex
from keyhall.features.assistant.retrieval.types import Passage, SearchResult

MAX_RELATED_ARTICLE_COUNT = 3
# Below this confidence the closest articles share only stray words with the question.
MIN_RELATED_CONFIDENCE = 0.03
NO_ANSWER_TEXT = "I couldn’t find an answer to that in our published articles."
# A list item that is quoted alone reads as a sentence.
LONE_BULLET = re.compile(r"^[-*] (?=.*\Z)")
FIRST_STEP = re.compile(r"^\s*\d+[.)]\s", re.M)


def list_references(passages: Sequence[Passage]) -> list[PassageReference]:
    """Return a reference to the first passage of each article."""
    references = {}
    for passage in passages:
        if passage.article_id not in references:
            references[passage.article_id] = PassageReference(
                article_id=passage.article_id,
                title=passage.article_title,
                start=passage.start_offset,
                end=passage.end_offset,
            )
    return list(references.values())


def create_unanswered_reply(passages: Sequence[Passage], confidence: float) -> AssistantAnswer:
    related_passages = passages if confidence >= MIN_RELATED_CONFIDENCE else []
    return AssistantAnswer(
        text=NO_ANSWER_TEXT,
        intent=Intent.POLICY,
        confidence=confidence,
        related_articles=list_references(related_passages)[:MAX_RELATED_ARTICLE_COUNT],
        topic=related_passages[0].topic if related_passages else None,
    )


def create_cited_reply(
    text: str, passages: Sequence[Passage], confidence: float
) -> AssistantAnswer:
    citations = list_references(passages)
    return AssistantAnswer(
        text=text,
        intent=Intent.POLICY,
        cited_article_ids=[citation.article_id for citation in citations],
        confidence=confidence,
        citations=citations,
        topic=passages[0].topic,
    )


def create_guide_reply(passage: Passage, confidence: float) -> AssistantAnswer:
    answer = create_cited_reply(passage.text, [passage], confidence)
    answer.intent = Intent.GUIDE
    answer.guide = Guide(
        title=passage.heading or passage.article_title,
        introduction=FIRST_STEP.split(passage.text)[0].strip(),
        steps=list(passage.steps),
    )
    return answer


def search_articles(
    index: PolicyIndex, question: str, previous_question: str | None, model: LanguageModel | None
) -> SearchResult:
    result = index.search(question, previous_question)
    if model and (query := rewrite_query(model, question, previous_question)):
        return max(result, index.search(query), key=lambda item: item.confidence)
    return result


def answer_policy_question(
    index: PolicyIndex, question: str, previous_question: str | None, model: LanguageModel | None
) -> AssistantAnswer:
    result = search_articles(index, question, previous_question, model)
    if result.confidence < CONFIDENCE_THRESHOLD:
        return create_unanswered_reply(result.passages, result.confidence)
    passage = result.passages[0]
    if passage.steps and is_how_to_question(question):
        return create_guide_reply(passage, result.confidence)
    model_answer = write_answer_with_model(model, question, result.passages) if model else None
    if model_answer:
        return create_cited_reply(model_answer.text, model_answer.passages, result.confidence)
    return create_cited_reply(LONE_BULLET.sub("", passage.text), [passage], result.confidence)

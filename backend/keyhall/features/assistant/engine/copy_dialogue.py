"""Recognizes requests for marketing copy, and revises the last draft on request."""

from keyhall.core.interfaces.assistant import (
    AssistantAnswer,
    CopyKind,
    CopyTone,
    Intent,
    LanguageModel,
    MarketingCopy,
    ScreenLink,
    SuggestedReply,
    WordingFlag,
)
from keyhall.features.accounts.models import Profile
from keyhall.features.assistant.engine.model_prompts import write_copy_with_model
from keyhall.features.assistant.engine.state import DialogueState
from keyhall.features.assistant.marketing import additions, intent, revisions
from keyhall.features.assistant.marketing.brief import CopyBrief
from keyhall.features.assistant.marketing.facts import Notes, read_notes
from keyhall.features.assistant.marketing.signature import list_signature_lines
from keyhall.features.assistant.marketing.writer import sign_copy, write_body
from keyhall.features.assistant.message_forms import is_question
from keyhall.features.drafts.wording import check_wording

DRAFT_LABEL = "AI draft – review before use"
KIND_REPLIES = {
    CopyKind.LISTING: SuggestedReply(
        label="As listing remarks", text="Make it a listing description"
    ),
    CopyKind.SOCIAL: SuggestedReply(label="As a social post", text="Make it a social post"),
    CopyKind.EMAIL: SuggestedReply(label="As an email", text="Make it an email"),
}
UNCHANGED_TEXT = (
    "I can write another version, change the tone or format, shorten it, or add, change and remove "
    "facts, as in “add a screened porch”. For anything else, save the draft and edit it."
)


def is_revision(text: str, notes: Notes, earlier: CopyBrief) -> bool:
    facts = notes.facts
    if is_question(text) or intent.starts_new_copy(text):
        return False
    if not earlier.facts.is_sufficient:
        return "?" not in text and (
            facts.is_sufficient or bool(facts.property_type or facts.features)
        )
    adds_figures = (
        facts.has_figures
        and not (facts.address and earlier.facts.address)
        and "?" not in text
        and not intent.is_copy_request(text, has_property_facts=True)
    )
    return adds_figures or revisions.is_edit(text) or revisions.has_only_choices(text, notes)


def suggest_revisions(brief: CopyBrief) -> list[SuggestedReply]:
    return [
        SuggestedReply(label="Another version", text="Another version"),
        *(
            SuggestedReply(label=tone.title(), text=f"Make it more {tone}")
            for tone in CopyTone
            if tone != brief.tone
        ),
        *(reply for kind, reply in KIND_REPLIES.items() if kind != brief.kind),
    ]


def ask_for_facts(omitted_wording: list[WordingFlag]) -> AssistantAnswer:
    warning = "I’ll leave out wording that is a Fair Housing risk. " if omitted_wording else ""
    return AssistantAnswer(
        text=f"{warning}I write copy about properties. Tell me the address, beds and baths, and "
        "the features that stand out. I only use the facts you give me.",
        intent=Intent.MARKETING,
        link=ScreenLink(label="Use the short form", path="/assistant/listing"),
    )


def answer_copy_request(
    text: str, user: Profile, state: DialogueState, model: LanguageModel | None
) -> AssistantAnswer | None:
    if not (state.brief or intent.is_copy_request(text, has_property_facts=True)):
        return None
    notes = read_notes(text)
    facts = notes.facts
    if state.brief and is_revision(text, notes, state.brief):
        earlier, notes = state.brief, additions.apply_explicit_addition(text, notes)
    elif intent.is_copy_request(
        text, has_property_facts=facts.has_figures or bool(facts.property_type)
    ):
        earlier, state.addable_notes = CopyBrief(), []
    else:
        return None
    state.brief = brief = revisions.revise_brief(earlier, text, notes)
    omitted_wording = check_wording(text)
    omitted_notes = revisions.list_omitted_clauses(text, notes)
    state.addable_notes = additions.list_addable_notes(
        state.addable_notes + omitted_notes, brief.facts.features
    )
    replies = additions.suggest_additions(state.addable_notes) + suggest_revisions(brief)
    if not brief.facts.is_sufficient:
        return ask_for_facts(omitted_wording)
    if brief == earlier and not omitted_wording:
        return AssistantAnswer(
            text=UNCHANGED_TEXT, intent=Intent.MARKETING, suggested_replies=replies
        )

    body = (write_copy_with_model(model, brief) if model else None) or write_body(brief)
    copy_text = sign_copy(body, brief, list_signature_lines(user))
    return AssistantAnswer(
        text=f"{DRAFT_LABEL}\n\n{copy_text}",
        intent=Intent.MARKETING,
        marketing_copy=MarketingCopy(
            kind=brief.kind,
            tone=brief.tone,
            text=copy_text,
            flags=check_wording(copy_text),
            omitted_wording=omitted_wording,
            omitted_notes=omitted_notes,
        ),
        suggested_replies=replies,
    )

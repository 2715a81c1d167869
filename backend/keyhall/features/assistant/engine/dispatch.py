"""Passes a message to the first handler that recognizes it."""

from keyhall.core.interfaces.assistant import AssistantAnswer, LanguageModel
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.assistant.engine.app_guides import (
    answer_app_question,
    attach_app_guide,
    mentions_app,
)
from keyhall.features.assistant.engine.booking_dialogue import answer_booking
from keyhall.features.assistant.engine.copy_dialogue import answer_copy_request
from keyhall.features.assistant.engine.index_cache import PolicyIndexCache
from keyhall.features.assistant.engine.policy import answer_policy_question
from keyhall.features.assistant.engine.small_talk import answer_small_talk, is_dismissal
from keyhall.features.assistant.engine.state import DialogueState
from keyhall.features.assistant.engine.unsupported_tasks import decline_task, is_unsupported_task
from keyhall.features.assistant.message_forms import is_elliptical


class MessageDispatcher:
    def __init__(self, language_model: LanguageModel | None) -> None:
        self._language_model = language_model
        self._index_cache = PolicyIndexCache()

    def answer_message(
        self, text: str, stored_state: dict[str, object]
    ) -> tuple[AssistantAnswer, dict[str, object]]:
        """Return the answer, and the dialogue state to store for the next message."""
        state = DialogueState.model_validate(stored_state)
        answer = self._dispatch_message(text, state)
        return answer, state.model_dump(mode="json", exclude_defaults=True)

    def _dispatch_message(self, text: str, state: DialogueState) -> AssistantAnswer:
        """A message ends the dialogues of other kinds, but a booking outlasts one question."""
        user = get_current_profile()
        if answer := answer_booking(text, user, state):
            state.brief, state.is_booking_interrupted = None, False
            return answer
        if answer := answer_small_talk(text):
            if is_dismissal(text):
                state.booking = state.brief = None
            return answer
        if answer := answer_copy_request(text, user, state, self._language_model):
            state.booking = None
            return answer
        if state.is_booking_interrupted:
            state.booking = None
        state.brief, state.is_booking_interrupted = None, state.booking is not None
        return self._answer_question(text, state)

    def _answer_question(self, text: str, state: DialogueState) -> AssistantAnswer:
        app_answer = answer_app_question(text)
        if app_answer and mentions_app(text):
            return app_answer
        index = self._index_cache.get_index()
        if app_answer is None and is_unsupported_task(text):
            return decline_task(answer_policy_question(index, text, None, None).citations)
        answer = answer_policy_question(index, text, state.previous_question, self._language_model)
        # A run of follow-ups keeps the subject that its first question named.
        if not (state.previous_question and is_elliptical(text)):
            state.previous_question = text
        if app_answer is None or answer.guide:
            return answer
        return attach_app_guide(answer, app_answer) if answer.citations else app_answer

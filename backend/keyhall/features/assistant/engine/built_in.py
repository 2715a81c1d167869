"""The assistant engine that needs no outside service."""

from functools import cached_property
from typing import TYPE_CHECKING
from uuid import UUID

from keyhall.core.interfaces.assistant import AssistantAnswer, LanguageModel
from keyhall.core.records import get_record
from keyhall.features.assistant.models import AssistantSession

if TYPE_CHECKING:
    from keyhall.features.assistant.engine.dispatch import MessageDispatcher


class BuiltInAssistantEngine:
    def __init__(self, language_model: LanguageModel | None = None) -> None:
        self._language_model = language_model

    @cached_property
    def _dispatcher(self) -> "MessageDispatcher":
        # Imported here because NumPy, RapidFuzz and the parsers would add to every idle worker.
        from keyhall.features.assistant.engine.dispatch import MessageDispatcher

        return MessageDispatcher(self._language_model)

    def answer(self, session_id: UUID | None, text: str) -> AssistantAnswer:
        if session_id is None:
            return self._dispatcher.answer_message(text, {})[0]
        session = get_record(AssistantSession, session_id)
        answer, session.dialogue_state = self._dispatcher.answer_message(
            text, session.dialogue_state
        )
        return answer

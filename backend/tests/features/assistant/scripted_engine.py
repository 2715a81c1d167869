from dataclasses import dataclass

from keyhall.core.interfaces.assistant import AssistantAnswer, Intent


@dataclass
class ScriptedAssistantEngine:
    """Returns the answer, or raises the error, of the first keyword in the text."""

    outcomes_by_keyword: dict[str, AssistantAnswer | Exception]

    def answer(self, session_id, text):
        for keyword, outcome in self.outcomes_by_keyword.items():
            if keyword in text.lower():
                if isinstance(outcome, Exception):
                    raise outcome
                return outcome
        return AssistantAnswer(text="No article matches.", intent=Intent.POLICY, confidence=0)

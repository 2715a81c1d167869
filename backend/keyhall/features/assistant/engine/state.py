from pydantic import BaseModel

from keyhall.features.assistant.booking.parser import BookingRequest
from keyhall.features.assistant.marketing.brief import CopyBrief


class DialogueState(BaseModel):
    """What the engine remembers of a session. Each handler updates its own field."""

    previous_question: str | None = None
    booking: BookingRequest | None = None
    brief: CopyBrief | None = None

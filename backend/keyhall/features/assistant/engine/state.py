from pydantic import BaseModel

from keyhall.features.assistant.booking.parser import BookingRequest
from keyhall.features.assistant.marketing.brief import CopyBrief


class DialogueState(BaseModel):
    """What the engine remembers of a session. Each handler updates its own field."""

    previous_question: str | None = None
    booking: BookingRequest | None = None
    # The texts of the replies that the last booking answer suggested.
    booking_choices: list[str] = []
    # A question came after the last booking message; a second one ends the booking dialogue.
    is_booking_interrupted: bool = False
    brief: CopyBrief | None = None
    # Notes that were left out of the copy and may be added. Unlike `brief`, no model sees them.
    addable_notes: list[str] = []

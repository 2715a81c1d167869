from uuid import uuid5

from keyhall.core.errors import ConflictError
from keyhall.core.interfaces.assistant import AnswerDetails
from keyhall.features.accounts.models import Profile
from keyhall.features.assistant.models import AssistantTurn
from keyhall.features.bookings.models import BookingSource
from keyhall.features.bookings.service.bookings import create_booking
from keyhall.features.bookings.slots import TimeRange


class NoBookingProposalError(ConflictError):
    code = "no_booking_proposal"


def confirm_proposal(turn: AssistantTurn, user: Profile) -> None:
    """Book the turn's proposal. The booking's ID derives from the turn's, so it books once."""
    proposal = AnswerDetails.model_validate(turn.details).booking_proposal
    if proposal is None:
        raise NoBookingProposalError(f"turn_id={turn.id} has no bookingProposal")
    turn.booking = create_booking(
        uuid5(turn.id, "booking"),
        user,
        proposal.space_id,
        TimeRange(proposal.start, proposal.end),
        BookingSource.ASSISTANT,
    )

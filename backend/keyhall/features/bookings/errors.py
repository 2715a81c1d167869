from keyhall.core.errors import ConflictError, InvalidInputError


class EndNotAfterStartError(InvalidInputError):
    code = "booking_end_not_after_start"


class OffSlotBoundaryError(InvalidInputError):
    code = "booking_off_boundary"


class BookingTooLongError(InvalidInputError):
    code = "booking_too_long"


class BookingInPastError(InvalidInputError):
    code = "booking_in_past"


class OutsideOpeningHoursError(InvalidInputError):
    code = "booking_outside_hours"


class SlotTakenError(ConflictError):
    code = "slot_taken"

    def __init__(self) -> None:
        super().__init__("Slot just taken")


class BookingStartedError(ConflictError):
    code = "booking_started"


class SpaceArchivedError(ConflictError):
    code = "space_archived"


class SpaceNameTakenError(ConflictError):
    code = "space_name_taken"


class SpaceLimitError(InvalidInputError):
    code = "space_limit_reached"


class BookingsAffectedError(ConflictError):
    code = "bookings_affected"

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


class TimeZoneExcludesBookingsError(ConflictError):
    code = "time_zone_excludes_bookings"

    def __init__(self, time_zone_name: str, booking_count: int) -> None:
        noun = "booking" if booking_count == 1 else "bookings"
        super().__init__(
            f"timeZone={time_zone_name} excludes booking_count={booking_count} from opening hours",
            fields={
                "timeZone": f"{booking_count} upcoming {noun} would fall outside opening hours "
                "in this time zone. Extend the hours or cancel first."
            },
        )

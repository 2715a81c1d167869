from keyhall.core.errors import ConflictError


class PollClosedError(ConflictError):
    code = "poll_closed"


class PollLockedError(ConflictError):
    code = "poll_locked"


class PollChangedError(ConflictError):
    code = "poll_changed"


class EventEndedError(ConflictError):
    code = "event_ended"


class StaleRevisionError(ConflictError):
    code = "stale_revision"

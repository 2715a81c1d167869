from uuid import UUID

from keyhall.core.errors import ConflictError, NotFoundError


class PostNotFoundError(NotFoundError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__(f"Post id={post_id} does not exist")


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

from datetime import datetime

from pydantic import Field

from keyhall.core.schemas import RequestModel, ResponseModel


class ConfirmReadingRequest(RequestModel):
    revision: int = Field(description="The revision on screen. A newer one gives a 409.")


class MustReadState(ResponseModel):
    """A must-read as one reader sees it."""

    required_revision: int
    is_requester: bool
    confirmed_at: datetime | None

from datetime import datetime
from uuid import UUID

from pydantic import Field

from keyhall.core.interfaces.push import DevicePlatform
from keyhall.core.pagination import MAX_PAGE_SIZE, PageResponse
from keyhall.core.schemas import RequestModel, ResponseModel
from keyhall.features.notifications.models import NotificationKind


class Notification(ResponseModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    path: str = Field(description="The app route that a tap opens.")
    created_at: datetime
    read_at: datetime | None


class NotificationPage(PageResponse[Notification]):
    pass


class UnreadNotificationCount(ResponseModel):
    count: int


class MarkNotificationsReadRequest(RequestModel):
    ids: list[UUID] | None = Field(
        default=None, max_length=MAX_PAGE_SIZE, description="Omit to mark all as read."
    )
    path: str | None = Field(
        default=None, max_length=2000, description="Marks only those that open this app route."
    )


class PushTokenRequest(RequestModel):
    token: str = Field(max_length=1024, pattern=r"^[\w:.\-]+$")
    platform: DevicePlatform


class NotificationsChangedEvent(ResponseModel):
    """Payload of `notifications:changed`: the list or its unread count is out of date."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class DeviceToken:
    value: str
    platform: DevicePlatform
    session_id: UUID


class PushDeliveryError(Exception):
    """Some devices were not reached for a reason that may pass."""

    def __init__(self, message: str, user_ids: Sequence[UUID]) -> None:
        super().__init__(message)
        self.user_ids = user_ids


class PushGatewayUnavailableError(PushDeliveryError):
    """The gateway itself failed, so other pushes would fail too."""


class PushGateway(Protocol):
    def register(self, token: DeviceToken) -> None: ...

    def send(
        self, user_ids: Sequence[UUID], title: str, body: str, data: Mapping[str, str]
    ) -> None:
        """Push to every signed-in device of `user_ids` or raise PushDeliveryError."""

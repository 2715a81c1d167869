"""Pushes through the HTTP API of a gorush relay that the brokerage runs."""

import json
import re
from collections.abc import Mapping, Sequence
from fnmatch import fnmatchcase
from uuid import UUID

import requests
from pydantic import BaseModel, HttpUrl, ValidationError

from keyhall.core.interfaces.push import (
    DevicePlatform,
    DeviceToken,
    PushDeliveryError,
    PushGatewayUnavailableError,
)
from keyhall.features.notifications.service.devices import (
    Device,
    delete_device_tokens,
    list_devices,
    save_device_token,
)

# Firebase Cloud Messaging accepts 500 messages in one call.
BATCH_SIZE = 500
CONNECT_TIMEOUT_SECONDS = 5
READ_TIMEOUT_SECONDS = 30
# The app creates this channel.
ANDROID_CHANNEL_ID = "default"
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
INVALID_TOKEN_ERROR = re.compile(
    r"BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|InvalidRegistration"
    r"|not a valid FCM registration token|Requested entity was not found",
    re.IGNORECASE,
)


class RelayFailure(BaseModel):
    token: str
    error: str

    def matches_device(self, device: Device) -> bool:
        # By default the relay replaces both ends of a token with one "*" a character.
        return fnmatchcase(device.token, self.token.replace("*", "?"))


class RelayResponse(BaseModel):
    logs: list[RelayFailure] | None = None


class RelayPushGateway:
    def __init__(self, relay_url: HttpUrl | None, ios_topic: str | None) -> None:
        """Without `relay_url`, notifications appear only in the app's own list."""
        self.push_url = f"{str(relay_url).rstrip('/')}/api/push" if relay_url else None
        self.ios_topic = ios_topic

    def register(self, token: DeviceToken) -> None:
        save_device_token(token)

    def send(
        self, user_ids: Sequence[UUID], title: str, body: str, data: Mapping[str, str]
    ) -> None:
        if self.push_url is None:
            return
        content = {"title": title, "message": body, "sound": "default", "priority": "high"}
        contents_by_platform = {
            platform: {**content, **self.build_platform_fields(platform, data)}
            for platform in DevicePlatform
        }
        devices = list_devices(user_ids)
        unreached_devices: list[Device] = []
        for start in range(0, len(devices), BATCH_SIZE):
            batch = devices[start : start + BATCH_SIZE]
            try:
                unreached_devices += self.send_batch(self.push_url, batch, contents_by_platform)
            except (requests.RequestException, ValidationError) as error:
                raise PushGatewayUnavailableError(
                    f"The relay request failed with {type(error).__name__}",
                    [device.profile_id for device in [*unreached_devices, *devices[start:]]],
                ) from error
        if unreached_devices:
            raise PushDeliveryError(
                f"The relay did not reach device_count={len(unreached_devices)}",
                [device.profile_id for device in unreached_devices],
            )

    def send_batch(
        self,
        push_url: str,
        devices: Sequence[Device],
        contents_by_platform: Mapping[DevicePlatform, Mapping[str, object]],
    ) -> list[Device]:
        """Delete the tokens reported invalid and return the devices that need a retry."""
        notifications = [
            {**content, "platform": PLATFORM_CODES[platform], "tokens": tokens}
            for platform, content in contents_by_platform.items()
            if (tokens := [device.token for device in devices if device.platform == platform])
        ]
        response = requests.post(
            push_url,
            json={"notifications": notifications},
            timeout=(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS),
        )
        response.raise_for_status()

        unreached_devices = []
        for failure in RelayResponse.model_validate_json(response.content).logs or []:
            failed_devices = [device for device in devices if failure.matches_device(device)]
            if INVALID_TOKEN_ERROR.search(failure.error) and len(failed_devices) == 1:
                delete_device_tokens([failed_devices[0].token])
            else:
                unreached_devices += failed_devices
        return unreached_devices

    def build_platform_fields(
        self, platform: DevicePlatform, data: Mapping[str, str]
    ) -> dict[str, object]:
        """expo-notifications reads a push's data from its "body" key on both platforms."""
        if platform == DevicePlatform.ANDROID:
            # Firebase's data values are strings. Without "channelId", a push that arrives in the
            # foreground goes to a fallback channel and ignores the user's settings.
            return {"data": {"body": json.dumps(dict(data)), "channelId": ANDROID_CHANNEL_ID}}
        fields: dict[str, object] = {"data": {"body": data}}
        if self.ios_topic:
            fields["topic"] = self.ios_topic
        return fields

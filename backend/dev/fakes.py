"""In-memory stand-ins for the push relay, the mail server and Celery."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from queue import Queue
from uuid import UUID

from keyhall.adapters.directory_storage import DirectoryMediaStorage
from keyhall.core.interfaces.push import DeviceToken
from keyhall.core.services import Services
from keyhall.features.assistant.engine.built_in import BuiltInAssistantEngine
from keyhall.features.notifications.service.devices import list_devices, save_device_token


@dataclass(frozen=True)
class RecordedPush:
    user_ids: list[UUID]
    device_tokens: list[str]
    title: str
    body: str
    data: dict[str, str]


@dataclass
class RecordingPushGateway:
    pushes: list[RecordedPush] = field(default_factory=list)

    def register(self, token: DeviceToken) -> None:
        save_device_token(token)

    def send(
        self, user_ids: Sequence[UUID], title: str, body: str, data: Mapping[str, str]
    ) -> None:
        device_tokens = [device.token for device in list_devices(user_ids)]
        self.pushes.append(RecordedPush(list(user_ids), device_tokens, title, body, dict(data)))


@dataclass(frozen=True)
class RecordedMail:
    recipient: str
    subject: str
    body: str


@dataclass
class PrintingMailer:
    messages: list[RecordedMail] = field(default_factory=list)

    def send(self, recipient: str, subject: str, body: str) -> None:
        self.messages.append(RecordedMail(recipient, subject, body))
        print(f"\nMail to {recipient}: {subject}\n{body}\n", flush=True)


@dataclass
class MemoryTaskQueue:
    task_names: Queue[str] = field(default_factory=Queue)

    def enqueue(self, task_name: str) -> None:
        self.task_names.put(task_name)


@dataclass
class FakeServices(Services):
    mailer: PrintingMailer
    push_gateway: RecordingPushGateway
    task_queue: MemoryTaskQueue


def create_fake_services(media_directory: Path) -> FakeServices:
    return FakeServices(
        assistant_engine=BuiltInAssistantEngine(),
        mailer=PrintingMailer(),
        media_storage=DirectoryMediaStorage(media_directory),
        push_gateway=RecordingPushGateway(),
        task_queue=MemoryTaskQueue(),
    )

"""The settings and outside services that the entry point hands to `create_app`."""

from dataclasses import dataclass, field

from flask import current_app

from keyhall.core.interfaces.assistant import AssistantEngine
from keyhall.core.interfaces.identity import IdentityVerifier
from keyhall.core.interfaces.mail import Mailer
from keyhall.core.interfaces.media import MediaStorage
from keyhall.core.interfaces.push import PushGateway
from keyhall.core.interfaces.tasks import TaskQueue
from keyhall.core.settings import Settings


@dataclass
class Services:
    assistant_engine: AssistantEngine
    mailer: Mailer
    media_storage: MediaStorage
    push_gateway: PushGateway
    task_queue: TaskQueue
    # None when single sign-on is not configured.
    identity_verifier: IdentityVerifier | None = field(default=None, kw_only=True)


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings

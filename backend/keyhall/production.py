"""Builds the app with its real adapters, for the API processes and the Celery workers."""

from apiflask import APIFlask
from celery import Celery

from keyhall.adapters.celery_queue import CeleryTaskQueue, create_celery, register_tasks
from keyhall.adapters.chat_completions import create_language_model
from keyhall.adapters.directory_storage import DirectoryMediaStorage
from keyhall.adapters.push_relay import RelayPushGateway
from keyhall.adapters.smtp_mailer import SmtpMailer
from keyhall.app import create_app
from keyhall.core.interfaces.identity import IdentityVerifier
from keyhall.core.interfaces.media import MediaStorage
from keyhall.core.request_logging import configure_logging
from keyhall.core.services import Services
from keyhall.core.settings import ProductionSettings, load_settings
from keyhall.features import load_tasks
from keyhall.features.assistant.engine.built_in import BuiltInAssistantEngine


def create_media_storage(settings: ProductionSettings) -> MediaStorage:
    if settings.media_directory:
        return DirectoryMediaStorage(settings.media_directory)
    # Imported here because boto3 adds to the memory of every worker.
    from keyhall.adapters.s3_storage import S3MediaStorage

    return S3MediaStorage(str(settings.s3_bucket), settings.s3_endpoint_url)


def load_identity_verifier(settings: ProductionSettings) -> IdentityVerifier | None:
    if not settings.oidc_issuer:
        return None
    # Imported here because Authlib adds to the memory of every worker.
    from keyhall.adapters.openid_connect import create_identity_verifier

    return create_identity_verifier(settings)


def create_production_apps() -> tuple[APIFlask, Celery]:
    settings = load_settings(ProductionSettings)
    configure_logging(settings.log_level)
    celery = create_celery(settings)
    mailer = SmtpMailer(settings)
    services = Services(
        assistant_engine=BuiltInAssistantEngine(create_language_model(settings)),
        identity_verifier=load_identity_verifier(settings),
        mailer=mailer,
        media_storage=create_media_storage(settings),
        push_gateway=RelayPushGateway(settings.push_relay_url, settings.push_ios_topic),
        task_queue=CeleryTaskQueue(celery),
    )
    app = create_app(settings, services)
    mailer.init_app(app)
    register_tasks(celery, app, load_tasks().values())
    return app, celery

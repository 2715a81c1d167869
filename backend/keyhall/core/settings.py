"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    EmailStr,
    Field,
    HttpUrl,
    RedisDsn,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from keyhall.core.clock import TimeZoneName

MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql(\+psycopg)?)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """What the application needs under every entry point."""

    secret_key: SecretStr = Field(min_length=32)
    brokerage_name: str = Field(min_length=1, max_length=100)
    default_time_zone: TimeZoneName = "UTC"
    allowed_email_domains: Annotated[frozenset[str], NoDecode] = frozenset()
    oidc_issuer: str | None = Field(default=None, pattern=r"^https://")
    oidc_client_id: str | None = Field(default=None, validate_default=True)
    language_model_url: HttpUrl | None = None
    language_model_name: str = Field(default="", validate_default=True)
    language_model_api_key: SecretStr | None = None
    broadcast_host: str | None = Field(default=None, pattern=r"^[a-z0-9.-]+$")
    broadcast_password: SecretStr | None = Field(default=None, min_length=32, validate_default=True)
    redis_url: RedisDsn | None = None
    metrics_token: SecretStr | None = Field(default=None, min_length=32)
    ratelimit_enabled: bool = True
    trusted_proxy_count: int = Field(default=0, ge=0)
    socket_async_mode: Literal["gevent", "threading"] = "gevent"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("secret_key")
    @classmethod
    def reject_repetitive_secret(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_SECRET_KEY_DISTINCT_CHARACTERS:
            raise ValueError("must be random; generate it with `openssl rand -hex 32`")
        return secret_key

    @field_validator("language_model_name")
    @classmethod
    def require_model_name(cls, model_name: str, info: ValidationInfo) -> str:
        if info.data.get("language_model_url") and not model_name:
            raise ValueError("is required with LANGUAGE_MODEL_URL")
        return model_name

    @field_validator("allowed_email_domains", mode="before")
    @classmethod
    def split_domains(cls, domains: str | frozenset[str]) -> frozenset[str]:
        if isinstance(domains, str):
            return frozenset(domains.lower().replace(",", " ").replace("@", "").split())
        return domains

    @field_validator("oidc_client_id")
    @classmethod
    def require_issuer_with_client(cls, client_id: str | None, info: ValidationInfo) -> str | None:
        if bool(client_id) != bool(info.data.get("oidc_issuer")):
            raise ValueError("must be set together with OIDC_ISSUER")
        return client_id

    @field_validator("broadcast_password")
    @classmethod
    def require_host_with_password(
        cls, password: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        if bool(password) != bool(info.data.get("broadcast_host")):
            raise ValueError("must be set together with BROADCAST_HOST")
        return password


class ProductionSettings(Settings):
    """Adds the addresses of the services that the production adapters call."""

    redis_url: RedisDsn
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = Field(default=None, pattern=r"^https?://")
    media_directory: Path | None = Field(default=None, validate_default=True)
    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: EmailStr
    push_relay_url: HttpUrl | None = None
    push_ios_topic: str | None = None

    @field_validator("media_directory")
    @classmethod
    def require_one_media_store(cls, directory: Path | None, info: ValidationInfo) -> Path | None:
        if bool(directory) == bool(info.data.get("s3_bucket")):
            raise ValueError("set exactly one of MEDIA_DIRECTORY and S3_BUCKET")
        return directory


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise SystemExit("Invalid settings:\n" + "\n".join(problems)) from None

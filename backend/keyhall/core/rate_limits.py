from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from redis.backoff import NoBackoff
from redis.retry import Retry

from keyhall.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 0.25

limiter = Limiter(get_remote_address)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=str(settings.redis_url or "memory://"),
        RATELIMIT_STORAGE_OPTIONS={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "retry": Retry(NoBackoff(), 0),
        },
        # While Redis is down each process counts alone, so requests neither fail nor go unlimited.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        # Only the first failed check switches to the fallback; those already running would raise.
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)

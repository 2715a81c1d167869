from apiflask import APIFlask
from flask import Response
from flask.json.provider import DefaultJSONProvider
from werkzeug.middleware.proxy_fix import ProxyFix

from keyhall.core.database import get_engine, init_database
from keyhall.core.error_handlers import init_error_handlers
from keyhall.core.migrations import upgrade_database
from keyhall.core.openapi import init_openapi
from keyhall.core.rate_limits import init_rate_limits
from keyhall.core.realtime import create_socket_server
from keyhall.core.request_logging import init_request_logging
from keyhall.core.services import Services
from keyhall.core.settings import Settings
from keyhall.features import load_features

API_VERSION = "1.1.0"
# A route that takes a file raises `request.max_content_length`.
MAX_REQUEST_BYTES = 1024 * 1024


class UnsortedJsonProvider(DefaultJSONProvider):
    sort_keys = False


def add_security_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Content-Security-Policy", "default-src 'none'; sandbox")
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def migrate_database() -> None:
    """Apply pending database migrations."""
    upgrade_database(get_engine())


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask(
        __name__,
        title="Keyhall API",
        version=API_VERSION,
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.json = UnsortedJsonProvider(app)
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.extensions.update(settings=settings, services=services)

    # Flask runs after-request hooks in reverse order: the commit comes first, the log line last.
    init_request_logging(app)
    app.after_request(add_security_headers)
    init_database(app, settings)
    init_error_handlers(app)
    init_rate_limits(app, settings)
    create_socket_server(app, settings)
    app.cli.command("migrate")(migrate_database)

    features = load_features()
    for feature in features:
        for blueprint in feature.blueprints:
            app.register_blueprint(blueprint)
        if feature.init_app:
            feature.init_app(app)
    init_openapi(app, [schema for feature in features for schema in feature.event_schemas])

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app

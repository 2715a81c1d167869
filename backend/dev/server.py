from argparse import ArgumentParser, Namespace

from flask import Flask
from flask_cors import CORS

from dev import hls_server, identity_provider
from dev.database import prepare_database
from dev.fakes import create_fake_services
from dev.routes import create_dev_blueprint
from dev.sample_data import seed_database
from dev.settings import DATA_DIRECTORY, DevSettings
from dev.task_runner import start_task_runner
from keyhall.adapters.chat_completions import create_language_model
from keyhall.adapters.openid_connect import OpenIdConnectVerifier, create_identity_verifier
from keyhall.app import create_app
from keyhall.core.database import get_engine, open_transaction, parse_database_url
from keyhall.core.migrations import upgrade_database
from keyhall.core.records import REPLAY_HEADER
from keyhall.core.request_logging import configure_logging
from keyhall.core.settings import load_settings
from keyhall.features.accounts.schemas import normalize_email
from keyhall.features.accounts.service.invitations import send_admin_invitation
from keyhall.features.assistant.engine.built_in import BuiltInAssistantEngine


def parse_arguments() -> Namespace:
    parser = ArgumentParser(prog="python -m dev", description="Run the development API.")
    seed_options = parser.add_mutually_exclusive_group()
    seed_options.add_argument(
        "--no-sample-data", action="store_true", help="seed only one office and the test logins"
    )
    seed_options.add_argument(
        "--invite-admin",
        type=normalize_email,
        metavar="EMAIL",
        help="seed nothing, and invite EMAIL as an admin unless it has a profile",
    )
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    return parser.parse_args()


def start_identity_provider(app: Flask, settings: DevSettings) -> OpenIdConnectVerifier:
    issuer = f"http://{settings.local_provider_host}:{settings.port}{identity_provider.URL_PREFIX}"
    provider = identity_provider.LocalIdentityProvider(issuer)
    app.register_blueprint(identity_provider.create_provider_blueprint(provider))
    return OpenIdConnectVerifier(issuer, identity_provider.CLIENT_ID)


def run_server() -> None:
    arguments = parse_arguments()
    # REDIS_URL may be set for the tests; the development API never uses it.
    settings = load_settings(DevSettings).model_copy(update={"redis_url": None})
    prepare_database(settings.database_url, reset=arguments.reset)

    database_name = str(parse_database_url(settings.database_url).database)
    services = create_fake_services(DATA_DIRECTORY / database_name)
    services.assistant_engine = BuiltInAssistantEngine(create_language_model(settings))
    app = create_app(settings, services)
    app.register_blueprint(create_dev_blueprint(services))
    app.register_blueprint(hls_server.blueprint)
    company_verifier = create_identity_verifier(settings)
    services.identity_verifier = company_verifier or start_identity_provider(app, settings)
    # The browser preview runs on another origin.
    CORS(app, expose_headers=["Content-Disposition", REPLAY_HEADER], max_age=600)

    with open_transaction(app):
        upgrade_database(get_engine())
        if arguments.invite_admin:
            send_admin_invitation(arguments.invite_admin)
        else:
            seed_database(with_sample_data=not arguments.no_sample_data)
    configure_logging(settings.log_level)
    start_task_runner(app, services.task_queue)

    print(f"Keyhall API: http://localhost:{settings.port}")
    if arguments.invite_admin:
        print(f"Admin: {arguments.invite_admin}. Mailed codes are printed here.", flush=True)
    else:
        print("Test logins: backend/dev/seed_data/accounts.json", flush=True)
    app.extensions["socketio"].run(app, settings.host, settings.port, log_output=False)

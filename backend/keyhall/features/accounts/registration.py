from flask import Flask

from keyhall.core.feature import Feature
from keyhall.features.accounts.authentication import authenticate_request
from keyhall.features.accounts.commands import invite_admin
from keyhall.features.accounts.routes import invitations, sessions, sign_in
from keyhall.features.accounts.sockets import init_sockets
from keyhall.features.accounts.tasks import TASKS


def init_app(app: Flask) -> None:
    app.before_request(authenticate_request)
    app.cli.add_command(invite_admin)
    init_sockets(app)


FEATURE = Feature(
    blueprints=[sign_in.blueprint, sessions.blueprint, invitations.blueprint],
    tasks=TASKS,
    init_app=init_app,
)

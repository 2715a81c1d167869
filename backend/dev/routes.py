"""Shows what the stand-ins recorded, for people and for flow tests."""

from flask import Blueprint, Response, jsonify
from pydantic.alias_generators import to_camel

from dev.fakes import FakeServices
from keyhall.core.access import allow_anonymous


def create_dev_blueprint(services: FakeServices) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/pushes")
    @allow_anonymous
    def list_pushes() -> Response:
        return jsonify(
            [
                {to_camel(name): value for name, value in vars(push).items()}
                for push in services.push_gateway.pushes
            ]
        )

    @blueprint.get("/mail")
    @allow_anonymous
    def list_mail() -> Response:
        return jsonify(services.mailer.messages)

    return blueprint

"""Completes the OpenAPI document from which the app's API types are generated."""

import json
import re
from collections.abc import Sequence
from typing import Any

from apiflask import APIFlask
from pydantic import BaseModel

from keyhall.core.access import get_allowed_roles, is_public
from keyhall.core.schemas import ErrorBody

JsonObject = dict[str, Any]

SCHEMA_REFERENCE = "#/components/schemas/{model}"
NESTED_REFERENCE_PREFIX = re.compile(r"(?<=#/components/schemas/)\w+\.")
ERROR_RESPONSE = {
    "description": "Error",
    "content": {
        "application/json": {"schema": {"$ref": SCHEMA_REFERENCE.format(model="ErrorBody")}}
    },
}


def describe_file_response(*content_types: str) -> dict[int, Any]:
    """Return the `responses` argument of `@blueprint.doc` for a route that sends a file."""
    schema = {"schema": {"type": "string", "format": "binary"}}
    return {200: {"description": "File", "content": dict.fromkeys(content_types, schema)}}


def add_schema(schemas: JsonObject, name: str, schema: JsonObject) -> None:
    if schemas.setdefault(name, schema) != schema:
        raise ValueError(f"Two different schemas have name={name}; rename one class")


def merge_nested_schemas(spec: object) -> JsonObject:
    """Replace APIFlask's copies of a nested model (`Page.Author`, `Post.Author`) with one."""
    merged_spec: JsonObject = json.loads(NESTED_REFERENCE_PREFIX.sub("", json.dumps(spec)))
    schemas: JsonObject = {}
    for name, schema in merged_spec["components"]["schemas"].items():
        add_schema(schemas, name.rpartition(".")[2], schema)
    merged_spec["components"]["schemas"] = schemas
    return merged_spec


def add_models(schemas: JsonObject, models: Sequence[type[BaseModel]]) -> None:
    for model in models:
        schema = model.model_json_schema(ref_template=SCHEMA_REFERENCE)
        for name, nested_schema in schema.pop("$defs", {}).items():
            add_schema(schemas, name, nested_schema)
        add_schema(schemas, model.__name__, schema)


def describe_routes(app: APIFlask, spec: JsonObject) -> None:
    for rule in app.url_map.iter_rules():
        view = app.view_functions[rule.endpoint]
        path = re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for method, operation in spec["paths"].get(path, {}).items():
            if method.upper() not in (rule.methods or ()):
                continue
            operation["responses"]["default"] = ERROR_RESPONSE
            for parameter in operation["parameters"]:
                if f"<uuid:{parameter['name']}>" in rule.rule and parameter["in"] == "path":
                    parameter["schema"]["format"] = "uuid"
            if not is_public(view):
                operation["security"] = [{"session": []}]
                operation["x-roles"] = sorted(get_allowed_roles(view))


def init_openapi(app: APIFlask, event_schemas: Sequence[type[BaseModel]]) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"session": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
    )

    @app.spec_processor
    def complete_spec(generated_spec: JsonObject | str) -> JsonObject:
        spec = merge_nested_schemas(generated_spec)
        add_models(spec["components"]["schemas"], [ErrorBody, *event_schemas])
        describe_routes(app, spec)
        return spec

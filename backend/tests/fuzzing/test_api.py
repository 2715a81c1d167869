"""Schemathesis sends generated requests to the app in this process, on the sample data.

Set FUZZ_EXAMPLE_COUNT to search longer.
"""

import base64
import json
import os
import re
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.fakes import create_fake_services
from dev.sample_data import seed_database
from keyhall.core.database import open_transaction
from keyhall.core.pagination import encode_cursor
from keyhall.core.rate_limits import limiter
from tests.fuzzing.inputs import HOSTILE_SORT_VALUES, VALID_BODIES, list_hostile_values
from tests.fuzzing.sample_ids import prepare_case
from tests.support.database import delete_all_rows

pytestmark = pytest.mark.xdist_group("fuzzing")

SEED = 1
EXAMPLE_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8")),
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[2] / "openapi.json",
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)


@pytest.fixture(scope="module")
def seeded_app(shared_app, tmp_path_factory):
    shared_app.extensions["services"] = create_fake_services(tmp_path_factory.mktemp("media"))
    with open_transaction(shared_app):
        seed_database(with_sample_data=True)
    yield shared_app
    limiter.reset()
    delete_all_rows(shared_app.extensions["database_engine"])


def check_case(app, case):
    with open_transaction(app) as session:
        token = prepare_case(session, case)
    response = case.call(app=app, headers={"Authorization": f"Bearer {token}"})
    case.validate_response(response, checks=CHECKS)
    return response.status_code


def list_operations(*methods):
    return [
        f"{method} {path}"
        for path, operations in schema.raw_schema["paths"].items()
        for method in methods
        if method.lower() in operations
    ]


def check_generated_cases(app, operation_name):
    # Schemathesis's own parametrization gives every operation the same test ID, of which
    # pytest-xdist then runs only one.
    method, path = operation_name.split()
    operation = schema[path][method]
    cases = operation.as_strategy(generation_mode=GenerationMode.POSITIVE)
    if operation.query or operation.body:
        cases |= operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)

    @seed(SEED)
    @EXAMPLE_SETTINGS
    @given(cases)
    def check_generated_case(case):
        check_case(app, case)

    check_generated_case()


@pytest.mark.parametrize("operation", list_operations("GET", "POST", "PUT", "PATCH"))
def test_generated_requests_get_documented_responses(seeded_app, operation):
    check_generated_cases(seeded_app, operation)


@pytest.mark.parametrize("operation", VALID_BODIES)
def test_one_hostile_field_gets_documented_response(seeded_app, operation):
    """Generated bodies rarely pass the rules across fields, so these start from valid ones."""
    method, path = operation.split()

    def send_body(body):
        path_parameters = dict.fromkeys(re.findall(r"\{(\w+)\}", path), "")
        case = schema[path][method].Case(
            path_parameters=path_parameters, body=body, media_type="application/json"
        )
        return check_case(seeded_app, case)

    body = VALID_BODIES[operation]
    assert send_body(body) < 300
    for name, value in body.items():
        for hostile_value in list_hostile_values(value):
            send_body(body | {name: hostile_value})


def list_paged_paths():
    return [
        path
        for path, operations in schema.raw_schema["paths"].items()
        for parameter in operations.get("get", {}).get("parameters", [])
        if parameter["name"] == "cursor"
    ]


def list_tampered_cursors(cursor):
    values = json.loads(base64.urlsafe_b64decode(cursor))
    return [
        encode_cursor([*values[:index], hostile_value, *values[index + 1 :]])
        for index in range(len(values))
        for hostile_value in HOSTILE_SORT_VALUES
    ]


def test_tampered_cursors_cause_no_server_error(seeded_app):
    """Generated cursors fail to decode, so these start from the real ones."""
    client = seeded_app.test_client()
    status_codes = {}
    for path in list_paged_paths():
        case = schema[path]["GET"].Case(path_parameters={"id": ""}, query={})
        with open_transaction(seeded_app) as session:
            headers = {"Authorization": f"Bearer {prepare_case(session, case)}"}
        url = path.format(**case.path_parameters)
        page = client.get(url, query_string={"limit": 1}, headers=headers).json
        for cursor in list_tampered_cursors(page["nextCursor"]) if page.get("nextCursor") else []:
            response = client.get(url, query_string={"cursor": cursor}, headers=headers)
            status_codes[path, cursor] = response.status_code

    assert status_codes
    assert [request for request, code in status_codes.items() if code not in (200, 422)] == []


# Last, so that the other tests still find the rows.
@pytest.mark.parametrize("operation", list_operations("DELETE"))
def test_generated_deletions_get_documented_responses(seeded_app, operation):
    check_generated_cases(seeded_app, operation)

import re
from uuid import uuid4

import pytest

from tests.authorization.table import ROUTES
from tests.support.database import save

ROLE_ORDER = ["anyone", "agent", "staff", "admin", "nobody"]


def call_route(client, route, profile_id=None):
    """Each ID is the caller's own or unknown, and the body is empty, so the role alone decides."""
    path = re.sub(r"\{\w+\}", str(profile_id or uuid4()), route.path)
    return client.open(path, method=route.method).status_code


def is_admitted(status_code):
    return status_code not in (401, 403) and status_code < 500


def is_expected(route, role, status_code):
    if ROLE_ORDER.index(role) >= ROLE_ORDER.index(route.lowest_role):
        return is_admitted(status_code)
    lacks_credentials = role == "anyone" or route.lowest_role == "nobody"
    return status_code == (401 if lacks_credentials else 403)


def list_mismatches(role, status_codes):
    return [
        f"{route}: {status_code}"
        for route, status_code in status_codes.items()
        if not is_expected(route, role, status_code)
    ]


def test_table_lists_every_route(app):
    routes = {
        re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", f"{method} {rule.rule}")
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {str(route) for route in ROUTES}


def test_signed_out_caller_reaches_only_public_routes(anonymous_client):
    status_codes = {route: call_route(anonymous_client, route) for route in ROUTES}

    assert list_mismatches("anyone", status_codes) == []


@pytest.mark.parametrize("role", ["agent", "staff", "admin"])
def test_role_reaches_exactly_its_routes(request, create_client, role):
    profile = request.getfixturevalue(role)

    # Each call has a session of its own, because some routes end it.
    status_codes = {
        route: call_route(create_client(profile), route, profile.id) for route in ROUTES
    }

    assert list_mismatches(role, status_codes) == []


def test_deactivated_admin_reaches_only_public_routes(admin, admin_client):
    admin.active = False
    save(admin)

    reached_routes = [
        str(route)
        for route in ROUTES
        if route.lowest_role != "anyone" and call_route(admin_client, route) not in (401, 403)
    ]

    assert reached_routes == []

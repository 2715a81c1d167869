import re
from uuid import uuid4

from keyhall.core.access import Role, get_allowed_roles, is_public


def list_routes(app):
    return [
        (method, re.sub(r"<[^>]+>", str(uuid4()), rule.rule), app.view_functions[rule.endpoint])
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"OPTIONS"}
    ]


def test_only_public_routes_answer_without_session(app, anonymous_client):
    answering_routes = [
        (method, path)
        for method, path, view in list_routes(app)
        if not is_public(view) and anonymous_client.open(path, method=method).status_code != 401
    ]

    assert answering_routes == []


def test_routes_refuse_roles_that_they_do_not_list(app, agent_client, staff_client):
    answering_routes = [
        (role, method, path)
        for role, client in {Role.AGENT: agent_client, Role.STAFF: staff_client}.items()
        for method, path, view in list_routes(app)
        if role not in get_allowed_roles(view)
        and client.open(path, method=method).status_code != 403
    ]

    assert answering_routes == []

import re
from uuid import uuid4

from tailboard.api import build_openapi_document

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("POST", "/auth/password"),
    ("POST", "/auth/password-reset"),
    ("POST", "/auth/password-reset/verify"),
    ("POST", "/auth/register"),
    ("POST", "/auth/resend"),
    ("POST", "/auth/verify"),
}


def list_routes(app):
    return [
        (method, re.sub(r"<uuid:\w+>", str(uuid4()), rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def test_only_listed_routes_answer_without_token(app, client):
    unauthenticated_routes = {
        (method, path)
        for method, path in list_routes(app)
        if client.open(path, method=method).status_code != 401
    }

    assert unauthenticated_routes == PUBLIC_ROUTES


def test_every_route_has_unique_operation_id(app):
    operation_ids = {
        operation["operationId"]
        for path_item in build_openapi_document(app)["paths"].values()
        for key, operation in path_item.items()
        if key != "parameters"
    }

    assert len(operation_ids - {"openSocket"}) == len(list_routes(app))

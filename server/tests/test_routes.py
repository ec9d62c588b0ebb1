"""Properties of every route in the OpenAPI document."""

import re
from uuid import uuid4

import pytest

from prontia.main import create_app
from tests.support.responses import get_error

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("POST", "/auth/login"),
    ("POST", "/auth/logout"),
    ("POST", "/auth/refresh"),
    ("GET", "/auth/password-reset"),
    ("POST", "/auth/password-reset"),
    ("POST", "/auth/password-reset/code"),
}
ALL_ROUTES = {
    (method.upper(), path)
    for path, operations in create_app().openapi()["paths"].items()
    for method in operations
}


@pytest.mark.parametrize(("method", "path"), sorted(ALL_ROUTES - PUBLIC_ROUTES))
def test_route_requires_token(client, method, path):
    response = client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), sorted(PUBLIC_ROUTES))
def test_public_route_requires_no_token(client, method, path):
    assert client.request(method, path).status_code in (200, 422)


def test_response_is_not_cacheable(patient):
    assert patient.get("/home").headers["Cache-Control"] == "no-store"

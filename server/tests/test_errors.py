import pytest

from tests.support.responses import get_error

OVERSIZED_BODY = b" " * (1024 * 1024 + 1)
JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_route_returns_error_body(client):
    assert get_error(client.get("/missing")) == (404, "not_found")


def test_validation_error_names_field(client):
    response = client.post("/auth/login", json={"login": "ana"})

    assert response.json()["detail"] == "password: Field required"


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"\xff",
        b"[" * 100_000,
        rb'{"login": "a\u0000", "password": "x"}',
        rb'{"login": "a\ud800", "password": "x"}',
        rb'{"login": "a", "password": "\ud800"}',
    ],
    ids=["truncated", "not_utf8", "deep_nesting", "nul", "surrogate_login", "surrogate_password"],
)
def test_malformed_body_is_invalid_input(client, body):
    response = client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("content", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["sized", "chunked"])
def test_oversized_body_error_names_limit(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json()["detail"] == "The request exceeds the limit of 1 MB"

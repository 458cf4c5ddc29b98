import httpx2
import pytest

from tests.support.api import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def post_body(client, content):
    return await client.post("/auth/email/request", content=content, headers=JSON_HEADERS)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"{", id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b'{"email": 5}', id="wrong type"),
        pytest.param(b'{"email": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"email": "\\ud800@example.com"}', id="lone surrogate"),
        pytest.param(b"[" * 60_000, id="deep nesting"),
    ],
)
async def test_rejects_a_malformed_body(client, content):
    assert get_error(await post_body(client, content)) == (422, "invalid_request")


async def test_validation_error_names_the_field_but_not_its_value(client):
    response = await client.post("/auth/google", json={"identityToken": ["secret-token"]})

    assert "identityToken" in response.json()["message"]
    assert "secret-token" not in response.text


async def test_rejects_an_oversized_body(client):
    assert get_error(await post_body(client, b" " * 65_537)) == (413, "request_too_large")


async def test_stops_reading_an_endless_chunked_body(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    assert get_error(await post_body(client, generate_chunks())) == (413, "request_too_large")


async def test_unknown_path_uses_the_error_shape(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_unsupported_method_uses_the_error_shape(client):
    assert get_error(await client.put("/health")) == (405, "method_not_allowed")


async def test_unexpected_error_hides_its_cause(server_url, services, monkeypatch):
    async def raise_error(identity_token):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(services.google_sign_in, "verify_identity", raise_error)

    async with httpx2.AsyncClient(base_url=server_url) as client:
        response = await client.post("/auth/google", json={"identityToken": "token"})

    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text

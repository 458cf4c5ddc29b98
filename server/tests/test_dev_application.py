import json

import pytest

from dev.application import create_dev_app
from tests.support.api import open_app_client, request_code
from tests.support.readers import build_reader


@pytest.fixture
async def client(engine):
    async with open_app_client(create_dev_app()) as client:
        yield client


async def test_lists_sent_codes_newest_first(client):
    await request_code(client, "first@example.com")
    await client.get("/dev/emails")
    await request_code(client, "second@example.com")

    sent_emails = (await client.get("/dev/emails")).json()

    assert [email["email"] for email in sent_emails] == ["second@example.com", "first@example.com"]


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:5173", True),
        ("http://127.0.0.1:4173", True),
        ("http://localhost.example.com", False),
    ],
)
async def test_allows_only_loopback_origins(client, origin, is_allowed):
    response = await client.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


@pytest.mark.parametrize("store", ["appStore", "playStore"])
async def test_unsigned_receipt_grants_premium(client, store):
    reader = build_reader(client, await client.post("/auth/google", json={"identityToken": "any"}))
    receipt = {
        "purchaseId": "1",
        "productId": "app.foxleaf.premium.yearly",
        "expiresAt": "2100-01-01T00:00:00Z",
    }

    assert (await reader.submit_receipt(json.dumps(receipt), store)).json()["premium"] is True

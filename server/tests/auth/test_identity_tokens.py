"""Behaviour that Apple and Google sign-in share."""

import asyncio
import time

import jwt
import pytest

from app.auth import identity_tokens
from app.auth.identity_tokens import IdentityTokenVerifier
from app.models import Account
from tests.support.api import get_error
from tests.support.database import fetch_rows
from tests.support.identity_providers import UNPUBLISHED_KEY
from tests.support.readers import build_reader


@pytest.fixture(params=["apple", "google"])
def provider_name(request):
    return request.param


@pytest.fixture
def provider(provider_name, apple, google):
    return {"apple": apple, "google": google}[provider_name]


async def test_valid_token_opens_a_session(client, provider, provider_name):
    reader = build_reader(client, await provider.sign_in(client))

    assert (await reader.get_account()).json()["authProvider"] == provider_name


async def test_concurrent_first_sign_ins_create_one_account(client, services, provider):
    responses = await asyncio.gather(*(provider.sign_in(client) for _ in range(8)))

    [account] = await fetch_rows(services, Account)
    assert {response.json()["account"]["id"] for response in responses} == {str(account.id)}


async def test_equal_subjects_of_two_providers_are_two_accounts(client, services, apple, google):
    await apple.sign_in(client)
    await google.sign_in(client)

    assert len(await fetch_rows(services, Account)) == 2


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"signing_key": UNPUBLISHED_KEY}, id="forged"),
        pytest.param({"exp": 1_700_000_000}, id="expired"),
        pytest.param({"aud": "another.app"}, id="wrong audience"),
        pytest.param({"iss": "https://example.com"}, id="wrong issuer"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"aud": None}, id="no audience"),
        pytest.param({"sub": None}, id="no subject"),
    ],
)
async def test_rejects_an_invalid_token(client, provider, overrides):
    response = await provider.sign_in(client, provider.sign_token(**overrides))

    assert get_error(response) == (401, "invalid_token")


async def test_rejects_a_token_with_a_symmetric_signature(client, provider):
    key = jwt.Key.from_secret("s" * 32)
    token = jwt.encode(provider.build_claims(), key, headers={"kid": provider.key_id})

    assert get_error(await provider.sign_in(client, token)) == (401, "invalid_token")


async def test_rejects_an_unsigned_token(client, provider):
    token = jwt.encode(provider.build_claims(), None, "none", headers={"kid": provider.key_id})

    assert get_error(await provider.sign_in(client, token)) == (401, "invalid_token")


async def test_rejects_text_that_is_not_a_token_without_fetching_keys(client, provider):
    response = await provider.sign_in(client, "not-a-token")

    assert get_error(response) == (401, "invalid_token")
    assert provider.key_request_count == 0


async def test_tolerates_a_provider_clock_that_is_ahead(client, provider):
    response = await provider.sign_in(client, provider.sign_token(iat=int(time.time()) + 30))

    assert response.status_code == 200


async def test_caches_the_keys(client, provider):
    await provider.sign_in(client)
    await provider.sign_in(client)

    assert provider.key_request_count == 1


async def test_unknown_key_ids_do_not_refetch_within_the_cooldown(client, provider):
    await provider.sign_in(client)
    provider.rotate_key()

    await provider.sign_in(client)

    assert provider.key_request_count == 1


async def test_accepts_a_rotated_key_after_the_cooldown(provider, monkeypatch):
    monkeypatch.setattr(identity_tokens, "KEY_REFETCH_COOLDOWN_SECONDS", 0)
    claims = provider.default_claims
    verifier = IdentityTokenVerifier(f"{provider.url}/auth/keys", [claims["iss"]], [claims["aud"]])
    await verifier.verify_token(provider.sign_token())
    provider.rotate_key()

    assert (await verifier.verify_token(provider.sign_token()))["sub"] == "user-1"


async def test_key_endpoint_outage_is_not_an_invalid_token(client, provider):
    provider.is_available = False

    assert get_error(await provider.sign_in(client)) == (503, "service_unavailable")


async def test_signs_in_after_a_key_endpoint_outage(client, provider):
    provider.is_available = False
    await provider.sign_in(client)
    provider.is_available = True

    assert (await provider.sign_in(client)).status_code == 200

import pytest

from app.auth.apple_tokens import enqueue_apple_revocations
from app.errors import UpstreamError
from app.models import AppleRefreshToken
from tests.support.api import get_error
from tests.support.database import dump_database, fetch_rows
from tests.support.readers import build_reader


async def run_revocations(services):
    await enqueue_apple_revocations(services)
    await services.job_queue.wait_until_idle()


async def sign_in_from_android(client, apple):
    services_id = "app.foxleaf.android"
    code = apple.issue_code(client_id=services_id)
    return await apple.sign_in(client, apple.sign_token(aud=services_id), authorizationCode=code)


async def test_rejects_a_wrong_nonce(client, apple):
    assert get_error(await apple.sign_in(client, nonce="other")) == (401, "invalid_token")


async def test_rejects_the_hashed_nonce_copied_from_the_token(client, apple):
    response = await apple.sign_in(client, nonce=apple.default_claims["nonce"])

    assert get_error(response) == (401, "invalid_token")


async def test_rejects_a_token_without_a_nonce(client, apple):
    response = await apple.sign_in(client, apple.sign_token(nonce=None))

    assert get_error(response) == (401, "invalid_token")


async def test_rejects_a_replayed_request(client, apple):
    code = apple.issue_code()
    await apple.sign_in(client, authorizationCode=code)

    assert get_error(await apple.sign_in(client, authorizationCode=code)) == (401, "invalid_token")


async def test_rejects_the_authorization_code_of_another_user(client, apple):
    response = await apple.sign_in(client, authorizationCode=apple.issue_code("user-2"))

    assert get_error(response) == (401, "invalid_token")


async def test_misconfigured_client_is_reported_as_a_server_fault(client, apple, caplog):
    apple.team_id = "OTHERTEAM1"

    response = await apple.sign_in(client)

    assert get_error(response) == (503, "service_unavailable")
    assert "invalid_client" in caplog.text


async def test_android_and_ios_share_an_account(client, apple):
    ios_response = await apple.sign_in(client)

    android_response = await sign_in_from_android(client, apple)

    assert android_response.json()["account"] == ios_response.json()["account"]


async def test_keeps_the_name_from_the_first_authorization(client, apple):
    display_name = "Reader'); DROP TABLE account; -- 📚"
    await apple.sign_in(client, displayName=display_name)

    response = await apple.sign_in(client)

    assert response.json()["account"]["displayName"] == display_name


async def test_stores_the_refresh_token_encrypted(client, services, apple):
    await apple.sign_in(client)

    [(_, refresh_token)] = apple.issued_refresh_tokens
    assert refresh_token not in await dump_database(services)


async def test_deletion_revokes_the_token_of_each_platform(client, services, apple):
    await sign_in_from_android(client, apple)
    await build_reader(client, await apple.sign_in(client)).delete_account()

    await run_revocations(services)

    assert len(apple.revoked_refresh_tokens) == 2
    assert set(apple.revoked_refresh_tokens) == set(apple.issued_refresh_tokens)


async def test_deletes_a_revoked_token(client, services, apple):
    await build_reader(client, await apple.sign_in(client)).delete_account()

    await run_revocations(services)

    assert await fetch_rows(services, AppleRefreshToken) == []


async def test_does_not_revoke_the_token_of_an_existing_account(client, services, apple):
    await build_reader(client, await apple.sign_in(client)).sign_out()

    await run_revocations(services)

    assert apple.revoked_refresh_tokens == []


async def test_keeps_a_token_whose_revocation_is_refused(client, services, apple):
    await build_reader(client, await apple.sign_in(client)).delete_account()
    apple.team_id = "OTHERTEAM1"

    with pytest.raises(UpstreamError, match="HTTP 400"):
        await run_revocations(services)

    assert len(await fetch_rows(services, AppleRefreshToken)) == 1

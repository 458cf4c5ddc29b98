from dataclasses import replace
from datetime import timedelta

import jwt
import pytest

from app.models import AccountSession
from tests.support.api import get_error
from tests.support.database import dump_database, fetch_rows

INVALID_SESSION = (401, "invalid_session")


async def test_returns_only_the_public_fields(reader):
    account = (await reader.get_account()).json()

    assert account == {
        "id": reader.account_id,
        "authProvider": "email",
        "displayName": None,
        "createdAt": account["createdAt"],
        "premium": False,
        "premiumExpiresAt": None,
    }


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/account"),
        ("DELETE", "/account"),
        ("POST", "/account/purchases"),
        ("POST", "/auth/sign-out"),
    ],
)
async def test_requires_a_session(client, method, path):
    assert get_error(await client.request(method, path)) == INVALID_SESSION


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Basic YTpi", b"Bearer \xe9"])
async def test_rejects_a_malformed_authorization_header(client, header):
    response = await client.get("/account", headers={b"Authorization": header})

    assert get_error(response) == INVALID_SESSION


async def test_rejects_a_real_session_id_signed_with_another_key(reader):
    claims = jwt.decode(reader.session_token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.from_secret("s" * 32))

    response = await replace(reader, session_token=forged_token).get_account()

    assert get_error(response) == INVALID_SESSION


async def test_unused_session_expires_after_a_year(reader, advance_time):
    advance_time(timedelta(days=365))

    assert get_error(await reader.get_account()) == INVALID_SESSION


async def test_use_renews_the_session_under_the_same_token(reader, advance_time):
    advance_time(timedelta(days=300))
    await reader.get_account()
    advance_time(timedelta(days=300))

    assert (await reader.get_account()).status_code == 200


async def test_renews_at_most_once_a_day(reader, services, advance_time):
    [original_session] = await fetch_rows(services, AccountSession)
    advance_time(timedelta(hours=23))

    await reader.get_account()

    [session] = await fetch_rows(services, AccountSession)
    assert session.expires_at == original_session.expires_at


async def test_sign_out_revokes_the_session(reader):
    response = await reader.sign_out()

    assert response.status_code == 204
    assert get_error(await reader.get_account()) == INVALID_SESSION


async def test_sign_out_keeps_the_other_sessions(create_reader):
    phone, tablet = await create_reader("subject"), await create_reader("subject")

    await phone.sign_out()

    assert (await tablet.get_account()).status_code == 200


async def test_deletion_ends_every_session(create_reader):
    phone, tablet = await create_reader("subject"), await create_reader("subject")

    response = await phone.delete_account()

    assert response.status_code == 204
    assert get_error(await phone.get_account()) == INVALID_SESSION
    assert get_error(await tablet.get_account()) == INVALID_SESSION


async def test_deletion_keeps_other_accounts(reader, other_reader):
    await reader.delete_account()

    assert (await other_reader.get_account()).status_code == 200


async def test_deletion_leaves_no_reference_to_the_account(reader, services, app_store):
    await reader.submit_receipt(app_store.sign_transaction(appAccountToken=reader.account_id))

    await reader.delete_account()

    assert reader.account_id not in await dump_database(services)

"""Binding of purchases to accounts, for both stores."""

import asyncio
from dataclasses import replace

import pytest

from app.api.routes import purchases
from tests.support.api import get_error

OWNERSHIP_CONFLICT = (409, "purchase_owned_by_another_account")


@pytest.fixture(params=["appStore", "playStore"])
def store(request):
    return request.param


@pytest.fixture
def create_receipt(store, app_store, play_store):
    def create_receipt(buyer_id=None):
        if store == "appStore":
            return app_store.sign_transaction(appAccountToken=buyer_id)
        identifiers = {"obfuscatedExternalAccountId": buyer_id}
        return play_store.create_subscription(externalAccountIdentifiers=identifiers)

    return create_receipt


@pytest.fixture
async def bound_receipt(reader, store, create_receipt):
    """A receipt that `reader` bought and submitted."""
    receipt = create_receipt(reader.account_id)
    (await reader.submit_receipt(receipt, store)).raise_for_status()
    return receipt


async def test_verified_purchase_grants_premium(reader, store, create_receipt):
    response = await reader.submit_receipt(create_receipt(reader.account_id), store)

    assert response.json()["premium"] is True


async def test_buyer_id_is_case_insensitive(reader, store, create_receipt):
    await reader.submit_receipt(create_receipt(reader.account_id.upper()), store)

    assert await reader.is_premium()


async def test_binds_a_purchase_that_names_no_buyer(reader, store, create_receipt):
    await reader.submit_receipt(create_receipt(), store)

    assert await reader.is_premium()


async def test_rejects_an_unverifiable_receipt(reader, store):
    assert get_error(await reader.submit_receipt("forged", store)) == (400, "invalid_receipt")


async def test_repeated_upload_changes_nothing(reader, store, bound_receipt):
    expected_account = (await reader.get_account()).json()

    assert (await reader.submit_receipt(bound_receipt, store)).json() == expected_account


async def test_refuses_an_unbound_purchase_of_another_buyer(
    reader, other_reader, store, create_receipt
):
    response = await other_reader.submit_receipt(create_receipt(reader.account_id), store)

    assert get_error(response) == OWNERSHIP_CONFLICT


async def test_refuses_a_purchase_bound_to_another_account(
    reader, other_reader, store, create_receipt
):
    receipt = create_receipt()
    await reader.submit_receipt(receipt, store)

    assert get_error(await other_reader.submit_receipt(receipt, store)) == OWNERSHIP_CONFLICT


async def test_restore_moves_the_purchase(reader, other_reader, store, bound_receipt):
    await other_reader.submit_receipt(bound_receipt, store, is_restore=True)

    assert (await reader.is_premium(), await other_reader.is_premium()) == (False, True)


async def test_new_owner_refreshes_a_restored_purchase(other_reader, store, bound_receipt):
    await other_reader.submit_receipt(bound_receipt, store, is_restore=True)

    assert (await other_reader.submit_receipt(bound_receipt, store)).json()["premium"] is True


async def test_buyer_does_not_regain_a_moved_purchase_without_a_restore(
    reader, other_reader, store, bound_receipt
):
    await other_reader.submit_receipt(bound_receipt, store, is_restore=True)

    assert get_error(await reader.submit_receipt(bound_receipt, store)) == OWNERSHIP_CONFLICT


async def test_restores_the_purchase_of_a_deleted_account(
    reader, other_reader, store, bound_receipt
):
    await reader.delete_account()

    await other_reader.submit_receipt(bound_receipt, store, is_restore=True)

    assert await other_reader.is_premium()


@pytest.mark.parametrize("is_restore", [False, True])
async def test_concurrent_claims_make_one_account_premium(
    create_reader, store, create_receipt, is_restore
):
    readers = [await create_reader() for _ in range(8)]
    receipt = create_receipt()

    responses = await asyncio.gather(
        *(reader.submit_receipt(receipt, store, is_restore) for reader in readers)
    )

    assert {response.status_code for response in responses} <= {200, 409}
    assert [await reader.is_premium() for reader in readers].count(True) == 1


async def test_restore_succeeds_while_the_owner_is_being_deleted(
    reader, other_reader, store, bound_receipt
):
    restore, deletion = await asyncio.gather(
        other_reader.submit_receipt(bound_receipt, store, is_restore=True), reader.delete_account()
    )

    assert (restore.json()["premium"], deletion.status_code) == (True, 204)


async def test_limits_receipt_uploads_including_rejected_ones(reader, store, monkeypatch):
    monkeypatch.setattr(purchases, "RECEIPT_LIMIT", replace(purchases.RECEIPT_LIMIT, max_hits=1))
    await reader.submit_receipt("forged", store)

    assert get_error(await reader.submit_receipt("forged", store)) == (429, "rate_limited")

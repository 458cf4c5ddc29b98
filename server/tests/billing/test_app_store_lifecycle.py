from datetime import timedelta

import pytest

from tests.support.api import get_error
from tests.support.app_store import FakeAppStore, post_notification
from tests.support.certificates import CertificateChain

EXPIRED_PERIOD = {"purchase_day": -31, "expiry_day": -1}


@pytest.fixture
async def receipt(reader, app_store):
    """The receipt of an active subscription that is bound to `reader`."""
    receipt = app_store.sign_transaction()
    (await reader.submit_receipt(receipt)).raise_for_status()
    return receipt


@pytest.fixture
async def grace_notification(reader, app_store):
    """An undelivered notification that gives the expired subscription of `reader` 15 days."""
    transaction = app_store.sign_transaction(**EXPIRED_PERIOD)
    await reader.submit_receipt(transaction)
    renewal_info = app_store.sign_renewal_info(grace_expiry_day=15)
    return app_store.sign_notification("DID_FAIL_TO_RENEW", transaction, renewal_info)


async def test_premium_ends_at_the_expiry(reader, receipt, advance_time):
    advance_time(timedelta(days=30))

    assert not await reader.is_premium()


async def test_renewal_extends_premium(client, reader, receipt, app_store):
    renewal = app_store.sign_transaction(purchase_day=30, expiry_day=60)

    await post_notification(client, app_store.sign_notification("DID_RENEW", renewal))

    assert await reader.get_premium_expiry() == app_store.get_time(days=60)


async def test_older_receipt_does_not_undo_a_renewal(reader, receipt, app_store):
    await reader.submit_receipt(app_store.sign_transaction(purchase_day=30, expiry_day=60))

    await reader.submit_receipt(receipt)

    assert await reader.get_premium_expiry() == app_store.get_time(days=60)


async def test_refund_ends_premium(client, reader, receipt, app_store):
    await post_notification(client, app_store.sign_refund())

    assert not await reader.is_premium()


@pytest.mark.parametrize("is_restore", [False, True])
async def test_receipt_from_before_a_refund_grants_nothing(
    client, reader, receipt, app_store, is_restore
):
    await post_notification(client, app_store.sign_refund())

    response = await reader.submit_receipt(receipt, is_restore=is_restore)

    assert response.json()["premium"] is False


async def test_refund_counts_when_it_arrives_before_the_receipt(client, reader, app_store):
    receipt = app_store.sign_transaction()
    await post_notification(client, app_store.sign_refund())

    assert (await reader.submit_receipt(receipt)).json()["premium"] is False


async def test_refund_survives_account_deletion(client, reader, other_reader, receipt, app_store):
    await post_notification(client, app_store.sign_refund())
    await reader.delete_account()

    response = await other_reader.submit_receipt(receipt, is_restore=True)

    assert response.json()["premium"] is False


async def test_refund_of_an_earlier_period_keeps_premium(client, reader, receipt, app_store):
    await post_notification(client, app_store.sign_refund(**EXPIRED_PERIOD))

    assert await reader.is_premium()


async def test_reversed_refund_restores_premium(client, reader, receipt, app_store):
    await post_notification(client, app_store.sign_refund())
    reversal = app_store.sign_notification("REFUND_REVERSED", app_store.sign_transaction())

    await post_notification(client, reversal)

    assert await reader.is_premium()


async def test_refund_keeps_premium_from_another_purchase(
    client, reader, receipt, purchase_token, app_store
):
    await post_notification(client, app_store.sign_refund())

    assert await reader.is_premium()


async def test_grace_period_extends_premium(client, reader, grace_notification, app_store):
    await post_notification(client, grace_notification)

    assert await reader.get_premium_expiry() == app_store.get_time(days=15)


async def test_receipt_uploaded_during_the_grace_period_keeps_premium(
    client, reader, grace_notification, app_store
):
    await post_notification(client, grace_notification)

    await reader.submit_receipt(app_store.sign_transaction(**EXPIRED_PERIOD))

    assert await reader.is_premium()


async def test_late_notification_does_not_reopen_a_grace_period(
    client, reader, grace_notification, app_store
):
    expiry = app_store.sign_notification("EXPIRED", app_store.sign_transaction(**EXPIRED_PERIOD))
    await post_notification(client, expiry)

    await post_notification(client, grace_notification)

    assert not await reader.is_premium()


async def test_accepts_a_notification_without_a_transaction(client, app_store):
    response = await post_notification(client, app_store.sign_notification("TEST"))

    assert response.status_code == 204


async def test_forged_notification_changes_nothing(client, reader, receipt):
    response = await post_notification(client, FakeAppStore(CertificateChain()).sign_refund())

    assert get_error(response) == (400, "invalid_receipt")
    assert await reader.is_premium()


async def test_verifies_the_nested_renewal_info(client, receipt, app_store):
    forged_info = FakeAppStore(CertificateChain()).sign_renewal_info(grace_expiry_day=9999)
    notification = app_store.sign_notification("DID_FAIL_TO_RENEW", receipt, forged_info)

    assert get_error(await post_notification(client, notification)) == (400, "invalid_receipt")

import logging
from contextlib import aclosing
from datetime import timedelta

import pytest

from app.billing.play_store import PlayStoreClient, quote_token
from app.billing.play_sync import enqueue_play_rechecks
from app.billing.reports import InvalidReceiptError
from app.clock import get_current_time
from app.logging_config import configure_logging
from tests.support.api import get_error
from tests.support.database import dump_database

ONE_DAY = timedelta(days=1)


@pytest.fixture
def recheck_after(services, advance_time):
    async def recheck_after(duration):
        advance_time(duration)
        await enqueue_play_rechecks(services)
        await services.job_queue.wait_until_idle()

    return recheck_after


@pytest.mark.parametrize(
    ("state", "expected_premium"),
    [
        ("ACTIVE", True),
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("PENDING", False),
        ("PAUSED", False),
        ("ON_HOLD", False),
        ("EXPIRED", False),
        ("UNSPECIFIED", False),
    ],
)
async def test_state_decides_premium(reader, play_store, state, expected_premium):
    response = await reader.submit_receipt(play_store.create_subscription(state), "playStore")

    assert response.json()["premium"] is expected_premium


@pytest.mark.parametrize("fields", [{"product_id": "app.foxleaf.unknown"}, {"testPurchase": {}}])
async def test_rejects_another_product_or_a_test_purchase(reader, play_store, fields):
    response = await reader.submit_receipt(play_store.create_subscription(**fields), "playStore")

    assert get_error(response) == (400, "invalid_receipt")


async def test_accepts_a_test_purchase_when_configured(settings, play_store):
    settings.accept_sandbox_purchases = True
    token = play_store.create_subscription(testPurchase={})

    async with aclosing(PlayStoreClient(settings, play_store.url, play_store.token_url)) as client:
        report = await client.fetch_subscription(token)

    assert report.grants_access


async def test_acknowledges_a_purchase_once(reader, play_store, purchase_token):
    await reader.submit_receipt(purchase_token, "playStore")

    assert play_store.acknowledged_tokens == [purchase_token]


async def test_does_not_acknowledge_a_pending_purchase(reader, play_store):
    await reader.submit_receipt(play_store.create_subscription("PENDING"), "playStore")

    assert play_store.acknowledged_tokens == []


async def test_failed_acknowledgement_still_grants_premium(reader, play_store):
    play_store.can_acknowledge = False

    response = await reader.submit_receipt(play_store.create_subscription(), "playStore")

    assert response.json()["premium"] is True


async def test_recheck_repeats_a_failed_acknowledgement(reader, play_store, recheck_after):
    token = play_store.create_subscription()
    play_store.can_acknowledge = False
    await reader.submit_receipt(token, "playStore")
    play_store.can_acknowledge = True

    await recheck_after(timedelta(minutes=5))

    assert play_store.acknowledged_tokens == [token]


async def test_recheck_grants_a_pending_purchase_once_paid(reader, play_store, recheck_after):
    token = play_store.create_subscription("PENDING")
    await reader.submit_receipt(token, "playStore")
    play_store.update_subscription(token, "ACTIVE", get_current_time() + timedelta(days=30))

    await recheck_after(ONE_DAY)

    assert await reader.is_premium()


async def test_recheck_at_the_expiry_finds_a_renewal(
    reader, play_store, purchase_token, recheck_after
):
    await recheck_after(timedelta(days=29, hours=23))
    renewed_expiry = get_current_time() + timedelta(days=30)
    play_store.update_subscription(purchase_token, "ACTIVE", renewed_expiry)

    await recheck_after(timedelta(hours=1))

    assert await reader.get_premium_expiry() == renewed_expiry


async def test_daily_recheck_finds_a_refund(reader, play_store, purchase_token, recheck_after):
    play_store.update_subscription(purchase_token, "EXPIRED", get_current_time())

    await recheck_after(ONE_DAY)

    assert not await reader.is_premium()


@pytest.mark.parametrize("is_restore", [False, True])
async def test_token_of_a_refunded_purchase_grants_nothing(
    reader, play_store, purchase_token, is_restore
):
    play_store.update_subscription(purchase_token, "EXPIRED", get_current_time())

    response = await reader.submit_receipt(purchase_token, "playStore", is_restore)

    assert response.json()["premium"] is False


async def test_does_not_recheck_before_a_day(play_store, purchase_token, recheck_after):
    await recheck_after(ONE_DAY)
    play_store.lookup_count = 0

    await recheck_after(timedelta(hours=23))

    assert play_store.lookup_count == 0


async def test_stops_rechecking_an_expired_subscription(play_store, purchase_token, recheck_after):
    play_store.update_subscription(purchase_token, "EXPIRED")
    await recheck_after(ONE_DAY)
    play_store.lookup_count = 0

    await recheck_after(timedelta(days=10))

    assert play_store.lookup_count == 0


async def test_stops_rechecking_a_discarded_token(play_store, purchase_token, recheck_after):
    del play_store.subscriptions[purchase_token]
    await recheck_after(timedelta(days=100))
    play_store.lookup_count = 0

    await recheck_after(timedelta(days=10))

    assert play_store.lookup_count == 0


async def test_rejected_recheck_keeps_the_paid_period(
    reader, play_store, purchase_token, recheck_after
):
    play_store.error_status = 404

    await recheck_after(ONE_DAY)

    assert await reader.is_premium()


async def test_plan_change_ends_the_previous_purchase(
    reader, other_reader, play_store, purchase_token
):
    new_token = play_store.create_subscription(linkedPurchaseToken=purchase_token)

    await other_reader.submit_receipt(new_token, "playStore")

    assert (await reader.is_premium(), await other_reader.is_premium()) == (False, True)


async def test_superseded_token_grants_nothing_when_uploaded_later(
    reader, other_reader, play_store
):
    old_token = play_store.create_subscription()
    new_token = play_store.create_subscription(linkedPurchaseToken=old_token)
    await reader.submit_receipt(new_token, "playStore")

    response = await other_reader.submit_receipt(old_token, "playStore")

    assert response.json()["premium"] is False


async def test_pending_plan_change_keeps_the_previous_purchase(reader, play_store, purchase_token):
    new_token = play_store.create_subscription("PENDING", linkedPurchaseToken=purchase_token)

    response = await reader.submit_receipt(new_token, "playStore")

    assert response.json()["premium"] is True


@pytest.mark.parametrize("error_status", [401, 403, 429, 500])
async def test_api_failure_is_not_an_invalid_receipt(reader, play_store, error_status):
    play_store.error_status = error_status

    response = await reader.submit_receipt(play_store.create_subscription(), "playStore")

    assert get_error(response) == (503, "service_unavailable")


async def test_failure_log_omits_the_token(reader, play_store, caplog):
    configure_logging()
    caplog.set_level(logging.WARNING, "uvicorn.access")  # The request log of the fake store.
    caplog.set_level(logging.INFO)
    token = play_store.create_subscription()
    play_store.error_status = 500

    await reader.submit_receipt(token, "playStore")

    assert "HTTP 500" in caplog.text
    assert token not in caplog.text


async def test_stores_the_token_encrypted(services, purchase_token):
    assert purchase_token not in await dump_database(services)


def test_token_stays_one_path_segment():
    assert quote_token("../a?b#c:revoke") == "..%2Fa%3Fb%23c%3Arevoke"


@pytest.mark.parametrize("token", [".", "..", pytest.param("a" * 2049, id="oversized")])
def test_rejects_a_token_that_cannot_be_a_path_segment(token):
    with pytest.raises(InvalidReceiptError):
        quote_token(token)

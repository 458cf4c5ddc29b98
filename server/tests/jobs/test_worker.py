"""The arq worker, with real Redis and a local SMTP server."""

import json
import logging
from datetime import timedelta

import pytest

from app.jobs.queue import JobName
from app.models import EmailChallenge
from tests.support.api import EMAIL, get_error, request_code, verify_code, wait_until
from tests.support.database import fetch_rows
from tests.support.jobs import list_queue_keys, open_queued_services, run_worker
from tests.support.proxy import open_redis_proxy
from tests.support.readers import build_reader


@pytest.fixture
def settings(settings, postgres_proxy):
    settings.database_url = postgres_proxy.rewrite_url(settings.database_url)
    return settings


@pytest.fixture
async def redis_proxy(settings, redis):
    async with open_redis_proxy(settings.redis_url) as proxy:
        settings.redis_url = proxy.rewrite_url(settings.redis_url)
        yield proxy


@pytest.fixture
async def services(services, settings, redis_proxy, smtp_server):
    await smtp_server.start_listening()
    async with open_queued_services(settings, services) as queued_services:
        yield queued_services


@pytest.fixture
def wait_for_log(caplog):
    caplog.set_level(logging.INFO, "arq")
    caplog.set_level(logging.INFO, "app")
    return lambda text: wait_until(lambda: text in caplog.text)


async def test_mails_a_code_that_signs_in(client, services, smtp_server):
    async with run_worker(services):
        await request_code(client)
        code = await smtp_server.wait_for_code()

    assert (await verify_code(client, code)).status_code == 200


async def test_redis_holds_only_the_challenge_id(client, services, settings, redis):
    await request_code(client)

    [challenge] = await fetch_rows(services, EmailChallenge)
    [job_key] = [key for key in await list_queue_keys(redis, settings) if b"arq:job:" in key]
    job = json.loads(await redis.get(job_key))
    assert (job["a"], job["k"]) == ([str(challenge.id)], {})


async def test_code_is_queued_ahead_of_a_backlog(client, services, settings, redis):
    await services.job_queue.enqueue_job(JobName.RECHECK_PLAY_PURCHASE, "purchase-1")

    await request_code(client)

    first_job_id, _ = await redis.zrange(settings.job_queue_name, 0, -1)
    assert JobName.SEND_EMAIL_CODE in first_job_id.decode()


async def test_queues_a_repeated_job_once(services, settings, redis):
    await services.job_queue.enqueue_job(JobName.RECHECK_PLAY_PURCHASE, "purchase-1")
    await services.job_queue.enqueue_job(JobName.RECHECK_PLAY_PURCHASE, "purchase-1")

    assert await redis.zcard(settings.job_queue_name) == 1


async def test_log_omits_the_code_and_the_address(
    client, services, smtp_server, caplog, wait_for_log
):
    async with run_worker(services):
        await request_code(client)
        await wait_for_log("send_email_code ●")

    assert await smtp_server.wait_for_code() not in caplog.text
    assert EMAIL not in caplog.text


async def test_delivers_after_an_smtp_outage(client, services, smtp_server, wait_for_log):
    smtp_server.stop_listening()
    await request_code(client)

    async with run_worker(services):
        await wait_for_log("failed on try 1: SMTP failed")
        await smtp_server.start_listening()
        code = await smtp_server.wait_for_code()

    assert (await verify_code(client, code)).status_code == 200


async def test_delivers_after_a_postgresql_outage(
    client, services, smtp_server, postgres_proxy, wait_for_log
):
    await request_code(client)
    [challenge] = await fetch_rows(services, EmailChallenge)
    postgres_proxy.stop_forwarding()

    async with run_worker(services):
        await wait_for_log(f"{challenge.id} failed on try 1")
        await postgres_proxy.start_forwarding()
        code = await smtp_server.wait_for_code()

    assert (await verify_code(client, code)).status_code == 200


async def test_redis_outage_refuses_a_code_request(client, redis_proxy):
    redis_proxy.stop_forwarding()

    assert get_error(await request_code(client)) == (503, "service_unavailable")


async def test_immediate_retry_after_a_redis_outage_gets_a_code(
    client, services, smtp_server, redis_proxy, wait_for_log
):
    async with run_worker(services):
        await wait_for_log("purge_expired_rows ●")
        redis_proxy.stop_forwarding()
        await request_code(client)
        await wait_for_log("Redis is unavailable")
        await redis_proxy.start_forwarding()

        (await request_code(client)).raise_for_status()
        code = await smtp_server.wait_for_code()

    assert (await verify_code(client, code)).status_code == 200


async def test_does_not_mail_an_expired_challenge(
    client, services, smtp_server, advance_time, wait_for_log
):
    await request_code(client)
    advance_time(timedelta(minutes=10))

    async with run_worker(services):
        await wait_for_log("send_email_code ●")

    assert smtp_server.messages == []


async def test_revokes_the_apple_token_of_an_account_deleted_during_outages(
    client, services, apple, redis_proxy, wait_for_log
):
    reader = build_reader(client, await apple.sign_in(client))
    apple.is_available = False
    redis_proxy.stop_forwarding()
    (await reader.delete_account()).raise_for_status()
    await redis_proxy.start_forwarding()

    async with run_worker(services):
        await wait_for_log("Apple token revocation returned HTTP 503")
        apple.is_available = True
        await wait_for_log("revoke_apple_token ●")

    assert apple.revoked_refresh_tokens == apple.issued_refresh_tokens


async def test_rechecks_a_play_subscription_after_an_outage(
    services, reader, play_store, purchase_token, advance_time, wait_for_log
):
    play_store.update_subscription(purchase_token, "EXPIRED")
    play_store.error_status = 503
    advance_time(timedelta(days=1))

    async with run_worker(services):
        await wait_for_log("lookup returned HTTP 503")
        play_store.error_status = None
        await wait_for_log("recheck_play_purchase ●")

    assert not await reader.is_premium()

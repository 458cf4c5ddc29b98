"""Fixtures for tests of the real queue and worker. They are skipped without REDIS_URL."""

from contextlib import asynccontextmanager
from dataclasses import replace

import pytest
from redis.asyncio import Redis

from app.background_tasks import run_background_task
from app.jobs.queue import RedisJobQueue, create_redis_client
from app.mail.smtp import SmtpMailer
from app.worker import process_jobs
from tests.support.environment import REDIS_URL


async def list_queue_keys(redis, settings):
    return [key async for key in redis.scan_iter(f"*{settings.job_queue_name}*")]


@pytest.fixture
async def redis(settings):
    if not REDIS_URL:
        pytest.skip("REDIS_URL is not set")
    async with Redis.from_url(REDIS_URL) as redis:
        yield redis
        for key in await list_queue_keys(redis, settings):
            await redis.delete(key)


@asynccontextmanager
async def open_queued_services(settings, services):
    """Yield `services` with the Redis queue and the SMTP mailer."""
    redis = create_redis_client(settings)
    try:
        yield replace(services, job_queue=RedisJobQueue(redis), mailer=SmtpMailer(settings))
    finally:
        await redis.connection_pool.disconnect()


def run_worker(services):
    return run_background_task(process_jobs(services.settings, services))

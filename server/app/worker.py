"""The production entry point of the background worker: `python -m app.worker`."""

import asyncio
import logging
import signal
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import Any

from arq import Retry, Worker, cron, func
from arq.typing import WorkerCoroutine
from redis import RedisError

from app.background_tasks import run_background_task
from app.config import ProductionSettings, load_settings
from app.database import DATABASE_OUTAGE_ERRORS
from app.errors import UpstreamError
from app.jobs.queue import create_redis_client
from app.jobs.registry import PERIODIC_JOBS, QUEUED_JOBS
from app.logging_config import configure_logging
from app.production import open_production_services
from app.services import Services

JOB_TIMEOUT_SECONDS = 60
# With the backoff below, the tries span the ten minutes that an email code is valid.
MAX_JOB_TRIES = 15
MAX_RETRY_DELAY_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.2
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def create_arq_coroutine(
    job: Callable[..., Awaitable[None]], services: Services
) -> WorkerCoroutine:
    """Adapt `job` to arq, and retry it with exponential backoff after an outage."""

    async def run_job(ctx: dict[Any, Any], *args: Any, **kwargs: Any) -> None:
        try:
            await job(services, *args, **kwargs)
        except (UpstreamError, *DATABASE_OUTAGE_ERRORS) as error:
            logger.warning("Job %s failed on try %d: %s", ctx["job_id"], ctx["job_try"], error)
            raise Retry(defer=min(2 ** (ctx["job_try"] - 1), MAX_RETRY_DELAY_SECONDS)) from error

    return run_job


def create_worker(settings: ProductionSettings, services: Services) -> Worker:
    redis = create_redis_client(settings)
    return Worker(
        functions=[
            func(create_arq_coroutine(job, services), name=name)
            for name, job in QUEUED_JOBS.items()
        ],
        cron_jobs=[
            cron(
                create_arq_coroutine(job, services),
                # arq derives the job's Redis key from this name, without the queue name.
                name=f"{settings.job_queue_name}:{job.__name__}",
                run_at_startup=True,
            )
            for job in PERIODIC_JOBS
        ],
        redis_pool=redis,
        queue_name=settings.job_queue_name,
        job_serializer=redis.job_serializer,
        job_deserializer=redis.job_deserializer,
        job_timeout=JOB_TIMEOUT_SECONDS,
        max_jobs=settings.database_pool_size,
        max_tries=MAX_JOB_TRIES,
        poll_delay=POLL_INTERVAL_SECONDS,
        keep_result=0,
        handle_signals=False,
    )


async def process_jobs(settings: ProductionSettings, services: Services) -> None:
    """Run until cancelled. An arq worker stops when it loses Redis, so it is then replaced."""
    while True:
        worker = create_worker(settings, services)
        try:
            await worker.async_run()
        except RedisError as error:
            logger.warning("Redis is unavailable, reconnecting: %s", error)
        finally:
            with suppress(RedisError):
                await worker.close()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def run_worker(settings: ProductionSettings) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
    async with (
        open_production_services(settings) as services,
        run_background_task(process_jobs(settings, services)) as task,
    ):
        task.add_done_callback(lambda _: stop_event.set())
        await stop_event.wait()


if __name__ == "__main__":
    configure_logging()
    asyncio.run(run_worker(load_settings(ProductionSettings)))

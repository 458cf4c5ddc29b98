import json
from datetime import timedelta
from enum import StrEnum, auto
from typing import Any

from arq import ArqRedis
from redis import RedisError
from redis.asyncio import ConnectionPool

from app.clock import get_current_time
from app.config import ProductionSettings
from app.errors import UpstreamError

REDIS_TIMEOUT_SECONDS = 2
# arq starts jobs in order of due time. Backdating puts a sign-in code ahead of any backlog.
EMAIL_JOB_BACKDATING = timedelta(hours=1)


class JobName(StrEnum):
    SEND_EMAIL_CODE = auto()
    REVOKE_APPLE_TOKEN = auto()
    RECHECK_PLAY_PURCHASE = auto()


def serialize_job(job: dict[str, Any]) -> bytes:
    # arq puts an exception object in the result of a failed job.
    return json.dumps(job, default=repr).encode()


def create_redis_client(settings: ProductionSettings) -> ArqRedis:
    """Create a client that connects on first use, so that the API starts during an outage."""
    # redis-py 5 accepts a certificate for any host name by default.
    tls_options = {"ssl_check_hostname": True} if settings.redis_url.startswith("rediss:") else {}
    connection_pool = ConnectionPool.from_url(
        settings.redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        **tls_options,
    )
    return ArqRedis(
        connection_pool,
        job_serializer=serialize_job,
        job_deserializer=json.loads,
        default_queue_name=settings.job_queue_name,
    )


class RedisJobQueue:
    def __init__(self, redis: ArqRedis) -> None:
        self._redis = redis

    async def enqueue_job(self, name: JobName, row_id: str) -> None:
        """Queue the job unless it is already queued.

        arq stores and logs arguments, so a job gets only a row ID and reads the rest itself.
        """
        job_id = f"{self._redis.default_queue_name}:{name}:{row_id}"
        due_at = get_current_time()
        if name is JobName.SEND_EMAIL_CODE:
            due_at -= EMAIL_JOB_BACKDATING
        try:
            await self._redis.enqueue_job(name, row_id, _job_id=job_id, _defer_until=due_at)
        except RedisError as error:
            raise UpstreamError(f"Queueing {name} in Redis failed: {error}") from error

import asyncio
from contextlib import suppress

import pytest

from app.background_tasks import run_background_task


async def test_stops_a_task_that_swallows_a_cancellation(monkeypatch):
    monkeypatch.setattr("app.background_tasks.CANCEL_RETRY_SECONDS", 0)

    async def swallow_one_cancellation():
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()
        await asyncio.Event().wait()

    async with run_background_task(swallow_one_cancellation()) as task:
        await asyncio.sleep(0)

    assert task.cancelled()


async def test_raises_the_error_of_a_failed_task():
    async def raise_error():
        raise RuntimeError("task failed")

    with pytest.raises(RuntimeError, match="task failed"):
        async with run_background_task(raise_error()):
            await asyncio.sleep(0)

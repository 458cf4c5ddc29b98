import asyncio
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager, suppress

CANCEL_RETRY_SECONDS = 2


@asynccontextmanager
async def run_background_task(
    coroutine: Coroutine[None, None, None],
) -> AsyncIterator[asyncio.Task[None]]:
    """Run `coroutine` while the context is open, and cancel it on exit."""
    task = asyncio.create_task(coroutine)
    try:
        yield task
    finally:
        # Python 3.11's `asyncio.wait_for`, which redis-py uses, can swallow a cancellation.
        while task.cancel():
            await asyncio.wait([task], timeout=CANCEL_RETRY_SECONDS)
        with suppress(asyncio.CancelledError):
            task.result()

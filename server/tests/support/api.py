import asyncio
from contextlib import asynccontextmanager, nullcontext

import httpx2

from app.application import create_app

EMAIL = "reader@example.com"
WAIT_TIMEOUT_SECONDS = 60


@asynccontextmanager
async def open_app_client(app, client_host="127.0.0.1"):
    """Yield an HTTP client that calls `app` in process, as if from `client_host`."""
    transport = httpx2.ASGITransport(app, client=(client_host, 50000))
    async with (
        app.router.lifespan_context(app),
        httpx2.AsyncClient(transport=transport, base_url="http://test") as client,
    ):
        yield client


def open_client(services, **options):
    return open_app_client(create_app(nullcontext(services)), **options)


def get_error(response):
    return response.status_code, response.json().get("code")


async def request_code(client, email=EMAIL):
    return await client.post("/auth/email/request", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/email/verify", json={"email": email, "code": code})


async def wait_until(predicate):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110 (the predicate has no event to wait for)
            await asyncio.sleep(0.02)

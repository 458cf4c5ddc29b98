"""Loopback servers that run in the test's event loop."""

import asyncio
import socket
from contextlib import asynccontextmanager, nullcontext
from uuid import uuid4

import pytest
import uvicorn
from starlette.applications import Starlette

from app.accounts.changes import publish_account_change
from app.application import create_app
from tests.support.api import wait_until


@asynccontextmanager
async def serve_app(app):
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, access_log=False))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


@pytest.fixture(scope="session")
async def mount_app():
    """Return a function that serves an ASGI app over HTTP and returns its base URL."""
    root_app = Starlette()
    async with serve_app(root_app) as root_url:

        def mount_app(app):
            prefix = f"/{uuid4().hex}"
            root_app.mount(prefix, app)
            return root_url + prefix

        yield mount_app


async def wait_until_listening(change_listener, services):
    """Wait for the first LISTEN, which makes every open WebSocket reload its account."""
    account_id = uuid4()
    with change_listener.subscribe_to_account(account_id) as change_event:
        async with services.open_database() as database:
            await publish_account_change(database, account_id)
            await database.commit()
        await wait_until(change_event.is_set)


@pytest.fixture
async def server_url(services):
    """The URL of a second instance of the API. It gets changes from `client` via PostgreSQL."""
    app = create_app(nullcontext(services))
    async with serve_app(app) as url:
        await wait_until_listening(app.state.change_listener, services)
        yield url

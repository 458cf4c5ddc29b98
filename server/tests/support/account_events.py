import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from websockets import ConnectionClosed, connect

from tests.support.api import WAIT_TIMEOUT_SECONDS


def connect_to_events(server_url):
    return connect(f"{server_url.replace('http', 'ws', 1)}/account/events", proxy=None)


@asynccontextmanager
async def subscribe_to_events(server_url, session_token):
    async with connect_to_events(server_url) as websocket:
        await websocket.send(json.dumps({"sessionToken": session_token}))
        yield websocket


async def receive_event(websocket):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())


async def receive_close_code(websocket):
    """Return the close code, and fail if another event arrives first."""
    with pytest.raises(ConnectionClosed):
        await receive_event(websocket)
    return websocket.close_code

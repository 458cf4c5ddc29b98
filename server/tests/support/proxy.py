import asyncio
from contextlib import asynccontextmanager, suppress
from functools import partial

import psycopg
import pytest
from sqlalchemy import make_url


class TcpProxy:
    """Forwards a loopback port to a service. Stopping it is an outage for its clients alone."""

    def __init__(self, connect_to_service):
        self.port = 0
        self._connect_to_service = connect_to_service
        self._writers = []

    async def start_forwarding(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    def stop_forwarding(self):
        self._server.close()
        while self._writers:
            self._writers.pop().transport.abort()

    def rewrite_url(self, service_url):
        url = make_url(service_url).difference_update_query(["host", "port"])
        return url.set(host="127.0.0.1", port=self.port).render_as_string(hide_password=False)

    async def _forward_connection(self, client_reader, client_writer):
        self._writers.append(client_writer)
        service_reader, service_writer = await self._connect_to_service()
        await asyncio.gather(
            copy_stream(client_reader, service_writer), copy_stream(service_reader, client_writer)
        )


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65536):
            writer.write(chunk)
    writer.close()


@asynccontextmanager
async def open_proxy(connect_to_service):
    proxy = TcpProxy(connect_to_service)
    await proxy.start_forwarding()
    try:
        yield proxy
    finally:
        proxy.stop_forwarding()


def open_redis_proxy(redis_url):
    url = make_url(redis_url)
    return open_proxy(partial(asyncio.open_connection, url.host, url.port or 6379))


@pytest.fixture
async def postgres_proxy(database_url):
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    if host.startswith("/"):
        connect_to_service = partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}")
    else:
        connect_to_service = partial(asyncio.open_connection, host, port)
    async with open_proxy(connect_to_service) as proxy:
        yield proxy

"""Shared fixtures. Each run has its own database, and each test starts with empty tables."""

from contextlib import nullcontext

import httpx2
import pytest
from sqlmodel import SQLModel

from app.application import create_app
from dev.application import open_dev_services
from dev.database import create_temporary_database
from dev.settings import DevSettings


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("foxleaf_test") as url:
        yield url


@pytest.fixture
async def services(database_url):
    async with open_dev_services(DevSettings(database_url=database_url)) as services:
        async with services.engine.begin() as connection:
            for table in reversed(SQLModel.metadata.sorted_tables):
                await connection.execute(table.delete())
        yield services


@pytest.fixture
async def client(services):
    app = create_app(nullcontext(services))
    async with (
        app.router.lifespan_context(app),
        httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://test") as client,
    ):
        yield client

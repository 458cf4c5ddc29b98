"""Shared fixtures. Each run has its own database, and each test starts with empty tables.

`services` holds the production clients for Apple and Google, pointed at local fakes. It runs
jobs in process and records mail; `tests/support/jobs.py` adds real Redis and SMTP.
"""

from contextlib import aclosing
from uuid import uuid4

import pytest

from app.auth.apple import AppleSignInClient
from app.auth.google import GoogleSignInClient
from app.billing.app_store import AppStoreVerifier
from app.billing.play_store import PlayStoreClient
from app.clock import get_current_time
from app.config import ProductionSettings
from app.database import create_database_engine
from app.keyring import Keyring
from app.services import Services
from dev.database import create_temporary_database
from dev.stand_ins import InProcessJobQueue, LoggingMailer
from tests.support.api import WAIT_TIMEOUT_SECONDS, open_client
from tests.support.database import delete_all_rows
from tests.support.environment import build_environment

pytest_plugins = [
    "tests.support.app_store",
    "tests.support.identity_providers",
    "tests.support.jobs",
    "tests.support.play_store",
    "tests.support.proxy",
    "tests.support.readers",
    "tests.support.servers",
    "tests.support.smtp",
]

# Shorter than `WAIT_TIMEOUT_SECONDS`, so that a retry fits in one wait.
OPERATION_TIMEOUT_SECONDS = 20


@pytest.fixture(autouse=True)
def extend_timeouts(monkeypatch):
    """Replace the production timeouts, which a busy machine exceeds without any outage."""
    timeouts = {
        "app.auth.apple.UPSTREAM_TIMEOUT_SECONDS": OPERATION_TIMEOUT_SECONDS,
        "app.auth.identity_tokens.UPSTREAM_TIMEOUT_SECONDS": OPERATION_TIMEOUT_SECONDS,
        "app.billing.play_store.UPSTREAM_TIMEOUT_SECONDS": OPERATION_TIMEOUT_SECONDS,
        "app.database.CONNECT_TIMEOUT_SECONDS": OPERATION_TIMEOUT_SECONDS,
        "app.database.POOL_TIMEOUT_SECONDS": WAIT_TIMEOUT_SECONDS,
        "app.database.STATEMENT_TIMEOUT_MILLISECONDS": OPERATION_TIMEOUT_SECONDS * 1000,
        "app.jobs.queue.REDIS_TIMEOUT_SECONDS": OPERATION_TIMEOUT_SECONDS,
    }
    for name, timeout in timeouts.items():
        monkeypatch.setattr(name, timeout)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("foxleaf_test") as url:
        yield url


@pytest.fixture
def environment(database_url, monkeypatch):
    """A complete production environment, with a queue name that no other test uses."""
    variables = build_environment(database_url, queue_name=f"foxleaf-test-{uuid4().hex}")
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
def settings(environment):
    return ProductionSettings()


@pytest.fixture
async def engine(settings):
    engine = create_database_engine(settings)
    await delete_all_rows(engine)
    yield engine
    await engine.dispose()


@pytest.fixture
async def services(settings, engine, apple, google, app_store, play_store):
    play_store_client = PlayStoreClient(settings, play_store.url, play_store.token_url)
    services = Services(
        settings=settings,
        engine=engine,
        keyring=Keyring(settings),
        job_queue=InProcessJobQueue(lambda: services),
        mailer=LoggingMailer(),
        apple_sign_in=AppleSignInClient(settings, apple.url),
        google_sign_in=GoogleSignInClient(settings, f"{google.url}/auth/keys"),
        app_store=AppStoreVerifier(settings, app_store.chain.root_fingerprint),
        play_store=play_store_client,
    )
    async with aclosing(play_store_client):
        yield services
        await services.job_queue.wait_until_idle()


@pytest.fixture
async def client(services):
    async with open_client(services) as client:
        yield client


@pytest.fixture
def advance_time(time_machine):
    """Return a function that moves the wall clock forward by a timedelta."""
    return lambda duration: time_machine.move_to(get_current_time() + duration)

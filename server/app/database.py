import psycopg
from sqlalchemy import URL, exc, func, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.config import CoreSettings

DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

# Every timeout is below the app's 10 s request timeout, so that an outage is reported as a 503.
CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 3
STATEMENT_TIMEOUT_MILLISECONDS = 5000

KEEPALIVE_IDLE_SECONDS = 30


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


async def open_connection(database_url: str) -> psycopg.AsyncConnection:
    return await psycopg.AsyncConnection.connect(
        database_url,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        tcp_user_timeout=STATEMENT_TIMEOUT_MILLISECONDS,
        options=f"-c statement_timeout={STATEMENT_TIMEOUT_MILLISECONDS}",
    )


def create_database_engine(settings: CoreSettings) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(settings.database_url),
        async_creator=lambda: open_connection(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
    )


async def acquire_advisory_lock(database: AsyncSession, key: str) -> None:
    """Lock `key` until the transaction ends. Unlike a row lock, this needs no existing row."""
    await database.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))

"""Connects the API and the worker to the real external services."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI

from app.application import create_app
from app.auth.apple import AppleSignInClient
from app.auth.google import GoogleSignInClient
from app.billing.app_store import AppStoreVerifier
from app.billing.play_store import PlayStoreClient
from app.config import ProductionSettings, load_settings
from app.database import create_database_engine
from app.jobs.queue import RedisJobQueue, create_redis_client
from app.keyring import Keyring
from app.logging_config import configure_logging
from app.mail.smtp import SmtpMailer
from app.services import Services


@asynccontextmanager
async def open_production_services(settings: ProductionSettings) -> AsyncIterator[Services]:
    async with AsyncExitStack() as exit_stack:
        engine = create_database_engine(settings)
        exit_stack.push_async_callback(engine.dispose)
        redis = create_redis_client(settings)
        exit_stack.push_async_callback(redis.connection_pool.disconnect)
        play_store = PlayStoreClient(settings)
        exit_stack.push_async_callback(play_store.aclose)
        yield Services(
            settings=settings,
            engine=engine,
            keyring=Keyring(settings),
            job_queue=RedisJobQueue(redis),
            mailer=SmtpMailer(settings),
            apple_sign_in=AppleSignInClient(settings),
            google_sign_in=GoogleSignInClient(settings),
            app_store=AppStoreVerifier(settings),
            play_store=play_store,
        )


def create_production_app() -> FastAPI:
    configure_logging()
    return create_app(open_production_services(load_settings(ProductionSettings)))

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.application import create_app
from app.config import CoreSettings, load_settings
from app.database import create_database_engine
from app.keyring import Keyring
from app.logging_config import configure_logging
from app.models import Store
from app.services import Services
from dev.settings import DevSettings
from dev.stand_ins import (
    InProcessJobQueue,
    LoggingMailer,
    PermissiveAppleSignIn,
    PermissiveGoogleSignIn,
    SentEmail,
    UnsignedReceiptStore,
)

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


@asynccontextmanager
async def open_dev_services(settings: CoreSettings) -> AsyncIterator[Services]:
    services: Services = Services(
        settings=settings,
        engine=create_database_engine(settings),
        keyring=Keyring(settings),
        job_queue=InProcessJobQueue(lambda: services),
        mailer=LoggingMailer(),
        apple_sign_in=PermissiveAppleSignIn(),
        google_sign_in=PermissiveGoogleSignIn(),
        app_store=UnsignedReceiptStore(Store.APP_STORE),
        play_store=UnsignedReceiptStore(Store.PLAY_STORE),
    )
    try:
        yield services
    finally:
        await services.engine.dispose()


def create_dev_app() -> FastAPI:
    configure_logging()
    app = create_app(open_dev_services(load_settings(DevSettings)))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )

    @app.get("/dev/emails", include_in_schema=False)
    async def list_sent_emails() -> list[SentEmail]:
        await app.state.services.job_queue.wait_until_idle()
        return list(app.state.services.mailer.sent_emails)

    return app

import logging
from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager

import uvicorn
from fastapi import FastAPI

from app.accounts.changes import listen_for_account_changes
from app.api.body_limit import BodyLimitMiddleware
from app.api.error_handlers import register_error_handlers
from app.api.router import api_router
from app.logging_config import configure_logging
from app.services import Services

MAX_WEBSOCKET_MESSAGE_BYTES = 4096

logger = logging.getLogger(__name__)


def create_app(services_context: AbstractAsyncContextManager[Services]) -> FastAPI:
    """Build the API. `services_context` is entered at startup and exited at shutdown."""

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with (
            services_context as services,
            listen_for_account_changes(services.settings.database_url) as change_listener,
        ):
            app.state.services = services
            app.state.change_listener = change_listener
            yield

    app = FastAPI(
        title="Foxleaf API",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    app.include_router(api_router)
    return app


def run_server(app_factory: str, host: str, port: int) -> None:
    configure_logging()
    logger.info("Starting the server on http://%s:%d", host, port)
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        # The access log, and the INFO line for each WebSocket, would record client addresses.
        access_log=False,
        log_level=logging.WARNING,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )

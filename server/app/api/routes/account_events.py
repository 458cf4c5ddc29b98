import asyncio
from contextlib import suppress
from typing import NoReturn
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from app.accounts.sessions import authenticate_session
from app.api.dependencies import ChangeListenerDep, ServicesDep
from app.api.schemas import (
    AccountDeletedEvent,
    AccountEventsRequest,
    AccountResponse,
    AccountUpdatedEvent,
)
from app.clock import get_current_time
from app.database import DATABASE_OUTAGE_ERRORS
from app.errors import ApiError, ErrorCode
from app.models import Account
from app.services import Services

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
INVALID_SESSION_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/account/events")
async def stream_account_events(
    websocket: WebSocket, services: ServicesDep, change_listener: ChangeListenerDep
) -> None:
    """Push the account's changes. The token comes in a message, because proxies log URLs."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            session_token = await receive_session_token(websocket)
            account = await load_account(services, session_token)
            with change_listener.subscribe_to_account(account.id) as change_event:
                await send_events(websocket, services, session_token, account.id, change_event)
        except ApiError:
            await websocket.close(INVALID_SESSION_CLOSE_CODE)
        except (TimeoutError, *DATABASE_OUTAGE_ERRORS):
            # The app signs out on 4401, which a slow network or an outage must not cause.
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message. `WebSocket.receive_text` raises KeyError on a binary one."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_session_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(FIRST_MESSAGE_TIMEOUT_SECONDS):
        text = await receive_text(websocket)
    try:
        return AccountEventsRequest.model_validate_json(text).session_token
    except ValidationError as error:
        raise ApiError(ErrorCode.INVALID_SESSION, "The message has no sessionToken") from error


async def load_account(services: Services, session_token: str) -> AccountResponse:
    async with services.open_database() as database:
        session = await authenticate_session(database, services.keyring, session_token)
        return AccountResponse.model_validate(session.account)


async def is_account_deleted(services: Services, account_id: UUID) -> bool:
    async with services.open_database() as database:
        return await database.get(Account, account_id) is None


async def send_events(
    websocket: WebSocket,
    services: Services,
    session_token: str,
    account_id: UUID,
    change_event: asyncio.Event,
) -> NoReturn:
    sent_account = None
    while True:
        change_event.clear()
        try:
            account = await load_account(services, session_token)
        except ApiError:
            if await is_account_deleted(services, account_id):
                await websocket.send_text(AccountDeletedEvent().model_dump_json())
            raise
        if account != sent_account:
            event = AccountUpdatedEvent(account=account)
            await websocket.send_text(event.model_dump_json(by_alias=True))
            sent_account = account
        await wait_for_change(websocket, change_event, account)


async def wait_for_change(
    websocket: WebSocket, change_event: asyncio.Event, account: AccountResponse
) -> None:
    """Return on a notification or at the premium expiry. Raise if the client disconnects."""
    timeout_seconds = None
    if account.premium and account.premium_expires_at:
        timeout_seconds = (account.premium_expires_at - get_current_time()).total_seconds()
    tasks = [
        asyncio.create_task(change_event.wait()),
        asyncio.create_task(discard_messages(websocket)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(
            tasks, timeout=timeout_seconds, return_when=asyncio.FIRST_COMPLETED
        )
        await asyncio.gather(*finished_tasks)
    finally:
        for task in tasks:
            task.cancel()


async def discard_messages(websocket: WebSocket) -> NoReturn:
    while True:
        await receive_text(websocket)

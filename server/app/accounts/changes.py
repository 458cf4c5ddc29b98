"""Signals account changes between processes with PostgreSQL's LISTEN and NOTIFY.

A notification carries only the account ID. Subscribers read the current state from the
database, so duplicated or merged notifications are harmless.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.background_tasks import run_background_task
from app.database import open_connection

CHANNEL = "account_changes"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def publish_account_change(database: AsyncSession, account_id: UUID) -> None:
    """Notify the account's subscribers when the caller's transaction commits."""
    await database.exec(select(func.pg_notify(CHANNEL, str(account_id))))


class AccountChangeListener:
    def __init__(self) -> None:
        self._subscribers: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_account(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account may have changed."""
        change_event = asyncio.Event()
        subscribers = self._subscribers.setdefault(str(account_id), set())
        subscribers.add(change_event)
        try:
            yield change_event
        finally:
            subscribers.remove(change_event)
            if not subscribers:
                del self._subscribers[str(account_id)]

    async def receive_notifications(self, database_url: str) -> None:
        while True:
            try:
                async with await open_connection(database_url) as connection:
                    await connection.set_autocommit(True)
                    await connection.execute(f"LISTEN {CHANNEL}")
                    # Notifications sent while there was no connection are lost.
                    for account_id in self._subscribers:
                        self._notify_subscribers(account_id)
                    async for notification in connection.notifies():
                        self._notify_subscribers(notification.payload)
            except psycopg.Error as error:
                logger.warning("LISTEN %s failed, reconnecting: %s", CHANNEL, error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def _notify_subscribers(self, account_id: str) -> None:
        for change_event in self._subscribers.get(account_id, ()):
            change_event.set()


@asynccontextmanager
async def listen_for_account_changes(database_url: str) -> AsyncIterator[AccountChangeListener]:
    listener = AccountChangeListener()
    async with run_background_task(listener.receive_notifications(database_url)):
        yield listener

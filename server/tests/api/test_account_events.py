from datetime import timedelta

import pytest

from app.api.routes import account_events
from tests.support.account_events import (
    connect_to_events,
    receive_close_code,
    receive_event,
    subscribe_to_events,
)
from tests.support.app_store import post_notification


@pytest.fixture
async def websocket(server_url, reader):
    """A connection of `reader` that has received the initial state."""
    async with subscribe_to_events(server_url, reader.session_token) as websocket:
        await receive_event(websocket)
        yield websocket


async def test_sends_the_account_on_connection(server_url, reader):
    async with subscribe_to_events(server_url, reader.session_token) as websocket:
        event = await receive_event(websocket)

    assert event == {"type": "accountUpdated", "account": (await reader.get_account()).json()}


async def test_pushes_a_purchase(websocket, reader, app_store):
    await reader.submit_receipt(app_store.sign_transaction())

    assert (await receive_event(websocket))["account"]["premium"] is True


async def test_pushes_a_refund(websocket, client, reader, app_store):
    await reader.submit_receipt(app_store.sign_transaction())
    await receive_event(websocket)

    await post_notification(client, app_store.sign_refund())

    assert (await receive_event(websocket))["account"]["premium"] is False


async def test_pushes_a_restore_to_the_previous_owner(websocket, reader, other_reader, app_store):
    await reader.submit_receipt(app_store.sign_transaction())
    await receive_event(websocket)

    await other_reader.submit_receipt(app_store.sign_transaction(), is_restore=True)

    assert (await receive_event(websocket))["account"]["premium"] is False


async def test_pushes_the_expiry_of_premium(websocket, reader, app_store, time_machine):
    expires_at = app_store.get_time(days=30)
    time_machine.move_to(expires_at - timedelta(milliseconds=100), tick=False)
    await reader.submit_receipt(app_store.sign_transaction(expiry_day=30))
    await receive_event(websocket)

    time_machine.move_to(expires_at)

    assert (await receive_event(websocket))["account"]["premium"] is False


async def test_pushes_the_deletion_and_closes(websocket, reader):
    await reader.delete_account()

    assert await receive_event(websocket) == {"type": "accountDeleted"}
    assert await receive_close_code(websocket) == 4401


async def test_sign_out_closes_without_an_event(websocket, reader):
    await reader.sign_out()

    assert await receive_close_code(websocket) == 4401


async def test_sends_nothing_about_other_accounts(websocket, reader, other_reader, app_store):
    await other_reader.submit_receipt(app_store.sign_transaction())

    await reader.delete_account()

    assert await receive_event(websocket) == {"type": "accountDeleted"}


async def test_ignores_later_client_messages(websocket, reader, app_store):
    await websocket.send(b"binary")

    await reader.submit_receipt(app_store.sign_transaction())

    assert (await receive_event(websocket))["type"] == "accountUpdated"


async def test_idle_connection_holds_no_database_connection(websocket, services):
    assert services.engine.pool.checkedout() == 0


@pytest.mark.parametrize("message", ['{"sessionToken": "a.b.c"}', "{}", "text", b"binary"])
async def test_closes_without_a_valid_session(server_url, message):
    async with connect_to_events(server_url) as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == 4401


async def test_first_message_timeout_is_not_an_invalid_session(server_url, monkeypatch):
    monkeypatch.setattr(account_events, "FIRST_MESSAGE_TIMEOUT_SECONDS", 0)

    async with connect_to_events(server_url) as websocket:
        assert await receive_close_code(websocket) == 1013

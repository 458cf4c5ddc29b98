import pytest

from app.accounts.identities import delete_account
from dev.application import open_dev_services
from dev.settings import DevSettings
from tests.support.account_events import receive_close_code, receive_event, subscribe_to_events
from tests.support.api import get_error, request_code


@pytest.fixture
def settings(settings, postgres_proxy):
    settings.database_url = postgres_proxy.rewrite_url(settings.database_url)
    return settings


async def test_valid_session_gets_a_503_and_not_a_401(reader, postgres_proxy):
    postgres_proxy.stop_forwarding()

    assert get_error(await reader.get_account()) == (503, "service_unavailable")


async def test_sign_in_gets_a_503(client, postgres_proxy):
    postgres_proxy.stop_forwarding()

    assert get_error(await request_code(client)) == (503, "service_unavailable")


async def test_health_still_reports_the_time(client, postgres_proxy):
    postgres_proxy.stop_forwarding()

    assert (await client.get("/health")).status_code == 200


async def test_first_request_after_the_outage_succeeds(reader, postgres_proxy):
    postgres_proxy.stop_forwarding()
    await postgres_proxy.start_forwarding()

    assert (await reader.get_account()).status_code == 200


async def test_websocket_closes_with_1013_and_not_4401(server_url, reader, postgres_proxy):
    postgres_proxy.stop_forwarding()

    async with subscribe_to_events(server_url, reader.session_token) as websocket:
        assert await receive_close_code(websocket) == 1013


async def test_websocket_gets_a_change_made_during_the_outage(
    server_url, reader, postgres_proxy, database_url
):
    async with (
        subscribe_to_events(server_url, reader.session_token) as websocket,
        open_dev_services(DevSettings(database_url=database_url)) as unaffected_services,
        unaffected_services.open_database() as database,
    ):
        await receive_event(websocket)
        postgres_proxy.stop_forwarding()
        await delete_account(database, reader.account_id)

        await postgres_proxy.start_forwarding()

        assert await receive_event(websocket) == {"type": "accountDeleted"}

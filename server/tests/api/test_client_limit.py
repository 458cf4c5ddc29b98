from datetime import timedelta

import pytest

from tests.support.api import get_error, open_client, request_code, verify_code
from tests.support.database import dump_database


@pytest.fixture(autouse=True)
def allow_one_request(settings):
    settings.client_requests_per_hour = 1


async def request_code_from(services, client_host, email):
    async with open_client(services, client_host=client_host) as client:
        return await request_code(client, email)


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 202),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 202),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
    ],
)
async def test_limits_each_client_network(services, first_host, second_host, expected_status):
    await request_code_from(services, first_host, "first@example.com")

    response = await request_code_from(services, second_host, "second@example.com")

    assert response.status_code == expected_status


async def test_counts_failed_requests(client):
    await verify_code(client, "000000", "first@example.com")

    response = await verify_code(client, "000000", "second@example.com")

    assert get_error(response) == (429, "rate_limited")


async def test_allows_twenty_times_as_many_book_searches(client):
    responses = [await client.post("/books/search", json={"query": "Emma"}) for _ in range(21)]

    assert [response.status_code for response in responses] == [200] * 20 + [429]


async def test_resets_after_an_hour(client, advance_time):
    await request_code(client)
    advance_time(timedelta(hours=1))

    assert (await request_code(client)).status_code == 202


async def test_does_not_store_the_client_address(services):
    await request_code_from(services, "192.0.2.1", "first@example.com")

    assert "192.0.2.1" not in await dump_database(services)

import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from app.models import AccountSession, EmailChallenge
from tests.support.api import EMAIL, get_error, request_code, verify_code
from tests.support.database import dump_database, fetch_rows
from tests.support.readers import build_reader

RESEND_INTERVAL = timedelta(seconds=60)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def receive_code(client, services):
    async def receive_code(email=EMAIL):
        (await request_code(client, email)).raise_for_status()
        await services.job_queue.wait_until_idle()
        return services.mailer.sent_emails[0].code

    return receive_code


@pytest.fixture
def exhaust_codes(client, receive_code, advance_time):
    """Return a function that requests `code_count` codes and fails five times on each."""

    async def exhaust_codes(code_count):
        for _ in range(code_count):
            wrong_code = get_wrong_code(await receive_code())
            for _ in range(5):
                await verify_code(client, wrong_code)
            advance_time(timedelta(hours=1))

    return exhaust_codes


async def test_request_states_the_resend_interval_and_the_lifetime(client):
    response = await request_code(client)

    assert response.status_code == 202
    assert response.json() == {"resendAfterSeconds": 60, "expiresInSeconds": 600}


async def test_correct_code_opens_a_session(client, receive_code):
    response = await verify_code(client, await receive_code())

    account = (await build_reader(client, response).get_account()).json()
    assert account == response.json()["account"]
    assert (account["authProvider"], account["premium"]) == ("email", False)


async def test_known_and_unknown_addresses_get_the_same_response(
    client, receive_code, advance_time
):
    await verify_code(client, await receive_code())
    advance_time(RESEND_INTERVAL)

    known = await request_code(client)
    unknown = await request_code(client, "unknown@example.com")

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


async def test_differently_typed_address_signs_in_to_the_same_account(
    client, receive_code, advance_time
):
    first = await verify_code(client, await receive_code())
    advance_time(RESEND_INTERVAL)

    code = await receive_code(" Reader@Example.COM ")
    second = await verify_code(client, code, "READER@example.com")

    assert second.json()["account"] == first.json()["account"]


async def test_accepts_a_code_pasted_with_spaces(client, receive_code):
    code = await receive_code()

    response = await verify_code(client, f" {code[:3]} {code[3:]}\n")

    assert response.status_code == 200


async def test_rejects_an_invalid_address(client):
    assert get_error(await request_code(client, "reader@")) == (422, "invalid_email")


async def test_rejects_a_wrong_code(client, receive_code):
    response = await verify_code(client, get_wrong_code(await receive_code()))

    assert get_error(response) == (400, "invalid_code")


async def test_rejects_a_code_for_an_address_that_requested_none(client, receive_code):
    response = await verify_code(client, await receive_code(), "other@example.com")

    assert get_error(response) == (400, "code_expired")


async def test_code_works_once(client, receive_code):
    code = await receive_code()
    await verify_code(client, code)

    assert get_error(await verify_code(client, code)) == (400, "code_expired")


@pytest.mark.parametrize(("minutes", "expected"), [(9, (200, None)), (10, (400, "code_expired"))])
async def test_code_lasts_ten_minutes(client, receive_code, advance_time, minutes, expected):
    code = await receive_code()
    advance_time(timedelta(minutes=minutes))

    assert get_error(await verify_code(client, code)) == expected


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, (200, None)), (5, (400, "code_expired"))]
)
async def test_code_allows_five_tries(client, receive_code, failure_count, expected):
    code = await receive_code()
    for _ in range(failure_count):
        await verify_code(client, get_wrong_code(code))

    assert get_error(await verify_code(client, code)) == expected


async def test_incomplete_code_uses_no_try(client, services, receive_code):
    await verify_code(client, (await receive_code())[:5])

    [challenge] = await fetch_rows(services, EmailChallenge)
    assert challenge.attempt_count == 0


async def test_fifty_concurrent_guesses_use_five_tries(client, receive_code):
    wrong_code = get_wrong_code(await receive_code())

    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(50)))

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"invalid_code": 5, "code_expired": 45}


async def test_concurrent_correct_answers_open_one_session(client, services, receive_code):
    code = await receive_code()

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}
    assert len(await fetch_rows(services, AccountSession)) == 1


async def test_resend_replaces_the_previous_code(client, receive_code, advance_time):
    previous_code = await receive_code()
    advance_time(RESEND_INTERVAL)
    await receive_code()

    assert get_error(await verify_code(client, previous_code)) == (400, "invalid_code")


async def test_early_resend_states_the_remaining_wait(client, advance_time):
    await request_code(client)
    advance_time(timedelta(seconds=20))

    response = await request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < response.json()["retryAfterSeconds"] <= 40
    assert response.headers["Retry-After"] == str(response.json()["retryAfterSeconds"])


async def test_refused_resends_keep_the_code_valid(client, receive_code):
    code = await receive_code()
    await request_code(client)

    assert (await verify_code(client, code)).status_code == 200


async def test_refused_resends_do_not_count_toward_the_hourly_limit(client, advance_time):
    for _ in range(6):
        await request_code(client)
    advance_time(RESEND_INTERVAL)

    assert (await request_code(client)).status_code == 202


async def test_concurrent_requests_send_one_code(client, services):
    await asyncio.gather(*(request_code(client) for _ in range(10)))
    await services.job_queue.wait_until_idle()

    assert len(services.mailer.sent_emails) == 1


async def test_address_gets_five_codes_an_hour(client, advance_time):
    status_codes = []
    for _ in range(6):
        status_codes.append((await request_code(client)).status_code)
        advance_time(RESEND_INTERVAL)

    assert status_codes == [202, 202, 202, 202, 202, 429]


async def test_failure_count_survives_resends(client, receive_code, exhaust_codes):
    await exhaust_codes(4)

    assert get_error(await verify_code(client, await receive_code())) == (429, "rate_limited")


async def test_failure_count_expires_after_a_day(client, receive_code, exhaust_codes, advance_time):
    await exhaust_codes(4)
    advance_time(timedelta(days=1))

    assert (await verify_code(client, await receive_code())).status_code == 200


async def test_sign_in_resets_the_failure_count(client, receive_code, exhaust_codes, advance_time):
    await exhaust_codes(3)
    await verify_code(client, await receive_code())
    advance_time(RESEND_INTERVAL)
    await exhaust_codes(1)

    assert (await verify_code(client, await receive_code())).status_code == 200


async def test_database_holds_neither_the_address_nor_the_code(services, receive_code):
    code = await receive_code()

    stored_values = await dump_database(services)

    assert EMAIL not in stored_values
    assert repr(code) not in stored_values


async def test_encrypted_address_is_erased_after_sending(services, receive_code):
    await receive_code()

    [challenge] = await fetch_rows(services, EmailChallenge)
    assert challenge.encrypted_email is None

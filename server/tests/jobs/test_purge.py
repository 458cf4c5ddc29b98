from datetime import timedelta

import pytest

from app.jobs.purge import purge_expired_rows
from app.models import AccountSession, EmailChallenge, Purchase, RateLimitCounter
from tests.support.api import request_code
from tests.support.database import fetch_rows


@pytest.mark.parametrize(
    ("age", "expected_models"),
    [
        (timedelta(minutes=9), [EmailChallenge, RateLimitCounter, AccountSession, Purchase]),
        (timedelta(minutes=10), [RateLimitCounter, AccountSession, Purchase]),
        (timedelta(hours=1), [AccountSession, Purchase]),
        (timedelta(days=365), [Purchase]),
        (timedelta(days=430), []),
    ],
    ids=["9 minutes", "10 minutes", "1 hour", "365 days", "430 days"],
)
async def test_keeps_only_unexpired_rows(
    client, services, purchase_token, advance_time, age, expected_models
):
    await request_code(client)
    await services.job_queue.wait_until_idle()
    advance_time(age)

    await purge_expired_rows(services)

    models = [EmailChallenge, RateLimitCounter, AccountSession, Purchase]
    assert [model for model in models if await fetch_rows(services, model)] == expected_models

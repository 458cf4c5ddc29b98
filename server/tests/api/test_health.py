from datetime import datetime

from app.clock import get_current_time


async def test_reports_the_server_time(client):
    started_at = get_current_time()

    body = (await client.get("/health")).json()

    assert body["status"] == "ok"
    assert started_at <= datetime.fromisoformat(body["serverTime"]) <= get_current_time()


async def test_forbids_caching(client):
    response = await client.get("/health")

    assert response.headers["Cache-Control"] == "no-store"

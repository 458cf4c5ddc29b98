"""`python -m app`, `python -m app.worker` and `python -m dev`, as separate processes."""

import re
from contextlib import asynccontextmanager

import httpx2
import pytest

from dev.database import SERVER_DIRECTORY
from dev.processes import run_module, run_server_module
from tests.support.account_events import receive_event, subscribe_to_events
from tests.support.api import get_error, request_code, verify_code
from tests.support.readers import build_reader

pytestmark = pytest.mark.usefixtures("engine")


@asynccontextmanager
async def start_server(module):
    async with run_server_module(module) as url, httpx2.AsyncClient(base_url=url) as client:
        yield client


@pytest.mark.parametrize("module", ["app", "app.worker"])
async def test_production_refuses_to_start_without_a_secret(module, capfd):
    async with run_module(module, SESSION_SECRET="") as process:
        assert await process.wait() == 1

    assert "SESSION_SECRET: Field required" in capfd.readouterr().err


def test_production_code_does_not_import_dev():
    dev_import = re.compile(r"^\s*(from|import) dev\b", re.MULTILINE)
    paths = (SERVER_DIRECTORY / "app").rglob("*.py")

    assert [path for path in paths if dev_import.search(path.read_text("utf-8"))] == []


async def test_production_verifies_identity_tokens():
    async with start_server("app") as client:
        response = await client.post("/auth/google", json={"identityToken": "not-a-token"})

    assert get_error(response) == (401, "invalid_token")


async def test_production_does_not_list_sent_codes():
    async with start_server("app") as client:
        response = await client.get("/dev/emails")

    assert get_error(response) == (404, "not_found")


async def test_production_processes_share_codes_sessions_and_events(redis, smtp_server):
    await smtp_server.start_listening()
    async with (
        run_module("app.worker", SMTP_PORT=str(smtp_server.port)) as worker,
        start_server("app") as first_client,
        start_server("app") as second_client,
    ):
        await request_code(first_client)
        response = await verify_code(second_client, await smtp_server.wait_for_code())
        reader = build_reader(second_client, response)

        async with subscribe_to_events(str(first_client.base_url), reader.session_token) as events:
            await receive_event(events)
            await reader.delete_account()

            assert await receive_event(events) == {"type": "accountDeleted"}

    assert worker.returncode == 0


async def test_dev_session_survives_a_restart(monkeypatch):
    monkeypatch.delenv("SESSION_SECRET")
    async with start_server("dev") as client:
        await request_code(client)
        [sent_email] = (await client.get("/dev/emails")).json()
        sign_in = await verify_code(client, sent_email["code"])

    async with start_server("dev") as client:
        assert (await build_reader(client, sign_in).get_account()).status_code == 200


async def test_dev_says_what_to_set_when_postgresql_is_unreachable(tmp_path, capfd):
    async with run_module("dev", DATABASE_URL=f"postgresql:///foxleaf?host={tmp_path}") as process:
        assert await process.wait() == 1

    error_output = capfd.readouterr().err
    assert "set DATABASE_URL" in error_output
    assert "Traceback" not in error_output

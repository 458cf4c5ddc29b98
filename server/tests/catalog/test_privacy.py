import logging

import psycopg
import pytest

from tests.support.api import get_error
from tests.support.catalog import ISBN


@pytest.mark.parametrize(
    ("path", "field", "value"),
    [("/books/search", "query", "confidential"), ("/books/lookup", "isbn", ISBN)],
)
async def test_log_of_a_failed_statement_omits_the_query(
    client, engine, database_url, monkeypatch, caplog, path, field, value
):
    caplog.set_level(logging.DEBUG)
    monkeypatch.setattr("app.database.STATEMENT_TIMEOUT_MILLISECONDS", 500)
    await engine.dispose()
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        await connection.execute("LOCK catalog_term, catalog_isbn")

        response = await client.post(path, json={field: value})

    assert get_error(response) == (503, "service_unavailable")
    assert "statement timeout" in caplog.text
    assert value not in caplog.text

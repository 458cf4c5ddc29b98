"""`python -m app.catalog`, as a separate process."""

import asyncio
import os
import subprocess
import sys

from dev.database import SERVER_DIRECTORY
from tests.support.catalog import build_edition_line, search_titles


def run_import_command(database_url, path):
    return subprocess.run(
        [sys.executable, "-m", "app.catalog", path],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )


async def test_running_server_finds_the_imported_books(client, database_url, write_file):
    path = write_file(build_edition_line().encode())
    await search_titles(client, "pride")

    result = await asyncio.to_thread(run_import_command, database_url, path)

    assert result.returncode == 0, result.stderr
    assert await search_titles(client, "pride") == ["Pride and Prejudice"]


def test_says_what_to_set_when_postgresql_is_unreachable(write_file, tmp_path):
    path = write_file(build_edition_line().encode())

    result = run_import_command(f"postgresql:///foxleaf?host={tmp_path}", path)

    assert result.returncode == 1
    assert "DATABASE_URL must name a running database" in result.stderr
    assert "Traceback" not in result.stderr

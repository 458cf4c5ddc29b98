"""Runs entry points as child processes, for the tests and the benchmarks."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from dev.database import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 120


@asynccontextmanager
async def run_module(module: str, **variables: str) -> AsyncIterator[asyncio.subprocess.Process]:
    """Run `python -m module` with additional environment variables, and stop it with SIGTERM."""
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", module, cwd=SERVER_DIRECTORY, env=os.environ | variables
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


@asynccontextmanager
async def run_server_module(module: str, **variables: str) -> AsyncIterator[str]:
    """Run a module that listens on SERVER_PORT, and yield its URL once it does."""
    port = find_free_port()
    async with run_module(module, SERVER_PORT=str(port), **variables) as process:
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            while not is_port_open(port):
                if process.returncode is not None:
                    raise RuntimeError(f"{module} exited with code {process.returncode}")
                await asyncio.sleep(0.1)
        yield f"http://127.0.0.1:{port}"

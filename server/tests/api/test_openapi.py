import asyncio
import json
import sys
from contextlib import nullcontext

import pytest

from app.application import create_app
from dev.export_openapi import OPENAPI_PATH
from tests.support.api import WAIT_TIMEOUT_SECONDS

OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text("utf-8"))
SCHEMATHESIS_CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
SESSION_ENDING_OPERATIONS = "delete_account|sign_out"


async def run_schemathesis(server_url, reader, working_directory, operation_filter):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "schemathesis.cli", "run", OPENAPI_PATH),
        f"--url={server_url}",
        f"--header=Authorization: Bearer {reader.session_token}",
        f"--checks={','.join(SCHEMATHESIS_CHECKS)}",
        "--phases=coverage,fuzzing",
        "--max-examples=50",
        "--generation-deterministic",
        "--suppress-health-check=too_slow",
        f"--request-timeout={WAIT_TIMEOUT_SECONDS}",
        operation_filter,
        cwd=working_directory,
        stdout=asyncio.subprocess.PIPE,
    )
    output, _ = await process.communicate()
    return process.returncode, output.decode()


def test_file_matches_the_routes():
    assert create_app(nullcontext()).openapi() == OPENAPI_DOCUMENT, "Run `npm run generate:api`"


def test_every_error_has_the_same_schema():
    error_schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in OPENAPI_DOCUMENT["paths"].values()
        for operation in operations.values()
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert error_schemas == {"#/components/schemas/ErrorResponse"}


# The operations that end the session run separately, so that the others stay authenticated.
@pytest.mark.parametrize("filter_mode", ["include", "exclude"])
async def test_generated_requests_get_documented_responses(
    server_url, settings, reader, tmp_path, filter_mode
):
    settings.client_requests_per_hour = 1_000_000
    operation_filter = f"--{filter_mode}-operation-id-regex={SESSION_ENDING_OPERATIONS}"

    exit_code, output = await run_schemathesis(server_url, reader, tmp_path, operation_filter)

    assert exit_code == 0, output

"""Writes openapi.json: `python -m dev.export_openapi`."""

import json

from dev.application import create_dev_app
from dev.database import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_dev_app().openapi(), indent=2) + "\n", "utf-8")

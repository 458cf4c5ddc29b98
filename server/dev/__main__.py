"""The development entry point: `python -m dev`."""

import psycopg

from app.application import run_server
from app.config import load_settings
from dev.database import create_database_if_missing, migrate_database
from dev.settings import DevSettings

if __name__ == "__main__":
    settings = load_settings(DevSettings)
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        raise SystemExit(
            f"Cannot prepare the PostgreSQL database: {str(error).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL to a role that can create databases, "
            "as in postgresql://user:password@localhost:5432/foxleaf"
        ) from None
    migrate_database(settings.database_url)
    run_server("dev.application:create_dev_app", "127.0.0.1", settings.server_port)

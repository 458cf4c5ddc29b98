"""Creates and migrates databases for the dev server, the tests and the benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from app.config import load_settings
from app.database import CONNECT_TIMEOUT_SECONDS
from dev.settings import DevSettings

SERVER_DIRECTORY = Path(__file__).parent.parent


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL must name a database, as in postgresql:///foxleaf")
    with connect_to_maintenance_database(database_url) as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if rows.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(database_url: str, database_name: str) -> None:
    # `WITH (FORCE)` fails while autovacuum runs, unless the role may signal other roles' backends.
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(
            """SELECT pg_terminate_backend(pid) FROM pg_stat_activity
               WHERE datname = %s AND usename = current_user""",
            [database_name],
        )
        connection.execute(sql.SQL("DROP DATABASE {}").format(sql.Identifier(database_name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a migrated, uniquely named database on the server of DATABASE_URL."""
    database_name = f"{name_prefix}_{uuid4().hex[:12]}"
    database_url = replace_database_name(load_settings(DevSettings).database_url, database_name)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url, database_name)

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from app.database import build_engine_url
from dev.database import create_alembic_config, create_temporary_database, migrate_database


def find_schema_differences(database_url):
    with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)


def test_migrations_match_the_models(database_url):
    assert find_schema_differences(database_url) == []


def test_migrations_apply_again_after_a_full_downgrade():
    with create_temporary_database("foxleaf_test") as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        migrate_database(database_url)

        assert find_schema_differences(database_url) == []

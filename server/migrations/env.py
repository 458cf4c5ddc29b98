from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import app.catalog.models
import app.models  # noqa: F401 (registers the tables in SQLModel.metadata)
from app.config import DatabaseSettings, load_settings
from app.database import build_engine_url

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()

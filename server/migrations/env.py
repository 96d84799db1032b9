"""Runs migrations as the user of `DATABASE_URL`, who owns the tables and is not subject to their policies."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from tailboard.database import Base, build_engine_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

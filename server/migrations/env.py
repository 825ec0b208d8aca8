from alembic import context
from sqlalchemy import NullPool, create_engine

from hayani.core.discovery import import_domain_modules
from hayani.core.orm import Base
from hayani.core.settings import get_settings

import_domain_modules("models")

database_url = context.config.attributes.get("database_url") or get_settings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

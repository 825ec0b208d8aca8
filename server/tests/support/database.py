"""Direct database access for arranging and inspecting test state."""

import shutil
from functools import cache

from sqlalchemy import inspect, select, text, update

from hayani.core.database import open_transaction
from hayani.core.discovery import import_domain_modules
from hayani.core.orm import Base
from hayani.core.redis_client import build_redis_key, get_redis
from hayani.core.settings import get_settings


@cache
def build_cleanup_statement():
    import_domain_modules("models")
    tables = reversed(Base.metadata.sorted_tables)
    return ";".join(f"DELETE FROM {table.name}" for table in tables)


async def clear_stored_data():
    """Empty the tables, the Redis keys and the media directory of this test run."""
    async with open_transaction() as session:
        await session.execute(text(build_cleanup_statement()))
    async for key in get_redis().scan_iter(build_redis_key("*"), count=10_000):
        await get_redis().delete(key)
    shutil.rmtree(get_settings().media_directory, ignore_errors=True)


async def insert_row(row):
    async with open_transaction() as session:
        session.add(row)
    return row


async def insert_rows(rows):
    async with open_transaction() as session:
        session.add_all(rows)
    return rows


async def update_row(row, **values):
    model = type(row)
    primary_key = {column.name: getattr(row, column.name) for column in inspect(model).primary_key}
    async with open_transaction() as session:
        await session.execute(update(model).filter_by(**primary_key).values(**values))


async def fetch_rows(model, **filters):
    async with open_transaction() as session:
        return list(await session.scalars(select(model).filter_by(**filters)))

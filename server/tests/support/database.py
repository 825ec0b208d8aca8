"""Direct database access for arranging and inspecting test state."""

from functools import cache

from sqlalchemy import inspect, select, update

from hayani.core.database import open_transaction
from hayani.core.discovery import import_domain_modules
from hayani.core.orm import Base


@cache
def build_cleanup_statement():
    import_domain_modules("models")
    tables = reversed(Base.metadata.sorted_tables)
    return ";".join(f"DELETE FROM {table.name}" for table in tables)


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

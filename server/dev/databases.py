"""Creates and migrates databases on the developer's PostgreSQL server."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from hayani.core.settings import SERVER_DIRECTORY


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def execute_on_server(database_url: str, statement: sql.SQL) -> None:
    """Run statement on the maintenance database, with {} replaced by the database's name."""
    database_name = sql.Identifier(str(make_url(database_url).database))
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(statement.format(database_name))


def create_database_if_absent(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=5).close()
    except psycopg.errors.ConnectionTimeout:
        raise
    except psycopg.OperationalError:
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        execute_on_server(database_url, statement)


def drop_database(database_url: str) -> None:
    # WITH (FORCE) would fail for a non-superuser while autovacuum works on the database.
    execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {}"))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_database_if_absent(database_url)
    migrate_database(database_url)

"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import asyncio

import psycopg
from redis import Redis
from redis.exceptions import RedisError
from sqlalchemy import make_url

from dev.databases import create_database_if_absent, drop_database, migrate_database
from dev.seed.runner import seed_database_once
from hayani.core.settings import Language, get_settings


def prepare_services(*, locale: Language, recreate: bool) -> None:
    settings = get_settings()
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except RedisError as error:
        raise SystemExit(
            f"Cannot reach Redis at REDIS_URL={make_url(settings.redis_url)}: {error}\n"
            "Start redis-server, or set REDIS_URL in server/.env."
        ) from None
    try:
        if recreate:
            drop_database(settings.database_url)
        create_database_if_absent(settings.database_url)
    except psycopg.Error as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at DATABASE_URL={make_url(settings.database_url)}: {error}\n"
            'Start PostgreSQL and run `createuser --createdb "$USER"` as the postgres user, '
            "or set DATABASE_URL in server/.env."
        ) from None
    migrate_database(settings.database_url)
    asyncio.run(seed_database_once(locale))

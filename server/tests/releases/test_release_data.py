"""Restores each release's database dump, migrates it and reads it with the current code.

A dump is `pg_dump --no-owner --rows-per-insert=1000` of a seeded database, without psql commands.
"""

import gzip
from pathlib import Path

import psycopg
import pytest
from psycopg import sql

from dev.databases import (
    create_database_if_absent,
    drop_database,
    migrate_database,
    recreate_database,
)
from dev.sample_requests.operations import OPERATIONS
from dev.sample_requests.values import load_sample_values, sign_in_test_logins
from hayani.core.database import get_engine, open_transaction
from hayani.core.settings import get_settings
from tests.support.clients import create_api_client

DUMP_PATHS = sorted(Path(__file__).parent.glob("*.sql.gz"))


def count_rows_by_table(database_url):
    count_statement = sql.SQL("SELECT count(*) FROM {}")
    with psycopg.connect(database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {
            name: connection.execute(count_statement.format(sql.Identifier(name))).fetchone()[0]
            for (name,) in tables.fetchall()
        }


def restore_dump(database_url, dump_path):
    drop_database(database_url)
    create_database_if_absent(database_url)
    with psycopg.connect(database_url) as connection:
        connection.execute(gzip.decompress(dump_path.read_bytes()))


@pytest.fixture(scope="module", params=DUMP_PATHS, ids=lambda path: path.name)
async def dumped_row_counts(request, migrated_database):
    database_url = get_settings().database_url
    await get_engine().dispose()
    restore_dump(database_url, request.param)
    row_counts = count_rows_by_table(database_url)
    migrate_database(database_url)
    yield row_counts
    await get_engine().dispose()
    recreate_database(database_url)


def test_migrations_keep_every_row(dumped_row_counts):
    assert count_rows_by_table(get_settings().database_url).items() >= dumped_row_counts.items()


def test_every_post_has_its_authors_occupation(dumped_row_counts):
    with psycopg.connect(get_settings().database_url) as connection:
        comparisons = connection.execute("""
            SELECT DISTINCT author_occupation IS NOT DISTINCT FROM occupation
            FROM posts LEFT JOIN users ON users.id = author_id
        """).fetchall()

    assert comparisons == [(True,)]


async def test_every_read_operation_decodes_its_rows(dumped_row_counts):
    async with open_transaction() as session:
        headers_by_login = await sign_in_test_logins(session)
        samples = await load_sample_values(session)

    failed_operations = []
    async with create_api_client() as client:
        for operation in (each for each in OPERATIONS if each.method == "GET"):
            headers = headers_by_login[operation.owner_login]
            response = await operation.send_request(client, operation.build_parts(samples), headers)
            if response.is_error:
                failed_operations.append(str(operation))

    # A dump has no media files and no parse job.
    assert failed_operations == ["download_media", "get_parse_job"]

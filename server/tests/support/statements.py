from sqlalchemy import event

from hayani.core.database import get_engine
from tests.support.users import build_auth_headers


async def count_statements(client, user, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    listener = (get_engine().sync_engine, "before_cursor_execute", record_statement)
    event.listen(*listener)
    await client.get(path, headers=build_auth_headers(user))
    event.remove(*listener)
    return len(statements)

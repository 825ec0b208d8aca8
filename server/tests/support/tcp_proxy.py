"""Loopback TCP servers with which a test simulates an outage without stopping the service."""

import asyncio
from contextlib import asynccontextmanager, suppress
from functools import partial
from urllib.parse import urlsplit

import psycopg

from hayani.core.settings import get_settings

CHUNK_BYTES = 65536
RECONNECT_TIMEOUT_SECONDS = 60


class TcpProxy:
    def __init__(self, connect_to_target):
        self.connect_to_target = connect_to_target
        self.url = None
        self.is_cut = False
        self.refusal_event = asyncio.Event()
        self.writers = set()

    def cut_connections(self):
        """Abort all open connections, and every new one until restore_connections is called."""
        self.is_cut = True
        for writer in self.writers:
            writer.transport.abort()

    def restore_connections(self):
        self.is_cut = False
        self.refusal_event.clear()

    async def wait_for_refused_connection(self):
        """Return once a client has tried to connect during the current cut."""
        await asyncio.wait_for(self.refusal_event.wait(), RECONNECT_TIMEOUT_SECONDS)

    async def handle_client(self, client_reader, client_writer):
        target_reader, target_writer = await self.connect_to_target()
        writers = {client_writer, target_writer}
        self.writers |= writers
        if self.is_cut:
            self.refusal_event.set()
            self.cut_connections()
        await asyncio.gather(
            forward_bytes(client_reader, target_writer), forward_bytes(target_reader, client_writer)
        )
        self.writers -= writers


async def forward_bytes(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(CHUNK_BYTES):
            writer.write(chunk)
            await writer.drain()
    writer.close()


@asynccontextmanager
async def run_tcp_proxy(target_url, connect_to_target):
    """Yield a TcpProxy whose `url` is target_url through the proxy."""
    target = urlsplit(target_url)
    proxy = TcpProxy(connect_to_target)
    async with await asyncio.start_server(proxy.handle_client, "127.0.0.1", 0) as server:
        credentials, separator, _ = target.netloc.rpartition("@")
        port = server.sockets[0].getsockname()[1]
        proxy.url = target._replace(netloc=f"{credentials}{separator}127.0.0.1:{port}").geturl()
        try:
            yield proxy
        finally:
            proxy.cut_connections()


def run_redis_proxy():
    redis_url = get_settings().redis_url
    target = urlsplit(redis_url)
    return run_tcp_proxy(
        redis_url, partial(asyncio.open_connection, target.hostname, target.port or 6379)
    )


def run_database_proxy():
    database_url = get_settings().database_url
    with psycopg.connect(database_url) as connection:
        host, port = connection.info.host, connection.info.port
    if host.startswith("/"):
        connect_to_target = partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}")
    else:
        connect_to_target = partial(asyncio.open_connection, host, port)
    return run_tcp_proxy(database_url, connect_to_target)


@asynccontextmanager
async def run_unresponsive_server():
    """Yield the port of a loopback server that never replies, and its list of connections."""
    writers = []
    server = await asyncio.start_server(lambda _, writer: writers.append(writer), "127.0.0.1", 0)
    try:
        yield server.sockets[0].getsockname()[1], writers
    finally:
        for closeable in (*writers, server):
            closeable.close()

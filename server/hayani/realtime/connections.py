"""The WebSocket connections of this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import IntEnum
from uuid import UUID

from hayani.auth.access_tokens import AccessClaims
from hayani.realtime.schemas import ChannelMessage, RevocationMessage


class CloseCode(IntEnum):
    # The client reconnects and refetches.
    EVENTS_MISSED = 1013
    # The client refreshes its token first.
    UNAUTHENTICATED = 4401


@dataclass(eq=False)
class Connection:
    claims: AccessClaims
    # Serialized events, ended by a close code. A slow client delays only its own queue.
    outbox: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)


class ConnectionRegistry:
    def __init__(self) -> None:
        self.connections_by_user_id: dict[UUID, set[Connection]] = {}

    @contextmanager
    def register(self, claims: AccessClaims) -> Iterator[Connection]:
        connection = Connection(claims)
        user_connections = self.connections_by_user_id.setdefault(claims.user_id, set())
        user_connections.add(connection)
        try:
            yield connection
        finally:
            user_connections.remove(connection)
            if not user_connections:
                del self.connections_by_user_id[claims.user_id]

    def count_connections(self, user_id: UUID) -> int:
        return len(self.connections_by_user_id.get(user_id, ()))

    def list_connections(self, user_ids: list[UUID] | None = None) -> Iterator[Connection]:
        for user_id in self.connections_by_user_id if user_ids is None else user_ids:
            yield from self.connections_by_user_id.get(user_id, ())

    def dispatch_message(self, message: ChannelMessage) -> None:
        if isinstance(message, RevocationMessage):
            for connection in self.list_connections():
                if connection.claims.device_session_id in message.device_session_ids:
                    connection.outbox.put_nowait(CloseCode.UNAUTHENTICATED)
            return
        serialized_event = message.event.model_dump_json()
        for connection in self.list_connections(message.user_ids):
            connection.outbox.put_nowait(serialized_event)

    def close_connections(self, close_code: CloseCode) -> None:
        for connection in self.list_connections():
            connection.outbox.put_nowait(close_code)


connection_registry = ConnectionRegistry()

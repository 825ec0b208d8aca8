"""A stand-in for the API's WebSocket endpoint that emits events on demand."""

import asyncio
import sys

from pydantic import TypeAdapter, ValidationError
from websockets.asyncio.server import ServerConnection, broadcast, serve

from hayani.realtime.schemas import RealtimeEvent

event_adapter: TypeAdapter[RealtimeEvent] = TypeAdapter(RealtimeEvent)


async def serve_events(port: int) -> None:
    async with serve(ServerConnection.wait_closed, "127.0.0.1", port) as server:
        print(f"Listening on ws://127.0.0.1:{port}/ws. Enter one JSON event per line.", flush=True)
        while line := await asyncio.to_thread(sys.stdin.readline):
            try:
                broadcast(server.connections, event_adapter.validate_json(line).model_dump_json())
            except ValidationError as error:
                print(error, file=sys.stderr)

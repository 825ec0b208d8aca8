import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from hayani.auth.access_tokens import decode_access_token
from hayani.auth.sessions import load_session_user
from hayani.core.clock import get_current_time
from hayani.core.database import open_transaction
from hayani.core.errors import UnauthenticatedError
from hayani.realtime.connections import CloseCode, Connection, connection_registry
from hayani.realtime.schemas import RealtimeEvent

# Counted per process.
MAX_CONNECTIONS_PER_USER = 50

router = APIRouter()
event_documentation_router = APIRouter()


@event_documentation_router.post("/ws")
def describe_realtime_event(event: RealtimeEvent) -> None:
    """The JSON text frames that the server sends on the WebSocket at /ws?token=."""


async def send_events(websocket: WebSocket, connection: Connection) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(item := await connection.outbox.get(), str):
            await websocket.send_text(item)
        await websocket.close(item)


async def serve_connection(websocket: WebSocket, connection: Connection) -> None:
    """Send events until the client disconnects or its token expires."""
    remaining_lifetime = connection.claims.expires_at - get_current_time()
    expiry_timer = asyncio.get_running_loop().call_later(
        remaining_lifetime.total_seconds(), connection.outbox.put_nowait, CloseCode.UNAUTHENTICATED
    )
    sender = asyncio.create_task(send_events(websocket, connection))
    try:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
    finally:
        expiry_timer.cancel()
        sender.cancel()


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, token: str = "") -> None:
    try:
        claims = decode_access_token(token)
        if connection_registry.count_connections(claims.user_id) >= MAX_CONNECTIONS_PER_USER:
            await websocket.close()
            return
        # Registering first ensures that a concurrent revocation or event is not missed.
        with connection_registry.register(claims) as connection:
            async with open_transaction() as session:
                await load_session_user(session, claims)
            await websocket.accept()
            await serve_connection(websocket, connection)
    except UnauthenticatedError:
        # Closing before accepting would produce HTTP 403 without a close code.
        await websocket.accept()
        await websocket.close(CloseCode.UNAUTHENTICATED)

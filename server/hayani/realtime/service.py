"""Publishes events to every API process through Redis."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.database import run_after_commit
from hayani.core.redis_client import build_redis_key, get_redis
from hayani.realtime.schemas import ChannelMessage, EventMessage, RealtimeEvent, RevocationMessage


def get_channel_name() -> str:
    return build_redis_key("events")


async def publish_message(message: ChannelMessage) -> None:
    await get_redis().publish(get_channel_name(), message.model_dump_json())


def publish_after_commit(
    session: AsyncSession, event: RealtimeEvent, *, user_ids: list[UUID]
) -> None:
    run_after_commit(session, lambda: publish_message(EventMessage(event=event, user_ids=user_ids)))


def broadcast_after_commit(session: AsyncSession, event: RealtimeEvent) -> None:
    """Send event to every signed-in user. It must carry ids only."""
    run_after_commit(session, lambda: publish_message(EventMessage(event=event, user_ids=None)))


def disconnect_after_commit(session: AsyncSession, *, device_session_ids: list[UUID]) -> None:
    message = RevocationMessage(device_session_ids=device_session_ids)
    run_after_commit(session, lambda: publish_message(message))

"""Relays the Redis channel to the WebSocket connections of this process."""

import asyncio
import logging

from pydantic import TypeAdapter, ValidationError
from redis.asyncio import Redis
from redis.exceptions import RedisError

from hayani.core.settings import get_settings
from hayani.realtime.connections import CloseCode, connection_registry
from hayani.realtime.schemas import ChannelMessage
from hayani.realtime.service import get_channel_name

RESUBSCRIBE_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)
message_adapter: TypeAdapter[ChannelMessage] = TypeAdapter(ChannelMessage)


async def relay_messages() -> None:
    redis = Redis.from_url(get_settings().redis_url, socket_keepalive=True, socket_timeout=None)
    async with redis, redis.pubsub() as subscription:
        await subscription.subscribe(get_channel_name())
        async for reply in subscription.listen():
            if reply["type"] == "subscribe":
                # Events published before this subscription are lost, so clients must refetch.
                connection_registry.close_connections(CloseCode.EVENTS_MISSED)
            elif reply["type"] == "message":
                connection_registry.dispatch_message(message_adapter.validate_json(reply["data"]))


async def run_subscriber() -> None:
    """Relay messages until cancelled, and resubscribe after each failure."""
    while True:
        try:
            await relay_messages()
        except (RedisError, OSError, ValidationError) as error:
            logger.warning("Redis subscription failed: %s", error)
        await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

"""Probes for a load balancer or an orchestrator."""

from fastapi import APIRouter
from redis.exceptions import RedisError
from sqlalchemy import select

from hayani.core.database import DatabaseSession
from hayani.core.redis_client import get_redis

router = APIRouter(prefix="/health", include_in_schema=False)


@router.get("/live")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def check_readiness(session: DatabaseSession) -> dict[str, str]:
    """Return 503 without PostgreSQL. Without Redis the API still serves requests."""
    await session.execute(select(1))
    try:
        await get_redis().ping()
    except RedisError:
        return {"status": "degraded"}
    return {"status": "ok"}

"""Background tasks: coroutines that the Celery worker runs."""

import asyncio
from collections.abc import Callable, Coroutine
from functools import cache
from typing import Any, TypeVar

from celery import Celery
from sqlalchemy.ext.asyncio import AsyncSession

from hayani.core.database import run_after_commit
from hayani.core.redis_client import REDIS_TIMEOUT_SECONDS, build_redis_key, get_redis
from hayani.core.settings import get_settings

# On Redis, Celery's priorities run from 0, the default and highest, to 9.
LOWEST_PRIORITY = 9

TaskFunction = Callable[..., Coroutine[Any, Any, None]]
TaskFunctionT = TypeVar("TaskFunctionT", bound=TaskFunction)


def build_celery_configuration() -> dict[str, Any]:
    return {
        "broker_url": get_settings().redis_url,
        "broker_connection_max_retries": None,
        "broker_transport_options": {
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        "task_default_queue": build_redis_key("tasks"),
        "task_ignore_result": True,
        "task_publish_retry_policy": {"max_retries": 1},
        "timezone": "Asia/Seoul",
        "worker_enable_remote_control": False,
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("hayani")
celery_app.add_defaults(build_celery_configuration)


@cache
def get_event_loop_runner() -> asyncio.Runner:
    """Return the worker process's only event loop, to which its connection pools are bound."""
    return asyncio.Runner()


def get_task_name(function: TaskFunction) -> str:
    return f"{function.__module__}.{function.__name__}"


def register_task(
    *, schedule: object = None, **celery_options: object
) -> Callable[[TaskFunctionT], TaskFunctionT]:
    """Register a coroutine function as a Celery task and return the function unchanged.

    Celery beat runs the task periodically if schedule (a timedelta or crontab) is given.
    """

    def register(function: TaskFunctionT) -> TaskFunctionT:
        def run_task(*arguments: str) -> None:
            get_event_loop_runner().run(function(*arguments))

        name = get_task_name(function)
        celery_app.task(run_task, name=name, **celery_options)
        if schedule is not None:
            celery_app.add_periodic_task(schedule, celery_app.signature(name), name=name)
        return function

    return register


def enqueue_after_commit(session: AsyncSession, function: TaskFunction, *arguments: str) -> None:
    """Send a task once session commits.

    Delivery can fail or repeat: the database row is authoritative, the task must be idempotent,
    and a periodic task must pick up rows that are still due.
    """

    async def send_task() -> None:
        # Celery has its own connection, so this applies the circuit breaker of get_redis to it.
        await get_redis().ping()
        await asyncio.to_thread(celery_app.tasks[get_task_name(function)].delay, *arguments)

    run_after_commit(session, send_task)

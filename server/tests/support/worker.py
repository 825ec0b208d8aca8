"""Runs the Celery worker as a real process."""

import asyncio
import os
import signal
import sys
from contextlib import asynccontextmanager

from hayani.core.settings import SERVER_DIRECTORY

WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.2


@asynccontextmanager
async def run_worker_process(**environment):
    """Start a worker with one pool process. Leaving the block sends SIGKILL to both."""
    arguments = ["-m", "hayani.worker", "worker", "--concurrency=1"]
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        *arguments,
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        await process.wait()


async def wait_until(fetch_result):
    """Call the coroutine function fetch_result until it returns a true value, and return that."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if result := await fetch_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

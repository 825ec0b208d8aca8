"""Runs the Celery worker and beat as real processes."""

import asyncio
import os
import signal
import sys
from contextlib import asynccontextmanager

from hayani.core.settings import SERVER_DIRECTORY


async def kill_process_group(process):
    if process.returncode is None:
        os.killpg(process.pid, signal.SIGKILL)
        await process.wait()


@asynccontextmanager
async def run_celery_process(arguments, environment, log_file=None):
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "hayani.worker", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stderr=log_file,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        await kill_process_group(process)


def run_worker_process(log_file=None, **environment):
    """Start a worker with one pool process. Leaving the block sends SIGKILL to both."""
    return run_celery_process(["worker", "--concurrency=1"], environment, log_file)


def run_beat_process(schedule_path, **environment):
    return run_celery_process(["beat", f"--schedule-path={schedule_path}"], environment)

"""Two API processes, a worker and beat, which reach PostgreSQL and Redis through proxies."""

from asyncio.subprocess import Process
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from dev.processes import ApiProcess, run_api_process
from hayani.core.settings import get_settings
from tests.support.tcp_proxy import TcpProxy, run_database_proxy, run_redis_proxy
from tests.support.worker import run_beat_process, run_worker_process


@dataclass
class Deployment:
    apis: list[ApiProcess]
    database_proxy: TcpProxy
    redis_proxy: TcpProxy
    # The MEDIA_DIRECTORY of the API processes.
    media_symlink: Path
    exit_stack: AsyncExitStack
    worker: Process | None = None

    async def start_worker(self):
        self.worker = await self.exit_stack.enter_async_context(
            run_worker_process(DATABASE_URL=self.database_proxy.url, REDIS_URL=self.redis_proxy.url)
        )

    def set_media_target(self, target_path):
        """Replace media_symlink atomically, because uploads are in progress."""
        new_symlink = self.media_symlink.with_suffix(".new")
        new_symlink.symlink_to(target_path)
        new_symlink.replace(self.media_symlink)


@asynccontextmanager
async def run_deployment(temporary_directory):
    media_symlink = temporary_directory / "media"
    get_settings().media_directory.mkdir(parents=True)
    async with run_database_proxy() as database_proxy, run_redis_proxy() as redis_proxy:
        urls = {"DATABASE_URL": database_proxy.url, "REDIS_URL": redis_proxy.url}
        async with (
            run_beat_process(temporary_directory / "schedule", **urls),
            run_api_process(MEDIA_DIRECTORY=str(media_symlink), **urls) as first_api,
            run_api_process(MEDIA_DIRECTORY=str(media_symlink), **urls) as second_api,
            AsyncExitStack() as exit_stack,
        ):
            apis = [first_api, second_api]
            deployment = Deployment(apis, database_proxy, redis_proxy, media_symlink, exit_stack)
            deployment.set_media_target(get_settings().media_directory)
            await deployment.start_worker()
            yield deployment

"""Runs the API as a real process on a loopback port, for tests and benchmarks."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

from hayani.core.settings import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 90


@dataclass(frozen=True)
class ApiProcess:
    port: int
    process: asyncio.subprocess.Process
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def read_peak_memory_mb(self) -> int:
        """Return the peak resident memory. Linux only."""
        status_text = Path(f"/proc/{self.process.pid}/status").read_text()
        return int(status_text.partition("VmHWM:")[2].split()[0]) // 1024

    def read_cpu_seconds(self) -> float:
        """Return the user and system CPU time used so far. Linux only."""
        fields = Path(f"/proc/{self.process.pid}/stat").read_text().rpartition(")")[2].split()
        user_ticks, system_ticks = map(int, fields[11:13])
        return (user_ticks + system_ticks) / os.sysconf("SC_CLK_TCK")

    def build_socket_url(self, token: str) -> str:
        return f"ws://127.0.0.1:{self.port}/ws?token={token}"


def find_free_port() -> int:
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


async def wait_until_listening(port: int) -> None:
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while True:
            with suppress(ConnectionError):
                _, writer = await asyncio.open_connection("127.0.0.1", port)
                writer.close()
                return
            await asyncio.sleep(0.1)


@asynccontextmanager
async def run_api_process(
    app_path: str = "hayani.main:app", **environment: str
) -> AsyncIterator[ApiProcess]:
    port = find_free_port()
    arguments = ["-m", "uvicorn", app_path, f"--port={port}", "--timeout-keep-alive=600"]
    with NamedTemporaryFile() as log_file:
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            *arguments,
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stdout=log_file,
            stderr=log_file,
        )
        try:
            await wait_until_listening(port)
            yield ApiProcess(port, process, Path(log_file.name))
        finally:
            with suppress(ProcessLookupError):
                process.kill()
            await process.wait()
